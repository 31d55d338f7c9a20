import type { PersonReference } from '@sopan/domain/people/types';

export type LeaveRoutes = {
  /** Without `applicant`, the user's own leave or that of a parent's selected child. */
  LeaveRequests: { applicant: PersonReference } | undefined;
  LeaveForm: undefined;
  LeaveInbox: undefined;
  LeaveDetail: { leaveRequestId: string };
};
