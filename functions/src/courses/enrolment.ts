import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  addEnrolments,
  countEnrolled,
  enrolSections as addSections,
  setEnrolmentStatus,
} from '@sopan/domain/courses/enrolments';
import type { Course, Enrolment } from '@sopan/domain/courses/types';
import { createNotFoundError, createConflictError } from '@sopan/domain/errors';
import { formatCount, formatList } from '@sopan/domain/text';
import { uniq } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { requireOpenCourse } from './courseAccess';
import { writeCourseWithRoster } from './courseDocuments';
import {
  isCurrentMember,
  queryBatchStudents,
  readCurrentMembers,
  readEnrolments,
} from './courseReads';

async function readOpenRoster(
  context: CommandContext,
  courseId: string,
): Promise<{ course: Course; enrolments: Enrolment[] }> {
  const { course } = await requireOpenCourse(context, courseId);
  const enrolments = await readEnrolments(context.transaction, context.institution.id, courseId);
  return { course, enrolments };
}

function requireEnrolment(enrolments: Enrolment[], studentId: string): Enrolment {
  const enrolment = enrolments.find((item) => item.studentId === studentId);
  if (!enrolment) throw createNotFoundError('enrolment', `studentId=${studentId}`);
  return enrolment;
}

function writeAddedStudents(
  context: CommandContext,
  course: Course,
  enrolments: Enrolment[],
): { addedCount: number } {
  const addedCount = countEnrolled(enrolments) - course.studentCount;
  writeCourseWithRoster(context.transaction, context.institution.id, course, enrolments);
  if (addedCount > 0) {
    context.recordAudit(
      'courses',
      `Enrolled ${formatCount(addedCount, 'student')} in ${course.code}`,
    );
  }
  return { addedCount };
}

export async function enrolSections(
  context: CommandContext,
  { courseId, programmeId, batch, sections, labBatchCount }: CommandInput<'enrolSections'>,
): Promise<{ addedCount: number }> {
  const { course, enrolments } = await readOpenRoster(context, courseId);
  const query = queryBatchStudents(context.institution.id, programmeId, batch);
  const students = (await context.transaction.get(query)).docs
    .map((document) => document.data())
    .filter((student) => isCurrentMember(student) && sections.includes(student.section));
  if (students.length === 0) {
    throw createConflictError(
      `programmeId=${programmeId} batch=${batch} has no student in sections=${sections.join(',')}`,
      'These sections have no students.',
      'sections',
    );
  }
  return writeAddedStudents(context, course, addSections(enrolments, students, labBatchCount));
}

export async function enrolStudents(
  context: CommandContext,
  { courseId, studentIds }: CommandInput<'enrolStudents'>,
): Promise<{ addedCount: number }> {
  const { course, enrolments } = await readOpenRoster(context, courseId);
  const ids = uniq(studentIds);
  const students = await readCurrentMembers(context.transaction, context.institution.id, {
    role: 'student',
    ids,
  });
  if (students.length < ids.length) {
    throw createConflictError(
      `${ids.length - students.length} of studentIds are not current students`,
      'A student who was removed from the college cannot be enrolled. Restore them in People first.',
      'studentIds',
    );
  }
  const nextEnrolments = setEnrolmentStatus(addEnrolments(enrolments, students), ids, 'enrolled');
  return writeAddedStudents(context, course, nextEnrolments);
}

export async function withdrawStudents(
  context: CommandContext,
  { courseId, studentIds }: CommandInput<'withdrawStudents'>,
): Promise<null> {
  const { course, enrolments } = await readOpenRoster(context, courseId);
  const names = uniq(studentIds).map((studentId) => requireEnrolment(enrolments, studentId).name);
  const nextEnrolments = setEnrolmentStatus(enrolments, studentIds, 'withdrawn');
  writeCourseWithRoster(context.transaction, context.institution.id, course, nextEnrolments);
  context.recordAudit('courses', `Withdrew ${formatList(names)} from ${course.code}`);
  return null;
}

export async function setLabBatch(
  context: CommandContext,
  { courseId, studentId, labBatch }: CommandInput<'setLabBatch'>,
): Promise<null> {
  const { course, enrolments } = await readOpenRoster(context, courseId);
  const enrolment = requireEnrolment(enrolments, studentId);
  const nextEnrolments = enrolments.map((item) =>
    item === enrolment ? { ...item, labBatch: labBatch || null } : item,
  );
  writeCourseWithRoster(context.transaction, context.institution.id, course, nextEnrolments);
  context.recordAudit(
    'courses',
    `Moved ${enrolment.name} to ${labBatch ? `lab batch ${labBatch}` : 'no lab batch'} in ${course.code}`,
  );
  return null;
}
