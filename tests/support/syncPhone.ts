import { randomUUID } from 'node:crypto';

import type { KeyValueStorage } from '@sopan/app/src/services/deviceServices';
import type { FirebaseClient } from '@sopan/app/src/services/firebaseClient';
import { SyncQueue } from '@sopan/app/src/services/sync/SyncQueue';
import { createSyncServer, type SyncServer } from '@sopan/app/src/services/sync/syncServer';
import { countPendingEdits, listRecordIssues } from '@sopan/app/src/store/syncQueueSelectors';
import type { RecordIssue } from '@sopan/domain/records/queueTypes';
import { type Cell, type CellValue, studentRecordCollection } from '@sopan/domain/records/types';
import { getAuth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/emulators/addresses';
import { createEmulatorClient } from '../../dev/emulators/emulatorClient';
import type { Member } from './college';
import type { CourseFixture } from './courses';
import { readStoredDocument } from './database';

/** What happens to a commit after the records have been read. */
export type CommitFault = 'requestLost' | 'replyLost';

export interface TestEdit {
  studentId: string;
  cellId: string;
  value: CellValue;
  seenCell?: Cell;
}

const openClients: FirebaseClient[] = [];

// The SDK logs every denied commit.
setLogLevel('silent');
afterAll(() => Promise.all(openClients.map(({ app }) => deleteApp(app))));

export async function signInClient(firebase: FirebaseClient, member: Member): Promise<void> {
  await signInWithCustomToken(firebase.auth, await getAuth().createCustomToken(member.userId));
}

export async function createSignedInClient(member: Member): Promise<FirebaseClient> {
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openClients.push(firebase);
  await signInClient(firebase, member);
  return firebase;
}

export async function readStoredCell(
  course: CourseFixture,
  studentId: string,
  cellId: string,
): Promise<Cell | undefined> {
  const path = studentRecordCollection.getDocumentPath(course.institutionId, course.id, studentId);
  return (await readStoredDocument(path))?.cells[cellId];
}

/** The app's sync queue without React, on the real client and rules, with faults to switch on. */
export class SyncPhone {
  queue!: SyncQueue;
  storedItems = new Map<string, string>();
  /** The keys written, in order. */
  readonly writtenKeys: string[] = [];
  /** The server methods called, in order. */
  readonly requests: (keyof SyncServer)[] = [];
  clockErrorMs = 0;
  isOnline = true;
  isStorageFull = false;
  /** Applies to the next commit only. */
  commitFault: CommitFault | null = null;
  /** Runs between a transaction's reads and its commit. */
  onBeforeCommit: (() => unknown) | null = null;
  onFreeStorage: (() => void) | null = null;
  /** Replaces the time of both the server and the phone. It must lie in the past. */
  getSimulatedTime: (() => number) | null = null;

  constructor(
    readonly firebase: FirebaseClient,
    public member: Member,
  ) {}

  /** Starts the app. An earlier run is cut off as if it had been killed. */
  async start(): Promise<this> {
    this.storedItems = new Map(this.storedItems);
    this.queue = new SyncQueue({
      userId: this.member.userId,
      server: this.createServer(),
      storage: this.createStorage(this.storedItems),
      freeStorage: async () => this.onFreeStorage?.(),
      getDeviceTime: () => (this.getSimulatedTime?.() ?? Date.now()) + this.clockErrorMs,
    });
    await this.queue.start();
    return this;
  }

  addEdits({ institutionId, id: courseId }: CourseFixture, edits: TestEdit[]): Promise<boolean> {
    const course = { institutionId, courseId, membershipId: this.member.id, courseLabel: 'Course' };
    return this.queue.addEdits(
      edits.map(({ studentId, cellId, value, seenCell }) => ({
        record: { ...course, studentId, studentLabel: 'Student' },
        cellId,
        cellLabel: cellId,
        value,
        seenCell,
      })),
    );
  }

  countPendingEdits(): number {
    return countPendingEdits(this.queue.store.getState());
  }

  listIssues(): RecordIssue[] {
    const state = this.queue.store.getState();
    return [...listRecordIssues(state, 'refusal'), ...listRecordIssues(state, 'conflict')];
  }

  private createStorage(items: Map<string, string>): KeyValueStorage {
    return {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => {
        if (this.isStorageFull) throw new Error('database or disk is full');
        this.writtenKeys.push(key);
        items.set(key, value);
      },
      removeItem: async (key) => void items.delete(key),
      getAllKeys: async () => [...items.keys()],
    };
  }

  private createServer(): SyncServer {
    const server = createSyncServer(this.firebase, this.member.userId);
    const recordRequest = (methodName: keyof SyncServer) => {
      if (!this.isOnline) throw new Error(`${methodName} was called with isOnline=false`);
      this.requests.push(methodName);
    };
    return {
      fetchServerTime: async (course) => {
        recordRequest('fetchServerTime');
        return this.getSimulatedTime?.() ?? server.fetchServerTime(course);
      },
      fetchCourseAccess: async (course) => {
        recordRequest('fetchCourseAccess');
        return server.fetchCourseAccess(course);
      },
      updateRecords: async (course, studentIds, selectChanges) => {
        recordRequest('updateRecords');
        const { commitFault } = this;
        this.commitFault = null;
        const result = await server.updateRecords(course, studentIds, async (storedCells) => {
          const changes = await selectChanges(storedCells);
          const { onBeforeCommit } = this;
          this.onBeforeCommit = null;
          await onBeforeCommit?.();
          if (commitFault === 'requestLost') throw new Error('commitFault=requestLost');
          return changes;
        });
        if (commitFault === 'replyLost') throw new Error('commitFault=replyLost');
        return result;
      },
    };
  }
}
