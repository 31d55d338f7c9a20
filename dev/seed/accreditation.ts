import { SURVEY_KINDS } from '@sopan/domain/accreditation/types';

import { waitForJob } from '../fixtures/jobs';
import { SEED_IDS } from './ids';
import type { SeedStep } from './types';

export const seedAccreditation: SeedStep = async ({ college, runCommand }) => {
  const { admin, student, currentTerm, pastTerm, programmes, institution } = college;
  const programmeId = SEED_IDS.programme;
  const outcomes = programmes.find(({ id }) => id === programmeId)?.outcomes ?? [];
  for (const kind of SURVEY_KINDS) {
    const isExit = kind === 'exit';
    const ratedOutcomes = outcomes.filter((outcome) => isExit || outcome.kind === 'po');
    const averages = ratedOutcomes.map(({ id }, index) => [
      id,
      ((isExit ? 38 : 35) + ((index * 3) % 7)) / 10,
    ]);
    await runCommand(admin, 'saveSurvey', {
      surveyId: null,
      programmeId,
      kind,
      termId: currentTerm.id,
      batch: student.batch,
      responseCount: isExit ? 104 : 18,
      maxRating: 5,
      averageByPoId: Object.fromEntries(averages),
    });
  }
  const scope = { programmeId, termId: pastTerm.id, batch: null };
  const { jobId } = await runCommand(admin, 'generatePack', scope, { daysAgo: 200 });
  await waitForJob(institution.id, jobId);
};
