import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { readSettings } from './src/config/settings';
import { createNativeServices } from './src/services/device/nativeServices';
import { createFirebaseClient } from './src/services/firebaseClient';

const { firebase: options, functionsRegion } = readSettings(Constants.expoConfig?.extra);
const nativeServices = createNativeServices((persistence) =>
  createFirebaseClient({ options, functionsRegion, persistence }),
);

function Root(): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={nativeServices} />
    </SafeAreaProvider>
  );
}

void preventAutoHideAsync();
registerRootComponent(Root);
