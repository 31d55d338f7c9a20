import { compact, sumBy } from 'es-toolkit';

import { PUBLICATION_BATCH_SIZE } from '../feedback/types';
import type { ProgrammeOutcome } from '../institution/types';
import { getPercentage } from '../numbers';
import type { PersonReference } from '../people/types';
import type { CoResult } from '../reports/types';
import { formatList } from '../text';

export const CRITERIA = ['outcomes', 'mappings', 'attainment', 'feedback'] as const;

export type Criterion = (typeof CRITERIA)[number];

export const CRITERION_LABELS: Record<Criterion, string> = {
  outcomes: 'Outcomes defined',
  mappings: 'Mappings done',
  attainment: 'Attainment computed',
  feedback: 'Feedback collected',
};

export interface GapCourse {
  courseId: string;
  termId: string;
  code: string;
  title: string;
  faculty: PersonReference[];
}

export interface CourseStatus extends GapCourse {
  coResults: Pick<CoResult, 'coId' | 'code' | 'strengthByPoId' | 'attainment'>[];
  hasFeedback: boolean;
}

export interface Gap {
  criterion: Criterion;
  /** "CO5 maps to no PO". */
  description: string;
  /** Null for a gap of the programme itself. */
  course: GapCourse | null;
  coIds: string[];
}

export interface Readiness {
  courseCount: number;
  /** For each criterion, the number of courses that meet it. */
  criteria: { criterion: Criterion; completeCount: number }[];
  /** Rounded down, so that 100 means that every course meets every criterion. */
  completePct: number;
  gaps: Gap[];
}

export interface ReadinessOptions {
  programmeOutcomes: ProgrammeOutcome[];
  isFeedbackEnabled: boolean;
  /** A batch must address every PO; one term or one course need not. */
  requiresEveryOutcome: boolean;
}

function describeCodes(outcomes: { code: string }[], singular: string, plural: string): string {
  const codes = outcomes.map(({ code }) => code);
  return `${formatList(codes)} ${codes.length === 1 ? singular : plural}`;
}

function findCourseGaps({ coResults, hasFeedback, ...course }: CourseStatus): Gap[] {
  const buildGap = (
    criterion: Criterion,
    description: string,
    cos: typeof coResults = [],
  ): Gap => ({
    criterion,
    description,
    course,
    coIds: cos.map(({ coId }) => coId),
  });
  const unmappedCos = coResults.filter((co) => Object.keys(co.strengthByPoId).length === 0);
  const unscoredCos = coResults.filter(({ attainment }) => attainment === null);
  return compact([
    coResults.length === 0 && buildGap('outcomes', 'No course outcomes yet'),
    unmappedCos.length > 0 &&
      buildGap('mappings', `${describeCodes(unmappedCos, 'maps', 'map')} to no PO`, unmappedCos),
    unscoredCos.length > 0 &&
      buildGap('attainment', `${describeCodes(unscoredCos, 'has', 'have')} no marks`, unscoredCos),
    !hasFeedback && buildGap('feedback', `Fewer than ${PUBLICATION_BATCH_SIZE} feedback responses`),
  ]);
}

function findProgrammeGaps(courses: CourseStatus[], options: ReadinessOptions): Gap[] {
  const programmeGap = { course: null, coIds: [] };
  if (options.programmeOutcomes.length === 0) {
    return [{ ...programmeGap, criterion: 'outcomes', description: 'No programme outcomes yet' }];
  }
  const mappedPoIds = new Set(
    courses.flatMap(({ coResults }) => coResults.flatMap((co) => Object.keys(co.strengthByPoId))),
  );
  const unmappedOutcomes = options.programmeOutcomes.filter(({ id }) => !mappedPoIds.has(id));
  if (!options.requiresEveryOutcome || unmappedOutcomes.length === 0) return [];
  const description = `${describeCodes(unmappedOutcomes, 'is', 'are')} mapped in no course`;
  return [{ ...programmeGap, criterion: 'mappings', description }];
}

/** A course without COs has one gap for them, but also fails the two criteria that need them. */
function meetsCriterion(courseGaps: Gap[], criterion: Criterion): boolean {
  return !courseGaps.some(
    (gap) =>
      gap.criterion === criterion || (gap.criterion === 'outcomes' && criterion !== 'feedback'),
  );
}

export function assessReadiness(courses: CourseStatus[], options: ReadinessOptions): Readiness {
  const applicableCriteria = CRITERIA.filter(
    (criterion) => criterion !== 'feedback' || options.isFeedbackEnabled,
  );
  const gapsByCourse = courses.map(findCourseGaps);
  const criteria = applicableCriteria.map((criterion) => ({
    criterion,
    completeCount: gapsByCourse.filter((gaps) => meetsCriterion(gaps, criterion)).length,
  }));
  const completeCount = sumBy(criteria, (entry) => entry.completeCount);
  const gaps = [...findProgrammeGaps(courses, options), ...gapsByCourse.flat()];
  return {
    courseCount: courses.length,
    criteria,
    completePct: Math.floor(getPercentage(completeCount, criteria.length * courses.length) ?? 0),
    gaps: applicableCriteria.flatMap((criterion) =>
      gaps.filter((gap) => gap.criterion === criterion),
    ),
  };
}
