import { RefusalError } from '@sopan/domain/errors';
import {
  applyEdits,
  findLinkLimitMessage,
  getLinkedIds,
  type MembershipEdit,
} from '@sopan/domain/people/links';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { compact, difference, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../database';
import { findUserIds } from './findUserIds';
import { saveMemberships } from './saveMemberships';

/** An invited e-mail that already has an account gets its access without another sign-in. */
async function activateKnownUsers(edits: MembershipEdit[]): Promise<MembershipEdit[]> {
  const isNewlyInvited = ({ previous, next }: MembershipEdit): boolean =>
    next.status === 'invited' && (previous?.status !== 'invited' || previous.email !== next.email);
  const userIdByEmail = await findUserIds(
    compact(edits.filter(isNewlyInvited).map(({ next }) => next.email)),
  );
  return edits.map((edit) => {
    const userId = isNewlyInvited(edit) && userIdByEmail.get(edit.next.email ?? '');
    return userId ? { ...edit, next: { ...edit.next, status: 'active', userId } } : edit;
  });
}

function assertLinkLimits(membership: Membership): void {
  const userMessage = findLinkLimitMessage(membership);
  if (userMessage === null) return;
  throw new RefusalError(
    'failed-precondition',
    `membershipId=${membership.id} has too many links`,
    {
      userMessage,
    },
  );
}

/** `saveMemberships` for edits that may change a link or an e-mail; it has the same read order. */
export async function saveMembershipEdits(
  transaction: Transaction,
  institutionId: string,
  edits: MembershipEdit[],
): Promise<void> {
  const editedIds = edits.map(({ next }) => next.id);
  const linkedPaths = difference(uniq(edits.flatMap(getLinkedIds)), editedIds).map((id) =>
    membershipCollection.getDocumentPath(institutionId, id),
  );
  const [activatedEdits, linkedMemberships] = await Promise.all([
    activateKnownUsers(edits),
    readDocuments(transaction, linkedPaths),
  ]);
  const memberships = applyEdits(activatedEdits, compact(linkedMemberships));
  memberships.forEach(assertLinkLimits);
  await saveMemberships(transaction, institutionId, memberships);
}
