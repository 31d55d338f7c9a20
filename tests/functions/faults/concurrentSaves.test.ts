import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { buildTests } from '@sopan/domain/testing/courseBuilders';
import { range } from 'es-toolkit';

import { createCollege, createMember } from '../../support/college';
import { createCourse } from '../../support/courses';
import { readStoredDocument } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { waitForNotifications } from '../../support/notifications';
import { getReportPaths } from '../../support/reports';
import { createSignedInClient, SyncPhone } from '../../support/syncPhone';
import { readDerivedDocuments, recomputeFromScratch } from './support/derivedDocuments';

const FACULTY_COUNT = 30;

test('30 faculty who save at once in one programme leave the reports of a recompute from scratch', async () => {
  const college = await createCollege({ studentCount: 3 });
  const { institutionId, students } = college;
  const classes = [];
  for (const index of range(FACULTY_COUNT)) {
    const faculty = await createMember(college, 'faculty');
    const assessments = buildTests(3);
    const course = await createCourse(college, {
      code: `CS${index}`,
      faculty: [faculty],
      assessments,
    });
    const phone = await new SyncPhone(await createSignedInClient(faculty), faculty).start();
    const edits = students.flatMap(({ id: studentId }) =>
      ['test1', 'test2'].map((cellId) => ({ studentId, cellId, value: 20 + index })),
    );
    await phone.addEdits(course, edits);
    classes.push({ course, phone });
  }

  const syncResults = await Promise.all(
    classes.map(async ({ course, phone }) => {
      const isSynced = await phone.queue.sync();
      // The emulator runs few triggers at a time, so each one is also delivered here at once.
      await recomputeCourse(createTestDependencies(), institutionId, course.id);
      return isSynced;
    }),
  );

  expect(syncResults).toEqual(classes.map(() => true));
  const report = await readStoredDocument(getReportPaths(college, classes[0]!.course.id).student);
  expect(
    classes.map(({ course }) => report?.resultByCourseId[course.id]?.total.earnedMarks),
  ).toEqual(range(FACULTY_COUNT).map((index) => 2 * (20 + index)));
  const documents = await readDerivedDocuments(institutionId);
  const notificationCount = 2 * FACULTY_COUNT;
  expect(await waitForNotifications(college.student, notificationCount)).toHaveLength(
    notificationCount,
  );
  expect(documents).toEqual(await recomputeFromScratch(institutionId));
});
