import type { ModuleName } from '../institution/types';
import { defineInstitutionCollection } from '../paths';

export type NotificationKind = 'marks' | 'leave' | 'fees' | 'action' | 'notice';

export interface NotificationRecipient {
  membershipId: string;
  /** From `buildLinkPath`. */
  linkPath: string;
}

/** An outbox entry, committed with the change that it announces and delivered by a trigger. */
export interface NotificationEvent {
  /** A recipient gets at most one notification per key and link. */
  deduplicationKey: string;
  kind: NotificationKind;
  /** Nothing is delivered while this module is disabled. */
  moduleName: ModuleName | null;
  /** Also the push text, so it carries no marks or amounts. */
  title: string;
  /** Shown in the app only. */
  body: string;
  recipients: NotificationRecipient[];
  /** Also delivers to the linked parents of each student recipient. */
  includesParents: boolean;
  createdAt: number;
}

export const notificationEventCollection =
  defineInstitutionCollection<NotificationEvent>('notificationEvents');
