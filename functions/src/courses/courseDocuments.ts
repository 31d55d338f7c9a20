import {
  type Course,
  courseCollection,
  type CoursePlan,
  coursePlanCollection,
  courseRosterCollection,
  type Enrolment,
} from '@sopan/domain/courses/types';
import { buildSearchPrefixes } from '@sopan/domain/people/memberships';
import { compareNaturally } from '@sopan/domain/text';
import { compact, keyBy, uniq } from 'es-toolkit';

import { getReference, type Writer } from '../database';
import { requestRecompute } from '../reports/requestRecompute';

export type CourseFields = Pick<
  Course,
  'id' | 'programmeId' | 'termId' | 'code' | 'title' | 'faculty'
>;

/** Writes a course and its roster with their derived fields, and requests a recompute. */
export function writeCourseWithRoster(
  writer: Writer,
  institutionId: string,
  { id, programmeId, termId, code, title, faculty }: CourseFields,
  enrolments: Enrolment[],
): void {
  const enrolledStudents = enrolments.filter(({ status }) => status === 'enrolled');
  writer.set(getReference(courseCollection.getDocumentPath(institutionId, id)), {
    id,
    programmeId,
    termId,
    code,
    title,
    faculty,
    facultyIds: faculty.map((member) => member.id),
    studentCount: enrolledStudents.length,
    sections: uniq(compact(enrolledStudents.map(({ section }) => section))).sort(compareNaturally),
    searchPrefixes: buildSearchPrefixes([code, title]),
  } satisfies Course);
  writer.set(getReference(courseRosterCollection.getDocumentPath(institutionId, id)), {
    courseId: id,
    termId,
    enrolmentByStudentId: keyBy(enrolments, ({ studentId }) => studentId),
    studentIds: enrolments.map(({ studentId }) => studentId),
    enrolledStudentIds: enrolledStudents.map(({ studentId }) => studentId),
  });
  requestRecompute(writer, institutionId, id);
}

/** Writes a plan with its derived field, and requests a recompute. */
export function writeCoursePlan(
  writer: Writer,
  institutionId: string,
  plan: Omit<CoursePlan, 'maxMarksByOpenItemId'>,
): void {
  const openItems = plan.assessments.flatMap(({ isLocked, items }) => (isLocked ? [] : items));
  writer.set(getReference(coursePlanCollection.getDocumentPath(institutionId, plan.courseId)), {
    ...plan,
    maxMarksByOpenItemId: Object.fromEntries(openItems.map(({ id, maxMarks }) => [id, maxMarks])),
  } satisfies CoursePlan);
  requestRecompute(writer, institutionId, plan.courseId);
}
