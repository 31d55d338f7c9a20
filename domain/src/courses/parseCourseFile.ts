import { findHeader, getCellText, matchesHeading } from '../files/columns';
import { createFileError } from '../files/fileError';
import type { Worksheet } from '../files/types';

export const MAX_COURSE_FILE_ROW_COUNT = 2000;

const HEADINGS_BY_FIELD = {
  code: ['Course Code', 'Subject Code', 'Sub Code', 'Paper Code', 'Course No', 'Code'],
  title: [
    'Course Title',
    'Course Name',
    'Name of the Course',
    'Subject Title',
    'Subject Name',
    'Name of the Subject',
    'Title',
    'Subject',
    'Course',
  ],
  programme: [
    'Programme',
    'Program',
    'Programme Code',
    'Program Code',
    'Branch',
    'Department',
    'Dept',
  ],
  faculty: [
    'Faculty E-mail',
    'Faculty E-mails',
    'Faculty E-mail ID',
    'E-mail',
    'E-mail ID',
    'Faculty',
    'Faculty Name',
    'Name of the Faculty',
    'Faculty In-charge',
    'Teacher',
    'Instructor',
    'Staff',
  ],
  batch: ['Batch', 'Student Batch', 'Admission Year'],
  sections: ['Sections', 'Section', 'Sec', 'Divisions', 'Division', 'Div'],
  labBatches: ['Lab Batches', 'No of Lab Batches', 'Number of Lab Batches'],
} as const;

type CourseField = keyof typeof HEADINGS_BY_FIELD;

/** The cells of one row as text; a missing column gives the empty string. */
export interface CourseFileRow extends Record<CourseField, string> {
  /** "Row 4", or "CSE, row 4" in a workbook with several course sheets. */
  location: string;
}

function parseWorksheet({ name, rows }: Worksheet, includesSheetName: boolean): CourseFileRow[] {
  const header = findHeader(rows, HEADINGS_BY_FIELD);
  if (!header) return [];
  return rows.slice(header.rowIndex + 1).flatMap((row, index) => {
    const getText = (field: CourseField): string =>
      getCellText(row, header.columnIndexByField[field]);
    const rowNumber = header.rowIndex + index + 2;
    const cells = {
      code: getText('code'),
      title: getText('title'),
      programme: getText('programme'),
      faculty: getText('faculty'),
      // Some exporters write the year 2025 as "2025.0".
      batch: getText('batch').replace(/\.0+$/, ''),
      sections: getText('sections'),
      labBatches: getText('labBatches'),
    };
    const isEmpty = Object.values(cells).every((text) => text === '');
    const isRepeatedHeader = matchesHeading(cells.code, HEADINGS_BY_FIELD.code);
    const location = includesSheetName ? `${name}, row ${rowNumber}` : `Row ${rowNumber}`;
    return isEmpty || isRepeatedHeader ? [] : [{ ...cells, location }];
  });
}

function hasCourseColumns({ rows }: Worksheet): boolean {
  const columns = findHeader(rows, HEADINGS_BY_FIELD)?.columnIndexByField;
  return columns?.code !== undefined && columns.title !== undefined;
}

/** Reads every worksheet that has a code column and a title column. */
export function parseCourseFile(worksheets: Worksheet[]): CourseFileRow[] {
  const courseSheets = worksheets.filter(hasCourseColumns);
  if (courseSheets.length === 0) {
    throw createFileError(
      'no worksheet has code and title columns',
      'This file needs a heading row with "Course code" and "Course title".',
    );
  }
  const rows = courseSheets.flatMap((sheet) => parseWorksheet(sheet, courseSheets.length > 1));
  if (rows.length === 0) {
    throw createFileError('rowCount=0', 'This file has headings but no courses.');
  }
  if (rows.length > MAX_COURSE_FILE_ROW_COUNT) {
    throw createFileError(
      `rowCount=${rows.length} exceeds ${MAX_COURSE_FILE_ROW_COUNT}`,
      `This file has ${rows.length} rows. Import at most ${MAX_COURSE_FILE_ROW_COUNT} at a time.`,
    );
  }
  return rows;
}
