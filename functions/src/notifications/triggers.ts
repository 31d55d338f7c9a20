import type { NotificationEvent } from '@sopan/domain/notifications/events';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies } from '../dependencies';
import type { FunctionOptions } from '../functionOptions';
import { deliverNotificationEvent } from './deliverNotificationEvent';
import { removeSupersededDevices } from './devices';

export function createNotificationTriggers(
  dependencies: Dependencies,
  options: FunctionOptions,
): Record<string, unknown> {
  return {
    deliverNotificationEvent: onDocumentCreated(
      {
        ...options,
        retry: true,
        memory: '512MiB',
        concurrency: 8,
        timeoutSeconds: 540,
        document: 'institutions/{institutionId}/notificationEvents/{eventId}',
      },
      async ({ data, params }) => {
        if (!data) return;
        const event = data.data() as NotificationEvent;
        await deliverNotificationEvent(dependencies, params.institutionId, event);
      },
    ),
    removeSupersededDevices: onDocumentWritten(
      { ...options, retry: true, document: 'users/{userId}/devices/{token}' },
      async ({ data, params }) => {
        if (data?.after.exists) await removeSupersededDevices(params.token);
      },
    ),
  };
}
