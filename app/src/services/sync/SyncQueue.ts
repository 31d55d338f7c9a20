import {
  getCourseKey,
  getRecordKey,
  type QueuedRecord,
  type RecordIssue,
} from '@sopan/domain/records/queueTypes';
import type { Cell, CellValue } from '@sopan/domain/records/types';
import { groupBy, maxBy, omit, pick, uniqBy } from 'es-toolkit';

import { listPendingRecords } from '../../store/syncQueueSelectors';
import {
  createSyncQueueStore,
  type QueuedRecordFields,
  syncQueueActions,
} from '../../store/syncQueueSlice';
import type { KeyValueStorage } from '../deviceServices';
import { QueueStorage } from './QueueStorage';
import { ServerClock } from './ServerClock';
import { type SyncContext, syncCourse } from './syncCourse';
import type { SyncServer } from './syncServer';

export interface SyncQueueOptions {
  userId: string;
  server: SyncServer;
  storage: KeyValueStorage;
  /** Called when the storage is full. */
  freeStorage: () => Promise<void>;
  getDeviceTime: () => number;
}

export interface CellEdit {
  record: QueuedRecordFields;
  cellId: string;
  cellLabel: string;
  value: CellValue;
  /** The stored cell that was on the screen. */
  seenCell: Cell | undefined;
}

/** The edit that brings back the value that a conflict or a refusal dropped. */
function buildReappliedEdit({ record, issue }: RecordIssue): CellEdit {
  const fields = {
    record: omit(record, ['editByCellId', 'issueById']),
    ...pick(issue, ['cellId', 'cellLabel']),
  };
  if (issue.kind === 'refusal') {
    // The cells that the denied commits carried are in `seenCells` too, but were never stored.
    const earlierCells = issue.seenCells.filter((cell) => cell.editedAt < issue.ownCell.editedAt);
    const seenCell = maxBy(earlierCells, ({ editedAt }) => editedAt);
    return { ...fields, value: issue.ownCell.value, seenCell };
  }
  return issue.winner === 'own'
    ? { ...fields, value: issue.otherCell.value, seenCell: issue.ownCell }
    : { ...fields, value: issue.ownCell.value, seenCell: issue.otherCell };
}

/** One user's unsent marks and attendance. `scheduleSync` decides when `sync` runs in the app. */
export class SyncQueue {
  readonly store = createSyncQueueStore();
  readonly clock: ServerClock;
  private readonly queueStorage: QueueStorage;
  private readonly context: SyncContext;
  private readonly editListeners = new Set<() => void>();
  private loading: Promise<void> | null = null;
  private lastSync: Promise<boolean> = Promise.resolve(true);
  private isStopped = false;

  constructor({ userId, server, storage, freeStorage, getDeviceTime }: SyncQueueOptions) {
    const { store } = this;
    this.clock = new ServerClock(storage, getDeviceTime);
    this.queueStorage = new QueueStorage({ userId, store, storage, freeStorage });
    const saveQueue = async (): Promise<boolean> => {
      if (this.isStopped) throw new Error(`The queue of userId=${userId} is stopped`);
      return this.queueStorage.flush();
    };
    this.context = { store, server, clock: this.clock, saveQueue };
  }

  /** Must finish before the first edit. Can be called again after `stop`. */
  start(): Promise<void> {
    this.isStopped = false;
    this.loading ??= this.clock.load().then(() => this.queueStorage.load());
    return this.loading;
  }

  /** Ends a sync under way before its next commit or storage write. */
  stop(): void {
    this.isStopped = true;
  }

  subscribeToEdits(onEdit: () => void): () => void {
    this.editListeners.add(onEdit);
    return () => this.editListeners.delete(onEdit);
  }

  /** Resolves to false when the storage is full; the edits then wait in memory, and still sync. */
  addEdits(edits: CellEdit[]): Promise<boolean> {
    if (!this.store.getState().isLoaded) throw new Error('addEdits was called before start');
    const time = { deviceTime: this.clock.getDeviceTime(), clockSample: this.clock.sample };
    this.store.dispatch(
      syncQueueActions.addEdits(
        edits.map(({ record, seenCell, ...edit }) => ({
          record,
          seenCell,
          edit: { ...edit, ...time },
        })),
      ),
    );
    this.editListeners.forEach((notify) => notify());
    return this.queueStorage.flush();
  }

  discardEdits(record: QueuedRecord): Promise<boolean> {
    this.store.dispatch(syncQueueActions.discardEdits(getRecordKey(record)));
    return this.queueStorage.flush();
  }

  discardIssues(issues: RecordIssue[]): Promise<boolean> {
    this.store.dispatch(
      syncQueueActions.removeIssues(
        issues.map(({ record, issue }) => ({ recordKey: getRecordKey(record), issueId: issue.id })),
      ),
    );
    return this.queueStorage.flush();
  }

  reapplyIssues(issues: RecordIssue[]): Promise<boolean> {
    void this.addEdits(issues.map(buildReappliedEdit));
    return this.discardIssues(issues);
  }

  /** Runs after any sync under way. Resolves to false when edits are left to retry. */
  sync(): Promise<boolean> {
    this.lastSync = this.lastSync.then(() => this.syncCourses());
    return this.lastSync;
  }

  private async syncCourses(): Promise<boolean> {
    const pendingRecords = listPendingRecords(this.store.getState());
    const recordsByCourseKey = groupBy(pendingRecords, getCourseKey);
    const courses = uniqBy(pendingRecords, getCourseKey);
    if (courses.length > 0) this.store.dispatch(syncQueueActions.setSyncStatus('syncing'));
    const results = await Promise.allSettled(
      courses.map((course) =>
        syncCourse(this.context, course, recordsByCourseKey[getCourseKey(course)] ?? []),
      ),
    );
    const isSynced = results.every(({ status }) => status === 'fulfilled');
    this.store.dispatch(syncQueueActions.setSyncStatus(isSynced ? 'idle' : 'failed'));
    return isSynced;
  }
}
