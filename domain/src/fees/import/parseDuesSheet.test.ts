import { type DuesSheetOptions, parseDuesSheet } from './parseDuesSheet';
import { MAX_IMPORT_ROW_COUNT } from './types';

const HEADINGS = ['Roll No', 'Fee head', 'Amount', 'Due date', 'Academic year'];
const OPTIONS: DuesSheetOptions = {
  feeHeads: [{ id: 'tuition', name: 'Tuition fee', amountPaise: 100 }],
  academicYear: 2026,
  dateOrder: null,
};

function buildRow({
  rollNumber = 'CS001',
  feeHead = 'tuition FEE',
  amount = '500',
  date = '2026-08-10',
  year = '',
} = {}) {
  return [rollNumber, feeHead, amount, date, year];
}

function parseRows(rows: string[][], options: Partial<DuesSheetOptions> = {}) {
  return parseDuesSheet([{ name: 'Dues', rows: [HEADINGS, ...rows] }], { ...OPTIONS, ...options });
}

test.each([
  '2026-08-25',
  '2026/8/25',
  '25/08/2026',
  '8/25/26',
  '25.08.2026',
  '25-Aug-26',
  '25th August 2026',
  'Aug 25, 2026',
  '2026-08-25 00:00:00',
])('reads the date %s without a date order', (date) => {
  expect(parseRows([buildRow({ date })]).rows).toMatchObject([{ dueDate: '2026-08-25' }]);
});

test('reports an ambiguous date, even when other rows suggest an order', () => {
  const sheet = parseRows([buildRow({ date: '25/08/2026' }), buildRow({ date: '01/02/2027' })]);

  expect(sheet.ambiguousDate).toEqual({
    rowNumber: 3,
    text: '01/02/2027',
    dayFirst: '2027-02-01',
    monthFirst: '2027-01-02',
  });
});

test('a chosen date order is applied to every row', () => {
  const rows = [buildRow({ date: '01/02/2027' }), buildRow({ date: '25/08/2026' })];

  expect(parseRows(rows, { dateOrder: 'monthFirst' })).toMatchObject({
    rows: [{ dueDate: '2027-01-02' }],
    problems: [{ rowNumber: 3 }],
  });
});

test.each([
  [{ rollNumber: '' }, 'The roll number is missing'],
  [{ rollNumber: '9.17724E+15' }, 'has shortened this roll number'],
  [{ feeHead: 'Bus' }, '“Bus” is not a valid fee head'],
  [{ amount: '0' }, '“0” is not a valid amount'],
  [{ amount: '45.000,50' }, '“45.000,50” is not a valid amount'],
  [{ date: '31 Feb 2027' }, '“31 Feb 2027” is not a valid due date'],
  [{ date: '46244' }, '“46244” is not a valid due date'],
  [{ date: '2019-08-10' }, 'is long before 2026–27'],
  [{ year: '2026' }, '“2026” is not a valid academic year'],
])('names the row and value of %j', (cells, expectedText) => {
  expect(parseRows([buildRow(cells)])).toMatchObject({
    rows: [],
    problems: [{ rowNumber: 2, message: expect.stringContaining(expectedText) }],
  });
});

test("numbers a student's dates as instalments and keeps arrears in their own year", () => {
  const sheet = parseRows([
    buildRow({ date: '2027-01-10' }),
    buildRow({ date: '2026-08-10' }),
    buildRow({ date: '2025-08-10', year: '2025-26' }),
  ]);

  expect(sheet.rows).toMatchObject([
    { rowNumber: 3, title: 'Tuition fee, instalment 1 of 2' },
    { rowNumber: 2, title: 'Tuition fee, instalment 2 of 2' },
    { rowNumber: 4, title: 'Tuition fee', academicYear: 2025 },
  ]);
});

test('reports a repeated row', () => {
  expect(parseRows([buildRow(), buildRow()]).problems).toEqual([
    { rowNumber: 3, message: 'Row 2 has the same student, fee head and due date.' },
  ]);
});

test('skips titles, empty rows and a total', () => {
  const rows = [['Kaveri Institute'], HEADINGS, [], buildRow(), ['Total', '', '500']];

  expect(parseDuesSheet([{ name: 'Dues', rows }], OPTIONS)).toMatchObject({
    rows: [{ rowNumber: 4 }],
    problems: [],
  });
});

test('refuses a file without a required column', () => {
  const worksheet = { name: 'Dues', rows: [HEADINGS.slice(0, 3), buildRow()] };

  expect(() => parseDuesSheet([worksheet], OPTIONS)).toThrow('missingFields=dueDate');
});

test('refuses a workbook with dues on two sheets', () => {
  const worksheet = { name: 'Dues', rows: [HEADINGS, buildRow()] };

  expect(() => parseDuesSheet([worksheet, worksheet], OPTIONS)).toThrow('more than one worksheet');
});

test('refuses more rows than the limit', () => {
  expect(() => parseRows(Array(MAX_IMPORT_ROW_COUNT + 1).fill(buildRow()))).toThrow('exceeds');
});
