import { orderBy, sumBy } from 'es-toolkit';

import type { Assessment, AssessmentGroup } from '../courses/types';

export interface CompletedAssessment {
  assessment: Pick<Assessment, 'id' | 'groupId' | 'weightPct'>;
  scorePct: number;
}

/** The weight that each of one student's completed assessments carries, by assessment id. */
export function getCountedWeights(
  completedAssessments: CompletedAssessment[],
  groups: AssessmentGroup[],
): Map<string, number> {
  const weightById = new Map(
    completedAssessments.map(({ assessment }) => [assessment.id, assessment.weightPct]),
  );
  for (const group of groups) {
    const members = completedAssessments.filter(
      ({ assessment }) => assessment.groupId === group.id,
    );
    orderBy(members, ['scorePct'], ['desc']).forEach(({ assessment }, rank) => {
      weightById.set(assessment.id, rank < group.bestCount ? group.weightPct / group.bestCount : 0);
    });
  }
  return weightById;
}

export interface WeightedScore {
  scorePct: number;
  weightPct: number;
}

/** Returns null when no score carries weight. */
export function getWeightedMeanPct(scores: WeightedScore[]): number | null {
  const totalWeightPct = sumBy(scores, ({ weightPct }) => weightPct);
  if (totalWeightPct === 0) return null;
  return sumBy(scores, ({ scorePct, weightPct }) => scorePct * weightPct) / totalWeightPct;
}
