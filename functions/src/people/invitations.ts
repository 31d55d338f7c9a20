import { RefusalError } from '@sopan/domain/errors';
import type { JobReference } from '@sopan/domain/jobs/types';
import { membershipCollection } from '@sopan/domain/people/types';

import type { CommandContext } from '../commands/types';
import { getReference, requireDocument } from '../database';
import { startJob } from '../jobs/defineJob';
import { invitationJob } from './invitationJob';

export async function sendInvitation(
  context: CommandContext,
  { membershipId }: { membershipId: string },
): Promise<null> {
  const path = membershipCollection.getDocumentPath(context.institution.id, membershipId);
  const { email, status } = await requireDocument(context.transaction, path, 'person');
  if (email === null || status === 'removed') {
    throw new RefusalError('failed-precondition', `membershipId=${membershipId} has no recipient`, {
      userMessage: email === null ? 'Add an e-mail address first.' : 'Restore this person first.',
    });
  }
  context.transaction.update(getReference(path), { invitationStatus: 'pending' });
  startJob(context, invitationJob, { invitationStatus: 'pending', membershipId });
  return null;
}

export async function resendFailedInvitations(context: CommandContext): Promise<JobReference> {
  return startJob(context, invitationJob, { invitationStatus: 'failed', membershipId: null });
}
