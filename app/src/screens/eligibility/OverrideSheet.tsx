import { describeDecision } from '@sopan/domain/eligibility/describeChecks';
import type { EligibilityStatus } from '@sopan/domain/eligibility/types';
import type { ReactElement } from 'react';

import { ChipsField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';

const DECISION_OPTIONS = [true, false].map((isEligible) => ({
  value: isEligible,
  label: describeDecision({ isEligible }),
}));

export function OverrideSheet({
  status,
  onClose,
}: {
  status: EligibilityStatus;
  onClose: () => void;
}): ReactElement {
  const { termId, studentId, isEligible } = status;
  const form = useCommandForm('overrideEligibility', {
    defaultValues: { termId, studentId, isEligible: !isEligible, note: '' },
    successMessage: 'Override saved',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Override the rules"
      subtitle={`${status.name} · ${status.rollNumber}`}
      form={form}
      submitLabel="Save override"
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="isEligible"
        label="Mark as"
        options={DECISION_OPTIONS}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        kind="multiline"
        hint="The student and parents see this, and the audit log keeps it."
      />
    </FormSheet>
  );
}
