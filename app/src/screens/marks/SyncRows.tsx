import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useSession } from '../../hooks/useSession';
import { useSyncState } from '../../hooks/useSyncQueue';
import { useAppNavigation } from '../../navigation/types';
import { AttentionRow } from '../home/NeedsAttentionCard';
import { useSyncSummary } from './SyncSummaryCard';

function useHasQueuedRecords(): boolean {
  return useSyncState(({ recordByKey }) => Object.keys(recordByKey).length > 0);
}

/** Other roles see it only while the user's edits as faculty are on the phone. */
export function SyncYouRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const { role } = useSession();
  const { icon, tone, title } = useSyncSummary();
  if (!useHasQueuedRecords() && role !== 'faculty') return null;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title="Sync"
      subtitle={title}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

export function SyncAttentionRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  if (!useHasQueuedRecords()) return null;
  return (
    <AttentionRow
      {...summary}
      subtitle="Marks and attendance on this phone"
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
