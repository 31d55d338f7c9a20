import {
  type NotificationEvent,
  notificationEventCollection,
} from '@sopan/domain/notifications/events';

import { getReference, type Writer } from '../database';
import { getDigest } from '../hashing';

/** Queues a notification in the caller's commit. A repeat has the same id and delivers nothing. */
export function writeNotificationEvent(
  writer: Writer,
  institutionId: string,
  event: NotificationEvent,
): void {
  if (event.recipients.length === 0) return;
  const eventId = getDigest([event.deduplicationKey, event.recipients]);
  writer.set(
    getReference(notificationEventCollection.getDocumentPath(institutionId, eventId)),
    event,
  );
}
