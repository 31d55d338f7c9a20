import type { Job } from '@sopan/domain/jobs/types';

import { describeJob } from '../services/jobs';
import type { ReadResult } from './readResult';
import { useDocument } from './useRead';
import { useSession } from './useSession';

export function useJob<Result = unknown>(jobId: string | null): ReadResult<Job<Result>> {
  const { institutionId } = useSession();
  const result = useDocument(jobId === null ? null : describeJob(institutionId, jobId));
  return result as ReadResult<Job<Result>>;
}
