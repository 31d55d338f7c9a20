import {
  type Course,
  coursePlanCollection,
  type CourseRoster,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import type { Term } from '@sopan/domain/institution/types';
import type { PlanContent } from '@sopan/domain/planning/copyPlan';

import type { CommandContext } from '../commands/types';
import { requireOpenCourse } from '../courses/courseAccess';
import { writeCoursePlan } from '../courses/courseDocuments';
import { requireDocument } from '../database';

export function readPlan(
  { transaction, institution }: CommandContext,
  courseId: string,
): Promise<PlanContent> {
  return requireDocument(
    transaction,
    coursePlanCollection.getDocumentPath(institution.id, courseId),
    'course',
  );
}

export function readRoster(
  { transaction, institution }: CommandContext,
  courseId: string,
): Promise<CourseRoster> {
  return requireDocument(
    transaction,
    courseRosterCollection.getDocumentPath(institution.id, courseId),
    'course',
  );
}

/** Reads the plan of a course that the caller may change now. */
export async function readEditablePlan(
  context: CommandContext,
  courseId: string,
): Promise<{ course: Course; term: Term; plan: PlanContent }> {
  const { course, term } = await requireOpenCourse(context, courseId);
  return { course, term, plan: await readPlan(context, courseId) };
}

export function writePlan(
  { transaction, institution }: CommandContext,
  courseId: string,
  plan: PlanContent,
): void {
  writeCoursePlan(transaction, institution.id, { ...plan, courseId });
}

/** Applies `edit` to the stored plan inside the transaction, so that concurrent edits both last. */
export async function editPlan(
  context: CommandContext,
  courseId: string,
  edit: (plan: PlanContent) => PlanContent,
): Promise<null> {
  const { plan } = await readEditablePlan(context, courseId);
  writePlan(context, courseId, edit(plan));
  return null;
}
