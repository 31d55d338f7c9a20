import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Mail } from '@sopan/functions/dependencies';

import { STATE_DIRECTORY } from '../directories';
import { createFileServer } from '../functions/directoryFileStore';
import { isPortInUse, requireFreePorts, requireProgram } from '../processes/prerequisites';
import { registerCleanup, UsageError } from '../processes/runScript';
import { LOOPBACK_HOST, type PortName, PORTS } from './addresses';
import { startFirebaseEmulators, waitForCurrentFunctions } from './firebaseEmulators';
import { createMailSink, recordMail } from './mailSink';

const READY_MARKER_PATH = path.join(STATE_DIRECTORY, 'ready');

interface BackendOptions {
  /** This computer's address on the local network. Without it, everything binds to loopback. */
  lanHost?: string;
  watchesFunctions?: boolean;
  functionsEntryPath?: string;
  onMail?: (mail: Mail) => void;
}

/**
 * Starts the Firebase emulators, the SMTP sink and the file server, which all stop with the script.
 * `exitCode` resolves if the emulators stop by themselves.
 */
export async function startBackend({
  lanHost,
  watchesFunctions = false,
  functionsEntryPath,
  onMail,
}: BackendOptions = {}): Promise<{ exitCode: Promise<number> }> {
  requireProgram('firebase', 'Install the Firebase CLI: npm install --global firebase-tools');
  requireProgram('java', 'The Firestore emulator needs Java 17 or later.');
  await requireFreePorts((Object.keys(PORTS) as PortName[]).filter((name) => name !== 'metro'));

  rmSync(STATE_DIRECTORY, { recursive: true, force: true });
  mkdirSync(STATE_DIRECTORY, { recursive: true });

  const listenHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
  const mailSink = createMailSink((mail) => {
    recordMail(mail);
    onMail?.(mail);
  });
  mailSink.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  await once(mailSink.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  await once(createFileServer(STATE_DIRECTORY).listen(PORTS.files, listenHost), 'listening');

  console.log('Starting the Firebase emulators…');
  const linkHost = lanHost ?? LOOPBACK_HOST;
  const emulators = await startFirebaseEmulators({
    listenHost,
    linkHost,
    watchesFunctions,
    functionsEntryPath,
  });
  writeFileSync(READY_MARKER_PATH, '');
  registerCleanup(() => rmSync(READY_MARKER_PATH, { force: true }));
  return emulators;
}

async function isBackendRunning(): Promise<boolean> {
  return existsSync(READY_MARKER_PATH) && isPortInUse(PORTS.hub);
}

/** Waits until the running backend serves the current functions. */
export async function requireRunningBackend(): Promise<void> {
  if (!(await isBackendRunning())) {
    throw new UsageError('Start the emulators first, with "npm run dev" or "npm run emulators".');
  }
  await waitForCurrentFunctions();
}

/** Uses this checkout's running backend, or else starts one that stops with the script. */
export async function ensureBackend(): Promise<void> {
  await ((await isBackendRunning()) ? requireRunningBackend() : startBackend());
}
