import type { Course, Enrolment } from '@sopan/domain/courses/types';
import { xor } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { type CourseFields, writeCoursePlan, writeCourseWithRoster } from './courseDocuments';
import { readEnrolments } from './courseReads';
import { readSuspendedIds, writeSuspendedIds } from './suspensions';

interface CourseChange {
  /** Undefined creates the course, with an empty plan. */
  storedCourse: Course | undefined;
  fields: CourseFields;
  updateEnrolments?: (enrolments: Enrolment[]) => Enrolment[];
}

/** Creates or updates a course. It reads before it writes. */
export async function storeCourse(
  transaction: Transaction,
  institutionId: string,
  { storedCourse, fields, updateEnrolments = (enrolments) => enrolments }: CourseChange,
): Promise<void> {
  if (!storedCourse) {
    const plan = { courseId: fields.id, outcomes: [], assessments: [], assessmentGroups: [] };
    writeCourseWithRoster(transaction, institutionId, fields, updateEnrolments([]));
    writeCoursePlan(transaction, institutionId, plan);
    return;
  }
  const enrolments = await readEnrolments(transaction, institutionId, fields.id);
  const facultyIds = fields.faculty.map(({ id }) => id);
  if (xor(storedCourse.facultyIds, facultyIds).length > 0) {
    // An admin's new choice of faculty stands, even if a removed member is restored later.
    const suspendedIds = await readSuspendedIds(transaction, institutionId, fields.id);
    const studentIds = suspendedIds.filter((id) =>
      enrolments.some(({ studentId }) => studentId === id),
    );
    writeSuspendedIds(transaction, institutionId, fields.id, studentIds);
  }
  writeCourseWithRoster(transaction, institutionId, fields, updateEnrolments(enrolments));
}
