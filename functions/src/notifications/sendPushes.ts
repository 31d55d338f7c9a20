import type { PushPayload } from '@sopan/domain/notifications/pushPayload';
import {
  type Device,
  deviceCollection,
  type UserNotification,
} from '@sopan/domain/notifications/types';
import { chunk, groupBy } from 'es-toolkit';
import { logger } from 'firebase-functions';

import { getReference } from '../database';
import type { PushSender } from '../dependencies';
import { readEnabledDevices } from './devices';

const MAX_CONCURRENT_PUSH_COUNT = 100;

export interface Delivery {
  userId: string;
  notification: UserNotification;
}

/** A failed push is not repeated: it may have arrived, and the badge shows the notification. */
async function sendPush(
  pushSender: PushSender,
  { userId, platform, token }: Device,
  { id, title, institutionId, membershipId, linkPath }: UserNotification,
): Promise<void> {
  const data: PushPayload = { notificationId: id, institutionId, membershipId, linkPath };
  try {
    const outcome = await pushSender.sendPush({ platform, token, title, data });
    if (outcome === 'invalidToken') {
      await getReference(deviceCollection.getDocumentPath(userId, token)).delete();
    }
  } catch (error) {
    logger.warn(`push failed for notificationId=${id} platform=${platform}`, error);
  }
}

export async function sendPushes(pushSender: PushSender, deliveries: Delivery[]): Promise<void> {
  const devices = await readEnabledDevices(deliveries.map(({ userId }) => userId));
  const devicesByUserId = groupBy(devices, ({ userId }) => userId);
  const pushes = deliveries.flatMap(({ userId, notification }) =>
    (devicesByUserId[userId] ?? []).map((device) => ({ device, notification })),
  );
  for (const batch of chunk(pushes, MAX_CONCURRENT_PUSH_COUNT)) {
    await Promise.all(
      batch.map(({ device, notification }) => sendPush(pushSender, device, notification)),
    );
  }
}
