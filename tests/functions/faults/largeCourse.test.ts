import { readSnapshot, restoreSnapshot } from './support/isolatedDatabase';

import {
  MAX_ASSESSMENTS_PER_COURSE,
  MAX_OUTCOMES_PER_COURSE,
  MAX_STUDENTS_PER_COURSE,
} from '@sopan/domain/courses/types';
import { recommendationCollection } from '@sopan/domain/recommendations/types';
import { courseReportCollection, studentReportCollection } from '@sopan/domain/reports/types';
import { getCollection } from '@sopan/functions/database';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { MAX_STUDENTS_PER_COMMIT } from '@sopan/functions/reports/saveCourseResults';
import { chunk, range } from 'es-toolkit';

import { type College, createCollege } from '../../support/college';
import {
  buildAssessment,
  buildEnrolment,
  buildItem,
  buildOutcome,
  type CourseFixture,
  createCourse,
  writeCells,
} from '../../support/courses';
import { readStoredDocument } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { crashAtEveryEffect } from './support/crashes';
import { readDerivedDocuments, recomputeFromScratch } from './support/derivedDocuments';

const dependencies = createTestDependencies();

afterEach(() => restoreSnapshot(new Map()));

function buildEnrolments({ student }: College, count: number) {
  return range(count).map((index) => ({
    ...buildEnrolment(student),
    studentId: `student${index}`,
    rollNumber: `R${index}`,
  }));
}

async function writeEveryMark(course: CourseFixture, value: number): Promise<void> {
  const items = course.assessments.flatMap((assessment) => assessment.items);
  const marks = Object.fromEntries(items.map(({ id }) => [id, value]));
  for (const enrolments of chunk(course.enrolments, 10)) {
    await writeCells(course, Object.fromEntries(enrolments.map((item) => [item.studentId, marks])));
  }
}

test('the most students, outcomes and assessments, with every student failing, are computed', async () => {
  const college = await createCollege({ studentCount: 1 });
  const { institutionId } = college;
  const outcomes = range(MAX_OUTCOMES_PER_COURSE).map((index) =>
    buildOutcome(`co${index}`, { statement: 'x'.repeat(300) }),
  );
  const coIds = outcomes.map(({ id }) => id);
  const course = await createCourse(college, {
    enrolments: buildEnrolments(college, MAX_STUDENTS_PER_COURSE),
    outcomes,
    assessments: range(MAX_ASSESSMENTS_PER_COURSE).map((index) =>
      buildAssessment({ weightPct: 5, items: [buildItem(`q${index}`, { coIds })] }),
    ),
  });
  await writeEveryMark(course, 1);

  await recomputeCourse(dependencies, institutionId, course.id);

  const report = await readStoredDocument(
    courseReportCollection.getDocumentPath(institutionId, course.id),
  );
  expect(report?.students).toHaveLength(MAX_STUDENTS_PER_COURSE);
  const counts = await Promise.all([
    getCollection(studentReportCollection.getPath(institutionId)).count().get(),
    getCollection(recommendationCollection.getPath(institutionId))
      .where('ruleCode', '==', 'reviseCo')
      .where('targetRole', '==', 'student')
      .count()
      .get(),
  ]);
  expect(counts.map((count) => count.data().count)).toEqual([
    MAX_STUDENTS_PER_COURSE,
    MAX_STUDENTS_PER_COURSE,
  ]);
});

test('a recompute of several commits that is stopped between them equals one from scratch', async () => {
  const college = await createCollege({ studentCount: 1 });
  const { institutionId } = college;
  const enrolments = buildEnrolments(college, MAX_STUDENTS_PER_COMMIT + 1);
  const course = await createCourse(college, { enrolments });
  await writeEveryMark(course, 1);
  await recomputeCourse(dependencies, institutionId, course.id);
  await writeEveryMark(course, 9);
  const snapshot = await readSnapshot();
  const expected = await recomputeFromScratch(institutionId);
  await restoreSnapshot(snapshot);

  await crashAtEveryEffect(
    (runDependencies) => recomputeCourse(runDependencies, institutionId, course.id),
    async () => expect(await readDerivedDocuments(institutionId)).toEqual(expected),
  );
});
