import { HOME_CARDS } from '@sopan/domain/institution/homeCards';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/ReadStates';
import { StatTile } from '../../components/StatTile';
import type { ReadResult } from '../../hooks/readResult';
import { useCount } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeWaitingLeaveCount } from '../../services/leave';
import { AttentionRow } from '../home/NeedsAttentionCard';

function useWaitingLeave(): { count: ReadResult<number>; openInbox: () => void } {
  const { institutionId, membershipId } = useSession();
  const navigation = useAppNavigation();
  const count = useCount(describeWaitingLeaveCount(institutionId, membershipId));
  return { count, openInbox: () => navigation.navigate('LeaveInbox') };
}

export function LeaveRequestsCard(): ReactElement {
  const { count, openInbox } = useWaitingLeave();
  return (
    <Loaded result={count} isCompact>
      {(waitingCount) => (
        <StatTile
          icon={waitingCount > 0 ? 'calendar' : 'checkmark-done'}
          tone={waitingCount > 0 ? 'warning' : 'success'}
          value={waitingCount}
          title={HOME_CARDS.leaveRequests.title}
          subtitle={waitingCount > 0 ? 'Waiting for you' : 'None waiting'}
          onPress={openInbox}
        />
      )}
    </Loaded>
  );
}

export function LeaveAttentionRow(): ReactElement | null {
  const { count, openInbox } = useWaitingLeave();
  if (!count.data) return null;
  return (
    <AttentionRow
      icon="calendar"
      tone="warning"
      title={formatCount(count.data, 'leave request')}
      subtitle="Waiting for your decision"
      onPress={openInbox}
    />
  );
}

export function LeaveInboxRow(): ReactElement {
  const { count, openInbox } = useWaitingLeave();
  return (
    <ListRow
      icon="checkmark-done"
      tone="success"
      title="Leave approvals"
      subtitle="Requests sent to you"
      trailing={count.data ? <Badge label={String(count.data)} tone="warning" /> : null}
      hasChevron
      onPress={openInbox}
    />
  );
}
