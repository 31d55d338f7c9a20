import {
  type AcknowledgementStatus,
  getNoticeReceiptId,
  type Notice,
  noticeCollection,
  type NoticeReceipt,
  noticeReceiptCollection,
} from '@sopan/domain/notices/types';

import {
  type CountDescriptor,
  describeCount,
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type Filter,
  type QueryDescriptor,
} from './reads/descriptors';

const PAGE_SIZE = 30;

export function describeNotice(
  institutionId: string,
  noticeId: string,
): DocumentDescriptor<Notice> {
  return describeDocument(noticeCollection.getDocumentPath(institutionId, noticeId));
}

/** Newest first. `authorId` null is everyone's, which only an admin may list. */
export function describePostedNotices(
  institutionId: string,
  authorId: string | null,
): QueryDescriptor<Notice> {
  return describeQuery(noticeCollection.getPath(institutionId), {
    where: authorId === null ? [] : [['author.id', '==', authorId]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
}

export function describeOwnReceipt(
  institutionId: string,
  noticeId: string,
  membershipId: string,
): DocumentDescriptor<NoticeReceipt> {
  const receiptId = getNoticeReceiptId(noticeId, membershipId);
  return describeDocument(noticeReceiptCollection.getDocumentPath(institutionId, receiptId));
}

/** Newest first. */
export function describeReceivedNotices(
  institutionId: string,
  membershipId: string,
): QueryDescriptor<NoticeReceipt> {
  return describeQuery(noticeReceiptCollection.getPath(institutionId), {
    where: [['recipient.id', '==', membershipId]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
}

export function describeNewestPendingReceipt(
  institutionId: string,
  membershipId: string,
): QueryDescriptor<NoticeReceipt> {
  const receipts = describeReceivedNotices(institutionId, membershipId);
  return { ...receipts, where: [...receipts.where, ['status', '==', 'pending']], limit: 1 };
}

/** The rules need the author filter to let an author who is not an admin list the receipts. */
function buildReceiptFilters(
  notice: Notice,
  status: AcknowledgementStatus,
): Filter<NoticeReceipt>[] {
  return [
    ['noticeId', '==', notice.id],
    ['author.id', '==', notice.author.id],
    ['status', '==', status],
  ];
}

export function describeNoticeReceipts(
  institutionId: string,
  notice: Notice,
  status: AcknowledgementStatus,
): QueryDescriptor<NoticeReceipt> {
  return describeQuery(noticeReceiptCollection.getPath(institutionId), {
    where: buildReceiptFilters(notice, status),
    orderBy: [['recipient.name', 'asc']],
    limit: PAGE_SIZE,
  });
}

export function describeNoticeReceiptCount(
  institutionId: string,
  notice: Notice,
  status: AcknowledgementStatus,
): CountDescriptor {
  const path = noticeReceiptCollection.getPath(institutionId);
  return describeCount(path, buildReceiptFilters(notice, status));
}
