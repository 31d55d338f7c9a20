import { type FeeDue, feeDueCollection } from '@sopan/domain/fees/types';

import type { CommandContext } from '../commands/types';
import { getReference } from '../database';
import { applyDueChanges } from '../eligibility/applyDueChanges';
import { writeDueRevenue, writeStudentBalances } from './writeRevenue';

export type DuesContext = Pick<CommandContext, 'transaction' | 'institution' | 'today'>;

/**
 * Replaces `previousDues` with `nextDues`, together with the running totals and the eligibility
 * that follow from them. A previous due without a next version is deleted. It reads before it
 * writes: call it after the caller's reads and before the caller's writes.
 */
export async function saveDues(
  { transaction, institution, today }: DuesContext,
  previousDues: FeeDue[],
  nextDues: FeeDue[],
): Promise<void> {
  const institutionId = institution.id;
  await applyDueChanges(transaction, { institutionId, today }, { previousDues, nextDues });

  const nextIds = new Set(nextDues.map(({ id }) => id));
  for (const { id } of previousDues.filter((due) => !nextIds.has(due.id))) {
    transaction.delete(getReference(feeDueCollection.getDocumentPath(institutionId, id)));
  }
  for (const due of nextDues) {
    transaction.set(getReference(feeDueCollection.getDocumentPath(institutionId, due.id)), due);
  }
  const entries = [
    ...previousDues.map((due) => ({ due, sign: -1 as const })),
    ...nextDues.map((due) => ({ due, sign: 1 as const })),
  ];
  writeDueRevenue(transaction, institutionId, entries);
  writeStudentBalances(transaction, institutionId, entries);
}
