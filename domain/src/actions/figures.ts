import type { CalculationSettings } from '../institution/types';
import { formatPercentage, roundTo } from '../numbers';
import { AT_RISK_PCT } from '../prediction';
import { summarizeStudentReport } from '../reports/studentSummary';
import type { StudentCourseResult } from '../reports/types';
import { formatAttainment } from '../scoring/attainment';
import { getAttendancePct } from '../scoring/attendance';
import { FUNDAMENTAL_BLOOM_LEVELS, getBloomTotal, getMarksPct } from '../scoring/marksTotals';
import type { StudentMetric } from './subjects';
import type { ActionFigure } from './types';

export function buildPercentFigure(
  label: string,
  value: number | null,
  thresholdsPct: number[],
): ActionFigure {
  return { label, unit: 'percent', value, thresholdsPct };
}

export function buildLevelFigure(label: string, value: number | null): ActionFigure {
  return { label, unit: 'level', value, thresholdsPct: [] };
}

/** `resultByCourseId` holds one course, or all of the student's courses in the term. */
export function getStudentFigure(
  resultByCourseId: Record<string, StudentCourseResult>,
  metric: StudentMetric,
  { coThresholdPct, minAttendancePct }: CalculationSettings,
): ActionFigure {
  const summary = summarizeStudentReport({ resultByCourseId });
  switch (metric.kind) {
    case 'projection':
      return buildPercentFigure('Projected', summary.prediction?.projectedPct ?? null, [
        AT_RISK_PCT,
      ]);
    case 'attendance':
      return buildPercentFigure('Attendance', getAttendancePct(summary.attendance), [
        minAttendancePct,
      ]);
    case 'fundamentals': {
      const total = getBloomTotal(summary.bloomProfile, FUNDAMENTAL_BLOOM_LEVELS);
      return buildPercentFigure('Fundamentals', getMarksPct(total), [coThresholdPct]);
    }
    case 'co': {
      const coResults = summary.courses.flatMap((course) => course.coResults);
      const co = coResults.find(({ coId }) => coId === metric.coId);
      return buildPercentFigure(`${co?.code ?? 'CO'} score`, co ? getMarksPct(co) : null, [
        coThresholdPct,
      ]);
    }
  }
}

export function formatFigure({ unit, value, thresholdsPct }: ActionFigure): string {
  if (value === null) return '–';
  return unit === 'percent' ? formatPercentage(value, thresholdsPct) : formatAttainment(value);
}

/** The difference of the two figures as they are displayed; null when either has no value. */
export function getFigureChange(opening: ActionFigure, current: ActionFigure): number | null {
  if (opening.value === null || current.value === null) return null;
  return roundTo(parseFloat(formatFigure(current)) - parseFloat(formatFigure(opening)), 2);
}
