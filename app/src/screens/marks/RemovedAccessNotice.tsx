import { formatCellValue } from '@sopan/domain/records/cells';
import { getRecordKey } from '@sopan/domain/records/queueTypes';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { createReadyResult } from '../../hooks/readResult';
import { useSyncState } from '../../hooks/useSyncQueue';
import { listRecordIssues } from '../../store/syncQueueSelectors';
import { useIssueActions } from './useIssueActions';

/** The refused edits of a user who has no active membership, and so cannot open the sync screen. */
export function RemovedAccessNotice(): ReactElement | null {
  const state = useSyncState((currentState) => currentState);
  const { discardIssues } = useIssueActions();
  const [isOpen, setIsOpen] = useState(false);
  const refusals = listRecordIssues(state, 'refusal');
  if (refusals.length === 0) return null;
  return (
    <>
      <Banner
        tone="danger"
        message={`${formatCount(refusals.length, 'change')} to marks or attendance could not be saved.`}
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <BottomSheet
          title="Not saved"
          subtitle="They stay on this phone, to reapply if your access returns."
          isScrollable={false}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="dangerTinted"
              label="Discard all"
              onPress={() => discardIssues(refusals)}
            />
          }
        >
          <List
            hasPadding={false}
            result={createReadyResult(refusals)}
            getKey={({ record, issue }) => `${getRecordKey(record)}/${issue.id}`}
            renderItem={({ record, issue }) => (
              <ListRow
                title={record.studentLabel}
                subtitle={`${record.courseLabel}\n${issue.cellLabel}`}
                value={formatCellValue(issue.cellId, issue.ownCell.value)}
              />
            )}
            empty={{ icon: 'cloud-done', title: 'Nothing is left', message: 'You can close this.' }}
          />
        </BottomSheet>
      )}
    </>
  );
}
