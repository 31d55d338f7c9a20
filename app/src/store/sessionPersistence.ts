import { pick } from 'es-toolkit';

import { subscribeToUser } from '../services/auth';
import type { DeviceServices, KeyValueStorage, Unsubscribe } from '../services/deviceServices';
import { restoreSession, setUser, type StoredSession } from './sessionSlice';
import type { AppStore } from './store';

const SESSION_KEY = 'sopan.session.v1';

async function loadSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  try {
    return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
  } catch (error) {
    console.warn(`key=${SESSION_KEY} could not be read`, error);
    return null;
  }
}

function saveSessionOnChange(store: AppStore, storage: KeyValueStorage): Unsubscribe {
  let savedSession = store.getState().session;
  return store.subscribe(() => {
    const { session } = store.getState();
    if (session === savedSession) return;
    savedSession = session;
    const fields = pick(session, ['user', 'activeMembership', 'selectedChildId', 'appearance']);
    storage
      .setItem(SESSION_KEY, JSON.stringify(fields))
      .catch((error: unknown) => console.warn(`key=${SESSION_KEY} could not be saved`, error));
  });
}

/**
 * Restores the stored session first: Firebase Auth reports its user only after a network request,
 * and a warm start must not wait for that.
 */
export function startSession(store: AppStore, { firebase, storage }: DeviceServices): Unsubscribe {
  let isStopped = false;
  let subscriptions: Unsubscribe[] = [];
  void loadSession(storage).then((storedSession) => {
    if (isStopped) return;
    store.dispatch(restoreSession(storedSession));
    subscriptions = [
      saveSessionOnChange(store, storage),
      subscribeToUser(firebase, (user) => store.dispatch(setUser(user))),
    ];
  });
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
