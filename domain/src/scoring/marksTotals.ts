import { sumBy } from 'es-toolkit';

import { type AssessmentItem, BLOOM_LEVELS, type BloomLevel } from '../courses/types';
import { getPercentage, roundTo, toHundredths } from '../numbers';
import type { BloomProfile, MarksTotal } from '../reports/types';

export interface ScoredItem {
  item: AssessmentItem;
  marks: number;
}

export function sumMarks<Entry>(entries: Entry[], getMarks: (entry: Entry) => number): number {
  return sumBy(entries, (entry) => toHundredths(getMarks(entry))) / 100;
}

export function getMarksTotal(scoredItems: ScoredItem[]): MarksTotal {
  return {
    earnedMarks: sumMarks(scoredItems, ({ marks }) => marks),
    maxMarks: sumMarks(scoredItems, ({ item }) => item.maxMarks),
  };
}

export function addMarksTotals(totals: MarksTotal[]): MarksTotal {
  return {
    earnedMarks: sumMarks(totals, ({ earnedMarks }) => earnedMarks),
    maxMarks: sumMarks(totals, ({ maxMarks }) => maxMarks),
  };
}

/** Returns null when nothing is scored. */
export function getMarksPct({ earnedMarks, maxMarks }: MarksTotal): number | null {
  return getPercentage(earnedMarks, maxMarks);
}

/** An item with several COs gives each an equal share of its earned and its maximum marks. */
export function getCoTotal(scoredItems: ScoredItem[], coId: string): MarksTotal {
  const coItems = scoredItems.filter(({ item }) => item.coIds.includes(coId));
  const sumShares = (getMarks: (scoredItem: ScoredItem) => number): number =>
    sumBy(coItems, (entry) => toHundredths(getMarks(entry)) / entry.item.coIds.length) / 100;
  return {
    earnedMarks: sumShares(({ marks }) => marks),
    maxMarks: sumShares(({ item }) => item.maxMarks),
  };
}

function buildBloomProfile(getTotal: (level: BloomLevel) => MarksTotal): BloomProfile {
  const entries = BLOOM_LEVELS.map((level) => [level, getTotal(level)] as const);
  return Object.fromEntries(entries.filter(([, total]) => total.maxMarks > 0));
}

export function getBloomProfile(scoredItems: ScoredItem[]): BloomProfile {
  return buildBloomProfile((level) =>
    getMarksTotal(scoredItems.filter(({ item }) => item.bloomLevel === level)),
  );
}

export function addBloomProfiles(profiles: BloomProfile[]): BloomProfile {
  return buildBloomProfile((level) =>
    addMarksTotals(profiles.flatMap((profile) => profile[level] ?? [])),
  );
}

export const FUNDAMENTAL_BLOOM_LEVELS: BloomLevel[] = [1, 2];
export const CREATIVE_BLOOM_LEVELS: BloomLevel[] = [5, 6];

export function getBloomTotal(profile: BloomProfile, levels: BloomLevel[]): MarksTotal {
  return addMarksTotals(levels.flatMap((level) => profile[level] ?? []));
}

/** 0–100. Returns null when no Bloom 5–6 item was attempted. */
export function getCreativeQuotient(profile: BloomProfile): number | null {
  const creativePct = getMarksPct(getBloomTotal(profile, CREATIVE_BLOOM_LEVELS));
  return creativePct === null ? null : roundTo(creativePct, 0);
}
