import { formatDate } from '@sopan/domain/dates';
import type { LeaveRequest } from '@sopan/domain/leave/types';
import { type ReactElement, useState } from 'react';

import { HeroCard } from '../../components/Card';
import { ListScreen } from '../../components/List';
import { Metric } from '../../components/Metric';
import { Text } from '../../components/Text';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useCount, usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeLeaveInbox, describeWaitingLeaveCount } from '../../services/leave';
import { LeaveRow } from './LeaveRow';

const VIEW_OPTIONS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'closed', label: 'Decided' },
] as const;

const EMPTY_STATES = {
  waiting: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing is waiting',
    message: 'You get a notification when someone asks you for leave.',
  },
  closed: {
    icon: 'file-tray',
    title: 'No decisions yet',
    message: 'Requests that you approve or reject are kept here.',
  },
} as const;

function WaitingSummary({ firstRequest }: { firstRequest: LeaveRequest }): ReactElement {
  const { institutionId, membershipId, today } = useSession();
  const { data: count } = useCount(describeWaitingLeaveCount(institutionId, membershipId));
  const { fromDate } = firstRequest;
  return (
    <HeroCard>
      <Metric value={count === undefined ? '…' : String(count)} suffix="waiting for you" />
      <Text variant="secondary">
        {`The earliest ${fromDate < today ? 'began' : 'begins'} on ${formatDate(fromDate, 'EEEE, d MMM')}.`}
      </Text>
    </HeroCard>
  );
}

export function LeaveInboxScreen(): ReactElement {
  const { institutionId, membershipId } = useSession();
  const [view, setView] = useState<'waiting' | 'closed'>('waiting');
  const requests = usePagedQuery(describeLeaveInbox(institutionId, membershipId, view));
  return (
    <ListScreen
      title="Leave approvals"
      tabs={<UnderlineTabs options={VIEW_OPTIONS} value={view} onChange={setView} />}
      header={
        view === 'waiting' &&
        requests.data?.[0] && <WaitingSummary firstRequest={requests.data[0]} />
      }
      result={requests}
      getKey={({ id }) => id}
      renderItem={(request) => <LeaveRow request={request} showsApplicant />}
      empty={EMPTY_STATES[view]}
    />
  );
}
