import { defineInstitutionCollection, type DocumentPath } from '@sopan/domain/paths';
import { getMemberKeys } from '@sopan/domain/people/memberKeys';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { compact, uniq } from 'es-toolkit';

import { getReference, readDocuments, type Reader, type Writer } from '../database';
import { getDigest } from '../hashing';

interface MemberKeyEntry {
  membershipId: string;
}

/** One document per key, so that thousands of members are found by id in two round trips. */
const memberKeyCollection = defineInstitutionCollection<MemberKeyEntry>('memberKeys');

function getKeyPath(institutionId: string, key: string): DocumentPath<MemberKeyEntry> {
  return memberKeyCollection.getDocumentPath(institutionId, getDigest(key));
}

function mapKeysToIds(memberships: Membership[]): Map<string, string> {
  return new Map(
    memberships.flatMap((membership) =>
      getMemberKeys(membership).map((key) => [key, membership.id]),
    ),
  );
}

export function writeMemberKeys(
  writer: Writer,
  institutionId: string,
  previousVersions: Membership[],
  nextVersions: Membership[],
): void {
  const previousIdByKey = mapKeysToIds(previousVersions);
  const nextIdByKey = mapKeysToIds(nextVersions);
  for (const key of previousIdByKey.keys()) {
    if (!nextIdByKey.has(key)) writer.delete(getReference(getKeyPath(institutionId, key)));
  }
  for (const [key, membershipId] of nextIdByKey) {
    if (previousIdByKey.get(key) === membershipId) continue;
    writer.set(getReference(getKeyPath(institutionId, key)), { membershipId });
  }
}

/** The members who hold any of `keys`, each once. Null keys are skipped. */
export async function findMembersByKeys(
  reader: Reader,
  institutionId: string,
  keys: (string | null)[],
): Promise<Membership[]> {
  const keyPaths = uniq(compact(keys)).map((key) => getKeyPath(institutionId, key));
  const entries = compact(await readDocuments(reader, keyPaths));
  const paths = uniq(entries.map(({ membershipId }) => membershipId)).map((id) =>
    membershipCollection.getDocumentPath(institutionId, id),
  );
  return compact(await readDocuments(reader, paths));
}
