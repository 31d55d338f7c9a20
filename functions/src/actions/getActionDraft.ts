import type { ActionDraft } from '@sopan/domain/actions/commands';
import { canEditAction } from '@sopan/domain/actions/permissions';
import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { uniqBy } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { listOwnerCandidates, requireAction, requireOwnSubject } from './actionAccess';
import { readSubjectFigure } from './readSubjectFigure';
import { resolveStoredSubject } from './resolveSubject';

async function getEditDraft(context: CommandContext, actionId: string): Promise<ActionDraft> {
  const action = await requireAction(context, actionId, canEditAction);
  const subject = await resolveStoredSubject(context.transaction, context.institution.id, action);
  const candidates = [
    { ...action.owner, relation: 'Owner' },
    ...listOwnerCandidates(context.actor, subject),
  ];
  return {
    subjectLabel: action.subjectLabel,
    figure: action.openingFigure,
    ownerCandidates: uniqBy(candidates, ({ id }) => id),
  };
}

/** What the action form shows: for the action `actionId`, or else for a new one on `subject`. */
export async function getActionDraft(
  context: CommandContext,
  { subject, actionId }: CommandInput<'getActionDraft'>,
): Promise<ActionDraft> {
  if (actionId !== null) return getEditDraft(context, actionId);
  const resolvedSubject = await requireOwnSubject(context, subject);
  return {
    subjectLabel: resolvedSubject.label,
    figure: await readSubjectFigure(context.institution, subject),
    ownerCandidates: listOwnerCandidates(context.actor, resolvedSubject),
  };
}
