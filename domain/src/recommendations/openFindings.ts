import { orderBy } from 'es-toolkit';

import type { ModuleName } from '../institution/types';
import type { DashboardScope } from '../reports/scopes';
import type { Finding, Recommendation, RuleCode } from './types';

const MODULE_BY_RULE_CODE: Partial<Record<RuleCode, ModuleName>> = {
  lowAttendance: 'attendance',
  improvementArea: 'feedback',
};

export interface OpenRecommendation {
  recommendation: Recommendation;
  /** Not empty; the largest shortfall first. */
  findings: Finding[];
}

export function listFindings({ findingsBySourceId }: Recommendation): Finding[] {
  return Object.values(findingsBySourceId).flat();
}

function listScopeFindings(
  recommendation: Recommendation,
  scope: DashboardScope | null,
): Finding[] {
  if (scope?.kind === 'course') return recommendation.findingsBySourceId[scope.courseId] ?? [];
  return listFindings(recommendation).filter(
    ({ programmeId }) => scope?.kind !== 'programme' || programmeId === scope.programmeId,
  );
}

/** The recommendations that have an undismissed finding within `scope`, most urgent first. */
export function listOpenRecommendations(
  recommendations: Recommendation[],
  enabledModules: ModuleName[],
  scope: DashboardScope | null,
): OpenRecommendation[] {
  const openRecommendations = recommendations.flatMap((recommendation) => {
    const { ruleCode, dismissedFindingIds = [] } = recommendation;
    const moduleName = MODULE_BY_RULE_CODE[ruleCode];
    if (moduleName && !enabledModules.includes(moduleName)) return [];
    const findings = listScopeFindings(recommendation, scope).filter(
      ({ id }) => !dismissedFindingIds.includes(id),
    );
    if (findings.length === 0) return [];
    return [{ recommendation, findings: orderBy(findings, ['shortfall', 'id'], ['desc', 'asc']) }];
  });
  return orderBy(
    openRecommendations,
    [({ recommendation }) => recommendation.urgencyRank, ({ findings }) => findings[0]?.shortfall],
    ['asc', 'desc'],
  );
}
