import { DEFAULT_SETTINGS } from '../institution/types';
import { buildCourseSources, buildOutcome, buildTests } from '../testing/courseBuilders';
import { computeCourseResults } from './courseResults';
import {
  buildProgrammeCourseEntry,
  summarizeInstitutionReport,
  summarizeProgramme,
} from './programmeResults';
import { summarizeStudentReport } from './studentSummary';

function computeCourse(scorePct: number, strength: 1 | 3 = 3) {
  return computeCourseResults(
    buildCourseSources({
      outcomes: [buildOutcome('co1', { strengthByPoId: { po1: strength } })],
      assessments: buildTests(2),
      rows: [{ test1: scorePct, test2: scorePct }],
    }),
  );
}

function summarizeCourses(...courses: ReturnType<typeof computeCourse>[]) {
  const outcomes = buildCourseSources({ rows: [] }).programmeOutcomes;
  const programme = { id: 'cse', name: 'Computer Science', code: 'CSE', outcomes };
  return summarizeProgramme(programme, courses.map(buildProgrammeCourseEntry), DEFAULT_SETTINGS);
}

test('a programme PO pools the mapped COs of all its courses', () => {
  const { poResults } = summarizeCourses(computeCourse(90, 3), computeCourse(10, 1));
  expect(poResults[0]?.attainment).toBe(2.25);
});

test('a programme counts a student who is at risk in two courses once', () => {
  expect(summarizeCourses(computeCourse(10), computeCourse(20)).atRiskStudentIds).toEqual([
    'student1',
  ]);
});

test('the institution counts a student who is at risk in two programmes once', () => {
  const summary = summarizeCourses(computeCourse(10));
  const report = { termId: 'term1', summaryByProgrammeId: { cse: summary, ece: summary } };
  expect(summarizeInstitutionReport(report).atRiskCount).toBe(1);
});

test('a student’s term projection is the mean of their course projections', () => {
  const resultByCourseId = {
    first: computeCourse(80).students[0]!.result,
    second: computeCourse(40).students[0]!.result,
  };
  expect(summarizeStudentReport({ resultByCourseId }).prediction?.projectedPct).toBeCloseTo(60, 6);
});
