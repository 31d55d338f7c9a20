import type { AssessmentItem } from '@sopan/domain/courses/types';
import { countScoredStudents } from '@sopan/domain/planning/assessmentMarks';
import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { describeLostMarks } from '../planText';
import { useDeletion } from '../useDeletion';
import type { AssessmentData } from '../usePlanData';
import { ItemFieldset } from './ItemFieldset';

interface ItemSheetProps {
  data: AssessmentData;
  item: AssessmentItem;
  onClose: () => void;
}

export function ItemSheet({
  data: { plan, assessment, records },
  item,
  onClose,
}: ItemSheetProps): ReactElement {
  const key = { courseId: plan.courseId, assessmentId: assessment.id };
  const { requestDeletion, isDeleting } = useDeletion('deleteItem', 'Question deleted');
  const form = useCommandForm('updateItem', {
    defaultValues: { ...key, ...omit(item, ['id']), original: item },
    successMessage: 'Question saved',
    onSuccess: onClose,
  });

  function deleteItem(): void {
    const scoredCount = countScoredStudents(records, [item.id]);
    requestDeletion({
      subject: item.label,
      message: describeLostMarks(scoredCount),
      input: { ...key, itemId: item.id, deletesMarks: scoredCount > 0 },
      onDeleted: onClose,
    });
  }

  return (
    <FormSheet
      title={`Edit ${item.label}`}
      form={form}
      submitLabel="Save question"
      onClose={onClose}
      footer={
        <Button
          label="Delete question"
          variant="dangerTinted"
          isLoading={isDeleting}
          onPress={deleteItem}
        />
      }
    >
      <ItemFieldset control={form.control} outcomes={plan.outcomes} />
    </FormSheet>
  );
}
