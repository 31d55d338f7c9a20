import type { CommandInput, CommandResult } from '@sopan/domain/commands/commandTable';
import type { AssessmentItem, CourseRoster } from '@sopan/domain/courses/types';
import { createConflictError } from '@sopan/domain/errors';
import { formatMarks } from '@sopan/domain/numbers';
import type { PlanContent } from '@sopan/domain/planning/copyPlan';
import { addItems, saveChoiceGroup } from '@sopan/domain/planning/itemEdits';
import { normalizeItemLabel } from '@sopan/domain/planning/itemLabels';
import { requireUnlockedAssessment } from '@sopan/domain/planning/planEditing';
import type { MarkValue } from '@sopan/domain/records/types';
import { formatCount } from '@sopan/domain/text';
import { uniqBy } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { createId } from '../database';
import { readRecords, type StudentMarks, writeMarks } from '../planning/markDocuments';
import { readEditablePlan, readRoster, writePlan } from '../planning/planDocuments';
import { requestRecompute } from '../reports/requestRecompute';

type ImportInput = CommandInput<'importMarks'>;

const STALE_PREVIEW_ADVICE = 'Nothing was imported. Check the preview and try again.';

function createItems(
  plan: PlanContent,
  { assessmentId, newItems, eitherOrPairs }: ImportInput,
): PlanContent {
  const items = newItems.map((item) => ({ ...item, id: createId() }));
  let editedPlan = addItems(plan, assessmentId, items);
  for (const pair of eitherOrPairs) {
    const questions = pair.map((indexes) => ({
      itemIds: indexes.map((index) => items[index]?.id ?? ''),
    }));
    const edit = { id: createId(), fields: { bestCount: 1, questions }, original: null };
    editedPlan = saveChoiceGroup(editedPlan, assessmentId, edit);
  }
  return editedPlan;
}

function requireItem(items: AssessmentItem[], label: string): AssessmentItem {
  const item = items.find((other) => normalizeItemLabel(other.label) === normalizeItemLabel(label));
  if (item) return item;
  throw createConflictError(
    `label=${label} matches no item`,
    `This assessment has no ${label}. ${STALE_PREVIEW_ADVICE}`,
  );
}

function validateRow(
  { studentId, marks }: ImportInput['rows'][number],
  items: AssessmentItem[],
  roster: CourseRoster,
): StudentMarks {
  const student = roster.enrolmentByStudentId[studentId];
  if (student?.status !== 'enrolled') {
    throw createConflictError(
      `studentId=${studentId} is not enrolled in courseId=${roster.courseId}`,
      `${student?.name ?? 'A student'} is no longer in this course. ${STALE_PREVIEW_ADVICE}`,
    );
  }
  const valueByItemId = new Map<string, MarkValue>();
  items.forEach(({ id, label, maxMarks }, index) => {
    const value = marks[index];
    if (value === undefined || value === 'unchanged') return;
    if (typeof value === 'number' && value > maxMarks) {
      throw createConflictError(
        `marks=${value} exceeds maxMarks=${maxMarks} for itemId=${id}`,
        `${student.name}'s marks for ${label} can't be more than ${formatMarks(maxMarks)}. ${STALE_PREVIEW_ADVICE}`,
      );
    }
    valueByItemId.set(id, value);
  });
  return { studentId, valueByItemId };
}

/** Writes everything in one commit with one recompute, and nothing when no value differs. */
export async function importMarks(
  context: CommandContext,
  input: ImportInput,
): Promise<CommandResult<'importMarks'>> {
  const { courseId, assessmentId } = input;
  const { course, plan } = await readEditablePlan(context, courseId);
  const [roster, records] = await Promise.all([
    readRoster(context, courseId),
    readRecords(context, courseId),
  ]);
  const hasItems = requireUnlockedAssessment(plan, assessmentId).items.length > 0;
  const createdItemCount = hasItems ? 0 : input.newItems.length;
  const editedPlan = createdItemCount > 0 ? createItems(plan, input) : plan;
  const assessment = requireUnlockedAssessment(editedPlan, assessmentId);
  const items = input.labels.map((label) => requireItem(assessment.items, label));
  const rows = uniqBy(input.rows, ({ studentId }) => studentId).map((row) =>
    validateRow(row, items, roster),
  );

  const changedCellCount = writeMarks(context, courseId, records, rows);
  if (createdItemCount > 0) writePlan(context, courseId, editedPlan);
  else if (changedCellCount > 0)
    requestRecompute(context.transaction, context.institution.id, courseId);
  if (changedCellCount > 0) {
    context.recordAudit(
      'courses',
      `Imported ${formatCount(changedCellCount, 'mark')} into ${assessment.name} of ${course.code}`,
    );
  }
  return { changedCellCount, createdItemCount };
}
