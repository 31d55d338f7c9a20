import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { Course } from '@sopan/domain/courses/types';
import { createConflictError } from '@sopan/domain/errors';
import type { PersonReference } from '@sopan/domain/people/types';
import { formatList } from '@sopan/domain/text';
import { uniq } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { createId } from '../database';
import { requireOpenTerm, requireProgramme } from '../institution/institutionDocuments';
import { requireOpenCourse } from './courseAccess';
import { findCourseByCode, readCurrentFaculty } from './courseReads';
import { storeCourse } from './storeCourse';

type CourseInput = CommandInput<'saveCourse'>;

/** Undefined for a new course. A course never moves: its mappings and reports belong where it is. */
async function readEditedCourse(
  context: CommandContext,
  { courseId, termId, programmeId }: CourseInput,
): Promise<Course | undefined> {
  const { transaction, institution } = context;
  if (courseId === null) {
    await requireOpenTerm(transaction, institution.id, termId);
    await requireProgramme(transaction, institution.id, programmeId);
    return undefined;
  }
  const { course } = await requireOpenCourse(context, courseId);
  if (course.termId !== termId || course.programmeId !== programmeId) {
    throw createConflictError(
      `courseId=${courseId} cannot move to termId=${termId} programmeId=${programmeId}`,
      'A course stays in its term and programme. Add a new course instead.',
    );
  }
  return course;
}

/** A course of a closed term still names faculty who have left since. They may stay, but not alone. */
async function readChosenFaculty(
  { transaction, institution }: CommandContext,
  facultyIds: string[],
  storedCourse: Course | undefined,
): Promise<PersonReference[]> {
  const currentFaculty = await readCurrentFaculty(transaction, institution.id, facultyIds);
  const candidates = [...currentFaculty, ...(storedCourse?.faculty ?? [])];
  const faculty = facultyIds.flatMap((id) => candidates.find((member) => member.id === id) ?? []);
  if (currentFaculty.length === 0 || faculty.length < facultyIds.length) {
    throw createConflictError(
      `facultyIds=${facultyIds.join(',')} are not current faculty`,
      'Choose from the people who are on your faculty now.',
      'facultyIds',
    );
  }
  return faculty;
}

export async function saveCourse(
  context: CommandContext,
  input: CourseInput,
): Promise<{ courseId: string }> {
  const { transaction, institution } = context;
  const { termId, programmeId, code, title } = input;
  const storedCourse = await readEditedCourse(context, input);
  const courseWithCode = await findCourseByCode(transaction, institution.id, input);
  if (courseWithCode && courseWithCode.id !== input.courseId) {
    throw createConflictError(
      `course code=${code} is in use`,
      `${courseWithCode.title} already has this code. One course holds all its sections.`,
      'code',
    );
  }
  const faculty = await readChosenFaculty(context, uniq(input.facultyIds), storedCourse);
  const id = input.courseId ?? createId();
  const fields = { id, termId, programmeId, code, title, faculty };
  await storeCourse(transaction, institution.id, { storedCourse, fields });
  const facultyNames = formatList(faculty.map(({ name }) => name));
  context.recordAudit(
    'courses',
    `${storedCourse ? 'Changed' : 'Added'} ${code} ${title}, taught by ${facultyNames}`,
  );
  return { courseId: id };
}
