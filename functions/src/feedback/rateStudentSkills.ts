import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { courseRosterCollection } from '@sopan/domain/courses/types';
import { RefusalError } from '@sopan/domain/errors';
import { skillRatingCollection } from '@sopan/domain/feedback/types';

import type { CommandContext } from '../commands/types';
import { requireOpenCourse } from '../courses/courseAccess';
import { getReference, requireDocument } from '../database';
import { buildRatedItems, readFormItems } from './formItems';

/** Replaces the course's earlier rating of the student. */
export async function rateStudentSkills(
  context: CommandContext,
  { courseId, studentId, ratings }: CommandInput<'rateStudentSkills'>,
): Promise<null> {
  const { transaction, institution, actor, now } = context;
  const { course } = await requireOpenCourse(context, courseId);
  const rosterPath = courseRosterCollection.getDocumentPath(institution.id, courseId);
  const roster = await requireDocument(transaction, rosterPath, 'course');
  if (!roster.enrolledStudentIds.includes(studentId)) {
    throw new RefusalError('not-found', `studentId=${studentId} is not in courseId=${courseId}`, {
      userMessage: 'This student is no longer enrolled in the course.',
    });
  }
  const items = buildRatedItems(await readFormItems(institution.id, 'skills'), ratings);
  const path = skillRatingCollection.getDocumentPath(institution.id, `${courseId}_${studentId}`);
  transaction.set(getReference(path), {
    courseId,
    termId: course.termId,
    studentId,
    ratedBy: { id: actor.id, name: actor.name },
    items,
    updatedAt: now,
  });
  return null;
}
