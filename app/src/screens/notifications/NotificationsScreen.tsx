import { countDaysBetween, getCalendarDate } from '@sopan/domain/dates';
import type { UserNotification } from '@sopan/domain/notifications/types';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListScreen } from '../../components/List';
import { useMarkAllRead, useUnreadCount } from '../../hooks/useNotifications';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeNotifications } from '../../services/notifications';
import { NotificationRow } from './NotificationRow';
import { PushPrompt } from './PushPrompt';
import { usePush } from './PushProvider';

const DAYS_PER_WEEK = 7;

export function NotificationsScreen(): ReactElement {
  const { user, institution, today } = useSession();
  const result = usePagedQuery(describeNotifications(user.id));
  const unreadCount = useUnreadCount();
  const { markAllRead, isPending } = useMarkAllRead();
  const { status } = usePush();

  function getPeriodTitle({ createdAt }: UserNotification): string {
    const ageDays = countDaysBetween(getCalendarDate(createdAt, institution.timeZone), today);
    if (ageDays <= 0) return 'Today';
    return ageDays < DAYS_PER_WEEK ? 'Past week' : 'Earlier';
  }

  return (
    <ListScreen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      actions={
        unreadCount > 0 && (
          <Button
            label="Read all"
            accessibilityLabel="Mark all read"
            variant="secondary"
            isPill
            isLoading={isPending}
            onPress={() => void markAllRead()}
          />
        )
      }
      header={status === 'undetermined' && <PushPrompt />}
      result={result}
      getKey={({ id }) => id}
      getSectionTitle={getPeriodTitle}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      empty={{
        icon: 'notifications',
        title: 'Nothing new',
        message: 'When something at college concerns you, it appears here and on the bell.',
      }}
    />
  );
}
