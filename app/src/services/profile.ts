import { userCollection, type UserProfile } from '@sopan/domain/people/types';
import { withTimeout } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore';

import { OFFLINE_FAILURE, type Outcome } from './callables';
import type { DeviceServices } from './deviceServices';
import { describeDocument, type DocumentDescriptor } from './reads/descriptors';

const WRITE_TIMEOUT_MS = 15_000;

export function describeProfile(userId: string): DocumentDescriptor<UserProfile> {
  return describeDocument(userCollection.getDocumentPath(userId));
}

export async function saveDisplayName(
  { firebase, network }: DeviceServices,
  userId: string,
  displayName: string,
): Promise<Outcome<null>> {
  if (!network.isOnline()) return { isOk: false, failure: OFFLINE_FAILURE };
  const profile = doc(firebase.firestore, userCollection.getDocumentPath(userId));
  try {
    await withTimeout(() => updateDoc(profile, { displayName }), WRITE_TIMEOUT_MS);
    return { isOk: true, result: null };
  } catch {
    const message = 'Your name was not saved. Check your connection and try again.';
    return { isOk: false, failure: { kind: 'unreachable', message } };
  }
}
