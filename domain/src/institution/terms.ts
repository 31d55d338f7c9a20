import { maxBy, minBy } from 'es-toolkit';

import { type CalendarDate, countDaysBetween } from '../dates';
import type { CalculationSettings, Institution, Term } from './types';

const DAYS_PER_YEAR = 365;
const MAX_YEARLY_DRIFT_DAYS = 75;

export function getTermSettings(institution: Institution, term: Term): CalculationSettings {
  return term.frozenSettings ?? institution.settings;
}

export function isCourseOpen(term: Term, courseId: string): boolean {
  return term.status === 'open' || term.reopenedCourseIds.includes(courseId);
}

/** The running term that started last; between terms, the last one to start; else the next one. */
export function findCurrentTerm(terms: Term[], today: CalendarDate): Term | undefined {
  const getAgeDays = (term: Term): number => countDaysBetween(term.startDate, today);
  const startedTerms = terms.filter((term) => term.startDate <= today);
  const runningTerms = startedTerms.filter((term) => today <= term.endDate);
  return (
    minBy(runningTerms, getAgeDays) ?? minBy(startedTerms, getAgeDays) ?? maxBy(terms, getAgeDays)
  );
}

/** The term that started closest to one year before `term`. */
export function findPreviousYearTerm(terms: Term[], term: Term): Term | undefined {
  const getDriftDays = (candidate: Term): number =>
    Math.abs(countDaysBetween(candidate.startDate, term.startDate) - DAYS_PER_YEAR);
  const candidates = terms.filter((candidate) => getDriftDays(candidate) <= MAX_YEARLY_DRIFT_DAYS);
  return minBy(candidates, getDriftDays);
}
