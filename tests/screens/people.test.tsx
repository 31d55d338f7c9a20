import { buildLinkPath } from '@sopan/domain/links';
import { activateUser } from '@sopan/functions/signIn/activateUser';
import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';

import { type College, createCollege, createEmail } from '../support/college';
import { createCourse } from '../support/courses';
import { applyForLeave } from '../support/leave';
import { waitForMail } from '../support/outbox';
import { readMembership } from '../support/people';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
});

test('an admin invites a faculty member', async () => {
  const email = createEmail();
  const app = await renderApp(college.admin);
  await app.navigate('InvitePerson', { role: 'faculty' });
  await fillField('Name', 'Gita Sen');
  await fillField('E-mail', email);
  await pressButton('Send invitation');

  await screen.findByText('The invitation was sent. They have not signed in yet.');
  expect((await waitForMail(email)).text).toContain('Hello Gita Sen');
});

test('an admin finds a student by roll number and changes their section', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('People');
  await screen.findByText('Aditi Rao');
  await fillField('Name or roll number', 'cs002');
  await waitUntil(() => screen.queryByText('Aditi Rao') === null);
  await pressButton(/Bharat Nair/);
  await pressButton('Edit details');
  await fillField('Section', 'b');
  await pressButton('Save');

  await screen.findByText('Details saved');
  expect((await readMembership(college.students[1]!)).section).toBe('B');
});

test('removing a faculty member first names the course that loses them', async () => {
  await createCourse(college);
  const app = await renderApp(college.admin);
  await app.navigate('PersonDetail', { membershipId: college.faculty.id });
  await pressButton('Remove from college');
  await screen.findByText(/CS301 Data Structures will have no faculty/);
  await pressButton('Remove');

  expect(await screen.findByText(/This person has no access/)).toBeOnTheScreen();
});

test('an import previews the faulty row and saves the others', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('RosterImport');
  app.queueFile('class.csv', 'Name,USN,Branch\nGita Sen,CS010,CSE\nHari Om,CS011,Civil');
  await pressButton(/Choose a file/);
  await screen.findByText('class.csv');
  await pressButton('Preview');
  await screen.findByText('No programme has the code or name "Civil".');
  await pressButton('Import 1 row');

  expect(await screen.findByText('1 row imported')).toBeOnTheScreen();
});

test('an unusable file is refused beside the file field', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('RosterImport');
  app.queueFile('notes.csv', 'Gita Sen,CS010');
  await pressButton(/Choose a file/);
  await screen.findByText('notes.csv');
  await pressButton('Preview');

  expect(await screen.findByText(/No header row was found/)).toBeOnTheScreen();
});

test('a parent link made on the screen appears in the audit log', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('PersonDetail', { membershipId: college.students[1]!.id });
  await pressButton('Link a parent');
  await pressButton(/Prakash Rao/);
  await pressButton('Link parent');
  await screen.findByText('Parent linked');
  await app.navigate('AuditLog');

  expect(
    await screen.findByText('Linked Prakash Rao as a parent of Bharat Nair (CS002).'),
  ).toBeOnTheScreen();
});

test('a user without a membership deletes their account', async () => {
  const userId = await activateUser(createEmail());
  await renderApp({ userId });
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Your account was deleted');
  expect((await getAuth().getUsers([{ uid: userId }])).users).toEqual([]);
});

test("a parent sees the status of their child's leave, but not its reason", async () => {
  await createCourse(college);
  const leaveRequestId = await applyForLeave(college, { reason: 'Knee surgery' });

  await renderApp(college.parent, { linkPath: buildLinkPath('LeaveDetail', { leaveRequestId }) });

  await screen.findByText('Waiting for Farida Iyer');
  expect(screen.queryByText('Knee surgery')).toBeNull();
});
