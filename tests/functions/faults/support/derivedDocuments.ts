import { courseCollection } from '@sopan/domain/courses/types';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { mapValues, omit } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { readStoredDocuments } from '../../../support/database';
import { createTestDependencies } from '../../../support/dependencies';

const DERIVED_COLLECTION_IDS = [
  'courseReports',
  'studentReports',
  'programmeReports',
  'institutionReports',
  'recommendations',
  'eligibilityStatuses',
];
const TIME_FIELD_NAMES = ['computedAt', 'sourceReadTimeByCourseId'];

async function queryCollections(institutionId: string, collectionIds: string[]) {
  const snapshots = await Promise.all(
    collectionIds.map((id) =>
      getFirestore().collection(`institutions/${institutionId}/${id}`).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

/** A recommendation lists its sources in the order of their writes. */
function normalizeDocument(data: Record<string, unknown>) {
  return mapValues(omit(data, TIME_FIELD_NAMES), (value, name) =>
    name === 'sourceIds' ? [...(value as string[])].sort() : value,
  );
}

/** Every report, open recommendation and eligibility status, by path. */
export async function readDerivedDocuments(institutionId: string) {
  const documents = await queryCollections(institutionId, DERIVED_COLLECTION_IDS);
  return Object.fromEntries(
    documents
      .filter((document) => document.get('sourceIds')?.length !== 0)
      .map((document) => [document.ref.path, normalizeDocument(document.data())]),
  );
}

/** Deletes everything that the recompute has written, and computes it again from the sources. */
export async function recomputeFromScratch(institutionId: string) {
  const batch = getFirestore().batch();
  const collectionIds = [...DERIVED_COLLECTION_IDS, 'recomputeStates'];
  for (const { ref } of await queryCollections(institutionId, collectionIds)) batch.delete(ref);
  await batch.commit();
  for (const { id } of await readStoredDocuments(courseCollection.getPath(institutionId))) {
    await recomputeCourse(createTestDependencies(), institutionId, id);
  }
  return readDerivedDocuments(institutionId);
}
