import { type ReactElement, useEffect, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { useReadStore } from './useReadStore';

/** Live reads need no reload, so the indicator only acknowledges the gesture. */
const INDICATOR_DURATION_MS = 700;

export function useRefreshControl(onRefresh?: () => void): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const readStore = useReadStore();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useEffect(() => {
    if (!isRefreshing) return;
    const timeout = setTimeout(() => setIsRefreshing(false), INDICATOR_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isRefreshing]);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary.text}
      colors={[colors.primary.text]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        readStore.refresh();
        onRefresh?.();
      }}
    />
  );
}
