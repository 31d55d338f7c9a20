import type { Assessment } from '@sopan/domain/courses/types';
import { addCalendarDays, getCalendarDate } from '@sopan/domain/dates';
import type { Membership } from '@sopan/domain/people/types';
import { getSessionCellId } from '@sopan/domain/records/sessions';
import type { AttendanceValue, CellValue } from '@sopan/domain/records/types';
import {
  buildAssessment as buildFixedAssessment,
  buildItem,
  buildOutcome,
} from '@sopan/domain/testing/courseBuilders';
import { createId } from '@sopan/functions/database';
import { mapValues, pick } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import {
  buildEnrolment,
  type CourseFixture,
  writeCourseFixture,
  writeStudentCells,
} from '../../dev/fixtures/courses';
import type { College } from './college';

export { buildEnrolment, buildItem, buildOutcome, type CourseFixture };

const TEST_TIME_ZONE = 'Asia/Kolkata';

function getPastDate(dayCount: number): string {
  return addCalendarDays(getCalendarDate(Date.now(), TEST_TIME_ZONE), -dayCount);
}

/** By default "Midterm", held a week ago, with the items `q1` and `q2`. */
export function buildAssessment(fields: Partial<Assessment> = {}): Assessment {
  return buildFixedAssessment({ id: createId(), date: getPastDate(7), ...fields });
}

/** By default taught by `college.faculty` to all students, with `co1` and the assessment `midterm`. */
export async function createCourse(
  college: College,
  {
    students = college.students,
    faculty = [college.faculty],
    ...fields
  }: Partial<CourseFixture> & { students?: Membership[] } = {},
): Promise<CourseFixture> {
  const course: CourseFixture = {
    id: createId(),
    institutionId: college.institutionId,
    programmeId: college.programme.id,
    termId: college.term.id,
    code: 'CS301',
    title: 'Data Structures',
    faculty: faculty.map((member) => pick(member, ['id', 'name'])),
    enrolments: students.map((student) => buildEnrolment(student)),
    outcomes: [buildOutcome('co1')],
    assessments: [buildAssessment({ id: 'midterm' })],
    assessmentGroups: [],
    ...fields,
  };
  await saveCourse(course);
  return course;
}

/** Rewrites the course, roster and plan: `saveCourse({ ...course, assessments })`. */
export async function saveCourse(course: CourseFixture): Promise<void> {
  const batch = getFirestore().batch();
  writeCourseFixture(batch, course);
  await batch.commit();
}

/** Writes marks or attendance as the course's first faculty member, and requests a recompute. */
export async function writeCells(
  course: CourseFixture,
  valuesByStudentId: Record<string, Record<string, CellValue>>,
  editedAt = Date.now(),
): Promise<void> {
  const editedBy = course.faculty[0]?.id ?? '';
  const cellsByStudentId = mapValues(valuesByStudentId, (values) =>
    mapValues(values, (value) => ({ value, editedAt, editedBy })),
  );
  const batch = getFirestore().batch();
  writeStudentCells(batch, course, cellsByStudentId);
  await batch.commit();
}

/** Values for `writeCells`: one session a day up to yesterday, the first `presentCount` attended. */
export function buildAttendance(
  presentCount: number,
  sessionCount: number,
): Record<string, AttendanceValue> {
  return Object.fromEntries(
    Array.from({ length: sessionCount }, (_, index) => [
      getSessionCellId({
        date: getPastDate(sessionCount - index),
        period: 1,
        group: { section: 'A', labBatch: null },
      }),
      index < presentCount ? 'present' : 'absent',
    ]),
  );
}
