import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createConflictError } from '@sopan/domain/errors';
import type { FileLink } from '@sopan/domain/files/types';
import {
  buildInternalMarksRows,
  computeInternalMarks,
} from '@sopan/domain/marksTransfer/internalMarks';
import { buildMarksSheetRows } from '@sopan/domain/marksTransfer/marksSheet';
import { requireAssessment } from '@sopan/domain/planning/planEditing';

import type { CommandContext } from '../commands/types';
import { requireStaffCourse } from '../courses/courseAccess';
import { publishTable } from '../files/fileLinks';
import { readRecords } from '../planning/markDocuments';
import { readPlan, readRoster } from '../planning/planDocuments';

export async function exportMarksSheet(
  context: CommandContext,
  { courseId, assessmentId, includesMarks, format }: CommandInput<'exportMarksSheet'>,
): Promise<FileLink> {
  const course = await requireStaffCourse(context, courseId);
  const [plan, roster, records] = await Promise.all([
    readPlan(context, courseId),
    readRoster(context, courseId),
    includesMarks ? readRecords(context, courseId) : [],
  ]);
  const assessment = requireAssessment(plan, assessmentId);
  const table = {
    name: `${course.code} ${assessment.name} ${includesMarks ? 'marks' : 'template'}`,
    rows: buildMarksSheetRows({ assessment, outcomes: plan.outcomes, roster, records }),
  };
  return publishTable(context.dependencies, context.institution.id, table, format);
}

export async function exportInternalMarks(
  context: CommandContext,
  { courseId, format, ...scale }: CommandInput<'exportInternalMarks'>,
): Promise<FileLink> {
  const course = await requireStaffCourse(context, courseId);
  const [plan, roster, records] = await Promise.all([
    readPlan(context, courseId),
    readRoster(context, courseId),
    readRecords(context, courseId),
  ]);
  const { settings } = context.institution;
  const internalMarks = computeInternalMarks({ course, plan, settings, roster, records });
  if (internalMarks.includedAssessments.length === 0) {
    throw createConflictError(
      `courseId=${courseId} has no scored internal assessment`,
      'No internal assessment with a weight has marks yet.',
    );
  }
  const table = {
    name: `${course.code} internal marks`,
    rows: buildInternalMarksRows(internalMarks, scale),
  };
  return publishTable(context.dependencies, context.institution.id, table, format);
}
