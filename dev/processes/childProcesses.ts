import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '../directories';
import { registerCleanup } from './runScript';

const STOP_TIMEOUT_MS = 15_000;

export interface ProcessOptions extends Omit<SpawnOptions, 'env'> {
  /** Added to the current environment. */
  env?: Record<string, string>;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
  // The Firebase CLI shuts down cleanly on the first SIGINT, and exits at once on the second.
  const timer = setInterval(() => child.kill('SIGINT'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'exit');
  clearInterval(timer);
}

/** The process stops with the script. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  registerCleanup(() => stopProcess(child));
  return child;
}

export async function waitForExitCode(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Resolves to whether the process exited with 0. */
export async function runNode(args: string[], options?: ProcessOptions): Promise<boolean> {
  return (await waitForExitCode(startProcess(process.execPath, args, options))) === 0;
}
