import type { Device } from '@sopan/domain/notifications/types';
import { chunk, uniq } from 'es-toolkit';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';

function queryAllDevices(): Query<Device> {
  const devices: Query = getFirestore().collectionGroup('devices');
  return devices as Query<Device>;
}

/** Costs one read per device found, or one per 30 users who have none. */
export async function readEnabledDevices(userIds: string[]): Promise<Device[]> {
  const snapshots = await Promise.all(
    chunk(uniq(userIds), MAX_IN_FILTER_SIZE).map((ids) =>
      queryAllDevices().where('userId', 'in', ids).get(),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs.map((document) => document.data()))
    .filter(({ isEnabled }) => isEnabled);
}

/**
 * Leaves `token` with the user who registered it last. A phone that signed out offline could not
 * remove it, and the next user's client may not write the previous user's documents.
 */
export function removeSupersededDevices(token: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryAllDevices().where('token', '==', token));
    // `updateTime` is the server's clock; `registeredAt` is the phone's.
    const [, ...supersededDevices] = [...docs].sort((left, right) =>
      left.updateTime < right.updateTime ? 1 : -1,
    );
    for (const { ref } of supersededDevices) transaction.delete(ref);
  });
}
