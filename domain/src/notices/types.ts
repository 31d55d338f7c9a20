import { defineInstitutionCollection } from '../paths';
import type { PersonReference, Role } from '../people/types';

export const AUDIENCE_KINDS = ['institution', 'programme', 'role', 'course'] as const;

/** A programme or course audience is its students and their parents. */
export type NoticeAudience =
  | { kind: 'institution' }
  | { kind: 'programme'; programmeId: string }
  | { kind: 'role'; role: Role }
  | { kind: 'course'; courseId: string };

export const ROLE_AUDIENCE_LABELS: Record<Role, string> = {
  admin: 'Management',
  faculty: 'All faculty',
  student: 'All students',
  parent: 'All parents',
};

export interface Notice {
  id: string;
  title: string;
  body: string;
  author: PersonReference;
  audience: NoticeAudience;
  audienceLabel: string;
  requiresAcknowledgement: boolean;
  /** The job that writes the receipts. */
  deliveryJobId: string;
  createdAt: number;
}

export type AcknowledgementStatus = 'pending' | 'acknowledged' | 'notRequired';

/** One member's copy of a notice: a row of their list, and a row of the author's. */
export interface NoticeReceipt extends Pick<
  Notice,
  'title' | 'author' | 'audienceLabel' | 'createdAt'
> {
  noticeId: string;
  /** The start of the body. */
  preview: string;
  recipient: PersonReference;
  /** "24CS001" or "Parent of Aditi Rao". */
  recipientDescription: string;
  status: AcknowledgementStatus;
  acknowledgedAt: number | null;
  /** True while a pending acknowledgement is set aside because the recipient is removed. */
  isSuspended?: boolean;
}

export function getNoticeReceiptId(noticeId: string, membershipId: string): string {
  return `${noticeId}_${membershipId}`;
}

export const noticeCollection = defineInstitutionCollection<Notice>('notices');
/** Keyed by `getNoticeReceiptId`. */
export const noticeReceiptCollection = defineInstitutionCollection<NoticeReceipt>('noticeReceipts');
