import { addCalendarDays, type CalendarDate, getCalendarDate } from '@sopan/domain/dates';
import {
  DEFAULT_PO_TARGET,
  type Institution,
  institutionCollection,
  type Programme,
  programmeCollection,
  type Term,
  termCollection,
} from '@sopan/domain/institution/types';
import { buildMembership } from '@sopan/domain/people/memberships';
import { type Membership, type Role, ROLE_LABELS } from '@sopan/domain/people/types';
import { createId } from '@sopan/functions/database';
import { createInstitution } from '@sopan/functions/institution/createInstitution';
import { pick, range } from 'es-toolkit';

import { activateMembership, type Member, writeMemberships } from '../../dev/fixtures/members';
import { writeStoredDocument } from './database';

export type { Member };

interface InstitutionScope {
  institutionId: string;
  today: CalendarDate;
}

export interface EmptyCollege extends InstitutionScope {
  institution: Institution;
  /** Not yet signed in, so there is no account. */
  invitedAdmin: Membership & { email: string };
}

export interface College extends InstitutionScope {
  institution: Institution;
  programme: Programme;
  term: Term;
  admin: Member;
  /** The mentor of every student. */
  faculty: Member;
  students: Member[];
  /** `students[0]`. */
  student: Member;
  /** Linked to `student` only. */
  parent: Member;
}

const STUDENT_NAMES = ['Aditi Rao', 'Bharat Nair', 'Chitra Das', 'Dev Patel', 'Esha Khan'];

export function createEmail(localPartPrefix = 'user'): string {
  return `${localPartPrefix}-${createId()}@sopan.test`;
}

function buildMember(institutionId: string, role: Role, fields: Partial<Membership>): Member {
  const id = createId();
  const membership = buildMembership({
    id,
    institutionId,
    role,
    name: `${ROLE_LABELS[role]} ${id}`,
    createdAt: Date.now(),
    ...(role === 'student' && { rollNumber: id.toUpperCase() }),
    ...fields,
  });
  return activateMembership(membership, fields.email ?? createEmail(role));
}

/** Pass another member's `email` to give that user a second role or institution. */
export async function createMember(
  { institutionId }: Pick<InstitutionScope, 'institutionId'>,
  role: Role,
  fields: Partial<Membership> = {},
): Promise<Member> {
  const member = buildMember(institutionId, role, fields);
  await writeMemberships(institutionId, [member]);
  return member;
}

/** Also updates the access grant: `updateMember(member, { status: 'removed' })`. */
export async function updateMember(member: Member, fields: Partial<Membership>): Promise<void> {
  await writeMemberships(member.institutionId, [{ ...member, ...fields }]);
}

/** By default an open term that started 60 days ago and ends in 60 days. */
export async function createTerm(
  { institutionId, today }: InstitutionScope,
  fields: Partial<Term> = {},
): Promise<Term> {
  const term: Term = {
    id: createId(),
    name: 'Odd semester',
    startDate: addCalendarDays(today, -60),
    endDate: addCalendarDays(today, 60),
    status: 'open',
    frozenSettings: null,
    reopenedCourseIds: [],
    ...fields,
  };
  await writeStoredDocument(termCollection.getDocumentPath(institutionId, term.id), term);
  return term;
}

/** By default with the outcomes `po1` to `po3`. */
export async function createProgramme(
  { institutionId }: InstitutionScope,
  fields: Partial<Programme> = {},
): Promise<Programme> {
  const statements = ['Engineering knowledge', 'Problem analysis', 'Design of solutions'];
  const programme: Programme = {
    id: createId(),
    name: 'Computer Science',
    code: 'CSE',
    outcomes: statements.map((statement, index) => ({
      id: `po${index + 1}`,
      kind: 'po',
      code: `PO${index + 1}`,
      statement,
      target: DEFAULT_PO_TARGET,
    })),
    ...fields,
  };
  const path = programmeCollection.getDocumentPath(institutionId, programme.id);
  await writeStoredDocument(path, programme);
  return programme;
}

/** What `npm run create-institution` leaves. */
export async function createEmptyCollege(): Promise<EmptyCollege> {
  const email = createEmail('admin');
  const { institution, admin } = await createInstitution({
    id: createId(),
    name: 'Test College',
    adminName: 'Anita Menon',
    adminEmail: email,
    createdAt: Date.now(),
  });
  const today = getCalendarDate(Date.now(), institution.timeZone);
  return { institutionId: institution.id, institution, today, invitedAdmin: { ...admin, email } };
}

/** A new institution with unique ids and e-mails, so that test files can run in parallel. */
export async function createCollege(
  options: { studentCount?: number; institution?: Partial<Institution> } = {},
): Promise<College> {
  const { invitedAdmin, ...emptyCollege } = await createEmptyCollege();
  const { institutionId } = emptyCollege;
  const institution = { ...emptyCollege.institution, isReviewed: true, ...options.institution };
  const [programme, term] = await Promise.all([
    createProgramme(emptyCollege),
    createTerm(emptyCollege),
    writeStoredDocument(institutionCollection.getDocumentPath(institutionId), institution),
  ]);

  const admin = activateMembership(invitedAdmin, invitedAdmin.email);
  const faculty = buildMember(institutionId, 'faculty', { name: 'Farida Iyer' });
  const parent = buildMember(institutionId, 'parent', { name: 'Prakash Rao' });
  const students = range(options.studentCount ?? 4).map((index) =>
    buildMember(institutionId, 'student', {
      name: STUDENT_NAMES[index] ?? `Student ${index + 1}`,
      rollNumber: `CS${String(index + 1).padStart(3, '0')}`,
      programmeId: programme.id,
      batch: '2025',
      section: 'A',
      mentor: pick(faculty, ['id', 'name']),
      parentIds: index === 0 ? [parent.id] : [],
    }),
  );
  const [student] = students;
  if (!student) throw new Error(`studentCount=${options.studentCount} must be at least 1`);
  faculty.menteeIds = students.map(({ id }) => id);
  parent.linkedStudents = [pick(student, ['id', 'name'])];
  await writeMemberships(institutionId, [admin, faculty, parent, ...students]);

  const members = { admin, faculty, parent, students, student };
  return { ...emptyCollege, ...members, institution, programme, term };
}
