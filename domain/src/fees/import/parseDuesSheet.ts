import { groupBy, memoize, sortBy } from 'es-toolkit';

import { formatDate } from '../../dates';
import {
  findHeader,
  getCellText,
  type Header,
  normalizeHeading,
  ROLL_NUMBER_HEADINGS,
} from '../../files/columns';
import { createFileError } from '../../files/fileError';
import { type DateOrder, readDate } from '../../files/readDate';
import {
  isTruncatedRollNumber,
  normalizeRollNumber,
  TRUNCATED_ROLL_NUMBER_MESSAGE,
} from '../../files/rollNumbers';
import type { Worksheet } from '../../files/types';
import { formatList } from '../../text';
import { formatAcademicYear, MIN_ACADEMIC_YEAR, parseAcademicYear } from '../academicYears';
import { getInstalmentTitle } from '../dues';
import { formatRupees, parseRupees } from '../money';
import { type AcademicYear, type FeeHead, MAX_AMOUNT_PAISE } from '../types';
import { type AmbiguousDate, type DueRow, MAX_IMPORT_ROW_COUNT, type RowProblem } from './types';

/** The first heading of each field is the template's. */
export const DUES_HEADINGS = {
  rollNumber: ROLL_NUMBER_HEADINGS,
  feeHead: ['Fee head', 'Fee head name', 'Head', 'Fee type', 'Fee name', 'Particulars'],
  amount: ['Amount', 'Amount (₹)', 'Amount (Rs)', 'Amount (INR)', 'Amount due', 'Fee amount'],
  dueDate: ['Due date', 'Due on', 'Due by', 'Last date', 'Pay by'],
  academicYear: ['Academic year', 'AY'],
};

type Field = keyof typeof DUES_HEADINGS;

const REQUIRED_FIELDS: Field[] = ['rollNumber', 'feeHead', 'amount', 'dueDate'];
const TOTAL_LABEL = /^(grand |sub ?)?total:?$/i;
const MAX_QUOTED_LENGTH = 40;

export interface DuesSheetOptions {
  feeHeads: FeeHead[];
  academicYear: AcademicYear;
  dateOrder: DateOrder | null;
}

export interface DuesSheet {
  rows: DueRow[];
  problems: RowProblem[];
  /** The first date that needs a `dateOrder`. Rows with such dates are in neither list. */
  ambiguousDate: AmbiguousDate | null;
}

type RowOutcome = { row: DueRow } | { message: string } | { ambiguousDate: AmbiguousDate };

function findDuesTable(worksheets: Worksheet[]): { rows: string[][]; header: Header<Field> } {
  const tables = worksheets.map(({ rows }) => {
    const header = findHeader(rows, DUES_HEADINGS);
    const missingFields = REQUIRED_FIELDS.filter(
      (field) => header?.columnIndexByField[field] === undefined,
    );
    return { rows, header, missingFields };
  });
  const [table, nextTable] = sortBy(tables, [({ missingFields }) => missingFields.length]);
  if (!table?.header || table.missingFields.length > 0) {
    const missingFields = table?.missingFields ?? REQUIRED_FIELDS;
    const headings = missingFields.map((field) => `“${DUES_HEADINGS[field][0]}”`);
    throw createFileError(
      `missingFields=${missingFields}`,
      `This file has no column headed ${formatList(headings)}. The template shows the layout.`,
    );
  }
  if (nextTable?.missingFields.length === 0) {
    throw createFileError(
      'more than one worksheet has the required columns',
      'This workbook has dues on more than one sheet. Put them on one sheet, or import each as its own file.',
    );
  }
  return { rows: table.rows, header: table.header };
}

function describeBadCell(text: string, noun: string, advice: string): { message: string } {
  const fault =
    text === ''
      ? `The ${noun} is missing.`
      : `“${text.slice(0, MAX_QUOTED_LENGTH)}” is not a valid ${noun}.`;
  return { message: `${fault} ${advice}` };
}

function createRowParser(
  options: DuesSheetOptions,
): (getText: (field: Field) => string, rowNumber: number) => RowOutcome {
  const feeHeadByName = new Map(
    options.feeHeads.map((head) => [normalizeHeading(head.name), head]),
  );
  const readDueDate = memoize((text: string) => readDate(text, MIN_ACADEMIC_YEAR));

  return (getText, rowNumber) => {
    const rollNumber = normalizeRollNumber(getText('rollNumber'));
    if (rollNumber === '') return { message: 'The roll number is missing.' };
    if (isTruncatedRollNumber(rollNumber)) return { message: TRUNCATED_ROLL_NUMBER_MESSAGE };

    const feeHead = feeHeadByName.get(normalizeHeading(getText('feeHead')));
    if (!feeHead) {
      return describeBadCell(getText('feeHead'), 'fee head', 'Use a name from Fee heads.');
    }
    const amountPaise = parseRupees(getText('amount'));
    if (!amountPaise || amountPaise > MAX_AMOUNT_PAISE) {
      const advice = `Write it like 45000 or 45,000.50, above ₹0 and up to ${formatRupees(MAX_AMOUNT_PAISE)}.`;
      return describeBadCell(getText('amount'), 'amount', advice);
    }
    const yearText = getText('academicYear');
    const academicYear = yearText === '' ? options.academicYear : parseAcademicYear(yearText);
    if (academicYear === null) {
      return describeBadCell(yearText, 'academic year', 'Write it like 2026-27.');
    }

    const text = getText('dueDate');
    const readings = readDueDate(text);
    const { dayFirst, monthFirst } = readings;
    if (options.dateOrder === null && dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { ambiguousDate: { rowNumber, text, dayFirst, monthFirst } };
    }
    const dueDate = options.dateOrder ? readings[options.dateOrder] : (dayFirst ?? monthFirst);
    if (dueDate === null) return describeBadCell(text, 'due date', 'Write it like 10 Aug 2026.');
    if (Number(dueDate.slice(0, 4)) < academicYear - 1) {
      return {
        message: `${formatDate(dueDate)} is long before ${formatAcademicYear(academicYear)}. Correct the date, or give the year in an “Academic year” column.`,
      };
    }
    const { id: feeHeadId, name: title } = feeHead;
    return { row: { rowNumber, rollNumber, feeHeadId, title, academicYear, amountPaise, dueDate } };
  };
}

/** A student's rows of one fee head and year are its instalments, one per date. */
function numberInstalments(rows: DueRow[]): Pick<DuesSheet, 'rows' | 'problems'> {
  const problems: RowProblem[] = [];
  const groups = groupBy(rows, (row) => `${row.academicYear}/${row.feeHeadId}/${row.rollNumber}`);
  const numberedRows = Object.values(groups).flatMap((group) => {
    const rowByDate = new Map<string, DueRow>();
    for (const row of group) {
      const earlierRow = rowByDate.get(row.dueDate);
      if (earlierRow) {
        const message = `Row ${earlierRow.rowNumber} has the same student, fee head and due date.`;
        problems.push({ rowNumber: row.rowNumber, message });
      } else {
        rowByDate.set(row.dueDate, row);
      }
    }
    return sortBy([...rowByDate.values()], ['dueDate']).map((row, index) => ({
      ...row,
      title: getInstalmentTitle(row.title, index, rowByDate.size),
    }));
  });
  return { rows: numberedRows, problems };
}

/** Throws a `RefusalError` when the file as a whole cannot be used. */
export function parseDuesSheet(worksheets: Worksheet[], options: DuesSheetOptions): DuesSheet {
  const { rows, header } = findDuesTable(worksheets);
  const parseRow = createRowParser(options);
  const dataRows = rows.flatMap((cells, rowIndex) => {
    const getText = (field: Field): string => getCellText(cells, header.columnIndexByField[field]);
    const isBlank = REQUIRED_FIELDS.every((field) => getText(field) === '');
    const isTotal = getText('dueDate') === '' && cells.some((text) => TOTAL_LABEL.test(text));
    const isData = rowIndex > header.rowIndex && !isBlank && !isTotal;
    return isData ? [{ getText, rowNumber: rowIndex + 1 }] : [];
  });
  if (dataRows.length === 0) {
    throw createFileError('rowCount=0', 'This file has no dues below its headings.');
  }
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createFileError(
      `rowCount=${dataRows.length} exceeds ${MAX_IMPORT_ROW_COUNT}`,
      `A file can hold at most ${MAX_IMPORT_ROW_COUNT} dues. Split it by programme.`,
    );
  }

  const sheet: DuesSheet = { rows: [], problems: [], ambiguousDate: null };
  for (const { getText, rowNumber } of dataRows) {
    const outcome = parseRow(getText, rowNumber);
    if ('row' in outcome) sheet.rows.push(outcome.row);
    else if ('message' in outcome) sheet.problems.push({ rowNumber, message: outcome.message });
    else sheet.ambiguousDate ??= outcome.ambiguousDate;
  }
  const instalments = numberInstalments(sheet.rows);
  return {
    ...sheet,
    rows: instalments.rows,
    problems: sheet.problems.concat(instalments.problems),
  };
}
