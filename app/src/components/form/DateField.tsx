import { type CalendarDate, formatDate } from '@sopan/domain/dates';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useFormField } from './useFormField';

interface DateLimits {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

interface DateBoxProps extends DateLimits {
  label: string;
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate) => void;
  isInvalid?: boolean;
}

function clampDate(date: CalendarDate, { minimumDate, maximumDate }: DateLimits): CalendarDate {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** A date input outside a form. */
export function DateBox({
  label,
  value,
  onChange,
  isInvalid,
  ...limits
}: DateBoxProps): ReactElement {
  const { DatePicker } = useServices();
  const { today } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        valueText={value ? formatDate(value) : undefined}
        icon="calendar-outline"
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={clampDate(value || today, limits)}
          minimumDate={limits.minimumDate || undefined}
          maximumDate={limits.maximumDate || undefined}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...limits
}: FieldProps<Values> & DateLimits): ReactElement {
  const { value, onChange, errorMessage } = useFormField(control, name);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <DateBox
        label={label}
        value={value}
        onChange={onChange}
        isInvalid={errorMessage !== undefined}
        {...limits}
      />
    </FieldFrame>
  );
}
