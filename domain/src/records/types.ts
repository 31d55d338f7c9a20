import { defineCollection, defineInstitutionCollection } from '../paths';

/** Null is a blank or cleared cell. */
export type MarkValue = number | 'absent' | null;

/** Null is a deleted session, or a student who is not marked in it. */
export type AttendanceValue = 'present' | 'absent' | null;

export type CellValue = MarkValue | AttendanceValue;

export interface Cell {
  value: CellValue;
  /** Epoch milliseconds on the server's clock. */
  editedAt: number;
  /** The editor's membership id. */
  editedBy: string;
}

/** A mark's cell id is its item id. An attendance cell id starts with `SESSION_CELL_PREFIX`. */
export type CellsById = Record<string, Cell>;

export const SESSION_CELL_PREFIX = 'session_';

/** One student's marks and attendance in one course. It exists from the first edit on. */
export interface StudentRecord {
  studentId: string;
  cells: CellsById;
  /** The cells that the last client write changed; the rules check exactly these. */
  changedCellIds: string[];
}

/** Written in every commit that changes a course's inputs. Its trigger recomputes the course. */
export interface RecomputeRequest {
  /** A server timestamp. */
  requestedAt: unknown;
}

/** Keyed by student membership id. */
export const studentRecordCollection = defineCollection<
  StudentRecord,
  [institutionId: string, courseId: string]
>((institutionId, courseId) => `institutions/${institutionId}/courses/${courseId}/studentRecords`);

/** Keyed by course id. */
export const recomputeRequestCollection =
  defineInstitutionCollection<RecomputeRequest>('recomputeRequests');
