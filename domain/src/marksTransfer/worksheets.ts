import { dropRightWhile, maxBy, sumBy } from 'es-toolkit';

import { MAX_ITEMS_PER_ASSESSMENT, MAX_STUDENTS_PER_COURSE } from '../courses/types';
import type { RefusalError } from '../errors';
import { isEmptyRow, MAX_HEADING_LENGTH } from '../files/columns';
import { createFileError } from '../files/fileError';
import type { Worksheet } from '../files/types';
import { normalizeItemLabel } from '../planning/itemLabels';
import { detectLayout } from './detectLayout';
import { getMarksColumns, getRollNumberColumnIndex, readMarkRows } from './readMarkRows';
import { isStudentRow } from './rowKinds';
import type { LayoutHints, SheetLayout } from './types';

/** These leave room for titles, summaries and formula columns, and bound the phone's work. */
const MAX_ROW_COUNT = 2000;
const MAX_COLUMN_COUNT = 300;
const MAX_WORKBOOK_CELL_COUNT = 300_000;

const STUDENT_LIMIT_TEXT = `A course can have at most ${MAX_STUDENTS_PER_COURSE} students.`;
const ITEM_LIMIT_TEXT = `An assessment can have at most ${MAX_ITEMS_PER_ASSESSMENT} questions.`;

export const NO_ROLL_NUMBER_COLUMN_MESSAGE =
  'No roll number column was found. Head it Roll No, USN, Reg No or PRN.';

function trimWorksheet({ name, rows }: Worksheet): Worksheet {
  const trimmedRows = rows.map((row) =>
    dropRightWhile(row, (text) => text === '').map((text) => text.slice(0, MAX_HEADING_LENGTH)),
  );
  return { name, rows: dropRightWhile(trimmedRows, isEmptyRow) };
}

function findSizeError({ name, rows }: Worksheet): RefusalError | undefined {
  if (rows.length > MAX_ROW_COUNT) {
    return createFileError(
      `rowCount=${rows.length} exceeds ${MAX_ROW_COUNT}`,
      `${name} has ${rows.length} rows. ${STUDENT_LIMIT_TEXT}`,
    );
  }
  const columnCount = Math.max(...rows.map((row) => row.length));
  if (columnCount <= MAX_COLUMN_COUNT) return undefined;
  return createFileError(
    `columnCount=${columnCount} exceeds ${MAX_COLUMN_COUNT}`,
    `${name} has ${columnCount} columns. ${ITEM_LIMIT_TEXT}`,
  );
}

/** Says why the marks of a detected layout cannot be imported; null when they can. */
export function findLayoutProblem(
  { rows }: Worksheet,
  layout: SheetLayout,
  hints: LayoutHints,
): string | null {
  const studentCount = rows
    .slice(layout.firstStudentRowIndex)
    .filter((row) => isStudentRow(row, getRollNumberColumnIndex(layout), hints.rollNumbers)).length;
  const itemCount = getMarksColumns(layout).length;
  if (studentCount === 0) return 'No students were found below the header.';
  if (studentCount > MAX_STUDENTS_PER_COURSE) {
    return `This sheet has ${studentCount} students. ${STUDENT_LIMIT_TEXT}`;
  }
  if (itemCount > MAX_ITEMS_PER_ASSESSMENT) {
    return `This sheet has ${itemCount} columns of marks. ${ITEM_LIMIT_TEXT}`;
  }
  return itemCount === 0 ? 'No column of marks was found.' : null;
}

/** The worksheets that have a roll number column, trimmed. Refuses a file that has none. */
export function selectMarksWorksheets(worksheets: Worksheet[], hints: LayoutHints): Worksheet[] {
  const filledSheets = worksheets.map(trimWorksheet).filter(({ rows }) => rows.length > 0);
  if (filledSheets.length === 0) throw createFileError('file has no cells', 'This file is empty.');
  const sizeError = filledSheets.map(findSizeError).find(Boolean);
  const smallSheets = filledSheets.filter((sheet) => !findSizeError(sheet));
  const cellCount = sumBy(smallSheets, ({ rows }) => sumBy(rows, (row) => row.length));
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
    throw createFileError(
      `cellCount=${cellCount} exceeds ${MAX_WORKBOOK_CELL_COUNT}`,
      'This workbook holds too much data. Copy the sheet you need into a new workbook.',
    );
  }
  const marksSheets = smallSheets.filter(({ rows }) => detectLayout(rows, hints) !== null);
  if (marksSheets.length > 0) return marksSheets;
  throw sizeError ?? createFileError('no roll number column', NO_ROLL_NUMBER_COLUMN_MESSAGE);
}

/**
 * The first worksheet with the best evidence. In order of weight: it has marks, it has the course's
 * students, it is named after the assessment, and it has the assessment's items.
 */
export function findBestWorksheetIndex(
  worksheets: Worksheet[],
  hints: LayoutHints,
  assessmentName = '',
): number {
  const itemKeys = hints.itemLabels.map(normalizeItemLabel);
  const scoreWorksheet = (worksheet: Worksheet): number => {
    const layout = detectLayout(worksheet.rows, hints);
    if (!layout || findLayoutProblem(worksheet, layout, hints)) return 0;
    const { rows } = readMarkRows(worksheet.rows, layout, hints.rollNumbers);
    const keys = getMarksColumns(layout).map(({ label }) => normalizeItemLabel(label));
    const evidence = [
      true,
      rows.some(({ marks }) => marks.some((value) => typeof value === 'number')),
      rows.some(({ rollNumber }) => hints.rollNumbers.has(rollNumber)),
      normalizeItemLabel(worksheet.name) === normalizeItemLabel(assessmentName),
      itemKeys.every((key) => keys.includes(key)),
    ];
    return evidence.reduce((score, isPresent) => 2 * score + Number(isPresent), 0);
  };
  return maxBy([...worksheets.entries()], ([, worksheet]) => scoreWorksheet(worksheet))?.[0] ?? 0;
}
