import { defineInstitutionCollection } from '@sopan/domain/paths';
import { buildAccessGrant, buildSearchPrefixes } from '@sopan/domain/people/memberships';
import {
  accessGrantCollection,
  type Membership,
  membershipCollection,
  membershipSummaryCollection,
} from '@sopan/domain/people/types';
import { compact, isEqual, pick, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { createId, getReference, readDocuments } from '../database';
import { writeMemberKeys } from './memberKeyIndex';
import { writeCohortCounts } from './writeCohortCounts';

/** An outbox entry; its trigger calls every feature's `onMembershipsChanged`. */
export interface MembershipChange {
  membershipIds: string[];
}

export const membershipChangeCollection =
  defineInstitutionCollection<MembershipChange>('membershipChanges');

/** The fields that other areas copy or derive from. */
function getSharedFields(membership: Membership): object {
  return {
    isRemoved: membership.status === 'removed',
    ...pick(membership, ['name', 'rollNumber', 'programmeId', 'batch', 'section']),
    ...pick(membership, ['mentor', 'parentIds']),
  };
}

async function readHeldMemberships(
  transaction: Transaction,
  institutionId: string,
  userIds: string[],
): Promise<Membership[]> {
  const grantPaths = userIds.map((id) => accessGrantCollection.getDocumentPath(institutionId, id));
  const paths = compact(await readDocuments(transaction, grantPaths))
    .flatMap(({ membershipIds }) => membershipIds)
    .map((id) => membershipCollection.getDocumentPath(institutionId, id));
  return compact(await readDocuments(transaction, paths));
}

function writeUserAccess(
  transaction: Transaction,
  { institutionId, userId }: { institutionId: string; userId: string },
  storedMemberships: Membership[],
  nextMemberships: Membership[],
): void {
  const isHeld = (membership: Membership): boolean =>
    membership.userId === userId && membership.status === 'active';
  const heldMemberships = nextMemberships.filter(isHeld);
  const grantReference = getReference(accessGrantCollection.getDocumentPath(institutionId, userId));
  if (heldMemberships.length > 0)
    transaction.set(grantReference, buildAccessGrant(heldMemberships));
  else transaction.delete(grantReference);

  for (const { id } of storedMemberships.filter(isHeld)) {
    if (heldMemberships.some((membership) => membership.id === id)) continue;
    transaction.delete(getReference(membershipSummaryCollection.getDocumentPath(userId, id)));
  }
  for (const { id, role, name } of heldMemberships) {
    const path = membershipSummaryCollection.getDocumentPath(userId, id);
    transaction.set(getReference(path), { id, institutionId, role, name });
  }
}

/**
 * Writes memberships together with the access grants and membership lists of the users who hold
 * them or held them. It reads before it writes: call it after the caller's reads and before the
 * caller's writes, once per transaction.
 */
export async function saveMemberships(
  transaction: Transaction,
  institutionId: string,
  memberships: Membership[],
): Promise<void> {
  const paths = memberships.map(({ id }) =>
    membershipCollection.getDocumentPath(institutionId, id),
  );
  const previousVersions = await readDocuments(transaction, paths);
  const userIds = uniq(compact([...previousVersions, ...memberships].map((item) => item?.userId)));
  const storedMemberships = await readHeldMemberships(transaction, institutionId, userIds);
  const savedIds = new Set(memberships.map(({ id }) => id));
  const nextMemberships = [
    ...storedMemberships.filter(({ id }) => !savedIds.has(id)),
    ...memberships,
  ];

  for (const membership of memberships) {
    const path = membershipCollection.getDocumentPath(institutionId, membership.id);
    const searchPrefixes = buildSearchPrefixes([membership.name, membership.rollNumber]);
    transaction.set(getReference(path), { ...membership, searchPrefixes });
  }
  for (const userId of userIds) {
    writeUserAccess(transaction, { institutionId, userId }, storedMemberships, nextMemberships);
  }
  writeMemberKeys(transaction, institutionId, compact(previousVersions), memberships);
  writeCohortCounts(transaction, institutionId, compact(previousVersions), memberships);

  const changedMemberships = memberships.filter((membership, index) => {
    const previousVersion = previousVersions[index];
    return (
      previousVersion && !isEqual(getSharedFields(previousVersion), getSharedFields(membership))
    );
  });
  if (changedMemberships.length > 0) {
    const path = membershipChangeCollection.getDocumentPath(institutionId, createId());
    transaction.create(getReference(path), {
      membershipIds: changedMemberships.map(({ id }) => id),
    });
  }
}
