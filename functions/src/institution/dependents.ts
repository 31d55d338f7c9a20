import { outcomeSurveyCollection } from '@sopan/domain/accreditation/types';
import { actionCollection } from '@sopan/domain/actions/types';
import type { CollectionDefinition } from '@sopan/domain/paths';
import { formatCount } from '@sopan/domain/text';

import type { CommandContext } from '../commands/types';
import { getCollection } from '../database';

/** Actions outlive their subject, because their comments and history are evidence too. */
export async function describeKeptActions(
  context: CommandContext,
  fieldName: 'termId' | 'programmeId' | 'subject.courseId' | 'subject.poId',
  id: string,
): Promise<string | null> {
  const actionCount = await countDependents(context, actionCollection, fieldName, id);
  return actionCount > 0
    ? `${formatCount(actionCount, 'action')} about it will stay in Actions, without current figures.`
    : null;
}

/** Counts the documents of `collection` whose `fieldName` refers to `id`. */
export async function countDependents<Data>(
  { transaction, institution }: CommandContext,
  collection: CollectionDefinition<Data, [institutionId: string]>,
  fieldName: (keyof Data & string) | `${keyof Data & string}.${string}`,
  id: string,
): Promise<number> {
  const query = getCollection(collection.getPath(institution.id)).where(fieldName, '==', id);
  return (await transaction.get(query.count())).data().count;
}

export async function describeDeletedSurveys(
  context: CommandContext,
  fieldName: 'termId' | 'programmeId',
  id: string,
): Promise<string | null> {
  const surveyCount = await countDependents(context, outcomeSurveyCollection, fieldName, id);
  return surveyCount > 0
    ? `Its ${formatCount(surveyCount, 'accreditation survey')} will be deleted too.`
    : null;
}

/** It reads, then writes. */
export async function deleteSurveys(
  { transaction, institution }: CommandContext,
  fieldName: 'termId' | 'programmeId',
  id: string,
): Promise<void> {
  const surveys = getCollection(outcomeSurveyCollection.getPath(institution.id));
  const { docs } = await transaction.get(surveys.where(fieldName, '==', id).select());
  for (const { ref } of docs) transaction.delete(ref);
}
