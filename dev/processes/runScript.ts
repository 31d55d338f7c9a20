/** A problem that the developer can fix. It is printed as one line, without a stack. */
export class UsageError extends Error {}

type Cleanup = () => unknown;

const SIGNAL_EXIT_CODE = 130;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order when the script returns, throws or receives a signal. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

function failScript(error: unknown): void {
  if (isExiting) return;
  console.error(error instanceof UsageError ? error.message : error);
  void exitScript(1);
}

/** `main` resolves to the exit code. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(SIGNAL_EXIT_CODE));
  }
  process.on('uncaughtException', failScript);
  main().then(exitScript, failScript);
}
