import type { CalendarDate } from '@sopan/domain/dates';
import { checkDues, decideEligibility } from '@sopan/domain/eligibility/evaluateRules';
import { eligibilityStatusCollection } from '@sopan/domain/eligibility/types';
import { getOverduePaise } from '@sopan/domain/fees/dues';
import type { FeeDue } from '@sopan/domain/fees/types';
import { termCollection } from '@sopan/domain/institution/types';
import { isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, getReference, readDocuments } from '../database';
import { queryOverdueDues } from '../fees/overdueDues';
import { queryByValues } from '../queryByValues';

/**
 * Updates the dues check of the open terms' statuses for dues that the transaction is about to
 * change: `previousDues` are their stored versions and `nextDues` replace them. It reads before it
 * writes.
 */
export async function applyDueChanges(
  transaction: Transaction,
  { institutionId, today }: { institutionId: string; today: CalendarDate },
  { previousDues, nextDues }: { previousDues: FeeDue[]; nextDues: FeeDue[] },
): Promise<void> {
  const studentIds = [...previousDues, ...nextDues]
    .filter(({ dueDate }) => dueDate < today)
    .map(({ studentId }) => studentId);
  const statusCollection = getCollection(eligibilityStatusCollection.getPath(institutionId));
  const [statuses, storedDues] = await Promise.all([
    queryByValues(transaction, statusCollection, 'studentId', studentIds),
    queryByValues(transaction, queryOverdueDues(institutionId, today), 'studentId', studentIds),
  ]);
  const termIds = uniq(statuses.map(({ termId }) => termId));
  const terms = await readDocuments(
    transaction,
    termIds.map((termId) => termCollection.getDocumentPath(institutionId, termId)),
  );
  const replacedIds = new Set(previousDues.map(({ id }) => id));
  const dues = [...storedDues.filter(({ id }) => !replacedIds.has(id)), ...nextDues];

  for (const status of statuses) {
    if (terms[termIds.indexOf(status.termId)]?.status !== 'open') continue;
    const studentDues = dues.filter(({ studentId }) => studentId === status.studentId);
    const checks = status.checks.map((check) =>
      check.kind === 'dues' ? checkDues(getOverduePaise(studentDues, today)) : check,
    );
    if (isEqual(checks, status.checks)) continue;
    const path = eligibilityStatusCollection.getDocumentPath(institutionId, status.id);
    transaction.set(getReference(path), {
      ...status,
      ...decideEligibility(checks, status.override),
    });
  }
}
