import { getRemainingPaise } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import { type DuesPlan, duesPlanSchema } from '@sopan/domain/fees/schemas';
import type { FeeDue } from '@sopan/domain/fees/types';
import type { ReactElement } from 'react';

import { FormSheet } from '../../../components/form/FormSheet';
import { AmountField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useExecuteCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import { DuesPlanFields, getDefaultPlan } from '../billing/DuesPlanFields';
import { ReasonSheet } from '../ReasonSheet';

interface DueSheetProps {
  due: FeeDue;
  onClose: () => void;
}

export function AddDueSheet({
  studentId,
  onClose,
}: {
  studentId: string;
  onClose: () => void;
}): ReactElement {
  const { today } = useSession();
  const createDues = useExecuteCommand('createStudentDues');
  const form = useSubmitForm<DuesPlan>({
    schema: duesPlanSchema,
    defaultValues: getDefaultPlan(today),
    onSubmit: (plan) => createDues({ ...plan, studentId }),
    successMessage: 'Due added',
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Add a due" form={form} submitLabel="Add due" onClose={onClose}>
      <DuesPlanFields form={form} />
    </FormSheet>
  );
}

export function WaiveSheet({ due, onClose }: DueSheetProps): ReactElement {
  const remainingPaise = getRemainingPaise(due);
  const form = useCommandForm('waiveDue', {
    defaultValues: { dueId: due.id, amountPaise: remainingPaise, reason: '' },
    successMessage: 'Waiver saved',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Waive"
      subtitle={`${due.title} · ${formatRupees(remainingPaise)} left`}
      form={form}
      submitLabel="Waive this amount"
      onClose={onClose}
    >
      <AmountField control={form.control} name="amountPaise" label="Amount to waive" />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        kind="multiline"
        hint="The student and parents see this."
      />
    </FormSheet>
  );
}

export function DeleteDueSheet({ due, onClose }: DueSheetProps): ReactElement {
  const deleteDue = useExecuteCommand('deleteDue');
  return (
    <ReasonSheet
      title="Delete due"
      warning={`${due.title} (${formatRupees(due.amountPaise)}) leaves ${due.studentName}'s dues and the revenue figures. The audit log keeps your reason.`}
      submitLabel="Delete due"
      successMessage="Due deleted"
      onSubmit={({ reason }) => deleteDue({ dueId: due.id, reason })}
      onClose={onClose}
    />
  );
}
