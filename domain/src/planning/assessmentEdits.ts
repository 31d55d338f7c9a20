import { sumBy, uniq } from 'es-toolkit';

import {
  type Assessment,
  type AssessmentGroup,
  MAX_ASSESSMENTS_PER_COURSE,
} from '../courses/types';
import { createConflictError } from '../errors';
import { formatMarks, toHundredths } from '../numbers';
import { formatCount } from '../text';
import type { PlanContent } from './copyPlan';
import {
  isSameName,
  mergeEdit,
  type RecordEdit,
  requireAssessment,
  requireRecord,
  requireUnlockedAssessment,
  upsertAssessment,
  upsertRecord,
} from './planEditing';
import { type AssessmentFields, type AssessmentGroupFields, MAX_TOTAL_WEIGHT_PCT } from './schemas';

/** The sum of the weights, without the assessments and groups in `excludedIds`. */
export function getTotalWeightPct(plan: PlanContent, excludedIds: string[] = []): number {
  const entries = [...plan.assessments, ...plan.assessmentGroups];
  const includedEntries = entries.filter(({ id }) => !excludedIds.includes(id));
  return sumBy(includedEntries, ({ weightPct }) => toHundredths(weightPct)) / 100;
}

export function getGroupMembers(plan: PlanContent, groupId: string): Assessment[] {
  return plan.assessments.filter((assessment) => assessment.groupId === groupId);
}

export function getGroupFields(
  plan: PlanContent,
  group: AssessmentGroup,
): AssessmentGroup & AssessmentGroupFields {
  return { ...group, assessmentIds: getGroupMembers(plan, group.id).map(({ id }) => id) };
}

function assertTotalWeight(plan: PlanContent, editedId: string): void {
  const totalWeightPct = getTotalWeightPct(plan);
  if (totalWeightPct <= MAX_TOTAL_WEIGHT_PCT) return;
  const remainingPct = MAX_TOTAL_WEIGHT_PCT - getTotalWeightPct(plan, [editedId]);
  throw createConflictError(
    `totalWeightPct=${totalWeightPct} exceeds ${MAX_TOTAL_WEIGHT_PCT}`,
    `Weights can add up to ${MAX_TOTAL_WEIGHT_PCT}% at most. Only ${formatMarks(remainingPct)}% is left.`,
    'weightPct',
  );
}

export function saveAssessment(
  plan: PlanContent,
  { id, fields, original }: RecordEdit<AssessmentFields>,
): PlanContent {
  const assessment: Assessment = original
    ? mergeEdit(requireAssessment(plan, id), fields, original)
    : { id, ...fields, groupId: null, isLocked: false, items: [], choiceGroups: [] };
  if (
    plan.assessments.some((other) => other.id !== id && isSameName(other.name, assessment.name))
  ) {
    throw createConflictError(
      `name=${assessment.name} is not unique`,
      `This course already has ${assessment.name}.`,
      'name',
    );
  }
  if (assessment.groupId !== null && assessment.weightPct !== 0) {
    throw createConflictError(
      `assessmentId=${id} has groupId=${assessment.groupId} and weightPct=${assessment.weightPct}`,
      'This assessment shares the weight of its group. Change the weight there.',
      'weightPct',
    );
  }
  const editedPlan = upsertAssessment(plan, assessment);
  if (editedPlan.assessments.length > MAX_ASSESSMENTS_PER_COURSE) {
    throw createConflictError(
      `assessmentCount exceeds ${MAX_ASSESSMENTS_PER_COURSE}`,
      `A course can have at most ${MAX_ASSESSMENTS_PER_COURSE} assessments.`,
    );
  }
  assertTotalWeight(editedPlan, id);
  return editedPlan;
}

/** A group counts no more than its remaining members, and is deleted with its last one. */
export function deleteAssessment(plan: PlanContent, assessmentId: string): PlanContent {
  requireUnlockedAssessment(plan, assessmentId);
  const assessments = plan.assessments.filter(({ id }) => id !== assessmentId);
  const assessmentGroups = plan.assessmentGroups.flatMap((group) => {
    const memberCount = assessments.filter(({ groupId }) => groupId === group.id).length;
    return memberCount === 0
      ? []
      : [{ ...group, bestCount: Math.min(group.bestCount, memberCount) }];
  });
  return { ...plan, assessments, assessmentGroups };
}

/** Members give up their own weight. An assessment that leaves the group has weight 0. */
export function saveAssessmentGroup(
  plan: PlanContent,
  { id, fields, original }: RecordEdit<AssessmentGroupFields>,
): PlanContent {
  const { assessmentIds, ...group } = original
    ? mergeEdit(
        getGroupFields(plan, requireRecord(plan.assessmentGroups, id, 'group')),
        fields,
        original,
      )
    : { id, ...fields };
  const members = uniq(assessmentIds).map((assessmentId) => requireAssessment(plan, assessmentId));
  const foreignMember = members.find(({ groupId }) => groupId !== null && groupId !== id);
  if (foreignMember) {
    throw createConflictError(
      `assessmentId=${foreignMember.id} already has groupId=${foreignMember.groupId}`,
      `${foreignMember.name} is already in another group.`,
      'assessmentIds',
    );
  }
  if (group.bestCount > members.length) {
    throw createConflictError(
      `bestCount=${group.bestCount} exceeds memberCount=${members.length}`,
      `This group has only ${formatCount(members.length, 'assessment')}.`,
      'bestCount',
    );
  }
  const editedPlan = {
    ...plan,
    assessmentGroups: upsertRecord(plan.assessmentGroups, group),
    assessments: plan.assessments.map((assessment) => {
      if (members.includes(assessment)) return { ...assessment, groupId: id, weightPct: 0 };
      return assessment.groupId === id ? { ...assessment, groupId: null } : assessment;
    }),
  };
  assertTotalWeight(editedPlan, id);
  return editedPlan;
}

/** Splits the group's weight among its members in hundredths, so that the total stays the same. */
export function deleteAssessmentGroup(plan: PlanContent, groupId: string): PlanContent {
  const hundredths = toHundredths(requireRecord(plan.assessmentGroups, groupId, 'group').weightPct);
  const members = getGroupMembers(plan, groupId);
  return {
    ...plan,
    assessmentGroups: plan.assessmentGroups.filter(({ id }) => id !== groupId),
    assessments: plan.assessments.map((assessment) => {
      const memberIndex = members.indexOf(assessment);
      if (memberIndex < 0) return assessment;
      const weightPct = Math.floor((hundredths + memberIndex) / members.length) / 100;
      return { ...assessment, groupId: null, weightPct };
    }),
  };
}
