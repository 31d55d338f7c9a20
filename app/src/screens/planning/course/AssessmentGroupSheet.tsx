import type { AssessmentGroup, CoursePlan } from '@sopan/domain/courses/types';
import { getGroupFields, getTotalWeightPct } from '@sopan/domain/planning/assessmentEdits';
import { sortAssessmentsByDate } from '@sopan/domain/reports/studentCourseResult';
import { omit, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { formatWeight } from '../planText';
import { useDeletion } from '../useDeletion';
import { WeightField } from './WeightField';

interface AssessmentGroupSheetProps {
  plan: CoursePlan;
  /** Null adds a group. */
  group: AssessmentGroup | null;
  onClose: () => void;
}

export function AssessmentGroupSheet({
  plan,
  group,
  onClose,
}: AssessmentGroupSheetProps): ReactElement {
  const { courseId } = plan;
  const original = group && getGroupFields(plan, group);
  const { requestDeletion, isDeleting } = useDeletion('deleteAssessmentGroup', 'Group deleted');
  const form = useCommandForm('saveAssessmentGroup', {
    defaultValues: {
      courseId,
      original,
      ...(original ? omit(original, ['id']) : { name: '', bestCount: 1, assessmentIds: [] }),
    },
    successMessage: 'Group saved',
    onSuccess: onClose,
  });
  const { control } = form;
  const assessmentIds = useWatch({ control, name: 'assessmentIds' });
  const candidates = sortAssessmentsByDate(plan.assessments).filter(
    ({ groupId }) => groupId === null || groupId === group?.id,
  );
  const memberCount = assessmentIds.length;

  const deleteButton = group && (
    <Button
      label="Delete group"
      variant="dangerTinted"
      isLoading={isDeleting}
      onPress={() =>
        requestDeletion({
          subject: group.name,
          message: `Its assessments and their marks stay. The ${formatWeight(group.weightPct)} is split equally among them.`,
          input: { courseId, groupId: group.id },
          onDeleted: onClose,
        })
      }
    />
  );
  return (
    <FormSheet
      title={group ? 'Edit group' : 'Share a weight'}
      subtitle="For the best two of three tests, or a test and its retest."
      form={form}
      submitLabel="Save group"
      onClose={onClose}
      footer={deleteButton}
    >
      <TextField control={control} name="name" label="Name" placeholder="Class tests" />
      <ChipsField
        isMultiple
        control={control}
        name="assessmentIds"
        label="Assessments"
        hint="They give up their own weights. One that leaves the group starts at 0%."
        options={candidates.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {memberCount > 0 && (
        <ChipsField
          control={control}
          name="bestCount"
          label="Count for each student"
          options={range(1, memberCount + 1).map((count) => ({
            value: count,
            label: count === memberCount ? 'All' : `Best ${count} of ${memberCount}`,
          }))}
        />
      )}
      <WeightField
        control={control}
        name="weightPct"
        label="Shared weight"
        otherWeightPct={getTotalWeightPct(plan, [...assessmentIds, group?.id ?? ''])}
      />
    </FormSheet>
  );
}
