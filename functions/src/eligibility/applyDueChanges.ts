import type { CalendarDate } from '@sopan/domain/dates';
import { checkDues, decideEligibility } from '@sopan/domain/eligibility/evaluateRules';
import { eligibilityStatusCollection } from '@sopan/domain/eligibility/types';
import { getOverduePaise } from '@sopan/domain/fees/dues';
import { getOverdueBalancePaise } from '@sopan/domain/fees/revenue';
import { type FeeDue, studentBalanceCollection } from '@sopan/domain/fees/types';
import { termCollection } from '@sopan/domain/institution/types';
import { getStudentReportId } from '@sopan/domain/reports/types';
import { compact, isEqual, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, getReference, readDocuments } from '../database';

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
  const pastDues = [...previousDues, ...nextDues].filter(({ dueDate }) => dueDate < today);
  const studentIds = uniq(pastDues.map(({ studentId }) => studentId));
  if (studentIds.length === 0) return;
  const terms = getCollection(termCollection.getPath(institutionId));
  const openTerms = await transaction.get(terms.where('status', '==', 'open'));
  const statusIds = openTerms.docs.flatMap(({ id: termId }) =>
    studentIds.map((id) => getStudentReportId(termId, id)),
  );
  const [statuses, balances] = await Promise.all([
    readDocuments(
      transaction,
      statusIds.map((id) => eligibilityStatusCollection.getDocumentPath(institutionId, id)),
    ),
    readDocuments(
      transaction,
      studentIds.map((id) => studentBalanceCollection.getDocumentPath(institutionId, id)),
    ),
  ]);

  for (const status of compact(statuses)) {
    const isStudentDue = ({ studentId }: FeeDue): boolean => studentId === status.studentId;
    const overduePaise =
      getOverdueBalancePaise(balances[studentIds.indexOf(status.studentId)], today) -
      getOverduePaise(previousDues.filter(isStudentDue), today) +
      getOverduePaise(nextDues.filter(isStudentDue), today);
    const checks = status.checks.map((check) =>
      check.kind === 'dues' ? checkDues(overduePaise) : check,
    );
    if (isEqual(checks, status.checks)) continue;
    const path = eligibilityStatusCollection.getDocumentPath(institutionId, status.id);
    transaction.set(getReference(path), {
      ...status,
      ...decideEligibility(checks, status.override),
    });
  }
}
