import type { QueuedRecord } from '@sopan/domain/records/queueTypes';
import { sumBy } from 'es-toolkit';

import type { SyncQueueState } from './syncQueueSlice';

function selectRecords({ recordByKey }: SyncQueueState, courseId?: string): QueuedRecord[] {
  return Object.values(recordByKey).filter((record) => !courseId || record.courseId === courseId);
}

/** Of every course when `courseId` is omitted. */
export function countPendingEdits(state: SyncQueueState, courseId?: string): number {
  return sumBy(selectRecords(state, courseId), (record) => Object.keys(record.editByCellId).length);
}

export function countIssues(state: SyncQueueState, courseId?: string): number {
  return sumBy(selectRecords(state, courseId), (record) => Object.keys(record.issueById).length);
}

/** The pending and the refused edits: those that exist only on this phone. */
export function countUnsyncedEdits(state: SyncQueueState): number {
  const issues = selectRecords(state).flatMap(({ issueById }) => Object.values(issueById));
  return countPendingEdits(state) + issues.filter(({ kind }) => kind === 'refusal').length;
}
