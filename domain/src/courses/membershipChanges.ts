import { difference, union } from 'es-toolkit';

import type { Membership, PersonReference } from '../people/types';
import { refreshEnrolment } from './enrolments';
import type { Enrolment } from './types';

export interface CourseMembers {
  faculty: PersonReference[];
  enrolments: Enrolment[];
  /** Members who left the course only because they were removed from the institution. */
  suspendedIds: string[];
}

function applyFacultyChange(members: CourseMembers, membership: Membership): CourseMembers {
  const { id, name, status } = membership;
  const isTeaching = members.faculty.some((member) => member.id === id);
  if (!isTeaching && !members.suspendedIds.includes(id)) return members;
  if (status === 'removed') {
    const faculty = members.faculty.filter((member) => member.id !== id);
    return { ...members, faculty, suspendedIds: union(members.suspendedIds, [id]) };
  }
  const faculty = isTeaching
    ? members.faculty.map((member) => (member.id === id ? { id, name } : member))
    : [...members.faculty, { id, name }];
  return { ...members, faculty, suspendedIds: difference(members.suspendedIds, [id]) };
}

function applyStudentChange(members: CourseMembers, student: Membership): CourseMembers {
  const enrolment = members.enrolments.find(({ studentId }) => studentId === student.id);
  if (!enrolment) return members;
  const wasSuspended = members.suspendedIds.includes(student.id);
  const belongsToCourse = wasSuspended || enrolment.status === 'enrolled';
  const isRemoved = student.status === 'removed';
  const nextEnrolment: Enrolment = {
    ...refreshEnrolment(enrolment, student),
    status: belongsToCourse && !isRemoved ? 'enrolled' : 'withdrawn',
  };
  return {
    ...members,
    enrolments: members.enrolments.map((item) => (item === enrolment ? nextEnrolment : item)),
    suspendedIds:
      belongsToCourse && isRemoved
        ? union(members.suspendedIds, [student.id])
        : difference(members.suspendedIds, [student.id]),
  };
}

/**
 * Brings one course in line with `memberships`. Restoring a member undoes what removing them did,
 * and no more: a student whom an admin withdrew stays withdrawn.
 */
export function applyMembershipChanges(
  members: CourseMembers,
  memberships: Membership[],
): CourseMembers {
  return memberships.reduce(
    (current, membership) =>
      membership.role === 'student'
        ? applyStudentChange(current, membership)
        : applyFacultyChange(current, membership),
    members,
  );
}
