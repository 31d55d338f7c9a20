import type { CoursePlan } from '../courses/types';
import { CREATIVE_BLOOM_LEVELS } from '../scoring/marksTotals';

export type PlanGap =
  | { kind: 'coWithoutItem' | 'coWithoutMapping'; coId: string; coCode: string }
  | { kind: 'noCreativeItem' };

export function findPlanGaps(plan: Pick<CoursePlan, 'outcomes' | 'assessments'>): PlanGap[] {
  const items = plan.assessments.flatMap((assessment) => assessment.items);
  const gaps: PlanGap[] = [];
  for (const { id: coId, code: coCode, strengthByPoId } of plan.outcomes) {
    if (!items.some(({ coIds }) => coIds.includes(coId))) {
      gaps.push({ kind: 'coWithoutItem', coId, coCode });
    }
    if (Object.keys(strengthByPoId).length === 0) {
      gaps.push({ kind: 'coWithoutMapping', coId, coCode });
    }
  }
  if (!items.some(({ bloomLevel }) => CREATIVE_BLOOM_LEVELS.includes(bloomLevel))) {
    gaps.push({ kind: 'noCreativeItem' });
  }
  return gaps;
}

export function describePlanGap(gap: PlanGap): string {
  switch (gap.kind) {
    case 'coWithoutItem':
      return `${gap.coCode} has no question`;
    case 'coWithoutMapping':
      return `${gap.coCode} maps to no PO`;
    case 'noCreativeItem':
      return 'No question asks students to evaluate or create';
  }
}
