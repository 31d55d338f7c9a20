import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { App } from '@sopan/app/src/App';
import type { RootStackParamList } from '@sopan/app/src/navigation/types';
import type { DeviceServices, PushService } from '@sopan/app/src/services/deviceServices';
import type { FirebaseClient } from '@sopan/app/src/services/firebaseClient';
import { randomUUID } from 'expo-crypto';
import {
  browserLocalPersistence,
  type Persistence,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { type ComponentType, useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import type { PreviewControls } from './previewControls';

const PHONE_INSETS = { top: 44, bottom: 24, left: 0, right: 0 };
const MAX_PHONE_WIDTH = 430;

const browserPush: PushService = {
  getPermission: async () => 'undetermined',
  requestPermission: async () => 'denied',
  getDeviceToken: () => Promise.reject(new Error('The browser preview has no push token')),
  openSettings: async () => {},
  takeInitialTap: async () => null,
  subscribeToTaps: () => () => undefined,
};

function createEmitter<Value>(): {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
} {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The app at phone size in a browser, with stand-ins for what a browser lacks. */
export function createPreviewRoot(
  connectFirebase: (persistence: Persistence) => FirebaseClient,
): ComponentType {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const networkChanges = createEmitter<boolean>();
  const openedUrls = createEmitter<string>();
  const mountChanges = createEmitter<boolean>();
  const unmounts = createEmitter<void>();
  let isOnline = true;

  const services: DeviceServices = {
    firebase: connectFirebase(browserLocalPersistence),
    storage: AsyncStorage,
    network: { isOnline: () => isOnline, subscribe: networkChanges.subscribe },
    files: browserFiles,
    DatePicker: BrowserDatePicker,
    push: browserPush,
    links: { getInitialUrl: async () => null, subscribe: openedUrls.subscribe },
    playHaptic: () => undefined,
    createUuid: randomUUID,
  };

  const controls: PreviewControls = {
    signIn: async (token) => void (await signInWithCustomToken(services.firebase.auth, token)),
    resetApp: async () => {
      await new Promise<void>((resolve) => {
        const unsubscribe = unmounts.subscribe(() => resolve(unsubscribe()));
        mountChanges.emit(false);
      });
      await signOut(services.firebase.auth);
      await AsyncStorage.clear();
      mountChanges.emit(true);
    },
    isReady: () => navigationRef.isReady(),
    navigate: (routeName, params) =>
      navigationRef.dispatch(CommonActions.navigate(routeName, params)),
    setOnline: (isNowOnline) => {
      isOnline = isNowOnline;
      networkChanges.emit(isNowOnline);
    },
    openUrl: openedUrls.emit,
    // Chromium applies this property only while it emulates a phone.
    setTextScale: (textScale) =>
      document.body.style.setProperty('text-size-adjust', `${textScale * 100}%`),
  };
  window.addEventListener('online', () => controls.setOnline(true));
  window.addEventListener('offline', () => controls.setOnline(false));

  return function PreviewRoot() {
    const [isMounted, setIsMounted] = useState(true);
    useEffect(() => {
      window.sopanPreview = controls;
      return mountChanges.subscribe(setIsMounted);
    }, []);
    useEffect(() => {
      if (!isMounted) unmounts.emit();
    }, [isMounted]);
    return (
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <View
          style={{ flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, marginHorizontal: 'auto' }}
        >
          {isMounted && <App services={services} navigationRef={navigationRef} />}
        </View>
      </SafeAreaInsetsContext>
    );
  };
}
