import { compareNaturally } from '../text';
import type { CourseRoster, Enrolment } from './types';

/** The students who are not withdrawn, in roll-number order. */
export function getEnrolledStudents(roster: CourseRoster): Enrolment[] {
  return Object.values(roster.enrolmentByStudentId)
    .filter(({ status }) => status === 'enrolled')
    .sort((left, right) => compareNaturally(left.rollNumber, right.rollNumber));
}
