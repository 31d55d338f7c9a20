import { countBy } from 'es-toolkit';

import { getCellText } from '../files/columns';
import { getQuestionLabel } from '../planning/itemLabels';
import { parseBloomLevel, parseCoCodes, parseHeading, parseMaxMarksCell } from './cellText';
import {
  findFooterMaxRow,
  findRowsByContent,
  type HeaderRow,
  type SheetRegions,
} from './headerRows';
import type { ItemDescription } from './types';

const SUB_PART_PATTERN = /^\(?([a-h]|[ivx]{1,4})[).]?$/i;

export interface ColumnDescription extends ItemDescription {
  /** The label before the maximum, CO and Bloom level are split off. */
  heading: string;
}

/** A merged cell has its text in its first column only. */
function getMergedText(row: HeaderRow | undefined, index: number): string {
  return (
    row?.cells
      .slice(0, index + 1)
      .filter(Boolean)
      .at(-1) ?? ''
  );
}

/** Joins a sub-part or a repeated heading to the merged heading above it: "Q1" over "a", "b". */
function joinHeadings(labelRow: HeaderRow, parentRow: HeaderRow | undefined): string[] {
  const countByText = countBy(labelRow.cells, (text) => `:${text}`);
  return labelRow.cells.map((text, index) => {
    if (text === '') return parentRow?.cells[index] ?? '';
    const parentText = getMergedText(parentRow, index);
    if (SUB_PART_PATTERN.test(text)) return `${parentText}${text}`;
    return countByText[`:${text}`] === 1 ? text : `${parentText} ${text}`.trim();
  });
}

/** Reads what the header and footer say about each of `columnIndexes`. */
export function describeColumns(
  regions: SheetRegions,
  columnIndexes: number[],
): ColumnDescription[] {
  const { labelRow, parentRow, maxRow, coRow, bloomRow, isCoRowMerged } = findRowsByContent(
    regions,
    columnIndexes,
  );
  const footerMaxRow = findFooterMaxRow(regions, columnIndexes);
  const headings = joinHeadings(labelRow, parentRow);
  const hasOnlyCo = (index: number): boolean =>
    headings[index] === '' && getCellText(coRow?.cells, index) !== '';
  return headings.map((heading, index) => {
    const inline = parseHeading(heading);
    const rowMaxMarks = parseMaxMarksCell(getCellText(maxRow?.cells, index));
    const maxMarks =
      rowMaxMarks ?? inline.maxMarks ?? parseMaxMarksCell(getCellText(footerMaxRow?.cells, index));
    // Where the row of maxima says otherwise, the number in "Q1 (2)" is a sub-part.
    const ownLabel =
      inline.maxMarks === null || inline.maxMarks === maxMarks ? inline.label : heading;
    // A heading merged over several COs names none of its columns alone: "Test 1" over "CO1", "CO2".
    const label =
      hasOnlyCo(index) || hasOnlyCo(index + 1)
        ? `${getMergedText(labelRow, index)} ${getCellText(coRow?.cells, index)}`.trim()
        : ownLabel;
    const isSubPart = getQuestionLabel(heading) === getQuestionLabel(headings[index - 1] ?? '');
    const coCodes = parseCoCodes(
      isCoRowMerged || isSubPart ? getMergedText(coRow, index) : getCellText(coRow?.cells, index),
    );
    return {
      heading,
      label,
      maxMarks,
      coCodes: coCodes.length > 0 ? coCodes : inline.coCodes,
      bloomLevel: parseBloomLevel(getCellText(bloomRow?.cells, index)) ?? inline.bloomLevel,
    };
  });
}
