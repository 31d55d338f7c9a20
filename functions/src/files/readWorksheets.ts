import { extname } from 'node:path';

import { RefusalError } from '@sopan/domain/errors';
import { createFileError } from '@sopan/domain/files/fileError';
import type { Worksheet } from '@sopan/domain/files/types';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

/** The comma is last, so that it loses a tie: it also occurs in names and decimals. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 100;
const MAX_UNZIPPED_SIZE_BYTES = 40 * 1024 * 1024;
/** The precision that spreadsheets show; later digits are binary noise (7.3000000000000007). */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Drops invisible characters, and the apostrophe that keeps exported text from being a formula. */
function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'(?=[-=+@])/, '');
}

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw createFileError(
      'file content is not valid UTF-8',
      'This file is not UTF-8 text. In Excel, save it as "CSV UTF-8" or as an .xlsx workbook.',
    );
  }
}

/**
 * The delimiter that splits the most lines. Papa's own guess compares field counts, which a title
 * above the header and decimal commas both mislead.
 */
function findDelimiter(text: string): string | undefined {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_LINE_COUNT,
    });
    return data.filter((row) => row.length > 1).length;
  });
}

function readCsv(fileName: string, content: Buffer): Worksheet[] {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
  });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw createFileError(
      `CSV error code=${quoteError.code} at row=${quoteError.row}`,
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that is not closed.`,
    );
  }
  return [{ name: fileName, rows: data.map((row) => row.map(normalizeCell)) }];
}

/**
 * An integer keeps its stored digits, because a 16-digit roll number exceeds a double. One that is
 * stored with fewer digits than it has stays in scientific notation, for the importer to report.
 */
export function formatStoredNumber(text: string): string {
  if (/^-?\d+$/.test(text)) return text;
  const [, mantissa = '', exponent = '0'] = /^(\d\.?\d*)E\+?(\d+)$/i.exec(text) ?? [];
  if (Number(exponent) < SIGNIFICANT_DIGIT_COUNT) {
    return String(Number(Number(text).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  const digits = mantissa.replace('.', '');
  return digits.length === Number(exponent) + 1 ? digits : `${mantissa}E+${exponent}`;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return normalizeCell(String(value ?? ''));
}

function assertUnzippedSize(content: Buffer): void {
  let sizeBytes = 0;
  unzipSync(content, {
    filter: ({ originalSize }) => {
      sizeBytes += originalSize;
      return false;
    },
  });
  if (sizeBytes > MAX_UNZIPPED_SIZE_BYTES) {
    throw createFileError(
      `unzipped sizeBytes=${sizeBytes} exceeds ${MAX_UNZIPPED_SIZE_BYTES}`,
      'This workbook holds too much data. Copy the sheet you need into a new workbook.',
    );
  }
}

async function readXlsx(content: Buffer): Promise<Worksheet[]> {
  try {
    assertUnzippedSize(content);
    const sheets = await readExcelFile(content, { parseNumber: formatStoredNumber });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw createFileError(
      `XLSX could not be read: ${String(error)}`,
      "This workbook can't be opened. Remove any password and save it again as .xlsx.",
    );
  }
}

/** Reads a CSV or XLSX file as text cells. A date cell becomes `YYYY-MM-DD`. */
export async function readWorksheets(fileName: string, content: Buffer): Promise<Worksheet[]> {
  const extension = extname(fileName).toLowerCase();
  if (extension === '.xlsx') return readXlsx(content);
  if (['.csv', '.tsv', '.txt'].includes(extension)) return readCsv(fileName, content);
  throw createFileError(
    `unsupported extension=${extension}`,
    'Choose a .csv or .xlsx file. Save an older .xls workbook as .xlsx first.',
  );
}
