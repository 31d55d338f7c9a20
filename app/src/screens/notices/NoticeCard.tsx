import { formatDate, getCalendarDate } from '@sopan/domain/dates';
import type { NoticeReceipt } from '@sopan/domain/notices/types';
import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

interface NoticeCardProps {
  noticeId: string;
  notice: Pick<NoticeReceipt, 'title' | 'author' | 'audienceLabel' | 'createdAt'>;
  preview: string;
  badge?: ReactNode;
}

export function NoticeCard({ noticeId, notice, preview, badge }: NoticeCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { timeZone } = useSession().institution;
  return (
    <Card onPress={() => navigation.navigate('NoticeDetail', { noticeId })}>
      <Row gap={spacing.md}>
        <Avatar name={notice.author.name} size={36} />
        <Stack fills gap={0}>
          <Text variant="label">{notice.author.name}</Text>
          <Text variant="caption" numberOfLines={1}>
            {notice.audienceLabel}
          </Text>
        </Stack>
        <Text variant="caption">
          {formatDate(getCalendarDate(notice.createdAt, timeZone), 'd MMM')}
        </Text>
      </Row>
      <Stack gap={spacing.xs}>
        <Text variant="rowTitle">{notice.title}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {preview}
        </Text>
      </Stack>
      {badge}
    </Card>
  );
}
