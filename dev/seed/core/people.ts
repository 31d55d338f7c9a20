import { buildMembership } from '@sopan/domain/people/memberships';
import type { Membership, PersonReference, Role } from '@sopan/domain/people/types';
import { pick, range } from 'es-toolkit';

import { activateMembership, type Member } from '../../fixtures/members';
import { getSeedEmail, type LoginName, SEED_IDS } from '../ids';
import { getCyclicItem } from '../random';
import type { SeededPeople } from '../types';
import { CATALOGUE, type ProgrammeEntry } from './catalogue';

const STUDENTS_PER_PROGRAMME = 120;
const STUDENTS_PER_SECTION = 60;
const STUDENTS_PER_MENTOR = 20;
const STUDENTS_PER_PARENT = 8;
const HOD_FACULTY_ID = 'faculty-2';

// The lengths of these two lists share no factor, so no full name repeats.
const GIVEN_NAMES = (
  'Aditi Rohan Sneha Karthik Divya Farhan Ananya Nikhil Pooja Varun Ishita Manoj Zoya Pranav ' +
  'Harini Siddharth Nandini Tejas Ayesha Rahul Keerthana Abhishek Riya Gautam Shreya Daniel ' +
  'Bhavana Yash Tanvi Sandeep Maria Venkat Deepika Gurpreet Swathi Vishal Arjun'
).split(' ');
const FAMILY_NAMES = (
  "Rao Shetty Iyer Reddy Nair Ahmed Kulkarni Patil Sharma Gowda Banerjee Pillai D'Souza Joshi " +
  'Menon Naik Verma Hegde Thomas Kamath Singh Chatterjee Acharya'
).split(' ');
const PARENT_GIVEN_NAMES = ['Sunita', 'Ramesh', 'Geetha', 'Mohan', 'Usha', 'Prakash', 'Latha'];

const NAME_BY_STUDENT_ID: Record<string, string> = {
  [SEED_IDS.sibling]: 'Arjun Rao',
  [SEED_IDS.longNamedStudent]: 'Sai Venkata Lakshmi Prasanna Chandrasekharan',
};

const LOGIN_BY_MEMBERSHIP_ID: Record<string, LoginName> = {
  [SEED_IDS.admin]: 'admin',
  [SEED_IDS.faculty]: 'faculty',
  [SEED_IDS.student]: 'student',
  [SEED_IDS.strugglingStudent]: 'struggling',
  [SEED_IDS.parent]: 'parent',
  [HOD_FACULTY_ID]: 'hod',
  hod: 'hod',
};

export function toReference(membership: Membership): PersonReference {
  return pick(membership, ['id', 'name']);
}

function buildMember(id: string, role: Role, name: string, fields?: Partial<Membership>): Member {
  const institutionId = SEED_IDS.institution;
  const membership = buildMembership({
    id,
    institutionId,
    role,
    name,
    createdAt: Date.now(),
    ...fields,
  });
  return activateMembership(membership, getSeedEmail(LOGIN_BY_MEMBERSHIP_ID[id] ?? id));
}

function findMember(members: Member[], id: string): Member {
  const member = members.find((candidate) => candidate.id === id);
  if (!member) throw new Error(`id=${id} is not a seeded member`);
  return member;
}

/** `facultyMembers` are those of all programmes. */
export function getProgrammeFaculty(facultyMembers: Member[], programme: ProgrammeEntry): Member[] {
  return facultyMembers.filter(({ name }) => programme.facultyNames.includes(name));
}

function buildStudents(
  programme: ProgrammeEntry,
  mentors: Member[],
  admissionYear: number,
): Member[] {
  const firstNameIndex = CATALOGUE.indexOf(programme) * STUDENTS_PER_PROGRAMME;
  return range(STUDENTS_PER_PROGRAMME).map((index) => {
    const serialNumber = String(index + 1).padStart(3, '0');
    const id = `${programme.id}-${serialNumber}`;
    const name = [GIVEN_NAMES, FAMILY_NAMES]
      .map((names) => getCyclicItem(names, firstNameIndex + index))
      .join(' ');
    const mentor = getCyclicItem(mentors, Math.floor(index / STUDENTS_PER_MENTOR));
    mentor.menteeIds.push(id);
    return buildMember(id, 'student', NAME_BY_STUDENT_ID[id] ?? name, {
      rollNumber: `1KV${admissionYear % 100}${programme.rollCode}${serialNumber}`,
      programmeId: programme.id,
      batch: String(admissionYear),
      section: index < STUDENTS_PER_SECTION ? 'A' : 'B',
      mentor: toReference(mentor),
    });
  });
}

function buildParents(students: Member[]): Member[] {
  const families = [
    [findMember(students, SEED_IDS.student), findMember(students, SEED_IDS.sibling)],
    ...students.filter((_, index) => index % STUDENTS_PER_PARENT === 1).map((child) => [child]),
  ];
  return families.map((children, index) => {
    const id = `parent-${index + 1}`;
    const familyName = getCyclicItem(children, 0).name.split(' ').at(-1);
    children.forEach((child) => child.parentIds.push(id));
    return buildMember(id, 'parent', `${getCyclicItem(PARENT_GIVEN_NAMES, index)} ${familyName}`, {
      linkedStudents: children.map(toReference),
    });
  });
}

export function buildPeople(admissionYear: number): {
  people: SeededPeople;
  memberships: Member[];
} {
  const facultyMembers = CATALOGUE.flatMap(({ facultyNames }) => facultyNames).map((name, index) =>
    buildMember(`faculty-${index + 1}`, 'faculty', name),
  );
  const students = CATALOGUE.flatMap((programme) =>
    buildStudents(programme, getProgrammeFaculty(facultyMembers, programme), admissionYear),
  );
  const parents = buildParents(students);
  const admin = buildMember(SEED_IDS.admin, 'admin', 'Dr. Revathi Shenoy');
  const hod = buildMember('hod', 'admin', findMember(facultyMembers, HOD_FACULTY_ID).name);
  return {
    people: {
      admin,
      faculty: findMember(facultyMembers, SEED_IDS.faculty),
      student: findMember(students, SEED_IDS.student),
      strugglingStudent: findMember(students, SEED_IDS.strugglingStudent),
      parent: findMember(parents, SEED_IDS.parent),
      facultyMembers,
      students,
      parents,
    },
    memberships: [admin, hod, ...facultyMembers, ...students, ...parents],
  };
}
