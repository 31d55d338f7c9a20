import { sum } from 'es-toolkit';

import type { KeyValueStorage } from '../deviceServices';

export interface CachedRead {
  data: unknown;
  cachedAt: number;
}

export interface ReadCacheLimits {
  maxTotalBytes: number;
  maxEntryBytes: number;
  maxEntryCount: number;
}

/** Android gives AsyncStorage 6 MB in all and 2 MB an entry; the rest is for the marks queue. */
const DEFAULT_LIMITS: ReadCacheLimits = {
  maxTotalBytes: 3_500_000,
  maxEntryBytes: 1_800_000,
  maxEntryCount: 500,
};

const KEY_PREFIX = 'sopan.readCache.';
const ENTRY_PREFIX = `${KEY_PREFIX}v1.entry.`;
const INDEX_KEY = `${KEY_PREFIX}v1.index`;

/**
 * A least-recently-used cache of server replies. No method rejects: after a storage failure the
 * cache empties itself, because the server still has everything in it.
 */
export class ReadCache {
  /** Ordered from least to most recently used. */
  private sizeByKey = new Map<string, number>();
  private readonly pendingWrites = new Map<string, CachedRead>();
  private readonly pinnedKeys = new Set<string>();
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly limits = DEFAULT_LIMITS,
  ) {
    void this.enqueue(async () => {
      this.sizeByKey = new Map(JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]'));
    });
  }

  async get(key: string): Promise<CachedRead | null> {
    await this.lastOperation;
    const size = this.sizeByKey.get(key);
    if (size === undefined) return null;
    this.sizeByKey.delete(key);
    this.sizeByKey.set(key, size);
    try {
      return JSON.parse((await this.storage.getItem(ENTRY_PREFIX + key)) ?? 'null');
    } catch {
      await this.remove(key);
      return null;
    }
  }

  set(key: string, value: CachedRead): Promise<void> {
    this.pendingWrites.set(key, value);
    return this.enqueue(() => this.flushWrites());
  }

  remove(key: string): Promise<void> {
    this.pendingWrites.delete(key);
    return this.enqueue(() => this.removeEntry(key));
  }

  /** Empties the cache, at sign-out or to make room for the marks queue. */
  clear(): Promise<void> {
    this.pendingWrites.clear();
    return this.enqueue(() => this.removeAllEntries());
  }

  /** A pinned entry is evicted only after every other one. */
  setPinned(key: string, isPinned: boolean): void {
    if (isPinned) this.pinnedKeys.add(key);
    else this.pinnedKeys.delete(key);
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch(() => this.removeAllEntries())
      .catch((error: unknown) => console.warn('The read cache could not be emptied', error));
    return this.lastOperation;
  }

  private async flushWrites(): Promise<void> {
    if (this.pendingWrites.size === 0) return;
    const writes = [...this.pendingWrites].map(([key, value]) => ({
      key,
      json: JSON.stringify(value),
    }));
    this.pendingWrites.clear();
    for (const { key, json } of writes) {
      const size = new TextEncoder().encode(key + json).length;
      this.sizeByKey.delete(key);
      if (size > this.limits.maxEntryBytes) await this.removeEntry(key);
      else this.sizeByKey.set(key, size);
    }
    await this.evictEntries();
    // The index goes first, so that an interruption cannot leave an entry that it does not count.
    await this.storage.setItem(INDEX_KEY, JSON.stringify([...this.sizeByKey]));
    for (const { key, json } of writes) {
      if (this.sizeByKey.has(key)) await this.storage.setItem(ENTRY_PREFIX + key, json);
    }
  }

  private async evictEntries(): Promise<void> {
    const { maxTotalBytes, maxEntryCount } = this.limits;
    const keys = [...this.sizeByKey.keys()];
    const unpinnedKeys = keys.filter((key) => !this.pinnedKeys.has(key));
    for (const key of new Set([...unpinnedKeys, ...keys])) {
      const totalBytes = sum([...this.sizeByKey.values()]);
      if (totalBytes <= maxTotalBytes && this.sizeByKey.size <= maxEntryCount) return;
      await this.removeEntry(key);
    }
  }

  private async removeEntry(key: string): Promise<void> {
    this.sizeByKey.delete(key);
    await this.storage.removeItem(ENTRY_PREFIX + key);
  }

  private async removeAllEntries(): Promise<void> {
    this.sizeByKey.clear();
    const storedKeys = await this.storage.getAllKeys();
    const cacheKeys = storedKeys.filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.all(cacheKeys.map((key) => this.storage.removeItem(key)));
  }
}
