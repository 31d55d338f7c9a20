import {
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { institutionCollection, termCollection } from '@sopan/domain/institution/types';
import type { DocumentPath } from '@sopan/domain/paths';
import type { CourseAddress } from '@sopan/domain/records/queueTypes';
import type { CourseAccess } from '@sopan/domain/records/refusals';
import {
  type CellsById,
  recomputeRequestCollection,
  type StudentRecord,
  studentRecordCollection,
} from '@sopan/domain/records/types';
import {
  doc,
  type FirestoreError,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import { sendCommand } from '../commands';
import type { FirebaseClient } from '../firebaseClient';

export type CellsByStudentId = Record<string, CellsById>;

/** Every method rejects when the server cannot be reached. */
export interface SyncServer {
  fetchServerTime: (course: CourseAddress) => Promise<number>;
  fetchCourseAccess: (course: CourseAddress) => Promise<CourseAccess>;
  /** One transaction. `selectChanges` runs again when another commit changes a record first. */
  updateRecords: (
    course: CourseAddress,
    studentIds: string[],
    selectChanges: (storedCells: CellsByStudentId) => Promise<CellsByStudentId>,
  ) => Promise<'committed' | 'denied'>;
}

/** The queue retries by itself, so a transaction needs only a few attempts for contention. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

const NO_ACCESS: CourseAccess = { isFaculty: false };

export function createSyncServer(firebase: FirebaseClient, userId: string): SyncServer {
  const { auth, firestore, functions } = firebase;

  async function requireSignedInUser(): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new Error(`userId=${userId} is not signed in`);
  }

  /** Checks the user on both sides, so that a sign-out is never taken for a loss of access. */
  async function runAsUser<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result | 'denied'> {
    await requireSignedInUser();
    try {
      const options = { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT };
      return await runTransaction(firestore, operation, options);
    } catch (error) {
      if ((error as FirestoreError).code !== 'permission-denied') throw error;
      await requireSignedInUser();
      return 'denied';
    }
  }

  async function readDocument<Data>(
    transaction: Transaction,
    path: DocumentPath<Data>,
  ): Promise<Data | undefined> {
    return (await transaction.get(doc(firestore, path))).data() as Data | undefined;
  }

  async function readCourseAccess(
    transaction: Transaction,
    { institutionId, membershipId, courseId }: CourseAddress,
  ): Promise<CourseAccess> {
    const [institution, course, plan, roster] = await Promise.all([
      readDocument(transaction, institutionCollection.getDocumentPath(institutionId)),
      readDocument(transaction, courseCollection.getDocumentPath(institutionId, courseId)),
      readDocument(transaction, coursePlanCollection.getDocumentPath(institutionId, courseId)),
      readDocument(transaction, courseRosterCollection.getDocumentPath(institutionId, courseId)),
    ]);
    if (!institution || !plan || !roster || !course?.facultyIds.includes(membershipId)) {
      return NO_ACCESS;
    }
    const termPath = termCollection.getDocumentPath(institutionId, course.termId);
    const term = await readDocument(transaction, termPath);
    return {
      isFaculty: true,
      isCourseOpen: term !== undefined && isCourseOpen(term, courseId),
      isAttendanceEnabled: institution.enabledModules.includes('attendance'),
      plan,
      roster,
    };
  }

  return {
    fetchServerTime: async ({ institutionId }) => {
      await requireSignedInUser();
      const outcome = await sendCommand(functions, {
        commandName: 'getServerTime',
        institutionId,
        role: 'faculty',
        // The command stores no result, so its requests need no distinct ids.
        requestId: 'serverTime',
        input: {},
      });
      if (!outcome.isOk) throw new Error(`getServerTime failed with kind=${outcome.failure.kind}`);
      return outcome.result.serverTime;
    },

    fetchCourseAccess: async (course) => {
      const access = await runAsUser((transaction) => readCourseAccess(transaction, course));
      return access === 'denied' ? NO_ACCESS : access;
    },

    updateRecords: ({ institutionId, courseId }, studentIds, selectChanges) =>
      runAsUser(async (transaction) => {
        const getRecordPath = (studentId: string): DocumentPath<StudentRecord> =>
          studentRecordCollection.getDocumentPath(institutionId, courseId, studentId);
        const storedEntries = await Promise.all(
          studentIds.map(async (studentId) => {
            const record = await readDocument(transaction, getRecordPath(studentId));
            return [studentId, record?.cells ?? {}];
          }),
        );
        const changes = Object.entries(await selectChanges(Object.fromEntries(storedEntries)));
        for (const [studentId, cells] of changes) {
          const record: StudentRecord = { studentId, cells, changedCellIds: Object.keys(cells) };
          transaction.set(doc(firestore, getRecordPath(studentId)), record, { merge: true });
        }
        if (changes.length > 0) {
          const requestPath = recomputeRequestCollection.getDocumentPath(institutionId, courseId);
          transaction.set(doc(firestore, requestPath), { requestedAt: serverTimestamp() });
        }
        return 'committed' as const;
      }),
  };
}
