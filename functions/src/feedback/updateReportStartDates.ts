import { feedbackReportCollection } from '@sopan/domain/feedback/types';
import type { Term } from '@sopan/domain/institution/types';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../database';

/** A report copies its term's start date, which selects "earlier terms". It reads, then writes. */
export async function updateReportStartDates(
  transaction: Transaction,
  institutionId: string,
  { id, startDate }: Pick<Term, 'id' | 'startDate'>,
): Promise<void> {
  const reports = getCollection(feedbackReportCollection.getPath(institutionId));
  const { docs } = await transaction.get(reports.where('termId', '==', id).select());
  for (const { ref } of docs) transaction.update(ref, { termStartDate: startDate });
}
