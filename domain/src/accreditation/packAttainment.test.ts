import { computeCourseResults } from '../reports/courseResults';
import { computePoResults } from '../scoring/attainment';
import { buildCourseSources, buildOutcome } from '../testing/courseBuilders';
import { blendAttainment, computePackAttainment, getMeanStrength } from './packAttainment';
import type { CourseEvidence, OutcomeSurvey } from './types';

function buildCourse(
  options: Parameters<typeof buildCourseSources>[0],
  confidence?: number,
): CourseEvidence {
  const sources = buildCourseSources(options);
  const feedback = { confidenceByCoId: { co1: { average: confidence, ratingCount: 5 } } };
  return {
    ...computeCourseResults(sources).report,
    term: { id: 'term1', name: 'Odd 2026', startDate: '2026-08-01', status: 'open' },
    programmeOutcomes: sources.programmeOutcomes,
    outcomes: sources.plan.outcomes,
    feedback: confidence === undefined ? null : (feedback as unknown as CourseEvidence['feedback']),
  };
}

function buildSurvey(averageByPoId: Record<string, number>, maxRating: number): OutcomeSurvey {
  const scope = { programmeId: 'cse', termId: 'term1', batch: null };
  return {
    ...scope,
    id: 's1',
    kind: 'exit',
    responseCount: 40,
    maxRating,
    averageByPoId,
    createdAt: 0,
  };
}

const LEVEL_3 = { rows: [{ q1: 9, q2: 9 }] };
const LEVEL_0 = { rows: [{ q1: 1, q2: 1 }] };

test.each([
  ['strengthScaled', 1.38],
  ['weightedMean', 2],
] as const)("a university's published template gives PO1 by %s", (poMethod, expectedAttainment) => {
  const coResults = [2.2, 1.4, 2.2, 1.4, 3, 2.2].map((attainment, index) => ({
    attainment,
    strengthByPoId: { po1: index < 3 ? 3 : 1 } as const,
  }));

  const [po1] = computePoResults(buildCourse(LEVEL_3).programmeOutcomes, coResults, poMethod);

  expect(po1?.attainment).toBe(expectedAttainment);
});

test('direct attainment is the mean over the courses that address the outcome', () => {
  const otherOutcomes = [buildOutcome('co1', { strengthByPoId: { po1: 1, po2: 1 } })];
  const courses = [buildCourse(LEVEL_0), buildCourse({ ...LEVEL_3, outcomes: otherOutcomes })];

  expect(computePackAttainment(courses, [], 80)).toMatchObject([{ direct: 1.5 }, { direct: 3 }]);
});

test('missing indirect data is not counted as 0', () => {
  const [po1] = computePackAttainment([buildCourse(LEVEL_3)], [], 80);

  expect(po1).toMatchObject({ direct: 3, indirect: null, overall: 3 });
});

test('indirect attainment averages feedback and surveys on the 0–3 scale', () => {
  const [po1] = computePackAttainment([buildCourse(LEVEL_3, 4)], [buildSurvey({ po1: 2 }, 4)], 80);

  expect(po1).toMatchObject({ feedback: 2.4, indirect: 1.95, overall: 2.79 });
});

test('a survey that skips an outcome does not lower it', () => {
  const [po1] = computePackAttainment([buildCourse(LEVEL_3, 4)], [buildSurvey({ po2: 2 }, 4)], 80);

  expect(po1?.indirect).toBe(2.4);
});

test('surveys alone give no overall attainment', () => {
  expect(blendAttainment(null, 2.5, 80)).toBeNull();
});

test('the blend follows the direct weight', () => {
  expect(blendAttainment(2, 3, 70)).toBe(2.3);
});

test('the mean strength leaves out unmapped COs', () => {
  const outcomes = [buildOutcome('co1'), buildOutcome('co2', { strengthByPoId: {} })];

  expect(getMeanStrength(buildCourse({ ...LEVEL_3, outcomes }), 'po1')).toBe(3);
});
