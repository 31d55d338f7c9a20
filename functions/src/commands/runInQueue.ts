import { Mutex } from 'es-toolkit';

const mutexByKey = new Map<string, Mutex>();

/**
 * Runs this instance's tasks of one `key` one at a time. Transactions that write the same counter
 * would otherwise abort each other and back off for seconds. Correctness does not depend on it.
 */
export async function runInQueue<Result>(
  key: string,
  runTask: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexByKey.get(key) ?? new Mutex();
  mutexByKey.set(key, mutex);
  await mutex.acquire();
  try {
    return await runTask();
  } finally {
    mutex.release();
    if (!mutex.isLocked) mutexByKey.delete(key);
  }
}
