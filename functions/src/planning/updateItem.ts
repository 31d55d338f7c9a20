import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { AssessmentItem } from '@sopan/domain/courses/types';
import { createConflictError } from '@sopan/domain/errors';
import { formatMarks } from '@sopan/domain/numbers';
import type { PlanContent } from '@sopan/domain/planning/copyPlan';
import * as itemEdits from '@sopan/domain/planning/itemEdits';
import { requireAssessment, requireRecord } from '@sopan/domain/planning/planEditing';
import { compareNaturally, formatCount, formatList } from '@sopan/domain/text';

import type { CommandContext } from '../commands/types';
import { readRecords } from './markDocuments';
import { readEditablePlan, readRoster, writePlan } from './planDocuments';

const MAX_NAMED_STUDENT_COUNT = 10;

/** Includes withdrawn students, whose marks count again if they return. */
async function assertNoMarkExceeds(
  context: CommandContext,
  courseId: string,
  { id, maxMarks }: AssessmentItem,
): Promise<void> {
  const [roster, records] = await Promise.all([
    readRoster(context, courseId),
    readRecords(context, courseId),
  ]);
  const descriptions = records.flatMap(({ studentId, cells }) => {
    const marks = cells[id]?.value;
    const student = roster.enrolmentByStudentId[studentId];
    if (!student || typeof marks !== 'number' || marks <= maxMarks) return [];
    const note = student.status === 'withdrawn' ? ', withdrawn' : '';
    return [`${student.name} (${formatMarks(marks)}${note})`];
  });
  if (descriptions.length === 0) return;
  const names = formatList(descriptions.sort(compareNaturally), MAX_NAMED_STUDENT_COUNT);
  throw createConflictError(
    `${descriptions.length} stored marks exceed maxMarks=${maxMarks} for itemId=${id}`,
    `${formatCount(descriptions.length, 'student')} scored more than ${formatMarks(maxMarks)}: ${names}. Change their marks first.`,
    'maxMarks',
  );
}

export async function updateItem(
  context: CommandContext,
  { courseId, assessmentId, original, ...fields }: CommandInput<'updateItem'>,
): Promise<null> {
  const { plan } = await readEditablePlan(context, courseId);
  const editedPlan = itemEdits.updateItem(plan, assessmentId, fields, original);
  const getItem = (source: PlanContent): AssessmentItem =>
    requireRecord(requireAssessment(source, assessmentId).items, original.id, 'question');
  if (getItem(editedPlan).maxMarks < getItem(plan).maxMarks) {
    await assertNoMarkExceeds(context, courseId, getItem(editedPlan));
  }
  writePlan(context, courseId, editedPlan);
  return null;
}
