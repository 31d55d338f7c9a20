import { pushPayloadSchema } from '@sopan/domain/notifications/pushPayload';
import { useEffect, useEffectEvent } from 'react';

import { useMarkRead } from '../../hooks/useNotifications';
import { useServices } from '../../hooks/useServices';
import { useOpenLink } from '../../navigation/LinkProvider';
import type { PushData } from '../../services/deviceServices';

/** Opens the subject of a tapped push, including the one that started the app. */
export function PushTapListener({ userId }: { userId: string }): null {
  const { push } = useServices();
  const openLink = useOpenLink();
  const markRead = useMarkRead(userId);

  const openPush = useEffectEvent((data: PushData | null): void => {
    if (!pushPayloadSchema.isValidSync(data, { strict: true })) return;
    const { notificationId, institutionId, membershipId, linkPath } = data;
    markRead(notificationId);
    openLink({ path: linkPath, institutionId, membershipId });
  });

  useEffect(() => {
    void push.takeInitialTap().then((data) => openPush(data));
    return push.subscribeToTaps((data) => openPush(data));
  }, [push]);
  return null;
}
