import { describeUsedReference, getReferenceKey } from '@sopan/domain/fees/payments';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { SwitchField } from '../../components/form/ChoiceFields';
import type { FieldProps } from '../../components/form/useFormField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describePaymentsByReference } from '../../services/fees';

type UsedReferenceNoticeProps<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name'
> & { reference: string };

/** For admins: names the receipt that already has `reference`, with a switch to accept it anyway. */
export function UsedReferenceNotice<Values extends FieldValues>({
  reference,
  ...fieldProps
}: UsedReferenceNoticeProps<Values>): ReactElement | null {
  const { institutionId } = useSession();
  const referenceKey = useDebouncedValue(getReferenceKey(reference));
  const { data } = useQuery(
    referenceKey === null ? null : describePaymentsByReference(institutionId, referenceKey),
  );
  const payment = data?.[0];
  if (!payment) return null;
  return (
    <>
      <Banner tone="warning" message={describeUsedReference(payment)} />
      <SwitchField
        {...fieldProps}
        label="Use this reference again"
        hint="For example, one cheque that pays for two students."
      />
    </>
  );
}
