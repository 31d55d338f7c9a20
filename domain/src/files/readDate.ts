import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { type CalendarDate, toCalendarDate } from '../dates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const CENTURY_YEARS = 100;
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/i;

const UNAMBIGUOUS_PATTERNS = ['y M d', 'd MMMM y', 'd MMMM yy', 'MMMM d y'];
const PATTERNS_BY_ORDER: Record<DateOrder, string[]> = {
  dayFirst: ['d M y', 'd M yy'],
  monthFirst: ['M d y', 'M d yy'],
};

function parseWithPatterns(text: string, patterns: string[], minYear: number): CalendarDate | null {
  // date-fns places a two-digit year within 50 years of the reference date.
  const referenceDate = new Date(minYear + CENTURY_YEARS / 2, 0, 1);
  for (const pattern of patterns) {
    const date = parse(text, pattern, referenceDate);
    const isPlausible =
      isValid(date) &&
      date.getFullYear() >= minYear &&
      date.getFullYear() < minYear + CENTURY_YEARS;
    if (isPlausible) return toCalendarDate(date);
  }
  return null;
}

/**
 * Both readings of a date in the century from `minYear`; null where one is impossible. They differ
 * only for all-digit dates.
 */
export function readDate(text: string, minYear: number): Record<DateOrder, CalendarDate | null> {
  const spacedText = text
    .replace(TIME_OF_DAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = parseWithPatterns(spacedText, UNAMBIGUOUS_PATTERNS, minYear);
  return {
    dayFirst: date ?? parseWithPatterns(spacedText, PATTERNS_BY_ORDER.dayFirst, minYear),
    monthFirst: date ?? parseWithPatterns(spacedText, PATTERNS_BY_ORDER.monthFirst, minYear),
  };
}
