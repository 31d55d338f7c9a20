import { uniq } from 'es-toolkit';

import {
  type Assessment,
  type AssessmentItem,
  type ChoiceGroup,
  MAX_ITEMS_PER_ASSESSMENT,
} from '../courses/types';
import { createConflictError } from '../errors';
import type { PlanContent } from './copyPlan';
import { insertItems, normalizeItemLabel } from './itemLabels';
import {
  mergeEdit,
  type RecordEdit,
  requireRecord,
  requireUnlockedAssessment,
  upsertAssessment,
  upsertRecord,
} from './planEditing';
import { type ChoiceGroupFields, type ItemFields, TOO_MANY_ITEMS_MESSAGE } from './schemas';

export function getChoiceItemIds({ questions }: Pick<ChoiceGroup, 'questions'>): string[] {
  return questions.flatMap(({ itemIds }) => itemIds);
}

function validateItem(
  plan: PlanContent,
  { name, items }: Assessment,
  item: AssessmentItem,
  labelFieldName: string,
): AssessmentItem {
  const labelKey = normalizeItemLabel(item.label);
  if (items.some(({ id, label }) => id !== item.id && normalizeItemLabel(label) === labelKey)) {
    throw createConflictError(
      `label=${item.label} is not unique`,
      `${name} already has ${item.label}.`,
      labelFieldName,
    );
  }
  const coIds = uniq(item.coIds).map((coId) => requireRecord(plan.outcomes, coId, 'outcome').id);
  return { ...item, coIds };
}

export function addItems(
  plan: PlanContent,
  assessmentId: string,
  newItems: AssessmentItem[],
): PlanContent {
  const assessment = requireUnlockedAssessment(plan, assessmentId);
  const itemCount = assessment.items.length + newItems.length;
  if (itemCount > MAX_ITEMS_PER_ASSESSMENT) {
    throw createConflictError(
      `itemCount=${itemCount} exceeds ${MAX_ITEMS_PER_ASSESSMENT}`,
      TOO_MANY_ITEMS_MESSAGE,
    );
  }
  const validItems = newItems.map((item, index) =>
    validateItem(plan, assessment, item, `items[${index}].label`),
  );
  return upsertAssessment(plan, {
    ...assessment,
    items: insertItems(assessment.items, validItems),
  });
}

export function updateItem(
  plan: PlanContent,
  assessmentId: string,
  fields: ItemFields,
  original: AssessmentItem,
): PlanContent {
  const assessment = requireUnlockedAssessment(plan, assessmentId);
  const storedItem = requireRecord(assessment.items, original.id, 'question');
  const item = validateItem(plan, assessment, mergeEdit(storedItem, fields, original), 'label');
  return upsertAssessment(plan, { ...assessment, items: upsertRecord(assessment.items, item) });
}

/** Also deletes a choice group that has no choice left. */
export function deleteItem(plan: PlanContent, assessmentId: string, itemId: string): PlanContent {
  const assessment = requireUnlockedAssessment(plan, assessmentId);
  requireRecord(assessment.items, itemId, 'question');
  const choiceGroups = assessment.choiceGroups
    .map((group) => ({
      ...group,
      questions: group.questions
        .map(({ itemIds }) => ({ itemIds: itemIds.filter((id) => id !== itemId) }))
        .filter(({ itemIds }) => itemIds.length > 0),
    }))
    .filter(({ bestCount, questions }) => bestCount < questions.length);
  const items = assessment.items.filter(({ id }) => id !== itemId);
  return upsertAssessment(plan, { ...assessment, items, choiceGroups });
}

export function saveChoiceGroup(
  plan: PlanContent,
  assessmentId: string,
  { id, fields, original }: RecordEdit<ChoiceGroupFields>,
): PlanContent {
  const assessment = requireUnlockedAssessment(plan, assessmentId);
  const group: ChoiceGroup = original
    ? mergeEdit(requireRecord(assessment.choiceGroups, id, 'choice'), fields, original)
    : { id, ...fields };
  if (group.bestCount >= group.questions.length) {
    throw createConflictError(
      `bestCount=${group.bestCount} is not below questionCount=${group.questions.length}`,
      `Students must answer fewer than all ${group.questions.length} questions for it to be a choice.`,
      'bestCount',
    );
  }
  const otherGroups = assessment.choiceGroups.filter((other) => other.id !== id);
  const usedItemIds = new Set(otherGroups.flatMap(getChoiceItemIds));
  for (const itemId of getChoiceItemIds(group)) {
    const { label } = requireRecord(assessment.items, itemId, 'question');
    if (usedItemIds.has(itemId)) {
      throw createConflictError(
        `itemId=${itemId} is in more than one choice question`,
        `${label} is already part of a choice.`,
        'questions',
      );
    }
    usedItemIds.add(itemId);
  }
  const choiceGroups = upsertRecord(assessment.choiceGroups, group);
  return upsertAssessment(plan, { ...assessment, choiceGroups });
}

export function deleteChoiceGroup(
  plan: PlanContent,
  assessmentId: string,
  choiceGroupId: string,
): PlanContent {
  const assessment = requireUnlockedAssessment(plan, assessmentId);
  requireRecord(assessment.choiceGroups, choiceGroupId, 'choice');
  const choiceGroups = assessment.choiceGroups.filter(({ id }) => id !== choiceGroupId);
  return upsertAssessment(plan, { ...assessment, choiceGroups });
}
