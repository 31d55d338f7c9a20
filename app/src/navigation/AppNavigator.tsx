import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo, useState } from 'react';

import { useReadStore } from '../hooks/useReadStore';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useColors, useScheme } from '../theme/ThemeProvider';
import { useFeatureEntries, useFeatures } from './feature';
import { RoleTabs } from './RoleTabs';
import { ScreenBoundary } from './ScreenBoundary';
import type { RootStackParamList, RouteName } from './types';
import { usePendingLinkNavigation } from './usePendingLinkNavigation';

const RootStack = createNativeStackNavigator<RootStackParamList>();

const MAX_COUNT_AGE_MS = 30_000;

export type NavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

export function AppNavigator({ navigationRef }: { navigationRef?: NavigationRef }): ReactElement {
  const ownRef = useNavigationContainerRef<RootStackParamList>();
  const containerRef = navigationRef ?? ownRef;
  const [isReady, setIsReady] = useState(false);
  const features = useFeatures();
  const sessionTasks = useFeatureEntries((feature) => feature.sessionTasks);
  const readStore = useReadStore();
  const isMotionReduced = useReducedMotion();
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  usePendingLinkNavigation(containerRef, isReady);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={() => readStore.refresh(MAX_COUNT_AGE_MS)}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <RootStack.Screen name="Tabs" component={RoleTabs} />
        {features
          .flatMap((feature) => Object.entries(feature.screens ?? {}))
          .map(([routeName, screen]) => (
            <RootStack.Screen
              key={routeName}
              name={routeName as RouteName}
              component={screen.component as ComponentType}
              layout={({ children }) => (
                <ScreenBoundary audience={screen}>{children}</ScreenBoundary>
              )}
            />
          ))}
      </RootStack.Navigator>
      {sessionTasks.map((task) => (
        <task.component key={task.key} />
      ))}
    </NavigationContainer>
  );
}
