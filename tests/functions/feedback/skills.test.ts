import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import { skillRatingCollection } from '@sopan/domain/feedback/types';

import { type College, createCollege, createMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { type CourseFixture, createCourse } from '../../support/courses';
import { readStoredDocuments } from '../../support/database';

let college: College;
let course: CourseFixture;

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  course = await createCourse(college);
});

function buildInput(rating: number, id = 'teamwork') {
  return { courseId: course.id, studentId: college.student.id, ratings: [{ id, rating }] };
}

test('replaces the earlier rating of a student', async () => {
  await runCommand(college.faculty, 'rateStudentSkills', buildInput(2));
  await runCommand(college.faculty, 'rateStudentSkills', buildInput(5));

  expect(
    await readStoredDocuments(skillRatingCollection.getPath(college.institutionId)),
  ).toMatchObject([{ termId: college.term.id, items: [{ label: 'Teamwork', rating: 5 }] }]);
});

test("refuses another course's faculty", async () => {
  const colleague = await createMember(college, 'faculty');

  const refusal = await getRefusal(runCommand(colleague, 'rateStudentSkills', buildInput(3)));

  expect(refusal.code).toBe('permission-denied');
});

test('refuses a student who is not enrolled', async () => {
  const input = { ...buildInput(3), studentId: (await createMember(college, 'student')).id };

  const refusal = await getRefusal(runCommand(college.faculty, 'rateStudentSkills', input));

  expect(refusal.code).toBe('not-found');
});

test('refuses a skill that is not in the rubric', async () => {
  const request = runCommand(college.faculty, 'rateStudentSkills', buildInput(3, 'juggling'));

  expect((await getRefusal(request)).code).toBe('failed-precondition');
});

test.each([
  ['too few items', DEFAULT_FORM_ITEMS.skills.slice(0, 3), 'Keep at least 4 items.'],
  [
    'a repeated name',
    [...DEFAULT_FORM_ITEMS.skills, { label: 'teamwork', statement: 'Leads a team.' }],
    'Give each item its own short name.',
  ],
])('refuses a rubric with %s', async (_, items, expectedMessage) => {
  const request = runCommand(college.admin, 'saveFeedbackForm', { kind: 'skills', items });

  expect((await getRefusal(request)).userMessage).toBe(expectedMessage);
});
