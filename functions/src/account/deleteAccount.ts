import { RefusalError } from '@sopan/domain/errors';
import { institutionCollection } from '@sopan/domain/institution/types';
import { changeEmail, formatPerson, markRemoved } from '@sopan/domain/people/memberships';
import { type Membership, userCollection } from '@sopan/domain/people/types';
import { auditEntryCollection } from '@sopan/domain/audit/types';
import { toPersonReference } from '@sopan/domain/people/links';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { createLastAdminError, getMemberships, isLastAdmin } from '../access/queryMemberships';
import { saveMembershipEdits } from '../access/saveMembershipEdits';
import { createId, getReference, readDocument, requireDocument } from '../database';
import type { Dependencies } from '../dependencies';

interface Account {
  userId: string;
  email: string;
}

/** A student stays on the rolls without an e-mail, because the college still teaches and bills them. */
function detachMembership(membership: Membership): Membership {
  const detached = changeEmail(membership, null);
  return membership.role === 'student' ? detached : markRemoved(detached);
}

/** Refuses when the account is the institution's last admin. */
async function readDetachableMemberships(
  transaction: Transaction,
  institutionId: string,
  { userId, email }: Account,
): Promise<Membership[]> {
  const { docs } = await transaction.get(getMemberships(institutionId).where('email', '==', email));
  const memberships = docs
    .map((document) => document.data())
    .filter((membership) => (membership.userId ?? userId) === userId);
  const admin = memberships.find(({ role }) => role === 'admin');
  if (admin && (await isLastAdmin(transaction, admin))) {
    const path = institutionCollection.getDocumentPath(institutionId);
    const { name } = await requireDocument(transaction, path, 'college');
    throw createLastAdminError(admin, `You are the only admin of ${name}.`);
  }
  return memberships;
}

function leaveInstitution(institutionId: string, account: Account, now: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const memberships = await readDetachableMemberships(transaction, institutionId, account);
    const edits = memberships.map((previous) => ({ previous, next: detachMembership(previous) }));
    await saveMembershipEdits(transaction, institutionId, edits);
    for (const membership of memberships) {
      const id = createId();
      transaction.create(getReference(auditEntryCollection.getDocumentPath(institutionId, id)), {
        id,
        category: 'people',
        summary: `Deleted their account, which erased the e-mail of ${formatPerson(membership)}.`,
        commandName: 'deleteAccount',
        actor: toPersonReference(membership),
        createdAt: now,
      });
    }
  });
}

async function leaveInstitutions(account: Account, now: number): Promise<void> {
  const database = getFirestore();
  const { docs } = await database
    .collectionGroup('memberships')
    .where('email', '==', account.email)
    .get();
  const institutionIds = new Set<string>(docs.map((document) => document.get('institutionId')));
  // Every institution is checked first, so that a refusal leaves the whole account as it was.
  for (const institutionId of institutionIds) {
    await database.runTransaction(
      (transaction) => readDetachableMemberships(transaction, institutionId, account),
      { readOnly: true },
    );
  }
  for (const institutionId of institutionIds) await leaveInstitution(institutionId, account, now);
}

/** The sign-in goes last, so that an interrupted deletion can be repeated. */
export async function deleteAccount(
  { getNow }: Dependencies,
  userId: string | undefined,
): Promise<null> {
  if (userId === undefined) {
    throw new RefusalError('unauthenticated', 'request.auth is missing', {
      userMessage: 'Sign in again to continue.',
    });
  }
  // Only `verifyCode` writes a profile, so its e-mail is proven; the token's e-mail may not be.
  const profilePath = userCollection.getDocumentPath(userId);
  const profile = await readDocument(getFirestore(), profilePath);
  if (profile) await leaveInstitutions({ userId, email: profile.email }, getNow());
  await getFirestore().recursiveDelete(getFirestore().doc(profilePath));
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  if (users.length > 0) await getAuth().deleteUser(userId);
  return null;
}
