import { maxBy } from 'es-toolkit';

/** Titles and summaries may precede the header, but not more rows than this. */
export const MAX_HEADER_ROW_COUNT = 50;

/** Longer text is a title or a note. The limit also bounds the time that patterns take. */
export const MAX_HEADING_LENGTH = 200;

const ALPHABET_LENGTH = 26;

/** In order of preference, for a sheet that has several of them. */
export const ROLL_NUMBER_HEADINGS = [
  'Roll No',
  'Roll',
  'Student Roll No',
  'University Roll No',
  'USN',
  'USN No',
  'Reg No',
  'Regd No',
  'Register No',
  'Registration No',
  'PRN',
  'PRN No',
  'Enrolment No',
  'Enrollment No',
  'Hall Ticket No',
  'HT No',
  'Student ID',
];

export const NAME_HEADINGS = [
  'Name',
  'Student Name',
  'Name of Student',
  'Name of the Student',
  "Student's Name",
  'Full Name',
  'Candidate Name',
  'Name of the Candidate',
  'Student',
];

export const SERIAL_NUMBER_HEADINGS = ['Sr No', 'Sl No', 'S No', 'Serial No', 'No', 'Sr', 'Sl'];

export interface Header<Field extends string> {
  rowIndex: number;
  /** A field without a column has no key. */
  columnIndexByField: Partial<Record<Field, number>>;
}

/** Ignores case, spacing and ASCII punctuation, and equates "No", "Number" and "#". */
export function normalizeHeading(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/(number|#)\W*$/, 'no')
    .replace(/[\s!-/:-@[-`{-~’–—]/g, '');
}

export function matchesHeading(text: string, headings: readonly string[]): boolean {
  return findColumnIndex([text], headings) !== undefined;
}

/** The column of the earliest of `headings` that `row` has. */
export function findColumnIndex(row: string[], headings: readonly string[]): number | undefined {
  const normalizedRow = row.map(normalizeHeading);
  return headings
    .map((heading) => normalizedRow.indexOf(normalizeHeading(heading)))
    .find((columnIndex) => columnIndex >= 0);
}

/** The first of the leading rows that names the most fields; null when no row names any. */
export function findHeader<Field extends string>(
  rows: string[][],
  headingsByField: Record<Field, readonly string[]>,
): Header<Field> | null {
  const fields = Object.keys(headingsByField) as Field[];
  const candidates = rows.slice(0, MAX_HEADER_ROW_COUNT).map((row, rowIndex) => {
    const columnIndexByField: Header<Field>['columnIndexByField'] = {};
    for (const field of fields) {
      const columnIndex = findColumnIndex(row, headingsByField[field]);
      if (columnIndex !== undefined) columnIndexByField[field] = columnIndex;
    }
    return { rowIndex, columnIndexByField };
  });
  const countFields = (header: Header<Field>): number =>
    Object.keys(header.columnIndexByField).length;
  const bestHeader = maxBy(candidates, countFields);
  return bestHeader && countFields(bestHeader) > 0 ? bestHeader : null;
}

/** The empty string for a missing row, column or cell. */
export function getCellText(row: string[] | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row?.[columnIndex] ?? '');
}

export function isEmptyRow(row: string[]): boolean {
  return row.every((text) => text === '');
}

/** As a spreadsheet names it: 0 is "A" and 26 is "AA". */
export function getColumnLetter(columnIndex: number): string {
  const prefix =
    columnIndex < ALPHABET_LENGTH
      ? ''
      : getColumnLetter(Math.floor(columnIndex / ALPHABET_LENGTH) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % ALPHABET_LENGTH));
}
