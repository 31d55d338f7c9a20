import { formatDate, getCalendarDate } from '@sopan/domain/dates';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useDocument, usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeNotice, describeNoticeReceipts } from '../../services/notices';

const TAB_OPTIONS = [
  { value: 'pending', label: 'Not yet' },
  { value: 'acknowledged', label: 'Acknowledged' },
] as const;

const EMPTY_STATES = {
  pending: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nobody is left',
    message: 'Everyone who got this notice has acknowledged it.',
  },
  acknowledged: {
    icon: 'time',
    title: 'Nobody has acknowledged yet',
    message: 'Names appear here as people confirm that they have read it.',
  },
} as const;

export function NoticeAcknowledgementsScreen({
  route,
}: RouteProps<'NoticeAcknowledgements'>): ReactElement {
  const { institutionId, institution } = useSession();
  const [status, setStatus] = useState<'pending' | 'acknowledged'>('pending');
  const notice = useDocument(describeNotice(institutionId, route.params.noticeId));
  const receipts = usePagedQuery(
    notice.data ? describeNoticeReceipts(institutionId, notice.data, status) : null,
  );
  return (
    <ListScreen
      title="Acknowledgements"
      subtitle={notice.data?.title}
      tabs={<UnderlineTabs options={TAB_OPTIONS} value={status} onChange={setStatus} />}
      result={notice.status === 'ready' ? receipts : notice}
      getKey={({ recipient }) => recipient.id}
      renderItem={({ recipient, recipientDescription, acknowledgedAt }) => (
        <ListRow
          leading={<Avatar name={recipient.name} />}
          title={recipient.name}
          subtitle={recipientDescription}
          trailing={
            acknowledgedAt !== null && (
              <Badge
                tone="success"
                icon="checkmark"
                label={formatDate(getCalendarDate(acknowledgedAt, institution.timeZone), 'd MMM')}
              />
            )
          }
        />
      )}
      empty={EMPTY_STATES[status]}
    />
  );
}
