import type { Course } from '@sopan/domain/courses/types';
import { listSettingChanges } from '@sopan/domain/institution/settingsChanges';
import { getTermSettings } from '@sopan/domain/institution/terms';
import type { Term } from '@sopan/domain/institution/types';
import { formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useSession } from '../../../hooks/useSession';

const REASON_FIELD = {
  name: 'reason',
  label: 'Reason',
  kind: 'multiline',
  placeholder: 'e.g. University results arrived late',
  hint: 'Kept in the audit log with your name.',
} as const;

interface ReopenTermSheetProps {
  term: Term;
  onClose: () => void;
  onReopened: (jobId: string) => void;
}

export function ReopenTermSheet({ term, onClose, onReopened }: ReopenTermSheetProps): ReactElement {
  const { institution } = useSession();
  const form = useCommandForm('reopenTerm', {
    defaultValues: { termId: term.id, reason: '' },
    successMessage: `${term.name} reopened`,
    onSuccess: ({ jobId }) => {
      onClose();
      onReopened(jobId);
    },
  });
  const changes = listSettingChanges(getTermSettings(institution, term), institution.settings).map(
    ({ label, previousText, nextText }) => `${label} ${previousText} → ${nextText}`,
  );
  return (
    <FormSheet
      title={`Reopen ${term.name}`}
      form={form}
      submitLabel="Reopen term"
      onClose={onClose}
    >
      <Banner
        tone="warning"
        title="Filed results may change"
        message={`Every course is recalculated with today's outcomes and thresholds${changes.length > 0 ? `: ${formatList(changes)}` : ''}. For late marks, reopen only that course.`}
      />
      <TextField control={form.control} {...REASON_FIELD} />
    </FormSheet>
  );
}

export function ReopenCourseSheet({
  course,
  onClose,
}: {
  course: Course;
  onClose: () => void;
}): ReactElement {
  const form = useCommandForm('reopenCourse', {
    defaultValues: { courseId: course.id, reason: '' },
    successMessage: `${course.code} reopened`,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={`Reopen ${course.code}`}
      form={form}
      submitLabel="Reopen course"
      onClose={onClose}
    >
      <Banner message="Its faculty can enter marks again. It keeps the thresholds that the term was closed with." />
      <TextField control={form.control} {...REASON_FIELD} />
    </FormSheet>
  );
}
