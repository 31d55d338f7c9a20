import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../services/deviceServices';
import { scheduleSync } from '../services/sync/scheduleSync';
import { SyncQueue } from '../services/sync/SyncQueue';
import { createSyncServer } from '../services/sync/syncServer';
import { countUnsyncedEdits } from '../store/syncQueueSelectors';
import type { SyncQueueState } from '../store/syncQueueSlice';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const SyncQueueContext = createContext<SyncQueue | null>(null);

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

interface SyncQueueProviderProps {
  userId: string;
  children: ReactNode;
}

/** Sits above the membership picker, so that edits keep syncing while another role is active. */
export function SyncQueueProvider({ userId, children }: SyncQueueProviderProps): ReactElement {
  const { firebase, storage, network, readCache } = useServices();
  const queue = useMemo(
    () =>
      new SyncQueue({
        userId,
        server: createSyncServer(firebase, userId),
        storage,
        freeStorage: () => readCache.clear(),
        getDeviceTime: Date.now,
      }),
    [userId, firebase, storage, readCache],
  );

  useEffect(() => {
    const stopSchedule = scheduleSync(queue, { network, subscribeToAppState });
    return () => {
      stopSchedule();
      queue.stop();
    };
  }, [queue, network]);

  return <SyncQueueContext value={queue}>{children}</SyncQueueContext>;
}

export function useSyncQueue(): SyncQueue {
  return useRequiredContext(SyncQueueContext, 'SyncQueueContext');
}

/** `select` must return a primitive or a part of the state, not a new object. */
export function useSyncState<Value>(select: (state: SyncQueueState) => Value): Value {
  const { store } = useSyncQueue();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export function useUnsyncedEditCount(): number {
  return useSyncState(countUnsyncedEdits);
}
