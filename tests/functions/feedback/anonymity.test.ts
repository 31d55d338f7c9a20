import { institutionCollection } from '@sopan/domain/institution/types';
import { courseReportCollection } from '@sopan/domain/reports/types';
import { getReference } from '@sopan/functions/database';
import { feedbackResponseCollection } from '@sopan/functions/feedback/responses';
import { uniq } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { type College, createCollege } from '../../support/college';
import { runCommand } from '../../support/commands';
import { type CourseFixture, createCourse } from '../../support/courses';
import { readStoredDocuments, waitForDocument } from '../../support/database';
import { buildFeedbackInput } from '../../support/feedback';

let college: College;
let course: CourseFixture;
/** Per submission, every document of the institution that its commit wrote. */
const commits: QueryDocumentSnapshot[][] = [];

async function readAllDocuments(): Promise<QueryDocumentSnapshot[]> {
  const institution = getReference(institutionCollection.getDocumentPath(college.institutionId));
  const collections = await institution.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

function getCollectionNames(documents: QueryDocumentSnapshot[]): string[] {
  return uniq(documents.map(({ ref }) => ref.parent.id)).sort();
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 6 });
  course = await createCourse(college);
  await waitForDocument(courseReportCollection.getDocumentPath(college.institutionId, course.id));
  for (const student of college.students) {
    await runCommand(
      student,
      'submitCourseFeedback',
      buildFeedbackInput(course, { pace: 1 }, 'Hi'),
    );
    const documents = await readAllDocuments();
    const counter = documents.find(({ ref }) => ref.parent.id === 'feedbackCounters');
    commits.push(documents.filter(({ updateTime }) => counter?.updateTime.isEqual(updateTime)));
  }
});

// The rules tests show that no client can read these two collections.
test.each([1, 2, 3, 4, 6])('response %i changes no document that a client can read', (ordinal) => {
  expect(getCollectionNames(commits[ordinal - 1] ?? [])).toEqual([
    'feedbackCounters',
    'feedbackResponses',
  ]);
});

test('leaves no audit entry, stored result, job or notification', async () => {
  const collectionNames = getCollectionNames(await readAllDocuments());

  for (const name of ['auditEntries', 'commandResults', 'jobs', 'notificationEvents']) {
    expect(collectionNames).not.toContain(name);
  }
});

test('writes nothing that names a student, in a path or a field', () => {
  const writtenText = JSON.stringify(
    commits.flat().map((document) => [document.ref.path, document.data()]),
  );
  const identifiers = college.students.flatMap(({ id, userId, email, name, rollNumber }) => [
    id,
    userId,
    email,
    name,
    String(rollNumber),
  ]);

  expect(writtenText).toContain('feedbackReports');
  expect(identifiers.filter((identifier) => writtenText.includes(identifier))).toEqual([]);
});

test('stores a response with no time', async () => {
  const [response = {}] = await readStoredDocuments(
    feedbackResponseCollection.getPath(college.institutionId),
  );

  expect(Object.keys(response).sort()).toEqual([
    'batchIndex',
    'comment',
    'confidences',
    'courseId',
    'items',
  ]);
});
