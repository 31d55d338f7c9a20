import { canSetActionStatus } from '@sopan/domain/actions/permissions';
import { type ActionStatus, UNFINISHED_STATUSES } from '@sopan/domain/actions/types';
import type { CommandInput } from '@sopan/domain/commands/commandTable';

import type { CommandContext } from '../commands/types';
import { requireAction } from './actionAccess';
import { writeAction } from './writeAction';

const NOTIFICATION_TITLES: Record<ActionStatus, string> = {
  open: 'An action was reopened',
  inProgress: 'An action is in progress',
  done: 'An action is done',
  dropped: 'An action was dropped',
};

export async function setActionStatus(
  context: CommandContext,
  { actionId, status }: CommandInput<'setActionStatus'>,
): Promise<null> {
  const previous = await requireAction(context, actionId, canSetActionStatus);
  if (previous.status === status) return null;
  const closedAt = UNFINISHED_STATUSES.includes(status) ? null : context.now;
  writeAction(
    context,
    { previous, next: { ...previous, status, closedAt } },
    NOTIFICATION_TITLES[status],
  );
  return null;
}
