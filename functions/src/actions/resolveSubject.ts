import type { OwnerCandidate } from '@sopan/domain/actions/commands';
import type { ActionSubject } from '@sopan/domain/actions/subjects';
import type { Action } from '@sopan/domain/actions/types';
import {
  type Course,
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { programmeCollection, termCollection } from '@sopan/domain/institution/types';
import { type Membership, membershipCollection, type Role } from '@sopan/domain/people/types';
import { createNotFoundError, RefusalError } from '@sopan/domain/errors';
import { compact } from 'es-toolkit';

import { type Reader, requireDocument } from '../database';

export interface ResolvedSubject {
  label: string | null;
  termId: string | null;
  programmeId: string | null;
  /** The people who may open an action on the subject or own one, apart from the admins. */
  responsiblePeople: OwnerCandidate[];
  /** The people who can read every action on the subject. */
  viewerIds: string[];
}

type SubjectOfKind<Kind> = Extract<ActionSubject, { kind: Kind }>;

const NO_SUBJECT: ResolvedSubject = {
  label: null,
  termId: null,
  programmeId: null,
  responsiblePeople: [],
  viewerIds: [],
};

/** A removed student keeps `parentIds` for a restore, but their parents have no access. */
function getStudentViewerIds({ id, status, mentor, parentIds }: Membership): string[] {
  return status === 'removed' ? [id] : compact([id, mentor?.id, ...parentIds]);
}

function listCourseFaculty({ faculty }: Course): OwnerCandidate[] {
  return faculty.map((member) => ({ ...member, relation: 'Course faculty' }));
}

async function requireMember(
  reader: Reader,
  institutionId: string,
  id: string,
  role: Role,
): Promise<Membership> {
  const member = await requireDocument(
    reader,
    membershipCollection.getDocumentPath(institutionId, id),
    'person',
  );
  if (member.role !== role) throw createNotFoundError('person', `membershipId=${id} role=${role}`);
  return member;
}

async function requireStudentCourse(
  reader: Reader,
  institutionId: string,
  courseId: string,
  studentId: string,
): Promise<Course> {
  const [course, roster] = await Promise.all([
    requireDocument(reader, courseCollection.getDocumentPath(institutionId, courseId), 'course'),
    requireDocument(
      reader,
      courseRosterCollection.getDocumentPath(institutionId, courseId),
      'course',
    ),
  ]);
  if (!roster.studentIds.includes(studentId)) {
    throw createNotFoundError('enrolment', `studentId=${studentId} courseId=${courseId}`);
  }
  return course;
}

async function resolveStudent(
  reader: Reader,
  institutionId: string,
  { studentId, termId, courseId }: SubjectOfKind<'student'>,
): Promise<ResolvedSubject> {
  const student = await requireMember(reader, institutionId, studentId, 'student');
  const course =
    courseId === null
      ? null
      : await requireStudentCourse(reader, institutionId, courseId, studentId);
  return {
    label: course ? `${student.name} · ${course.title}` : student.name,
    termId,
    programmeId: null,
    responsiblePeople: [
      ...(student.mentor ? [{ ...student.mentor, relation: 'Mentor' }] : []),
      ...(course ? listCourseFaculty(course) : []),
      { id: student.id, name: student.name, relation: 'Student' },
    ],
    viewerIds: getStudentViewerIds(student),
  };
}

async function resolveFaculty(
  reader: Reader,
  institutionId: string,
  { facultyId, termId }: SubjectOfKind<'faculty'>,
): Promise<ResolvedSubject> {
  const { id, name } = await requireMember(reader, institutionId, facultyId, 'faculty');
  const responsiblePeople = [{ id, name, relation: 'Faculty' }];
  return { label: name, termId, programmeId: null, responsiblePeople, viewerIds: [id] };
}

async function resolveCo(
  reader: Reader,
  institutionId: string,
  { courseId, coId }: SubjectOfKind<'co'>,
): Promise<ResolvedSubject> {
  const [course, plan] = await Promise.all([
    requireDocument(reader, courseCollection.getDocumentPath(institutionId, courseId), 'course'),
    requireDocument(
      reader,
      coursePlanCollection.getDocumentPath(institutionId, courseId),
      'course',
    ),
  ]);
  const outcome = plan.outcomes.find(({ id }) => id === coId);
  if (!outcome) throw createNotFoundError('course outcome', `coId=${coId}`);
  return {
    label: `${outcome.code} · ${course.title}`,
    termId: course.termId,
    programmeId: course.programmeId,
    responsiblePeople: listCourseFaculty(course),
    viewerIds: course.facultyIds,
  };
}

async function resolvePo(
  reader: Reader,
  institutionId: string,
  { programmeId, termId, poId }: SubjectOfKind<'po'>,
): Promise<ResolvedSubject> {
  const programme = await requireDocument(
    reader,
    programmeCollection.getDocumentPath(institutionId, programmeId),
    'programme',
  );
  const outcome = programme.outcomes.find(({ id }) => id === poId);
  if (!outcome) throw createNotFoundError('programme outcome', `poId=${poId}`);
  const label = `${outcome.code} · ${programme.name}`;
  return { label, termId, programmeId, responsiblePeople: [], viewerIds: [] };
}

export async function resolveSubject(
  reader: Reader,
  institutionId: string,
  subject: ActionSubject,
): Promise<ResolvedSubject> {
  if ('termId' in subject) {
    await requireDocument(
      reader,
      termCollection.getDocumentPath(institutionId, subject.termId),
      'term',
    );
  }
  switch (subject.kind) {
    case 'none':
      return NO_SUBJECT;
    case 'student':
      return resolveStudent(reader, institutionId, subject);
    case 'faculty':
      return resolveFaculty(reader, institutionId, subject);
    case 'co':
      return resolveCo(reader, institutionId, subject);
    case 'po':
      return resolvePo(reader, institutionId, subject);
  }
}

async function resolveSubjectPerson(
  reader: Reader,
  institutionId: string,
  subject: ActionSubject,
): Promise<ResolvedSubject> {
  if (subject.kind === 'student') {
    return resolveStudent(reader, institutionId, { ...subject, courseId: null });
  }
  return subject.kind === 'faculty' ? resolveFaculty(reader, institutionId, subject) : NO_SUBJECT;
}

/** An action outlives its course, outcome and term; it then keeps its label and its person. */
export async function resolveStoredSubject(
  reader: Reader,
  institutionId: string,
  { subject, subjectLabel }: Action,
): Promise<ResolvedSubject> {
  try {
    return await resolveSubject(reader, institutionId, subject);
  } catch (error) {
    if (!(error instanceof RefusalError && error.code === 'not-found')) throw error;
    return { ...(await resolveSubjectPerson(reader, institutionId, subject)), label: subjectLabel };
  }
}
