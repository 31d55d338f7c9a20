import { getNoticePreview } from '@sopan/domain/notices/receipts';
import type { AcknowledgementStatus } from '@sopan/domain/notices/types';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describePostedNotices, describeReceivedNotices } from '../../services/notices';
import { NoticeCard } from './NoticeCard';

const TAB_OPTIONS = [
  { value: 'received', label: 'For you' },
  { value: 'posted', label: 'Posted' },
] as const;

const STATUS_BADGES: Record<AcknowledgementStatus, ReactNode> = {
  pending: <Badge label="Please acknowledge" tone="warning" icon="time" />,
  acknowledged: <Badge label="Acknowledged" tone="success" icon="checkmark-circle" />,
  notRequired: null,
};

function ReceivedNotices(): ReactElement {
  const { institutionId, membershipId } = useSession();
  return (
    <List
      layout="cards"
      result={usePagedQuery(describeReceivedNotices(institutionId, membershipId))}
      getKey={({ noticeId }) => noticeId}
      renderItem={(receipt) => (
        <NoticeCard
          noticeId={receipt.noticeId}
          notice={receipt}
          preview={receipt.preview}
          badge={STATUS_BADGES[receipt.status]}
        />
      )}
      empty={{
        icon: 'megaphone',
        title: 'No notices for you yet',
        message: 'When the college posts one, the bell on Home tells you.',
      }}
    />
  );
}

function PostedNotices({ onPost }: { onPost: () => void }): ReactElement {
  const { institutionId, membershipId, role } = useSession();
  const authorId = role === 'admin' ? null : membershipId;
  return (
    <List
      layout="cards"
      result={usePagedQuery(describePostedNotices(institutionId, authorId))}
      getKey={({ id }) => id}
      renderItem={(notice) => (
        <NoticeCard
          noticeId={notice.id}
          notice={notice}
          preview={getNoticePreview(notice)}
          badge={
            notice.requiresAcknowledgement && (
              <Badge label="Asks for acknowledgement" tone="primary" icon="checkmark-done" />
            )
          }
        />
      )}
      empty={{
        icon: 'megaphone',
        title: 'Nothing posted yet',
        message: 'Reach students and parents at once, and see who has acknowledged.',
        action: { label: 'Write a notice', icon: 'add', onPress: onPost },
      }}
    />
  );
}

export function NoticesScreen({ navigation }: RouteProps<'Notices'>): ReactElement {
  const { role } = useSession();
  const canPost = role === 'admin' || role === 'faculty';
  const [tab, setTab] = useState<'received' | 'posted'>(role === 'admin' ? 'posted' : 'received');
  const openForm = (): void => {
    setTab('posted');
    navigation.navigate('NoticeForm');
  };
  return (
    <Screen
      title="Notices"
      isScrollable={false}
      actions={
        canPost && (
          <Button
            label="New"
            accessibilityLabel="New notice"
            icon="add"
            isPill
            onPress={openForm}
          />
        )
      }
      tabs={canPost && <UnderlineTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />}
    >
      {tab === 'received' ? <ReceivedNotices /> : <PostedNotices onPost={openForm} />}
    </Screen>
  );
}
