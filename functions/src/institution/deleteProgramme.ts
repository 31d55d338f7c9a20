import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { courseCollection } from '@sopan/domain/courses/types';
import { feeDueCollection } from '@sopan/domain/fees/types';
import type { DeletionImpact } from '@sopan/domain/institution/deletion';
import { programmeCollection } from '@sopan/domain/institution/types';
import { membershipCollection } from '@sopan/domain/people/types';
import { yearlyFiguresCollection } from '@sopan/domain/ranking/types';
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
import { requireProgramme } from './institutionDocuments';
import { assertDeletable } from './refusals';

export async function previewProgrammeDeletion(
  context: CommandContext,
  { programmeId }: CommandInput<'deleteProgramme'>,
): Promise<DeletionImpact> {
  const programme = await requireProgramme(
    context.transaction,
    context.institution.id,
    programmeId,
  );
  const [courseCount, studentCount, dueCount, figuresCount] = await Promise.all([
    countDependents(context, courseCollection, 'programmeId', programmeId),
    countDependents(context, membershipCollection, 'programmeId', programmeId),
    countDependents(context, feeDueCollection, 'programmeId', programmeId),
    countDependents(context, yearlyFiguresCollection, 'scopeId', programmeId),
  ]);
  return {
    blockers: compact([
      courseCount > 0 && `It has ${formatCount(courseCount, 'course')}. Delete the courses first.`,
      studentCount > 0 &&
        `It has ${formatCount(studentCount, 'student')}, counting any who were removed. Move them to another programme first.`,
      dueCount > 0 && `Its revenue includes ${formatCount(dueCount, 'fee due')}.`,
    ]),
    losses: compact([
      programme.outcomes.length > 0 &&
        `Its ${formatCount(programme.outcomes.length, 'outcome')} will be deleted too.`,
      figuresCount > 0 && 'Its yearly figures will be deleted too.',
      await describeDeletedSurveys(context, 'programmeId', programmeId),
      await describeKeptActions(context, 'programmeId', programmeId),
    ]),
  };
}

export async function deleteProgramme(
  context: CommandContext,
  input: CommandInput<'deleteProgramme'>,
): Promise<null> {
  const { transaction, institution } = context;
  const { id, name } = await requireProgramme(transaction, institution.id, input.programmeId);
  assertDeletable(await previewProgrammeDeletion(context, input), `programmeId=${id}`);
  await deleteSurveys(context, 'programmeId', id);
  transaction.delete(getReference(yearlyFiguresCollection.getDocumentPath(institution.id, id)));
  transaction.delete(getReference(programmeCollection.getDocumentPath(institution.id, id)));
  context.recordAudit('settings', `Deleted the programme ${name}`);
  return null;
}
