import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { RefusalError } from '@sopan/domain/errors';
import { canCancelLeave } from '@sopan/domain/leave/periods';
import {
  leaveDetailCollection,
  type LeaveRequest,
  leaveRequestCollection,
  type LeaveStatus,
} from '@sopan/domain/leave/types';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { getReference, requireDocument } from '../database';
import { announceLeave } from './announceLeave';
import { syncCourseLeave } from './courseLeave';

async function requireOwnRequest(
  { transaction, institution, grant }: CommandContext,
  leaveRequestId: string,
  party: 'applicant' | 'approver',
): Promise<LeaveRequest> {
  const path = leaveRequestCollection.getDocumentPath(institution.id, leaveRequestId);
  const request = await requireDocument(transaction, path, 'leave request');
  if (!grant.membershipIds.includes(request[party].id)) {
    throw createAccessError(`caller is not the ${party} of leaveRequestId=${leaveRequestId}`);
  }
  return request;
}

function createClosedError({ id, status }: LeaveRequest): RefusalError {
  return new RefusalError('failed-precondition', `leaveRequestId=${id} has status=${status}`, {
    userMessage: `This request was already ${status}.`,
  });
}

/** Reads a pending request for its approver. */
export async function requireDecidableRequest(
  context: CommandContext,
  leaveRequestId: string,
): Promise<LeaveRequest> {
  const request = await requireOwnRequest(context, leaveRequestId, 'approver');
  // An e-mail correction can give one person both memberships after the request was made.
  if (context.grant.membershipIds.includes(request.applicant.id)) {
    throw new RefusalError('permission-denied', `caller applied for leaveRequestId=${request.id}`, {
      userMessage: "You can't decide your own leave.",
    });
  }
  if (request.status !== 'pending') throw createClosedError(request);
  return request;
}

async function closeRequest(
  { transaction, institution, now }: CommandContext,
  request: LeaveRequest,
  status: LeaveStatus,
): Promise<void> {
  const closedRequest = { ...request, status, closedAt: now };
  await syncCourseLeave(transaction, institution.id, closedRequest);
  const path = leaveRequestCollection.getDocumentPath(institution.id, request.id);
  transaction.set(getReference(path), closedRequest);
  announceLeave(transaction, institution.id, closedRequest, now);
}

export async function decideLeave(
  context: CommandContext,
  { leaveRequestId, decision, decisionNote }: CommandInput<'decideLeave'>,
): Promise<null> {
  await closeRequest(context, await requireDecidableRequest(context, leaveRequestId), decision);
  const detailPath = leaveDetailCollection.getDocumentPath(context.institution.id, leaveRequestId);
  context.transaction.update(getReference(detailPath), { decisionNote });
  return null;
}

export async function cancelLeave(
  context: CommandContext,
  { leaveRequestId }: CommandInput<'cancelLeave'>,
): Promise<null> {
  const request = await requireOwnRequest(context, leaveRequestId, 'applicant');
  if (request.status === 'rejected' || request.status === 'cancelled') {
    throw createClosedError(request);
  }
  if (!canCancelLeave(request, context.today)) {
    throw new RefusalError('failed-precondition', `fromDate=${request.fromDate} has passed`, {
      userMessage: "Approved leave that has already begun can't be cancelled.",
    });
  }
  await closeRequest(context, request, 'cancelled');
  return null;
}
