import { type Course, courseCollection } from '@sopan/domain/courses/types';
import { RefusalError } from '@sopan/domain/errors';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { type Term, termCollection } from '@sopan/domain/institution/types';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { requireDocument } from '../database';

/** Reads a course for an admin or for one of its faculty. */
export async function requireStaffCourse(
  { transaction, institution, actor }: CommandContext,
  courseId: string,
): Promise<Course> {
  const path = courseCollection.getDocumentPath(institution.id, courseId);
  const course = await requireDocument(transaction, path, 'course');
  if (actor.role !== 'admin' && !course.facultyIds.includes(actor.id)) {
    throw createAccessError(`membershipId=${actor.id} does not teach courseId=${courseId}`);
  }
  return course;
}

/** As `requireStaffCourse`, and refuses a course that its closed term has frozen. */
export async function requireOpenCourse(
  context: CommandContext,
  courseId: string,
): Promise<{ course: Course; term: Term }> {
  const course = await requireStaffCourse(context, courseId);
  const termPath = termCollection.getDocumentPath(context.institution.id, course.termId);
  const term = await requireDocument(context.transaction, termPath, 'term');
  if (!isCourseOpen(term, courseId)) {
    throw new RefusalError('failed-precondition', `termId=${term.id} is closed`, {
      userMessage: `${term.name} is closed. An admin can reopen the term or this course.`,
    });
  }
  return { course, term };
}
