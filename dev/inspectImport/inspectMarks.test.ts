import { RefusalError } from '@sopan/domain/errors';
import { readWorksheets } from '@sopan/functions/files/readWorksheets';
import { buildXlsx } from '@sopan/functions/files/writeTables';
import { range } from 'es-toolkit';

import { inspectMarks } from './inspectMarks';

const PLAIN_SHEET = `Roll No,Name,Q1a,Q1b,Q2
Max marks,,5,5,10
CO,,CO1,CO1,CO2
Bloom,,1,2,6
007,Asha,3,4.5,6
008,Binu,AB,AB,AB
009,Chandra,0,,5`;

const EITHER_OR_SHEET = `Roll No.,Name,Section,Is Absent,Total Marks,1,2.1,2.2
Max,,,,11,3,8,8
CO,,,,,CO1,CO2,CO2
9100000000000001,Asha,C,,7,1,6,
9100000000000002,Binu,C,,7,2,,5
9100000000000003,Chandra,C,Y,,,,
9100000000000005,Devi,C,,5,3,2,
9100000000000007,Eshan,C,,10,3,,7
9100000000000009,Farah,C,,9,3,2,6
,,,,,,,
Leave the other question empty.,,,,,,,`;

const TITLED_SHEET = `,Example College,,,,,
,Subject: Networks,,,Class: TE,,
,,,,,,
,,,CO,CO1,CO2,
,,,,Q1,Q2,Total
,Sr.No.,Roll No.,Name,10,20,30
,1,31001,Asha,4.5,13,17.5
,2,31002,Max,A,A,A
,Students present,,,1,1,
,Signature of faculty,,,,,`;

const SHEETS = { plain: PLAIN_SHEET, eitherOr: EITHER_OR_SHEET, titled: TITLED_SHEET };

async function inspectCsv(text: string) {
  return inspectMarks(await readWorksheets('marks.csv', Buffer.from(text)));
}

function buildTable(name: string, text: string) {
  const toCell = (cell: string) =>
    /^(0|[1-9]\d{0,8})(\.\d+)?$/.test(cell) ? Number(cell) : cell || null;
  return { name, rows: text.split('\n').map((line) => line.split(',').map(toCell)) };
}

async function describeItems(text: string) {
  const { items } = await inspectCsv(text);
  return items.map(({ label, maxMarks, coCodes }) => `${label}/${maxMarks}/${coCodes.join('+')}`);
}

async function getRefusalMessage(text: string) {
  const error = await inspectCsv(text).catch((reason: unknown) => reason);
  return error instanceof RefusalError ? error.details.userMessage : error;
}

test('reads captioned header rows, leading zeros, blanks and absences', async () => {
  expect(await inspectCsv(PLAIN_SHEET)).toEqual({
    items: [
      { label: 'Q1a', maxMarks: 5, coCodes: ['CO1'], bloomLevel: 1 },
      { label: 'Q1b', maxMarks: 5, coCodes: ['CO1'], bloomLevel: 2 },
      { label: 'Q2', maxMarks: 10, coCodes: ['CO2'], bloomLevel: 6 },
    ],
    rows: [
      { rollNumber: '007', marks: [3, 4.5, 6] },
      { rollNumber: '008', marks: ['absent', 'absent', 'absent'] },
      { rollNumber: '009', marks: [0, null, 5] },
    ],
    attainment: [
      { coCode: 'CO1', achievedCount: 1, scoredCount: 2, level: 1 },
      { coCode: 'CO2', achievedCount: 1, scoredCount: 2, level: 1 },
    ],
    validationErrors: [],
  });
});

test('reads numbered questions, an absent flag and 16-digit roll numbers', async () => {
  expect(await describeItems(EITHER_OR_SHEET)).toEqual(['1/3/CO1', '2.1/8/CO2', '2.2/8/CO2']);
  expect((await inspectCsv(EITHER_OR_SHEET)).rows.slice(1, 3)).toEqual([
    { rollNumber: '9100000000000002', marks: [2, null, 5] },
    { rollNumber: '9100000000000003', marks: ['absent', 'absent', 'absent'] },
  ]);
});

test('counts only the better answer of a detected either/or pair', async () => {
  const { attainment } = await inspectCsv(EITHER_OR_SHEET);
  expect(attainment[1]).toEqual({ coCode: 'CO2', achievedCount: 4, scoredCount: 5, level: 3 });
});

test('skips titles, margins, serial numbers, totals and the footer', async () => {
  expect(await describeItems(TITLED_SHEET)).toEqual(['Q1/10/CO1', 'Q2/20/CO2']);
  expect(await inspectCsv(TITLED_SHEET)).toMatchObject({
    rows: [
      { rollNumber: '31001', marks: [4.5, 13] },
      { rollNumber: '31002', marks: ['absent', 'absent'] },
    ],
    validationErrors: [],
  });
});

describe.each(Object.entries(SHEETS))('the %s sheet gives the same result', (_, text) => {
  test.each([
    ['semicolons and decimal commas', text.replaceAll(',', ';').replace(/\.5\b/g, ',5')],
    ['tabs', text.replaceAll(',', '\t')],
    ['CRLF and a byte-order mark', `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['CR', text.replaceAll('\n', '\r')],
    ['semicolons under an unpadded title', `Marks, term 1\n\n${text.replaceAll(',', ';')}`],
    ['a separator line', `sep=;\n${text.replaceAll(',', ';')}`],
    ['empty rows', text.replaceAll('\n', '\n\n')],
  ])('with %s', async (_name, variant) => {
    expect(await inspectCsv(variant)).toEqual(await inspectCsv(text));
  });

  test('as XLSX, behind a worksheet of instructions', async () => {
    const workbook = await buildXlsx([
      buildTable('Read me', 'Fill in the marks'),
      buildTable('Marks', text),
    ]);
    expect(inspectMarks(await readWorksheets('marks.xlsx', workbook))).toEqual(
      await inspectCsv(text),
    );
  });
});

test.each([
  [
    'COs with a maximum in the heading',
    'USN,CO1 (40),co 2 (20)\n1A,30,10',
    ['CO1/40/CO1', 'CO2/20/CO2'],
  ],
  ['COs over a row of maxima', 'PRN,CO1,C02\nOut of,40,20\n1A,30,10', ['CO1/40/CO1', 'CO2/20/CO2']],
  [
    'COs above maxima in the header row',
    ',CO1,CO2\nPRN,40,20\n1A,30,10',
    ['CO1/40/CO1', 'CO2/20/CO2'],
  ],
  [
    'maxima in the last row',
    'Reg No,Q1,Q2\n1A,3,4\nAverage,3,4\nMax marks,5,8',
    ['Q1/5/', 'Q2/8/'],
  ],
  ['uncaptioned maxima in the last row', 'Reg No,Q1,Q2\n1A,3,4\n2A,4,5\n,5,8', ['Q1/5/', 'Q2/8/']],
  [
    'uncaptioned sums in the last row',
    'Reg No,Q1,Q2\n1A,3,4\n2A,4,5\n,7,9',
    ['Q1/null/', 'Q2/null/'],
  ],
  ['a highest score under the maxima', 'USN,Q1 (5),Q2 (8)\n1A,3,4\nMax,3,4', ['Q1/5/', 'Q2/8/']],
  ['question numbers over maxima', ',1,2,3\nUSN,5,10,15\n1A,3,4,5', ['1/5/', '2/10/', '3/15/']],
  [
    'merged questions over sub-parts',
    'USN,Name,Q1,,Q2,,Total\n,,a,b,a,b,\n,,CO1,,CO2,CO3,\n,,5,5,4,6,20\n1A,Asha,1,2,3,4,10',
    ['Q1a/5/CO1', 'Q1b/5/CO1', 'Q2a/4/CO2', 'Q2b/6/CO3'],
  ],
  [
    'COs merged over questions',
    ',CO1,,CO2\nUSN,Q1,Q2,Q3\nMax,5,5,5\n1A,1,2,3',
    ['Q1/5/CO1', 'Q2/5/CO1', 'Q3/5/CO2'],
  ],
  [
    'COs repeated under merged tests',
    'USN,Test 1,,Test 2,\n,CO1,CO2,CO1,CO2\nMax,5,5,8,8\n1A,1,2,3,4',
    ['Test 1 CO1/5/CO1', 'Test 1 CO2/5/CO2', 'Test 2 CO1/8/CO1', 'Test 2 CO2/8/CO2'],
  ],
  [
    'a merged banner over question numbers',
    'USN,Name,Marks obtained,,\n,,1,2,3\n,Max,5,5,5\n1A,Asha,1,2,3',
    ['1/5/', '2/5/', '3/5/'],
  ],
  ['only a total', 'USN,Name,Total (70)\nCO,,CO1 to CO3\n1A,Asha,41', ['Total/70/CO1+CO2+CO3']],
  ['a summary above the students', 'USN,Q1,Q2\nAverage,3,4\nMax,5,8\n1A,3,4', ['Q1/5/', 'Q2/8/']],
  [
    'a maximum in the title',
    'Max marks,30,,\nUSN,Q1,Q2,Q3\n1A,3,4,5',
    ['Q1/null/', 'Q2/null/', 'Q3/null/'],
  ],
  [
    'CO totals beside the questions',
    'USN,Q1,Q2,Total,CO1,CO2\nCO,CO1,CO2,,,\nMax,5,5,10,5,5\n1A,1,2,3,1,2',
    ['Q1/5/CO1', 'Q2/5/CO2'],
  ],
  [
    'a longer roll number heading',
    'Name,Networks\nRoll No / USN,Q1\nMax. marks →,5\n1A,4',
    ['Q1/5/'],
  ],
  ['the name heading in another row', 'USN,,Q1\n,Name,5\n1A,Asha,4', ['Q1/5/']],
  [
    'a flag heading above the maxima',
    ',,Absent,Q1,Q2\nUSN,Name,,5,8\n1A,Asha,N,4,4',
    ['Q1/5/', 'Q2/8/'],
  ],
  ['text and phone columns', 'USN,Town,Contact,Viva\n1A,Pune,9000000001,4', ['Viva/null/']],
])('detects the items of a sheet with %s', async (_, text, expectedItems) => {
  expect(await describeItems(text)).toEqual(expectedItems);
});

test.each([
  ['a grade', '3A,Chandra,,FF,1', 'D', '"FF" in Q1 is not a mark'],
  [
    'a mark above the maximum',
    '3A,Chandra,,1,5.5',
    'E',
    '5.5 is more than the maximum of 5 for Q2',
  ],
  ['three decimals', '3A,Chandra,,1.125,1', 'D', 'more than two decimals'],
  ['marks of an absent student', '3A,Chandra,Y,1,1', 'C', 'marked absent but also has marks'],
  ['an unknown flag', '3A,Chandra,maybe,1,1', 'C', 'should be Y or N'],
  ['a missing roll number', ',Chandra,,1,1', 'A', 'no roll number'],
  ['a shortened roll number', '9.17724E+15,Chandra,,1,1', 'A', 'shortened this roll number'],
  ['an unquoted decimal comma', '3A,Chandra,,1,5,2', 'F', 'more cells than the header'],
])('reports %s by row and column', async (_, line, column, message) => {
  const text = `USN,Name,Absent,Q1,Q2\nMax,,,5,5\n1A,Asha,,1,2\n\n${line}`;
  expect((await inspectCsv(text)).validationErrors).toEqual([
    { row: 5, column, message: expect.stringContaining(message) },
  ]);
});

test('does not read a first student without a roll number as the maxima', async () => {
  expect(await inspectCsv('USN,Name,Q1\n,Asha,3\n2A,Binu,4')).toMatchObject({
    items: [{ maxMarks: null }],
    validationErrors: [{ row: 2 }],
  });
});

test('drops both rows of a roll number that has different marks', async () => {
  expect(await inspectCsv('USN,Q1\n1A,3\n2A,4\n1a,5\n2A,4')).toMatchObject({
    rows: [{ rollNumber: '2A' }],
    validationErrors: [{ row: 2 }, { row: 4 }],
  });
});

test('reports a very long cell without quoting all of it', async () => {
  const { validationErrors } = await inspectCsv(
    `USN,Q1,${'#'.repeat(200_000)}a\n1A,${'1'.repeat(200_000)}x`,
  );
  expect(validationErrors).toEqual([
    { row: 2, column: 'B', message: expect.stringMatching(/^.{1,120}$/) },
  ]);
});

test('skips a header that repeats after a page break', async () => {
  expect(await inspectCsv('USN,1,2\n1A,3,4\nPage 2,,\nUSN,1,2\n2A,4,5')).toMatchObject({
    rows: [{ rollNumber: '1A' }, { rollNumber: '2A' }],
    validationErrors: [],
  });
});

test.each([
  ['no cells', ',,\n', 'This file is empty.'],
  ['no roll number column', 'Name,Q1\nAsha,3', 'No roll number column'],
  ['no students', 'USN,Q1\nMax,5', 'No students'],
  ['no marks', 'USN,Name\n1A,Asha', 'No column of marks'],
  [
    '501 students',
    `USN,Q1\n${range(501)
      .map((index) => `R${index},1`)
      .join('\n')}`,
    'at most 500 students',
  ],
  [
    '101 items',
    `USN,${range(101)
      .map((index) => `Q${index}`)
      .join(',')}\n1A,1`,
    'at most 100 questions',
  ],
])('refuses a sheet with %s', async (_, text, message) => {
  expect(await getRefusalMessage(text)).toContain(message);
});
