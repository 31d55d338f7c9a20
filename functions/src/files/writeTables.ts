import type { ExportTable } from '@sopan/domain/files/types';
import Papa from 'papaparse';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

const MAX_SHEET_NAME_LENGTH = 31;
const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 48;

/** UTF-8 with a byte-order mark, without which Excel misreads names in Indian scripts. */
export function buildCsv({ rows }: ExportTable): Buffer {
  return Buffer.from(`\uFEFF${Papa.unparse(rows, { escapeFormulae: /^[-=+@\t\r]/ })}\r\n`);
}

function getColumnWidths({ rows }: ExportTable): { width: number }[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((value, index) => {
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, String(value ?? '').length + 2);
    });
  }
  return widths.map((width) => ({ width: Math.min(width, MAX_COLUMN_WIDTH) }));
}

function buildCell(value: string | number | null, isHeader: boolean): Cell {
  if (value === null) return null;
  const style = isHeader ? { fontWeight: 'bold' as const } : {};
  return typeof value === 'string'
    ? { value, type: String, format: '@', ...style }
    : { value, type: Number, ...style };
}

/** One worksheet per table, with its first row in bold. Strings get Excel's text format. */
export function buildXlsx(tables: ExportTable[]): Promise<Buffer> {
  const sheets = tables.map((table) => ({
    sheet: table.name.replace(/[[\]/\\:*?']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH),
    columns: getColumnWidths(table),
    data: table.rows.map((row, rowIndex) => row.map((value) => buildCell(value, rowIndex === 0))),
  }));
  return writeExcelFile(sheets).toBuffer();
}
