import type { DateOrder } from '../files/readDate';
import { type FacultySheet, parseFacultySheet } from './parseFacultySheet';

const HEADER = 'Name,Designation,Joining date';

function parseLines(lines: string[], dateOrder: DateOrder | null = null): FacultySheet {
  const worksheets = [{ name: 'Faculty', rows: lines.map((line) => line.split(',')) }];
  const programmes = [{ id: 'cse', code: 'CSE', name: 'Computer Science' }];
  return parseFacultySheet(worksheets, { programmes, dateOrder });
}

function listJoiningDates({ rows }: FacultySheet): unknown[] {
  return rows.map(({ values }) => values.joiningDate);
}

test("reads NIRF's own layout below a title", () => {
  const { rows } = parseLines([
    'Faculty Details',
    'Srno,Name,Age,Designation,Gender,Qualification,Experience (In Months),Currently working with institution?,Joining Date,Leaving Date,Association type,Dept',
    '1,Asha Rao,52,Professor,F,Ph.D,300,Yes,25-06-1998,--,Adhoc / Contractual,cse',
  ]);

  expect(rows).toEqual([
    {
      programmeId: 'cse',
      values: {
        name: 'Asha Rao',
        age: 52,
        designation: 'Professor',
        gender: 'Female',
        qualification: 'Ph.D',
        experienceMonths: 300,
        currentlyWorking: 'Yes',
        joiningDate: '1998-06-25',
        leavingDate: null,
        associationType: 'Contractual',
      },
    },
  ]);
});

test('one unambiguous date settles the order of the others', () => {
  const sheet = parseLines([HEADER, 'Asha,Professor,01/07/2015', 'Ravi,Professor,06/25/2015']);

  expect(listJoiningDates(sheet)).toEqual(['2015-01-07', '2015-06-25']);
});

test('asks about the order when no date settles it', () => {
  expect(parseLines([HEADER, 'Asha,Professor,01/07/2015']).ambiguousDate).toEqual({
    text: '01/07/2015',
    dayFirst: '2015-07-01',
    monthFirst: '2015-01-07',
  });
});

test('follows the chosen order', () => {
  const sheet = parseLines([HEADER, 'Asha,Professor,01/07/98'], 'dayFirst');

  expect(listJoiningDates(sheet)).toEqual(['1998-07-01']);
});

test('names the row and column of each bad cell', () => {
  const { problems } = parseLines(['Name,Age,Gender', 'Asha,forty,F', ',40,M', 'Ravi,400,M']);

  expect(problems).toEqual([
    { rowNumber: 2, message: "Age: “forty” can't be read. Write a whole number." },
    { rowNumber: 3, message: 'Name: Enter the name.' },
    { rowNumber: 4, message: 'Age: Enter a whole number from 0 to 100.' },
  ]);
});

test('does not take experience in years for months', () => {
  const sheet = parseLines([`${HEADER},Experience (years)`, 'Asha,Professor,,20']);

  expect(sheet.missingColumns).toContain('Experience in months');
});

test('skips empty rows, a repeated header and a total', () => {
  const sheet = parseLines([HEADER, 'Asha,Professor,', ',,', HEADER, 'Total,1,']);

  expect(sheet.rows).toHaveLength(1);
});

test('refuses a file that is not a faculty list', () => {
  expect(() => parseLines(['Roll No,Name', '1,Asha'])).toThrow('no header');
});
