import { availableParallelism } from 'node:os';

import { checkBundles } from '../checks/checkBundles';
import { checkFunctionsBuild } from '../checks/checkFunctionsBuild';
import { checkIndexes } from '../checks/checkIndexes';
import { ensureBackend } from '../emulators/backend';
import { runNode } from '../processes/childProcesses';
import { runScript } from '../processes/runScript';

// Jest's default leaves one of two cores idle, though the tests mostly wait for the emulators.
// More than four workers would only queue behind the emulators.
const WORKER_COUNT = Math.min(availableParallelism(), 4);

function runJest(args: string[]): Promise<boolean> {
  return runNode([require.resolve('jest/bin/jest'), ...args]);
}

/** With arguments, only Jest runs, and it receives them. */
runScript(async () => {
  const jestArgs = process.argv.slice(2);
  await ensureBackend();
  if (jestArgs.length > 0) return (await runJest(jestArgs)) ? 0 : 1;

  const isPassedByCheck = {
    tests: await runJest([`--maxWorkers=${WORKER_COUNT}`, '--workerIdleMemoryLimit=2GB']),
    indexes: await checkIndexes(),
    'functions build': await checkFunctionsBuild(),
    bundles: await checkBundles(),
  };
  for (const [name, isPassed] of Object.entries(isPassedByCheck)) {
    console.log(`${isPassed ? 'PASS' : 'FAIL'} ${name}`);
  }
  return Object.values(isPassedByCheck).every(Boolean) ? 0 : 1;
});
