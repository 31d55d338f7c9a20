import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { noticeCollection, noticeReceiptCollection } from '@sopan/domain/notices/types';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { getCollection, getReference, requireDocument } from '../database';
import { type JobDefinition, startJob } from '../jobs/defineJob';

const DELETION_PAGE_SIZE = 500;

export const deleteNoticeReceiptsJob: JobDefinition<{ noticeId: string }, null, null> = {
  kind: 'deleteNoticeReceipts',
  async runStep({ institution, job }, { noticeId }) {
    const { docs } = await getCollection(noticeReceiptCollection.getPath(institution.id))
      .where('noticeId', '==', noticeId)
      .limit(DELETION_PAGE_SIZE)
      .get();
    const batch = getFirestore().batch();
    for (const document of docs) batch.delete(document.ref);
    await batch.commit();
    const doneCount = job.doneCount + docs.length;
    const progress = { doneCount, totalCount: doneCount };
    return docs.length < DELETION_PAGE_SIZE
      ? { ...progress, result: null }
      : { ...progress, nextCursor: null };
  },
};

export async function withdrawNotice(
  context: CommandContext,
  { noticeId }: CommandInput<'withdrawNotice'>,
): Promise<null> {
  const { transaction, institution, actor } = context;
  const path = noticeCollection.getDocumentPath(institution.id, noticeId);
  const notice = await requireDocument(transaction, path, 'notice');
  if (actor.role !== 'admin' && notice.author.id !== actor.id) {
    throw createAccessError(`membershipId=${actor.id} did not post noticeId=${noticeId}`);
  }
  transaction.delete(getReference(path));
  startJob(context, deleteNoticeReceiptsJob, { noticeId });
  return null;
}
