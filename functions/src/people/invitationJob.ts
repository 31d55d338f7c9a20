import type { Membership } from '@sopan/domain/people/types';
import { chunk } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { buildInvitationMail } from '../access/invitationMail';
import { getMemberships } from '../access/queryMemberships';
import type { JobContext, JobDefinition } from '../jobs/defineJob';

const INVITATIONS_PER_STEP = 20;
/** SMTP servers limit the connections of one client. */
const MAX_CONCURRENT_MAIL_COUNT = 5;

interface InvitationJobInput {
  invitationStatus: 'pending' | 'failed';
  /** Null selects everyone whose invitation has that status. */
  membershipId: string | null;
}

async function deliverInvitation(
  { dependencies, institution }: JobContext,
  { id, name, email, role }: Membership,
): Promise<void> {
  if (email === null) return;
  let invitationStatus: Membership['invitationStatus'] = 'sent';
  try {
    await dependencies.mailer.sendMail(buildInvitationMail(institution, { name, email, role }));
  } catch (error) {
    logger.warn(`sendMail failed for the invitation of membershipId=${id}`, error);
    invitationStatus = 'failed';
  }
  const reference = getMemberships(institution.id).doc(id);
  await getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    // The member may have been removed or given another address while the mail was being sent.
    if (stored?.email !== email || stored.status === 'removed') return;
    transaction.update(reference, { invitationStatus });
  });
}

/** Mail is sent after the save has committed, so that SMTP can neither delay nor fail it. */
export const invitationJob: JobDefinition<InvitationJobInput, string, null> = {
  kind: 'sendInvitations',
  async runStep(context, { invitationStatus, membershipId }, lastId) {
    const { institution, job } = context;
    let query = getMemberships(institution.id).where('invitationStatus', '==', invitationStatus);
    if (membershipId !== null) query = query.where('id', '==', membershipId);
    const totalCount = job.totalCount || (await query.count().get()).data().count;
    if (lastId !== null) query = query.orderBy('__name__').startAfter(lastId);

    const { docs } = await query.limit(INVITATIONS_PER_STEP).get();
    for (const batch of chunk(docs, MAX_CONCURRENT_MAIL_COUNT)) {
      await Promise.all(batch.map((document) => deliverInvitation(context, document.data())));
    }
    const progress = { doneCount: job.doneCount + docs.length, totalCount };
    const nextCursor = docs[INVITATIONS_PER_STEP - 1]?.id;
    return nextCursor ? { ...progress, nextCursor } : { ...progress, result: null };
  },
};
