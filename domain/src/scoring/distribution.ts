import { isAtLeast } from '../numbers';

/** The lower bound and label of each band of a percentage distribution. */
export const DISTRIBUTION_BANDS = [
  { minPct: 0, label: '<30' },
  ...[30, 40, 50, 60, 70, 80, 90].map((minPct) => ({ minPct, label: `${minPct}+` })),
];

export function getBandIndex(valuePct: number): number {
  return DISTRIBUTION_BANDS.filter(({ minPct }) => isAtLeast(valuePct, minPct)).length - 1;
}

/** Counts the values in each band. Null values are left out. */
export function getDistribution(valuesPct: (number | null)[]): number[] {
  const bandIndexes = valuesPct.flatMap((value) => (value === null ? [] : [getBandIndex(value)]));
  return DISTRIBUTION_BANDS.map((_, index) => bandIndexes.filter((band) => band === index).length);
}

/** Adds lists of counts position by position. */
export function addCounts(countLists: number[][], length: number): number[] {
  return Array.from({ length }, (_, index) =>
    countLists.reduce((total, counts) => total + (counts[index] ?? 0), 0),
  );
}
