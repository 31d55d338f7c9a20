import { groupBy, orderBy, sortBy, sumBy } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import { formatPercentage, roundTo } from '../numbers';
import type { PersonReference } from '../people/types';
import { AT_RISK_PCT, MIN_ASSESSMENT_COUNT } from '../prediction';
import { getMeanAttainment } from '../scoring/attainment';
import { getMarksPct } from '../scoring/marksTotals';
import { getWeightedScores } from './studentCourseResult';
import type { MonthlyScore } from './studentSummary';
import type {
  CourseReport,
  CourseSummary,
  ItemResult,
  PendingAssessment,
  Prediction,
  StudentCoResult,
  StudentCourseResult,
} from './types';

const HIGHLIGHT_COUNT = 3;
/** A smaller change between two months is called steady. */
const MIN_TREND_POINTS = 2;

export interface CourseQuestion extends ItemResult {
  assessmentId: string;
  assessmentName: string;
}

export function listCourseQuestions({
  assessments,
}: Pick<CourseReport, 'assessments'>): CourseQuestion[] {
  return assessments.flatMap(({ assessmentId, name, items }) =>
    items.map((item) => ({ ...item, assessmentId, assessmentName: name })),
  );
}

/** The scored questions, lowest class mean first. */
export function rankQuestions(questions: CourseQuestion[]): CourseQuestion[] {
  return sortBy(
    questions.filter(({ meanPct }) => meanPct !== null),
    ['meanPct'],
  );
}

/** The assessments that have been held and still lack marks, the latest first. */
export function listMarksToEnter<Course extends CourseSummary>(
  courses: Course[],
  today: CalendarDate,
): (PendingAssessment & { course: Course })[] {
  const pendingAssessments = courses.flatMap((course) =>
    course.pendingAssessments.map((assessment) => ({ ...assessment, course })),
  );
  return orderBy(
    pendingAssessments.filter(({ date }) => date <= today),
    ['date'],
    ['desc'],
  );
}

export interface FacultyPerformance {
  faculty: PersonReference;
  courses: CourseSummary[];
  meanAttainment: number | null;
  pendingAssessmentCount: number;
  atRiskCount: number;
}

/** One entry per faculty member, in name order. A shared course counts for each co-teacher. */
export function listFacultyPerformance(
  courses: CourseSummary[],
  today: CalendarDate,
): FacultyPerformance[] {
  const assignments = courses.flatMap((course) =>
    course.faculty.map((faculty) => ({ faculty, course })),
  );
  const entries = Object.values(groupBy(assignments, ({ faculty }) => faculty.id)).map((group) => {
    const [{ faculty }] = group as [(typeof group)[number]];
    const ownCourses = group.map(({ course }) => course);
    return {
      faculty,
      courses: ownCourses,
      meanAttainment: getMeanAttainment(ownCourses.flatMap(({ coResults }) => coResults)),
      pendingAssessmentCount: listMarksToEnter(ownCourses, today).length,
      atRiskCount: sumBy(ownCourses, ({ atRiskCount }) => atRiskCount),
    };
  });
  return sortBy(entries, [({ faculty }) => faculty.name]);
}

export interface CoHighlight {
  course: StudentCourseResult;
  co: StudentCoResult;
  scorePct: number;
}

/** Strengths are a student's best achieved COs. Areas to improve are the lowest of the rest. */
export function findCoHighlights(courses: StudentCourseResult[]): {
  strengths: CoHighlight[];
  improvementAreas: CoHighlight[];
} {
  const scoredCos = courses.flatMap((course) =>
    course.coResults.flatMap((co) => {
      const scorePct = getMarksPct(co);
      return scorePct === null ? [] : [{ course, co, scorePct }];
    }),
  );
  const rankedCos = orderBy(scoredCos, ['scorePct'], ['desc']);
  const strengths = rankedCos.filter(({ co }) => co.isAchieved).slice(0, HIGHLIGHT_COUNT);
  const improvementAreas = rankedCos.slice(strengths.length).reverse().slice(0, HIGHLIGHT_COUNT);
  return { strengths, improvementAreas };
}

/** Compares the last two months; null before there are two. */
export function getScoreDirection(
  monthlyScores: MonthlyScore[],
): 'rising' | 'falling' | 'steady' | null {
  const [previous, latest] = monthlyScores.slice(-2);
  if (!previous || !latest) return null;
  const changePoints = latest.scorePct - previous.scorePct;
  if (Math.abs(changePoints) < MIN_TREND_POINTS) return 'steady';
  return changePoints > 0 ? 'rising' : 'falling';
}

export function formatProjection({ projectedPct }: Pick<Prediction, 'projectedPct'>): string {
  return formatPercentage(projectedPct, [AT_RISK_PCT]);
}

/** "range 68–80"; null when both ends would read the same. */
export function formatRange({ lowPct, highPct }: Prediction): string | null {
  const [low, high] = [roundTo(lowPct, 0), roundTo(highPct, 0)];
  return low === high ? null : `range ${low}–${high}`;
}

/** `early` while no course has more than two counted assessments; `final` once no weight remains. */
export function getProjectionStage(
  courses: StudentCourseResult[],
): 'early' | 'projected' | 'final' {
  const scoreLists = courses.map(({ assessments }) => getWeightedScores(assessments));
  const isFinal = scoreLists.every(
    (scores) =>
      roundTo(
        sumBy(scores, ({ weightPct }) => weightPct),
        2,
      ) >= 100,
  );
  if (isFinal) return 'final';
  return scoreLists.every(({ length }) => length <= MIN_ASSESSMENT_COUNT) ? 'early' : 'projected';
}
