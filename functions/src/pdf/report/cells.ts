import type { ExportTable } from '@sopan/domain/files/types';

import type { ReportBlock, ReportCell, ReportTable } from './types';

export function buildParagraph(text: string): ReportBlock {
  return { kind: 'paragraph', text };
}

export function buildSubheading(text: string): ReportBlock {
  return { kind: 'subheading', text };
}

/** Small print, below a table. */
export function buildNote(text: string): ReportBlock {
  return { kind: 'note', text };
}

export function buildDecimalCell(value: number | null, isHighlighted = false): ReportCell {
  return value === null ? null : { value, text: value.toFixed(2), isHighlighted };
}

export function getCellText(cell: ReportCell): string {
  if (cell === null) return '-';
  return typeof cell === 'object' ? cell.text : String(cell);
}

export function toExportRows({ columns, rows, groupHeading }: ReportTable): ExportTable['rows'] {
  const headings = columns.map(({ heading }) => heading);
  const bodyRows = rows.map(({ cells, group }) => {
    const values = cells.map((cell) =>
      cell !== null && typeof cell === 'object' ? cell.value : cell,
    );
    return groupHeading ? [group ?? null, ...values] : values;
  });
  return [groupHeading ? [groupHeading, ...headings] : headings, ...bodyRows];
}
