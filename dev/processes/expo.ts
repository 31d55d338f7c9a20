import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../directories';
import { PORTS } from '../emulators/addresses';
import { type ProcessOptions, startProcess } from './childProcesses';

// Nothing here needs an Expo account or Expo's servers.
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** The settings that the dev entry reads. */
export function getDevAppEnvironment(emulatorHost: string): Record<string, string> {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
    EXPO_PUBLIC_AUTH_PORT: String(PORTS.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(PORTS.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(PORTS.functions),
  };
}

export function startExpo(
  workspace: 'app' | 'dev',
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: { ...OFFLINE_ENVIRONMENT, ...options.env },
  });
}
