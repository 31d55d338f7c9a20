import { RefusalError } from '@sopan/domain/errors';
import { defineInstitutionCollection } from '@sopan/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';

import { getReference, readDocument } from '../database';
import type { CommandContext } from './types';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

interface StoredResult {
  requestDigest: string;
  resultJson: string;
  /** The field of the collection's TTL policy. */
  expiresAt: Timestamp;
}

const storedResultCollection = defineInstitutionCollection<StoredResult>('commandResults');

/** Runs `runHandler` unless this member's `requestId` already has a result, which it returns. */
export async function runOnce(
  { transaction, institution, actor, now }: CommandContext,
  { requestId, requestDigest }: { requestId: string; requestDigest: string },
  runHandler: () => Promise<unknown>,
): Promise<unknown> {
  const path = storedResultCollection.getDocumentPath(institution.id, `${actor.id}_${requestId}`);
  const storedResult = await readDocument(transaction, path);
  if (storedResult?.requestDigest === requestDigest) return JSON.parse(storedResult.resultJson);
  if (storedResult) {
    throw new RefusalError('failed-precondition', `requestId=${requestId} had other input`, {
      userMessage: 'An earlier attempt was already saved. Check it before you save again.',
    });
  }
  const result = await runHandler();
  transaction.create(getReference(path), {
    requestDigest,
    resultJson: JSON.stringify(result),
    expiresAt: Timestamp.fromMillis(now + RETENTION_MS),
  });
  return result;
}
