import { range } from 'es-toolkit';

import type { Worksheet } from '../files/types';
import { parseRoster } from './parseRoster';

function buildSheet(lines: string[], name = 'Sheet1'): Worksheet {
  return { name, rows: lines.map((line) => line.split(',')) };
}

function parseLines(...lines: string[]) {
  return parseRoster([buildSheet(lines)]);
}

test('finds the header below a title and keeps the row numbers of the file', () => {
  const { rows } = parseLines(
    'Second year list,,,,',
    ',,,,',
    'Sl. No,USN,Student Name,E-mail ID,Role',
    ',,,,',
    '1,1xy24cs001,Aditi Rao,Aditi@College.Example,STUDENT',
  );
  expect(rows).toMatchObject([
    {
      rowNumber: 5,
      name: 'Aditi Rao',
      email: 'aditi@college.example',
      role: 'student',
      rollNumber: '1XY24CS001',
    },
  ]);
});

test('reads a list without e-mail and role columns', () => {
  expect(parseLines('PRN,Name', '0012345678901234,Aditi Rao').rows).toMatchObject([
    { rollNumber: '0012345678901234', email: null, role: null },
  ]);
});

test('joins first and last names', () => {
  expect(parseLines('Surname,First Name,Roll No', 'Rao,Aditi,1').rows[0]?.name).toBe('Aditi Rao');
});

test('pairs each parent e-mail with its own name column', () => {
  const { rows } = parseLines(
    "Name,Roll No,Father's Name,Mother's Name,Mother's Email",
    'Aditi Rao,1,Prakash Rao,Uma Rao,uma@home.example',
  );
  expect(rows[0]?.parents).toEqual([{ name: 'Uma Rao', email: 'uma@home.example' }]);
});

test.each(['-', 'NA', 'N/A', '#N/A', 'nil'])('reads %s as a blank cell', (text) => {
  expect(parseLines('Name,Roll No,Email', `Aditi,1,${text}`).rows[0]?.email).toBeNull();
});

test.each([
  ['2024.0', '2024'],
  ['2,024', '2024'],
  ['1,00,245.00', '100245'],
  ['２０２４', '2024'],
  ['0071', '0071'],
  ['24.10', '24.10'],
])('reads the roll number and batch %s as %s', (text, expected) => {
  const rows = [
    ['Name', 'Roll No', 'Batch'],
    ['Aditi', text, text],
  ];
  expect(parseRoster([{ name: 'A', rows }]).rows).toMatchObject([
    { rollNumber: expected, batch: expected },
  ]);
});

test.each(['Faculty.', 'Asst. Professor', 'ＴＥＡＣＨＥＲ'])('reads the role %s', (text) => {
  expect(parseLines('Name,Email,Role', `Farida,f@c.example,${text}`).rows[0]?.role).toBe('faculty');
});

test('skips numbered blank rows and totals', () => {
  const roster = parseLines('S No,Name,Roll No,Fee', '1,Aditi,1,500', '2,,,', 'Total,,,500');
  expect(roster).toMatchObject({ rows: [{ name: 'Aditi' }], validationErrors: [] });
});

test('skips a repeated header row', () => {
  const roster = parseLines('Name,Roll No', 'Aditi,1', 'Name,Roll No', 'Dev,2');
  expect(roster.rows.map(({ name }) => name)).toEqual(['Aditi', 'Dev']);
});

test('lists the columns that it does not use', () => {
  expect(parseLines('S No,Name,Roll No,Phone', '1,Aditi,1,98').ignoredColumns).toEqual(['Phone']);
});

test('reads every worksheet that has a header, and names the others', () => {
  const roster = parseRoster([
    buildSheet(['Read me first'], 'Notes'),
    buildSheet(['Name,Roll No', 'Aditi,1'], 'A'),
    buildSheet(['Roll No,Name', '2,Dev'], 'B'),
  ]);
  expect(roster).toMatchObject({
    rows: [{ sheetName: 'A' }, { sheetName: 'B', name: 'Dev' }],
    ignoredSheetNames: ['Notes'],
  });
});

test.each([
  [',1,,', 'The name is missing'],
  ['Aditi,1,aditi@college,', 'E-mail "aditi@college"'],
  ['Aditi,1,,principal', 'Role "principal"'],
  ['Aditi,9.17724E+15,,', 'shortened this roll number'],
  ['Total 60,,,', 'neither a roll number nor an e-mail'],
  ['Rao,Aditi,1,,student', 'more cells than the header'],
])('reports the row %s and keeps the others', (line, expectedMessage) => {
  expect(parseLines('Name,Roll No,Email,Role', line, 'Dev,2,,')).toMatchObject({
    rows: [{ name: 'Dev' }],
    validationErrors: [{ rowNumber: 2, message: expect.stringContaining(expectedMessage) }],
  });
});

test('refuses a file without a header', () => {
  expect(() => parseLines('Aditi,1')).toThrow('no worksheet has a roster header');
});

describe('the row limit', () => {
  const buildLines = (rowCount: number) => [
    'Name,Roll No',
    ...range(rowCount).map((index) => `Student ${index},${index}`),
  ];

  test('admits 5,000 rows', () => {
    expect(parseRoster([buildSheet(buildLines(5000))]).rows).toHaveLength(5000);
  });

  test('refuses 5,001 rows', () => {
    expect(() => parseRoster([buildSheet(buildLines(5001))])).toThrow('rowCount=5001 exceeds 5000');
  });
});
