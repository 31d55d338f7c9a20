import { groupBy, isEqual, sortBy } from 'es-toolkit';

import { getCellText, getColumnLetter } from '../files/columns';
import {
  isTruncatedRollNumber,
  normalizeRollNumber,
  TRUNCATED_ROLL_NUMBER_MESSAGE,
} from '../files/rollNumbers';
import { formatMarks } from '../numbers';
import { MAX_ITEM_MARKS } from '../planning/schemas';
import type { MarkValue } from '../records/types';
import { quoteText } from '../text';
import { parseMarkCell } from './cellText';
import { findRowCaption, hasSummaryCaption, isRollNumberHeading, isStudentRow } from './rowKinds';
import type { MarkRow, SheetColumn, SheetLayout, ValidationError } from './types';

const YES_PATTERN = /^(y|yes|true|1|✓|✔)$/i;
const NO_PATTERN = /^(n|no|false|0)$/i;
const PRESENT_PATTERN = /^(p|present)$/i;

type ReportError = (columnIndex: number, message: string) => undefined;

export interface MarkRows {
  rows: MarkRow[];
  validationErrors: ValidationError[];
}

export function createValidationError(
  rowIndex: number,
  columnIndex: number,
  message: string,
): ValidationError {
  return { row: rowIndex + 1, column: getColumnLetter(columnIndex), message };
}

export function getMarksColumns({ columns }: SheetLayout): SheetColumn[] {
  return columns.filter(({ role }) => role === 'marks');
}

export function getRollNumberColumnIndex({ columns }: SheetLayout): number {
  return columns.find(({ role }) => role === 'rollNumber')?.columnIndex ?? 0;
}

function readMark(
  row: string[],
  { columnIndex, label, maxMarks }: SheetColumn,
  reportError: ReportError,
): MarkValue | undefined {
  const text = getCellText(row, columnIndex);
  const value = parseMarkCell(text);
  if (value === undefined) {
    const advice = /^\d*[.,]\d+$/.test(text)
      ? 'has more than two decimals.'
      : 'is not a mark. Enter a number from 0 up, or AB for absent.';
    return reportError(columnIndex, `${quoteText(text)} in ${label} ${advice}`);
  }
  const limit = maxMarks ?? MAX_ITEM_MARKS;
  if (typeof value === 'number' && value > limit) {
    return reportError(
      columnIndex,
      `${formatMarks(value)} is more than the maximum of ${formatMarks(limit)} for ${label}.`,
    );
  }
  return value;
}

/** Whether a column says that the student was absent; undefined when its text is not understood. */
function readAbsence(text: string, { role }: SheetColumn): boolean | undefined {
  const value = parseMarkCell(text);
  if (value === 'absent') return true;
  if (role === 'total' || value === null || PRESENT_PATTERN.test(text)) return false;
  if (YES_PATTERN.test(text)) return role === 'absentFlag';
  return NO_PATTERN.test(text) ? role === 'presentFlag' : undefined;
}

/** Returns undefined when the whole row is in doubt. */
function readMarks(
  row: string[],
  layout: SheetLayout,
  reportError: ReportError,
): MarkRow['marks'] | undefined {
  const marks = getMarksColumns(layout).map((column) => readMark(row, column, reportError));
  for (const column of layout.columns) {
    if (!['absentFlag', 'presentFlag', 'total'].includes(column.role)) continue;
    const text = getCellText(row, column.columnIndex);
    const isAbsent = readAbsence(text, column);
    if (isAbsent === undefined) {
      return reportError(
        column.columnIndex,
        `${quoteText(text)} in ${column.label} should be Y or N.`,
      );
    }
    if (!isAbsent) continue;
    return marks.some((value) => typeof value === 'number' && value > 0)
      ? reportError(column.columnIndex, 'This student is marked absent but also has marks.')
      : marks.map(() => 'absent');
  }
  return marks;
}

/** True for a student's row without a roll number, as opposed to a summary or a repeated header. */
function isOrphanRow(row: string[], layout: SheetLayout): boolean {
  const markIndexes = getMarksColumns(layout).map(({ columnIndex }) => columnIndex);
  const detailTexts = row.filter((text, index) => text !== '' && !markIndexes.includes(index));
  const markTexts = markIndexes.map((columnIndex) => getCellText(row, columnIndex));
  return (
    detailTexts.some((text) => parseMarkCell(text) === undefined) &&
    markTexts.some((text) => (parseMarkCell(text) ?? null) !== null) &&
    !hasSummaryCaption(detailTexts) &&
    !findRowCaption(detailTexts) &&
    !detailTexts.some(isRollNumberHeading)
  );
}

/**
 * The column after the last heading, if only some rows have a number in it. Those rows are shifted,
 * as when a decimal comma in a CSV file is not quoted.
 */
function findOverflowColumnIndex(studentRows: string[][], layout: SheetLayout): number | undefined {
  const lastColumn = layout.columns.filter(({ label }) => label !== '').at(-1);
  const columnIndex = (lastColumn?.columnIndex ?? 0) + 1;
  const hasNumber = (text: string): boolean => typeof parseMarkCell(text) === 'number';
  const isUnheadedTotal = studentRows
    .filter((row) =>
      getMarksColumns(layout).some((column) => hasNumber(getCellText(row, column.columnIndex))),
    )
    .every(
      (row) => getCellText(row, columnIndex) !== '' && getCellText(row, columnIndex + 1) === '',
    );
  return isUnheadedTotal ? undefined : columnIndex;
}

/** Keeps one of identical rows. Rows that disagree are all dropped, because either may be right. */
function removeDuplicates({ rows, validationErrors }: MarkRows, columnIndex: number): MarkRows {
  const rowsByRollNumber = groupBy(rows, ({ rollNumber }) => `:${rollNumber}`);
  const errors = [...validationErrors];
  const uniqueRows = rows.filter((row) => {
    const matchingRows = rowsByRollNumber[`:${row.rollNumber}`] ?? [];
    const otherRow = matchingRows.find(({ marks }) => !isEqual(marks, row.marks));
    if (!otherRow) return matchingRows[0] === row;
    const message = `${row.rollNumber} is also in row ${otherRow.rowIndex + 1}, with different marks.`;
    errors.push(createValidationError(row.rowIndex, columnIndex, message));
    return false;
  });
  return { rows: uniqueRows, validationErrors: sortBy(errors, ['row']) };
}

/** Reads the students' marks, checked against each column's `maxMarks`. */
export function readMarkRows(
  sheetRows: string[][],
  layout: SheetLayout,
  knownRollNumbers: ReadonlySet<string>,
): MarkRows {
  const rollNumberColumnIndex = getRollNumberColumnIndex(layout);
  const isStudent = (row: string[]): boolean =>
    isStudentRow(row, rollNumberColumnIndex, knownRollNumbers);
  const overflowColumnIndex = findOverflowColumnIndex(
    sheetRows.slice(layout.firstStudentRowIndex).filter(isStudent),
    layout,
  );
  const rows: MarkRow[] = [];
  const validationErrors: ValidationError[] = [];

  sheetRows.forEach((row, rowIndex) => {
    if (rowIndex < layout.firstStudentRowIndex) return;
    const reportError: ReportError = (columnIndex, message) => {
      validationErrors.push(createValidationError(rowIndex, columnIndex, message));
      return undefined;
    };
    const text = getCellText(row, rollNumberColumnIndex);
    if (!isStudent(row)) {
      if (!isOrphanRow(row, layout)) return;
      const message = text
        ? `${quoteText(text)} is not a roll number.`
        : 'This row has marks but no roll number.';
      reportError(rollNumberColumnIndex, message);
    } else if (isTruncatedRollNumber(text)) {
      reportError(rollNumberColumnIndex, TRUNCATED_ROLL_NUMBER_MESSAGE);
    } else if (
      overflowColumnIndex !== undefined &&
      /^\d/.test(getCellText(row, overflowColumnIndex))
    ) {
      reportError(
        overflowColumnIndex,
        'This row has more cells than the header, so its marks may be in the wrong columns.',
      );
    } else {
      const marks = readMarks(row, layout, reportError);
      if (marks) rows.push({ rowIndex, rollNumber: normalizeRollNumber(text), marks });
    }
  });
  return removeDuplicates({ rows, validationErrors }, rollNumberColumnIndex);
}
