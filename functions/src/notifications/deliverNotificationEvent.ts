import { institutionCollection } from '@sopan/domain/institution/types';
import type { NotificationEvent } from '@sopan/domain/notifications/events';
import { userNotificationCollection } from '@sopan/domain/notifications/types';
import type { Membership } from '@sopan/domain/people/types';
import { compact, keyBy, uniqBy } from 'es-toolkit';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { readCurrentMembers } from '../access/readCurrentMembers';
import { getReference, readDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { getDigest } from '../hashing';
import { type Delivery, sendPushes } from './sendPushes';

async function buildDeliveries(
  institutionId: string,
  event: NotificationEvent,
): Promise<Delivery[]> {
  const recipientIds = event.recipients.map(({ membershipId }) => membershipId);
  const members = await readCurrentMembers(institutionId, recipientIds);
  const getParentIds = (member: Membership): string[] =>
    event.includesParents ? member.parentIds : [];
  const parents = await readCurrentMembers(institutionId, members.flatMap(getParentIds));
  const memberById = keyBy([...members, ...parents], ({ id }) => id);

  const deliveries = event.recipients.flatMap(({ membershipId, linkPath }) => {
    const recipient = memberById[membershipId];
    if (!recipient) return [];
    const readers = compact([recipient, ...getParentIds(recipient).map((id) => memberById[id])]);
    // Someone who has never signed in gets nothing: their first Home shows the current state.
    return readers.flatMap((reader): Delivery[] => {
      if (reader.userId === null) return [];
      const notification = {
        id: getDigest([institutionId, reader.id, event.deduplicationKey, linkPath]),
        institutionId,
        membershipId: reader.id,
        kind: event.kind,
        title: event.title,
        body: event.body,
        studentName: reader === recipient ? null : recipient.name,
        linkPath,
        isRead: false,
        createdAt: event.createdAt,
      };
      return [{ userId: reader.userId, notification }];
    });
  });
  return uniqBy(deliveries, ({ notification }) => notification.id);
}

/** A create fails on an existing id, which finds the repeats without a read or a race. */
async function createNotifications(
  deliveries: Delivery[],
): Promise<{ newDeliveries: Delivery[]; errors: unknown[] }> {
  const writer = getFirestore().bulkWriter();
  const pendingOutcomes = Promise.allSettled(
    deliveries.map(({ userId, notification }) => {
      const path = userNotificationCollection.getDocumentPath(userId, notification.id);
      return writer.create(getReference(path), notification);
    }),
  );
  await writer.close();
  const outcomes = await pendingOutcomes;
  return {
    newDeliveries: deliveries.filter((_, index) => outcomes[index]?.status === 'fulfilled'),
    errors: outcomes
      .flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []))
      .filter(({ code }) => code !== GrpcStatus.ALREADY_EXISTS),
  };
}

/** Safe to repeat and to run concurrently: only the run that creates a notification pushes it. */
export async function deliverNotificationEvent(
  { pushSender }: Dependencies,
  institutionId: string,
  event: NotificationEvent,
): Promise<void> {
  if (event.moduleName) {
    const institutionPath = institutionCollection.getDocumentPath(institutionId);
    const institution = await readDocument(getFirestore(), institutionPath);
    if (!institution?.enabledModules.includes(event.moduleName)) return;
  }
  const deliveries = await buildDeliveries(institutionId, event);
  const { newDeliveries, errors } = await createNotifications(deliveries);
  await sendPushes(pushSender, newDeliveries);
  if (errors.length > 0) {
    throw new AggregateError(errors, `deduplicationKey=${event.deduplicationKey} partly failed`);
  }
}
