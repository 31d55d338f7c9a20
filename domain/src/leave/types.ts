import type { CalendarDate } from '../dates';
import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';

export const LEAVE_TYPES = ['casual', 'medical', 'duty', 'other'] as const;

export type LeaveType = (typeof LEAVE_TYPES)[number];

export const LEAVE_TYPE_LABELS: Record<LeaveType, string> = {
  casual: 'Casual',
  medical: 'Medical',
  duty: 'Duty',
  other: 'Other',
};

export type LeaveStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';

export const LEAVE_STATUS_LABELS: Record<LeaveStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};

/** Both dates are included. */
export interface LeavePeriod {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/** Read by the applicant, the approver, the admins and a student's parents. */
export interface LeaveRequest extends LeavePeriod {
  id: string;
  applicant: PersonReference;
  applicantRole: 'student' | 'faculty';
  rollNumber: string | null;
  approver: PersonReference;
  type: LeaveType;
  status: LeaveStatus;
  createdAt: number;
  /** When it was approved, rejected or cancelled. */
  closedAt: number | null;
}

/** The part of a request that only its applicant and approver read. It has the request's id. */
export interface LeaveDetail {
  id: string;
  applicantId: string;
  approverId: string;
  reason: string;
  decisionNote: string;
}

/** A copy of a student's approved leave for one course, so that rules can check its faculty. */
export interface CourseLeave extends LeavePeriod {
  id: string;
  courseId: string;
  leaveRequestId: string;
  studentId: string;
}

export const leaveRequestCollection = defineInstitutionCollection<LeaveRequest>('leaveRequests');
export const leaveDetailCollection = defineInstitutionCollection<LeaveDetail>('leaveDetails');
export const courseLeaveCollection = defineInstitutionCollection<CourseLeave>('courseLeave');
