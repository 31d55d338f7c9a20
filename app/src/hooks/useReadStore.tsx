import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { fetchRead, listenToRead } from '../services/reads/firestoreReads';
import { ReadStore } from '../services/reads/ReadStore';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const ReadStoreContext = createContext<ReadStore | null>(null);

interface ReadStoreProviderProps {
  scope: string;
  children: ReactNode;
}

export function ReadStoreProvider({ scope, children }: ReadStoreProviderProps): ReactElement {
  const { firebase, network, readCache } = useServices();
  const store = useMemo(
    () =>
      new ReadStore({
        scope,
        cache: readCache,
        listen: (descriptor, observer) => listenToRead(firebase.firestore, descriptor, observer),
        fetch: (descriptor) => fetchRead(firebase.firestore, descriptor),
      }),
    [scope, readCache, firebase],
  );

  useEffect(() => network.subscribe((isOnline) => isOnline && store.refresh()), [network, store]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') store.refresh();
    });
    return () => subscription.remove();
  }, [store]);

  return <ReadStoreContext value={store}>{children}</ReadStoreContext>;
}

export function useReadStore(): ReadStore {
  return useRequiredContext(ReadStoreContext, 'ReadStoreContext');
}
