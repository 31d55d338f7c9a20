import type { CommandInput, CommandResult } from '@sopan/domain/commands/commandTable';
import type { Course } from '@sopan/domain/courses/types';
import { createConflictError } from '@sopan/domain/errors';
import { programmeCollection, termCollection } from '@sopan/domain/institution/types';
import {
  copyPlan,
  findUnmatchedPoCodes,
  isEmptyPlan,
  type PlanPlacement,
} from '@sopan/domain/planning/copyPlan';

import type { CommandContext } from '../commands/types';
import { requireStaffCourse } from '../courses/courseAccess';
import { createId, requireDocument } from '../database';
import { readEditablePlan, readPlan, writePlan } from './planDocuments';

async function readPlacement(
  { transaction, institution }: CommandContext,
  { programmeId, termId }: Course,
): Promise<PlanPlacement> {
  const [programme, term] = await Promise.all([
    requireDocument(
      transaction,
      programmeCollection.getDocumentPath(institution.id, programmeId),
      'programme',
    ),
    requireDocument(transaction, termCollection.getDocumentPath(institution.id, termId), 'term'),
  ]);
  return { programme, term };
}

export async function copyCoursePlan(
  context: CommandContext,
  { courseId, sourceCourseId }: CommandInput<'copyCoursePlan'>,
): Promise<CommandResult<'copyCoursePlan'>> {
  const { course, plan } = await readEditablePlan(context, courseId);
  const sourceCourse = await requireStaffCourse(context, sourceCourseId);
  const sourcePlan = await readPlan(context, sourceCourseId);
  if (isEmptyPlan(sourcePlan)) {
    throw createConflictError(
      `sourceCourseId=${sourceCourseId} has an empty plan`,
      `${sourceCourse.title} has no outcomes or assessments to copy.`,
    );
  }
  if (!isEmptyPlan(plan)) {
    throw createConflictError(
      `courseId=${courseId} has a plan`,
      `${course.title} already has outcomes or assessments. Delete them first, or choose another course.`,
    );
  }
  const source = await readPlacement(context, sourceCourse);
  const target = await readPlacement(context, course);
  writePlan(context, courseId, copyPlan(sourcePlan, { source, target, createId }));
  return { unmatchedPoCodes: findUnmatchedPoCodes(sourcePlan, source.programme, target.programme) };
}
