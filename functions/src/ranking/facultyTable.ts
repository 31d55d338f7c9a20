import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError, createConflictError } from '@sopan/domain/errors';
import { createFileError } from '@sopan/domain/files/fileError';
import { membershipCollection } from '@sopan/domain/people/types';
import type { FacultyImportPreview } from '@sopan/domain/ranking/commands';
import { getFacultyName, getNameKey, sortFacultyRecords } from '@sopan/domain/ranking/faculty';
import { type FacultySheet, parseFacultySheet } from '@sopan/domain/ranking/parseFacultySheet';
import { facultyValuesSchema } from '@sopan/domain/ranking/schemas';
import {
  FACULTY_TABLE_ID,
  type FacultyRecord,
  facultyTableCollection,
  MAX_FACULTY_RECORD_COUNT,
} from '@sopan/domain/ranking/types';
import { formatCount } from '@sopan/domain/text';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference } from '../database';
import { readWorksheets } from '../files/readWorksheets';
import { requireProgramme } from '../institution/institutionDocuments';
import { readFacultyRecords, readFigureSources } from './yearlyFigures';

const SAMPLE_ROW_COUNT = 3;
/** Firestore allows a document 1 MiB, and its own size of a record is below that of the JSON. */
const MAX_TABLE_SIZE_BYTES = 1_000_000;

function writeFacultyRecords(
  { transaction, institution }: CommandContext,
  records: FacultyRecord[],
): void {
  const sizeBytes = Buffer.byteLength(JSON.stringify(records));
  if (records.length > MAX_FACULTY_RECORD_COUNT || sizeBytes > MAX_TABLE_SIZE_BYTES) {
    throw createConflictError(
      `recordCount=${records.length} sizeBytes=${sizeBytes} exceeds the faculty table's limits`,
      'The faculty table is full. Remove people who left long ago.',
    );
  }
  const path = facultyTableCollection.getDocumentPath(institution.id, FACULTY_TABLE_ID);
  transaction.set(getReference(path), { records: sortFacultyRecords(records) });
}

async function readOtherRecords(
  { transaction, institution }: CommandContext,
  recordId: string | null,
): Promise<FacultyRecord[]> {
  const records = await readFacultyRecords(transaction, institution.id);
  if (recordId !== null && !records.some(({ id }) => id === recordId)) {
    throw createNotFoundError('row', `recordId=${recordId}`);
  }
  return records.filter(({ id }) => id !== recordId);
}

export async function saveFacultyRecord(
  context: CommandContext,
  { recordId, programmeId, values }: CommandInput<'saveFacultyRecord'>,
): Promise<null> {
  if (programmeId) await requireProgramme(context.transaction, context.institution.id, programmeId);
  const otherRecords = await readOtherRecords(context, recordId);
  writeFacultyRecords(context, [
    ...otherRecords,
    { id: recordId ?? createId(), programmeId, values },
  ]);
  return null;
}

export async function deleteFacultyRecord(
  context: CommandContext,
  { recordId }: CommandInput<'deleteFacultyRecord'>,
): Promise<null> {
  writeFacultyRecords(context, await readOtherRecords(context, recordId));
  return null;
}

export async function prefillFacultyTable(
  context: CommandContext,
): Promise<{ addedCount: number }> {
  const { transaction, institution } = context;
  const records = await readFacultyRecords(transaction, institution.id);
  const { docs } = await getCollection(membershipCollection.getPath(institution.id))
    .where('role', '==', 'faculty')
    .get();
  const nameKeys = new Set(records.map((record) => getNameKey(getFacultyName(record))));
  const addedRecords = docs
    .map((document) => document.data())
    .filter(({ status, name }) => status !== 'removed' && !nameKeys.has(getNameKey(name)))
    .map(({ name }) => ({
      id: createId(),
      programmeId: null,
      values: facultyValuesSchema.cast({ name, currentlyWorking: 'Yes' }),
    }));
  writeFacultyRecords(context, [...records, ...addedRecords]);
  return { addedCount: addedRecords.length };
}

async function readFacultySheet(
  { institution }: CommandContext,
  { file, dateOrder }: CommandInput<'importFacultyTable'>,
): Promise<FacultySheet> {
  const worksheets = await readWorksheets(file.fileName, Buffer.from(file.base64, 'base64'));
  const { programmes } = await readFigureSources(institution.id);
  return parseFacultySheet(worksheets, { programmes, dateOrder });
}

export async function previewFacultyImport(
  context: CommandContext,
  input: CommandInput<'previewFacultyImport'>,
): Promise<FacultyImportPreview> {
  const { rows, ...findings } = await readFacultySheet(context, input);
  return { ...findings, rowCount: rows.length, sampleRows: rows.slice(0, SAMPLE_ROW_COUNT) };
}

export async function importFacultyTable(
  context: CommandContext,
  input: CommandInput<'importFacultyTable'>,
): Promise<{ rowCount: number }> {
  const { rows, problems, ambiguousDate } = await readFacultySheet(context, input);
  const [problem] = problems;
  if (problem) {
    const userMessage = `Row ${problem.rowNumber}: ${problem.message}`;
    throw createFileError(`rowNumber=${problem.rowNumber} is invalid`, userMessage);
  }
  if (ambiguousDate) {
    throw createFileError(
      `dateOrder is required for text=${ambiguousDate.text}`,
      `Say whether “${ambiguousDate.text}” starts with the day or the month.`,
    );
  }
  writeFacultyRecords(
    context,
    rows.map((row) => ({ id: createId(), ...row })),
  );
  context.recordAudit('settings', `Imported the faculty table: ${formatCount(rows.length, 'row')}`);
  return { rowCount: rows.length };
}
