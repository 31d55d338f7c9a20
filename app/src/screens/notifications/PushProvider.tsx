import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useServices';
import { useSignOutStep } from '../../navigation/SignOutProvider';
import type { PushPermission } from '../../services/deviceServices';
import { registerDevice, unregisterDevice } from '../../services/pushRegistration';

/** `unavailable` means that push is allowed, but the phone or the build supplies no token. */
export type PushStatus = PushPermission | 'unavailable';

interface Push {
  /** Null until the phone has answered. */
  status: PushStatus | null;
  requestPermission: () => void;
}

const PushContext = createContext<Push | null>(null);

interface PushProviderProps {
  userId: string;
  children: ReactNode;
}

/** Keeps the phone's token with the signed-in user. It never asks for the permission by itself. */
export function PushProvider({ userId, children }: PushProviderProps): ReactElement {
  const services = useServices();
  const { push } = services;
  const [permission, setPermission] = useState<PushPermission | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    const readPermission = (): void =>
      void push.getPermission().then(setPermission, () => setPermission('denied'));
    readPermission();
    // The user may have changed it in the phone's settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [push]);

  useEffect(() => {
    if (permission === null) return;
    registerDevice(services, userId, permission === 'granted').then(
      () => setIsUnavailable(false),
      () => setIsUnavailable(true),
    );
  }, [services, userId, permission]);

  useSignOutStep({ beforeSignOut: () => unregisterDevice(services, userId) });

  const value: Push = {
    status: isUnavailable ? 'unavailable' : permission,
    requestPermission: () =>
      void push.requestPermission().then(setPermission, () => setIsUnavailable(true)),
  };
  return <PushContext value={value}>{children}</PushContext>;
}

export function usePush(): Push {
  return useRequiredContext(PushContext, 'PushContext');
}
