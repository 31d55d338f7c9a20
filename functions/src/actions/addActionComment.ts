import { canViewAction } from '@sopan/domain/actions/permissions';
import { actionCommentCollection } from '@sopan/domain/actions/types';
import type { CommandInput } from '@sopan/domain/commands/commandTable';

import type { CommandContext } from '../commands/types';
import { createId, getReference } from '../database';
import { requireAction } from './actionAccess';
import { writeAction } from './writeAction';

export async function addActionComment(
  context: CommandContext,
  { actionId, body }: CommandInput<'addActionComment'>,
): Promise<null> {
  const { transaction, institution, actor, now } = context;
  const previous = await requireAction(context, actionId, canViewAction);
  const id = createId();
  transaction.create(
    getReference(actionCommentCollection.getDocumentPath(institution.id, actionId, id)),
    {
      id,
      author: { id: actor.id, name: actor.name },
      body,
      createdAt: now,
    },
  );
  const next = { ...previous, commentCount: previous.commentCount + 1 };
  writeAction(context, { previous, next }, 'New comment on an action');
  return null;
}
