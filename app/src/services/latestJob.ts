import { type Job, jobCollection } from '@sopan/domain/jobs/types';

import { describeQuery, type QueryDescriptor } from './reads/descriptors';

/** For admins, so that a screen finds its job again after it was left. */
export function describeLatestJob<Result>(
  institutionId: string,
  kind: string,
): QueryDescriptor<Job<Result>> {
  return describeQuery(jobCollection.getPath(institutionId), {
    where: [['kind', '==', kind]],
    orderBy: [['createdAt', 'desc']],
    limit: 1,
  }) as QueryDescriptor<Job<Result>>;
}
