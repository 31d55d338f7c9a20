import { createNotFoundError, RefusalError } from '@sopan/domain/errors';
import { type Membership, membershipCollection, type Role } from '@sopan/domain/people/types';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocument, type Reader } from '../database';

export function getMemberships(institutionId: string): CollectionReference<Membership> {
  return getCollection(membershipCollection.getPath(institutionId));
}

/** Reads a member who holds `role` and is not removed. */
export async function requireCurrentMember(
  reader: Reader,
  institutionId: string,
  { membershipId, role }: { membershipId: string; role: Role },
): Promise<Membership> {
  const path = membershipCollection.getDocumentPath(institutionId, membershipId);
  const membership = await readDocument(reader, path);
  if (membership?.role !== role || membership.status === 'removed') {
    throw createNotFoundError(role === 'faculty' ? 'faculty member' : role, `path=${path}`);
  }
  return membership;
}

/** An admin who has never signed in does not count, because their address may be mistyped. */
export async function isLastAdmin(
  transaction: Transaction,
  membership: Membership,
): Promise<boolean> {
  if (membership.role !== 'admin' || membership.status !== 'active') return false;
  const { docs } = await transaction.get(
    getMemberships(membership.institutionId)
      .where('role', '==', 'admin')
      .where('status', '==', 'active')
      .limit(2),
  );
  return docs.every(({ id }) => id === membership.id);
}

export function createLastAdminError(membership: Membership, firstSentence: string): RefusalError {
  return new RefusalError(
    'failed-precondition',
    `membershipId=${membership.id} is the last admin`,
    {
      userMessage: `${firstSentence} Invite another admin from People, and wait until they have signed in.`,
    },
  );
}
