import { membershipSummaryCollection, userCollection } from '@sopan/domain/people/types';
import { activateUser } from '@sopan/functions/signIn/activateUser';
import { getAuth } from 'firebase-admin/auth';

import { type College, createCollege, createEmail, createMember } from '../../support/college';
import { callFunction, getRefusal } from '../../support/commands';
import { readStoredDocument, readStoredDocuments } from '../../support/database';
import { invitePerson, readGrant, readMembership } from '../../support/people';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
});

function deleteAccount(user: { userId: string } | null) {
  return callFunction('deleteAccount', {}, user);
}

async function hasSignIn(userId: string): Promise<boolean> {
  return (await getAuth().getUsers([{ uid: userId }])).users.length > 0;
}

test('deletes the sign-in, the profile and the access', async () => {
  const { userId } = college.student;
  await deleteAccount({ userId });

  expect(await hasSignIn(userId)).toBe(false);
  expect(await readStoredDocument(userCollection.getDocumentPath(userId))).toBeUndefined();
  expect(await readStoredDocuments(membershipSummaryCollection.getPath(userId))).toEqual([]);
  expect(await readGrant(college.student)).toBeUndefined();
});

test('keeps a student on the rolls without their e-mail', async () => {
  await deleteAccount(college.student);

  expect(await readMembership(college.student)).toMatchObject({
    status: 'invited',
    email: null,
    userId: null,
    rollNumber: 'CS001',
  });
});

test('removes staff and parents from every institution', async () => {
  const otherCollege = await createCollege({ studentCount: 1 });
  const parent = await createMember(otherCollege, 'parent', { email: college.faculty.email });
  await deleteAccount(college.faculty);

  expect([await readMembership(college.faculty), await readMembership(parent)]).toMatchObject([
    { status: 'removed', email: null },
    { status: 'removed', email: null },
  ]);
});

test('deletes an account that has no membership', async () => {
  const userId = await activateUser(createEmail());
  await deleteAccount({ userId });

  expect(await hasSignIn(userId)).toBe(false);
});

test('tells a last admin what to do first, and changes no institution', async () => {
  const otherCollege = await createCollege({ studentCount: 1 });
  const faculty = await createMember(otherCollege, 'faculty', { email: college.admin.email });

  const refusal = await getRefusal(deleteAccount(college.admin));

  expect(refusal.userMessage).toMatch(/only admin of Test College\. Invite another admin/);
  expect((await readMembership(faculty)).status).toBe('active');
});

test("an unverified account can't erase the invitation of its e-mail", async () => {
  const email = createEmail();
  const { uid } = await getAuth().createUser({ email });
  const person = await invitePerson(college, { role: 'faculty', email });
  await deleteAccount({ userId: uid });

  expect(await readMembership(person)).toMatchObject({ status: 'invited', email });
});

test('refuses a signed-out caller', async () => {
  expect((await getRefusal(deleteAccount(null))).code).toBe('unauthenticated');
});
