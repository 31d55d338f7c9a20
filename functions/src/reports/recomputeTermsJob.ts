import { readCoursePage } from '../courses/readCoursePage';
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
  async runStep(context, { termIds, isRebuild }, cursor) {
    if (termIds.length === 0) return { doneCount: 0, totalCount: 0, result: { courseCount: 0 } };
    const { courses, progress, lastCourseId } = await readCoursePage(context, {
      termIds,
      afterCourseId: cursor?.lastCourseId,
      pageSize: COURSES_PER_STEP,
    });
    // One at a time: the courses of a programme would only queue for its report.
    for (const { id } of courses) {
      await recomputeCourse(context.dependencies, context.institution.id, id, { isRebuild });
    }
    const { doneCount } = progress;
    return lastCourseId
      ? { ...progress, nextCursor: { lastCourseId } }
      : { doneCount, totalCount: doneCount, result: { courseCount: doneCount } };
  },
};
