import {
  type CourseLeave,
  courseLeaveCollection,
  type LeaveDetail,
  leaveDetailCollection,
  type LeaveRequest,
  leaveRequestCollection,
  type LeaveStatus,
} from '@sopan/domain/leave/types';

import {
  type CountDescriptor,
  describeCount,
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

const PAGE_SIZE = 30;
const MAX_COURSE_LEAVE_COUNT = 500;

export function describeLeaveRequest(
  institutionId: string,
  leaveRequestId: string,
): DocumentDescriptor<LeaveRequest> {
  return describeDocument(leaveRequestCollection.getDocumentPath(institutionId, leaveRequestId));
}

export function describeLeaveDetail(
  institutionId: string,
  leaveRequestId: string,
): DocumentDescriptor<LeaveDetail> {
  return describeDocument(leaveDetailCollection.getDocumentPath(institutionId, leaveRequestId));
}

/** Latest dates first. */
export function describeApplicantLeave(
  institutionId: string,
  applicantId: string,
  limit = PAGE_SIZE,
): QueryDescriptor<LeaveRequest> {
  return describeQuery(leaveRequestCollection.getPath(institutionId), {
    where: [['applicant.id', '==', applicantId]],
    orderBy: [['toDate', 'desc']],
    limit,
  });
}

/** Waiting requests come earliest first, and closed ones latest first. */
export function describeLeaveInbox(
  institutionId: string,
  approverId: string,
  view: 'waiting' | 'closed',
): QueryDescriptor<LeaveRequest> {
  const statuses: LeaveStatus[] =
    view === 'waiting' ? ['pending'] : ['approved', 'rejected', 'cancelled'];
  return describeQuery(leaveRequestCollection.getPath(institutionId), {
    where: [
      ['approver.id', '==', approverId],
      ['status', 'in', statuses],
    ],
    orderBy: [['fromDate', view === 'waiting' ? 'asc' : 'desc']],
    limit: PAGE_SIZE,
  });
}

export function describeWaitingLeaveCount(
  institutionId: string,
  approverId: string,
): CountDescriptor {
  return describeCount(leaveRequestCollection.getPath(institutionId), [
    ['approver.id', '==', approverId],
    ['status', '==', 'pending'],
  ]);
}

/** One query for every date, so that the cached result serves attendance taken offline. */
export function describeCourseLeave(
  institutionId: string,
  courseId: string,
): QueryDescriptor<CourseLeave> {
  return describeQuery(courseLeaveCollection.getPath(institutionId), {
    where: [['courseId', '==', courseId]],
    orderBy: [['toDate', 'desc']],
    limit: MAX_COURSE_LEAVE_COUNT,
  });
}
