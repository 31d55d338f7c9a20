import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { type CalendarDate, toCalendarDate } from '../../dates';
import type { DateOrder } from './types';

/** Makes a two-digit year fall in 2000–2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/i;

const UNAMBIGUOUS_PATTERNS = ['y M d', 'd MMMM y', 'd MMMM yy', 'MMMM d y'];
const PATTERNS_BY_ORDER: Record<DateOrder, string[]> = {
  dayFirst: ['d M y', 'd M yy'],
  monthFirst: ['M d y', 'M d yy'],
};

function parseWithPatterns(text: string, patterns: string[]): CalendarDate | null {
  for (const pattern of patterns) {
    const date = parse(text, pattern, REFERENCE_DATE);
    const isPlausible = isValid(date) && date.getFullYear() >= 2000 && date.getFullYear() < 2100;
    if (isPlausible) return toCalendarDate(date);
  }
  return null;
}

/** Both readings of a date; null where one is impossible. They differ only for all-digit dates. */
export function readDueDate(text: string): Record<DateOrder, CalendarDate | null> {
  const spacedText = text
    .replace(TIME_OF_DAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const date = parseWithPatterns(spacedText, UNAMBIGUOUS_PATTERNS);
  return {
    dayFirst: date ?? parseWithPatterns(spacedText, PATTERNS_BY_ORDER.dayFirst),
    monthFirst: date ?? parseWithPatterns(spacedText, PATTERNS_BY_ORDER.monthFirst),
  };
}
