import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushData, PushPermission, PushService } from '../deviceServices';

/** Also the `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'default';

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** APNs delivers a message's own keys in the trigger's payload, and FCM in the content's data. */
function getPushData({ notification }: Notifications.NotificationResponse): PushData {
  const { content, trigger } = notification.request;
  return { ...(trigger && 'payload' in trigger ? trigger.payload : {}), ...content.data };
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
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    getDeviceToken: async () => {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: 'College updates',
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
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
