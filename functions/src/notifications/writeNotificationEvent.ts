import {
  type NotificationEvent,
  notificationEventCollection,
} from '@sopan/domain/notifications/events';
import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { getReference, type Writer } from '../database';
import { getDigest } from '../hashing';

/** Bounds the work of one delivery, and keeps an event far below a trigger's 512 KB. */
export const MAX_RECIPIENTS_PER_EVENT = 500;

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Queues a notification in the caller's commit. A repeat has the same id and delivers nothing. */
export function writeNotificationEvent(
  writer: Writer,
  institutionId: string,
  event: NotificationEvent,
): void {
  for (const recipients of chunk(event.recipients, MAX_RECIPIENTS_PER_EVENT)) {
    const eventId = getDigest([event.deduplicationKey, recipients]);
    writer.set(getReference(notificationEventCollection.getDocumentPath(institutionId, eventId)), {
      ...event,
      recipients,
      // The field of the collection's TTL policy.
      expiresAt: Timestamp.fromMillis(event.createdAt + RETENTION_MS),
    });
  }
}
