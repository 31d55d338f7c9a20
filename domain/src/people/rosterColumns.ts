import { NAME_HEADINGS, ROLL_NUMBER_HEADINGS } from '../files/columns';
import type { Role } from './types';

const EMAIL_HEADINGS = ['E-mail', 'E-mail ID', 'E-mail Address', 'Mail ID', 'Mail'];

/** "Parent E-mail", "Parent's E-mail" and so on, for each owner and heading. */
function combineHeadings(owners: string[], headings: string[]): string[] {
  return owners.flatMap((owner) =>
    headings.flatMap((heading) => [`${owner} ${heading}`, `${owner}'s ${heading}`]),
  );
}

const PARENT_WORDS = ['Parent', 'Guardian', 'Parent/Guardian'];
const MENTOR_WORDS = ['Mentor', 'Proctor', 'Faculty Advisor', 'Class Advisor'];

export const ROSTER_HEADINGS = {
  name: [
    ...NAME_HEADINGS,
    ...combineHeadings(['Faculty', 'Staff'], ['Name']),
    'Name of the Faculty',
  ],
  firstName: ['First Name', 'Given Name'],
  middleName: ['Middle Name'],
  lastName: ['Last Name', 'Surname'],
  email: [
    ...EMAIL_HEADINGS,
    ...combineHeadings(['Student', 'Faculty', 'College', 'Official', 'Personal'], EMAIL_HEADINGS),
  ],
  role: ['Role', 'User Role', 'User Type'],
  rollNumber: ROLL_NUMBER_HEADINGS,
  programme: ['Programme', 'Program', 'Programme Code', 'Program Code', 'Branch'],
  batch: ['Batch', 'Admission Year', 'Year of Admission'],
  section: ['Section', 'Sec', 'Division', 'Div'],
  mentor: [...combineHeadings(MENTOR_WORDS, [...EMAIL_HEADINGS, 'Name']), ...MENTOR_WORDS],
  parentName: [...combineHeadings(PARENT_WORDS, ['Name']), ...PARENT_WORDS],
  parentEmail: combineHeadings(PARENT_WORDS, EMAIL_HEADINGS),
  fatherName: combineHeadings(['Father'], ['Name']),
  fatherEmail: combineHeadings(['Father'], EMAIL_HEADINGS),
  motherName: combineHeadings(['Mother'], ['Name']),
  motherEmail: combineHeadings(['Mother'], EMAIL_HEADINGS),
};

export type RosterField = keyof typeof ROSTER_HEADINGS;

export const ROLE_WORDS: Record<Role, string[]> = {
  admin: ['admin', 'administrator', 'management'],
  faculty: [
    'faculty',
    'teacher',
    'lecturer',
    'professor',
    'assistant professor',
    'asst professor',
    'associate professor',
  ],
  student: ['student', 'students'],
  parent: ['parent', 'guardian', 'father', 'mother'],
};
