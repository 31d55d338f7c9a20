import type { ReactElement } from 'react';

import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import type { AssessmentData } from '../usePlanData';

interface ReopenSheetProps {
  data: AssessmentData;
  onClose: () => void;
}

export function ReopenSheet({
  data: { course, assessment },
  onClose,
}: ReopenSheetProps): ReactElement {
  const form = useCommandForm('reopenAssessment', {
    defaultValues: { courseId: course.id, assessmentId: assessment.id, reason: '' },
    successMessage: `${assessment.name} reopened`,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={`Reopen ${assessment.name}`}
      subtitle="Its faculty can then change marks and questions again."
      form={form}
      submitLabel="Reopen marks"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        kind="multiline"
        placeholder="Revaluation of two answer scripts"
        hint="It is kept in the audit log with your name."
      />
    </FormSheet>
  );
}
