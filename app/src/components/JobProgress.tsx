import type { Job } from '@sopan/domain/jobs/types';
import { getPercentage } from '@sopan/domain/numbers';
import type { ReactElement } from 'react';

import { useCommand } from '../hooks/useCommand';
import { useJob } from '../hooks/useJob';
import { useNow } from '../hooks/useNow';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';
import { Loaded } from './ReadStates';
import { Spinner } from './Spinner';

const STALL_TIMEOUT_MS = 90_000;
const CLOCK_INTERVAL_MS = 10_000;

interface JobProgressProps {
  jobId: string;
  /** "Importing people". */
  title: string;
  doneTitle?: string;
}

function JobCard({
  job,
  title,
  doneTitle,
}: Omit<JobProgressProps, 'jobId'> & { job: Job }): ReactElement {
  const resumeJob = useCommand('resumeJob');
  const now = useNow(CLOCK_INTERVAL_MS);
  if (job.status === 'done') {
    return (
      <Card>
        <ListRow icon="checkmark" tone="success" title={doneTitle ?? title} subtitle="Finished" />
      </Card>
    );
  }
  const hasFailed = job.status === 'failed';
  const hasStopped = hasFailed || now - job.updatedAt > STALL_TIMEOUT_MS;
  return (
    <Card>
      <ListRow
        icon={hasStopped ? 'pause' : 'sync'}
        tone={hasStopped ? 'warning' : 'primary'}
        title={title}
        subtitle={job.totalCount > 0 ? `${job.doneCount} of ${job.totalCount}` : 'Starting'}
        trailing={!hasStopped && <Spinner />}
      />
      <ProgressBar
        valuePct={getPercentage(job.doneCount, job.totalCount)}
        accessibilityLabel={title}
      />
      {hasStopped && (
        <>
          <Banner
            tone={hasFailed ? 'danger' : 'warning'}
            message={job.failureMessage ?? 'This has paused. What is done so far is kept.'}
          />
          <Button
            label="Resume"
            variant="tinted"
            icon="play"
            isLoading={resumeJob.isPending}
            onPress={() => void resumeJob.execute({ jobId: job.id })}
          />
        </>
      )}
    </Card>
  );
}

export function JobProgress({ jobId, ...titles }: JobProgressProps): ReactElement {
  return (
    <Loaded result={useJob(jobId)} isCompact>
      {(job) => <JobCard job={job} {...titles} />}
    </Loaded>
  );
}
