import { courseCollection } from '@sopan/domain/courses/types';
import { FieldPath } from 'firebase-admin/firestore';

import { getCollection } from '../database';
import type { JobDefinition } from '../jobs/defineJob';
import { recomputeCourse } from './recomputeCourse';

const COURSES_PER_STEP = 5;

interface RecomputeTermsInput {
  /** At most 30, the limit of an `in` filter. */
  termIds: string[];
  /** Rewrites every result from source, also those that seem unchanged. */
  isRebuild: boolean;
}

export const recomputeTermsJob: JobDefinition<
  RecomputeTermsInput,
  { lastCourseId: string },
  { courseCount: number }
> = {
  kind: 'recomputeTerms',
  async runStep({ dependencies, institution, job }, { termIds, isRebuild }, cursor) {
    if (termIds.length === 0) return { doneCount: 0, totalCount: 0, result: { courseCount: 0 } };
    const courses = getCollection(courseCollection.getPath(institution.id))
      .where('termId', 'in', termIds)
      .orderBy(FieldPath.documentId());
    const totalCount = cursor ? job.totalCount : (await courses.count().get()).data().count;
    const remainingCourses = cursor ? courses.startAfter(cursor.lastCourseId) : courses;
    const { docs } = await remainingCourses.limit(COURSES_PER_STEP).select().get();

    // One at a time: the courses of a programme would only queue for its report.
    for (const { id } of docs)
      await recomputeCourse(dependencies, institution.id, id, { isRebuild });

    const doneCount = job.doneCount + docs.length;
    const lastCourse = docs[COURSES_PER_STEP - 1];
    return lastCourse
      ? { doneCount, totalCount, nextCursor: { lastCourseId: lastCourse.id } }
      : { doneCount, totalCount: doneCount, result: { courseCount: doneCount } };
  },
};
