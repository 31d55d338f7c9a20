import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/**
 * Calls `probe` until it neither throws nor returns false or null, and returns its value. A probe
 * that returns nothing, such as a block of assertions, succeeds as soon as it stops throwing.
 */
export async function waitUntil<Value>(
  probe: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Exclude<Value, false | null>> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      const value = await probe();
      if (value !== false && value !== null) return value as Exclude<Value, false | null>;
      throw new Error(`probe still returned ${value} after timeoutMs=${timeoutMs}`);
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
