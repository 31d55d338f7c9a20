import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { courseCollection } from '@sopan/domain/courses/types';
import type { DeletionImpact } from '@sopan/domain/institution/deletion';
import { termCollection } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import { compact } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { getReference } from '../database';
import {
  countDependents,
  deleteSurveys,
  describeDeletedSurveys,
  describeKeptActions,
} from './dependents';
import { requireTerm } from './institutionDocuments';
import { assertDeletable } from './refusals';

export async function previewTermDeletion(
  context: CommandContext,
  { termId }: CommandInput<'deleteTerm'>,
): Promise<DeletionImpact> {
  await requireTerm(context.transaction, context.institution.id, termId);
  const courseCount = await countDependents(context, courseCollection, 'termId', termId);
  return {
    blockers: compact([
      courseCount > 0 &&
        `It has ${formatCount(courseCount, 'course')}. Delete the courses first, or close the term to keep its results.`,
    ]),
    losses: compact([
      await describeDeletedSurveys(context, 'termId', termId),
      await describeKeptActions(context, 'termId', termId),
    ]),
  };
}

export async function deleteTerm(
  context: CommandContext,
  input: CommandInput<'deleteTerm'>,
): Promise<null> {
  const { transaction, institution } = context;
  const { id, name } = await requireTerm(transaction, institution.id, input.termId);
  assertDeletable(await previewTermDeletion(context, input), `termId=${id}`);
  await deleteSurveys(context, 'termId', id);
  transaction.delete(getReference(termCollection.getDocumentPath(institution.id, id)));
  context.recordAudit('settings', `Deleted the term ${name}`);
  return null;
}
