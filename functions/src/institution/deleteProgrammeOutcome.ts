import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  courseCollection,
  type CoursePlan,
  coursePlanCollection,
} from '@sopan/domain/courses/types';
import { createNotFoundError } from '@sopan/domain/errors';
import type { DeletionImpact } from '@sopan/domain/institution/deletion';
import type { Programme, ProgrammeOutcome } from '@sopan/domain/institution/types';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact, omit, partition, uniq } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { writeCoursePlan } from '../courses/courseDocuments';
import { getCollection, readDocuments } from '../database';
import { describeKeptActions } from './dependents';
import { readOpenTermIds, requireProgramme } from './institutionDocuments';
import { writeProgramme } from './programmes';
import { assertDeletable } from './refusals';

type OutcomeIds = CommandInput<'deleteProgrammeOutcome'>;

interface OutcomeUsage {
  programme: Programme;
  outcome: ProgrammeOutcome;
  mappedPlans: CoursePlan[];
  impact: DeletionImpact;
}

async function readOutcomeUsage(
  context: CommandContext,
  { programmeId, outcomeId }: OutcomeIds,
): Promise<OutcomeUsage> {
  const { transaction, institution } = context;
  const programme = await requireProgramme(transaction, institution.id, programmeId);
  const outcome = programme.outcomes.find(({ id }) => id === outcomeId);
  if (!outcome) throw createNotFoundError('outcome', `outcomeId=${outcomeId}`);

  const { docs } = await transaction.get(
    getCollection(courseCollection.getPath(institution.id)).where('programmeId', '==', programmeId),
  );
  const planPaths = docs.map(({ id }) => coursePlanCollection.getDocumentPath(institution.id, id));
  const mappedPlans = compact(await readDocuments(transaction, planPaths)).filter(({ outcomes }) =>
    outcomes.some(({ strengthByPoId }) => outcomeId in strengthByPoId),
  );
  const mappedCourseIds = new Set(mappedPlans.map(({ courseId }) => courseId));
  const openTermIds = await readOpenTermIds(institution.id);
  const [openCourses, closedCourses] = partition(
    docs.map((document) => document.data()).filter(({ id }) => mappedCourseIds.has(id)),
    ({ termId }) => openTermIds.includes(termId),
  );
  const formatCourses = (courses: { code: string }[]): string =>
    `${formatCount(courses.length, 'course')} (${formatList(uniq(courses.map(({ code }) => code)))})`;
  const impact = {
    blockers: compact([
      closedCourses.length > 0 &&
        `Closed terms have results for ${outcome.code} from ${formatCourses(closedCourses)}. For a new set of outcomes, add a new programme.`,
    ]),
    losses: compact([
      openCourses.length > 0 &&
        `Its CO mappings in ${formatCourses(openCourses)} are removed. No marks are lost.`,
      await describeKeptActions(context, 'subject.poId', outcomeId),
    ]),
  };
  return { programme, outcome, mappedPlans, impact };
}

export async function previewProgrammeOutcomeDeletion(
  context: CommandContext,
  input: OutcomeIds,
): Promise<DeletionImpact> {
  return (await readOutcomeUsage(context, input)).impact;
}

export async function deleteProgrammeOutcome(
  context: CommandContext,
  input: OutcomeIds,
): Promise<null> {
  const { programme, outcome, mappedPlans, impact } = await readOutcomeUsage(context, input);
  assertDeletable(impact, `outcomeId=${outcome.id}`);
  for (const plan of mappedPlans) {
    const outcomes = plan.outcomes.map((courseOutcome) => ({
      ...courseOutcome,
      strengthByPoId: omit(courseOutcome.strengthByPoId, [outcome.id]),
    }));
    writeCoursePlan(context.transaction, context.institution.id, { ...plan, outcomes });
  }
  const outcomes = programme.outcomes.filter(({ id }) => id !== outcome.id);
  await writeProgramme(context, { ...programme, outcomes });
  context.recordAudit('settings', `Deleted ${outcome.code} of ${programme.code}`);
  return null;
}
