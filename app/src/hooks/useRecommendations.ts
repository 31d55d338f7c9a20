import {
  listOpenRecommendations,
  type OpenRecommendation,
} from '@sopan/domain/recommendations/openFindings';
import { ADMINS_TARGET } from '@sopan/domain/recommendations/types';
import type { DashboardScope } from '@sopan/domain/reports/scopes';

import {
  describeFacultyRecommendations,
  describeTargetRecommendations,
} from '../services/recommendations';
import { combineResults, createReadyResult, mapResult } from './readResult';
import { type PagedResult, usePagedQuery, useQuery } from './useRead';
import { type Session, useSession } from './useSession';

function getTargetId(
  { role, membershipId, studentId }: Session,
  scope: DashboardScope | null,
): string {
  if (scope?.kind === 'student') return scope.studentId;
  return role === 'admin' ? ADMINS_TARGET.id : (studentId ?? membershipId);
}

/** The open recommendations within `scope`; with null, all of the user's own or their child's. */
export function useRecommendations(
  scope: DashboardScope | null,
  termId: string,
): PagedResult<OpenRecommendation> {
  const session = useSession();
  const { institution, role } = session;
  const includesFaculty = role === 'admin' && scope !== null && scope.kind !== 'student';
  const targetResult = useQuery(
    describeTargetRecommendations(institution.id, termId, getTargetId(session, scope)),
  );
  const facultyResult = usePagedQuery(
    includesFaculty ? describeFacultyRecommendations(institution.id, termId, scope) : null,
  );
  const result = combineResults({
    ofTarget: targetResult,
    ofFaculty: includesFaculty ? facultyResult : createReadyResult([]),
  });
  return {
    ...mapResult(result, ({ ofTarget, ofFaculty }) => [
      ...listOpenRecommendations(ofTarget, institution.enabledModules, scope),
      ...listOpenRecommendations(ofFaculty, institution.enabledModules, scope),
    ]),
    hasMore: facultyResult.hasMore,
    loadMore: facultyResult.loadMore,
  };
}
