import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import { buildLinkPath } from '@sopan/domain/links';
import { screen } from '@testing-library/react-native';

import { createCollege, updateMember } from '../support/college';
import { createCourse, writeCells } from '../support/courses';
import { buildFeedbackInput, submitFeedbackAs } from '../support/feedback';
import { waitForNotifications } from '../support/notifications';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { selectRating } from '../support/selectRating';

const NO_ACCESS_TITLE = "You don't have access to this";

test('check 9: averages and strengths appear with the fifth response', async () => {
  const college = await createCollege({ studentCount: 5 });
  const course = await createCourse(college);
  const ratingById = { clarity: 5, support: 5, pace: 2, relevance: 3 };
  await submitFeedbackAs(college.students.slice(1), buildFeedbackInput(course, ratingById));

  const earlierApp = await renderApp(college.faculty);
  await earlierApp.navigate('CourseFeedbackResults', { courseId: course.id });
  await screen.findByText('Remind the class');
  expect(screen.getByText('Not enough responses')).toBeOnTheScreen();
  await earlierApp.close();

  const studentApp = await renderApp(college.student);
  await studentApp.navigate('CoursesToRate');
  await pressButton(/Data Structures/);
  for (const { label } of DEFAULT_FORM_ITEMS.course) await selectRating(label, 4);
  await selectRating('CO1', 3);
  await fillField('Comment (optional)', 'Please slow down.');
  await pressButton('Send feedback');
  await screen.findByText('Every course is rated');
  await studentApp.close();

  await renderApp(college.faculty);
  await screen.findByText('Strongest: Clarity');
  await pressButton(/Feedback score/);
  await pressButton(/Data Structures/);
  expect(await screen.findByLabelText('CO1: 3.8')).toBeOnTheScreen();
  expect(screen.getByText(/Covers 5 responses/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Strengths: Clarity, 4.8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Strengths: Support, 4.8')).toBeOnTheScreen();
  expect(screen.getByLabelText('To improve: Pace, 2.4')).toBeOnTheScreen();
  expect(screen.getByLabelText('To improve: Relevance, 3.2')).toBeOnTheScreen();
  expect(screen.queryByText('Comments')).toBeNull();
});

test("check 11: a push link opens the parent's child, and no other student", async () => {
  const college = await createCollege({ studentCount: 2 });
  const { institutionId, parent, students } = college;
  const [childId = '', otherStudentId = ''] = students.map(({ id }) => id);
  const course = await createCourse(college);
  await writeCells(course, { [childId]: { q1: 7, q2: 8 }, [otherStudentId]: { q1: 3, q2: 4 } });
  const [notification] = await waitForNotifications(parent);
  const app = await renderApp(parent);
  await screen.findByLabelText('Notifications, 1 unread');
  const tapPush = (studentId: string) =>
    app.tapPush({
      notificationId: notification?.id,
      institutionId,
      membershipId: parent.id,
      linkPath: buildLinkPath('StudentProfile', { studentId }),
    });

  tapPush(childId);
  await screen.findByRole('button', { name: 'Back' });
  expect(await screen.findAllByText(/Aditi Rao/)).not.toHaveLength(0);

  tapPush(otherStudentId);
  expect(await screen.findByText(NO_ACCESS_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/Bharat Nair/)).toBeNull();
});

test('check 11: an old notification shows no access once the child is unlinked', async () => {
  const college = await createCollege({ studentCount: 1 });
  await writeCells(await createCourse(college), { [college.student.id]: { q1: 7, q2: 8 } });
  await waitForNotifications(college.parent);
  await updateMember(college.parent, { linkedStudents: [] });
  await renderApp(college.parent);

  await pressButton('Notifications, 1 unread');
  await pressButton(/New marks/);

  expect(await screen.findByText(NO_ACCESS_TITLE)).toBeOnTheScreen();
});
