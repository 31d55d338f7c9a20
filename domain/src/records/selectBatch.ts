import { MAX_CELLS_PER_WRITE, MAX_RECORDS_PER_COMMIT } from './limits';
import type { QueuedEdit, QueuedRecord } from './queueTypes';
import { isSessionCellId } from './sessions';

export interface RecordEdits {
  studentId: string;
  edits: QueuedEdit[];
}

/** The most that the rules allow in one commit: per student, either marks or attendance. */
export function selectBatch(courseRecords: QueuedRecord[]): RecordEdits[] {
  return courseRecords
    .map(({ studentId, editByCellId }) => {
      const edits = Object.values(editByCellId);
      const markEdits = edits.filter(({ cellId }) => !isSessionCellId(cellId));
      const sameKindEdits = markEdits.length > 0 ? markEdits : edits;
      return { studentId, edits: sameKindEdits.slice(0, MAX_CELLS_PER_WRITE) };
    })
    .filter(({ edits }) => edits.length > 0)
    .slice(0, MAX_RECORDS_PER_COMMIT);
}
