import { orderBy, sum } from 'es-toolkit';

import type { Assessment, AssessmentItem, ChoiceGroup } from '../courses/types';
import type { CellsById } from '../records/types';
import type { MarksTotal, StudentAssessmentResult } from '../reports/types';
import { getMarksPct, getMarksTotal, type ScoredItem, sumMarks } from './marksTotals';

type Paper = Pick<Assessment, 'items' | 'choiceGroups'>;

/** `earnedMarks` and `maxMarks` cover `countedItems`: blank and absent cells are in neither. */
export interface AssessmentScore extends MarksTotal {
  status: StudentAssessmentResult['status'];
  /** Null until the row is complete; 0 when absent. */
  scorePct: number | null;
  /** The scored items, without the questions outside a choice group's best N. */
  countedItems: ScoredItem[];
  /** The blank cells that keep the row from being complete. Locking offers to fill them with 0. */
  blankRequiredItemIds: string[];
}

function getCompulsoryItems({ items, choiceGroups }: Paper): AssessmentItem[] {
  const choiceItemIds = new Set(
    choiceGroups.flatMap(({ questions }) => questions.flatMap(({ itemIds }) => itemIds)),
  );
  return items.filter(({ id }) => !choiceItemIds.has(id));
}

function getQuestions({ items }: Paper, group: ChoiceGroup): AssessmentItem[][] {
  return group.questions.map(({ itemIds }) => items.filter(({ id }) => itemIds.includes(id)));
}

function sumMaxMarks(items: AssessmentItem[]): number {
  return sumMarks(items, ({ maxMarks }) => maxMarks);
}

function getScoredItems(items: AssessmentItem[], cells: CellsById): ScoredItem[] {
  return items.flatMap((item) => {
    const marks = cells[item.id]?.value;
    return typeof marks === 'number' ? [{ item, marks }] : [];
  });
}

/** Ranks by the share of the whole question, so that one good sub-part cannot beat a full answer. */
function chooseQuestions(paper: Paper, group: ChoiceGroup, cells: CellsById): AssessmentItem[] {
  const getRank = (question: AssessmentItem[]): number => {
    const scoredItems = getScoredItems(question, cells);
    if (scoredItems.length > 0)
      return getMarksTotal(scoredItems).earnedMarks / sumMaxMarks(question);
    return question.some(({ id }) => cells[id]?.value === 'absent') ? -1 : -2;
  };
  const rankedQuestions = orderBy(getQuestions(paper, group), [getRank], ['desc']);
  return rankedQuestions.slice(0, group.bestCount).flat();
}

/** The most that one student can earn. */
export function getAssessmentMaxMarks(paper: Paper): number {
  const choiceMaxMarks = paper.choiceGroups.map((group) => {
    const questions = orderBy(getQuestions(paper, group), [sumMaxMarks], ['desc']);
    return sumMaxMarks(questions.slice(0, group.bestCount).flat());
  });
  return sumMarks([sumMaxMarks(getCompulsoryItems(paper)), sum(choiceMaxMarks)], (marks) => marks);
}

/** The share of each item that counts on average: 1 when compulsory, N/M in a best-N-of-M group. */
export function getCountedItemWeights({ items, choiceGroups }: Paper): Map<string, number> {
  const weightByItemId = new Map(items.map(({ id }) => [id, 1]));
  for (const { bestCount, questions } of choiceGroups) {
    for (const itemId of questions.flatMap(({ itemIds }) => itemIds)) {
      weightByItemId.set(itemId, bestCount / questions.length);
    }
  }
  return weightByItemId;
}

export function scoreAssessment(
  assessment: Paper & Pick<Assessment, 'isLocked'>,
  cells: CellsById,
): AssessmentScore {
  const requiredItems = [
    ...getCompulsoryItems(assessment),
    ...assessment.choiceGroups.flatMap((group) => chooseQuestions(assessment, group, cells)),
  ];
  const blankItems = requiredItems.filter(({ id }) => (cells[id]?.value ?? null) === null);
  const countedItems = getScoredItems(requiredItems, cells);
  const total = getMarksTotal(countedItems);
  const score = { ...total, countedItems, blankRequiredItemIds: blankItems.map(({ id }) => id) };

  if (blankItems.length === requiredItems.length)
    return { ...score, status: 'blank', scorePct: null };
  if (blankItems.length > 0 && !assessment.isLocked)
    return { ...score, status: 'partial', scorePct: null };
  if (countedItems.length === 0) return { ...score, status: 'absent', scorePct: 0 };
  return { ...score, status: 'complete', scorePct: getMarksPct(total) };
}
