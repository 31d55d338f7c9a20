import {
  CUSTOM_METRIC_LABELS,
  CUSTOM_METRICS,
  DEFAULT_ELIGIBILITY_RULES,
  type EligibilityRules,
  MAX_CUSTOM_RULE_COUNT,
} from '@sopan/domain/eligibility/types';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipsField, SwitchField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { JobProgress } from '../../components/JobProgress';
import { ListRow } from '../../components/ListRow';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useOptionalDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeEligibilityRules } from '../../services/eligibility';

const TITLE = 'Eligibility rules';

const SCOPE_OPTIONS = [
  { value: 'term', label: 'Over the term' },
  { value: 'course', label: 'In each course' },
  { value: 'off', label: 'Not required' },
];

function RulesForm({
  rules,
  onSave,
}: {
  rules: EligibilityRules;
  onSave: (jobId: string) => void;
}): ReactElement {
  const { institution, isModuleEnabled } = useSession();
  const form = useCommandForm('saveEligibilityRules', {
    defaultValues: rules,
    successMessage: 'Rules saved',
    onSuccess: ({ jobId }) => onSave(jobId),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'customRules' });
  const hasAttendance = isModuleEnabled('attendance');
  const metricOptions = CUSTOM_METRICS.filter(
    (metric) => hasAttendance || metric !== 'courseAttendance',
  ).map((value) => ({
    value,
    label: CUSTOM_METRIC_LABELS[value],
  }));

  return (
    <FormScreen
      title={TITLE}
      subtitle="For every open term"
      isSurface={false}
      form={form}
      submitLabel="Save and apply"
    >
      {hasAttendance && (
        <Card>
          <ListRow
            icon="calendar"
            title={`Attendance of at least ${institution.settings.minAttendancePct}%`}
            subtitle="The minimum is set with the college's thresholds."
          />
          <ChipsField
            control={control}
            name="attendanceScope"
            label="Required"
            options={SCOPE_OPTIONS}
          />
        </Card>
      )}
      {isModuleEnabled('fees') && (
        <Card>
          <SwitchField
            control={control}
            name="requiresNoOverdue"
            label="No overdue dues"
            hint="A due is overdue from the day after its due date."
          />
        </Card>
      )}
      <SectionHeader
        title="Your own rules"
        subtitle="A minimum that a student must reach in each course."
      />
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`customRules.${index}.name`}
            label="Rule name"
            placeholder="Internal assessment"
            hint="Students see this as the reason."
          />
          <ChipsField
            control={control}
            name={`customRules.${index}.metric`}
            label="Based on"
            options={metricOptions}
          />
          <NumberField
            control={control}
            name={`customRules.${index}.minimumPct`}
            label="Minimum"
            suffix="%"
          />
          <Button
            label="Remove this rule"
            icon="trash"
            variant="dangerTinted"
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CUSTOM_RULE_COUNT && (
        <Button
          label="Add a rule"
          icon="add"
          variant="tinted"
          onPress={() => append({ name: '', metric: 'internalMarks', minimumPct: 40 })}
        />
      )}
    </FormScreen>
  );
}

export function EligibilityRulesScreen({
  navigation,
}: RouteProps<'EligibilityRules'>): ReactElement {
  const { institutionId } = useSession();
  const result = useOptionalDocument(describeEligibilityRules(institutionId));
  const [jobId, setJobId] = useState<string | null>(null);

  if (jobId !== null) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <JobProgress
          jobId={jobId}
          title="Checking every student"
          doneTitle="The rules are applied"
        />
      </Screen>
    );
  }
  if (result.status === 'ready') {
    return <RulesForm rules={result.data ?? DEFAULT_ELIGIBILITY_RULES} onSave={setJobId} />;
  }
  return (
    <Screen title={TITLE}>
      <PendingState status={result.status} />
    </Screen>
  );
}
