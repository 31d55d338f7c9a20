import { classifyEdit } from '@sopan/domain/records/classifyEdit';
import {
  type CourseAddress,
  getRecordKey,
  isSameEdit,
  type QueuedRecord,
} from '@sopan/domain/records/queueTypes';
import { type CourseAccess, findRefusalReason } from '@sopan/domain/records/refusals';
import { type RecordEdits, selectBatch } from '@sopan/domain/records/selectBatch';
import { keyBy } from 'es-toolkit';

import {
  type ClassifiedEdit,
  syncQueueActions,
  type SyncQueueStore,
} from '../../store/syncQueueSlice';
import type { ServerClock } from './ServerClock';
import type { CellsByStudentId, SyncServer } from './syncServer';

/** A denial that survives this many fresh looks at the course is treated as a failure. */
const MAX_DENIAL_COUNT = 3;

export interface SyncContext {
  store: SyncQueueStore;
  server: SyncServer;
  clock: ServerClock;
  /** Rejects once the queue has been stopped. */
  saveQueue: () => Promise<unknown>;
}

interface Batch {
  course: CourseAddress;
  records: RecordEdits[];
  /** Null until a denial makes it worth reading. */
  access: CourseAccess | null;
}

type StudentEdit = ClassifiedEdit & { studentId: string };

function classifyBatch(
  clock: ServerClock,
  { course, records, access }: Batch,
  storedCells: CellsByStudentId,
): StudentEdit[] {
  return records.flatMap(({ studentId, edits }) => {
    const recordKey = getRecordKey({ ...course, studentId });
    return edits.map((edit) => {
      const editedAt = clock.getEditTime(edit);
      const outcome = classifyEdit({
        ownCell: { value: edit.value, editedAt, editedBy: course.membershipId },
        seenCells: edit.seenCells,
        storedCell: storedCells[studentId]?.[edit.cellId],
        refusalReason: access && findRefusalReason(access, studentId, edit),
      });
      return { studentId, recordKey, edit, outcome };
    });
  });
}

function collectAcceptedCells(edits: StudentEdit[]): CellsByStudentId {
  const cellsByStudentId: CellsByStudentId = {};
  for (const { studentId, edit, outcome } of edits) {
    if (outcome.kind !== 'accepted') continue;
    cellsByStudentId[studentId] ??= {};
    cellsByStudentId[studentId][edit.cellId] = outcome.ownCell;
  }
  return cellsByStudentId;
}

/** Returns null when the rules deny the commit. */
async function sendBatch(context: SyncContext, batch: Batch): Promise<ClassifiedEdit[] | null> {
  const { store, server, clock, saveQueue } = context;
  // Without access the records cannot be read either, and every edit is refused.
  if (batch.access?.isFaculty === false) return classifyBatch(clock, batch, {});

  let edits: StudentEdit[] = [];
  const studentIds = batch.records.map(({ studentId }) => studentId);
  const result = await server.updateRecords(batch.course, studentIds, async (storedCells) => {
    edits = classifyBatch(clock, batch, storedCells);
    store.dispatch(syncQueueActions.recordAttempt(edits));
    await saveQueue();
    return collectAcceptedCells(edits);
  });
  return result === 'denied' ? null : edits;
}

/** The edits of `initialRecords` that are still queued unchanged. */
function getRemainingRecords(
  store: SyncQueueStore,
  initialRecords: QueuedRecord[],
): QueuedRecord[] {
  const { recordByKey } = store.getState();
  return initialRecords.map((record) => {
    const queuedEdits = Object.values(recordByKey[getRecordKey(record)]?.editByCellId ?? {});
    const edits = queuedEdits.filter((edit) => isSameEdit(record.editByCellId[edit.cellId], edit));
    return { ...record, editByCellId: keyBy(edits, ({ cellId }) => cellId) };
  });
}

/**
 * Sends the edits that `courseRecords` hold; later edits wait for the next sync. A batch usually
 * costs one parallel read and one commit: the course itself is read only to explain a denial.
 */
export async function syncCourse(
  context: SyncContext,
  course: CourseAddress,
  courseRecords: QueuedRecord[],
): Promise<void> {
  const { store, server, clock, saveQueue } = context;
  const selectRecords = (): RecordEdits[] => selectBatch(getRemainingRecords(store, courseRecords));
  const refreshClock = (): Promise<void> => clock.refresh(() => server.fetchServerTime(course));

  await refreshClock();
  // The server tells the time only to faculty, so a removed member may never get a sample.
  let access = clock.sample ? null : await server.fetchCourseAccess(course);
  if (access?.isFaculty) throw new Error(`courseId=${course.courseId} needs the server's time`);

  let denialCount = 0;
  for (let records = selectRecords(); records.length > 0; records = selectRecords()) {
    const edits = await sendBatch(context, { course, records, access });
    if (edits) {
      denialCount = 0;
      store.dispatch(syncQueueActions.settleEdits(edits));
      await saveQueue();
      continue;
    }
    denialCount += 1;
    if (denialCount === MAX_DENIAL_COUNT) {
      throw new Error(`courseId=${course.courseId} was denied ${denialCount} times`);
    }
    clock.invalidate();
    [access] = await Promise.all([server.fetchCourseAccess(course), refreshClock()]);
  }
}
