import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createInstitution } from '@sopan/functions/institution/createInstitution';
import { millisecondsInDay } from 'date-fns/constants';

import { STATE_DIRECTORY } from '../directories';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulators/addresses';
import { connectAdminApp } from '../emulators/adminApp';
import { dispatchCommandAs } from '../fixtures/dispatchCommandAs';
import { createDevDependencies } from '../functions/devDependencies';
import { UsageError } from '../processes/runScript';
import { waitUntil } from '../processes/waitUntil';
import { seedAccreditation } from './accreditation';
import { seedActions } from './actions';
import { seedCollege } from './core/college';
import { seedFeedback } from './feedback';
import { seedFees } from './fees';
import { getSeedEmail, SEED_IDS } from './ids';
import { seedLeave } from './leave';
import { seedNotices } from './notices';
import { seedPeople } from './people';
import { createRandom } from './random';
import { seedRanking } from './ranking';
import type { SeedContext, SeededCollege, SeedStep } from './types';

const RANDOM_SEED = 20_260_801;
const CLEAR_TIMEOUT_MS = 30_000;
const SEEDED_MARKER_PATH = path.join(STATE_DIRECTORY, 'seeded');

/** In the order in which they run. */
const STEPS: Record<string, SeedStep> = {
  fees: seedFees,
  leave: seedLeave,
  feedback: seedFeedback,
  notices: seedNotices,
  actions: seedActions,
  ranking: seedRanking,
  accreditation: seedAccreditation,
  people: seedPeople,
};

async function clearEmulators(): Promise<void> {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  for (const url of [
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/${projectPath}/databases/(default)/documents`,
    `http://${LOOPBACK_HOST}:${PORTS.auth}/${projectPath}/accounts`,
  ]) {
    // The Firestore emulator answers 500 while it still holds listeners of closed clients.
    const isCleared = async (): Promise<boolean> => (await fetch(url, { method: 'DELETE' })).ok;
    await waitUntil(isCleared, CLEAR_TIMEOUT_MS).catch(() => {
      throw new UsageError('The emulators could not be cleared. Restart them and try again.');
    });
  }
}

function createSeedContext(college: SeededCollege): SeedContext {
  const dependencies = createDevDependencies(STATE_DIRECTORY);
  return {
    college,
    dependencies,
    random: createRandom(RANDOM_SEED),
    runCommand: (member, commandName, input, { daysAgo } = { daysAgo: 0 }) => {
      const getNow = (): number => Date.now() - daysAgo * millisecondsInDay;
      return dispatchCommandAs({ ...dependencies, getNow }, member, commandName, input);
    },
  };
}

async function runTimedStep<Result>(name: string, runStep: () => Promise<Result>): Promise<Result> {
  const startTime = performance.now();
  const result = await runStep();
  console.log(`  ${name} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
  return result;
}

export function isDatabaseSeeded(): boolean {
  return existsSync(SEEDED_MARKER_PATH);
}

/** Replaces the emulators' data. A failed step is printed, and the later steps still run. */
export async function seedDatabase(): Promise<{ isComplete: boolean }> {
  console.log('Seeding…');
  connectAdminApp();
  rmSync(SEEDED_MARKER_PATH, { force: true });
  await clearEmulators();
  await createInstitution({
    id: SEED_IDS.emptyInstitution,
    name: 'Nilgiri College of Engineering',
    adminName: 'Dr. Anand Varghese',
    adminEmail: getSeedEmail('newadmin'),
    createdAt: Date.now(),
  });
  const college = await runTimedStep('college', () => seedCollege(createRandom(RANDOM_SEED)));

  let isComplete = true;
  for (const [name, seedStep] of Object.entries(STEPS)) {
    await runTimedStep(name, () => seedStep(createSeedContext(college))).catch((error: unknown) => {
      isComplete = false;
      console.error(`  ${name} failed:`, error);
    });
  }
  writeFileSync(SEEDED_MARKER_PATH, '');
  return { isComplete };
}
