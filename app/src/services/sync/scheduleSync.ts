import type { NetworkStatus, Unsubscribe } from '../deviceServices';
import type { SyncQueue } from './SyncQueue';

/** A pause in typing. It keeps the "1" of "15" off the server, and a whole row in one commit. */
export const EDIT_DELAY_MS = 1_500;
export const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface SyncTriggers {
  network: NetworkStatus;
  /** Reports each move of the app to the foreground or the background. */
  subscribeToAppState: (onChange: () => void) => Unsubscribe;
}

/** Starts the queue. Syncs at once, after edits and failures, and on network and app state changes. */
export function scheduleSync(
  queue: Pick<SyncQueue, 'start' | 'sync' | 'subscribeToEdits' | 'clock'>,
  { network, subscribeToAppState }: SyncTriggers,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isActive = true;

  function syncAfter(delayMs: number): void {
    clearTimeout(timeout);
    if (isActive) timeout = setTimeout(syncIfOnline, delayMs);
  }

  async function syncIfOnline(): Promise<void> {
    if (!network.isOnline()) return;
    if (await queue.sync()) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else {
      syncAfter(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  function syncWithNewClockSample(): void {
    queue.clock.invalidate();
    void syncIfOnline();
  }

  const subscriptions = [
    queue.subscribeToEdits(() => syncAfter(EDIT_DELAY_MS)),
    network.subscribe(syncWithNewClockSample),
    subscribeToAppState(syncWithNewClockSample),
  ];
  void queue.start().then(() => syncAfter(0));
  return () => {
    isActive = false;
    clearTimeout(timeout);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
