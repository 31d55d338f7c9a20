import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in the institution's time zone. String order is date order. */
export type CalendarDate = string;

/** Zones without daylight saving only: Hermes cannot be relied on for `Intl` time zones. */
export const TIME_ZONES = {
  'Asia/Kolkata': { label: 'India', offsetMinutes: 330 },
  'Asia/Dubai': { label: 'UAE and Oman', offsetMinutes: 240 },
  'Indian/Mauritius': { label: 'Mauritius', offsetMinutes: 240 },
  'Asia/Colombo': { label: 'Sri Lanka', offsetMinutes: 330 },
  'Asia/Kathmandu': { label: 'Nepal', offsetMinutes: 345 },
  'Asia/Dhaka': { label: 'Bangladesh and Bhutan', offsetMinutes: 360 },
  'Asia/Singapore': { label: 'Singapore and Malaysia', offsetMinutes: 480 },
} as const;

export type TimeZone = keyof typeof TIME_ZONES;

function getLocalIsoString(epochMs: number, timeZone: TimeZone): string {
  return new Date(epochMs + TIME_ZONES[timeZone].offsetMinutes * 60_000).toISOString();
}

export function getCalendarDate(epochMs: number, timeZone: TimeZone): CalendarDate {
  return getLocalIsoString(epochMs, timeZone).slice(0, 10);
}

/** Reads the date of a `Date` in the device's time zone, as a date picker returns it. */
export function toCalendarDate(localDate: Date): CalendarDate {
  return format(localDate, 'yyyy-MM-dd');
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** `pattern` is a date-fns format; the default gives "6 Jan 2027". */
export function formatDate(date: CalendarDate, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

export function formatDateTime(epochMs: number, timeZone: TimeZone): string {
  const localTime = parseISO(getLocalIsoString(epochMs, timeZone).slice(0, 19));
  return format(localTime, 'd MMM yyyy, h:mm aaa');
}
