import { compareNaturally } from '../text';
import { buildOptions } from './nirfTables';
import type { FacultyRecord, FigureField, FigureValues } from './types';

const MAX_AGE_YEARS = 100;
const MAX_EXPERIENCE_MONTHS = 70 * 12;

/** The columns of NIRF table 11. */
export const FACULTY_FIELDS: FigureField[] = [
  { id: 'name', label: 'Name', kind: 'text' },
  { id: 'age', label: 'Age', kind: 'count', max: MAX_AGE_YEARS },
  { id: 'designation', label: 'Designation', kind: 'text' },
  {
    id: 'gender',
    label: 'Gender',
    kind: 'choice',
    options: buildOptions('Female', 'Male', 'Other'),
  },
  { id: 'qualification', label: 'Qualification', kind: 'text' },
  {
    id: 'experienceMonths',
    label: 'Experience in months',
    kind: 'count',
    max: MAX_EXPERIENCE_MONTHS,
  },
  {
    id: 'currentlyWorking',
    label: 'Currently working',
    kind: 'choice',
    options: buildOptions('Yes', 'No'),
  },
  { id: 'joiningDate', label: 'Joining date', kind: 'date' },
  { id: 'leavingDate', label: 'Leaving date', kind: 'date', isOptional: true },
  {
    id: 'associationType',
    label: 'Association type',
    kind: 'choice',
    options: buildOptions('Regular', 'Contractual', 'Visiting'),
  },
];

export function getFacultyName({ values }: FacultyRecord): string {
  return String(values.name ?? '');
}

/** Ignores case, punctuation and a leading title, which lists of the same people differ in. */
export function getNameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/^((dr|prof|mr|mrs|ms)\b\.?\s*)+/, '')
    .replace(/[\s.,]/g, '');
}

export function sortFacultyRecords(records: FacultyRecord[]): FacultyRecord[] {
  const getKey = (record: FacultyRecord): string => getNameKey(getFacultyName(record));
  return [...records].sort((left, right) => compareNaturally(getKey(left), getKey(right)));
}

function getCadre(designation: string): 'professor' | 'associate' | 'assistant' | null {
  if (/\bass(is|t)/i.test(designation)) return 'assistant';
  if (/\basso/i.test(designation)) return 'associate';
  return /\b(prof|dean|principal|director)/i.test(designation) ? 'professor' : null;
}

function getDegree(qualification: string): 'doctorate' | 'masters' | null {
  if (/\bph\.?\s?d|\bdoctor/i.test(qualification)) return 'doctorate';
  return /\bm/i.test(qualification) ? 'masters' : null;
}

/** Visiting faculty apart, those who served from 31 August to 30 April of the academic year. */
function isCountedInYear(values: FigureValues, academicYear: number): boolean {
  const { joiningDate, leavingDate, currentlyWorking, associationType } = values;
  const hasJoined = typeof joiningDate === 'string' && joiningDate <= `${academicYear}-08-31`;
  const hasStayed =
    typeof leavingDate === 'string'
      ? leavingDate >= `${academicYear + 1}-04-30`
      : currentlyWorking !== 'No';
  return hasJoined && hasStayed && associationType !== 'Visiting';
}

/** The values of the faculty strength table; empty when the faculty table has nobody to count. */
export function countProgrammeFaculty(
  records: FacultyRecord[],
  programmeId: string,
  academicYear: number,
): FigureValues {
  const members = records
    .filter((record) => record.programmeId === programmeId)
    .filter(({ values }) => isCountedInYear(values, academicYear))
    .map(({ values }) => ({
      cadre: getCadre(String(values.designation ?? '')),
      degree: getDegree(String(values.qualification ?? '')),
    }))
    .filter(({ cadre }) => cadre !== null);
  if (members.length === 0) return {};
  const countMembers = (category: string): number =>
    members.filter(({ cadre, degree }) => cadre === category || degree === category).length;
  return {
    professorCount: countMembers('professor'),
    associateCount: countMembers('associate'),
    assistantCount: countMembers('assistant'),
    doctorateCount: countMembers('doctorate'),
    mastersCount: countMembers('masters'),
  };
}
