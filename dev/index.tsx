import '@expo/metro-runtime';

import { App } from '@sopan/app/src/App';
import { createNativeServices } from '@sopan/app/src/services/device/nativeServices';
import type { FirebaseClient } from '@sopan/app/src/services/firebaseClient';
import { registerRootComponent } from 'expo';
import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createEmulatorClient } from './emulators/emulatorClient';
import { createPreviewRoot } from './preview/previewRoot';

function connectToEmulators(persistence: Persistence): FirebaseClient {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  if (!host) throw new Error('EXPO_PUBLIC_EMULATOR_HOST is not set; start with `npm run dev`');
  return createEmulatorClient({
    host,
    authPort: Number(process.env.EXPO_PUBLIC_AUTH_PORT),
    firestorePort: Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT),
    functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT),
    persistence,
  });
}

function createPhoneRoot(): ComponentType {
  const services = createNativeServices(connectToEmulators);
  return function PhoneRoot() {
    return (
      <SafeAreaProvider>
        <App services={services} />
      </SafeAreaProvider>
    );
  };
}

registerRootComponent(
  Platform.OS === 'web' ? createPreviewRoot(connectToEmulators) : createPhoneRoot(),
);
