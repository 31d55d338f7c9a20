import type { QueuedRecord, RecordIssue, SyncIssue } from '@sopan/domain/records/queueTypes';
import { isSessionCellId } from '@sopan/domain/records/sessions';
import { sumBy } from 'es-toolkit';

import type { SyncQueueState } from './syncQueueSlice';

function selectRecords({ recordByKey }: SyncQueueState, courseId?: string): QueuedRecord[] {
  return Object.values(recordByKey).filter((record) => !courseId || record.courseId === courseId);
}

/** Of every course when `courseId` is omitted. */
export function countPendingEdits(state: SyncQueueState, courseId?: string): number {
  return sumBy(selectRecords(state, courseId), (record) => Object.keys(record.editByCellId).length);
}

export function countPendingMarks(state: SyncQueueState, courseId: string): number {
  const cellIds = selectRecords(state, courseId).flatMap((record) =>
    Object.keys(record.editByCellId),
  );
  return cellIds.filter((cellId) => !isSessionCellId(cellId)).length;
}

export function countIssues(state: SyncQueueState, courseId?: string): number {
  return sumBy(selectRecords(state, courseId), (record) => Object.keys(record.issueById).length);
}

export function listPendingRecords(state: SyncQueueState): QueuedRecord[] {
  return selectRecords(state).filter(({ editByCellId }) => Object.keys(editByCellId).length > 0);
}

export function listRecordIssues(state: SyncQueueState, kind: SyncIssue['kind']): RecordIssue[] {
  return selectRecords(state).flatMap((record) =>
    Object.values(record.issueById)
      .filter((issue) => issue.kind === kind)
      .map((issue) => ({ record, issue })),
  );
}

/** The pending and the refused edits: those that exist only on this phone. */
export function countUnsyncedEdits(state: SyncQueueState): number {
  return countPendingEdits(state) + listRecordIssues(state, 'refusal').length;
}
