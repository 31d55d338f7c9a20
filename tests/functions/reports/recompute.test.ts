import { courseCollection } from '@sopan/domain/courses/types';
import { notificationEventCollection } from '@sopan/domain/notifications/events';
import { getReference } from '@sopan/functions/database';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { requestRecompute } from '@sopan/functions/reports/requestRecompute';
import { getFirestore } from 'firebase-admin/firestore';

import { type College, createCollege } from '../../support/college';
import { type CourseFixture, createCourse, saveCourse, writeCells } from '../../support/courses';
import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
  waitForDocument,
} from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { getReportPaths } from '../../support/reports';

const dependencies = createTestDependencies();

let college: College;
let course: CourseFixture;
let paths: ReturnType<typeof getReportPaths>;

const recompute = (isRebuild = false) =>
  recomputeCourse(dependencies, college.institutionId, course.id, { isRebuild });

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
  course = await createCourse(college);
  paths = getReportPaths(college, course.id);
  await writeCells(course, { [college.student.id]: { q1: 8, q2: 7 } });
});

test('the trigger carries marks to the course, student, programme and institution reports', async () => {
  const institutionReport = await waitForDocument(
    paths.institution,
    (report) =>
      report.summaryByProgrammeId[college.programme.id]?.poResults[0]?.status === 'computed',
  );

  expect([
    (await readStoredDocument(paths.student))?.resultByCourseId[course.id]?.total.earnedMarks,
    (await readStoredDocument(paths.course))?.coResults[0]?.level,
    (await readStoredDocument(paths.programme))?.summary.poResults[0]?.attainment,
    institutionReport.summaryByProgrammeId[college.programme.id]?.poResults[0]?.attainment,
  ]).toEqual([15, 3, 3, 3]);
});

test('a withdrawn student loses the course from their report', async () => {
  await recompute();
  const [first, ...others] = course.enrolments;

  await saveCourse({ ...course, enrolments: [{ ...first!, status: 'withdrawn' }, ...others] });
  await recompute();

  expect((await readStoredDocument(paths.student))?.resultByCourseId).toEqual({});
});

test('a deleted course leaves every report', async () => {
  await recompute();
  const batch = getFirestore().batch();
  batch.delete(getReference(courseCollection.getDocumentPath(college.institutionId, course.id)));
  requestRecompute(batch, college.institutionId, course.id);

  await batch.commit();
  await waitForDocument(
    paths.institution,
    (report) => !report.summaryByProgrammeId?.[college.programme.id],
  );

  expect([
    await readStoredDocument(paths.course),
    (await readStoredDocument(paths.student))?.resultByCourseId,
    (await readStoredDocument(paths.programme))?.entryByCourseId,
    (await readStoredDocument(paths.institution))?.summaryByProgrammeId,
  ]).toEqual([undefined, {}, {}, {}]);
});

test('a rebuild repairs a damaged student report', async () => {
  await recompute();
  const expected = await readStoredDocument(paths.student);
  await updateStoredDocument(paths.student, { resultByCourseId: {} });

  await recompute(true);

  expect(await readStoredDocument(paths.student)).toEqual(expected);
});

test('marks are announced once, and only for complete rows', async () => {
  await recompute();

  await writeCells(course, {
    [college.student.id]: { q1: 9 },
    [college.students[1]!.id]: { q1: 4 },
  });
  await recompute();

  const events = await readStoredDocuments(
    notificationEventCollection.getPath(college.institutionId),
  );
  const recipientIds = events.flatMap(({ recipients }) =>
    recipients.map(({ membershipId }) => membershipId),
  );
  expect(recipientIds).toEqual([college.student.id]);
});
