import { packRecords, unpackRecords } from '@sopan/domain/records/packedRecords';
import type { StudentRecord } from '@sopan/domain/records/types';

import type { Unsubscribe } from '../deviceServices';
import type { ReadDescriptor } from './descriptors';
import type { ReadObserver } from './firestoreReads';
import type { CachedRead, ReadCache } from './ReadCache';

export interface ReadState {
  status: 'loading' | 'ready' | 'error' | 'noAccess';
  data?: unknown;
  /** When the data was last known to be current; null while it is live. */
  cachedAt: number | null;
}

interface ReadEntry {
  descriptor: ReadDescriptor;
  cacheKey: string;
  state: ReadState;
  subscribers: Set<() => void>;
  startedAt: number;
  hasFailed: boolean;
  stopListening: Unsubscribe;
}

interface ReadStoreOptions {
  /** Separates the cached data of users and memberships. */
  scope: string;
  cache: ReadCache;
  listen: (descriptor: ReadDescriptor, observer: ReadObserver) => Unsubscribe;
  fetch: (descriptor: ReadDescriptor) => Promise<unknown>;
}

const LOADING_STATE: ReadState = { status: 'loading', cachedAt: null };

const FIRST_REPLY_TIMEOUT_MS = 20_000;

function getReadKey(descriptor: ReadDescriptor): string {
  return JSON.stringify(descriptor);
}

function hasRecordCodec(descriptor: ReadDescriptor): boolean {
  return descriptor.kind === 'query' && descriptor.cacheCodec === 'studentRecords';
}

function toCachedRead(descriptor: ReadDescriptor, data: unknown): CachedRead {
  const cachedData = hasRecordCodec(descriptor) ? packRecords(data as StudentRecord[]) : data;
  return { data: cachedData, cachedAt: Date.now() };
}

function toReadState(descriptor: ReadDescriptor, { data, cachedAt }: CachedRead): ReadState {
  const packedRecords = data as ReturnType<typeof packRecords>;
  const readData = hasRecordCodec(descriptor) ? unpackRecords(packedRecords) : data;
  return { status: 'ready', data: readData, cachedAt };
}

/** Holds one listener per descriptor, and shows its cached copy until the server replies. */
export class ReadStore {
  private readonly entries = new Map<string, ReadEntry>();

  constructor(private readonly options: ReadStoreOptions) {}

  getState(descriptor: ReadDescriptor): ReadState {
    return this.entries.get(getReadKey(descriptor))?.state ?? LOADING_STATE;
  }

  subscribe(descriptor: ReadDescriptor, onChange: () => void): Unsubscribe {
    const key = getReadKey(descriptor);
    const entry = this.entries.get(key) ?? this.openEntry(key, descriptor);
    const subscriber = (): void => onChange();
    entry.subscribers.add(subscriber);
    return () => {
      entry.subscribers.delete(subscriber);
      // Deferred, because React unsubscribes before it subscribes again in the same commit.
      queueMicrotask(() => this.closeUnusedEntry(key));
    };
  }

  /** Restarts the failed reads, and the counts that are at least `minCountAgeMs` old. */
  refresh(minCountAgeMs = 0): void {
    for (const entry of this.entries.values()) {
      const isStaleCount =
        entry.descriptor.kind === 'count' && Date.now() - entry.startedAt >= minCountAgeMs;
      if (!entry.hasFailed && !isStaleCount) continue;
      if (entry.state.status === 'error') this.setState(entry, LOADING_STATE);
      entry.stopListening();
      this.startListening(entry);
    }
  }

  /** Stores a copy for offline use, unless the read is live or its copy is under `maxAgeMs` old. */
  async prefetch(
    descriptor: ReadDescriptor,
    maxAgeMs: number,
    fetch = this.options.fetch,
  ): Promise<void> {
    const { scope, cache } = this.options;
    const key = getReadKey(descriptor);
    const cacheKey = `${scope}.${key}`;
    const cachedRead = await cache.get(cacheKey);
    if (this.entries.has(key) || (cachedRead && Date.now() - cachedRead.cachedAt < maxAgeMs))
      return;
    // A failure needs no report: the screen that shows this data reads it again.
    const data = await fetch(descriptor).catch(() => undefined);
    // A store without entries belongs to a session that has ended.
    const isStillNeeded = this.entries.size > 0 && !this.entries.has(key);
    if (data !== undefined && isStillNeeded)
      await cache.set(cacheKey, toCachedRead(descriptor, data));
  }

  private openEntry(key: string, descriptor: ReadDescriptor): ReadEntry {
    const { scope, cache } = this.options;
    const entry: ReadEntry = {
      descriptor,
      cacheKey: `${scope}.${key}`,
      state: LOADING_STATE,
      subscribers: new Set(),
      startedAt: 0,
      hasFailed: false,
      stopListening: () => undefined,
    };
    this.entries.set(key, entry);
    cache.setPinned(entry.cacheKey, true);
    void cache.get(entry.cacheKey).then((cachedRead) => {
      const hasReply = entry.state.status === 'ready' || entry.state.status === 'noAccess';
      if (cachedRead && !hasReply) this.setState(entry, toReadState(descriptor, cachedRead));
    });
    this.startListening(entry);
    return entry;
  }

  private closeUnusedEntry(key: string): void {
    const entry = this.entries.get(key);
    if (!entry || entry.subscribers.size > 0) return;
    entry.stopListening();
    this.entries.delete(key);
    this.options.cache.setPinned(entry.cacheKey, false);
  }

  private startListening(entry: ReadEntry): void {
    const { cache, listen } = this.options;
    const markStale = (): void => {
      if (entry.state.status !== 'ready' || entry.state.cachedAt !== null) return;
      this.setState(entry, { ...entry.state, cachedAt: Date.now() });
    };
    const markFailed = (): void => {
      entry.hasFailed = true;
      if (entry.state.status === 'loading')
        this.setState(entry, { status: 'error', cachedAt: null });
      else markStale();
    };
    entry.startedAt = Date.now();
    entry.hasFailed = false;
    const timeout = setTimeout(markFailed, FIRST_REPLY_TIMEOUT_MS);
    const unsubscribe = listen(entry.descriptor, {
      onData: (data) => {
        clearTimeout(timeout);
        entry.hasFailed = false;
        this.setState(entry, { status: 'ready', data, cachedAt: null });
        void cache.set(entry.cacheKey, toCachedRead(entry.descriptor, data));
      },
      onDisconnect: markStale,
      onError: ({ code }) => {
        clearTimeout(timeout);
        if (code === 'permission-denied') {
          this.setState(entry, { status: 'noAccess', cachedAt: null });
          void cache.remove(entry.cacheKey);
        }
        markFailed();
      },
    });
    entry.stopListening = () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }

  private setState(entry: ReadEntry, state: ReadState): void {
    entry.state = state;
    entry.subscribers.forEach((notify) => notify());
  }
}
