import { addCalendarDays } from '@sopan/domain/dates';
import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import {
  feedbackCommentsCollection,
  feedbackFormCollection,
  feedbackReportCollection,
} from '@sopan/domain/feedback/types';
import { getRecommendationId, recommendationCollection } from '@sopan/domain/recommendations/types';
import { feedbackResponseCollection } from '@sopan/functions/feedback/responses';

import { type College, createCollege, createTerm } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { buildEnrolment, type CourseFixture, createCourse } from '../../support/courses';
import { readStoredDocument, readStoredDocuments, waitForDocument } from '../../support/database';
import { buildFeedbackInput, submitFeedbackAs } from '../../support/feedback';

let college: College;

beforeAll(async () => {
  college = await createCollege({ studentCount: 10 });
});

function readReport({ institutionId, id }: CourseFixture) {
  return readStoredDocument(feedbackReportCollection.getDocumentPath(institutionId, id));
}

function waitForReport({ institutionId, id }: CourseFixture, expectedCount: number) {
  const path = feedbackReportCollection.getDocumentPath(institutionId, id);
  return waitForDocument(path, ({ responseCount }) => responseCount === expectedCount);
}

function getSubmissionRefusal(input: ReturnType<typeof buildFeedbackInput>) {
  return getRefusal(runCommand(college.student, 'submitCourseFeedback', input));
}

describe('publication', () => {
  test('publishes the item averages and CO confidence with the fifth response', async () => {
    const course = await createCourse(college);
    await submitFeedbackAs(college.students.slice(1, 5), buildFeedbackInput(course));
    expect(await readReport(course)).toBeUndefined();

    const input = buildFeedbackInput(course, { clarity: 5, co1: 2 });
    await runCommand(college.student, 'submitCourseFeedback', input);

    expect(await waitForReport(course, 5)).toMatchObject({
      items: expect.arrayContaining([expect.objectContaining({ id: 'clarity', average: 4.2 })]),
      confidenceByCoId: { co1: { average: 3.6, ratingCount: 5 } },
    });
  });

  test("follows a change of its term's start date", async () => {
    const term = await createTerm(college, { name: 'Summer term' });
    const course = await createCourse(college, { termId: term.id });
    await submitFeedbackAs(college.students.slice(0, 5), buildFeedbackInput(course));
    const startDate = addCalendarDays(term.startDate, 7);

    await runCommand(college.admin, 'saveTerm', { ...term, termId: term.id, startDate });

    expect((await readReport(course))?.termStartDate).toBe(startDate);
  });

  test('unpublished responses are deleted with their course', async () => {
    const course = await createCourse(college);
    await submitFeedbackAs([college.student], buildFeedbackInput(course));

    await runCommand(college.admin, 'deleteCourse', { courseId: course.id });

    const path = feedbackResponseCollection.getPath(college.institutionId);
    expect(await readStoredDocuments(path)).not.toContainEqual(
      expect.objectContaining({ courseId: course.id }),
    );
  });

  test('holds back the comments of an incomplete batch', async () => {
    const course = await createCourse(college);
    await submitFeedbackAs(college.students.slice(0, 5), buildFeedbackInput(course, {}, 'Early'));
    await submitFeedbackAs(college.students.slice(5, 9), buildFeedbackInput(course, {}, 'Late'));

    const path = feedbackCommentsCollection.getDocumentPath(college.institutionId, course.id);
    expect((await readStoredDocument(path))?.comments).toEqual(Array(5).fill('Early'));
  });

  test('counts every response of a class that submits at once', async () => {
    const course = await createCourse(college);
    const input = buildFeedbackInput(course);

    await Promise.all(college.students.map((student) => submitFeedbackAs([student], input)));

    expect(await readReport(course)).toMatchObject({ responseCount: 10 });
  });

  test('fires the improvement-area rule below 3.0 and ends it on recovery', async () => {
    const { institutionId, term, faculty, students } = college;
    const course = await createCourse(college);
    const id = getRecommendationId(term.id, 'improvementArea', faculty.id);
    const readFindings = async () =>
      (await readStoredDocument(recommendationCollection.getDocumentPath(institutionId, id)))
        ?.findingsBySourceId[course.id];

    await submitFeedbackAs(students.slice(0, 5), buildFeedbackInput(course, { pace: 2 }));
    expect(await readFindings()).toMatchObject([{ title: 'Pace is rated low in Data Structures' }]);

    await submitFeedbackAs(students.slice(5), buildFeedbackInput(course, { pace: 4 }));
    expect(await readFindings()).toBeUndefined();
  });
});

describe('one response per student and course', () => {
  test('refuses a second submission', async () => {
    const input = buildFeedbackInput(await createCourse(college));
    await runCommand(college.student, 'submitCourseFeedback', input);

    expect(await getSubmissionRefusal(input)).toMatchObject({
      userMessage: 'You have already rated this course.',
    });
  });

  test('accepts one of three concurrent submissions', async () => {
    const input = buildFeedbackInput(await createCourse(college));

    const outcomes = await Promise.allSettled(
      [1, 2, 3].map(() => runCommand(college.student, 'submitCourseFeedback', input)),
    );

    const refusal = { status: 'rejected', reason: { code: 'failed-precondition' } };
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      refusal,
      refusal,
    ]);
  });
});

describe('refusals', () => {
  test('refuses a withdrawn student', async () => {
    const enrolments = [{ ...buildEnrolment(college.student), status: 'withdrawn' as const }];
    const course = await createCourse(college, { enrolments });

    expect((await getSubmissionRefusal(buildFeedbackInput(course))).code).toBe('permission-denied');
  });

  test('refuses a course of a closed term', async () => {
    const term = await createTerm(college, { name: 'Even 2026', status: 'closed' });
    const course = await createCourse(college, { termId: term.id });

    expect(await getSubmissionRefusal(buildFeedbackInput(course))).toMatchObject({
      userMessage: 'Feedback for Even 2026 is not open.',
    });
  });

  test.each([0, 2.5, 6])('refuses the rating %d', async (rating) => {
    const input = buildFeedbackInput(await createCourse(college), { clarity: rating });

    expect((await getSubmissionRefusal(input)).fieldName).toBe('ratings[0].rating');
  });

  test.each(['ratings', 'confidences'] as const)('refuses incomplete %s', async (fieldName) => {
    const input = buildFeedbackInput(await createCourse(college));

    const refusal = await getSubmissionRefusal({
      ...input,
      [fieldName]: input[fieldName].slice(1),
    });

    expect(refusal.userMessage).toMatch('The questions have just changed');
  });
});

test("lists the student's open courses and which are rated", async () => {
  const ownCollege = await createCollege({ studentCount: 2 });
  const closedTerm = await createTerm(ownCollege, { status: 'closed' });
  const [ratedCourse] = await Promise.all([
    createCourse(ownCollege, { code: 'CS301' }),
    createCourse(ownCollege, { code: 'CS302' }),
    createCourse(ownCollege, { code: 'CS201', termId: closedTerm.id }),
    createCourse(ownCollege, { code: 'CS303', students: ownCollege.students.slice(1) }),
  ]);
  await submitFeedbackAs([ownCollege.student], buildFeedbackInput(ratedCourse));

  expect(await runCommand(ownCollege.student, 'listCoursesToRate', {})).toMatchObject([
    { code: 'CS301', isRated: true },
    { code: 'CS302', isRated: false },
  ]);
});

test('keeps earlier ratings under their own wording when an item is reworded', async () => {
  const ownCollege = await createCollege({ studentCount: 10 });
  const { institutionId, admin, students } = ownCollege;
  const course = await createCourse(ownCollege);
  await submitFeedbackAs(students.slice(0, 5), buildFeedbackInput(course, { pace: 2 }));

  const items = DEFAULT_FORM_ITEMS.course.map((item) =>
    item.id === 'pace' ? { ...item, statement: 'The pace is too slow.' } : item,
  );
  await runCommand(admin, 'saveFeedbackForm', { kind: 'course', items });
  const form = await readStoredDocument(
    feedbackFormCollection.getDocumentPath(institutionId, 'course'),
  );
  const ratings = form?.items.map(({ id }) => ({ id, rating: 5 })) ?? [];
  await submitFeedbackAs(students.slice(5), { ...buildFeedbackInput(course), ratings });

  const reportItems = (await readReport(course))?.items ?? [];
  expect(reportItems.filter(({ label }) => ['Clarity', 'Pace'].includes(label))).toMatchObject([
    { label: 'Clarity', average: 4.5, ratingCount: 10 },
    { statement: 'The pace lets me keep up.', average: 2, ratingCount: 5 },
    { statement: 'The pace is too slow.', average: 5, ratingCount: 5 },
  ]);
});
