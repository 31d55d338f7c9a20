import { canViewAction } from '@sopan/domain/actions/permissions';
import type { ActionFigure } from '@sopan/domain/actions/types';
import type { CommandInput } from '@sopan/domain/commands/commandTable';

import type { CommandContext } from '../commands/types';
import { requireAction } from './actionAccess';
import { readSubjectFigure } from './readSubjectFigure';

export async function getActionFigure(
  context: CommandContext,
  { actionId }: CommandInput<'getActionFigure'>,
): Promise<ActionFigure | null> {
  const { subject } = await requireAction(context, actionId, canViewAction);
  return readSubjectFigure(context.institution, subject);
}
