import type { CommandInput, CommandResult } from '@sopan/domain/commands/commandTable';
import { createConflictError } from '@sopan/domain/errors';
import { getEntryProgress } from '@sopan/domain/planning/assessmentMarks';
import {
  requireAssessment,
  requireUnlockedAssessment,
  upsertAssessment,
} from '@sopan/domain/planning/planEditing';
import { formatCount } from '@sopan/domain/text';

import type { CommandContext } from '../commands/types';
import { readRecords, writeMarks } from './markDocuments';
import { readEditablePlan, readRoster, writePlan } from './planDocuments';

export async function lockAssessment(
  context: CommandContext,
  { courseId, assessmentId, fillsBlanks }: CommandInput<'lockAssessment'>,
): Promise<CommandResult<'lockAssessment'>> {
  const { course, plan } = await readEditablePlan(context, courseId);
  const assessment = requireUnlockedAssessment(plan, assessmentId);
  const [roster, records] = await Promise.all([
    readRoster(context, courseId),
    readRecords(context, courseId),
  ]);
  const { enteredCount, partialRows } = getEntryProgress(assessment, roster, records);
  if (enteredCount + partialRows.length === 0) {
    throw createConflictError(
      `assessmentId=${assessmentId} has no marks`,
      `${assessment.name} has no marks yet. Lock it when they are final.`,
    );
  }
  const zeroMarks = partialRows.map(({ student, blankItemIds }) => ({
    studentId: student.studentId,
    valueByItemId: new Map(blankItemIds.map((itemId) => [itemId, 0])),
  }));
  const filledCellCount = fillsBlanks ? writeMarks(context, courseId, records, zeroMarks) : 0;
  writePlan(context, courseId, upsertAssessment(plan, { ...assessment, isLocked: true }));
  const note =
    filledCellCount > 0 ? `, filling ${formatCount(filledCellCount, 'blank')} with 0` : '';
  context.recordAudit('locks', `Locked ${assessment.name} of ${course.code}${note}`);
  return { filledCellCount };
}

export async function reopenAssessment(
  context: CommandContext,
  { courseId, assessmentId, reason }: CommandInput<'reopenAssessment'>,
): Promise<null> {
  const { course, plan } = await readEditablePlan(context, courseId);
  const assessment = requireAssessment(plan, assessmentId);
  if (!assessment.isLocked) {
    throw createConflictError(
      `assessmentId=${assessmentId} is not locked`,
      `${assessment.name} is already open.`,
    );
  }
  writePlan(context, courseId, upsertAssessment(plan, { ...assessment, isLocked: false }));
  context.recordAudit('locks', `Reopened ${assessment.name} of ${course.code}: ${reason}`);
  return null;
}
