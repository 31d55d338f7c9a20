import { formatDate, getCalendarDate } from '@sopan/domain/dates';
import { type FeeDue, feeDueCollection } from '@sopan/domain/fees/types';
import type { Institution } from '@sopan/domain/institution/types';
import { buildLinkPath } from '@sopan/domain/links';
import { chunk, compact, groupBy, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference } from '../database';
import type { Dependencies } from '../dependencies';
import { applyDueChanges } from '../eligibility/applyDueChanges';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';
import { readDues } from './newDues';
import { queryOverdueDues } from './overdueDues';
import type { DuesContext } from './saveDues';

const DUES_PER_TRANSACTION = 150;

function writeAnnouncements(
  { transaction, institution }: DuesContext,
  dues: FeeDue[],
  now: number,
): void {
  // One key per date, so that a student with several fees due on it is notified once.
  for (const [dueDate, dateDues] of Object.entries(groupBy(dues, (due) => due.dueDate))) {
    writeNotificationEvent(transaction, institution.id, {
      deduplicationKey: `overdue:${dueDate}`,
      kind: 'fees',
      moduleName: 'fees',
      title: 'A fee is overdue',
      body: `It was due on ${formatDate(dueDate)}. Open Fees to see what is left to pay.`,
      recipients: uniq(dateDues.map(({ studentId }) => studentId)).map((studentId) => ({
        membershipId: studentId,
        linkPath: buildLinkPath('StudentFees', { studentId }),
      })),
      includesParents: true,
      createdAt: now,
    });
  }
}

async function announceDues(context: DuesContext, dueIds: string[], now: number): Promise<void> {
  const { transaction, institution, today } = context;
  const institutionId = institution.id;
  // A due may have been paid or deleted since it was listed.
  const dues = compact(await readDues(transaction, institutionId, dueIds)).filter(
    (due) => due.isOutstanding && !due.isOverdueAnnounced,
  );
  const changes = { previousDues: dues, nextDues: dues };
  await applyDueChanges(transaction, { institutionId, today }, changes);
  for (const { id } of dues) {
    const reference = getReference(feeDueCollection.getDocumentPath(institutionId, id));
    transaction.update(reference, { isOverdueAnnounced: true });
  }
  writeAnnouncements(context, dues, now);
}

/**
 * The daily task: updates eligibility and notifies for each due that has newly become overdue. A
 * due is marked in the commit that handles it, so a stopped run continues where it ended.
 */
export async function announceOverdueDues(
  { getNow }: Dependencies,
  institution: Institution,
): Promise<void> {
  if (!institution.enabledModules.includes('fees')) return;
  const now = getNow();
  const today = getCalendarDate(now, institution.timeZone);
  const { docs } = await queryOverdueDues(institution.id, today)
    .where('isOverdueAnnounced', '==', false)
    .select()
    .get();
  for (const dueIds of chunk(
    docs.map(({ id }) => id),
    DUES_PER_TRANSACTION,
  )) {
    await getFirestore().runTransaction((transaction) =>
      announceDues({ transaction, institution, today }, dueIds, now),
    );
  }
}
