import { type Job, jobCollection } from '@sopan/domain/jobs/types';

import { describeDocument, type DocumentDescriptor } from './reads/descriptors';

export function describeJob(institutionId: string, jobId: string): DocumentDescriptor<Job> {
  return describeDocument(jobCollection.getDocumentPath(institutionId, jobId));
}
