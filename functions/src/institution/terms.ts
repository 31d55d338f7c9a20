import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { formatDate } from '@sopan/domain/dates';
import { createConflictError } from '@sopan/domain/errors';
import { MAX_OPEN_TERM_COUNT, MAX_TERM_COUNT } from '@sopan/domain/institution/schemas';
import { type Term, termCollection } from '@sopan/domain/institution/types';
import type { JobReference } from '@sopan/domain/jobs/types';

import type { CommandContext } from '../commands/types';
import { requireStaffCourse } from '../courses/courseAccess';
import { createId, getCollection, getReference } from '../database';
import { updateReportStartDates } from '../feedback/updateReportStartDates';
import { startJob } from '../jobs/defineJob';
import { recomputeTermsJob } from '../reports/recomputeTermsJob';
import {
  lockInstitution,
  readOpenTermIds,
  requireOpenTerm,
  requireTerm,
} from './institutionDocuments';

function writeTerm({ transaction, institution }: CommandContext, term: Term): void {
  transaction.set(getReference(termCollection.getDocumentPath(institution.id, term.id)), term);
}

async function assertOpenTermLimit(institutionId: string): Promise<void> {
  const openTermCount = (await readOpenTermIds(institutionId)).length;
  if (openTermCount >= MAX_OPEN_TERM_COUNT) {
    throw createConflictError(
      `openTermCount=${openTermCount} is the maximum`,
      `At most ${MAX_OPEN_TERM_COUNT} terms can be open. Close an earlier one first.`,
    );
  }
}

export async function saveTerm(
  context: CommandContext,
  { termId, name, startDate, endDate }: CommandInput<'saveTerm'>,
): Promise<{ termId: string }> {
  const { transaction, institution } = context;
  if (termId === null) await assertOpenTermLimit(institution.id);
  const storedTerm = termId && (await requireOpenTerm(transaction, institution.id, termId));
  const { docs } = await transaction.get(getCollection(termCollection.getPath(institution.id)));
  const otherTerms = docs.map((document) => document.data()).filter(({ id }) => id !== termId);
  if (otherTerms.some((term) => term.name.toLowerCase() === name.toLowerCase())) {
    throw createConflictError(`term name=${name} is in use`, 'Another term has this name.', 'name');
  }
  if (otherTerms.length >= MAX_TERM_COUNT) {
    throw createConflictError(
      `termCount=${otherTerms.length} is the maximum`,
      `A college can have at most ${MAX_TERM_COUNT} terms.`,
    );
  }
  const id = termId ?? createId();
  if (storedTerm && storedTerm.startDate !== startDate) {
    await updateReportStartDates(transaction, institution.id, { id, startDate });
  }
  writeTerm(context, {
    id,
    name,
    startDate,
    endDate,
    status: 'open',
    frozenSettings: null,
    reopenedCourseIds: [],
  });
  const dates = `${formatDate(startDate)} to ${formatDate(endDate)}`;
  context.recordAudit('settings', `${termId ? 'Changed' : 'Added'} the term ${name}, ${dates}`);
  return { termId: id };
}

export async function closeTerm(
  context: CommandContext,
  { termId }: CommandInput<'closeTerm'>,
): Promise<null> {
  const { id: institutionId, settings } = await lockInstitution(context);
  const term = await requireTerm(context.transaction, institutionId, termId);
  if (term.status === 'closed') return null;
  writeTerm(context, { ...term, status: 'closed', frozenSettings: settings });
  context.recordAudit('locks', `Closed ${term.name}`);
  return null;
}

function assertClosed(term: Term): void {
  if (term.status !== 'closed') {
    throw createConflictError(`termId=${term.id} is open`, `${term.name} is already open.`);
  }
}

export async function reopenTerm(
  context: CommandContext,
  { termId, reason }: CommandInput<'reopenTerm'>,
): Promise<JobReference> {
  const term = await requireTerm(context.transaction, context.institution.id, termId);
  assertClosed(term);
  await assertOpenTermLimit(context.institution.id);
  writeTerm(context, { ...term, status: 'open', frozenSettings: null, reopenedCourseIds: [] });
  context.recordAudit('locks', `Reopened ${term.name}: ${reason}`);
  return startJob(context, recomputeTermsJob, { termIds: [termId], isRebuild: true });
}

export async function reopenCourse(
  context: CommandContext,
  { courseId, reason }: CommandInput<'reopenCourse'>,
): Promise<null> {
  const course = await requireStaffCourse(context, courseId);
  const term = await requireTerm(context.transaction, context.institution.id, course.termId);
  assertClosed(term);
  if (term.reopenedCourseIds.includes(courseId)) return null;
  writeTerm(context, { ...term, reopenedCourseIds: [...term.reopenedCourseIds, courseId] });
  context.recordAudit('locks', `Reopened ${course.code} of ${term.name}: ${reason}`);
  return null;
}

export async function freezeCourse(
  context: CommandContext,
  { courseId }: CommandInput<'freezeCourse'>,
): Promise<null> {
  const course = await requireStaffCourse(context, courseId);
  const term = await requireTerm(context.transaction, context.institution.id, course.termId);
  if (!term.reopenedCourseIds.includes(courseId)) return null;
  const reopenedCourseIds = term.reopenedCourseIds.filter((id) => id !== courseId);
  writeTerm(context, { ...term, reopenedCourseIds });
  context.recordAudit('locks', `Froze ${course.code} of ${term.name} again`);
  return null;
}

export async function recalculateTerm(
  context: CommandContext,
  { termId }: CommandInput<'recalculateTerm'>,
): Promise<JobReference> {
  const term = await requireTerm(context.transaction, context.institution.id, termId);
  context.recordAudit('settings', `Recalculated ${term.name}`);
  return startJob(context, recomputeTermsJob, { termIds: [termId], isRebuild: true });
}
