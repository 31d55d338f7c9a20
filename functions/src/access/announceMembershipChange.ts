import { institutionCollection } from '@sopan/domain/institution/types';
import { membershipCollection } from '@sopan/domain/people/types';
import { compact } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference, readDocument, readDocuments, requireDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { serverFeatures } from '../features';
import { membershipChangeCollection } from './saveMemberships';

export async function announceMembershipChange(
  dependencies: Dependencies,
  institutionId: string,
  changeId: string,
): Promise<void> {
  const database = getFirestore();
  const changePath = membershipChangeCollection.getDocumentPath(institutionId, changeId);
  const change = await readDocument(database, changePath);
  if (!change) return;
  const membershipPaths = change.membershipIds.map((id) =>
    membershipCollection.getDocumentPath(institutionId, id),
  );
  const [institution, memberships] = await Promise.all([
    requireDocument(database, institutionCollection.getDocumentPath(institutionId), 'college'),
    readDocuments(database, membershipPaths),
  ]);
  for (const feature of serverFeatures) {
    await feature.onMembershipsChanged?.(dependencies, institution, compact(memberships));
  }
  await getReference(changePath).delete();
}
