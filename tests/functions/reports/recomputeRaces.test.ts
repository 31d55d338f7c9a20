import {
  commitRecompute,
  prepareRecompute,
  recomputeCourse,
} from '@sopan/functions/reports/recomputeCourse';
import { recomputeStateCollection } from '@sopan/functions/reports/recomputeState';

import { type College, createCollege } from '../../support/college';
import { type CourseFixture, createCourse, writeCells } from '../../support/courses';
import { readStoredDocument, updateStoredDocument } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { getReportPaths } from '../../support/reports';

const dependencies = createTestDependencies();

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 3 });
});

/** Writes each mark in turn, and reads the sources after each, as the triggers would. */
async function prepareRuns(course: CourseFixture, marksInOrder: number[]) {
  const runs = [];
  for (const marks of marksInOrder) {
    await writeCells(course, { [college.student.id]: { q1: marks } });
    const target = { institutionId: college.institutionId, courseId: course.id, isRebuild: false };
    runs.push(await prepareRecompute(dependencies, target));
  }
  return runs;
}

/** The student's marks as the student, course and programme reports each hold them. */
async function readStoredMarks(course: CourseFixture) {
  const paths = getReportPaths(college, course.id);
  return [
    (await readStoredDocument(paths.student))?.resultByCourseId[course.id]?.total.earnedMarks,
    (await readStoredDocument(paths.course))?.bloomProfile[3]?.earnedMarks,
    (await readStoredDocument(paths.programme))?.entryByCourseId[course.id]?.bloomProfile[3]
      ?.earnedMarks,
  ];
}

test('a rebuild that a later run overtakes still repairs a damaged report', async () => {
  const course = await createCourse(college);
  const [earlierRun, laterRun] = await prepareRuns(course, [4, 4]);
  await commitRecompute(dependencies, laterRun!);
  await updateStoredDocument(getReportPaths(college, course.id).student, { resultByCourseId: {} });

  await commitRecompute(dependencies, { ...earlierRun!, isRebuild: true });

  expect(await readStoredMarks(course)).toEqual([4, 4, 4]);
});

test('runs that arrive in reverse order leave the latest marks', async () => {
  const course = await createCourse(college);

  for (const run of (await prepareRuns(course, [1, 2, 3, 4])).reverse())
    await commitRecompute(dependencies, run);

  expect(await readStoredMarks(course)).toEqual([4, 4, 4]);
});

test('a mark that goes 5, 8, 5 ends at 5 when the run for 8 arrives last', async () => {
  const course = await createCourse(college);
  const [first, second, third] = await prepareRuns(course, [5, 8, 5]);

  for (const run of [first, third, second]) await commitRecompute(dependencies, run!);

  expect(await readStoredMarks(course)).toEqual([5, 5, 5]);
});

test('concurrent and repeated runs of two courses with shared students keep both results', async () => {
  const [firstCourse, secondCourse] = [await createCourse(college), await createCourse(college)];
  const runs = [
    ...(await prepareRuns(firstCourse, [1, 3])),
    ...(await prepareRuns(secondCourse, [6, 9])),
  ];

  await Promise.all([...runs, ...runs].reverse().map((run) => commitRecompute(dependencies, run)));

  expect([await readStoredMarks(firstCourse), await readStoredMarks(secondCourse)]).toEqual([
    [3, 3, 3],
    [9, 9, 9],
  ]);
});

test('a run that changes no result still advances the guard', async () => {
  const course = await createCourse(college);
  await recomputeCourse(dependencies, college.institutionId, course.id);
  const target = { institutionId: college.institutionId, courseId: course.id, isRebuild: false };
  const run = await prepareRecompute(dependencies, target);

  await commitRecompute(dependencies, run);

  const state = await readStoredDocument(
    recomputeStateCollection.getDocumentPath(college.institutionId, course.id),
  );
  expect(state?.sourceReadTime).toBeGreaterThanOrEqual(run.readTime);
});
