import { screen } from '@testing-library/react-native';

import { type College, createCollege } from '../support/college';
import { runCommand } from '../support/commands';
import { buildAssessment, createCourse, writeCells } from '../support/courses';
import { buildPayment, createDue } from '../support/fees';
import { pressButton, renderApp } from '../support/renderApp';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
});

test('management sees the share of fees collected, and the card opens the fee office', async () => {
  const [due] = await Promise.all([createDue(college), createCourse(college)]);
  await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 4000));
  await renderApp(college.admin);
  await screen.findByText('40%');

  await pressButton('Fee collection');

  expect(await screen.findByText('Day book')).toBeOnTheScreen();
});

test('a payment claim appears while management has Home open', async () => {
  const [due] = await Promise.all([createDue(college), createCourse(college)]);
  await renderApp(college.admin);
  await screen.findByText('Fee collection');
  await screen.findByText('Nothing is waiting');

  const payment = buildPayment(college, due, 4000, { method: 'online', reference: 'UPI 4012' });
  await runCommand(college.parent, 'submitPaymentClaim', payment);

  expect(await screen.findByText('1 payment to confirm')).toBeOnTheScreen();
});

test('the dashboard of a college without marks says that there are no assessments', async () => {
  await (await renderApp(college.admin)).navigate('Dashboard', { scope: { kind: 'institution' } });

  await screen.findByRole('tab', { name: 'Forecast' });

  expect(await screen.findByText('No assessments yet')).toBeOnTheScreen();
});

test('faculty continue their pending marks from Home', async () => {
  const assessments = [buildAssessment({ date: college.today })];
  const course = await createCourse(college, { assessments });
  await writeCells(course, { [college.student.id]: { q1: 9, q2: 7 } });
  await renderApp(college.faculty);
  await screen.findByText('1 of 2 students entered');

  await pressButton('Continue');

  expect(await screen.findByLabelText('Bharat Nair, Q1: Blank')).toBeOnTheScreen();
});

test('a student without Bloom 5–6 marks has no creative quotient', async () => {
  await writeCells(await createCourse(college), { [college.student.id]: { q1: 9, q2: 7 } });
  await renderApp(college.student);

  await screen.findByText('80%');

  expect(screen.getByRole('button', { name: /Creative quotient/ })).toHaveTextContent(
    /Not enough data/,
  );
});

test('a parent switches Home to their other child', async () => {
  const sibling = college.students[1]!;
  await runCommand(college.admin, 'linkParent', {
    parentId: college.parent.id,
    studentId: sibling.id,
  });
  await createDue(college, { student: sibling });
  await renderApp(college.parent);
  await screen.findByText('No dues');

  await pressButton(sibling.name);

  expect(await screen.findByText('₹10,000 due')).toBeOnTheScreen();
});
