import {
  findColumnIndex,
  findHeader,
  getColumnLetter,
  matchesHeading,
  NAME_HEADINGS,
  ROLL_NUMBER_HEADINGS,
} from './columns';
import { isTruncatedRollNumber, normalizeRollNumber } from './rollNumbers';

const HEADINGS_BY_FIELD = { rollNumber: ROLL_NUMBER_HEADINGS, name: NAME_HEADINGS };

test.each(['ROLL NO.', 'roll_number', 'Roll #', 'U.S.N', 'Reg. No', 'PRN'])(
  'recognizes %s as a roll number heading',
  (heading) => expect(matchesHeading(heading, ROLL_NUMBER_HEADINGS)).toBe(true),
);

test('prefers the earlier heading when a row has two', () => {
  expect(findColumnIndex(['PRN', 'Roll No'], ROLL_NUMBER_HEADINGS)).toBe(1);
});

test('finds the header below title rows that name fewer fields', () => {
  const rows = [['Name', 'Data Structures'], [], ['Sl. No', 'USN', 'Student Name']];
  expect(findHeader(rows, HEADINGS_BY_FIELD)).toEqual({
    rowIndex: 2,
    columnIndexByField: { rollNumber: 1, name: 2 },
  });
});

test('returns null when no row names a field', () => {
  expect(findHeader([['24CS001', '7']], HEADINGS_BY_FIELD)).toBeNull();
});

test('names columns as a spreadsheet does', () => {
  expect([0, 25, 26, 701, 702].map(getColumnLetter)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
});

test('normalizes case and spacing of a roll number and keeps leading zeros', () => {
  expect(normalizeRollNumber("'007 cs 12")).toBe('007CS12');
});

test('tells scientific notation from a roll number that contains an E', () => {
  expect(['9.17724E+15', '24E015'].map(isTruncatedRollNumber)).toEqual([true, false]);
});
