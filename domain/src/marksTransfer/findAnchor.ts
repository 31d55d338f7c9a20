import { maxBy, range } from 'es-toolkit';

import {
  findColumnIndex,
  findHeader,
  getCellText,
  matchesHeading,
  MAX_HEADER_ROW_COUNT,
  ROLL_NUMBER_HEADINGS,
  SERIAL_NUMBER_HEADINGS,
} from '../files/columns';
import { normalizeRollNumber } from '../files/rollNumbers';
import { findRowCaption, isRollNumberHeading, isStudentRow } from './rowKinds';
import type { LayoutHints } from './types';

/** The cell that heads the roll numbers. */
export interface Anchor {
  headingRowIndex: number;
  rollNumberColumnIndex: number;
}

export function countColumns(rows: string[][]): number {
  return rows.reduce((count, row) => Math.max(count, row.length), 0);
}

/** The column that holds the most of the course's roll numbers, among those that can hold any. */
function findRosterColumnIndex(
  rows: string[][],
  columnIndexes: number[],
  { rollNumbers }: LayoutHints,
): number | undefined {
  const countMatches = (columnIndex: number): number =>
    new Set(
      rows
        .map((row) => normalizeRollNumber(getCellText(row, columnIndex)))
        .filter((rollNumber) => rollNumbers.has(rollNumber)),
    ).size;
  const columnIndex = maxBy(columnIndexes, countMatches);
  return columnIndex !== undefined && countMatches(columnIndex) > 0 ? columnIndex : undefined;
}

/** For an unknown heading: the last row above the first student that has text in the column. */
function findHeadingRowIndex(rows: string[][], columnIndex: number, hints: LayoutHints): number {
  const firstRowIndex = rows.findIndex((row) =>
    hints.rollNumbers.has(normalizeRollNumber(getCellText(row, columnIndex))),
  );
  return rows
    .slice(0, Math.max(firstRowIndex, 0))
    .map(
      (row) =>
        getCellText(row, columnIndex) !== '' &&
        !isStudentRow(row, columnIndex, hints.rollNumbers) &&
        !findRowCaption(row),
    )
    .lastIndexOf(true);
}

/** A known heading, or else one that mentions a roll number. Returns -1 without either. */
function findRollHeadingRowIndex(rows: string[][]): number {
  const header = findHeader(rows, { rollNumber: ROLL_NUMBER_HEADINGS });
  return (
    header?.rowIndex ??
    rows.slice(0, MAX_HEADER_ROW_COUNT).findIndex((row) => row.some(isRollNumberHeading))
  );
}

export function findAnchor(rows: string[][], hints: LayoutHints): Anchor | null {
  const headingRowIndex = findRollHeadingRowIndex(rows);
  const headingRow = rows[headingRowIndex] ?? [];
  const namedColumnIndexes = range(headingRow.length).filter((index) =>
    isRollNumberHeading(getCellText(headingRow, index)),
  );
  const namedColumnIndex =
    findColumnIndex(headingRow, ROLL_NUMBER_HEADINGS) ?? namedColumnIndexes[0];
  if (namedColumnIndex === undefined) return findAnchorByRoster(rows, hints);
  const rosterColumnIndex = findRosterColumnIndex(
    rows,
    [namedColumnIndex, ...namedColumnIndexes],
    hints,
  );
  return {
    headingRowIndex,
    rollNumberColumnIndex: hints.rollNumberColumnIndex ?? rosterColumnIndex ?? namedColumnIndex,
  };
}

function findAnchorByRoster(rows: string[][], hints: LayoutHints): Anchor | null {
  const isSerialColumn = (columnIndex: number): boolean =>
    rows
      .slice(0, MAX_HEADER_ROW_COUNT)
      .some((row) => matchesHeading(getCellText(row, columnIndex), SERIAL_NUMBER_HEADINGS));
  const columnIndexes = range(countColumns(rows)).filter((index) => !isSerialColumn(index));
  const rosterColumnIndex = findRosterColumnIndex(rows, columnIndexes, hints);
  if (rosterColumnIndex === undefined) return null;
  const headingRowIndex = findHeadingRowIndex(rows, rosterColumnIndex, hints);
  const rollNumberColumnIndex = hints.rollNumberColumnIndex ?? rosterColumnIndex;
  return headingRowIndex < 0 ? null : { headingRowIndex, rollNumberColumnIndex };
}
