import { groupBy, meanBy, sortBy, sumBy } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import { isAtRisk } from '../prediction';
import { addAttendanceTotals } from '../scoring/attendance';
import {
  addBloomProfiles,
  CREATIVE_BLOOM_LEVELS,
  getBloomTotal,
  getCreativeQuotient,
  getMarksPct,
} from '../scoring/marksTotals';
import { getWeightedMeanPct } from '../scoring/weights';
import { compareNaturally } from '../text';
import { getWeightedScores } from './studentCourseResult';
import type {
  AttendanceTotal,
  BloomProfile,
  MarksTotal,
  Prediction,
  StudentCourseResult,
  StudentReport,
} from './types';

export interface MonthlyScore {
  /** The first day of the month. */
  month: CalendarDate;
  scorePct: number;
}

export interface StudentSummary {
  /** In course-code order. */
  courses: StudentCourseResult[];
  /** The mean of the course projections and of their ranges. */
  prediction: Prediction | null;
  isAtRisk: boolean;
  bloomProfile: BloomProfile;
  creativeTotal: MarksTotal;
  creativeQuotient: number | null;
  attendance: AttendanceTotal;
  /** The weighted mean of each month's completed assessments, in date order. */
  monthlyScores: MonthlyScore[];
}

function getMeanPrediction(predictions: Prediction[]): Prediction | null {
  if (predictions.length === 0) return null;
  return {
    projectedPct: meanBy(predictions, ({ projectedPct }) => projectedPct),
    lowPct: meanBy(predictions, ({ lowPct }) => lowPct),
    highPct: meanBy(predictions, ({ highPct }) => highPct),
  };
}

function getMonthlyScores(courses: StudentCourseResult[]): MonthlyScore[] {
  const assessments = courses.flatMap((course) => course.assessments);
  const assessmentsByMonth = groupBy(assessments, ({ date }) => `${date.slice(0, 7)}-01`);
  const scores = Object.entries(assessmentsByMonth).flatMap(([month, monthAssessments]) => {
    const scorePct = getWeightedMeanPct(getWeightedScores(monthAssessments));
    return scorePct === null ? [] : [{ month, scorePct }];
  });
  return sortBy(scores, ['month']);
}

export function summarizeStudentReport(
  report: Pick<StudentReport, 'resultByCourseId'>,
): StudentSummary {
  const courses = Object.values(report.resultByCourseId).sort((left, right) =>
    compareNaturally(left.code, right.code),
  );
  const predictions = courses.flatMap(({ prediction }) => prediction ?? []);
  const bloomProfile = addBloomProfiles(courses.map((course) => course.bloomProfile));
  return {
    courses,
    prediction: getMeanPrediction(predictions),
    isAtRisk: predictions.some(isAtRisk),
    bloomProfile,
    creativeTotal: getBloomTotal(bloomProfile, CREATIVE_BLOOM_LEVELS),
    creativeQuotient: getCreativeQuotient(bloomProfile),
    attendance: addAttendanceTotals(courses.map(({ attendance }) => attendance)),
    monthlyScores: getMonthlyScores(courses),
  };
}

/** One student's percentage on a PO: their CO percentages, weighted by mapping strength. */
export function getStudentPoPct(courses: StudentCourseResult[], poId: string): number | null {
  const contributions = courses
    .flatMap(({ coResults }) => coResults)
    .flatMap((coResult) => {
      const scorePct = getMarksPct(coResult);
      const strength = coResult.strengthByPoId[poId];
      return scorePct === null || strength === undefined ? [] : [{ scorePct, strength }];
    });
  if (contributions.length === 0) return null;
  const weightedSum = sumBy(contributions, ({ scorePct, strength }) => scorePct * strength);
  return weightedSum / sumBy(contributions, ({ strength }) => strength);
}
