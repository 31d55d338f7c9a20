import { screen } from '@testing-library/react-native';

import { createEmptyCollege } from '../support/college';
import { waitForSignInCode } from '../support/outbox';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const STATEMENTS = ['Apply engineering knowledge', 'Analyse problems', 'Design solutions'];

test('check 1: an invited admin signs in, sees the checklist, and creates a programme with 3 POs', async () => {
  const { invitedAdmin } = await createEmptyCollege();
  await renderApp(null);
  await fillField('E-mail', invitedAdmin.email);
  await pressButton('Send code');
  await fillField('6-digit code', await waitForSignInCode(invitedAdmin.email));
  expect(await screen.findByText('Set up your college')).toBeOnTheScreen();
  expect(screen.getByText('0/6')).toBeOnTheScreen();

  await pressButton('Add a programme, Start from the NBA outcomes');
  await screen.findByText('No programmes yet');
  await pressButton('Add a programme');
  await fillField('Name', 'B.E. Computer Science');
  await fillField('Short code', 'CSE');
  await pressButton('Write my own');
  await pressButton('Save programme');
  for (const statement of STATEMENTS) {
    await pressButton('Add PO');
    await fillField('Statement', statement);
    await pressButton('Save outcome');
    await screen.findByRole('button', { name: statement });
  }

  STATEMENTS.forEach((statement, index) => {
    expect(screen.getByRole('button', { name: statement })).toHaveTextContent(`PO${index + 1}`, {
      exact: false,
    });
  });
});
