import { type Course, courseCollection, courseRosterCollection } from '@sopan/domain/courses/types';
import type { CalendarDate } from '@sopan/domain/dates';
import { termCollection } from '@sopan/domain/institution/types';
import { compact } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, readDocuments } from '../database';

/**
 * The student's courses in open terms that have not ended before `date`; between terms, those of
 * every open term. It takes no lock, so that a leave request never delays an enrolment.
 */
export async function readStudentCourses(
  institutionId: string,
  studentId: string,
  date: CalendarDate,
): Promise<Course[]> {
  const [terms, rosters] = await Promise.all([
    getCollection(termCollection.getPath(institutionId)).where('status', '==', 'open').get(),
    getCollection(courseRosterCollection.getPath(institutionId))
      .where('enrolledStudentIds', 'array-contains', studentId)
      .select('termId')
      .get(),
  ]);
  const endDateByTermId = new Map(terms.docs.map((term) => [term.id, term.data().endDate]));
  const enrolments = rosters.docs.flatMap((roster) => {
    const endDate = endDateByTermId.get(roster.get('termId'));
    return endDate ? [{ courseId: roster.id, endDate }] : [];
  });
  const runningEnrolments = enrolments.filter(({ endDate }) => endDate >= date);
  const paths = (runningEnrolments.length > 0 ? runningEnrolments : enrolments).map(
    ({ courseId }) => courseCollection.getDocumentPath(institutionId, courseId),
  );
  return compact(await readDocuments(getFirestore(), paths));
}
