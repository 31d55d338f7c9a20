import type { CalendarDate } from '@sopan/domain/dates';
import type { LeaveApprover } from '@sopan/domain/leave/commands';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { compact, sortBy, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getMemberships } from '../access/queryMemberships';
import { readDocuments } from '../database';
import { readStudentCourses } from './applicantCourses';

const MAX_ADMIN_COUNT = 50;

/** One person's memberships share an e-mail, which rules out approving one's own request. */
function selectApprovers(applicant: Membership, candidates: Membership[]): Membership[] {
  const approvers = candidates.filter(
    ({ status, email }) => status !== 'removed' && email !== applicant.email,
  );
  return sortBy(approvers, [({ status }) => (status === 'active' ? 0 : 1), 'name']);
}

async function findCourseFaculty(
  student: Membership,
  today: CalendarDate,
): Promise<LeaveApprover[]> {
  const courses = await readStudentCourses(student.institutionId, student.id, today);
  const paths = uniq(courses.flatMap(({ facultyIds }) => facultyIds)).map((id) =>
    membershipCollection.getDocumentPath(student.institutionId, id),
  );
  const faculty = compact(await readDocuments(getFirestore(), paths));
  return selectApprovers(student, faculty).map(({ id, name }) => ({
    id,
    name,
    courseCodes: courses
      .filter(({ facultyIds }) => facultyIds.includes(id))
      .map(({ code }) => code),
  }));
}

async function findAdmins(applicant: Membership): Promise<LeaveApprover[]> {
  const { docs } = await getMemberships(applicant.institutionId)
    .where('role', '==', 'admin')
    .where('status', 'in', ['invited', 'active'])
    .limit(MAX_ADMIN_COUNT)
    .get();
  const admins = docs.map((document) => document.data());
  return selectApprovers(applicant, admins).map(({ id, name }) => ({ id, name, courseCodes: [] }));
}

/** A student's course faculty, or else the admins. Those who have signed in come first. */
export async function findApprovers(
  applicant: Membership,
  today: CalendarDate,
): Promise<LeaveApprover[]> {
  const faculty = applicant.role === 'student' ? await findCourseFaculty(applicant, today) : [];
  return faculty.length > 0 ? faculty : findAdmins(applicant);
}
