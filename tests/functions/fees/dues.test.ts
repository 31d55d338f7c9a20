import { addCalendarDays } from '@sopan/domain/dates';
import type { DuesJobResult } from '@sopan/domain/fees/commands';
import type { BatchDuesInput, DuesImportInput } from '@sopan/domain/fees/schemas';
import { feeDueCollection, yearRevenueCollection } from '@sopan/domain/fees/types';
import { batchDuesJob } from '@sopan/functions/fees/batchDues';
import { range, sortBy } from 'es-toolkit';

import { type College, createCollege, createMember, updateMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { readStoredDocuments, waitForDocument, waitForJob } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import {
  buildPayment,
  createDue,
  createFeeHead,
  downloadCsvRows,
  readDue,
  toPaise,
} from '../../support/fees';

let college: College;
let feeHeadId: string;

async function setUpCollege(studentCount = 3) {
  college = await createCollege({ studentCount });
  feeHeadId = await createFeeHead(college, 'Tuition');
}

beforeEach(() => setUpCollege());

async function readDues() {
  const dues = await readStoredDocuments(feeDueCollection.getPath(college.institutionId));
  return sortBy(dues, ['rollNumber', 'dueDate']);
}

describe('batch dues', () => {
  function buildBatch(fields: Partial<BatchDuesInput> = {}): BatchDuesInput {
    return {
      programmeId: college.programme.id,
      batch: '2025',
      feeHeadId,
      academicYear: 2026,
      amountPaise: toPaise(10_000),
      dueDates: ['2026-08-10'],
      ...fields,
    };
  }

  async function billBatch(input: BatchDuesInput) {
    const { jobId } = await runCommand(college.admin, 'createBatchDues', input);
    return waitForJob<DuesJobResult>(college.institutionId, jobId);
  }

  test('3 active students and 1 removed, billed twice, have 3 dues', async () => {
    const placement = { programmeId: college.programme.id, batch: '2025' };
    await updateMember(await createMember(college, 'student', placement), { status: 'removed' });

    const jobs = [await billBatch(buildBatch()), await billBatch(buildBatch())];

    expect(await readDues()).toHaveLength(3);
    expect(jobs.map(({ result }) => result?.dueCount)).toEqual([3, 0]);
  });

  test.each([true, false])(
    'the preview leaves out other batches and billed dues (all programmes: %s)',
    async (isCollegeWide) => {
      await createMember(college, 'student', { programmeId: college.programme.id, batch: '2024' });
      await createDue(college, { feeHeadId, academicYear: 2026, dueDate: '2026-08-10' });
      const programmeId = isCollegeWide ? null : college.programme.id;
      const input = buildBatch({ programmeId, dueDates: ['2026-08-10', '2027-01-10'] });

      expect(await runCommand(college.admin, 'previewBatchDues', input)).toEqual({
        studentCount: 3,
        dueCount: 5,
        totalPaise: toPaise(25_000),
        existingDueCount: 1,
        rebilledStudentCount: 1,
      });
    },
  );

  test.each([
    ['a programme', { batch: null }],
    ['a batch', { programmeId: null }],
  ])('%s alone selects its students', async (_, fields) => {
    const preview = await runCommand(college.admin, 'previewBatchDues', buildBatch(fields));

    expect(preview.studentCount).toBe(3);
  });

  test('a step that runs again after a crash adds nothing and counts the same', async () => {
    await setUpCollege(30);
    const dueDates = range(12).map((index) => addCalendarDays(college.today, index + 1));
    const input = buildBatch({ programmeId: null, batch: null, dueDates });
    const job = await billBatch(input);
    const context = {
      dependencies: createTestDependencies(),
      institution: college.institution,
      job,
    };

    const repeatedStep = await batchDuesJob.runStep(context, input, null);

    expect(job).toMatchObject({ stepIndex: 2, result: { dueCount: 360 } });
    expect(repeatedStep).toMatchObject({ nextCursor: { result: { dueCount: 300 } } });
    expect(
      await readStoredDocuments(yearRevenueCollection.getPath(college.institutionId)),
    ).toMatchObject([{ billedPaise: toPaise(300_000) }]);
  });
});

describe('the dues import', () => {
  function buildImport(lines: string[], dateOrder: DuesImportInput['dateOrder'] = null) {
    const text = ['Roll No,Fee head,Amount,Due date', ...lines].join('\n');
    const file = { fileName: 'dues.csv', base64: Buffer.from(text).toString('base64') };
    return { file, academicYear: 2026, dateOrder };
  }

  async function importDues(input: DuesImportInput) {
    const { jobId } = await runCommand(college.admin, 'importDues', input);
    return (await waitForJob<DuesJobResult>(college.institutionId, jobId)).result;
  }

  test('a corrected file adds only the rows that were left out', async () => {
    const validLine = 'cs001,Tuition,"1,00,000",10 Aug 2026';

    const firstResult = await importDues(buildImport([validLine, 'CS02,Tuition,500,10 Aug 2026']));
    const nextResult = await importDues(buildImport([validLine, 'CS002,Tuition,500,10 Aug 2026']));

    expect([firstResult, nextResult]).toEqual([
      { dueCount: 1, totalPaise: toPaise(100_000) },
      { dueCount: 1, totalPaise: toPaise(500) },
    ]);
    expect(await readDues()).toMatchObject([{ rollNumber: 'CS001' }, { rollNumber: 'CS002' }]);
  });

  test('the preview names unknown students and conflicting amounts by row', async () => {
    await createDue(college, { feeHeadId, academicYear: 2026, dueDate: '2026-08-10' });
    const input = buildImport(
      ['CS001', 'ME001', 'CS003'].map((rollNumber) => `${rollNumber},Tuition,500,2026-08-10`),
    );

    expect(await runCommand(college.admin, 'previewDuesImport', input)).toMatchObject({
      dueCount: 1,
      totalPaise: toPaise(500),
      problems: [
        { rowNumber: 2, message: 'Aditi Rao already has this due for ₹10,000.' },
        { rowNumber: 3, message: 'No current student has the roll number ME001.' },
      ],
    });
  });

  test('an ambiguous date is imported only with a date order', async () => {
    const lines = ['CS001,Tuition,500,01/02/2027'];

    const refusal = await getRefusal(runCommand(college.admin, 'importDues', buildImport(lines)));
    await importDues(buildImport(lines, 'dayFirst'));

    expect(refusal.userMessage).toContain('could be 1 Feb 2027 or 2 Jan 2027');
    expect(await readDues()).toMatchObject([{ dueDate: '2027-02-01' }]);
  });

  test('the template imports once a roll number is filled in', async () => {
    const link = await runCommand(college.admin, 'exportDuesTemplate', { format: 'csv' });
    const [headings, example] = await downloadCsvRows(link);
    const base64 = Buffer.from(`${headings}\nCS001${example}`).toString('base64');

    const result = await importDues({ ...buildImport([]), file: { fileName: 'a.csv', base64 } });

    expect(result).toEqual({ dueCount: 1, totalPaise: toPaise(10_000) });
  });
});

test('refuses to add the same due to a student twice', async () => {
  await createDue(college, { feeHeadId });

  expect(await getRefusal(createDue(college, { feeHeadId }))).toMatchObject({
    fieldName: 'dueDates[0]',
  });
});

test('a due can be waived in parts, up to what remains', async () => {
  const due = await createDue(college);
  const waive = (rupees: number) =>
    runCommand(college.admin, 'waiveDue', {
      dueId: due.id,
      amountPaise: toPaise(rupees),
      reason: 'Merit',
    });

  await waive(4000);
  const refusal = await getRefusal(waive(7000));
  await waive(6000);

  expect(refusal.userMessage).toBe('Only ₹6,000 is left on this due.');
  expect(await readDue(college, due)).toMatchObject({ status: 'waived', isOutstanding: false });
});

test('a due can be deleted only while no receipt names it', async () => {
  const [mistakenDue, paidDue] = [await createDue(college), await createDue(college)];
  await runCommand(college.admin, 'recordPayment', buildPayment(college, paidDue, 1));
  const deleteDue = (dueId: string) =>
    runCommand(college.admin, 'deleteDue', { dueId, reason: 'Typo' });

  await deleteDue(mistakenDue.id);

  expect(await getRefusal(deleteDue(paidDue.id))).toMatchObject({ code: 'failed-precondition' });
  expect(await readDues()).toMatchObject([{ id: paidDue.id }]);
});

test('a fee head can be deleted only while it has no dues', async () => {
  await createDue(college, { feeHeadId });
  const unusedHead = { feeHeadId: await createFeeHead(college) };

  const refusal = await getRefusal(runCommand(college.admin, 'deleteFeeHead', { feeHeadId }));

  expect(refusal.code).toBe('failed-precondition');
  await expect(runCommand(college.admin, 'deleteFeeHead', unusedHead)).resolves.toBeNull();
});

test('fee heads have distinct names', async () => {
  expect(await getRefusal(createFeeHead(college, 'TUITION'))).toMatchObject({ fieldName: 'name' });
});

test("a student's corrected name reaches their dues", async () => {
  const { id } = await createDue(college);

  await updateMember(college.student, { name: 'Aditi S. Rao' });

  const path = feeDueCollection.getDocumentPath(college.institutionId, id);
  await expect(
    waitForDocument(path, ({ studentName }) => studentName === 'Aditi S. Rao'),
  ).resolves.toBeDefined();
});
