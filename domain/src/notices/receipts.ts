import { type Membership, ROLE_LABELS } from '../people/types';
import { formatList } from '../text';
import type { Notice, NoticeReceipt } from './types';

const PREVIEW_LENGTH = 160;

export function getNoticePreview({ body }: Pick<Notice, 'body'>): string {
  return [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
}

/** Names only the children in `audienceStudentIds`, or every child when it is null. */
function describeRecipient(member: Membership, audienceStudentIds: string[] | null): string {
  const childNames = member.linkedStudents
    .filter(({ id }) => audienceStudentIds?.includes(id) ?? true)
    .map(({ name }) => name);
  if (childNames.length > 0) return `Parent of ${formatList(childNames)}`;
  return member.rollNumber ?? ROLE_LABELS[member.role];
}

export function buildNoticeReceipt(
  notice: Notice,
  member: Membership,
  audienceStudentIds: string[] | null,
): NoticeReceipt {
  return {
    noticeId: notice.id,
    title: notice.title,
    preview: getNoticePreview(notice),
    author: notice.author,
    audienceLabel: notice.audienceLabel,
    createdAt: notice.createdAt,
    recipient: { id: member.id, name: member.name },
    recipientDescription: describeRecipient(member, audienceStudentIds),
    status: notice.requiresAcknowledgement ? 'pending' : 'notRequired',
    acknowledgedAt: null,
  };
}
