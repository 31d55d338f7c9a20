import { compact, isEqual, uniq, uniqBy } from 'es-toolkit';
import { ValidationError } from 'yup';

import {
  findHeader,
  getCellText,
  type Header,
  isEmptyRow,
  matchesHeading,
  SERIAL_NUMBER_HEADINGS,
} from '../files/columns';
import { createFileError } from '../files/fileError';
import { isTruncatedRollNumber, TRUNCATED_ROLL_NUMBER_MESSAGE } from '../files/rollNumbers';
import type { Worksheet } from '../files/types';
import { MAX_QUOTED_LENGTH, quoteText } from '../text';
import { ROLE_WORDS, ROSTER_HEADINGS, type RosterField } from './rosterColumns';
import {
  MAX_ROSTER_ROW_COUNT,
  type ParsedRoster,
  type RosterLocation,
  type RosterRow,
} from './rosterTypes';
import {
  batchSchema,
  nameSchema,
  optionalEmailSchema,
  rollNumberSchema,
  sectionSchema,
} from './schemas';
import { type Role, ROLES } from './types';

/** What people type, and what a failed look-up formula leaves, in a cell that has no value. */
const BLANK_CELL_PATTERN = /^([-–—]+|#?n\/a|n\.?a\.?|nil|null)$/i;
const IDENTIFYING_FIELDS = ['name', 'firstName', 'lastName', 'rollNumber', 'email'] as const;
const PARENT_FIELDS = [
  ['parentName', 'parentEmail'],
  ['fatherName', 'fatherEmail'],
  ['motherName', 'motherEmail'],
] as const;

type CellReader = (field: RosterField) => string;

interface RosterSheet extends Worksheet {
  header: Header<RosterField>;
}

interface DataRow {
  sheet: RosterSheet;
  cells: string[];
  rowNumber: number;
}

/** Its message is written for the admin who corrects the row. */
class RowError extends Error {}

function validateCell<Value>(
  schema: { validateSync(text: string): Value },
  label: string,
  text: string,
): Value {
  try {
    return schema.validateSync(text);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new RowError(`${label} ${quoteText(text)}: ${error.message}`);
  }
}

function parseRole(text: string): Role | null {
  if (text === '') return null;
  const role = ROLES.find((candidate) =>
    matchesHeading(text.normalize('NFKC'), ROLE_WORDS[candidate]),
  );
  if (role) return role;
  throw new RowError(`Role ${quoteText(text)}: Use student, faculty, parent or admin.`);
}

/** Undoes the number format that a spreadsheet gave an identifier: "2,024" and "2024.0" are "2024". */
function removeNumberFormat(text: string): string {
  const asciiText = text.normalize('NFKC').replace(/^([\d, ]+)\.00?$/, '$1');
  const isGrouped = /^\d{1,3}([, ]\d{2,3})*[, ]\d{3}$/.test(asciiText);
  return isGrouped ? asciiText.replace(/\D/g, '') : asciiText;
}

function parseEmail(label: string, text: string): string | null {
  return validateCell(optionalEmailSchema, label, text.replace(/^mailto:/i, ''));
}

function parseParents(readCell: CellReader): RosterRow['parents'] {
  const parents = PARENT_FIELDS.flatMap(([nameField, emailField]) => {
    const email = parseEmail('Parent e-mail', readCell(emailField));
    if (email === null) return [];
    const name = readCell(nameField);
    return [{ email, name: name === '' ? null : validateCell(nameSchema, 'Parent name', name) }];
  });
  return uniqBy(parents, ({ email }) => email);
}

function readName(readCell: CellReader): string {
  const parts = [readCell('firstName'), readCell('middleName'), readCell('lastName')];
  return readCell('name') || compact(parts).join(' ');
}

function parseFields(readCell: CellReader): Omit<RosterRow, keyof RosterLocation> {
  if (readName(readCell) === '') throw new RowError('The name is missing.');
  if (isTruncatedRollNumber(readCell('rollNumber'))) {
    throw new RowError(TRUNCATED_ROLL_NUMBER_MESSAGE);
  }
  const fields = {
    name: validateCell(nameSchema, 'Name', readName(readCell)),
    email: parseEmail('E-mail', readCell('email')),
    role: parseRole(readCell('role')),
    rollNumber: validateCell(
      rollNumberSchema,
      'Roll number',
      removeNumberFormat(readCell('rollNumber')),
    ),
    programme: readCell('programme') || null,
    batch: validateCell(batchSchema, 'Batch', removeNumberFormat(readCell('batch'))),
    section: validateCell(sectionSchema, 'Section', readCell('section')),
    mentor: readCell('mentor') || null,
    parents: parseParents(readCell),
  };
  if (fields.email === null && fields.rollNumber === null) {
    throw new RowError('This row has neither a roll number nor an e-mail address.');
  }
  return fields;
}

function findRosterSheet(worksheet: Worksheet): RosterSheet | null {
  const header = findHeader(worksheet.rows, ROSTER_HEADINGS);
  if (!header) return null;
  const hasColumn = (field: RosterField): boolean => field in header.columnIndexByField;
  const isRoster =
    (hasColumn('name') || hasColumn('firstName')) &&
    (hasColumn('rollNumber') || hasColumn('email'));
  return isRoster ? { ...worksheet, header } : null;
}

function listIgnoredColumns({ rows, header }: RosterSheet): string[] {
  const usedIndexes = Object.values(header.columnIndexByField);
  return (rows[header.rowIndex] ?? []).filter(
    (text, index) =>
      text !== '' && !usedIndexes.includes(index) && !matchesHeading(text, SERIAL_NUMBER_HEADINGS),
  );
}

function createCellReader({ header }: RosterSheet, cells: string[]): CellReader {
  return (field) =>
    getCellText(cells, header.columnIndexByField[field]).replace(BLANK_CELL_PATTERN, '');
}

/** Without spacer and total rows, and the header rows that a printed list repeats on each page. */
function listDataRows(sheet: RosterSheet): DataRow[] {
  const { rows, header } = sheet;
  return rows.flatMap((cells, rowIndex) => {
    const isDataRow =
      rowIndex > header.rowIndex &&
      IDENTIFYING_FIELDS.some(createCellReader(sheet, cells)) &&
      !isEqual(cells, rows[header.rowIndex]);
    return isDataRow ? [{ sheet, cells, rowNumber: rowIndex + 1 }] : [];
  });
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw createFileError('rowCount=0', 'This file has a header row but no people below it.');
  }
  if (rowCount > MAX_ROSTER_ROW_COUNT) {
    throw createFileError(
      `rowCount=${rowCount} exceeds ${MAX_ROSTER_ROW_COUNT}`,
      `This file has ${rowCount} rows, and one import takes up to ${MAX_ROSTER_ROW_COUNT}. Split it into smaller files.`,
    );
  }
}

/** Reads every worksheet that has a roster header. Throws a `RefusalError` for an unusable file. */
export function parseRoster(worksheets: Worksheet[]): ParsedRoster {
  const sheets = compact(worksheets.map(findRosterSheet));
  if (sheets.length === 0) {
    throw createFileError(
      'no worksheet has a roster header',
      'No header row was found. The file needs a "Name" column, and a "Roll No" or "E-mail" column.',
    );
  }
  const dataRows = sheets.flatMap(listDataRows);
  assertRowCount(dataRows.length);

  const roster: ParsedRoster = {
    rows: [],
    validationErrors: [],
    ignoredColumns: uniq(sheets.flatMap(listIgnoredColumns)),
    ignoredSheetNames: worksheets
      .filter(
        ({ name, rows }) => !sheets.some((sheet) => sheet.name === name) && !rows.every(isEmptyRow),
      )
      .map(({ name }) => name),
  };
  for (const { sheet, cells, rowNumber } of dataRows) {
    const location = { sheetName: sheets.length > 1 ? sheet.name : null, rowNumber };
    const readCell = createCellReader(sheet, cells);
    try {
      if (!isEmptyRow(cells.slice(sheet.rows[sheet.header.rowIndex]?.length))) {
        throw new RowError('This row has more cells than the header. Quote text that has a comma.');
      }
      roster.rows.push({ ...parseFields(readCell), ...location });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      const name = readName(readCell).slice(0, MAX_QUOTED_LENGTH);
      roster.validationErrors.push({ ...location, name, message: error.message });
    }
  }
  return roster;
}
