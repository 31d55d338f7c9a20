import type { CalendarDate } from '../../dates';
import type { AcademicYear } from '../types';

export const MAX_IMPORT_ROW_COUNT = 40_000;
export const MAX_LISTED_PROBLEM_COUNT = 50;

export interface DueRow {
  /** As the spreadsheet numbers it. */
  rowNumber: number;
  /** From `normalizeRollNumber`. */
  rollNumber: string;
  feeHeadId: string;
  title: string;
  academicYear: AcademicYear;
  amountPaise: number;
  dueDate: CalendarDate;
}

export interface RowProblem {
  rowNumber: number;
  message: string;
}

/** A date such as 01/02/2027, with both of its readings. */
export interface AmbiguousDate {
  rowNumber: number;
  text: string;
  dayFirst: CalendarDate;
  monthFirst: CalendarDate;
}

export interface DuesImportPreview {
  /** The dues that would be created, their students and their total. */
  dueCount: number;
  studentCount: number;
  totalPaise: number;
  /** Rows that match an existing due; they are left as they are. */
  existingDueCount: number;
  /** Rows that would be left out; `problems` lists the first of them. */
  problemCount: number;
  problems: RowProblem[];
  /** While this is set, the file cannot be imported without a `dateOrder`. */
  ambiguousDate: AmbiguousDate | null;
}
