import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';

import type { PushSender } from '../dependencies';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export interface ApnsSettings {
  /** The iOS app's bundle id. */
  topic: string;
  providerOptions: ProviderOptions;
}

export interface ApnsPushSender extends PushSender {
  /** Closes the connection, which APNs asks providers to keep open between pushes. */
  close: () => Promise<void>;
}

export function createApnsPushSender(getSettings: () => ApnsSettings): ApnsPushSender {
  let provider: Provider | undefined;
  return {
    async sendPush({ token, title, data }) {
      const { topic, providerOptions } = getSettings();
      provider ??= new Provider(providerOptions);
      const notification = new Notification({
        topic,
        pushType: 'alert',
        alert: title,
        sound: 'default',
        // expo-notifications reads an iOS push's data from the `body` key.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? 'none';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalidToken';
      throw new Error(`APNs push failed with status=${failure.status} reason=${reason}`, {
        cause: failure.error,
      });
    },
    async close() {
      await provider?.shutdown();
    },
  };
}
