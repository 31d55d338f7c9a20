import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useUnreadCount } from '../../hooks/useNotifications';
import { useAppNavigation } from '../../navigation/types';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
