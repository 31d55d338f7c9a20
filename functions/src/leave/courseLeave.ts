import { getCalendarDate } from '@sopan/domain/dates';
import type { Institution } from '@sopan/domain/institution/types';
import {
  courseLeaveCollection,
  type LeaveRequest,
  leaveRequestCollection,
} from '@sopan/domain/leave/types';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getCollection, getReference } from '../database';
import type { Dependencies } from '../dependencies';
import { readStudentCourses } from './applicantCourses';

/** Makes the per-course copies match `request`. It reads, then writes. */
export async function syncCourseLeave(
  transaction: Transaction,
  institutionId: string,
  request: LeaveRequest,
): Promise<void> {
  const { id: leaveRequestId, applicant, fromDate, toDate } = request;
  if (request.applicantRole !== 'student') return;
  const { docs } = await transaction.get(
    getCollection(courseLeaveCollection.getPath(institutionId)).where(
      'leaveRequestId',
      '==',
      leaveRequestId,
    ),
  );
  if (request.status !== 'approved') {
    docs.forEach(({ ref }) => transaction.delete(ref));
    return;
  }
  for (const { id: courseId } of await readStudentCourses(institutionId, applicant.id, fromDate)) {
    const id = `${courseId}_${leaveRequestId}`;
    if (docs.some((document) => document.id === id)) continue;
    transaction.set(getReference(courseLeaveCollection.getDocumentPath(institutionId, id)), {
      id,
      courseId,
      leaveRequestId,
      studentId: applicant.id,
      fromDate,
      toDate,
    });
  }
}

/** Covers the courses that a student joined after their leave was approved. */
export async function syncUpcomingCourseLeave(
  { getNow }: Dependencies,
  institution: Institution,
): Promise<void> {
  const { docs } = await getCollection(leaveRequestCollection.getPath(institution.id))
    .where('status', '==', 'approved')
    .where('toDate', '>=', getCalendarDate(getNow(), institution.timeZone))
    .select()
    .get();
  for (const { ref } of docs) {
    await getFirestore().runTransaction(async (transaction) => {
      const request = (await transaction.get(ref)).data() as LeaveRequest;
      await syncCourseLeave(transaction, institution.id, request);
    });
  }
}
