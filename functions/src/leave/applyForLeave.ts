import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { RefusalError } from '@sopan/domain/errors';
import { findOverlappingRequest, formatLeavePeriod } from '@sopan/domain/leave/periods';
import {
  leaveDetailCollection,
  type LeavePeriod,
  type LeaveRequest,
  leaveRequestCollection,
} from '@sopan/domain/leave/types';
import { toPersonReference } from '@sopan/domain/people/links';
import { membershipCollection, type PersonReference } from '@sopan/domain/people/types';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference, readDocument } from '../database';
import { announceLeave } from './announceLeave';
import { findApprovers } from './approvers';

async function assertNoOverlap(
  { transaction, institution, actor }: CommandContext,
  period: LeavePeriod,
): Promise<void> {
  const { docs } = await transaction.get(
    getCollection(leaveRequestCollection.getPath(institution.id))
      .where('applicant.id', '==', actor.id)
      .where('toDate', '>=', period.fromDate),
  );
  const overlap = findOverlappingRequest(
    docs.map((document) => document.data()),
    period,
  );
  if (!overlap) return;
  throw new RefusalError('failed-precondition', `period overlaps leaveRequestId=${overlap.id}`, {
    userMessage: `These dates overlap your ${overlap.status} leave on ${formatLeavePeriod(overlap)}.`,
    fieldName: 'toDate',
  });
}

async function requireApprover(
  { transaction, institution, actor, today }: CommandContext,
  approverId: string,
): Promise<PersonReference> {
  // Read in the transaction, so that a concurrent removal finds the request and moves it.
  const path = membershipCollection.getDocumentPath(institution.id, approverId);
  const approver = await readDocument(transaction, path);
  const candidates = await findApprovers(actor, today);
  if (approver && candidates.some(({ id }) => id === approverId))
    return toPersonReference(approver);
  throw new RefusalError('invalid-argument', `approverId=${approverId} may not approve`, {
    userMessage: "This person can't approve your leave. Choose someone else.",
    fieldName: 'approverId',
  });
}

export async function applyForLeave(
  context: CommandContext,
  { type, fromDate, toDate, reason, approverId }: CommandInput<'applyForLeave'>,
): Promise<{ leaveRequestId: string }> {
  const { transaction, institution, actor, now } = context;
  const approver = await requireApprover(context, approverId);
  await assertNoOverlap(context, { fromDate, toDate });

  const id = createId();
  const request: LeaveRequest = {
    id,
    applicant: toPersonReference(actor),
    applicantRole: actor.role === 'student' ? 'student' : 'faculty',
    rollNumber: actor.rollNumber,
    approver,
    type,
    fromDate,
    toDate,
    status: 'pending',
    createdAt: now,
    closedAt: null,
  };
  transaction.create(
    getReference(leaveRequestCollection.getDocumentPath(institution.id, id)),
    request,
  );
  transaction.create(getReference(leaveDetailCollection.getDocumentPath(institution.id, id)), {
    id,
    applicantId: actor.id,
    approverId,
    reason,
    decisionNote: '',
  });
  announceLeave(transaction, institution.id, request, now);
  return { leaveRequestId: id };
}
