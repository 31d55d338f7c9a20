import type { ReactNode } from 'react';

import { JobProgress } from '../../../components/JobProgress';
import { useNow } from '../../../hooks/useNow';
import { useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeUnfinishedJobs } from '../../../services/setup';

const CLOCK_INTERVAL_MS = 60_000;
/** An import's stored file is deleted after seven days, so an older job cannot be resumed. */
const MAX_JOB_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export const JOB_TITLES = {
  recomputeTerms: 'Updating results',
  importCourses: 'Importing courses',
  rollOverCourses: 'Copying courses',
};

/** Lets an admin follow or resume a job after leaving the screen that started it. */
export function UnfinishedJobs(): ReactNode {
  const { institutionId } = useSession();
  const now = useNow(CLOCK_INTERVAL_MS);
  const jobs = useQuery(describeUnfinishedJobs(institutionId, Object.keys(JOB_TITLES)));
  return jobs.data
    ?.filter(({ createdAt }) => now - createdAt < MAX_JOB_AGE_MS)
    .map(({ id, kind }) => (
      <JobProgress key={id} jobId={id} title={JOB_TITLES[kind as keyof typeof JOB_TITLES]} />
    ));
}
