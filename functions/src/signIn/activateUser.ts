import { type Membership, membershipCollection, userCollection } from '@sopan/domain/people/types';
import { uniq } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { saveMemberships } from '../access/saveMemberships';
import { getCollection, getReference, readDocument } from '../database';

async function findOrCreateUserId(email: string): Promise<string> {
  const { users } = await getAuth().getUsers([{ email }]);
  const [user] = users;
  if (user?.emailVerified) return user.uid;
  // Anyone can register an unverified account through Firebase's sign-up API and keep its session.
  if (user) await getAuth().deleteUser(user.uid);
  return (await getAuth().createUser({ email, emailVerified: true })).uid;
}

function activateInvitations(institutionId: string, email: string, userId: string): Promise<void> {
  const query = getCollection(membershipCollection.getPath(institutionId))
    .where('email', '==', email)
    .where('status', '==', 'invited');
  return getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    const memberships = docs.map((document): Membership => ({
      ...document.data(),
      status: 'active',
      userId,
    }));
    await saveMemberships(transaction, institutionId, memberships);
  });
}

/** Gives the proven owner of `email` an account, a profile and every membership that awaits them. */
export async function activateUser(email: string): Promise<string> {
  const database = getFirestore();
  const userId = await findOrCreateUserId(email);
  const { docs } = await database.collectionGroup('memberships').where('email', '==', email).get();
  const memberships = docs.map((document) => document.data() as Membership);
  const invitations = memberships.filter(({ status }) => status === 'invited');
  for (const institutionId of uniq(invitations.map((invitation) => invitation.institutionId))) {
    await activateInvitations(institutionId, email, userId);
  }
  const profilePath = userCollection.getDocumentPath(userId);
  if (!(await readDocument(database, profilePath))) {
    await getReference(profilePath).set({ email, displayName: memberships[0]?.name ?? '' });
  }
  return userId;
}
