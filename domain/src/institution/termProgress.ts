import { clamp } from 'es-toolkit';

import { type CalendarDate, countDaysBetween, formatDate } from '../dates';
import { formatCount } from '../text';
import type { Term } from './types';

const DAYS_PER_WEEK = 7;

export interface TermProgress {
  phase: 'upcoming' | 'running' | 'ended' | 'closed';
  elapsedPct: number;
  /** "Week 9 of 18", "Starts in 3 days" or "Ended 20 Dec 2026". */
  summary: string;
}

export function getTermProgress(
  { startDate, endDate, status }: Pick<Term, 'startDate' | 'endDate' | 'status'>,
  today: CalendarDate,
): TermProgress {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const dayNumber = countDaysBetween(startDate, today) + 1;
  const elapsedPct = clamp((100 * dayNumber) / dayCount, 0, 100);
  if (status === 'closed') return { phase: 'closed', elapsedPct, summary: 'Results are frozen' };
  if (today < startDate) {
    return {
      phase: 'upcoming',
      elapsedPct,
      summary: `Starts in ${formatCount(1 - dayNumber, 'day')}`,
    };
  }
  if (today > endDate)
    return { phase: 'ended', elapsedPct, summary: `Ended ${formatDate(endDate)}` };
  const summary = `Week ${Math.ceil(dayNumber / DAYS_PER_WEEK)} of ${Math.ceil(dayCount / DAYS_PER_WEEK)}`;
  return { phase: 'running', elapsedPct, summary };
}

export function formatTermDates({ startDate, endDate }: Term): string {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
