import { buildLinkPath } from '@sopan/domain/links';
import { buildNoticeReceipt } from '@sopan/domain/notices/receipts';
import {
  getNoticeReceiptId,
  type Notice,
  noticeCollection,
  type NoticeReceipt,
  noticeReceiptCollection,
} from '@sopan/domain/notices/types';
import type { DocumentPath } from '@sopan/domain/paths';
import type { Membership } from '@sopan/domain/people/types';
import { getFirestore } from 'firebase-admin/firestore';

import { readCurrentMembers } from '../access/readCurrentMembers';
import { getReference, readDocument, readDocuments } from '../database';
import type { JobDefinition } from '../jobs/defineJob';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';
import { AUDIENCE_PAGE_SIZE, countAudience, readAudiencePage } from './readAudiencePage';

async function buildReceipts(
  institutionId: string,
  notice: Notice,
  members: Membership[],
): Promise<NoticeReceipt[]> {
  const includesParents = ['programme', 'course'].includes(notice.audience.kind);
  const parentIds = includesParents ? members.flatMap((student) => student.parentIds) : [];
  const audienceStudentIds = includesParents ? members.map(({ id }) => id) : null;
  return [...members, ...(await readCurrentMembers(institutionId, parentIds))]
    .filter(({ id }) => id !== notice.author.id)
    .map((member) => buildNoticeReceipt(notice, member, audienceStudentIds));
}

/** Skips stored receipts: a step may run twice, and a parent may have a child on another page. */
function saveNewReceipts(
  institutionId: string,
  notice: Notice,
  receipts: NoticeReceipt[],
): Promise<void> {
  const getPath = ({ recipient }: NoticeReceipt): DocumentPath<NoticeReceipt> =>
    noticeReceiptCollection.getDocumentPath(
      institutionId,
      getNoticeReceiptId(notice.id, recipient.id),
    );
  return getFirestore().runTransaction(async (transaction) => {
    const noticePath = noticeCollection.getDocumentPath(institutionId, notice.id);
    const isWithdrawn = !(await readDocument(transaction, noticePath));
    if (isWithdrawn) return;
    const storedReceipts = await readDocuments(transaction, receipts.map(getPath));
    const newReceipts = receipts.filter((_, index) => !storedReceipts[index]);
    for (const receipt of newReceipts) transaction.set(getReference(getPath(receipt)), receipt);

    const linkPath = buildLinkPath('NoticeDetail', { noticeId: notice.id });
    writeNotificationEvent(transaction, institutionId, {
      deduplicationKey: `notice:${notice.id}`,
      kind: 'notice',
      moduleName: 'notices',
      // The notice's own title may hold an amount or a mark, so it stays out of the push text.
      title: `Notice from ${notice.author.name}`,
      body: notice.title,
      recipients: newReceipts.map(({ recipient }) => ({ membershipId: recipient.id, linkPath })),
      includesParents: false,
      createdAt: notice.createdAt,
    });
  });
}

/** The cursor is the id of the last member reached. */
export const deliverNoticeJob: JobDefinition<{ noticeId: string }, string, null> = {
  kind: 'deliverNotice',
  async runStep({ institution, job }, { noticeId }, cursor) {
    const noticePath = noticeCollection.getDocumentPath(institution.id, noticeId);
    const notice = await readDocument(getFirestore(), noticePath);
    if (!notice) return { doneCount: job.doneCount, totalCount: job.totalCount, result: null };

    const totalCount = job.totalCount || (await countAudience(institution.id, notice.audience));
    const { members, lastId } = await readAudiencePage(institution.id, notice.audience, cursor);
    const receipts = await buildReceipts(institution.id, notice, members);
    await saveNewReceipts(institution.id, notice, receipts);
    if (lastId === null) return { doneCount: totalCount, totalCount, result: null };
    const doneCount = Math.min(totalCount, job.doneCount + AUDIENCE_PAGE_SIZE);
    return { doneCount, totalCount, nextCursor: lastId };
  },
};
