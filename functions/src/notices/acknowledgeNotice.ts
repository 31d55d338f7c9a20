import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { getNoticeReceiptId, noticeReceiptCollection } from '@sopan/domain/notices/types';

import type { CommandContext } from '../commands/types';
import { getReference, requireDocument } from '../database';

export async function acknowledgeNotice(
  { transaction, institution, actor, now }: CommandContext,
  { noticeId }: CommandInput<'acknowledgeNotice'>,
): Promise<null> {
  const receiptId = getNoticeReceiptId(noticeId, actor.id);
  const path = noticeReceiptCollection.getDocumentPath(institution.id, receiptId);
  const receipt = await requireDocument(transaction, path, 'notice');
  if (receipt.status === 'pending') {
    transaction.update(getReference(path), { status: 'acknowledged', acknowledgedAt: now });
  }
  return null;
}
