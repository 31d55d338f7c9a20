import type { Role } from './types';

export const MAX_ROSTER_ROW_COUNT = 5000;
export const ROSTER_IMPORT_JOB_KIND = 'importRoster';

export interface RosterLocation {
  /** Null when only one worksheet holds people. */
  sheetName: string | null;
  /** As the spreadsheet shows it, from 1. */
  rowNumber: number;
}

/** One valid row as the file states it. A blank cell or missing column is null. */
export interface RosterRow extends RosterLocation {
  name: string;
  email: string | null;
  role: Role | null;
  /** On a parent's row, the child's roll number. */
  rollNumber: string | null;
  /** A programme's code or name. */
  programme: string | null;
  batch: string | null;
  section: string | null;
  /** A faculty member's e-mail or name. */
  mentor: string | null;
  parents: { name: string | null; email: string }[];
}

export interface RosterError extends RosterLocation {
  /** The row's name cell, which may be empty. */
  name: string;
  message: string;
}

export interface ParsedRoster {
  rows: RosterRow[];
  /** One for each row that is not in `rows`. */
  validationErrors: RosterError[];
  /** Headers that match no field, and worksheets without a header row. */
  ignoredColumns: string[];
  ignoredSheetNames: string[];
}

/** A row with its role, programme and mentor looked up. */
export interface ResolvedRosterRow extends Omit<RosterRow, 'role' | 'programme' | 'mentor'> {
  role: Role;
  programmeId: string | null;
  mentorEmail: string | null;
}

export type RosterRowStatus = 'new' | 'changed' | 'unchanged' | 'faulty';

export interface RosterRowOutcome extends RosterLocation {
  status: RosterRowStatus;
  name: string;
  /** Who the row is, what changes, or why it is faulty. */
  description: string;
}

export interface RosterPreview extends Pick<ParsedRoster, 'ignoredColumns' | 'ignoredSheetNames'> {
  outcomes: RosterRowOutcome[];
  /** New and corrected addresses, those of parents included. */
  invitationCount: number;
}

export interface RosterImportResult {
  importedCount: number;
  /** Rows that became faulty between the preview and their step. */
  skippedCount: number;
}
