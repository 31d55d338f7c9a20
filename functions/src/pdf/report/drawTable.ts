import { sum } from 'es-toolkit';

import { drawLine, getLineHeight, type TextBox, type TextStyle, wrapText } from '../text';
import { getCellText } from './cells';
import { COLORS, CONTENT_WIDTH, PAGE, type PageLayout } from './PageLayout';
import type { ReportCell, ReportTable } from './types';

/** From this many columns on, the text is smaller. */
const DENSE_COLUMN_COUNT = 10;
/** A centred column up to this width holds figures, and gives nearly all its room to them. */
const MAX_FIGURE_COLUMN_WIDTH = 100;
const VERTICAL_PADDING = 3;
/** A row taller than this may be split between pages, so that no row can exceed a page. */
const MAX_UNSPLIT_HEIGHT = 240;
const SPACE_AFTER = 10;

interface Column extends Omit<TextBox, 'y'> {
  padding: number;
}

interface WrappedRow {
  cells: { column: Column; lines: string[]; fill: string | null }[];
  style: TextStyle;
}

function layOutColumns({ columns }: ReportTable): Column[] {
  const shares = columns.map(({ width = 1 }) => width);
  const unitWidth = CONTENT_WIDTH / sum(shares);
  return columns.map(({ width = 1, align }, index) => ({
    x: PAGE.left + unitWidth * sum(shares.slice(0, index)),
    width: unitWidth * width,
    align: align ?? 'center',
    padding: align || unitWidth * width > MAX_FIGURE_COLUMN_WIDTH ? 4 : 1,
  }));
}

function wrapRow(
  { document }: PageLayout,
  columns: Column[],
  cells: ReportCell[],
  { style, fill }: { style: TextStyle; fill: string | null },
): WrappedRow {
  return {
    style,
    cells: columns.map((column, index) => {
      const cell = cells[index] ?? null;
      const isHighlighted = typeof cell === 'object' && cell?.isHighlighted;
      const textWidth = column.width - 2 * column.padding;
      const lines = wrapText(document, getCellText(cell), textWidth, style);
      return { column, lines, fill: isHighlighted ? COLORS.highlight : fill };
    }),
  };
}

function countLines({ cells }: WrappedRow): number {
  return Math.max(...cells.map(({ lines }) => lines.length));
}

function getRowHeight(row: WrappedRow): number {
  return countLines(row) * getLineHeight(row.style) + 2 * VERTICAL_PADDING;
}

function sliceRow(row: WrappedRow, startIndex: number, endIndex?: number): WrappedRow {
  const cells = row.cells.map((cell) => ({
    ...cell,
    lines: cell.lines.slice(startIndex, endIndex),
  }));
  return { ...row, cells };
}

function drawRow(layout: PageLayout, row: WrappedRow): void {
  const { document, y } = layout;
  const height = getRowHeight(row);
  for (const { column, lines, fill } of row.cells) {
    document.lineWidth(0.5).rect(column.x, y, column.width, height);
    if (fill) document.fillAndStroke(fill, COLORS.rule);
    else document.stroke(COLORS.rule);
    const { x, width, padding, align } = column;
    lines.forEach((line, index) => {
      const lineY = y + VERTICAL_PADDING + index * getLineHeight(row.style);
      const box = { x: x + padding, y: lineY, width: width - 2 * padding, align };
      drawLine(document, line, box, row.style);
    });
  }
  layout.y += height;
}

/** Repeats the header on every page, and the band of a group that continues. */
export function drawTable(layout: PageLayout, table: ReportTable): void {
  const columns = layOutColumns(table);
  const fontSize = columns.length >= DENSE_COLUMN_COUNT ? 7.25 : 8.25;
  const boldStyle = { fontSize, isBold: true };
  const headings = table.columns.map(({ heading }) => heading);
  const header = wrapRow(layout, columns, headings, { style: boldStyle, fill: COLORS.header });
  const bandColumn: Column = { x: PAGE.left, width: CONTENT_WIDTH, align: 'left', padding: 4 };
  const wrapBands = (text: string | undefined): WrappedRow[] =>
    text ? [wrapRow(layout, [bandColumn], [text], { style: boldStyle, fill: COLORS.band })] : [];

  table.rows.forEach(({ cells, group, isSummary }, index) => {
    let row = wrapRow(layout, columns, cells, {
      style: isSummary ? boldStyle : { fontSize },
      fill: isSummary ? COLORS.band : null,
    });
    const startsGroup = group !== table.rows[index - 1]?.group;
    const startPage = (isContinued: boolean): void => {
      layout.addPage();
      const bands = wrapBands(group && isContinued ? `${group} (continued)` : group);
      for (const leadingRow of [header, ...bands]) drawRow(layout, leadingRow);
    };

    const leadingRows = [
      ...(index === 0 ? [header] : []),
      ...(startsGroup ? wrapBands(group) : []),
    ];
    const minHeight = Math.min(getRowHeight(row), MAX_UNSPLIT_HEIGHT);
    if (sum(leadingRows.map(getRowHeight)) + minHeight > layout.freeHeight) startPage(!startsGroup);
    else for (const leadingRow of leadingRows) drawRow(layout, leadingRow);

    while (getRowHeight(row) > layout.freeHeight) {
      const textHeight = layout.freeHeight - 2 * VERTICAL_PADDING;
      const lineCount = Math.floor(textHeight / getLineHeight(row.style));
      drawRow(layout, sliceRow(row, 0, lineCount));
      row = sliceRow(row, lineCount);
      startPage(true);
    }
    drawRow(layout, row);
  });
  layout.y += SPACE_AFTER;
}
