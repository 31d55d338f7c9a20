import {
  type Device,
  deviceCollection,
  type UserNotification,
  userNotificationCollection,
} from '@sopan/domain/notifications/types';
import type { NotificationEvent } from '@sopan/domain/notifications/events';
import { createId } from '@sopan/functions/database';
import { writeNotificationEvent } from '@sopan/functions/notifications/writeNotificationEvent';
import { getFirestore } from 'firebase-admin/firestore';

import { readStoredDocuments, writeStoredDocument } from './database';
import { waitUntil } from './waitUntil';

interface User {
  userId: string;
}

export function buildNotificationEvent(
  members: { id: string }[],
  { linkPath = 'notices/n1', ...fields }: Partial<NotificationEvent> & { linkPath?: string } = {},
): NotificationEvent {
  return {
    deduplicationKey: createId(),
    kind: 'marks',
    moduleName: null,
    title: 'New marks are in',
    body: 'Midterm: 14 of 20',
    recipients: members.map(({ id }) => ({ membershipId: id, linkPath })),
    includesParents: false,
    createdAt: Date.now(),
    ...fields,
  };
}

/** Commits the event, which starts the delivery trigger. */
export async function commitNotificationEvent(
  institutionId: string,
  event: NotificationEvent,
): Promise<void> {
  const batch = getFirestore().batch();
  writeNotificationEvent(batch, institutionId, event);
  await batch.commit();
}

export function readNotifications({ userId }: User): Promise<UserNotification[]> {
  return readStoredDocuments(userNotificationCollection.getPath(userId));
}

export function waitForNotifications(user: User, minCount = 1): Promise<UserNotification[]> {
  return waitUntil(async () => {
    const notifications = await readNotifications(user);
    return notifications.length >= minCount && notifications;
  });
}

export function readDevices({ userId }: User): Promise<Device[]> {
  return readStoredDocuments(deviceCollection.getPath(userId));
}

export async function createDevice(
  { userId }: User,
  fields: Partial<Device> = {},
): Promise<Device> {
  const device: Device = {
    userId,
    platform: 'android',
    token: createId(),
    isEnabled: true,
    registeredAt: Date.now(),
    ...fields,
  };
  await writeStoredDocument(deviceCollection.getDocumentPath(userId, device.token), device);
  return device;
}
