import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncQueue, useSyncState } from '../../hooks/useSyncQueue';
import { countIssues, countPendingEdits } from '../../store/syncQueueSelectors';
import type { Tone } from '../../theme/colors';
import { formatIssueCount } from './useSyncProblem';

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const pendingCount = useSyncState(countPendingEdits);
  const issueCount = useSyncState(countIssues);
  const hasFailed = useSyncState((state) => state.syncStatus === 'failed');
  if (issueCount > 0) {
    const subtitle = 'Reapply or discard each one.';
    return { icon: 'alert-circle', tone: 'danger', title: formatIssueCount(issueCount), subtitle };
  }
  if (pendingCount === 0) {
    const subtitle = 'Nothing is waiting on this phone.';
    return { icon: 'cloud-done', tone: 'success', title: 'Everything is synced', subtitle };
  }
  const onlineSubtitle = hasFailed ? "The last try didn't work. Sopan keeps trying." : 'Syncing…';
  return {
    icon: 'cloud-upload',
    tone: 'warning',
    title: `${formatCount(pendingCount, 'change')} waiting`,
    subtitle: isOnline ? onlineSubtitle : 'They sync when you are back online.',
  };
}

export function SyncSummaryCard(): ReactElement {
  const queue = useSyncQueue();
  const summary = useSyncSummary();
  const hasPendingEdits = useSyncState((state) => countPendingEdits(state) > 0);
  const isSyncing = useSyncState((state) => state.syncStatus === 'syncing');
  return (
    <HeroCard>
      <ListRow {...summary} />
      {hasPendingEdits && (
        <Button
          isPill
          icon="sync"
          label="Sync now"
          isLoading={isSyncing}
          onPress={() => void queue.sync()}
        />
      )}
    </HeroCard>
  );
}
