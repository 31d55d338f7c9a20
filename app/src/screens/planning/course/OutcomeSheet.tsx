import type { CourseOutcome, CoursePlan } from '@sopan/domain/courses/types';
import { describeOutcomeUsage, getNextOutcomeCode } from '@sopan/domain/planning/outcomeEdits';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useDeletion } from '../useDeletion';

interface OutcomeSheetProps {
  plan: CoursePlan;
  /** Null adds an outcome. */
  outcome: CourseOutcome | null;
  /** For a new outcome; by default the next free code. */
  initialCode?: string;
  onClose: () => void;
}

export function OutcomeSheet({
  plan,
  outcome,
  initialCode,
  onClose,
}: OutcomeSheetProps): ReactElement {
  const { courseId } = plan;
  const [usage, setUsage] = useState<string | null>(null);
  const { requestDeletion, isDeleting } = useDeletion('deleteCourseOutcome', 'Outcome deleted');
  const form = useCommandForm('saveCourseOutcome', {
    defaultValues: {
      courseId,
      original: outcome,
      code: outcome?.code ?? initialCode ?? getNextOutcomeCode(plan.outcomes),
      statement: outcome?.statement ?? '',
    },
    successMessage: 'Outcome saved',
    onSuccess: onClose,
  });

  function deleteOutcome(storedOutcome: CourseOutcome): void {
    const currentUsage = describeOutcomeUsage(plan, storedOutcome);
    if (currentUsage) return setUsage(currentUsage);
    const mappedCount = Object.keys(storedOutcome.strengthByPoId).length;
    requestDeletion({
      subject: storedOutcome.code,
      message:
        mappedCount > 0
          ? `Its mapping to ${formatCount(mappedCount, 'programme outcome')} is deleted too.`
          : 'No question or mapping depends on it.',
      input: { courseId, coId: storedOutcome.id },
      onDeleted: onClose,
    });
  }

  return (
    <FormSheet
      title={outcome ? `Edit ${outcome.code}` : 'New course outcome'}
      form={form}
      submitLabel="Save outcome"
      onClose={onClose}
      footer={
        outcome && (
          <Button
            label="Delete outcome"
            variant="dangerTinted"
            isLoading={isDeleting}
            onPress={() => deleteOutcome(outcome)}
          />
        )
      }
    >
      {usage && <Banner tone="warning" title="This outcome is in use" message={usage} />}
      <TextField control={form.control} name="code" label="Code" kind="code" />
      <TextField
        control={form.control}
        name="statement"
        label="Students will be able to"
        kind="multiline"
        placeholder="Compare the running time of algorithms"
        hint="Start with a verb that you can assess."
      />
    </FormSheet>
  );
}
