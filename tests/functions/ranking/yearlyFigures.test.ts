import type { FigureValues } from '@sopan/domain/ranking/types';
import { readWorksheets } from '@sopan/functions/files/readWorksheets';
import { readFacultyRecords } from '@sopan/functions/ranking/yearlyFigures';
import { getFirestore } from 'firebase-admin/firestore';

import { type College, createCollege, createProgramme } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { createCourse } from '../../support/courses';
import { downloadFile } from '../../support/outbox';
import { downloadCsvFiles, generatePack } from '../../support/packs';

const YEAR = 2025;
const FACULTY_HEADER = 'Name,Designation,Qualification,Joining Date';

let college: College;

function saveFigures(tableId: string, scopeId: string, year: number, values: FigureValues) {
  return runCommand(college.admin, 'saveYearlyFigures', { tableId, scopeId, year, values });
}

function importFaculty(content: string | Buffer, fileName = 'faculty.csv') {
  const file = { fileName, base64: Buffer.from(content).toString('base64') };
  return runCommand(college.admin, 'importFacultyTable', { file, dateOrder: null });
}

async function readFacultyValues(): Promise<FigureValues[]> {
  const records = await readFacultyRecords(getFirestore(), college.institutionId);
  return records.map(({ values }) => values);
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
});

describe('figures entered once', () => {
  let rowsBySheet: Record<string, string[][]>;

  beforeAll(async () => {
    const otherProgramme = await createProgramme(college);
    const { id } = college.programme;
    await saveFigures('intake', id, YEAR, { sanctionedIntake: 120, admittedCount: 120 });
    await saveFigures('intake', id, YEAR - 1, { sanctionedIntake: 120, admittedCount: 121 });
    await saveFigures('intake', id, YEAR - 2, { sanctionedIntake: 120, admittedCount: 116 });
    await saveFigures('intake', otherProgramme.id, YEAR, { sanctionedIntake: 60 });
    await saveFigures('capitalExpenditure', 'college', YEAR, { libraryPaise: 1_250_000_00 });
    await saveFigures('patents', 'college', YEAR, { publishedPatentCount: 0 });
    const link = await runCommand(college.admin, 'exportNirfTables', {
      year: YEAR,
      format: 'xlsx',
    });
    const sheets = await readWorksheets(link.fileName, await downloadFile(link));
    rowsBySheet = Object.fromEntries(sheets.map(({ name, rows }) => [name, rows]));
  });

  test('fill a workbook of 11 tables', () => {
    expect(Object.keys(rowsBySheet)).toHaveLength(11);
  });

  test('are summed by programme type, in the years that every programme has', () => {
    expect(rowsBySheet['1 Sanctioned intake']![1]!.slice(0, 3)).toEqual(['UG, 4 years', '180', '']);
  });

  test('show an amount in figures and in words', () => {
    const [, figures, words] = rowsBySheet['5 Capital expenditure']!;

    expect([figures![1], words![1]]).toEqual(['1250000', 'Twelve Lakh Fifty Thousand Rupees Only']);
  });

  test('keep 0 apart from a missing figure', () => {
    expect(rowsBySheet['7 Patents']!.slice(1).map((row) => row[1])).toEqual(['0', '']);
  });

  test('export as a PDF', async () => {
    const link = await runCommand(college.admin, 'exportNirfTables', { year: YEAR, format: 'pdf' });

    expect((await downloadFile(link)).toString('latin1', 0, 5)).toBe('%PDF-');
  });

  test("give the pack NBA's indices", async () => {
    await createCourse(college);

    const files = await downloadCsvFiles(college.admin, await generatePack(college));

    expect(files['indices.csv']![0]).toMatchObject({ Mean: '0.99', 'Self-assessed marks': '20' });
  });
});

test('a sum that does not add up is refused beside its last part', async () => {
  const values = { studentCount: 480, maleCount: 300, femaleCount: 170 };

  expect(await getRefusal(saveFigures('strength', 'ug4', YEAR, values))).toMatchObject({
    fieldName: 'values.femaleCount',
    userMessage: 'These add up to 470, but the total is 480.',
  });
});

test('figures of an unknown programme are refused', async () => {
  const { code } = await getRefusal(saveFigures('intake', 'unknown', YEAR, { admittedCount: 1 }));

  expect(code).toBe('not-found');
});

describe('the faculty table', () => {
  beforeEach(() => importFaculty(`${FACULTY_HEADER}\nAsha Rao,Professor,Ph.D,25/06/1998`));

  test('is unchanged by a file with a bad row', async () => {
    const refusal = await getRefusal(
      importFaculty(`${FACULTY_HEADER}\nRavi Nair,Professor,Ph.D,soon`),
    );

    expect(refusal.userMessage).toMatch(/^Row 2: Joining date/);
    expect(await readFacultyValues()).toMatchObject([{ name: 'Asha Rao' }]);
  });

  test('reads its own export back unchanged', async () => {
    const values = await readFacultyValues();
    const link = await runCommand(college.admin, 'exportFacultyTable', { format: 'xlsx' });

    await importFaculty(await downloadFile(link), link.fileName);

    expect(await readFacultyValues()).toEqual(values);
  });

  test('takes each name from People once', async () => {
    await runCommand(college.admin, 'prefillFacultyTable', {});
    await runCommand(college.admin, 'prefillFacultyTable', {});

    const names = (await readFacultyValues()).map(({ name }) => name);
    expect(names.sort()).toEqual(['Asha Rao', college.faculty.name].sort());
  });

  test('loses a deleted row', async () => {
    const [record] = await readFacultyRecords(getFirestore(), college.institutionId);

    await runCommand(college.admin, 'deleteFacultyRecord', { recordId: record!.id });

    expect(await readFacultyValues()).toEqual([]);
  });
});
