import { compareNaturally } from '../text';

const QUESTION_PREFIX_PATTERN = /^q(?:uestion|ues|ue|n)?[\s.]*(?:no)?[\s.-]*(?=\d)/;
/** The question ("Q3"), then an optional sub-part ("b", "(b)" or ".2"). */
const NUMBERED_LABEL_PATTERN = /^(\D*)(\d+)(.*)$/;

/** The form in which labels are compared: "Q1 (a)", "q.1a" and "1a" are equal; "1.1" and "11" differ. */
export function normalizeItemLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(QUESTION_PREFIX_PATTERN, '')
    .replace(/[\s()[\]_:-]|\.(?!\d)/g, '');
}

/** The question that a sub-part belongs to: "Q3" for "Q3b" and for "Q3.2". */
export function getQuestionLabel(label: string): string {
  return label.replace(NUMBERED_LABEL_PATTERN, '$1$2');
}

/** The index of the first label that repeats an earlier one, or -1. */
export function findDuplicateLabelIndex(labels: string[]): number {
  const keys = labels.map(normalizeItemLabel);
  return keys.findIndex((key, index) => key !== '' && keys.indexOf(key) < index);
}

/** "Q4" after "Q3b"; empty after a label without a number, such as "Viva". */
export function getNextQuestionLabel(label: string | undefined): string {
  if (label === undefined) return 'Q1';
  const [, prefix, number] = NUMBERED_LABEL_PATTERN.exec(label) ?? [];
  return number === undefined ? '' : `${prefix}${Number(number) + 1}`;
}

/** "Q3c" after "Q3b" and "3.3" after "3.2"; null when `label` is not a sub-part. */
export function getNextSubPartLabel(label: string): string | null {
  const [, prefix, letter, suffix] = /^(.*\d[\s.(]*)([a-y])(\)?)$/i.exec(label) ?? [];
  if (letter) return `${prefix}${String.fromCharCode(letter.charCodeAt(0) + 1)}${suffix}`;
  const [, question, part] = /^(.*\d\.)(\d+)$/.exec(label) ?? [];
  return part === undefined ? null : `${question}${Number(part) + 1}`;
}

/** Appends `newItems`, or merges them in when both lists are in label order (Q1c before Q2). */
export function insertItems<Item extends { label: string }>(
  items: Item[],
  newItems: Item[],
): Item[] {
  const compareItems = (left: Item, right: Item): number =>
    compareNaturally(normalizeItemLabel(left.label), normalizeItemLabel(right.label));
  const isSorted = (list: Item[]): boolean =>
    [...list].sort(compareItems).every((item, index) => item === list[index]);
  const allItems = [...items, ...newItems];
  return isSorted(items) && isSorted(newItems) ? allItems.sort(compareItems) : allItems;
}

/** Gathers adjacent sub-parts: [Q1a, Q1b, Q2] becomes [[Q1a, Q1b], [Q2]]. */
export function groupIntoQuestions<Item extends { label: string }>(items: Item[]): Item[][] {
  const questions: Item[][] = [];
  for (const item of items) {
    const parts = questions.at(-1) ?? [];
    const isSubPart = parts.some(
      ({ label }) => getQuestionLabel(label) === getQuestionLabel(item.label),
    );
    if (isSubPart) parts.push(item);
    else questions.push([item]);
  }
  return questions;
}
