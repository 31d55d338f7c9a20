import { canEditAction } from '@sopan/domain/actions/permissions';
import type { Action } from '@sopan/domain/actions/types';
import type { CommandInput } from '@sopan/domain/commands/commandTable';

import type { CommandContext } from '../commands/types';
import { assertDueDateAhead, requireAction, requireOwner } from './actionAccess';
import { resolveStoredSubject } from './resolveSubject';
import { getViewerIds, writeAction } from './writeAction';

async function reassignAction(
  context: CommandContext,
  action: Action,
  ownerId: string,
): Promise<Action> {
  const subject = await resolveStoredSubject(context.transaction, context.institution.id, action);
  const reassignedAction = { ...action, owner: await requireOwner(context, subject, ownerId) };
  return {
    ...reassignedAction,
    viewerMembershipIds: getViewerIds(reassignedAction, subject.viewerIds),
  };
}

export async function updateAction(
  context: CommandContext,
  { actionId, ownerId, title, description, dueDate }: CommandInput<'updateAction'>,
): Promise<null> {
  const previous = await requireAction(context, actionId, canEditAction);
  if (dueDate !== previous.dueDate) assertDueDateAhead(context, dueDate);
  const assigned =
    ownerId === previous.owner.id ? previous : await reassignAction(context, previous, ownerId);
  const next = { ...assigned, title, description, dueDate };
  writeAction(context, { previous, next }, 'An action was changed');
  return null;
}
