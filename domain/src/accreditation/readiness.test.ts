import { buildCourseSources } from '../testing/courseBuilders';
import { assessReadiness, type CourseStatus, type ReadinessOptions } from './readiness';

const OPTIONS: ReadinessOptions = {
  programmeOutcomes: buildCourseSources({ rows: [] }).programmeOutcomes,
  isFeedbackEnabled: true,
  requiresEveryOutcome: false,
};

function buildCo(code: string, attainment: number | null = 0): CourseStatus['coResults'][number] {
  return { coId: code, code, strengthByPoId: { po1: 3 }, attainment };
}

function buildStatus(fields: Partial<CourseStatus> = {}): CourseStatus {
  const course = { courseId: 'c1', termId: 't1', code: 'CS301', title: 'Algebra', faculty: [] };
  return { ...course, coResults: [buildCo('CO1')], hasFeedback: true, ...fields };
}

test('a CO at level 0 is computed, and so no gap', () => {
  expect(assessReadiness([buildStatus()], OPTIONS)).toMatchObject({ completePct: 100, gaps: [] });
});

test('a course without COs has one gap and fails three criteria', () => {
  const { gaps, criteria } = assessReadiness([buildStatus({ coResults: [] })], OPTIONS);

  expect(gaps).toHaveLength(1);
  expect(criteria.map(({ completeCount }) => completeCount)).toEqual([0, 0, 0, 1]);
});

test("one gap names all of a course's COs without marks", () => {
  const coResults = [buildCo('CO1'), buildCo('CO2', null), buildCo('CO3', null)];

  const { gaps } = assessReadiness([buildStatus({ coResults })], OPTIONS);

  expect(gaps).toMatchObject([{ description: 'CO2 and CO3 have no marks' }]);
});

test('feedback is no criterion while its module is off', () => {
  const options = { ...OPTIONS, isFeedbackEnabled: false };

  const readiness = assessReadiness([buildStatus({ hasFeedback: false })], options);

  expect(readiness).toMatchObject({ completePct: 100, gaps: [] });
});

test('one gap among many courses never rounds up to 100%', () => {
  const courses = [
    ...Array<CourseStatus>(99).fill(buildStatus()),
    buildStatus({ hasFeedback: false }),
  ];

  expect(assessReadiness(courses, OPTIONS).completePct).toBe(99);
});
