import type { Dependencies } from '@sopan/functions/dependencies';
import { noop } from 'es-toolkit';
import { getFirestore, WriteBatch } from 'firebase-admin/firestore';

import { createTestDependencies } from '../../../support/dependencies';
import { readSnapshot, restoreSnapshot } from './isolatedDatabase';

type RunFunction = (dependencies: Dependencies) => Promise<void>;

/**
 * Lets `effectCount` transactions, commits and file writes through and rejects all later ones,
 * which leaves what a process that died at that point leaves. Returns whether it got that far.
 */
async function runUntilCrash(effectCount: number, runFunction: RunFunction): Promise<boolean> {
  const effects: Promise<unknown>[] = [];
  let hasCrashed = false;
  function guardEffect<Args extends unknown[], Result>(
    runEffect: (...args: Args) => Promise<Result>,
  ) {
    return function (this: unknown, ...args: Args): Promise<Result> {
      hasCrashed ||= effects.length === effectCount;
      if (hasCrashed) return Promise.reject(new Error(`crashed after effectCount=${effectCount}`));
      const effect = runEffect.apply(this, args);
      effects.push(effect);
      return effect;
    };
  }

  const database = getFirestore();
  const { fileStore } = createTestDependencies();
  const runTransaction = guardEffect(database.runTransaction);
  const commit = guardEffect(WriteBatch.prototype.commit);
  const spies = [
    jest.spyOn(database, 'runTransaction').mockImplementation(runTransaction),
    jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(commit),
  ];
  const writeFile = guardEffect(fileStore.writeFile);
  const run = runFunction(createTestDependencies({ fileStore: { ...fileStore, writeFile } }));
  await run.catch(noop);
  await Promise.allSettled(effects);
  for (const spy of spies) spy.mockRestore();
  if (!hasCrashed) await run;
  return hasCrashed;
}

/**
 * Stops `runFunction` before each of its effects in turn, runs it again as the trigger's retry
 * does, and calls `checkState`. Returns the number of crashes.
 */
export async function crashAtEveryEffect(
  runFunction: RunFunction,
  checkState: () => Promise<void>,
): Promise<number> {
  const snapshot = await readSnapshot();
  for (let effectCount = 0; ; effectCount += 1) {
    const hasCrashed = await runUntilCrash(effectCount, runFunction);
    await runFunction(createTestDependencies());
    await checkState();
    if (!hasCrashed) return effectCount;
    await restoreSnapshot(snapshot);
  }
}
