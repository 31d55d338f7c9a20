import { range, uniq } from 'es-toolkit';

import { BLOOM_LEVELS, type BloomLevel } from '../courses/types';
import { parseMarks } from '../numbers';
import type { MarkValue } from '../records/types';
import type { ItemDescription } from './types';

export const ABSENT_TEXT = 'AB';

const ABSENT_PATTERN = /^\(?(a|ab|abs|absent)\.?\)?$/i;
const NOT_ATTEMPTED_PATTERN = /^([-–—]*|n[./]?a\.?)$/i;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const MAX_WORDS = String.raw`(?:max(?:imum)?\.?(?: marks?)?|out of|mm|marks?)[ :=-]*`;
const MARKS_UNIT = String.raw` ?(?:m|marks?)`;
const MAX_CELL_PATTERN = new RegExp(
  String.raw`^[([/ ]*(?:${MAX_WORDS})?${NUMBER}(?:${MARKS_UNIT})?[)\] ]*$`,
  'i',
);
/** "(40)", "[10 marks]", "out of 10", "/10" and "5M", after a label. */
const INLINE_MAX_PATTERN = new RegExp(
  [
    String.raw`[([] ?(?:${MAX_WORDS}|/)?${NUMBER}(?:${MARKS_UNIT})? ?[)\]]`,
    String.raw`(?:\b(?:max(?:imum)?\.?(?: marks?)?|out of)[ :=-]*|/ ?)${NUMBER}(?:${MARKS_UNIT})?\b`,
    String.raw`[ ,(]${NUMBER}${MARKS_UNIT}\b`,
  ].join('|'),
  'i',
);

/** "CO1", "co-1", "C.O. 1", and "C01" typed with a zero. */
const CO_PREFIX = String.raw`c\.? ?[o0]\.?[ -]?`;
const CO_LIST = String.raw`${CO_PREFIX}\d{1,2}(?:(?: ?(?:[,;&+/–-]|and|to) ?(?:${CO_PREFIX})?| ${CO_PREFIX})\d{1,2})*`;
const CO_CELL_PATTERN = new RegExp(String.raw`^[([]?${CO_LIST}[)\]]?$`, 'i');
const INLINE_CO_PATTERN = new RegExp(String.raw`\b${CO_LIST}\b`, 'i');

const BLOOM_TAG = String.raw`(?:btl|rbt|bl|bt|l|k)[ -]?([1-6])`;
const INLINE_BLOOM_PATTERN = new RegExp(String.raw`[ ,([]${BLOOM_TAG}\b`, 'i');
const BLOOM_CELL_PATTERN = new RegExp(String.raw`^[([]?${BLOOM_TAG}\b`, 'i');
/** The revised taxonomy's names, then the original's. */
const BLOOM_NAME_PATTERNS: Record<BloomLevel, RegExp> = {
  1: /^(remember|knowledge)/i,
  2: /^(understand|comprehen)/i,
  3: /^appl/i,
  4: /^analy/i,
  5: /^evaluat/i,
  6: /^(creat|synthes)/i,
};

/** Drops the zeros that a number format pads with, so that "7.500" is 7.5. */
function parseDecimal(text: string): number | null {
  return parseMarks(text.replace(/([.,]\d\d)0+$/, '$1'));
}

/** Returns undefined for text that is neither a mark, an absence nor a blank. */
export function parseMarkCell(text: string): MarkValue | undefined {
  if (NOT_ATTEMPTED_PATTERN.test(text)) return null;
  if (ABSENT_PATTERN.test(text)) return 'absent';
  return parseDecimal(text) ?? undefined;
}

/** Reads "10", "(10)", "10M" and "Max 10". */
export function parseMaxMarksCell(text: string): number | null {
  return parseDecimal(MAX_CELL_PATTERN.exec(text)?.[1] ?? '') || null;
}

export function isCoCell(text: string): boolean {
  return CO_CELL_PATTERN.test(text);
}

/** Reads a cell of the CO row. A bare "2" is CO2; a code of another form ("C301.2") is kept. */
export function parseCoCodes(text: string): string[] {
  if (NOT_ATTEMPTED_PATTERN.test(text)) return [];
  if (!isCoCell(text) && !isCoCell(`CO${text}`)) {
    return uniq(
      text
        .toUpperCase()
        .split(/ ?[,;&] ?/)
        .filter(Boolean),
    );
  }
  const numberList = text.replace(new RegExp(CO_PREFIX, 'gi'), '');
  const numbers = [...numberList.matchAll(/(\d+)(?: ?(?:to|[–-]) ?(\d+))?/gi)].flatMap(
    ([, first, last = first]) =>
      range(Math.min(Number(first), Number(last)), Math.max(Number(first), Number(last)) + 1),
  );
  return uniq(numbers).map((number) => `CO${number}`);
}

/** True for "L3" and "K3"; a bare number or a name could also be a label. */
export function isBloomCell(text: string): boolean {
  return BLOOM_CELL_PATTERN.test(text);
}

/** Reads a cell of the Bloom row: "3", "L3", "Level 3" or "Apply". */
export function parseBloomLevel(text: string): BloomLevel | null {
  const number = Number(/^\D*(\d)(?:\.0+)?\D*$/.exec(text)?.[1]);
  return (
    BLOOM_LEVELS.find((level) => level === number || BLOOM_NAME_PATTERNS[level].test(text)) ?? null
  );
}

/** Splits a heading such as "Q1a (5) CO2 L3". The label of "CO1 (40)" is its CO. */
export function parseHeading(heading: string): ItemDescription {
  let remainder = heading;
  const extractMatch = (pattern: RegExp): RegExpExecArray | null => {
    const match = pattern.exec(remainder);
    if (match) remainder = remainder.replace(match[0], match[0].replace(/[^()[\]]+/g, ' '));
    return match;
  };
  // "CO1/10" is a CO and a maximum, whereas "CO1/CO2" is two COs.
  const maxText = extractMatch(INLINE_MAX_PATTERN)?.slice(1).find(Boolean) ?? '';
  const coText = extractMatch(INLINE_CO_PATTERN)?.[0] ?? '';
  const bloomText = extractMatch(INLINE_BLOOM_PATTERN)?.[1] ?? '';
  const coCodes = parseCoCodes(coText);
  const label = remainder.replace(/[([][ ,;/|-]*[)\]]/g, '').replace(/^[ ,:|/-]+|[ ,:|/-]+$/g, '');
  return {
    label: label || (coCodes.length === 1 ? coCodes.join('') : coText),
    maxMarks: parseDecimal(maxText) || null,
    coCodes,
    bloomLevel: parseBloomLevel(bloomText),
  };
}
