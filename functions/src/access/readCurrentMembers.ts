import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { compact, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { readDocuments } from '../database';

/** Reads each membership once, and leaves out the missing and the removed. */
export async function readCurrentMembers(
  institutionId: string,
  membershipIds: string[],
): Promise<Membership[]> {
  const paths = uniq(membershipIds).map((id) =>
    membershipCollection.getDocumentPath(institutionId, id),
  );
  const memberships = compact(await readDocuments(getFirestore(), paths));
  return memberships.filter(({ status }) => status !== 'removed');
}
