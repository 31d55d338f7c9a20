import type { Device } from '@sopan/domain/notifications/types';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import { queryByValues } from '../queryByValues';

function queryAllDevices(): Query<Device> {
  const devices: Query = getFirestore().collectionGroup('devices');
  return devices as Query<Device>;
}

/** Costs one read per device found, or one per 30 users who have none. */
export async function readEnabledDevices(userIds: string[]): Promise<Device[]> {
  const devices = await queryByValues(null, queryAllDevices(), 'userId', userIds);
  return devices.filter(({ isEnabled }) => isEnabled);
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
