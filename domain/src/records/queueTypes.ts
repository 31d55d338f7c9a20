import type { ClockSample } from './editTime';
import type { Cell, CellValue } from './types';

export interface CourseAddress {
  institutionId: string;
  /** The faculty membership that made the edits. */
  membershipId: string;
  courseId: string;
}

export interface RecordAddress extends CourseAddress {
  studentId: string;
}

export interface QueuedEdit {
  cellId: string;
  /** "Midterm · Q2". Kept with the edit, because the item may be gone when the edit is refused. */
  cellLabel: string;
  value: CellValue;
  deviceTime: number;
  /** The last comparison of the clocks before the edit. */
  clockSample: ClockSample | null;
  /** Server time, fixed before the first commit so that a replay writes the same cell. */
  editedAt: number | null;
  /** What the user saw, and what this phone has sent since. Overwriting these is no conflict. */
  seenCells: Cell[];
  /** Other edits that a commit of unknown outcome overwrites; listed once the edit settles. */
  overwrittenCells: Cell[];
}

export type RefusalReason =
  | 'accessRemoved'
  | 'termClosed'
  | 'studentWithdrawn'
  | 'attendanceDisabled'
  | 'itemDeleted'
  | 'assessmentLocked'
  | 'outOfRange';

interface IssueFields {
  /** Unique in one student's record. */
  id: string;
  cellId: string;
  cellLabel: string;
  ownCell: Cell;
}

export interface Conflict extends IssueFields {
  kind: 'conflict';
  otherCell: Cell;
  winner: 'own' | 'other';
}

export interface Refusal extends IssueFields {
  kind: 'refusal';
  reason: RefusalReason;
  seenCells: Cell[];
}

export type SyncIssue = Conflict | Refusal;

/** Everything that one phone still holds for one student in one course; one storage entry. */
export interface QueuedRecord extends RecordAddress {
  courseLabel: string;
  studentLabel: string;
  editByCellId: Record<string, QueuedEdit>;
  issueById: Record<string, SyncIssue>;
}

export interface RecordIssue {
  record: QueuedRecord;
  issue: SyncIssue;
}

export function getCourseKey({ institutionId, membershipId, courseId }: CourseAddress): string {
  return `${institutionId}/${membershipId}/${courseId}`;
}

export function getRecordKey(address: RecordAddress): string {
  return `${getCourseKey(address)}/${address.studentId}`;
}

/** False once the user has changed the cell again while `edit` was being sent. */
export function isSameEdit(queuedEdit: QueuedEdit | undefined, edit: QueuedEdit): boolean {
  return queuedEdit?.deviceTime === edit.deviceTime && queuedEdit.value === edit.value;
}
