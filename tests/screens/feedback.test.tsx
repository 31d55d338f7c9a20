import { addCalendarDays } from '@sopan/domain/dates';
import { feedbackFormCollection } from '@sopan/domain/feedback/types';
import { screen } from '@testing-library/react-native';

import { type College, createCollege, createTerm } from '../support/college';
import { type CourseFixture, createCourse } from '../support/courses';
import { waitForDocument } from '../support/database';
import { buildFeedbackInput, submitFeedbackAs } from '../support/feedback';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { selectRating } from '../support/selectRating';

let college: College;
let course: CourseFixture;

beforeAll(async () => {
  college = await createCollege({ studentCount: 6 });
  const pastTerm = await createTerm(college, {
    name: 'Even 2026',
    startDate: addCalendarDays(college.today, -240),
    endDate: addCalendarDays(college.today, -120),
  });
  const pastCourse = await createCourse(college, { termId: pastTerm.id, title: 'Algebra' });
  course = await createCourse(college);
  const respondents = college.students.slice(1);
  await Promise.all([
    submitFeedbackAs(respondents, buildFeedbackInput(pastCourse, { pace: 1 })),
    submitFeedbackAs(respondents, buildFeedbackInput(course, {}, 'Good labs')),
  ]);
});

test('an incomplete form marks each unanswered question', async () => {
  const app = await renderApp(college.student);
  await app.navigate('CourseFeedbackForm', { courseId: course.id });
  await selectRating('Clarity', 5);

  await pressButton('Send feedback');

  expect(await screen.findAllByText('Choose a rating from 1 to 5.')).toHaveLength(6);
});

test('faculty see the change from last term', async () => {
  const app = await renderApp(college.faculty);

  await app.navigate('CourseFeedbackResults', { courseId: course.id });

  expect(await screen.findByText('+0.5 since Even 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pace: 4.0 (+3.0)')).toBeOnTheScreen();
});

test("an admin reaches a course's comments from its programme", async () => {
  const app = await renderApp(college.admin);
  await app.navigate('ProgrammeFeedback');

  await pressButton(/Data Structures/);
  await pressButton(/Comments/);

  expect(await screen.findByText('Good labs')).toBeOnTheScreen();
});

test('an admin edits the rubric, starting from the defaults', async () => {
  const { admin, institutionId } = await createCollege({ studentCount: 1 });
  const app = await renderApp(admin);
  await app.navigate('FeedbackFormEditor', { kind: 'skills' });

  await fillField('Short name of item 2', 'Lab work');
  await pressButton('Remove item 1');
  await pressButton('Save form');

  const form = await waitForDocument(
    feedbackFormCollection.getDocumentPath(institutionId, 'skills'),
  );
  expect(form.items.map(({ label }) => label).slice(0, 2)).toEqual(['Lab work', 'Communication']);
});

test('a saved skills rating opens the next student, and the parent sees its chart', async () => {
  const facultyApp = await renderApp(college.faculty);
  await facultyApp.navigate('SkillsRating', { courseId: course.id });
  await pressButton('Start');
  await selectRating('Teamwork', 5);
  await selectRating('Communication', 2);
  await pressButton('Save and next');
  await screen.findByText('CS002 · 2 of 6');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  await facultyApp.close();

  const parentApp = await renderApp(college.parent);
  await parentApp.navigate('StudentSkills');

  expect(await screen.findByText('Strongest skills: Teamwork')).toBeOnTheScreen();
  expect(screen.getByLabelText('To improve: Communication, 2.0')).toBeOnTheScreen();
});
