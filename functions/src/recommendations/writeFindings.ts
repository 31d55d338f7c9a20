import {
  getRecommendationId,
  recommendationCollection,
  RULE_CODES,
  type TargetedFinding,
} from '@sopan/domain/recommendations/types';
import { difference, groupBy } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getReference, type Writer } from '../database';
import { getDigest } from '../hashing';

/** A finding takes about 500 bytes, and a mentor's one document holds those of every course. */
const MAX_FINDINGS_PER_SOURCE = 100;

/** What one source last wrote, by recommendation id. The source stores it with its own results. */
export type FindingStates = Record<string, { digest: string; findingIds: string[] }>;

interface FindingSource {
  institutionId: string;
  termId: string;
  /** A course id or a programme id. */
  sourceId: string;
}

/** A dismissal ends with its finding, so that the finding counts as new if it comes back. */
function forgetDismissals(endedFindingIds: string[]): { dismissedFindingIds?: FieldValue } {
  if (endedFindingIds.length === 0) return {};
  return { dismissedFindingIds: FieldValue.arrayRemove(...endedFindingIds) };
}

/**
 * Makes `targetedFindings` the source's findings, without reading any recommendation: only those
 * that differ from `previousStates` are written. Store the result in the same commit.
 */
export function writeFindings(
  writer: Writer,
  { institutionId, termId, sourceId }: FindingSource,
  targetedFindings: TargetedFinding[],
  previousStates: FindingStates,
): FindingStates {
  const groups = groupBy(targetedFindings, ({ ruleCode, target }) =>
    getRecommendationId(termId, ruleCode, target.id),
  );
  const nextStates: FindingStates = {};

  for (const [id, group] of Object.entries(groups)) {
    const [{ ruleCode, target, finding }] = group as [TargetedFinding];
    const findings = group.slice(0, MAX_FINDINGS_PER_SOURCE).map((entry) => entry.finding);
    const state = { digest: getDigest(findings), findingIds: findings.map((entry) => entry.id) };
    nextStates[id] = state;
    if (state.digest === previousStates[id]?.digest) continue;
    const fields = {
      id,
      termId,
      ruleCode,
      urgencyRank: RULE_CODES.indexOf(ruleCode),
      targetId: target.id,
      targetRole: target.role,
      sourceIds: FieldValue.arrayUnion(sourceId),
      programmeIds: FieldValue.arrayUnion(finding.programmeId),
      ...forgetDismissals(difference(previousStates[id]?.findingIds ?? [], state.findingIds)),
    };
    writer.set(
      getReference(recommendationCollection.getDocumentPath(institutionId, id)),
      { ...fields, findingsBySourceId: { [sourceId]: findings } },
      { mergeFields: [...Object.keys(fields), new FieldPath('findingsBySourceId', sourceId)] },
    );
  }

  for (const [id, { findingIds }] of Object.entries(previousStates)) {
    if (id in nextStates) continue;
    writer.set(
      getReference(recommendationCollection.getDocumentPath(institutionId, id)),
      {
        findingsBySourceId: { [sourceId]: FieldValue.delete() },
        sourceIds: FieldValue.arrayRemove(sourceId),
        ...forgetDismissals(findingIds),
      },
      { merge: true },
    );
  }
  return nextStates;
}

/** The same states with no digest, so that `writeFindings` rewrites every recommendation. */
export function invalidateFindingStates(states: FindingStates): FindingStates {
  return Object.fromEntries(
    Object.entries(states).map(([id, state]) => [id, { ...state, digest: '' }]),
  );
}
