import { formatDate } from '@sopan/domain/dates';
import type { ReceiptReference } from '@sopan/domain/fees/commands';
import { getRemainingPaise, isOverdue } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import { type PaymentInput, paymentSchema } from '@sopan/domain/fees/schemas';
import { type FeeDue, PAYMENT_METHOD_LABELS, PAYMENT_METHODS } from '@sopan/domain/fees/types';
import { sumBy, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateField';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormSheet } from '../../../components/form/FormSheet';
import { AmountField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { type SubmitForm, useSubmitForm } from '../../../components/form/useSubmitForm';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useExecuteCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { UsedReferenceNotice } from '../UsedReferenceNotice';

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

interface PaymentSheetProps {
  studentId: string;
  /** The outstanding dues, earliest first. */
  dues: FeeDue[];
  onClose: () => void;
}

function DuesField({
  form,
  dues,
}: {
  form: SubmitForm<PaymentInput>;
  dues: FeeDue[];
}): ReactElement {
  const { onChange, errorMessage } = useFormField(form.control, 'dueIds');
  const dueIds = useWatch({ control: form.control, name: 'dueIds' });

  function toggleDue(dueId: string): void {
    const nextIds = xor(dueIds, [dueId]);
    const chosenDues = dues.filter(({ id }) => nextIds.includes(id));
    onChange(chosenDues.map(({ id }) => id));
    // An amount that was typed stays as it is.
    if (!form.getFieldState('amountPaise').isDirty) {
      form.resetField('amountPaise', { defaultValue: sumBy(chosenDues, getRemainingPaise) });
    }
  }

  return (
    <FieldFrame
      label="Towards"
      hint={dueIds.length > 1 ? 'The earliest due is paid first.' : undefined}
      errorMessage={errorMessage}
    >
      <RowGroup>
        {dues.map((due) => (
          <ListRow
            key={due.id}
            title={due.title}
            subtitle={`${formatRupees(getRemainingPaise(due))} · due ${formatDate(due.dueDate)}`}
            isChecked={dueIds.includes(due.id)}
            onPress={() => toggleDue(due.id)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

/** An admin's payment gets a receipt at once; a parent's is a claim for the college to confirm. */
export function PaymentSheet({ studentId, dues, onClose }: PaymentSheetProps): ReactElement {
  const { role, today } = useSession();
  const navigation = useAppNavigation();
  const recordPayment = useExecuteCommand('recordPayment');
  const submitClaim = useExecuteCommand('submitPaymentClaim');
  const isAdmin = role === 'admin';
  const payableDues = dues.filter((due, index) => index === 0 || isOverdue(due, today));
  const form = useSubmitForm<PaymentInput, ReceiptReference | { claimId: string }>({
    schema: paymentSchema,
    defaultValues: {
      studentId,
      dueIds: payableDues.map(({ id }) => id),
      amountPaise: sumBy(payableDues, getRemainingPaise),
      method: isAdmin ? 'cash' : 'online',
      reference: '',
      paidOn: today,
      allowsUsedReference: false,
    },
    onSubmit: isAdmin ? recordPayment : submitClaim,
    successMessage: isAdmin ? 'Receipt issued' : 'Sent to the college to confirm',
    onSuccess: (result) => {
      onClose();
      if ('paymentId' in result) navigation.push('Receipt', { paymentId: result.paymentId });
    },
  });
  const { control } = form;
  const [method, reference] = useWatch({ control, name: ['method', 'reference'] });

  return (
    <FormSheet
      title="Record payment"
      form={form}
      submitLabel={isAdmin ? 'Record and issue receipt' : 'Send to the college'}
      onClose={onClose}
    >
      {!isAdmin && (
        <Banner message="Record a payment you have already made. The college checks it and then issues the receipt." />
      )}
      {dues.length > 1 && <DuesField form={form} dues={dues} />}
      <AmountField
        control={control}
        name="amountPaise"
        label="Amount"
        hint={dues.length === 1 ? `Towards ${dues[0]?.title}` : undefined}
      />
      <ChipsField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        kind="code"
        placeholder={method === 'cash' ? 'Optional' : 'Cheque, UTR or UPI number'}
      />
      {isAdmin && !form.formState.isSubmitting && (
        <UsedReferenceNotice control={control} name="allowsUsedReference" reference={reference} />
      )}
      <DateField control={control} name="paidOn" label="Paid on" maximumDate={today} />
    </FormSheet>
  );
}
