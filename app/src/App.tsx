import { GluestackUIProvider } from '@gluestack-ui/themed';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayProvider } from './components/OverlayProvider';
import { ReducedMotionContext, useReducedMotionSetting } from './hooks/useReducedMotion';
import { ServicesContext, useServices } from './hooks/useServices';
import type { NavigationRef } from './navigation/AppNavigator';
import { FeaturesContext } from './navigation/feature';
import { features } from './navigation/features';
import { LinkProvider } from './navigation/LinkProvider';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { followNetworkStatus } from './services/connection';
import type { DeviceServices } from './services/deviceServices';
import { ReadCache } from './services/reads/ReadCache';
import { startSession } from './store/sessionPersistence';
import { createAppStore, useAppSelector } from './store/store';
import { fontAssets } from './theme/fonts';
import { gluestackConfig } from './theme/gluestackConfig';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: DeviceServices;
  /** Lets the caller navigate from outside the component tree. */
  navigationRef?: NavigationRef;
}

/** An effect, because a listener could still write to the cache until its screen has unmounted. */
function useClearCacheAfterSignOut(userId: string | undefined): void {
  const { readCache } = useServices();
  const previousUserId = useRef(userId);
  useEffect(() => {
    if (previousUserId.current && previousUserId.current !== userId) void readCache.clear();
    previousUserId.current = userId;
  }, [userId, readCache]);
}

function ThemedApp({ navigationRef }: Pick<AppProps, 'navigationRef'>): ReactElement | null {
  const { isRestored, user, appearance } = useAppSelector((state) => state.session);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useReducedMotionSetting();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useClearCacheAfterSignOut(user?.id);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GluestackUIProvider config={gluestackConfig} colorMode={scheme}>
      <ThemeProvider scheme={scheme} brandColor={null}>
        <ReducedMotionContext value={isMotionReduced}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {isReady && (
            <ErrorBoundary>
              <OverlayProvider>
                {user ? (
                  <SignedInRoot key={user.id} user={user} navigationRef={navigationRef} />
                ) : (
                  <SignInScreen />
                )}
              </OverlayProvider>
            </ErrorBoundary>
          )}
        </ReducedMotionContext>
      </ThemeProvider>
    </GluestackUIProvider>
  );
}

/** Needs a `SafeAreaProvider` above it. */
export function App({ services: deviceServices, navigationRef }: AppProps): ReactElement {
  const [store] = useState(createAppStore);
  const [services] = useState(() => ({
    ...deviceServices,
    readCache: new ReadCache(deviceServices.storage),
  }));
  useEffect(() => followNetworkStatus(services), [services]);
  useEffect(() => startSession(store, services), [store, services]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <FeaturesContext value={features}>
          <LinkProvider>
            <ThemedApp navigationRef={navigationRef} />
          </LinkProvider>
        </FeaturesContext>
      </StoreProvider>
    </ServicesContext>
  );
}
