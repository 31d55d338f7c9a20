import { type ReactElement, useState } from 'react';

import { ListScreen } from '../../components/List';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeLeaveInbox } from '../../services/leave';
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

export function LeaveInboxScreen(): ReactElement {
  const { institutionId, membershipId } = useSession();
  const [view, setView] = useState<'waiting' | 'closed'>('waiting');
  const requests = usePagedQuery(describeLeaveInbox(institutionId, membershipId, view));
  return (
    <ListScreen
      title="Leave approvals"
      tabs={<UnderlineTabs options={VIEW_OPTIONS} value={view} onChange={setView} />}
      result={requests}
      getKey={({ id }) => id}
      renderItem={(request) => <LeaveRow request={request} showsApplicant />}
      empty={EMPTY_STATES[view]}
    />
  );
}
