import type { ChildProcess } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';

import { build, type BuildOptions, context } from 'esbuild';

import devConfig from '../../firebase.dev.json';
import { getBundleOptions } from '../../functions/scripts/bundle';
import { ROOT_DIRECTORY, STATE_DIRECTORY } from '../directories';
import { startProcess, waitForExitCode } from '../processes/childProcesses';
import { registerCleanup, UsageError } from '../processes/runScript';
import { waitUntil } from '../processes/waitUntil';
import { LOOPBACK_HOST, PORT_OFFSET, PORTS, PROJECT_ID } from './addresses';

// The Functions emulator starts a process of about 130 MB for each concurrent invocation.
const MAX_CONCURRENT_INVOCATION_COUNT = '4';

const LOG_PATH = path.join(STATE_DIRECTORY, 'emulators.log');
const RELOAD_MARKER_PATH = path.join(STATE_DIRECTORY, 'reloading');

export interface FirebaseEmulatorOptions {
  listenHost: string;
  linkHost: string;
  watchesFunctions: boolean;
  /** From the repository's root. */
  functionsEntryPath?: string;
}

function getDevBundleOptions(entryPath = 'dev/functions/index.ts'): BuildOptions {
  return {
    ...getBundleOptions(
      path.join(ROOT_DIRECTORY, entryPath),
      path.join(ROOT_DIRECTORY, devConfig.functions.source),
    ),
    absWorkingDir: ROOT_DIRECTORY,
  };
}

function throwBuildError(): never {
  throw new UsageError('The functions did not build; see the errors above.');
}

/** The running emulator loads a source change some seconds after it is saved. */
export async function waitForCurrentFunctions(): Promise<void> {
  const { outputFiles } = await build({
    ...getDevBundleOptions(),
    plugins: [],
    write: false,
  }).catch(throwBuildError);
  const isLoaded = (): boolean =>
    outputFiles.every((file) => readFileSync(file.path).equals(file.contents)) &&
    !existsSync(RELOAD_MARKER_PATH);
  await waitUntil(isLoaded).catch(() => {
    throw new UsageError(`The running emulators did not reload the functions. See ${LOG_PATH}`);
  });
}

async function buildFunctions({
  watchesFunctions,
  functionsEntryPath,
}: FirebaseEmulatorOptions): Promise<void> {
  const options = getDevBundleOptions(functionsEntryPath);
  options.plugins?.push({
    name: 'mark-reload',
    setup: ({ onStart }) => onStart(() => writeFileSync(RELOAD_MARKER_PATH, '')),
  });
  const buildContext = await context(options);
  registerCleanup(() => buildContext.dispose());
  await buildContext.rebuild().catch(throwBuildError);
  if (watchesFunctions) await buildContext.watch();
}

/** The CLI takes ports only from a config file, and resolves paths from that file's directory. */
function writeConfig(listenHost: string): string {
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.dev.${PORT_OFFSET}.json`);
  const emulators = {
    ...devConfig.emulators,
    auth: { host: listenHost, port: PORTS.auth },
    firestore: { host: listenHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
    functions: { host: listenHost, port: PORTS.functions },
    hub: { host: LOOPBACK_HOST, port: PORTS.hub },
    logging: { host: LOOPBACK_HOST, port: PORTS.logging },
    eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
    tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
  };
  writeFileSync(configPath, JSON.stringify({ ...devConfig, emulators }));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

/** The CLI keeps its hub locator in the temporary directory, under the project id alone. */
function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sopan-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * The CLI's own shutdown waits for every queued trigger, and when forced it leaves Firestore
 * running. The data is discarded anyway, so the CLI's process group and Firestore are killed.
 */
async function registerEmulatorKill(cli: ChildProcess): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  registerCleanup(async () => {
    if (cli.pid === undefined || cli.exitCode !== null) return;
    process.kill(firestore.pid, 'SIGKILL');
    process.kill(-cli.pid, 'SIGKILL');
    await waitForExitCode(cli);
  });
}

/** Resolves when the emulators are ready. `exitCode` resolves if they stop by themselves. */
export async function startFirebaseEmulators(
  options: FirebaseEmulatorOptions,
): Promise<{ exitCode: Promise<number> }> {
  await buildFunctions(options);
  const configPath = writeConfig(options.listenHost);
  const child = startProcess(
    'firebase',
    ['emulators:start', '--only=auth,firestore,functions', '-P', PROJECT_ID, '-c', configPath],
    {
      cwd: STATE_DIRECTORY,
      stdio: ['ignore', 'pipe', 'pipe'],
      // Its own process group keeps Ctrl-C from arriving twice, which the CLI treats as a kill.
      detached: true,
      env: {
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: MAX_CONCURRENT_INVOCATION_COUNT,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        SOPAN_LINK_HOST: options.linkHost,
        SOPAN_STATE_DIRECTORY: STATE_DIRECTORY,
        TMPDIR: createTemporaryDirectory(),
      },
    },
  );
  const exitCode = waitForExitCode(child);

  await new Promise<void>((resolve, reject) => {
    const fail = (): void => reject(new UsageError(`The emulators did not start. See ${LOG_PATH}`));
    const handleLine = (coloredLine: string): void => {
      const line = stripVTControlCharacters(coloredLine);
      writeFileSync(LOG_PATH, `${line}\n`, { flag: 'a' });
      if (/^(Error:|⬢ +(functions|firestore))|"severity":"ERROR"| ERROR /.test(line))
        console.error(line);
      if (line.includes('Loaded functions definitions'))
        rmSync(RELOAD_MARKER_PATH, { force: true });
      if (line.includes('Failed to load function definition')) fail();
      if (line.includes('All emulators ready')) resolve();
    };
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input: input as Readable }).on('line', handleLine);
    }
    void exitCode.then(fail);
  });
  rmSync(RELOAD_MARKER_PATH, { force: true });
  await registerEmulatorKill(child);
  return { exitCode };
}
