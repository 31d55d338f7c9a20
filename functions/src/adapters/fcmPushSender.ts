import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import type { PushSender } from '../dependencies';

function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof FirebaseMessagingError)) return false;
  // FCM answers a malformed token and a malformed payload with the same code.
  return (
    error.code === 'messaging/registration-token-not-registered' ||
    (error.code === 'messaging/invalid-argument' && error.message.includes('registration token'))
  );
}

export function createFcmPushSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async sendPush({ token, title, data }) {
      try {
        await messaging.send({ token, notification: { title }, data });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalidToken';
        throw error;
      }
    },
  };
}
