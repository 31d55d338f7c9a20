import { ensureBackend } from '../emulators/backend';
import { startProcess, waitForExitCode } from '../processes/childProcesses';
import { runScript } from '../processes/runScript';

runScript(async () => {
  await ensureBackend();
  const jestArgs = [require.resolve('jest/bin/jest'), ...process.argv.slice(2)];
  return waitForExitCode(startProcess(process.execPath, jestArgs));
});
