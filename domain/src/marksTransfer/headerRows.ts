import { maxBy, sum } from 'es-toolkit';

import { getCellText } from '../files/columns';
import { isBloomCell, isCoCell, parseHeading, parseMarkCell, parseMaxMarksCell } from './cellText';
import { findRowCaption, hasSummaryCaption, type RowCaption } from './rowKinds';

/** The non-empty rows of a worksheet, by their position around the students. */
export interface SheetRegions {
  /** The few rows above `headingRow`, top first. */
  upperRows: string[][];
  /** The row with the roll number heading. */
  headingRow: string[];
  /** Between `headingRow` and the first student. */
  lowerRows: string[][];
  studentRows: string[][];
  footerRows: string[][];
}

/** A header or footer row, reduced to the columns that may hold marks. */
export interface HeaderRow {
  cells: string[];
  filledCells: string[];
  caption: RowCaption | 'summary' | undefined;
}

interface RowsByContent {
  labelRow: HeaderRow;
  /** Merged headings above the labels. */
  parentRow: HeaderRow | undefined;
  maxRow: HeaderRow | undefined;
  coRow: HeaderRow | undefined;
  bloomRow: HeaderRow | undefined;
  /** Above the labels, an empty CO cell continues the CO to its left. */
  isCoRowMerged: boolean;
}

function createHeaderRow(row: string[], columnIndexes: number[], hasCaption: boolean): HeaderRow {
  const cells = columnIndexes.map((columnIndex) => getCellText(row, columnIndex));
  const otherCells = hasCaption ? row.filter((_, index) => !columnIndexes.includes(index)) : [];
  const caption =
    findRowCaption(otherCells) ?? (hasSummaryCaption(otherCells) ? 'summary' : undefined);
  return { cells, filledCells: cells.filter(Boolean), caption };
}

function isMostly({ filledCells }: HeaderRow, predicate: (text: string) => boolean): boolean {
  return filledCells.filter(predicate).length * 2 > filledCells.length;
}

function isNumeric(row: HeaderRow): boolean {
  return isMostly(row, (text) => parseMaxMarksCell(text) !== null);
}

/** "Class: TE", but not "Q1 (Max: 10)". */
function isTitle(row: HeaderRow): boolean {
  return isMostly(row, (text) => parseHeading(text).label.includes(':'));
}

/** False for a title, which fills few of the columns. */
function isWide({ cells, filledCells }: HeaderRow): boolean {
  return filledCells.length * 2 >= cells.length;
}

/** Tells question numbers (1, 2, 3.1, 3.2) from maximum marks (10, 10, 5). */
function isNumbering({ filledCells }: HeaderRow): boolean {
  const numbers = filledCells.map(Number).filter((number) => !Number.isNaN(number));
  return (
    numbers.length > 0 &&
    numbers.every((number, index) => {
      const previous = numbers[index - 1] ?? 0;
      return number > previous && Math.floor(number) - Math.floor(previous) <= 1;
    })
  );
}

function findFullestRow(rows: HeaderRow[]): HeaderRow | undefined {
  return maxBy(rows, ({ filledCells }) => filledCells.length);
}

/** An uncaptioned last row holds maxima if no mark exceeds it and it is not the column's sum. */
function isImplicitMaxRow(row: HeaderRow, studentRows: HeaderRow[]): boolean {
  return row.cells.every((text, index) => {
    const marks = studentRows
      .map(({ cells }) => parseMarkCell(cells[index] ?? ''))
      .filter((value) => typeof value === 'number');
    const maxMarks = parseMaxMarksCell(text) ?? -1;
    return marks.every((value) => value <= maxMarks) && maxMarks < sum(marks);
  });
}

export function findFooterMaxRow(
  regions: SheetRegions,
  columnIndexes: number[],
): HeaderRow | undefined {
  const reduceRow = (row: string[]): HeaderRow => createHeaderRow(row, columnIndexes, true);
  const footerRows = regions.footerRows.map(reduceRow);
  const captionedRow = footerRows.find((row) => row.caption === 'maxMarks' && isWide(row));
  const lastRow = footerRows.at(-1);
  if (captionedRow || !lastRow) return captionedRow;
  const hasOtherText =
    regions.footerRows.at(-1)?.filter(Boolean).length !== lastRow.filledCells.length;
  const isMaxRow = !hasOtherText && isImplicitMaxRow(lastRow, regions.studentRows.map(reduceRow));
  return isMaxRow ? lastRow : undefined;
}

/** Works out which header rows hold the labels, maxima, COs and Bloom levels. */
export function findRowsByContent(regions: SheetRegions, columnIndexes: number[]): RowsByContent {
  const reduceRow = (row: string[]): HeaderRow => createHeaderRow(row, columnIndexes, true);
  const headingRow = createHeaderRow(regions.headingRow, columnIndexes, false);
  const lowerRows = regions.lowerRows.map(reduceRow);
  const headerRows = [...regions.upperRows.map(reduceRow), headingRow, ...lowerRows];
  const filterRows = (caption: HeaderRow['caption']): HeaderRow[] =>
    headerRows.filter((row) => row.caption === caption);
  const findTagRow = (
    caption: RowCaption,
    isTag: (text: string) => boolean,
  ): HeaderRow | undefined =>
    findFullestRow(filterRows(caption)) ??
    findFullestRow(filterRows(undefined).filter((row) => isMostly(row, isTag))) ??
    regions.footerRows
      .map(reduceRow)
      .find((row) => row.caption === caption && isMostly(row, isTag));

  const coRow = findTagRow('co', isCoCell);
  const bloomRow = findTagRow('bloom', isBloomCell);
  const captionedMaxRow = findFullestRow(
    filterRows('maxMarks').filter((row) => lowerRows.includes(row) || isWide(row)),
  );
  const untaggedRows = filterRows(undefined).filter(
    (row) => row !== coRow && row !== bloomRow && !isTitle(row),
  );
  // Lowest first, because a merged heading sits above the labels.
  const wideRows = untaggedRows.filter((row) => isWide(row) || row === headingRow).reverse();
  const labelCandidates = [
    ...filterRows('label').reverse(),
    ...wideRows.filter((row) => !isNumeric(row)),
    ...wideRows.filter((row) => isNumeric(row) && (isNumbering(row) || captionedMaxRow)),
    ...(coRow === headingRow ? [headingRow] : []),
  ].filter(({ filledCells }) => filledCells.length > 0);
  const labelRow = findFullestRow(labelCandidates) ?? coRow ?? headingRow;
  const maxRow = captionedMaxRow ?? wideRows.find((row) => row !== labelRow && isNumeric(row));
  const rowsAboveLabels = headerRows.slice(0, Math.max(headerRows.indexOf(labelRow), 0));
  const parentRow = rowsAboveLabels
    .filter((row) => row.caption === 'label' || (untaggedRows.includes(row) && row !== maxRow))
    .at(-1);
  const isCoRowMerged = rowsAboveLabels.some((row) => row === coRow);
  return { labelRow, parentRow, maxRow, coRow, bloomRow, isCoRowMerged };
}
