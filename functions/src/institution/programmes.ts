import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { courseCollection } from '@sopan/domain/courses/types';
import { createNotFoundError, createConflictError } from '@sopan/domain/errors';
import { buildNbaOutcomes } from '@sopan/domain/institution/nbaOutcomes';
import { sortOutcomes } from '@sopan/domain/institution/programmeOutcomes';
import {
  MAX_PROGRAMME_COUNT,
  MAX_PROGRAMME_OUTCOME_COUNT,
} from '@sopan/domain/institution/schemas';
import { type Programme, programmeCollection } from '@sopan/domain/institution/types';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference } from '../database';
import { requestRecompute } from '../reports/requestRecompute';
import { readOpenTermIds, requireProgramme } from './institutionDocuments';

/** Reports copy a programme's name and outcomes, so its courses in open terms are recomputed. */
export async function writeProgramme(
  { transaction, institution }: CommandContext,
  programme: Programme,
): Promise<void> {
  if (programme.outcomes.length > MAX_PROGRAMME_OUTCOME_COUNT) {
    throw createConflictError(
      `outcomeCount=${programme.outcomes.length} exceeds ${MAX_PROGRAMME_OUTCOME_COUNT}`,
      `A programme can have at most ${MAX_PROGRAMME_OUTCOME_COUNT} outcomes.`,
    );
  }
  const courses = getCollection(courseCollection.getPath(institution.id));
  for (const termId of await readOpenTermIds(institution.id)) {
    const query = courses.where('termId', '==', termId).where('programmeId', '==', programme.id);
    const { docs } = await query.select().get();
    for (const { id } of docs) requestRecompute(transaction, institution.id, id);
  }
  const path = programmeCollection.getDocumentPath(institution.id, programme.id);
  transaction.set(getReference(path), { ...programme, outcomes: sortOutcomes(programme.outcomes) });
}

export async function saveProgramme(
  context: CommandContext,
  { programmeId, name, code, outcomeSet }: CommandInput<'saveProgramme'>,
): Promise<{ programmeId: string }> {
  const { transaction, institution } = context;
  const { docs } = await transaction.get(
    getCollection(programmeCollection.getPath(institution.id)),
  );
  const programmes = docs.map((document) => document.data());
  const storedProgramme = programmes.find(({ id }) => id === programmeId);
  if (programmeId !== null && !storedProgramme) {
    throw createNotFoundError('programme', `programmeId=${programmeId}`);
  }
  const otherProgrammes = programmes.filter(({ id }) => id !== programmeId);
  if (otherProgrammes.some((programme) => programme.name.toLowerCase() === name.toLowerCase())) {
    throw createConflictError(
      `programme name=${name} is in use`,
      'Another programme has this name.',
      'name',
    );
  }
  if (otherProgrammes.some((programme) => programme.code === code)) {
    throw createConflictError(
      `programme code=${code} is in use`,
      'Another programme has this code.',
      'code',
    );
  }
  if (otherProgrammes.length >= MAX_PROGRAMME_COUNT) {
    throw createConflictError(
      `programmeCount=${otherProgrammes.length} is the maximum`,
      `A college can have at most ${MAX_PROGRAMME_COUNT} programmes.`,
    );
  }
  const id = programmeId ?? createId();
  const outcomes =
    storedProgramme?.outcomes ??
    (outcomeSet === 'none' ? [] : buildNbaOutcomes(outcomeSet, createId));
  await writeProgramme(context, { id, name, code, outcomes });
  context.recordAudit(
    'settings',
    `${programmeId ? 'Changed' : 'Added'} the programme ${name} (${code})`,
  );
  return { programmeId: id };
}

export async function saveProgrammeOutcome(
  context: CommandContext,
  { programmeId, outcomeId, ...fields }: CommandInput<'saveProgrammeOutcome'>,
): Promise<{ outcomeId: string }> {
  const programme = await requireProgramme(
    context.transaction,
    context.institution.id,
    programmeId,
  );
  const otherOutcomes = programme.outcomes.filter(({ id }) => id !== outcomeId);
  if (outcomeId !== null && otherOutcomes.length === programme.outcomes.length) {
    throw createNotFoundError('outcome', `outcomeId=${outcomeId}`);
  }
  if (otherOutcomes.some(({ code }) => code === fields.code)) {
    throw createConflictError(
      `outcome code=${fields.code} is in use`,
      `This programme already has ${fields.code}.`,
      'code',
    );
  }
  const id = outcomeId ?? createId();
  await writeProgramme(context, { ...programme, outcomes: [...otherOutcomes, { id, ...fields }] });
  context.recordAudit(
    'settings',
    `${outcomeId ? 'Changed' : 'Added'} ${fields.code} of ${programme.code}, with target ${fields.target.toFixed(2)}`,
  );
  return { outcomeId: id };
}

export async function addNbaOutcomes(
  context: CommandContext,
  { programmeId, outcomeSet }: CommandInput<'addNbaOutcomes'>,
): Promise<null> {
  const programme = await requireProgramme(
    context.transaction,
    context.institution.id,
    programmeId,
  );
  const nbaOutcomes = buildNbaOutcomes(outcomeSet, createId);
  const nbaCodes = nbaOutcomes.map(({ code }) => code);
  if (programme.outcomes.some(({ kind, code }) => kind === 'po' || nbaCodes.includes(code))) {
    throw createConflictError(
      `programmeId=${programmeId} already has POs`,
      "This programme already has POs. Delete them to start from NBA's list.",
    );
  }
  await writeProgramme(context, {
    ...programme,
    outcomes: [...nbaOutcomes, ...programme.outcomes],
  });
  context.recordAudit('settings', `Added NBA's ${nbaOutcomes.length} POs to ${programme.code}`);
  return null;
}
