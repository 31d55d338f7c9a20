import { EDIT_DELAY_MS, FIRST_RETRY_DELAY_MS, scheduleSync } from './scheduleSync';
import type { ServerClock } from './ServerClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns after the sync at start-up, which is not counted. */
async function startSchedule() {
  const sync = jest.fn(async () => true);
  const phone = { isOnline: true, onEdit: () => {}, onNetwork: () => {}, onAppState: () => {} };
  const captureListener = (name: 'onEdit' | 'onNetwork' | 'onAppState') => (listener: unknown) => {
    phone[name] = listener as () => void;
    return () => {};
  };
  const stop = scheduleSync(
    {
      sync,
      start: async () => {},
      subscribeToEdits: captureListener('onEdit'),
      clock: { invalidate: () => {} } as ServerClock,
    },
    {
      network: { isOnline: () => phone.isOnline, subscribe: captureListener('onNetwork') },
      subscribeToAppState: captureListener('onAppState'),
    },
  );
  await jest.advanceTimersByTimeAsync(1);
  expect(sync).toHaveBeenCalledTimes(1);
  sync.mockClear();
  return { sync, phone, stop };
}

test('syncs once, after a pause in typing', async () => {
  const { sync, phone } = await startSchedule();
  phone.onEdit();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS - 1);
  phone.onEdit();
  await jest.advanceTimersByTimeAsync(2 * EDIT_DELAY_MS);
  expect(sync).toHaveBeenCalledTimes(1);
});

test('waits while offline and syncs on reconnect', async () => {
  const { sync, phone } = await startSchedule();
  phone.isOnline = false;
  phone.onEdit();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  expect(sync).not.toHaveBeenCalled();
  phone.isOnline = true;
  phone.onNetwork();
  expect(sync).toHaveBeenCalledTimes(1);
});

test('syncs when the app returns to the foreground', async () => {
  const { sync, phone } = await startSchedule();
  phone.onAppState();
  expect(sync).toHaveBeenCalledTimes(1);
});

test('retries a failed sync with a doubling delay', async () => {
  const { sync, phone } = await startSchedule();
  sync.mockResolvedValue(false);
  phone.onAppState();
  await jest.advanceTimersByTimeAsync(6 * FIRST_RETRY_DELAY_MS);
  expect(sync).toHaveBeenCalledTimes(3);
});

test('does nothing once stopped', async () => {
  const { sync, phone, stop } = await startSchedule();
  phone.onEdit();
  stop();
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
  expect(sync).not.toHaveBeenCalled();
});
