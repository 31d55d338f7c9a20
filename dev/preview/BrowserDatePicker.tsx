import { BottomSheet } from '@sopan/app/src/components/BottomSheet';
import { Button } from '@sopan/app/src/components/Button';
import type { DatePickerProps } from '@sopan/app/src/services/deviceServices';
import { type ReactElement, useState } from 'react';

export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" isDisabled={date === ''} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Date to select"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    </BottomSheet>
  );
}
