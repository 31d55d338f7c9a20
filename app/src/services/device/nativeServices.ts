import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { addEventListener, getInitialURL } from 'expo-linking';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { DeviceServices, HapticKind } from '../deviceServices';
import type { FirebaseClient } from '../firebaseClient';
import { nativeFiles } from './files';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkStatus } from './network';
import { createPushService } from './push';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  // On Android, `selectionAsync` runs the vibrator whatever the touch feedback setting says.
  selection: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
      : selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeServices(
  connectFirebase: (persistence: Persistence) => FirebaseClient,
): DeviceServices {
  return {
    firebase: connectFirebase(getReactNativePersistence(AsyncStorage)),
    storage: AsyncStorage,
    network: createNetworkStatus(),
    files: nativeFiles,
    DatePicker: NativeDatePicker,
    push: createPushService(),
    links: {
      getInitialUrl: getInitialURL,
      subscribe: (onUrl) => {
        const subscription = addEventListener('url', ({ url }) => onUrl(url));
        return () => subscription.remove();
      },
    },
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
    createUuid: randomUUID,
  };
}
