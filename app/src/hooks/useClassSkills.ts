import { getEnrolledStudents } from '@sopan/domain/courses/roster';
import type { Enrolment } from '@sopan/domain/courses/types';
import type { SkillRating } from '@sopan/domain/feedback/types';
import { keyBy } from 'es-toolkit';

import { describeCourseSkillRatings } from '../services/feedback';
import { combineResults, mapResult, type ReadResult } from './readResult';
import { useCourseRoster } from './useCourseData';
import { useQuery } from './useRead';
import { useSession } from './useSession';

export interface RatedStudent extends Enrolment {
  rating: SkillRating | undefined;
}

/** The enrolled students in roll-number order, each with this course's rating if it has one. */
export function useClassSkills(courseId: string): ReadResult<RatedStudent[]> {
  const result = combineResults({
    roster: useCourseRoster(courseId),
    ratings: useQuery(describeCourseSkillRatings(useSession().institutionId, courseId)),
  });
  return mapResult(result, ({ roster, ratings }) => {
    const ratingByStudentId = keyBy(ratings, ({ studentId }) => studentId);
    return getEnrolledStudents(roster).map((enrolment) => ({
      ...enrolment,
      rating: ratingByStudentId[enrolment.studentId],
    }));
  });
}
