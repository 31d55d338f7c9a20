import { formatStoredNumber, readWorksheets } from './readWorksheets';
import { buildCsv, buildXlsx } from './writeTables';

async function readRows(fileName: string, content: Buffer) {
  return (await readWorksheets(fileName, content))[0]?.rows;
}

test('keeps empty lines, so that row numbers match the file', async () => {
  expect(await readRows('a.csv', Buffer.from('a;b\r\n\r\n"c;d"; e '))).toEqual([
    ['a', 'b'],
    [''],
    ['c;d', 'e'],
  ]);
});

test('prefers semicolons when every row also has decimal commas', async () => {
  const content = Buffer.from('USN;Q1;Q2\n1A;1,5;2,5\n2A;3,5;4,5');
  expect((await readRows('a.csv', content))?.[1]).toEqual(['1A', '1,5', '2,5']);
});

test('reads exported formula-like text back unchanged', async () => {
  const content = buildCsv({ name: 'Sheet', rows: [['=1+1', 'छात्र']] });
  expect((await readRows('a.csv', content))?.[0]).toEqual(['=1+1', 'छात्र']);
});

test('drops the binary noise of a stored number', async () => {
  const content = await buildXlsx([{ name: 'Sheet', rows: [[0.1 + 0.2, '007']] }]);
  expect(await readRows('a.xlsx', content)).toEqual([['0.3', '007']]);
});

test.each([
  ['a.xls', Buffer.from('a'), 'Choose a .csv or .xlsx file'],
  ['a.xlsx', Buffer.from('not a workbook'), "can't be opened"],
  ['a.csv', Buffer.from([0x52, 0xe9, 0x2c]), 'not UTF-8'],
  ['a.csv', Buffer.from('a,b\n"c,d\ne,f'), 'Row 2 has a quotation mark'],
])('refuses an unreadable %s', async (fileName, content, message) => {
  await expect(readWorksheets(fileName, content)).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining(message) },
  });
});

test.each([
  ['9177240310420001', '9177240310420001'],
  ['9.177240310420001E+15', '9177240310420001'],
  ['9.17724031042E15', '9.17724031042E+15'],
  ['3.1001E4', '31001'],
])('formats the stored number %s as %s', (text, expectedText) => {
  expect(formatStoredNumber(text)).toBe(expectedText);
});
