import { formatCellValue } from '@sopan/domain/records/cells';
import type { QueuedRecord } from '@sopan/domain/records/queueTypes';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { KeyValueRow, ListRow } from '../../components/ListRow';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { spacing } from '../../theme/tokens';
import { useConfirmDiscardEdits } from './useIssueActions';

export function PendingCard({ record }: { record: QueuedRecord }): ReactElement {
  const queue = useSyncQueue();
  const confirmDiscard = useConfirmDiscardEdits();
  const edits = Object.values(record.editByCellId);
  async function discardEdits(): Promise<void> {
    if (await confirmDiscard(edits.length)) await queue.discardEdits(record);
  }
  return (
    <Card gap={spacing.sm}>
      <ListRow
        title={record.studentLabel}
        subtitle={record.courseLabel}
        trailing={
          <IconButton
            icon="trash-outline"
            tone="neutral"
            label={`Discard the changes for ${record.studentLabel}`}
            onPress={discardEdits}
          />
        }
      />
      {edits.map(({ cellId, cellLabel, value }) => (
        <KeyValueRow key={cellId} label={cellLabel} value={formatCellValue(cellId, value)} />
      ))}
    </Card>
  );
}
