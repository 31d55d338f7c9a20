import type { Institution } from '@sopan/domain/institution/types';
import { noticeReceiptCollection } from '@sopan/domain/notices/types';
import type { Membership } from '@sopan/domain/people/types';
import { chunk, keyBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection } from '../database';
import type { Dependencies } from '../dependencies';
import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';

/** Keeps the authors' "not yet" lists current: new names, and nobody who has left. */
export async function refreshPendingReceipts(
  _dependencies: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  const memberById = keyBy(memberships, ({ id }) => id);
  for (const membershipIds of chunk(Object.keys(memberById), MAX_IN_FILTER_SIZE)) {
    const query = getCollection(noticeReceiptCollection.getPath(institution.id))
      .where('recipient.id', 'in', membershipIds)
      .where('status', '==', 'pending');
    await getFirestore().runTransaction(async (transaction) => {
      for (const document of (await transaction.get(query)).docs) {
        const { recipient } = document.data();
        const member = memberById[recipient.id];
        if (member?.status === 'removed') {
          transaction.update(document.ref, { status: 'notRequired' });
        } else if (member && member.name !== recipient.name) {
          transaction.update(document.ref, { 'recipient.name': member.name });
        }
      }
    });
  }
}
