import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  type College,
  createCollege,
  createEmail,
  createMember,
  updateMember,
} from '../support/college';
import { waitForSignInCode } from '../support/outbox';
import { fillField, pressButton, renderApp } from '../support/renderApp';

let college: College;

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
});

async function requestCode(email: string) {
  await fillField('E-mail', email);
  await pressButton('Send code');
  return waitForSignInCode(email.toLowerCase());
}

function findHome(roleLabel: string) {
  return screen.findByText(`${roleLabel} · ${college.term.name}`);
}

async function createUserWithTwoRoles() {
  const faculty = await createMember(college, 'faculty');
  await createMember(college, 'admin', { email: faculty.email });
  return faculty;
}

describe('signing in', () => {
  test('the e-mailed code opens Home', async () => {
    await renderApp(null);
    await fillField('6-digit code', await requestCode(college.faculty.email.toUpperCase()));
    expect(await findHome('Faculty')).toBeOnTheScreen();
  });

  test('a wrong code is refused and the entry stays open', async () => {
    await renderApp(null);
    const code = await requestCode(createEmail());
    await fillField('6-digit code', code === '000000' ? '111111' : '000000');
    await screen.findByText(/That code isn't right/);
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('an address without a membership is told to ask for an invite', async () => {
    await renderApp(null);
    await fillField('6-digit code', await requestCode(createEmail()));
    expect(await screen.findByText('Ask your institution admin for an invite.')).toBeOnTheScreen();
  });

  test('an incomplete address is refused beside the field', async () => {
    await renderApp(null);
    await fillField('E-mail', 'meera@');
    await pressButton('Send code');
    expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  });

  test('a request without a connection can be tried again', async () => {
    const app = await renderApp(null);
    app.setOnline(false);
    await fillField('E-mail', createEmail());
    await pressButton('Send code');
    await screen.findByText(/Check your connection/);
    app.setOnline(true);
    await pressButton('Try again');
    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  test('a restart without a connection opens the picked role from the cache', async () => {
    const app = await renderApp(await createUserWithTwoRoles());
    await pressButton(/Faculty/);
    await findHome('Faculty');
    app.setOnline(false);
    await app.restart();
    await findHome('Faculty');
    expect(await screen.findByText('Offline · updated moments ago')).toBeOnTheScreen();
  });

  test('the You tab switches to another role', async () => {
    await renderApp(await createUserWithTwoRoles());
    await pressButton(/Faculty/);
    fireEvent.press(await screen.findByRole('tab', { name: 'You' }));
    await pressButton(/^Management/);
    expect(await findHome('Management')).toBeOnTheScreen();
  });

  test('removing the active membership returns to the picker', async () => {
    const faculty = await createUserWithTwoRoles();
    await renderApp(faculty);
    await pressButton(/Faculty/);
    await findHome('Faculty');
    await updateMember(faculty, { status: 'removed' });
    expect(await screen.findByText('Continue as')).toBeOnTheScreen();
  });

  test('a link that starts the app selects its membership', async () => {
    const faculty = await createUserWithTwoRoles();
    const app = await renderApp(faculty, { linkPath: `payment-claims?membershipId=${faculty.id}` });
    await app.openTab('Home');
    expect(await findHome('Faculty')).toBeOnTheScreen();
  });

  test('signing out clears the cached reads', async () => {
    const app = await renderApp(college.faculty);
    await app.openTab('You');
    await pressButton('Sign out');
    await screen.findByText('Welcome to Sopan');
    await waitFor(() =>
      expect([...app.device.storedItems.keys()].join()).not.toContain('sopan.readCache'),
    );
  });
});

describe('the name form', () => {
  async function editName(displayName: string) {
    const app = await renderApp(college.student);
    await app.openTab('You');
    await pressButton('Edit your name');
    await fillField('Name', displayName);
  }

  test('shows the saved name', async () => {
    await editName('Aditi R. Rao');
    await pressButton('Save');
    expect(await screen.findByText('Aditi R. Rao')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await editName('Unsaved');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
  });
});
