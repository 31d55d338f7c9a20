import { groupBy, uniq } from 'es-toolkit';

import type { Programme } from '../institution/types';
import type { ResolvedRosterRow, RosterError, RosterLocation, RosterRow } from './rosterTypes';
import type { Membership, Role } from './types';

/** A row may refer only to people of an earlier role: a student to a mentor, a parent to a child. */
const IMPORT_ORDER: Role[] = ['admin', 'faculty', 'student', 'parent'];

interface RosterLookups {
  defaultRole: Role;
  programmes: Pick<Programme, 'id' | 'code' | 'name'>[];
  faculty: Pick<Membership, 'name' | 'email'>[];
}

/** Ignores case, spacing and punctuation, so that "B.E. CSE" matches "BE CSE". */
function getMatchKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,\-()]/g, '');
}

export function formatLocation({ sheetName, rowNumber }: RosterLocation): string {
  return sheetName === null ? `Row ${rowNumber}` : `${sheetName}, row ${rowNumber}`;
}

/** The values that no two rows may share, each with its label. */
function getUniqueKeys({ role, email, rollNumber }: ResolvedRosterRow): [string, string][] {
  if (role === 'parent') return [[`parent ${email} ${rollNumber}`, 'e-mail']];
  const keys: [string, string][] = [];
  if (role === 'student') keys.push([`rollNumber ${rollNumber}`, 'roll number']);
  if (email !== null) keys.push([`${role} ${email}`, 'e-mail']);
  return keys;
}

function createRowResolver(
  rows: RosterRow[],
  { defaultRole, programmes, faculty }: RosterLookups,
): (row: RosterRow) => ResolvedRosterRow | string {
  const programmeIdByKey = new Map(
    programmes.flatMap(({ id, code, name }) => [
      [getMatchKey(name), id],
      [getMatchKey(code), id],
    ]),
  );
  const mentors = [...faculty, ...rows.filter(({ role }) => (role ?? defaultRole) === 'faculty')];
  const mentorsByKey = new Map(Object.entries(groupBy(mentors, ({ name }) => getMatchKey(name))));
  const findMentorEmails = (mentor: string): (string | null)[] =>
    mentor.includes('@')
      ? [mentor.toLowerCase()]
      : uniq((mentorsByKey.get(getMatchKey(mentor)) ?? []).map(({ email }) => email));

  return ({ programme, mentor, ...fields }) => {
    const role = fields.role ?? defaultRole;
    const row = { ...fields, role, programmeId: null, mentorEmail: null };
    if (role !== 'student') return row.email === null ? 'The e-mail address is missing.' : row;
    if (row.rollNumber === null) return 'The roll number is missing.';

    const programmeId = programme === null ? null : programmeIdByKey.get(getMatchKey(programme));
    if (programmeId === undefined) return `No programme has the code or name "${programme}".`;
    const [mentorEmail, ...otherEmails] = mentor === null ? [null] : findMentorEmails(mentor);
    if (mentorEmail === undefined) return `No faculty member is named "${mentor}".`;
    if (otherEmails.length > 0) {
      return `Several faculty members are named "${mentor}". Use the mentor's e-mail.`;
    }
    return { ...row, programmeId, mentorEmail };
  };
}

/** Makes the checks that need the whole file, and returns its rows in the order to import them. */
export function resolveRoster(
  rows: RosterRow[],
  lookups: RosterLookups,
): { resolvedRows: ResolvedRosterRow[]; errors: RosterError[] } {
  const resolveRow = createRowResolver(rows, lookups);
  const firstRowByKey = new Map<string, RosterLocation>();
  const resolvedRows: ResolvedRosterRow[] = [];
  const errors: RosterError[] = [];

  for (const row of rows) {
    const { sheetName, rowNumber, name } = row;
    const resolvedRow = resolveRow(row);
    if (typeof resolvedRow === 'string') {
      errors.push({ sheetName, rowNumber, name, message: resolvedRow });
      continue;
    }
    const uniqueKeys = getUniqueKeys(resolvedRow);
    const [message] = uniqueKeys.flatMap(([key, label]) => {
      const firstRow = firstRowByKey.get(key);
      return firstRow ? [`${formatLocation(firstRow)} has the same ${label}.`] : [];
    });
    if (message) {
      errors.push({ sheetName, rowNumber, name, message });
      continue;
    }
    uniqueKeys.forEach(([key]) => firstRowByKey.set(key, row));
    resolvedRows.push(resolvedRow);
  }
  return {
    resolvedRows: IMPORT_ORDER.flatMap((role) => resolvedRows.filter((row) => row.role === role)),
    errors,
  };
}
