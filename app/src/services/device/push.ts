import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushData, PushPermission, PushService } from '../deviceServices';

/** Also the `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'default';

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getPushData({ notification }: Notifications.NotificationResponse): PushData {
  return notification.request.content.data ?? {};
}

/** Android 13 needs a channel before the permission prompt and before the token. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'College updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    getDeviceToken: async () => {
      await createAndroidChannel();
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', token: data };
    },
    takeInitialTap: async () => {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return response && getPushData(response);
    },
    subscribeToTaps: (onTap) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        onTap(getPushData(response));
      });
      return () => subscription.remove();
    },
  };
}
