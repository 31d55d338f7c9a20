import { recomputeRequestCollection } from '@sopan/domain/records/types';
import { FieldValue } from 'firebase-admin/firestore';

import { getReference, type Writer } from '../database';

/** Belongs in every commit that changes a course's inputs or deletes the course. */
export function requestRecompute(writer: Writer, institutionId: string, courseId: string): void {
  const path = recomputeRequestCollection.getDocumentPath(institutionId, courseId);
  writer.set(getReference(path), { requestedAt: FieldValue.serverTimestamp() });
}
