import type { BloomLevel } from '../courses/types';
import type { MarkValue } from '../records/types';

export type ColumnRole =
  | 'rollNumber'
  | 'name'
  | 'marks'
  /** Yes means absent. */
  | 'absentFlag'
  /** Yes means present. */
  | 'presentFlag'
  | 'total'
  | 'ignored';

/** What a sheet says about the item in a column. Null or empty where it says nothing. */
export interface ItemDescription {
  label: string;
  maxMarks: number | null;
  coCodes: string[];
  bloomLevel: BloomLevel | null;
}

export interface SheetColumn extends ItemDescription {
  columnIndex: number;
  role: ColumnRole;
}

export interface SheetLayout {
  /** The first row below the header; the row count when the sheet has no students. */
  firstStudentRowIndex: number;
  /** Every column that has a heading or a student's value, from left to right. */
  columns: SheetColumn[];
}

/** What the course adds to the detection of a layout. */
export interface LayoutHints {
  /** Normalized roll numbers. */
  rollNumbers: ReadonlySet<string>;
  itemLabels: string[];
  /** The user's choice, which overrides the detection. */
  rollNumberColumnIndex?: number;
}

export const NO_LAYOUT_HINTS: LayoutHints = { rollNumbers: new Set(), itemLabels: [] };

export interface ValidationError {
  /** As the spreadsheet numbers it, from 1. */
  row: number;
  /** The spreadsheet's column letter. */
  column: string;
  message: string;
}

export interface MarkRow {
  rowIndex: number;
  rollNumber: string;
  /** One per column with the role `marks`. Undefined where the cell has a validation error. */
  marks: (MarkValue | undefined)[];
}
