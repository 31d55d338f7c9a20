import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';
import { type EditOutcome, listIssues } from '@sopan/domain/records/classifyEdit';
import { getNewerCell } from '@sopan/domain/records/cells';
import {
  getRecordKey,
  isSameEdit,
  type QueuedEdit,
  type QueuedRecord,
} from '@sopan/domain/records/queueTypes';
import type { Cell, CellsById } from '@sopan/domain/records/types';
import { compact, isEqual, uniqWith } from 'es-toolkit';

export type QueuedRecordFields = Omit<QueuedRecord, 'editByCellId' | 'issueById'>;

export interface NewEdit {
  record: QueuedRecordFields;
  edit: Pick<QueuedEdit, 'cellId' | 'cellLabel' | 'value' | 'deviceTime' | 'clockSample'>;
  /** The stored cell that was on the screen. */
  seenCell: Cell | undefined;
}

export interface ClassifiedEdit {
  recordKey: string;
  edit: QueuedEdit;
  outcome: EditOutcome;
}

export type SyncStatus = 'idle' | 'syncing' | 'failed';

/** `failed` means that some edits exist only in memory. */
export type StorageStatus = 'stored' | 'storing' | 'failed';

export interface SyncQueueState {
  isLoaded: boolean;
  recordByKey: Record<string, QueuedRecord>;
  /** What the server confirmed in this run. A listener reports the same cells a moment later. */
  syncedCellsByKey: Record<string, CellsById>;
  syncStatus: SyncStatus;
  storageStatus: StorageStatus;
  /** Storage entries that are damaged or of another format version. They are left as they are. */
  unreadableEntryCount: number;
}

const initialState: SyncQueueState = {
  isLoaded: false,
  recordByKey: {},
  syncedCellsByKey: {},
  syncStatus: 'idle',
  storageStatus: 'stored',
  unreadableEntryCount: 0,
};

function addCell(cells: Cell[], cell: Cell | null): Cell[] {
  return cell ? uniqWith([...cells, cell], isEqual) : cells;
}

function removeEmptyRecords(state: SyncQueueState, recordKeys: string[]): void {
  for (const recordKey of new Set(recordKeys)) {
    const record = state.recordByKey[recordKey];
    if (!record || Object.keys(record.editByCellId).length > 0) continue;
    if (Object.keys(record.issueById).length === 0) delete state.recordByKey[recordKey];
  }
}

const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    restoreQueue: (
      state,
      { payload }: PayloadAction<Pick<SyncQueueState, 'recordByKey' | 'unreadableEntryCount'>>,
    ) => ({ ...state, ...payload, isLoaded: true }),

    addEdits: (state, { payload }: PayloadAction<NewEdit[]>) => {
      for (const { record: fields, edit, seenCell } of payload) {
        const recordKey = getRecordKey(fields);
        state.recordByKey[recordKey] ??= { ...fields, editByCellId: {}, issueById: {} };
        const { editByCellId } = state.recordByKey[recordKey];
        // A queued edit hides the stored cell, so a second edit has seen only what the first did.
        const previousEdit = editByCellId[edit.cellId];
        const syncedCell = state.syncedCellsByKey[recordKey]?.[edit.cellId];
        editByCellId[edit.cellId] = {
          ...edit,
          editedAt: null,
          seenCells: previousEdit?.seenCells ?? compact([getNewerCell(seenCell, syncedCell)]),
          overwrittenCells: previousEdit?.overwrittenCells ?? [],
        };
      }
    },

    /** Precedes a commit, whose reply may never arrive. */
    recordAttempt: (state, { payload }: PayloadAction<ClassifiedEdit[]>) => {
      for (const { recordKey, edit, outcome } of payload) {
        const queuedEdit = state.recordByKey[recordKey]?.editByCellId[edit.cellId];
        if (!queuedEdit || outcome.kind !== 'accepted') continue;
        if (isSameEdit(queuedEdit, edit)) queuedEdit.editedAt = outcome.ownCell.editedAt;
        queuedEdit.seenCells = addCell(queuedEdit.seenCells, outcome.ownCell);
        queuedEdit.overwrittenCells = addCell(queuedEdit.overwrittenCells, outcome.overwrittenCell);
      }
    },

    settleEdits: (state, { payload }: PayloadAction<ClassifiedEdit[]>) => {
      for (const { recordKey, edit, outcome } of payload) {
        if (outcome.kind !== 'refused') {
          state.syncedCellsByKey[recordKey] ??= {};
          state.syncedCellsByKey[recordKey][edit.cellId] =
            outcome.kind === 'superseded' ? outcome.storedCell : outcome.ownCell;
        }
        const record = state.recordByKey[recordKey];
        const queuedEdit = record?.editByCellId[edit.cellId];
        // A later edit of the cell has inherited `overwrittenCells`, and reports them in its turn.
        if (!record || !queuedEdit || !isSameEdit(queuedEdit, edit)) continue;
        delete record.editByCellId[edit.cellId];
        // This edit replaces an earlier refused one, whose issue id is the cell id.
        delete record.issueById[edit.cellId];
        for (const issue of listIssues(queuedEdit, outcome)) record.issueById[issue.id] = issue;
      }
      removeEmptyRecords(
        state,
        payload.map(({ recordKey }) => recordKey),
      );
    },

    discardEdits: (state, { payload: recordKey }: PayloadAction<string>) => {
      const record = state.recordByKey[recordKey];
      if (record) record.editByCellId = {};
      removeEmptyRecords(state, [recordKey]);
    },

    removeIssues: (state, { payload }: PayloadAction<{ recordKey: string; issueId: string }[]>) => {
      for (const { recordKey, issueId } of payload) {
        delete state.recordByKey[recordKey]?.issueById[issueId];
      }
      removeEmptyRecords(
        state,
        payload.map(({ recordKey }) => recordKey),
      );
    },

    setSyncStatus: (state, { payload }: PayloadAction<SyncStatus>) => {
      state.syncStatus = payload;
    },

    setStorageStatus: (state, { payload }: PayloadAction<StorageStatus>) => {
      state.storageStatus = payload;
    },
  },
});

export const syncQueueActions = syncQueueSlice.actions;

export type SyncQueueStore = Store<SyncQueueState>;

/** Each user's queue has its own store, so that a late reply cannot reach the next user's queue. */
export function createSyncQueueStore(): SyncQueueStore {
  return configureStore({
    reducer: syncQueueSlice.reducer,
    // Both checks walk the whole queue on every key press of a development build.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
