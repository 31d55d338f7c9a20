import { RefusalError } from '@sopan/domain/errors';
import { defineCollection, type DocumentPath } from '@sopan/domain/paths';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getReference, readDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { getKeyedHash } from '../hashing';

const WINDOW_MS = 60 * 60 * 1000;
export const MAX_REQUESTS_PER_EMAIL = 6;
/** A whole campus signs in from one address on the first day. */
export const MAX_REQUESTS_PER_IP_ADDRESS = 3000;

interface RequestCounter {
  requestCount: number;
  expiresAt: Timestamp;
}

const requestCounterCollection = defineCollection<RequestCounter, []>(() => 'signInRequests');

function getWindowEnd(now: number): number {
  return (Math.floor(now / WINDOW_MS) + 1) * WINDOW_MS;
}

/** The current hour's counter of an e-mail or IP address. */
export function getRequestCounterPath(
  { getNow, getHashKey }: Dependencies,
  key: string,
): DocumentPath<RequestCounter> {
  return requestCounterCollection.getDocumentPath(
    getKeyedHash(getHashKey(), ['signInRequests', key, String(getWindowEnd(getNow()))]),
  );
}

/** Counts a code request in the current hour, and refuses it past either limit. */
export async function countCodeRequest(
  dependencies: Dependencies,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  const now = dependencies.getNow();
  const windowEnd = getWindowEnd(now);
  const increment = {
    requestCount: FieldValue.increment(1),
    expiresAt: Timestamp.fromMillis(windowEnd),
  };
  const assertBelowLimit = (counter: RequestCounter | undefined, limit: number): void => {
    if ((counter?.requestCount ?? 0) < limit) return;
    const waitMinutes = Math.ceil((windowEnd - now) / 60_000);
    throw new RefusalError('resource-exhausted', `requestCount reached limit=${limit}`, {
      userMessage: `Too many codes were requested. Try again in ${waitMinutes} min.`,
    });
  };

  // The shared counter is approximate: a transaction on it would make a campus queue.
  const ipAddressPath = getRequestCounterPath(dependencies, ipAddress);
  assertBelowLimit(await readDocument(getFirestore(), ipAddressPath), MAX_REQUESTS_PER_IP_ADDRESS);
  await getReference(ipAddressPath).set(increment, { merge: true });

  await getFirestore().runTransaction(async (transaction) => {
    const emailPath = getRequestCounterPath(dependencies, email);
    assertBelowLimit(await readDocument(transaction, emailPath), MAX_REQUESTS_PER_EMAIL);
    transaction.set(getReference(emailPath), increment, { merge: true });
  });
}
