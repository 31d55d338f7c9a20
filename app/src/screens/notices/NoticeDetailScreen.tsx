import { formatDateTime } from '@sopan/domain/dates';
import type { Notice } from '@sopan/domain/notices/types';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useConfirm } from '../../components/OverlayProvider';
import { Loaded } from '../../components/ReadStates';
import { Divider } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDocument, useOptionalDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { describeNotice, describeOwnReceipt } from '../../services/notices';
import { PushPrompt } from '../notifications/PushPrompt';
import { NoticeReachCard } from './NoticeReachCard';

function NoticeText({ notice }: { notice: Notice }): ReactElement {
  const { timeZone } = useSession().institution;
  return (
    <Card>
      <Badge label={notice.audienceLabel} tone="primary" icon="people" />
      <Text variant="title" role="heading">
        {notice.title}
      </Text>
      <ListRow
        leading={<Avatar name={notice.author.name} />}
        title={notice.author.name}
        subtitle={formatDateTime(notice.createdAt, timeZone)}
      />
      <Divider />
      <Text selectable>{notice.body}</Text>
    </Card>
  );
}

function WithdrawMenu({ noticeId }: { noticeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const withdraw = useCommand('withdrawNotice', { successMessage: 'Notice withdrawn' });

  async function withdrawNotice(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Withdraw this notice?',
      message: 'Nobody will be able to open it, and its acknowledgements will be deleted.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed && (await withdraw.execute({ noticeId })).isOk) navigation.goBack();
  }

  return (
    <OverflowMenu
      items={[
        {
          label: 'Withdraw notice',
          icon: 'trash',
          isDestructive: true,
          onPress: () => void withdrawNotice(),
        },
      ]}
    />
  );
}

export function NoticeDetailScreen({ route }: RouteProps<'NoticeDetail'>): ReactElement {
  const { noticeId } = route.params;
  const { institutionId, institution, membershipId, role } = useSession();
  const result = useDocument(describeNotice(institutionId, noticeId));
  const { data: receipt } = useOptionalDocument(
    describeOwnReceipt(institutionId, noticeId, membershipId),
  );
  const acknowledge = useCommand('acknowledgeNotice');
  const canManage = result.data && (role === 'admin' || result.data.author.id === membershipId);

  return (
    <Screen
      title="Notice"
      actions={canManage && <WithdrawMenu noticeId={noticeId} />}
      footer={
        result.data &&
        receipt?.status === 'pending' && (
          <Button
            label="I have read this"
            icon="checkmark"
            isLoading={acknowledge.isPending}
            onPress={() => void acknowledge.execute({ noticeId })}
          />
        )
      }
    >
      <Loaded
        result={result}
        missing={
          <EmptyState
            icon="megaphone"
            tone="neutral"
            title="This notice was withdrawn"
            message="You need not do anything about it."
          />
        }
      >
        {(notice) => (
          <>
            <NoticeText notice={notice} />
            {receipt?.acknowledgedAt ? (
              <>
                <Banner
                  tone="success"
                  message={`You acknowledged this on ${formatDateTime(receipt.acknowledgedAt, institution.timeZone)}.`}
                />
                <PushPrompt />
              </>
            ) : null}
            {canManage && <NoticeReachCard notice={notice} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
