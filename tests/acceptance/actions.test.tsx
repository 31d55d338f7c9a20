import { fireEvent, screen } from '@testing-library/react-native';

import { createCollege } from '../support/college';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { createAtRiskCourse } from '../support/reports';

const ACTION_TITLE = 'Meet Aditi Rao and agree a catch-up plan';

test('check 12: an at-risk recommendation becomes an action whose comment the student sees', async () => {
  const college = await createCollege({ studentCount: 1 });
  await createAtRiskCourse(college);
  const mentorApp = await renderApp(college.faculty);

  fireEvent.press(await screen.findByText('Aditi Rao is heading below 40%'));
  await pressButton('Create action: Aditi Rao is heading below 40%');
  await screen.findByRole('checkbox', { name: /Farida Iyer/, checked: true });
  await pressButton('Create action');
  await fillField('Comment', 'Bring Test 2 on Thursday.');
  await pressButton('Send comment');
  await screen.findByText('Bring Test 2 on Thursday.');
  await mentorApp.close();

  await (await renderApp(college.student)).openTab('Actions');
  const actionCard = await screen.findByRole('button', { name: new RegExp(ACTION_TITLE) });
  expect(actionCard).toHaveTextContent(/Farida Iyer/);
  fireEvent.press(actionCard);

  expect(await screen.findByText('Bring Test 2 on Thursday.')).toBeOnTheScreen();
});
