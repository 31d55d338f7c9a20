import { mapValues, maxBy } from 'es-toolkit';
import { ValidationError } from 'yup';

import type { CalendarDate } from '../dates';
import {
  findHeader,
  getCellText,
  type Header,
  isEmptyRow,
  matchesHeading,
  normalizeHeading,
} from '../files/columns';
import { createFileError } from '../files/fileError';
import { type DateOrder, readDate } from '../files/readDate';
import type { Worksheet } from '../files/types';
import type { Programme } from '../institution/types';
import { formatList } from '../text';
import { FACULTY_FIELDS } from './faculty';
import { FACULTY_HEADINGS, type FacultyColumn, OPTION_SYNONYMS } from './facultyColumns';
import { facultyValuesSchema } from './schemas';
import {
  type FacultyRecord,
  type FigureField,
  type FigureValue,
  MAX_FACULTY_RECORD_COUNT,
} from './types';

const MIN_JOINING_YEAR = 1950;
const MIN_COLUMN_COUNT = 3;
const MAX_PROBLEM_COUNT = 50;
/** How a list shows that a cell does not apply, such as the leaving date of someone still working. */
const NO_VALUE = /^([-–—]+|n\.?\/?a\.?|nil|none)$/i;

export interface FacultySheet {
  rows: Omit<FacultyRecord, 'id'>[];
  /** The first problems. A file that has any is not imported. */
  problems: { rowNumber: number; message: string }[];
  /** The labels of the fields that the file has no column for. */
  missingColumns: string[];
  /** Programme cells that name none of the programmes; those rows get no programme. */
  unknownProgrammes: string[];
  /** Set when nothing in the file shows whether the day or the month comes first. */
  ambiguousDate: ({ text: string } & Record<DateOrder, CalendarDate>) | null;
}

interface SheetOptions {
  programmes: Pick<Programme, 'id' | 'code' | 'name'>[];
  dateOrder: DateOrder | null;
}

type TextRow = Record<FacultyColumn, string> & { rowNumber: number };

function findFacultyTable(worksheets: Worksheet[]): {
  rows: string[][];
  header: Header<FacultyColumn>;
} {
  const tables = worksheets.flatMap(({ rows }) => {
    const header = findHeader(rows, FACULTY_HEADINGS);
    if (header?.columnIndexByField.name === undefined) return [];
    return [{ rows, header, columnCount: Object.keys(header.columnIndexByField).length }];
  });
  const table = maxBy(tables, ({ columnCount }) => columnCount);
  if (table && table.columnCount >= MIN_COLUMN_COUNT) return table;
  throw createFileError(
    `no header has a name column and columnCount>=${MIN_COLUMN_COUNT}`,
    'This file needs columns headed “Name”, “Designation” and “Qualification”. Export the table to see the layout.',
  );
}

/** Skips empty rows, a repeated header and a total. */
function readTextRows(rows: string[][], header: Header<FacultyColumn>): TextRow[] {
  return rows.flatMap((row, rowIndex) => {
    const cells = mapValues(FACULTY_HEADINGS, (_, column) => {
      const text = getCellText(row, header.columnIndexByField[column]);
      return NO_VALUE.test(text) ? '' : text;
    });
    const isSkipped =
      rowIndex <= header.rowIndex ||
      isEmptyRow(Object.values(cells)) ||
      matchesHeading(cells.name, FACULTY_HEADINGS.name) ||
      /^(grand )?total\b/i.test(row.find((text) => text !== '') ?? '');
    return isSkipped ? [] : [{ ...cells, rowNumber: rowIndex + 1 }];
  });
}

/** One date that can be read only one way, such as 25/06/2015, settles the whole file. */
function inferDateOrder(rows: TextRow[]): DateOrder | FacultySheet['ambiguousDate'] {
  const readings = rows
    .flatMap(({ joiningDate, leavingDate }) => [joiningDate, leavingDate])
    .map((text) => ({ text, ...readDate(text, MIN_JOINING_YEAR) }));
  if (readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst)) return 'dayFirst';
  if (readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst)) return 'monthFirst';
  for (const { text, dayFirst, monthFirst } of readings) {
    if (dayFirst && monthFirst && dayFirst !== monthFirst) return { text, dayFirst, monthFirst };
  }
  return null;
}

function parseCell(
  field: FigureField,
  text: string,
  dateOrder: DateOrder,
): { value: FigureValue } | { advice: string } {
  if (text === '') return { value: null };
  if (field.kind === 'count') {
    const [, digits] = /^(\d+)(?:[.,]0{1,2})?$/.exec(text) ?? [];
    return digits ? { value: Number(digits) } : { advice: 'Write a whole number.' };
  }
  if (field.kind === 'date') {
    const value = readDate(text, MIN_JOINING_YEAR)[dateOrder];
    return value ? { value } : { advice: 'Write it like 10 Aug 2015.' };
  }
  if (field.kind !== 'choice') return { value: text };
  const labels = field.options.map(({ value }) => value);
  const value = labels.find((label) =>
    matchesHeading(text, [label, ...(OPTION_SYNONYMS[label] ?? [])]),
  );
  return value ? { value } : { advice: `The choices are ${formatList(labels)}.` };
}

function parseRow(row: TextRow, dateOrder: DateOrder): Pick<FacultyRecord, 'values'> | string {
  const values: FacultyRecord['values'] = {};
  for (const field of FACULTY_FIELDS) {
    const text = row[field.id as FacultyColumn];
    const cell = parseCell(field, text, dateOrder);
    if ('advice' in cell)
      return `${field.label}: “${text.slice(0, 40)}” can't be read. ${cell.advice}`;
    values[field.id] = cell.value;
  }
  try {
    return { values: facultyValuesSchema.validateSync(values) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return `${FACULTY_FIELDS.find(({ id }) => id === error.path)?.label}: ${error.message}`;
  }
}

export function parseFacultySheet(worksheets: Worksheet[], options: SheetOptions): FacultySheet {
  const { rows, header } = findFacultyTable(worksheets);
  const textRows = readTextRows(rows, header);
  if (textRows.length === 0 || textRows.length > MAX_FACULTY_RECORD_COUNT) {
    throw createFileError(
      `rowCount=${textRows.length} is outside 1..${MAX_FACULTY_RECORD_COUNT}`,
      `This file has ${textRows.length} faculty rows. The table takes 1 to ${MAX_FACULTY_RECORD_COUNT}.`,
    );
  }
  const programmeIdByText = new Map(
    options.programmes.flatMap(({ id, code, name }) =>
      [code, name].map((text) => [normalizeHeading(text), id] as const),
    ),
  );
  const order = options.dateOrder ?? inferDateOrder(textRows);
  const parsedRows: FacultySheet['rows'] = [];
  const problems: FacultySheet['problems'] = [];
  const unknownProgrammes = new Set<string>();
  for (const row of textRows) {
    const outcome = parseRow(row, typeof order === 'string' ? order : 'dayFirst');
    const programmeId = programmeIdByText.get(normalizeHeading(row.programme)) ?? null;
    if (row.programme !== '' && programmeId === null) unknownProgrammes.add(row.programme);
    if (typeof outcome === 'string') problems.push({ rowNumber: row.rowNumber, message: outcome });
    else parsedRows.push({ ...outcome, programmeId });
  }
  return {
    rows: parsedRows,
    problems: problems.slice(0, MAX_PROBLEM_COUNT),
    missingColumns: FACULTY_FIELDS.filter(({ id }) => !(id in header.columnIndexByField)).map(
      ({ label }) => label,
    ),
    unknownProgrammes: [...unknownProgrammes].slice(0, MAX_PROBLEM_COUNT),
    ambiguousDate: typeof order === 'string' ? null : order,
  };
}
