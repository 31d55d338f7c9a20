import { jobCollection } from '@sopan/domain/jobs/types';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { getReference, requireDocument } from '../database';

export async function resumeJob(
  { transaction, institution, actor, now }: CommandContext,
  { jobId }: { jobId: string },
): Promise<null> {
  const path = jobCollection.getDocumentPath(institution.id, jobId);
  const job = await requireDocument(transaction, path, 'task');
  if (actor.role !== 'admin' && job.createdBy !== actor.id) {
    throw createAccessError(`jobId=${jobId} was not created by membershipId=${actor.id}`);
  }
  if (job.status !== 'done') {
    transaction.update(getReference(path), {
      status: 'running',
      failureMessage: null,
      runCount: job.runCount + 1,
      updatedAt: now,
    });
  }
  return null;
}
