import { type Course, courseCollection } from '@sopan/domain/courses/types';
import { FieldPath } from 'firebase-admin/firestore';

import { getCollection } from '../database';
import type { JobContext } from '../jobs/defineJob';
import { readAll } from './courseReads';

interface CoursePage {
  courses: Course[];
  /** As it stands once `courses` are processed. */
  progress: { doneCount: number; totalCount: number };
  /** The `afterCourseId` of the next page; null on the last page. */
  lastCourseId: string | null;
}

/** One step's courses for a job that goes through terms. `termIds` holds 1 to 30 ids. */
export async function readCoursePage(
  { institution, job }: JobContext,
  {
    termIds,
    afterCourseId,
    pageSize,
  }: { termIds: string[]; afterCourseId?: string; pageSize: number },
): Promise<CoursePage> {
  const query = getCollection(courseCollection.getPath(institution.id))
    .where('termId', 'in', termIds)
    .orderBy(FieldPath.documentId());
  const totalCount = afterCourseId ? job.totalCount : (await query.count().get()).data().count;
  const courses = await readAll(
    (afterCourseId ? query.startAfter(afterCourseId) : query).limit(pageSize),
  );
  return {
    courses,
    progress: { doneCount: job.doneCount + courses.length, totalCount },
    lastCourseId: courses[pageSize - 1]?.id ?? null,
  };
}
