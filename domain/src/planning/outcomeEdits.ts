import { omit } from 'es-toolkit';

import {
  type CourseOutcome,
  type MappingStrength,
  MAX_OUTCOMES_PER_COURSE,
} from '../courses/types';
import { createConflictError } from '../errors';
import { compareNaturally, formatList } from '../text';
import type { PlanContent } from './copyPlan';
import { isSameName, mergeEdit, type RecordEdit, requireRecord, upsertRecord } from './planEditing';
import type { OutcomeFields } from './schemas';

export interface MappingCell {
  coId: string;
  poId: string;
  /** 0 removes the mapping. */
  strength: MappingStrength | 0;
}

/** The lowest "COn" that `outcomes` does not use. */
export function getNextOutcomeCode(outcomes: CourseOutcome[]): string {
  let number = 1;
  while (outcomes.some(({ code }) => isSameName(code, `CO${number}`))) number += 1;
  return `CO${number}`;
}

export function saveOutcome(
  plan: PlanContent,
  { id, fields, original }: RecordEdit<OutcomeFields>,
): PlanContent {
  const outcome = original
    ? mergeEdit(requireRecord(plan.outcomes, id, 'outcome'), fields, original)
    : { id, ...fields, strengthByPoId: {} };
  if (plan.outcomes.some((other) => other.id !== id && isSameName(other.code, outcome.code))) {
    throw createConflictError(
      `code=${outcome.code} is not unique`,
      `This course already has ${outcome.code}.`,
      'code',
    );
  }
  const outcomes = upsertRecord(plan.outcomes, outcome);
  if (outcomes.length > MAX_OUTCOMES_PER_COURSE) {
    throw createConflictError(
      `outcomeCount exceeds ${MAX_OUTCOMES_PER_COURSE}`,
      `A course can have at most ${MAX_OUTCOMES_PER_COURSE} outcomes.`,
    );
  }
  return {
    ...plan,
    outcomes: outcomes.sort((left, right) => compareNaturally(left.code, right.code)),
  };
}

/** Says which items keep `outcome` from being deleted; null when none does. */
export function describeOutcomeUsage(plan: PlanContent, outcome: CourseOutcome): string | null {
  const usages = plan.assessments.flatMap(({ name, items }) => {
    const labels = items
      .filter(({ coIds }) => coIds.includes(outcome.id))
      .map(({ label }) => label);
    return labels.length > 0 ? [`${name} (${formatList(labels)})`] : [];
  });
  if (usages.length === 0) return null;
  return `${outcome.code} is assessed in ${formatList(usages)}. Give those questions another outcome, or delete them, first.`;
}

export function deleteOutcome(plan: PlanContent, coId: string): PlanContent {
  const usage = describeOutcomeUsage(plan, requireRecord(plan.outcomes, coId, 'outcome'));
  if (usage) throw createConflictError(`coId=${coId} is referenced by items`, usage);
  return { ...plan, outcomes: plan.outcomes.filter(({ id }) => id !== coId) };
}

export function setMappingStrengths(plan: PlanContent, cells: MappingCell[]): PlanContent {
  let { outcomes } = plan;
  for (const { coId, poId, strength } of cells) {
    const outcome = requireRecord(outcomes, coId, 'outcome');
    const strengthByPoId =
      strength === 0
        ? omit(outcome.strengthByPoId, [poId])
        : { ...outcome.strengthByPoId, [poId]: strength };
    outcomes = upsertRecord(outcomes, { ...outcome, strengthByPoId });
  }
  return { ...plan, outcomes };
}
