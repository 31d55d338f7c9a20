import { sumBy } from 'es-toolkit';

import { toHundredths } from '../numbers';
import { groupIntoQuestions } from '../planning/itemLabels';
import type { ItemDescription, MarkRow } from './types';

/** Fewer answers than this can be exclusive by chance. */
const MIN_ANSWER_COUNT = 4;
/** A few students answer both questions. */
const MAX_OVERLAP_SHARE = 0.2;

/** Two alternative questions, each as the indexes of its sub-parts among the marks columns. */
export type EitherOrPair = [number[], number[]];

function isEitherOr(pair: EitherOrPair, items: ItemDescription[], rows: MarkRow[]): boolean {
  const [firstMax, secondMax] = pair.map((indexes) =>
    sumBy(indexes, (index) => toHundredths(items[index]?.maxMarks ?? 0)),
  );
  const answers = rows
    .map(({ marks }) =>
      pair.map((indexes) => indexes.some((index) => typeof marks[index] === 'number')),
    )
    .filter(([first, second]) => first || second);
  return (
    firstMax === secondMax &&
    answers.length >= MIN_ANSWER_COUNT &&
    answers.some(([first]) => !first) &&
    answers.some(([, second]) => !second) &&
    answers.filter(([first, second]) => first && second).length <=
      answers.length * MAX_OVERLAP_SHARE
  );
}

/** Adjacent questions, then adjacent items, of equal worth that students answered one of. */
export function findEitherOrPairs(items: ItemDescription[], rows: MarkRow[]): EitherOrPair[] {
  const indexedItems = items.map(({ label }, index) => ({ label, index }));
  const questions = groupIntoQuestions(indexedItems).map((parts) =>
    parts.map(({ index }) => index),
  );
  const pairs: EitherOrPair[] = [];
  for (const candidates of [questions, items.map((_, index) => [index])]) {
    candidates.forEach((second, position) => {
      const first = candidates[position - 1];
      const isPaired = (index: number): boolean => pairs.flat(2).includes(index);
      if (!first || [...first, ...second].some(isPaired)) return;
      if (isEitherOr([first, second], items, rows)) pairs.push([first, second]);
    });
  }
  return pairs;
}
