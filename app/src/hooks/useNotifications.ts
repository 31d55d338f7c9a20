import { useEffect, useRef, useState } from 'react';

import { useToast } from '../components/OverlayProvider';
import { OFFLINE_FAILURE } from '../services/callables';
import {
  describeUnreadCount,
  describeUnreadNotifications,
  markAllNotificationsRead,
  markNotificationsRead,
} from '../services/notifications';
import { useCount, useQuery } from './useRead';
import { useReadStore } from './useReadStore';
import { useServices } from './useServices';
import { useSession } from './useSession';

/**
 * Counts are not live, and a new notification often means that one has changed: a leave request,
 * a payment claim or an action. `newestAt` is null until the server has replied.
 */
function useRefreshOnNotification(newestAt: number | null): void {
  const readStore = useReadStore();
  const previousNewestAt = useRef<number | null>(null);
  useEffect(() => {
    if (newestAt === null) return;
    if (newestAt > (previousNewestAt.current ?? newestAt)) readStore.refresh();
    previousNewestAt.current = newestAt;
  }, [newestAt, readStore]);
}

/** Two reads at any count. A count is not live, so the newest unread notification is its key. */
export function useUnreadCount(): number {
  const { user } = useSession();
  const { data, cachedAt } = useQuery(describeUnreadNotifications(user.id, 1));
  const newest = data?.[0];
  useRefreshOnNotification(cachedAt === null ? (newest?.createdAt ?? 0) : null);
  const count = useCount(newest ? describeUnreadCount(user.id, newest.createdAt) : null);
  return newest ? Math.max(1, count.data ?? 1) : 0;
}

/** Offline, or when the write fails, the notification stays unread. */
export function useMarkRead(userId: string): (notificationId: string) => void {
  const { firebase, network } = useServices();
  const readStore = useReadStore();
  return (notificationId) => {
    if (!network.isOnline()) return;
    markNotificationsRead(firebase.firestore, userId, [notificationId]).then(
      () => readStore.refresh(),
      (error: unknown) => console.warn(`notificationId=${notificationId} stays unread`, error),
    );
  };
}

export function useMarkAllRead(): { markAllRead: () => Promise<void>; isPending: boolean } {
  const { firebase, network } = useServices();
  const { user } = useSession();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function markAllRead(): Promise<void> {
    if (!network.isOnline()) return showToast(OFFLINE_FAILURE.message, 'danger');
    setIsPending(true);
    await markAllNotificationsRead(firebase.firestore, user.id).catch(() =>
      showToast('Some are still unread. Check your connection and try again.', 'danger'),
    );
    setIsPending(false);
  }
  return { markAllRead, isPending };
}
