import { STATE_DIRECTORY } from '../directories';
import { startBackend } from '../emulators/backend';
import { runScript } from '../processes/runScript';

runScript(async () => {
  const { exitCode } = await startBackend({ watchesFunctions: true });
  console.log(`The emulators are ready (pid ${process.pid}). Logs: ${STATE_DIRECTORY}`);
  return exitCode;
});
