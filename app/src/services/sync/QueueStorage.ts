import { getRecordKey, type QueuedRecord } from '@sopan/domain/records/queueTypes';
import { attemptAsync } from 'es-toolkit';

import { syncQueueActions, type SyncQueueStore } from '../../store/syncQueueSlice';
import type { KeyValueStorage } from '../deviceServices';

/** Part of every key, so that no version of the app overwrites entries that it cannot read. */
export const QUEUE_FORMAT_VERSION = 1;

interface QueueStorageOptions {
  userId: string;
  store: SyncQueueStore;
  storage: KeyValueStorage;
  /** Removes whatever the server can send again. */
  freeStorage: () => Promise<void>;
}

/** Stores the queue as one entry per student and course, so that a key press writes little. */
export class QueueStorage {
  private readonly userPrefix: string;
  private readonly keyPrefix: string;
  private readonly storedRecordByKey = new Map<string, QueuedRecord>();
  private lastFlush = Promise.resolve(true);

  constructor(private readonly options: QueueStorageOptions) {
    this.userPrefix = `sopan.syncQueue.${options.userId}/`;
    this.keyPrefix = `${this.userPrefix}v${QUEUE_FORMAT_VERSION}/`;
  }

  async load(): Promise<void> {
    const { storage, store } = this.options;
    // A storage that cannot be listed cannot be written either, which `flush` reports.
    const allKeys = await storage.getAllKeys().catch(() => []);
    const keys = allKeys.filter((key) => key.startsWith(this.userPrefix));
    const readableKeys = keys.filter((key) => key.startsWith(this.keyPrefix));
    await Promise.allSettled(
      readableKeys.map(async (key) => {
        const record: QueuedRecord = JSON.parse((await storage.getItem(key)) ?? '');
        this.storedRecordByKey.set(getRecordKey(record), record);
      }),
    );
    store.dispatch(
      syncQueueActions.restoreQueue({
        recordByKey: Object.fromEntries(this.storedRecordByKey),
        unreadableEntryCount: keys.length - this.storedRecordByKey.size,
      }),
    );
  }

  /** Resolves to false when the storage is full. The next flush tries those entries again. */
  flush(): Promise<boolean> {
    const { store, freeStorage } = this.options;
    const hadFailed = store.getState().storageStatus === 'failed';
    if (!hadFailed) store.dispatch(syncQueueActions.setStorageStatus('storing'));
    const currentFlush = this.lastFlush.then(async () => {
      let isStored = await this.writeChanges();
      if (!isStored && !hadFailed) isStored = await freeStorage().then(() => this.writeChanges());
      if (this.lastFlush === currentFlush) {
        store.dispatch(syncQueueActions.setStorageStatus(isStored ? 'stored' : 'failed'));
      }
      return isStored;
    });
    this.lastFlush = currentFlush;
    return currentFlush;
  }

  private async writeChanges(): Promise<boolean> {
    const { recordByKey } = this.options.store.getState();
    const changedKeys = [
      ...new Set([...this.storedRecordByKey.keys(), ...Object.keys(recordByKey)]),
    ].filter((key) => recordByKey[key] !== this.storedRecordByKey.get(key));
    const results = await Promise.all(
      changedKeys.map((key) => attemptAsync(() => this.writeEntry(key, recordByKey[key]))),
    );
    return results.every(([error]) => error === null);
  }

  private async writeEntry(recordKey: string, record: QueuedRecord | undefined): Promise<void> {
    const { storage } = this.options;
    if (record) {
      await storage.setItem(this.keyPrefix + recordKey, JSON.stringify(record));
      this.storedRecordByKey.set(recordKey, record);
    } else {
      await storage.removeItem(this.keyPrefix + recordKey);
      this.storedRecordByKey.delete(recordKey);
    }
  }
}
