import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { Course } from '@sopan/domain/courses/types';
import { createConflictError } from '@sopan/domain/errors';
import * as assessmentEdits from '@sopan/domain/planning/assessmentEdits';
import { countScoredStudents } from '@sopan/domain/planning/assessmentMarks';
import type { PlanContent } from '@sopan/domain/planning/copyPlan';
import * as itemEdits from '@sopan/domain/planning/itemEdits';
import { requireAssessment, requireRecord } from '@sopan/domain/planning/planEditing';
import { formatCount } from '@sopan/domain/text';

import type { CommandContext } from '../commands/types';
import { deleteMarks, readRecords } from './markDocuments';
import { readEditablePlan, writePlan } from './planDocuments';

interface Deletion {
  course: Course;
  editedPlan: PlanContent;
  itemIds: string[];
  /** Names what is deleted, for the user and the audit log. */
  description: string;
  deletesMarks: boolean;
}

async function commitDeletion(
  context: CommandContext,
  { course, editedPlan, itemIds, description, deletesMarks }: Deletion,
): Promise<null> {
  const records = await readRecords(context, course.id);
  const scoredCount = countScoredStudents(records, itemIds);
  const students = formatCount(scoredCount, 'student');
  if (scoredCount > 0 && !deletesMarks) {
    throw createConflictError(
      `scoredCount=${scoredCount} and deletesMarks=false`,
      `${description} has marks for ${students}. Confirm that they should be deleted too.`,
    );
  }
  deleteMarks(context, course.id, records, itemIds);
  writePlan(context, course.id, editedPlan);
  if (scoredCount > 0) {
    context.recordAudit(
      'courses',
      `Deleted ${description} of ${course.code}, with marks for ${students}`,
    );
  }
  return null;
}

export async function deleteItem(
  context: CommandContext,
  { courseId, assessmentId, itemId, deletesMarks }: CommandInput<'deleteItem'>,
): Promise<null> {
  const { course, plan } = await readEditablePlan(context, courseId);
  const { name, items } = requireAssessment(plan, assessmentId);
  return commitDeletion(context, {
    course,
    editedPlan: itemEdits.deleteItem(plan, assessmentId, itemId),
    itemIds: [itemId],
    description: `${requireRecord(items, itemId, 'question').label} in ${name}`,
    deletesMarks,
  });
}

export async function deleteAssessment(
  context: CommandContext,
  { courseId, assessmentId, deletesMarks }: CommandInput<'deleteAssessment'>,
): Promise<null> {
  const { course, plan } = await readEditablePlan(context, courseId);
  const { name, items } = requireAssessment(plan, assessmentId);
  return commitDeletion(context, {
    course,
    editedPlan: assessmentEdits.deleteAssessment(plan, assessmentId),
    itemIds: items.map(({ id }) => id),
    description: name,
    deletesMarks,
  });
}
