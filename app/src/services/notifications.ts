import {
  type UserNotification,
  userNotificationCollection,
} from '@sopan/domain/notifications/types';
import { withTimeout } from 'es-toolkit';
import { doc, type Firestore, writeBatch } from 'firebase/firestore';

import {
  type CountDescriptor,
  describeCount,
  describeQuery,
  type QueryDescriptor,
} from './reads/descriptors';
import { fetchRead } from './reads/firestoreReads';

const PAGE_SIZE = 30;
const WRITE_BATCH_SIZE = 400;
/** Without a connection, a Firestore write stays pending instead of failing. */
const WRITE_TIMEOUT_MS = 15_000;

/** Newest first. */
export function describeNotifications(userId: string): QueryDescriptor<UserNotification> {
  return describeQuery(userNotificationCollection.getPath(userId), {
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
}

/** Newest first. */
export function describeUnreadNotifications(
  userId: string,
  limit: number,
): QueryDescriptor<UserNotification> {
  return { ...describeNotifications(userId), where: [['isRead', '==', false]], limit };
}

export function describeUnreadCount(userId: string, maxCreatedAt: number): CountDescriptor {
  return describeCount(userNotificationCollection.getPath(userId), [
    ['isRead', '==', false],
    ['createdAt', '<=', maxCreatedAt],
  ]);
}

export function markNotificationsRead(
  firestore: Firestore,
  userId: string,
  notificationIds: string[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const id of notificationIds) {
    const path = userNotificationCollection.getDocumentPath(userId, id);
    batch.update(doc(firestore, path), { isRead: true });
  }
  return batch.commit();
}

export async function markAllNotificationsRead(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  let unreadIds: string[];
  do {
    const unread = await fetchRead(
      firestore,
      describeUnreadNotifications(userId, WRITE_BATCH_SIZE),
    );
    unreadIds = unread.map(({ id }) => id);
    await withTimeout(() => markNotificationsRead(firestore, userId, unreadIds), WRITE_TIMEOUT_MS);
  } while (unreadIds.length === WRITE_BATCH_SIZE);
}
