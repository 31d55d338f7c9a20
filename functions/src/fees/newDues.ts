import { getCalendarDate } from '@sopan/domain/dates';
import type { DuesJobResult } from '@sopan/domain/fees/commands';
import { buildDue, type Instalment, splitIntoInstalments } from '@sopan/domain/fees/dues';
import type { DuesPlan } from '@sopan/domain/fees/schemas';
import { type FeeDue, feeDueCollection, type FeeHead } from '@sopan/domain/fees/types';
import { sumBy, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { type Reader, readDocuments } from '../database';
import { getDigest } from '../hashing';
import type { JobContext } from '../jobs/defineJob';
import { requireFeeHead } from './feeHeads';
import { type BillableStudent, toFeeStudent } from './feeStudents';
import { saveDues } from './saveDues';

/** Bounds a job step's transaction. */
export const DUES_PER_STEP = 300;

export const EMPTY_RESULT: DuesJobResult = { dueCount: 0, totalPaise: 0 };

/** The id follows from the student, fee head, year and date, so that billing twice adds nothing. */
export function buildStudentDue(
  student: BillableStudent,
  fields: Instalment & Pick<FeeDue, 'feeHeadId' | 'academicYear'>,
): FeeDue {
  const { feeHeadId, academicYear, title, amountPaise, dueDate } = fields;
  return buildDue({
    id: getDigest([student.id, feeHeadId, academicYear, dueDate]),
    ...toFeeStudent(student),
    programmeId: student.programmeId,
    feeHeadId,
    academicYear,
    title,
    amountPaise,
    dueDate,
    jobId: null,
  });
}

export function buildPlannedDues(
  students: BillableStudent[],
  { name }: FeeHead,
  { feeHeadId, academicYear, amountPaise, dueDates }: DuesPlan,
): FeeDue[] {
  const instalments = splitIntoInstalments({ name, amountPaise }, dueDates);
  return students.flatMap((student) =>
    instalments.map((part) => buildStudentDue(student, { ...part, feeHeadId, academicYear })),
  );
}

/** In the order of `dueIds`, with undefined for a due that does not exist. */
export function readDues(
  reader: Reader,
  institutionId: string,
  dueIds: string[],
): Promise<(FeeDue | undefined)[]> {
  const paths = dueIds.map((id) => feeDueCollection.getDocumentPath(institutionId, id));
  return readDocuments(reader, paths);
}

export function addToResult(result: DuesJobResult, dues: FeeDue[]): DuesJobResult {
  return {
    dueCount: result.dueCount + dues.length,
    totalPaise: result.totalPaise + sumBy(dues, ({ amountPaise }) => amountPaise),
  };
}

/** Creates those of `dues` that are missing. Returns this job's, so a repeated step counts the same. */
export function createMissingDues(
  { dependencies, institution, job }: JobContext,
  dues: FeeDue[],
): Promise<FeeDue[]> {
  return getFirestore().runTransaction(async (transaction) => {
    const dueIds = dues.map(({ id }) => id);
    const feeHeadIds = uniq(dues.map(({ feeHeadId }) => feeHeadId));
    const [storedDues] = await Promise.all([
      readDues(transaction, institution.id, dueIds),
      ...feeHeadIds.map((id) => requireFeeHead(transaction, institution.id, id)),
    ]);
    const newDues = dues
      .filter((_, index) => storedDues[index] === undefined)
      .map((due) => ({ ...due, jobId: job.id }));
    const today = getCalendarDate(dependencies.getNow(), institution.timeZone);
    await saveDues({ transaction, institution, today }, [], newDues);
    return dues.filter((_, index) => (storedDues[index] ?? { jobId: job.id }).jobId === job.id);
  });
}
