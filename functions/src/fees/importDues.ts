import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { addCalendarDays, formatDate } from '@sopan/domain/dates';
import { RefusalError } from '@sopan/domain/errors';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import type { DuesJobResult } from '@sopan/domain/fees/commands';
import { DUES_HEADINGS, parseDuesSheet } from '@sopan/domain/fees/import/parseDuesSheet';
import { type DuesImportPreview, MAX_LISTED_PROBLEM_COUNT } from '@sopan/domain/fees/import/types';
import { formatRupees, toRupees } from '@sopan/domain/fees/money';
import type { DuesImportInput } from '@sopan/domain/fees/schemas';
import type { FeeDue } from '@sopan/domain/fees/types';
import { normalizeRollNumber } from '@sopan/domain/files/rollNumbers';
import type { FileLink } from '@sopan/domain/files/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { formatCount } from '@sopan/domain/text';
import { chunk, sortBy, uniqBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { createTemporaryPath, publishTable } from '../files/fileLinks';
import { readWorksheets } from '../files/readWorksheets';
import { type JobDefinition, startJob } from '../jobs/defineJob';
import { readFeeHeads } from './feeHeads';
import { queryBillableStudents } from './feeStudents';
import {
  addToResult,
  buildStudentDue,
  createMissingDues,
  DUES_PER_STEP,
  EMPTY_RESULT,
  readDues,
} from './newDues';

const DUES_PER_READ = 2000;
/** Each step of the job reads one stored part, so that its cost does not grow with the file. */
const DUES_PER_PART = 5 * DUES_PER_STEP;

interface ImportJobInput {
  partPaths: string[];
  dueCount: number;
}

interface ImportCursor {
  partIndex: number;
  result: DuesJobResult;
}

async function planImport(
  institutionId: string,
  { file, academicYear, dateOrder }: DuesImportInput,
): Promise<{ newDues: FeeDue[]; preview: DuesImportPreview }> {
  const worksheets = await readWorksheets(file.fileName, Buffer.from(file.base64, 'base64'));
  const feeHeads = await readFeeHeads(institutionId);
  const sheet = parseDuesSheet(worksheets, { feeHeads, academicYear, dateOrder });
  const { docs } = await queryBillableStudents(institutionId).get();
  const students = docs.map((document) => document.data());
  const studentByRollNumber = new Map(
    students.map((student) => [normalizeRollNumber(student.rollNumber ?? ''), student]),
  );

  const problems = [...sheet.problems];
  const candidates = sheet.rows.flatMap((row) => {
    const { rowNumber, rollNumber } = row;
    const student = studentByRollNumber.get(rollNumber);
    if (student) return [{ rowNumber, due: buildStudentDue(student, row) }];
    const message = `No current student has the roll number ${rollNumber.slice(0, 40)}.`;
    problems.push({ rowNumber, message });
    return [];
  });

  const newDues: FeeDue[] = [];
  let existingDueCount = 0;
  for (const group of chunk(candidates, DUES_PER_READ)) {
    const dueIds = group.map(({ due }) => due.id);
    const storedDues = await readDues(getFirestore(), institutionId, dueIds);
    group.forEach(({ rowNumber, due }, index) => {
      const storedPaise = storedDues[index]?.amountPaise;
      if (storedPaise === undefined) newDues.push(due);
      else if (storedPaise === due.amountPaise) existingDueCount += 1;
      else {
        const message = `${due.studentName} already has this due for ${formatRupees(storedPaise)}.`;
        problems.push({ rowNumber, message });
      }
    });
  }

  const preview: DuesImportPreview = {
    ...addToResult(EMPTY_RESULT, newDues),
    studentCount: uniqBy(newDues, ({ studentId }) => studentId).length,
    existingDueCount,
    problemCount: problems.length,
    problems: sortBy(problems, ['rowNumber']).slice(0, MAX_LISTED_PROBLEM_COUNT),
    ambiguousDate: sheet.ambiguousDate,
  };
  return { newDues, preview };
}

export async function previewDuesImport(
  { institution }: CommandContext,
  input: DuesImportInput,
): Promise<DuesImportPreview> {
  return (await planImport(institution.id, input)).preview;
}

export const importDuesJob: JobDefinition<ImportJobInput, ImportCursor, DuesJobResult> = {
  kind: 'importDues',
  async runStep(context, { partPaths, dueCount: totalCount }, cursor) {
    const partIndex = cursor?.partIndex ?? 0;
    let result = cursor?.result ?? EMPTY_RESULT;
    const partPath = partPaths[partIndex];
    if (partPath === undefined) return { doneCount: totalCount, totalCount, result };

    const content = await context.dependencies.fileStore.readFile(partPath);
    const partDues: FeeDue[] = JSON.parse(content.toString());
    for (const dues of chunk(partDues, DUES_PER_STEP)) {
      result = addToResult(result, await createMissingDues(context, dues));
    }
    const doneCount = partIndex * DUES_PER_PART + partDues.length;
    return { doneCount, totalCount, nextCursor: { partIndex: partIndex + 1, result } };
  },
};

/** Rows with a problem are left out; importing the corrected file adds only those. */
export async function importDues(
  context: CommandContext,
  input: DuesImportInput,
): Promise<JobReference> {
  const { institution, dependencies } = context;
  const { newDues, preview } = await planImport(institution.id, input);
  if (preview.ambiguousDate) {
    const { rowNumber, text, dayFirst, monthFirst } = preview.ambiguousDate;
    throw new RefusalError('invalid-argument', `dateOrder is required by rowNumber=${rowNumber}`, {
      userMessage: `${text} in row ${rowNumber} could be ${formatDate(dayFirst)} or ${formatDate(monthFirst)}. Choose how the dates are written.`,
      fieldName: 'dateOrder',
    });
  }

  const partPaths = await Promise.all(
    chunk(newDues, DUES_PER_PART).map(async (dues) => {
      const path = createTemporaryPath(institution.id, 'dues.json');
      const content = Buffer.from(JSON.stringify(dues));
      await dependencies.fileStore.writeFile(path, content, 'application/json');
      return path;
    }),
  );
  context.recordAudit(
    'fees',
    `Imported ${formatCount(preview.dueCount, 'due')} totalling ${formatRupees(preview.totalPaise)} from ${input.file.fileName}.`,
  );
  return startJob(context, importDuesJob, { partPaths, dueCount: newDues.length });
}

/** One example row per fee head, without a roll number so that it cannot be imported by accident. */
export async function exportDuesTemplate(
  { dependencies, institution, today }: CommandContext,
  { format }: CommandInput<'exportDuesTemplate'>,
): Promise<FileLink> {
  const headings = Object.values(DUES_HEADINGS).flatMap((names) => names.slice(0, 1));
  const dueDate = formatDate(addCalendarDays(today, 30));
  const year = getAcademicYear(today);
  const exampleRows = (await readFeeHeads(institution.id)).map(({ name, amountPaise }) => [
    '',
    name,
    toRupees(amountPaise),
    dueDate,
    `${year}-${year + 1}`,
  ]);
  const table = { name: 'Dues template', rows: [headings, ...exampleRows] };
  return publishTable(dependencies, institution.id, table, format);
}
