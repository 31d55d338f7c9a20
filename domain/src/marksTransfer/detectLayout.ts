import { range } from 'es-toolkit';

import {
  getCellText,
  getColumnLetter,
  isEmptyRow,
  matchesHeading,
  NAME_HEADINGS,
  normalizeHeading,
  SERIAL_NUMBER_HEADINGS,
} from '../files/columns';
import { normalizeItemLabel } from '../planning/itemLabels';
import { MAX_ITEM_MARKS } from '../planning/schemas';
import { isCoCell, parseMarkCell } from './cellText';
import { type ColumnDescription, describeColumns } from './describeColumns';
import { type Anchor, countColumns, findAnchor } from './findAnchor';
import type { SheetRegions } from './headerRows';
import { findRowCaption, isRollNumberHeading, isStudentRow } from './rowKinds';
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
    matchesHeading(heading, SERIAL_NUMBER_HEADINGS) ||
    isRollNumberHeading(heading);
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

/** In a header of several rows, the name heading can sit just above or below the others. */
function readHeadingRow(rows: string[][], rowIndex: number): string[] {
  const nearbyRows = rows.slice(Math.max(rowIndex - 1, 0), rowIndex + 2);
  return range(countColumns(nearbyRows)).map((columnIndex) => {
    const nameHeading = nearbyRows
      .map((row) => getCellText(row, columnIndex))
      .find((text) => matchesHeading(text, NAME_HEADINGS));
    return getCellText(rows[rowIndex], columnIndex) || (nameHeading ?? '');
  });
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
  const headingRow = readHeadingRow(rows, headingRowIndex);
  const nameColumnIndex = headingRow.findIndex((text) => matchesHeading(text, NAME_HEADINGS));
  // A first student whose roll number is missing must not be read as a row of maximum marks.
  const hasName = (row: string[]): boolean =>
    getCellText(row, nameColumnIndex) !== '' &&
    !matchesHeading(getCellText(row, nameColumnIndex), NAME_HEADINGS) &&
    !findRowCaption(row);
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

/** Beside questions that are tagged with COs, a column headed by a CO is their sum. */
function demoteCoTotals(columns: SheetColumn[], { itemLabels }: LayoutHints): SheetColumn[] {
  const hasTaggedQuestions = columns.some(
    ({ role, label, coCodes }) =>
      role === 'marks' && coCodes.length > 0 && QUESTION_PATTERN.test(normalizeItemLabel(label)),
  );
  const isCoTotal = ({ role, label }: SheetColumn): boolean =>
    hasTaggedQuestions && role === 'marks' && isCoCell(label) && !itemLabels.includes(label);
  return columns.map((column) => (isCoTotal(column) ? { ...column, role: 'total' } : column));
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
  return { firstStudentRowIndex, columns: promoteTotalColumn(demoteCoTotals(columns, hints)) };
}
