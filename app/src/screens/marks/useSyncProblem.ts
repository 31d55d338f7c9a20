import { formatCount } from '@sopan/domain/text';
import type { ComponentProps } from 'react';

import type { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncQueue, useSyncState } from '../../hooks/useSyncQueue';
import { useAppNavigation } from '../../navigation/types';
import { countIssues, countPendingEdits } from '../../store/syncQueueSelectors';

export const STORAGE_FULL_MESSAGE =
  'This phone is full, so your latest changes are not saved on it. Keep the app open until they sync.';

export function formatIssueCount(issueCount: number): string {
  return `${formatCount(issueCount, 'change')} ${issueCount === 1 ? 'needs' : 'need'} a look`;
}

/** The banner for the most serious sync problem of a course; null when there is none. */
export function useSyncProblem(courseId: string): ComponentProps<typeof Banner> | null {
  const queue = useSyncQueue();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isStorageFull = useSyncState((state) => state.storageStatus === 'failed');
  const issueCount = useSyncState((state) => countIssues(state, courseId));
  const hasFailed = useSyncState(
    (state) => state.syncStatus === 'failed' && countPendingEdits(state, courseId) > 0,
  );

  if (isStorageFull) return { tone: 'danger', message: STORAGE_FULL_MESSAGE };
  if (issueCount > 0) {
    const action = { label: 'Review', onPress: () => navigation.navigate('SyncStatus') };
    return { tone: 'danger', message: formatIssueCount(issueCount), action };
  }
  if (!hasFailed || !isOnline) return null;
  return {
    tone: 'warning',
    icon: 'cloud-offline',
    message: 'Not synced yet · saved on this phone',
    action: { label: 'Retry', onPress: () => void queue.sync() },
  };
}
