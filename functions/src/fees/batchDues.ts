import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import type { BatchDuesPreview, DuesJobResult } from '@sopan/domain/fees/commands';
import { formatRupees } from '@sopan/domain/fees/money';
import type { BatchDuesInput } from '@sopan/domain/fees/schemas';
import { type FeeDue, feeDueCollection } from '@sopan/domain/fees/types';
import { programmeCollection } from '@sopan/domain/institution/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { intersection, uniq } from 'es-toolkit';
import { FieldPath, getFirestore, type Query } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, requireDocument } from '../database';
import { type JobDefinition, startJob } from '../jobs/defineJob';
import { queryByValues } from '../queryByValues';
import { requireFeeHead } from './feeHeads';
import { type BillableStudent, queryBillableStudents } from './feeStudents';
import {
  addToResult,
  buildPlannedDues,
  createMissingDues,
  DUES_PER_STEP,
  EMPTY_RESULT,
} from './newDues';

type BilledDue = Pick<FeeDue, 'id' | 'studentId'>;

interface BatchCursor {
  lastStudentId: string;
  doneCount: number;
  result: DuesJobResult;
}

function queryBatch(
  institutionId: string,
  { programmeId, batch }: BatchDuesInput,
): Query<BillableStudent> {
  let query = queryBillableStudents(institutionId);
  if (programmeId !== null) query = query.where('programmeId', '==', programmeId);
  if (batch !== null) query = query.where('batch', '==', batch);
  return query;
}

/** The year's dues under the fee head. For all programmes, one query replaces one per 30 students. */
async function readBilledDues(
  institutionId: string,
  { feeHeadId, academicYear, programmeId }: BatchDuesInput,
  studentIds: string[],
): Promise<BilledDue[]> {
  const query = getCollection(feeDueCollection.getPath(institutionId))
    .where('feeHeadId', '==', feeHeadId)
    .where('academicYear', '==', academicYear)
    .select('id', 'studentId') as Query<BilledDue>;
  if (programmeId !== null) return queryByValues(null, query, 'studentId', studentIds);
  return (await query.get()).docs.map((document) => document.data());
}

export async function previewBatchDues(
  { institution }: CommandContext,
  input: BatchDuesInput,
): Promise<BatchDuesPreview> {
  const feeHead = await requireFeeHead(getFirestore(), institution.id, input.feeHeadId);
  const { docs } = await queryBatch(institution.id, input).get();
  const students = docs.map((document) => document.data());
  const billedDues = await readBilledDues(
    institution.id,
    input,
    students.map(({ id }) => id),
  );
  const billedIds = new Set(billedDues.map(({ id }) => id));
  const plannedDues = buildPlannedDues(students, feeHead, input);
  const newDues = plannedDues.filter(({ id }) => !billedIds.has(id));
  const listStudentIds = (dues: BilledDue[]): string[] =>
    uniq(dues.map(({ studentId }) => studentId));
  return {
    ...addToResult(EMPTY_RESULT, newDues),
    studentCount: students.length,
    existingDueCount: plannedDues.length - newDues.length,
    rebilledStudentCount: intersection(listStudentIds(newDues), listStudentIds(billedDues)).length,
  };
}

export const batchDuesJob: JobDefinition<BatchDuesInput, BatchCursor, DuesJobResult> = {
  kind: 'batchDues',
  async runStep(context, input, cursor) {
    const { institution, job } = context;
    const query = queryBatch(institution.id, input);
    const pageSize = Math.floor(DUES_PER_STEP / input.dueDates.length);
    const pageQuery = query.orderBy(FieldPath.documentId()).limit(pageSize);
    const [{ docs }, feeHead, totalCount] = await Promise.all([
      (cursor ? pageQuery.startAfter(cursor.lastStudentId) : pageQuery).get(),
      requireFeeHead(getFirestore(), institution.id, input.feeHeadId),
      cursor ? job.totalCount : (await query.count().get()).data().count,
    ]);
    const students = docs.map((document) => document.data());
    const dues = await createMissingDues(context, buildPlannedDues(students, feeHead, input));

    const result = addToResult(cursor?.result ?? EMPTY_RESULT, dues);
    const doneCount = (cursor?.doneCount ?? 0) + students.length;
    const lastStudentId = students[pageSize - 1]?.id;
    return lastStudentId === undefined
      ? { doneCount, totalCount: doneCount, result }
      : { doneCount, totalCount, nextCursor: { lastStudentId, doneCount, result } };
  },
};

export async function createBatchDues(
  context: CommandContext,
  input: BatchDuesInput,
): Promise<JobReference> {
  const { transaction, institution } = context;
  const { programmeId, batch, amountPaise, academicYear } = input;
  const feeHead = await requireFeeHead(transaction, institution.id, input.feeHeadId);
  const programme =
    programmeId === null
      ? null
      : await requireDocument(
          transaction,
          programmeCollection.getDocumentPath(institution.id, programmeId),
          'programme',
        );
  const audience = `${programme?.code ?? 'all programmes'}, ${batch === null ? 'all batches' : `batch ${batch}`}`;
  context.recordAudit(
    'fees',
    `Billed ${feeHead.name} ${formatAcademicYear(academicYear)} at ${formatRupees(amountPaise)} a student to ${audience}.`,
  );
  return startJob(context, batchDuesJob, input);
}
