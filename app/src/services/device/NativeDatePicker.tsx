import DateTimePicker from '@react-native-community/datetimepicker';
import { toCalendarDate } from '@sopan/domain/dates';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useColors, useScheme } from '../../theme/ThemeProvider';
import type { DatePickerProps } from '../deviceServices';

function getLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate === undefined ? undefined : parseISO(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : parseISO(maximumDate),
  };
}

/** The dialog reopens whenever its props change, so it keeps the first ones. */
export function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const [dialog] = useState(() => (
    <DateTimePicker
      {...getLimits(props)}
      value={parseISO(props.value)}
      onValueChange={(_, date) => props.onSelect(toCalendarDate(date))}
      onDismiss={props.onDismiss}
      onError={props.onDismiss}
    />
  ));
  return dialog;
}

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseISO(props.value));
  const { primary } = useColors();
  const scheme = useScheme();
  return (
    <BottomSheet
      title={props.title}
      onClose={props.onDismiss}
      footer={<Button label="Done" onPress={() => props.onSelect(toCalendarDate(date))} />}
    >
      <DateTimePicker
        {...getLimits(props)}
        value={date}
        display="inline"
        accentColor={primary.text}
        themeVariant={scheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
      />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
