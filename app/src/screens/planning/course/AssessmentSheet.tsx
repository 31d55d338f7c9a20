import {
  type Assessment,
  ASSESSMENT_KIND_LABELS,
  ASSESSMENT_KINDS,
  type CoursePlan,
} from '@sopan/domain/courses/types';
import { getTotalWeightPct } from '@sopan/domain/planning/assessmentEdits';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useSession } from '../../../hooks/useSession';
import { formatWeight } from '../planText';
import { WeightField } from './WeightField';

const KIND_OPTIONS = ASSESSMENT_KINDS.map((kind) => ({
  value: kind,
  label: ASSESSMENT_KIND_LABELS[kind],
}));

interface AssessmentSheetProps {
  plan: CoursePlan;
  /** Null adds an assessment. */
  assessment: Assessment | null;
  onClose: () => void;
  onSaved?: (assessmentId: string) => void;
}

export function AssessmentSheet({
  plan,
  assessment,
  onClose,
  onSaved,
}: AssessmentSheetProps): ReactElement {
  const { today } = useSession();
  const group = plan.assessmentGroups.find(({ id }) => id === assessment?.groupId);
  const fields = assessment && pick(assessment, ['name', 'kind', 'date', 'weightPct']);
  const form = useCommandForm('saveAssessment', {
    defaultValues: {
      courseId: plan.courseId,
      original: assessment && { ...fields, id: assessment.id },
      ...(fields ?? { name: '', kind: 'midterm', date: today }),
    },
    successMessage: 'Assessment saved',
    onSuccess: ({ assessmentId }) => {
      onClose();
      onSaved?.(assessmentId);
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={assessment ? 'Edit assessment' : 'New assessment'}
      form={form}
      submitLabel="Save assessment"
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" placeholder="Midterm 1" />
      <ChipsField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <DateField control={control} name="date" label="Date" />
      {group ? (
        <Banner
          icon="layers"
          message={`It shares the ${formatWeight(group.weightPct)} weight of ${group.name}.`}
        />
      ) : (
        <WeightField
          control={control}
          name="weightPct"
          label="Weight in the final result"
          otherWeightPct={getTotalWeightPct(plan, assessment ? [assessment.id] : [])}
        />
      )}
    </FormSheet>
  );
}
