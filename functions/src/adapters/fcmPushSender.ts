import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import type { PushSender } from '../dependencies';

const INVALID_TOKEN_CODES = [
  'messaging/invalid-registration-token',
  'messaging/registration-token-not-registered',
];

export function createFcmPushSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async sendPush({ token, title, data }) {
      try {
        await messaging.send({ token, notification: { title }, data });
        return 'sent';
      } catch (error) {
        if (error instanceof FirebaseMessagingError && INVALID_TOKEN_CODES.includes(error.code)) {
          return 'invalidToken';
        }
        throw error;
      }
    },
  };
}
