import { addCalendarDays, formatDateTime, getCalendarDate, isCalendarDate } from './dates';

const HALF_PAST_MIDNIGHT_IST = Date.parse('2026-08-10T00:30:00+05:30');

test('dates an instant in the time zone of the institution', () => {
  expect(getCalendarDate(HALF_PAST_MIDNIGHT_IST, 'Asia/Kolkata')).toBe('2026-08-10');
});

test('formats a time in the time zone of the institution', () => {
  expect(formatDateTime(HALF_PAST_MIDNIGHT_IST, 'Asia/Dubai')).toBe('9 Aug 2026, 11:00 pm');
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2027-02-30', '2027-2-3', '03/02/2027'])('refuses %s as a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
