import { institutionCollection } from '@sopan/domain/institution/types';
import { recomputeRequestCollection } from '@sopan/domain/records/types';
import { getReference } from '@sopan/functions/database';
import { publishFeedback } from '@sopan/functions/feedback/publishFeedback';
import { feedbackResponseCollection } from '@sopan/functions/feedback/responses';
import { differenceBy, uniq } from 'es-toolkit';
import { getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { writeCourseFixture } from '../../../dev/fixtures/courses';
import { type College, createCollege } from '../../support/college';
import { runCommand } from '../../support/commands';
import { buildEnrolment, buildOutcome, type CourseFixture } from '../../support/courses';
import { readStoredDocuments } from '../../support/database';
import { buildFeedbackInput } from '../../support/feedback';

let college: College;
let course: CourseFixture;
/** Per submission, every document of the institution that it created or changed. */
const changes: QueryDocumentSnapshot[][] = [];

async function readAllDocuments(): Promise<QueryDocumentSnapshot[]> {
  const institution = getReference(institutionCollection.getDocumentPath(college.institutionId));
  const collections = await institution.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

function getCollectionNames(documents: QueryDocumentSnapshot[]): string[] {
  return uniq(documents.map(({ ref }) => ref.parent.id)).sort();
}

/** A recompute would change documents while the submissions are being observed. */
async function createCourseWithoutRecompute(): Promise<CourseFixture> {
  const { institutionId, programme, term, faculty, students } = college;
  const fixture: CourseFixture = {
    id: 'course',
    institutionId,
    programmeId: programme.id,
    termId: term.id,
    code: 'CS301',
    title: 'Data Structures',
    faculty: [{ id: faculty.id, name: faculty.name }],
    enrolments: students.map((student) => buildEnrolment(student)),
    outcomes: [buildOutcome('co1')],
    assessments: [],
    assessmentGroups: [],
  };
  const requestPath = recomputeRequestCollection.getDocumentPath(institutionId, fixture.id);
  const batch = getFirestore().batch();
  writeCourseFixture(
    {
      set: (reference, data) => reference.path !== requestPath && batch.set(reference, data),
      delete: (reference) => batch.delete(reference),
    },
    fixture,
  );
  await batch.commit();
  return fixture;
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 6 });
  course = await createCourseWithoutRecompute();
  let previousDocuments = await readAllDocuments();
  for (const student of college.students) {
    await runCommand(
      student,
      'submitCourseFeedback',
      buildFeedbackInput(course, { pace: 1 }, 'Hi'),
    );
    await publishFeedback(college.institutionId, course.id);
    const documents = await readAllDocuments();
    changes.push(
      differenceBy(
        documents,
        previousDocuments,
        ({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`,
      ),
    );
    previousDocuments = documents;
  }
});

// The rules tests show that no client can read this collection.
test.each([1, 2, 3, 4, 6])('response %i changes no document that a client can read', (ordinal) => {
  expect(getCollectionNames(changes[ordinal - 1] ?? [])).toEqual(['feedbackResponses']);
});

test('leaves no audit entry, stored result, job or notification', async () => {
  const collectionNames = getCollectionNames(await readAllDocuments());

  for (const name of ['auditEntries', 'commandResults', 'jobs', 'notificationEvents']) {
    expect(collectionNames).not.toContain(name);
  }
});

test('writes nothing that names a student, in a path or a field', () => {
  const writtenText = JSON.stringify(
    changes.flat().map((document) => [document.ref.path, document.data()]),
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

  expect(Object.keys(response).sort()).toEqual(['comment', 'confidences', 'courseId', 'items']);
});
