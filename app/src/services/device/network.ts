import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkStatus } from '../deviceServices';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability probe polls a Google address; the link state is enough here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isConnected));
  });
  // A change of network while the app is suspended may send no event.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe: (onChange) => {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}
