import { formatLeavePeriod } from '@sopan/domain/leave/periods';
import type { LeaveRequest } from '@sopan/domain/leave/types';
import { buildLinkPath } from '@sopan/domain/links';

import type { Writer } from '../database';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';

/** Tells the approver of a pending or cancelled request, and the applicant of a decision. */
export function announceLeave(
  writer: Writer,
  institutionId: string,
  request: LeaveRequest,
  createdAt: number,
): void {
  const { id, status, applicant, approver } = request;
  const period = formatLeavePeriod(request);
  const texts = {
    pending: { title: 'New leave request', body: `${applicant.name} asks for leave on ${period}.` },
    cancelled: {
      title: 'Leave cancelled',
      body: `${applicant.name} cancelled leave on ${period}.`,
    },
    approved: { title: 'Leave approved', body: `${approver.name} approved leave on ${period}.` },
    rejected: { title: 'Leave rejected', body: `${approver.name} rejected leave on ${period}.` },
  };
  const isDecision = status === 'approved' || status === 'rejected';
  const linkPath = buildLinkPath('LeaveDetail', { leaveRequestId: id });
  writeNotificationEvent(writer, institutionId, {
    ...texts[status],
    deduplicationKey: `leave-${id}-${status}`,
    kind: 'leave',
    moduleName: 'leave',
    recipients: [{ membershipId: isDecision ? applicant.id : approver.id, linkPath }],
    includesParents: isDecision,
    createdAt,
  });
}
