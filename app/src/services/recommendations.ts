import {
  type Recommendation,
  recommendationCollection,
  RULE_CODES,
} from '@sopan/domain/recommendations/types';
import type { DashboardScope } from '@sopan/domain/reports/scopes';

import { describeQuery, type Filter, type QueryDescriptor } from './reads/descriptors';

const PAGE_SIZE = 10;

export function describeTargetRecommendations(
  institutionId: string,
  termId: string,
  targetId: string,
): QueryDescriptor<Recommendation> {
  return describeQuery(recommendationCollection.getPath(institutionId), {
    where: [
      ['termId', '==', termId],
      ['targetId', '==', targetId],
    ],
    limit: RULE_CODES.length,
  });
}

/** For admins: what the faculty and mentors within `scope` were advised, most urgent first. */
export function describeFacultyRecommendations(
  institutionId: string,
  termId: string,
  scope: DashboardScope,
): QueryDescriptor<Recommendation> {
  const filters: Filter<Recommendation>[] = [
    ['termId', '==', termId],
    ['targetRole', '==', 'faculty'],
  ];
  if (scope.kind === 'course') filters.push(['sourceIds', 'array-contains', scope.courseId]);
  if (scope.kind === 'programme')
    filters.push(['programmeIds', 'array-contains', scope.programmeId]);
  return describeQuery(recommendationCollection.getPath(institutionId), {
    where: filters,
    orderBy: [['urgencyRank', 'asc']],
    limit: PAGE_SIZE,
  });
}
