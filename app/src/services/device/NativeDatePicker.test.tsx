import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { AndroidDatePicker, IosDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PROPS = { title: 'Date', value: '2027-01-11', onDismiss: () => undefined };

function selectDate(date: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

test("opens on the value's day in the phone's time zone", () => {
  renderWithProviders(<AndroidDatePicker {...PROPS} onSelect={jest.fn()} />);
  expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(new Date(2027, 0, 11));
});

test.each([0, 23])('returns the local day of a selection at hour=%d on Android', (hour) => {
  const onSelect = jest.fn();
  renderWithProviders(<AndroidDatePicker {...PROPS} onSelect={onSelect} />);
  selectDate(new Date(2027, 0, 5, hour));
  expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
});

test("does not reopen Android's dialog when the form renders again", () => {
  renderWithProviders(<AndroidDatePicker {...PROPS} onSelect={jest.fn()} />);
  jest.mocked(DateTimePicker).mockClear();
  screen.rerender(<AndroidDatePicker {...PROPS} onSelect={jest.fn()} />);
  expect(DateTimePicker).not.toHaveBeenCalled();
});

test('returns only the day that is confirmed on iOS', () => {
  const onSelect = jest.fn();
  renderWithProviders(<IosDatePicker {...PROPS} onSelect={onSelect} />);
  selectDate(new Date(2027, 0, 4));
  selectDate(new Date(2027, 0, 5));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
});
