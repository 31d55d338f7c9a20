import {
  MAX_SURVEYS_PER_PROGRAMME,
  outcomeSurveyCollection,
  SURVEY_KIND_LABELS,
} from '@sopan/domain/accreditation/types';
import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createConflictError } from '@sopan/domain/errors';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference, requireDocument } from '../database';
import { requireProgramme, requireTerm } from '../institution/institutionDocuments';

async function assertRoomForSurvey(
  { transaction, institution }: CommandContext,
  programmeId: string,
): Promise<void> {
  const surveys = getCollection(outcomeSurveyCollection.getPath(institution.id));
  const snapshot = await transaction.get(surveys.where('programmeId', '==', programmeId).count());
  if (snapshot.data().count >= MAX_SURVEYS_PER_PROGRAMME) {
    throw createConflictError(
      `programmeId=${programmeId} has surveyCount=${MAX_SURVEYS_PER_PROGRAMME}`,
      `A programme keeps at most ${MAX_SURVEYS_PER_PROGRAMME} surveys. Delete an old one first.`,
    );
  }
}

export async function saveSurvey(
  context: CommandContext,
  { surveyId, averageByPoId, ...fields }: CommandInput<'saveSurvey'>,
): Promise<{ surveyId: string }> {
  const { transaction, institution, now } = context;
  const id = surveyId ?? createId();
  const path = outcomeSurveyCollection.getDocumentPath(institution.id, id);
  const programme = await requireProgramme(transaction, institution.id, fields.programmeId);
  await requireTerm(transaction, institution.id, fields.termId);
  const storedSurvey = surveyId ? await requireDocument(transaction, path, 'survey') : null;
  if (storedSurvey?.programmeId !== programme.id) await assertRoomForSurvey(context, programme.id);

  const averages = programme.outcomes.flatMap(({ id: poId }) => {
    const average = averageByPoId[poId];
    return typeof average === 'number' ? [[poId, average] as const] : [];
  });
  if (averages.length === 0) {
    throw createConflictError(
      `averageByPoId has no outcome of programmeId=${programme.id}`,
      'Enter the average for at least one outcome.',
    );
  }
  transaction.set(getReference(path), {
    ...fields,
    id,
    averageByPoId: Object.fromEntries(averages),
    createdAt: storedSurvey?.createdAt ?? now,
  });
  const surveyName = SURVEY_KIND_LABELS[fields.kind].toLowerCase();
  context.recordAudit('settings', `Saved an ${surveyName} of ${programme.name}`);
  return { surveyId: id };
}

export async function deleteSurvey(
  { transaction, institution, recordAudit }: CommandContext,
  { surveyId }: CommandInput<'deleteSurvey'>,
): Promise<null> {
  const path = outcomeSurveyCollection.getDocumentPath(institution.id, surveyId);
  const { kind } = await requireDocument(transaction, path, 'survey');
  transaction.delete(getReference(path));
  recordAudit('settings', `Deleted an ${SURVEY_KIND_LABELS[kind].toLowerCase()}`);
  return null;
}
