import { getCalendarDate } from '@sopan/domain/dates';
import type { Institution } from '@sopan/domain/institution/types';
import {
  leaveDetailCollection,
  type LeaveRequest,
  leaveRequestCollection,
} from '@sopan/domain/leave/types';
import { toPersonReference } from '@sopan/domain/people/links';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { chunk } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, getReference, requireDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';
import { announceLeave } from './announceLeave';
import { findApprovers } from './approvers';

async function findPendingRequestIds(
  institutionId: string,
  party: 'applicant' | 'approver',
  memberships: Membership[],
): Promise<string[]> {
  const pendingRequests = getCollection(leaveRequestCollection.getPath(institutionId)).where(
    'status',
    '==',
    'pending',
  );
  const membershipIds = memberships.map(({ id }) => id);
  const snapshots = await Promise.all(
    chunk(membershipIds, MAX_IN_FILTER_SIZE).map((ids) =>
      pendingRequests.where(`${party}.id`, 'in', ids).select().get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ id }) => id));
}

function updateRequest(institution: Institution, requestId: string, now: number): Promise<void> {
  const path = leaveRequestCollection.getDocumentPath(institution.id, requestId);
  return getFirestore().runTransaction(async (transaction) => {
    const request = await requireDocument(transaction, path, 'leave request');
    if (request.status !== 'pending') return;
    const readMember = (id: string): Promise<Membership> =>
      requireDocument(
        transaction,
        membershipCollection.getDocumentPath(institution.id, id),
        'member',
      );
    const applicant = await readMember(request.applicant.id);
    const storedApprover = await readMember(request.approver.id);
    if (applicant.status === 'removed') {
      transaction.update(getReference(path), { status: 'cancelled', closedAt: now });
      return;
    }

    const today = getCalendarDate(now, institution.timeZone);
    const [successor] =
      storedApprover.status === 'removed' ? await findApprovers(applicant, today) : [];
    const nextRequest: LeaveRequest = {
      ...request,
      applicant: toPersonReference(applicant),
      rollNumber: applicant.rollNumber,
      approver: toPersonReference(successor ?? storedApprover),
    };
    transaction.set(getReference(path), nextRequest);
    if (!successor) return;
    const detailPath = leaveDetailCollection.getDocumentPath(institution.id, requestId);
    transaction.update(getReference(detailPath), { approverId: successor.id });
    announceLeave(transaction, institution.id, nextRequest, now);
  });
}

/** Cancels a removed applicant's pending requests, moves a removed approver's, and copies names. */
export async function updatePendingRequests(
  { getNow }: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  const applicants = memberships.filter(({ role }) => role === 'student' || role === 'faculty');
  const approvers = memberships.filter(({ role }) => role === 'faculty' || role === 'admin');
  const requestIds = new Set([
    ...(await findPendingRequestIds(institution.id, 'applicant', applicants)),
    ...(await findPendingRequestIds(institution.id, 'approver', approvers)),
  ]);
  for (const requestId of requestIds) await updateRequest(institution, requestId, getNow());
}
