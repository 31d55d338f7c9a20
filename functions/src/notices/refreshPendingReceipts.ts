import type { Institution } from '@sopan/domain/institution/types';
import { type NoticeReceipt, noticeReceiptCollection } from '@sopan/domain/notices/types';
import type { Membership } from '@sopan/domain/people/types';
import { chunk, isEqual, keyBy, omit } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection } from '../database';
import type { Dependencies } from '../dependencies';
import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';

function applyMembership(receipt: NoticeReceipt, { id, name, status }: Membership): NoticeReceipt {
  const fields = { ...omit(receipt, ['isSuspended']), recipient: { id, name } };
  return status === 'removed'
    ? { ...fields, status: 'notRequired', isSuspended: true }
    : { ...fields, status: 'pending' };
}

/** Keeps the authors' "not yet" lists current: new names, and nobody while they are removed. */
export async function refreshPendingReceipts(
  _dependencies: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  const memberById = keyBy(memberships, ({ id }) => id);
  const receipts = getCollection(noticeReceiptCollection.getPath(institution.id));
  for (const membershipIds of chunk(Object.keys(memberById), MAX_IN_FILTER_SIZE)) {
    const query = receipts.where('recipient.id', 'in', membershipIds);
    await getFirestore().runTransaction(async (transaction) => {
      const snapshots = await Promise.all([
        transaction.get(query.where('status', '==', 'pending')),
        transaction.get(query.where('isSuspended', '==', true)),
      ]);
      for (const document of snapshots.flatMap(({ docs }) => docs)) {
        const receipt = document.data();
        const member = memberById[receipt.recipient.id];
        const nextReceipt = member ? applyMembership(receipt, member) : receipt;
        if (!isEqual(nextReceipt, receipt)) transaction.set(document.ref, nextReceipt);
      }
    });
  }
}
