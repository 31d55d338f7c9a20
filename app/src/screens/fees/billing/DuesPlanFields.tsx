import { addCalendarDays, type CalendarDate } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import { splitIntoInstalments } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import type { DuesPlan } from '@sopan/domain/fees/schemas';
import { MAX_INSTALMENT_COUNT } from '@sopan/domain/fees/types';
import { type ReactElement, useEffect } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateField';
import { AmountField } from '../../../components/form/NumberField';
import type { SubmitForm } from '../../../components/form/useSubmitForm';
import { Row } from '../../../components/Stack';
import { useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeFeeHeads } from '../../../services/fees';
import { listBillableYearOptions } from './academicYearOptions';

/** The gap that a new due date or instalment starts with. */
const DEFAULT_INTERVAL_DAYS = 30;

export function getDefaultPlan(today: CalendarDate): DefaultValues<DuesPlan> {
  return {
    feeHeadId: '',
    academicYear: getAcademicYear(today),
    dueDates: [addCalendarDays(today, DEFAULT_INTERVAL_DAYS)],
  };
}

/** The fee head, amount, year and instalments, for one student or a batch. */
export function DuesPlanFields({ form }: { form: SubmitForm<DuesPlan> }): ReactElement {
  const { institutionId, today } = useSession();
  const { data: feeHeads = [] } = useQuery(describeFeeHeads(institutionId));
  const { control, setValue } = form;
  const [feeHeadId, amountPaise, dueDates] = useWatch({
    control,
    name: ['feeHeadId', 'amountPaise', 'dueDates'],
  });
  const instalments = splitIntoInstalments({ name: '', amountPaise: amountPaise || 0 }, dueDates);
  const hasInstalments = dueDates.length > 1;

  function setDueDates(dates: CalendarDate[]): void {
    setValue('dueDates', dates, { shouldDirty: true, shouldValidate: true });
  }

  const defaultPaise = feeHeads.find(({ id }) => id === feeHeadId)?.amountPaise;
  useEffect(() => {
    if (defaultPaise !== undefined) setValue('amountPaise', defaultPaise, { shouldValidate: true });
  }, [feeHeadId, defaultPaise, setValue]);

  return (
    <>
      <SelectField
        control={control}
        name="feeHeadId"
        label="Fee head"
        emptyMessage="Add one under Fees, Fee heads first."
        options={feeHeads.map((head) => ({
          value: head.id,
          label: head.name,
          description: formatRupees(head.amountPaise),
        }))}
      />
      <AmountField control={control} name="amountPaise" label="Amount per student" />
      <SelectField
        control={control}
        name="academicYear"
        label="Academic year"
        options={listBillableYearOptions(today)}
      />
      {instalments.map((instalment, index) => (
        <DateField
          key={index}
          control={control}
          name={`dueDates.${index}`}
          label={hasInstalments ? `Instalment ${index + 1} due date` : 'Due date'}
          hint={hasInstalments && amountPaise ? formatRupees(instalment.amountPaise) : undefined}
        />
      ))}
      <Row wraps>
        {dueDates.length < MAX_INSTALMENT_COUNT && (
          <Button
            label={hasInstalments ? 'Add an instalment' : 'Split into instalments'}
            icon="add"
            variant="tinted"
            isPill
            onPress={() =>
              setDueDates([
                ...dueDates,
                addCalendarDays(dueDates.at(-1) ?? today, DEFAULT_INTERVAL_DAYS),
              ])
            }
          />
        )}
        {hasInstalments && (
          <Button
            label="Remove the last"
            icon="remove"
            variant="secondary"
            isPill
            onPress={() => setDueDates(dueDates.slice(0, -1))}
          />
        )}
      </Row>
    </>
  );
}
