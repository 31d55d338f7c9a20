import { maxBy, range } from 'es-toolkit';

import {
  findHeader,
  getCellText,
  getColumnLetter,
  isEmptyRow,
  matchesHeading,
  MAX_HEADER_ROW_COUNT,
  NAME_HEADINGS,
  normalizeHeading,
  ROLL_NUMBER_HEADINGS,
  SERIAL_NUMBER_HEADINGS,
} from '../files/columns';
import { normalizeRollNumber } from '../files/rollNumbers';
import { normalizeItemLabel } from '../planning/itemLabels';
import { MAX_ITEM_MARKS } from '../planning/schemas';
import { parseMarkCell } from './cellText';
import { type ColumnDescription, describeColumns } from './describeColumns';
import type { SheetRegions } from './headerRows';
import { findRowCaption, isStudentRow } from './rowKinds';
import type { ColumnRole, LayoutHints, SheetColumn, SheetLayout } from './types';

const MAX_UPPER_ROW_COUNT = 5;

/** Matched against `normalizeHeading(text)`. */
const DETAIL_PATTERN =
  /^(sec(tion)?|div(ision)?|class|(lab)?batch|group|branch|dept|department|programm?e?|sem(ester)?|year|gender|e?mail(id|address)?|(phone|mobile)(no)?|seatno|id|date|remarks?|comments?|notes?|sign(ature)?|grade|result|rank|set)$/;
const ABSENT_FLAG_PATTERN = /^(is)?(absent|ab)(yn|yesno|flag)?$/;
const PRESENT_FLAG_PATTERN = /^((is)?present(yn|yesno|absent)?|pa|ap|absentpresent)$/;
/** Such a column is a flag only when it holds no numbers, because attendance can carry marks. */
const STATUS_PATTERN = /^(attendance|status)$/;
const TOTAL_PATTERN =
  /total|\b(tot|sum|obtained|scaled|converted|average|avg|percent(age)?|attain\w*|in words)\b|%|^(marks|score)$/i;
const QUESTION_PATTERN = /^\d/;

interface Anchor {
  headingRowIndex: number;
  rollNumberColumnIndex: number;
}

function countColumns(rows: string[][]): number {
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

function findAnchor(rows: string[][], hints: LayoutHints): Anchor | null {
  const header = findHeader(rows, { rollNumber: ROLL_NUMBER_HEADINGS, name: NAME_HEADINGS });
  const namedColumnIndex = header?.columnIndexByField.rollNumber;
  if (header && namedColumnIndex !== undefined) {
    const otherColumnIndexes = (rows[header.rowIndex] ?? []).flatMap((text, columnIndex) =>
      matchesHeading(text, ROLL_NUMBER_HEADINGS) ? [columnIndex] : [],
    );
    return {
      headingRowIndex: header.rowIndex,
      rollNumberColumnIndex:
        hints.rollNumberColumnIndex ??
        findRosterColumnIndex(rows, [namedColumnIndex, ...otherColumnIndexes], hints) ??
        namedColumnIndex,
    };
  }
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

/** The role of a column that describes the student; undefined for one that may hold marks. */
function findDetailRole(heading: string, values: string[]): ColumnRole | undefined {
  const key = normalizeHeading(heading);
  if (matchesHeading(heading, NAME_HEADINGS)) return 'name';
  if (ABSENT_FLAG_PATTERN.test(key)) return 'absentFlag';
  if (PRESENT_FLAG_PATTERN.test(key)) return 'presentFlag';
  if (STATUS_PATTERN.test(key) && values.every((text) => !/\d/.test(text))) {
    return values.some((text) => parseMarkCell(text) === 'absent') ? 'presentFlag' : 'ignored';
  }
  const isIdentifier =
    heading === '#' ||
    matchesHeading(heading, [...SERIAL_NUMBER_HEADINGS, ...ROLL_NUMBER_HEADINGS]);
  return isIdentifier || DETAIL_PATTERN.test(key) ? 'ignored' : undefined;
}

function isMostlyMarks(values: string[]): boolean {
  const marks = values
    .map(parseMarkCell)
    .filter(
      (value) => value !== undefined && (typeof value !== 'number' || value <= MAX_ITEM_MARKS),
    );
  return marks.length * 2 > values.length;
}

function findValueRole(
  { label, maxMarks, coCodes }: ColumnDescription,
  values: string[],
): ColumnRole {
  if (TOTAL_PATTERN.test(label)) return 'total';
  const detailRole = findDetailRole(label, values);
  if (detailRole) return detailRole;
  if (maxMarks !== null) return 'marks';
  if (label === '') return 'ignored';
  if (QUESTION_PATTERN.test(normalizeItemLabel(label))) return 'marks';
  return isMostlyMarks(values) || (coCodes.length > 0 && values.length === 0) ? 'marks' : 'ignored';
}

function splitRegions(
  rows: string[][],
  { headingRowIndex, rollNumberColumnIndex }: Anchor,
  hints: LayoutHints,
): { regions: SheetRegions; firstStudentRowIndex: number } {
  const studentFlags = rows.map(
    (row, index) =>
      index > headingRowIndex && isStudentRow(row, rollNumberColumnIndex, hints.rollNumbers),
  );
  const getFilledRows = (start: number, end?: number): string[][] =>
    rows.slice(start, end).filter((row) => !isEmptyRow(row));
  const headingRow = rows[headingRowIndex] ?? [];
  const nameColumnIndex = headingRow.findIndex((text) => matchesHeading(text, NAME_HEADINGS));
  // A first student whose roll number is missing must not be read as a row of maximum marks.
  const hasName = (row: string[]): boolean =>
    getCellText(row, nameColumnIndex) !== '' && !findRowCaption(row);
  const startIndex = rows.findIndex(
    (row, index) =>
      studentFlags[index] || (index > headingRowIndex && hasName(row) && studentFlags[index + 1]),
  );
  const firstStudentRowIndex = startIndex < 0 ? rows.length : startIndex;
  const regions = {
    upperRows: getFilledRows(0, headingRowIndex).slice(-MAX_UPPER_ROW_COUNT),
    headingRow,
    lowerRows: getFilledRows(headingRowIndex + 1, firstStudentRowIndex),
    studentRows: rows.filter((_, index) => studentFlags[index]),
    footerRows: getFilledRows(Math.max(studentFlags.lastIndexOf(true) + 1, firstStudentRowIndex)),
  };
  return { regions, firstStudentRowIndex };
}

/** A paper known only as a total has that column as its one item. */
function promoteTotalColumn(columns: SheetColumn[]): SheetColumn[] {
  if (columns.some(({ role }) => role === 'marks')) return columns;
  const totalColumn = columns.find(({ role }) => role === 'total');
  return columns.map((column) => (column === totalColumn ? { ...column, role: 'marks' } : column));
}

/** Finds the header and the role of each column. Returns null without a roll number column. */
export function detectLayout(rows: string[][], hints: LayoutHints): SheetLayout | null {
  const anchor = findAnchor(rows, hints);
  if (!anchor) return null;
  const { regions, firstStudentRowIndex } = splitRegions(rows, anchor, hints);
  const getHeading = (columnIndex: number): string => getCellText(regions.headingRow, columnIndex);
  const getValues = (columnIndex: number): string[] =>
    regions.studentRows.map((row) => getCellText(row, columnIndex)).filter(Boolean);
  const unclaimedLabels = new Set(hints.itemLabels);

  const tableRows = [regions.headingRow, ...regions.lowerRows, ...regions.studentRows];
  const columnIndexes = range(countColumns(tableRows)).filter(
    (columnIndex) =>
      columnIndex === anchor.rollNumberColumnIndex ||
      tableRows.some((row) => getCellText(row, columnIndex) !== ''),
  );
  const findFixedRole = (columnIndex: number): ColumnRole | undefined => {
    if (columnIndex === anchor.rollNumberColumnIndex) return 'rollNumber';
    if (unclaimedLabels.has(getHeading(columnIndex))) return undefined;
    const isMargin = columnIndex < anchor.rollNumberColumnIndex && getHeading(columnIndex) === '';
    return isMargin ? 'ignored' : findDetailRole(getHeading(columnIndex), getValues(columnIndex));
  };
  const fixedRoles = columnIndexes.map(findFixedRole);
  const valueColumnIndexes = columnIndexes.filter((_, index) => fixedRoles[index] === undefined);
  const descriptions = describeColumns(regions, valueColumnIndexes);

  const columns = columnIndexes.map((columnIndex, index): SheetColumn => {
    const description = descriptions[valueColumnIndexes.indexOf(columnIndex)];
    if (!description) {
      const role = fixedRoles[index] ?? 'ignored';
      const label = getHeading(columnIndex);
      return { columnIndex, role, label, maxMarks: null, coCodes: [], bloomLevel: null };
    }
    const { heading, ...item } = description;
    // An item's own label is never reinterpreted, so that an exported sheet imports unchanged.
    if (unclaimedLabels.delete(heading))
      return { ...item, columnIndex, role: 'marks', label: heading };
    const role = findValueRole(description, getValues(columnIndex));
    const label =
      role === 'marks' ? item.label || `Column ${getColumnLetter(columnIndex)}` : item.label;
    return { ...item, columnIndex, role, label };
  });
  return { firstStudentRowIndex, columns: promoteTotalColumn(columns) };
}
