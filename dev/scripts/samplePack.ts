import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { courseCollection, coursePlanCollection } from '@sopan/domain/courses/types';
import { membershipCollection } from '@sopan/domain/people/types';
import { getReference, requireDocument } from '@sopan/functions/database';
import { getFirestore } from 'firebase-admin/firestore';

import { ROOT_DIRECTORY, STATE_DIRECTORY } from '../directories';
import { ensureBackend } from '../emulators/backend';
import { dispatchCommandAs } from '../fixtures/dispatchCommandAs';
import { waitForJob } from '../fixtures/jobs';
import type { Member } from '../fixtures/members';
import { createDevDependencies } from '../functions/devDependencies';
import { runScript } from '../processes/runScript';
import { SEED_IDS } from '../seed/ids';
import { seedDatabase } from '../seed/seedDatabase';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'docs', 'sample-pack.pdf');
const LONG_TITLE = 'Database Applications and Information Systems Laboratory with Mini Project';

/** With the demo programme's 13 outcomes, these make the widest matrix that NBA's formats have. */
const ADDED_OUTCOMES = [
  { kind: 'po', code: 'PO12', statement: 'Innovation: turn an idea into a working product' },
  { kind: 'pso', code: 'PSO3', statement: 'Secure and operate data-intensive services' },
] as const;

const dependencies = createDevDependencies(STATE_DIRECTORY);

async function readMember(membershipId: string): Promise<Member> {
  const memberPath = membershipCollection.getDocumentPath(SEED_IDS.institution, membershipId);
  return (await requireDocument(getFirestore(), memberPath, 'person')) as Member;
}

/** Gives the sample a 15-column matrix and a title that wraps. */
async function extendProgramme(admin: Member): Promise<void> {
  const { institution: institutionId, programme: programmeId, labCourse: courseId } = SEED_IDS;
  const planPath = coursePlanCollection.getDocumentPath(institutionId, courseId);
  const { outcomes } = await requireDocument(getFirestore(), planPath, 'course');
  const coursePath = courseCollection.getDocumentPath(institutionId, courseId);
  await getReference(coursePath).update({ title: LONG_TITLE });
  for (const outcome of ADDED_OUTCOMES) {
    const input = { ...outcome, programmeId, outcomeId: null, target: 2 };
    const { outcomeId } = await dispatchCommandAs(
      dependencies,
      admin,
      'saveProgrammeOutcome',
      input,
    );
    const cells = outcomes
      .slice(1)
      .map(({ id }) => ({ coId: id, poId: outcomeId, strength: 2 as const }));
    await dispatchCommandAs(dependencies, admin, 'setMappingStrengths', { courseId, cells });
  }
}

runScript(async () => {
  await ensureBackend();
  if (!(await seedDatabase()).isComplete) return 1;
  const admin = await readMember(SEED_IDS.admin);
  const { batch } = await readMember(SEED_IDS.student);
  await extendProgramme(admin);

  const scope = { programmeId: SEED_IDS.programme, termId: null, batch };
  const { jobId } = await dispatchCommandAs(dependencies, admin, 'generatePack', scope);
  await waitForJob(SEED_IDS.institution, jobId);
  const linkInput = { packId: jobId, format: 'pdf' as const };
  const { url } = await dispatchCommandAs(dependencies, admin, 'getPackLink', linkInput);
  await writeFile(OUTPUT_PATH, Buffer.from(await (await fetch(url)).arrayBuffer()));
  console.log(`Wrote ${OUTPUT_PATH}`);
  return 0;
});
