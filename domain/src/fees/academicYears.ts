import type { CalendarDate } from '../dates';
import type { AcademicYear } from './types';

export const MIN_ACADEMIC_YEAR = 2000;
export const MAX_ACADEMIC_YEAR = 2099;

/** June. It only sets the year that a form or report starts with. */
const FIRST_MONTH = '06';

export function getAcademicYear(date: CalendarDate): AcademicYear {
  const calendarYear = Number(date.slice(0, 4));
  return date.slice(5, 7) >= FIRST_MONTH ? calendarYear : calendarYear - 1;
}

/** "2026–27". */
export function formatAcademicYear(academicYear: AcademicYear): string {
  return `${academicYear}–${String(academicYear + 1).slice(2)}`;
}

/** Reads "2026-27", "2026–2027" or "2026/27". A bare "2026" could be either year, so it is null. */
export function parseAcademicYear(text: string): AcademicYear | null {
  const [, startYear, endYear] = /^(20\d\d)\s*[-–—/]\s*(?:20)?(\d\d)$/.exec(text) ?? [];
  return Number(endYear) === (Number(startYear) + 1) % 100 ? Number(startYear) : null;
}
