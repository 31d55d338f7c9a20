import { type Action, actionCollection, actionTallyCollection } from '@sopan/domain/actions/types';
import { buildLinkPath } from '@sopan/domain/links';
import { uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { createId, getReference } from '../database';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';

export function getViewerIds(
  { owner, createdBy }: Pick<Action, 'owner' | 'createdBy'>,
  subjectViewerIds: string[],
): string[] {
  return uniq([owner.id, createdBy.id, ...subjectViewerIds]);
}

function addToTally(
  context: CommandContext,
  { termId, owner, status }: Action,
  count: number,
): void {
  if (termId === null) return;
  context.transaction.set(
    getReference(actionTallyCollection.getDocumentPath(context.institution.id, termId)),
    { countsByOwnerId: { [owner.id]: { [status]: FieldValue.increment(count) } } },
    { merge: true },
  );
}

/** Stores an action, keeps the tally in step, and tells every viewer other than the caller. */
export function writeAction(
  context: CommandContext,
  { previous, next }: { previous: Action | null; next: Action },
  notificationTitle: string,
): void {
  const { transaction, institution, actor, now } = context;
  transaction.set(getReference(actionCollection.getDocumentPath(institution.id, next.id)), next);
  if (previous?.owner.id !== next.owner.id || previous.status !== next.status) {
    if (previous) addToTally(context, previous, -1);
    addToTally(context, next, 1);
  }

  const linkPath = buildLinkPath('ActionDetail', { actionId: next.id });
  writeNotificationEvent(transaction, institution.id, {
    deduplicationKey: `action_${createId()}`,
    kind: 'action',
    moduleName: 'actions',
    title: notificationTitle,
    body: `${actor.name} · ${next.title}`,
    recipients: next.viewerMembershipIds
      .filter((membershipId) => membershipId !== actor.id)
      .map((membershipId) => ({ membershipId, linkPath })),
    includesParents: false,
    createdAt: now,
  });
}
