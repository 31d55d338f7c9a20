import { formatDateTime } from '@sopan/domain/dates';
import type { NotificationKind } from '@sopan/domain/notifications/events';
import type { UserNotification } from '@sopan/domain/notifications/types';
import { ROLE_LABELS } from '@sopan/domain/people/types';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useMarkRead } from '../../hooks/useNotifications';
import { type Session, useSession } from '../../hooks/useSession';
import { useOpenLink } from '../../navigation/LinkProvider';
import type { Tone } from '../../theme/colors';

const KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  marks: { icon: 'ribbon', tone: 'primary' },
  leave: { icon: 'calendar', tone: 'warning' },
  fees: { icon: 'wallet', tone: 'success' },
  action: { icon: 'flag', tone: 'primary' },
  notice: { icon: 'megaphone', tone: 'warning' },
};

/** Says which switch opening the notification will make, if any. */
function describeMembership(session: Session, notification: UserNotification): string | null {
  if (notification.institutionId !== session.institutionId) return 'Another college';
  const membership = session.memberships.find(({ id }) => id === notification.membershipId);
  if (!membership || membership.id === session.membershipId) return null;
  return `As ${ROLE_LABELS[membership.role].toLowerCase()}`;
}

export function NotificationRow({
  notification,
}: {
  notification: UserNotification;
}): ReactElement {
  const { id, kind, title, body, isRead, linkPath, institutionId, membershipId } = notification;
  const session = useSession();
  const openLink = useOpenLink();
  const markRead = useMarkRead(session.user.id);
  const caption = compact([
    notification.studentName,
    describeMembership(session, notification),
    formatDateTime(notification.createdAt, session.institution.timeZone),
  ]).join(' · ');

  function openNotification(): void {
    if (!isRead) markRead(id);
    openLink({ path: linkPath, institutionId, membershipId });
  }

  return (
    <ListRow
      icon={KIND_STYLES[kind].icon}
      tone={isRead ? 'neutral' : KIND_STYLES[kind].tone}
      title={title}
      subtitle={body}
      trailing={!isRead && <Icon name="ellipse" size={10} tone="primary" />}
      hasChevron={false}
      accessibilityLabel={compact([!isRead && 'Unread', title, body, caption]).join('. ')}
      onPress={openNotification}
    >
      <Text variant="caption">{caption}</Text>
    </ListRow>
  );
}
