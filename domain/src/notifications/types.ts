import { defineCollection } from '../paths';
import type { NotificationKind } from './events';

/** One user's in-app notification. Their list spans all of their memberships. */
export interface UserNotification {
  id: string;
  institutionId: string;
  /** The membership to act as when the link is opened. */
  membershipId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The child concerned, when a parent got it through one. */
  studentName: string | null;
  linkPath: string;
  isRead: boolean;
  createdAt: number;
}

/** A phone that a user is signed in on, keyed by its token. */
export interface Device {
  userId: string;
  platform: 'android' | 'ios';
  token: string;
  /** False receives nothing, but still takes the token from the phone's previous user. */
  isEnabled: boolean;
  /** Makes each registration a change, so that it always starts the take-over trigger. */
  registeredAt: number;
}

export const userNotificationCollection = defineCollection<UserNotification, [userId: string]>(
  (userId) => `users/${userId}/notifications`,
);
export const deviceCollection = defineCollection<Device, [userId: string]>(
  (userId) => `users/${userId}/devices`,
);
