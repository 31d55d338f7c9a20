import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { programmeCollection } from '@sopan/domain/institution/types';
import * as outcomeEdits from '@sopan/domain/planning/outcomeEdits';
import { requireRecord } from '@sopan/domain/planning/planEditing';

import type { CommandContext } from '../commands/types';
import { requireDocument } from '../database';
import { readEditablePlan, writePlan } from './planDocuments';

export async function setMappingStrengths(
  context: CommandContext,
  { courseId, cells }: CommandInput<'setMappingStrengths'>,
): Promise<null> {
  const { course, plan } = await readEditablePlan(context, courseId);
  const path = programmeCollection.getDocumentPath(context.institution.id, course.programmeId);
  const { outcomes } = await requireDocument(context.transaction, path, 'programme');
  for (const { poId, strength } of cells) {
    if (strength > 0) requireRecord(outcomes, poId, 'programme outcome');
  }
  writePlan(context, courseId, outcomeEdits.setMappingStrengths(plan, cells));
  return null;
}
