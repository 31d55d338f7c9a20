import {
  getRecordKey,
  type QueuedRecord,
  type RecordIssue,
} from '@sopan/domain/records/queueTypes';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ListScreen } from '../../components/List';
import { OverflowMenu } from '../../components/OverflowMenu';
import { createReadyResult } from '../../hooks/readResult';
import { useSyncState } from '../../hooks/useSyncQueue';
import { listPendingRecords, listRecordIssues } from '../../store/syncQueueSelectors';
import { IssueCard } from './IssueCard';
import { PendingCard } from './PendingCard';
import { SyncSummaryCard } from './SyncSummaryCard';
import { useIssueActions } from './useIssueActions';
import { STORAGE_FULL_MESSAGE } from './useSyncProblem';

type SyncItem = RecordIssue | { record: QueuedRecord; issue: null };

const SECTION_TITLES = { refusal: 'Not saved', conflict: 'Changed twice' };

export function SyncStatusScreen(): ReactElement {
  const state = useSyncState((currentState) => currentState);
  const { reapplyIssues, discardIssues } = useIssueActions();
  const refusals = listRecordIssues(state, 'refusal');
  const conflicts = listRecordIssues(state, 'conflict');
  const pendingItems = listPendingRecords(state).map((record) => ({ record, issue: null }));
  const items: SyncItem[] = [...refusals, ...conflicts, ...pendingItems];

  return (
    <ListScreen
      title="Sync"
      subtitle="Marks and attendance on this phone"
      layout="cards"
      actions={
        <OverflowMenu
          items={[
            refusals.length > 1 && {
              label: `Reapply all ${refusals.length} unsaved changes`,
              icon: 'refresh',
              onPress: () => reapplyIssues(refusals),
            },
            conflicts.length > 1 && {
              label: `Keep the later value in all ${conflicts.length}`,
              icon: 'checkmark-done',
              onPress: () => discardIssues(conflicts),
            },
            refusals.length > 1 && {
              label: `Discard all ${refusals.length} unsaved changes`,
              icon: 'trash',
              isDestructive: true,
              onPress: () => discardIssues(refusals),
            },
          ]}
        />
      }
      header={
        <>
          <SyncSummaryCard />
          {state.storageStatus === 'failed' && (
            <Banner tone="danger" message={STORAGE_FULL_MESSAGE} />
          )}
          {state.unreadableEntryCount > 0 && (
            <Banner
              tone="warning"
              message={`Changes for ${formatCount(state.unreadableEntryCount, 'student')} on this phone can't be read. Update the app, and check their marks if this stays.`}
            />
          )}
        </>
      }
      result={state.isLoaded ? createReadyResult(items) : { status: 'loading' }}
      getKey={({ record, issue }) => `${getRecordKey(record)}/${issue?.id}`}
      getSectionTitle={({ issue }) => (issue ? SECTION_TITLES[issue.kind] : 'Waiting to sync')}
      renderItem={({ record, issue }) =>
        issue ? <IssueCard record={record} issue={issue} /> : <PendingCard record={record} />
      }
      empty={{
        isCompact: true,
        icon: 'cloud-offline',
        title: 'No signal? Carry on',
        message: 'Marks and attendance are saved on this phone, and sync when you are back online.',
      }}
    />
  );
}
