import { networkInterfaces } from 'node:os';

import type { Mail } from '@sopan/functions/dependencies';

import { LOOPBACK_HOST, PORTS } from '../emulators/addresses';
import { startBackend } from '../emulators/backend';
import { findSignInCode } from '../emulators/mailSink';
import { waitForExitCode } from '../processes/childProcesses';
import { getDevAppEnvironment, startExpo } from '../processes/expo';
import { parseOptions } from '../processes/parseOptions';
import { requireFreePorts } from '../processes/prerequisites';
import { runScript, UsageError } from '../processes/runScript';
import { waitUntil } from '../processes/waitUntil';
import { getSeedEmail, LOGIN_DESCRIPTIONS } from '../seed/ids';
import { seedDatabase } from '../seed/seedDatabase';

const METRO_TIMEOUT_MS = 180_000;

async function isMetroRunning(): Promise<boolean> {
  return (await fetch(`http://localhost:${PORTS.metro}/status`)).ok;
}

function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new UsageError('--lan needs a network connection, and there is none.');
  return lanInterface.address;
}

function printMail(mail: Mail): void {
  const code = findSignInCode(mail);
  console.log(
    code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`,
  );
}

function printInstructions(lanHost: string | undefined): void {
  console.log('\nSign in with one of these. The code appears here; no e-mail is sent.');
  for (const [login, description] of Object.entries(LOGIN_DESCRIPTIONS)) {
    console.log(`  ${getSeedEmail(login).padEnd(24)}${description}`);
  }
  console.log(`\nBrowser preview: http://localhost:${PORTS.metro}`);
  console.log(
    lanHost
      ? `Phone: open exp://${lanHost}:${PORTS.metro} in Expo Go. Anyone on this network can reach the test data.`
      : 'Phone: run "npm run dev -- --lan", then open the link in Expo Go on the same network.',
  );
  console.log('Ctrl-C stops everything.\n');
}

runScript(async () => {
  const { values } = parseOptions({ options: { lan: { type: 'boolean' } } });
  const lanHost = values.lan ? findLanHost() : undefined;
  await requireFreePorts(['metro']);
  const backend = await startBackend({ lanHost, watchesFunctions: true, onMail: printMail });
  await seedDatabase();

  const metro = startExpo(
    'dev',
    ['start', `--port=${PORTS.metro}`, lanHost ? '--lan' : '--localhost'],
    {
      env: {
        ...getDevAppEnvironment(lanHost ?? LOOPBACK_HOST),
        ...(lanHost && { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost }),
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
      },
    },
  );
  const exitCode = Promise.race([waitForExitCode(metro), backend.exitCode]);
  const metroStart = waitUntil(isMetroRunning, METRO_TIMEOUT_MS);
  await Promise.race([exitCode, metroStart.then(() => printInstructions(lanHost))]);
  return exitCode;
});
