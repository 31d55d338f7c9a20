import { meanBy, sumBy } from 'es-toolkit';

import type { CalculationSettings, LevelThresholds, ProgrammeOutcome } from '../institution/types';
import { getPercentage, isAtLeast, roundTo } from '../numbers';
import type { Achievement, CoResult, Level, MarksTotal, PoResult } from '../reports/types';
import { getMarksPct } from './marksTotals';

export const MAX_LEVEL = 3;

type AchievementCounts = Pick<Achievement, 'achievedCount' | 'scoredCount'>;

/** Returns null when nothing is scored, so that a blank is never counted as a failure. */
export function isCoAchieved(total: MarksTotal, coThresholdPct: number): boolean | null {
  const scorePct = getMarksPct(total);
  return scorePct === null ? null : isAtLeast(scorePct, coThresholdPct);
}

/** The percentage of scored students who achieved the CO. */
export function getMeetingPct({ achievedCount, scoredCount }: AchievementCounts): number | null {
  return getPercentage(achievedCount, scoredCount);
}

/** The thresholds of levels 1, 2 and 3, in that order. */
export function listLevelThresholds(thresholds: LevelThresholds): number[] {
  return [thresholds.level1Pct, thresholds.level2Pct, thresholds.level3Pct];
}

/** Returns null when `scoredCount` is 0, so that an unassessed CO is not reported as level 0. */
export function getAttainmentLevel(
  counts: AchievementCounts,
  thresholds: LevelThresholds,
): Level | null {
  const meetingPct = getMeetingPct(counts);
  if (meetingPct === null) return null;
  return listLevelThresholds(thresholds).filter((pct) => isAtLeast(meetingPct, pct))
    .length as Level;
}

/** `studentTotals` holds each student's marks on one CO. */
export function getAchievement(
  studentTotals: MarksTotal[],
  settings: CalculationSettings,
): Achievement {
  const decisions = studentTotals.map((total) => isCoAchieved(total, settings.coThresholdPct));
  const counts = {
    achievedCount: decisions.filter((decision) => decision === true).length,
    scoredCount: decisions.filter((decision) => decision !== null).length,
  };
  return { ...counts, level: getAttainmentLevel(counts, settings) };
}

/** Under the weighted method, a part that has no scores yet leaves the whole weight to the other. */
export function getCoAttainment(
  { level, internal, endTerm }: Pick<CoResult, 'level' | 'internal' | 'endTerm'>,
  { coMethod, internalWeightPct }: CalculationSettings,
): number | null {
  if (coMethod === 'pooled') return level;
  if (internal.level === null || endTerm.level === null) return internal.level ?? endTerm.level;
  return (internal.level * internalWeightPct + endTerm.level * (100 - internalWeightPct)) / 100;
}

export interface PoContribution {
  attainment: number;
  strength: number;
}

/** Unrounded. `contributions` are the mapped COs that have scores, and must not be empty. */
export function getPoAttainment(
  contributions: PoContribution[],
  poMethod: CalculationSettings['poMethod'],
): number {
  if (poMethod === 'strengthScaled') {
    const meanStrength = meanBy(contributions, ({ strength }) => strength);
    return (meanStrength * meanBy(contributions, ({ attainment }) => attainment)) / MAX_LEVEL;
  }
  const weightedSum = sumBy(contributions, ({ attainment, strength }) => attainment * strength);
  return weightedSum / sumBy(contributions, ({ strength }) => strength);
}

type MappedCo = Pick<CoResult, 'attainment' | 'strengthByPoId'>;

/** The COs that are mapped to the PO and have scores, each with its strength. */
export function getPoContributions<Co extends MappedCo>(
  coResults: Co[],
  poId: string,
): (PoContribution & { coResult: Co })[] {
  return coResults.flatMap((coResult) => {
    const { attainment } = coResult;
    const strength = coResult.strengthByPoId[poId];
    return strength === undefined || attainment === null
      ? []
      : [{ attainment, strength, coResult }];
  });
}

export function computePoResults(
  outcomes: ProgrammeOutcome[],
  coResults: MappedCo[],
  poMethod: CalculationSettings['poMethod'],
): PoResult[] {
  return outcomes.map(({ id: poId, code, target }) => {
    const contributions = getPoContributions(coResults, poId);
    if (contributions.length > 0) {
      const attainment = roundTo(getPoAttainment(contributions, poMethod), 2);
      return { poId, code, target, status: 'computed', attainment };
    }
    const isMapped = coResults.some(({ strengthByPoId }) => poId in strengthByPoId);
    return { poId, code, target, status: isMapped ? 'noMarks' : 'notMapped', attainment: null };
  });
}

export function isBelowTarget({
  attainment,
  target,
}: Pick<PoResult, 'attainment' | 'target'>): boolean {
  return attainment !== null && !isAtLeast(attainment, target);
}

/** The mean over the COs or POs that have a figure, to two decimals; null when none has. */
export function getMeanAttainment(results: { attainment: number | null }[]): number | null {
  const figures = results.flatMap(({ attainment }) => attainment ?? []);
  return figures.length === 0
    ? null
    : roundTo(
        meanBy(figures, (figure) => figure),
        2,
      );
}

/** Two decimals, as attainment is filed. */
export function formatAttainment(attainment: number | null): string {
  return attainment === null ? '–' : roundTo(attainment, 2).toFixed(2);
}

/** The level that a CO or PO figure has reached: 2.6 is still level 2. */
export function getReachedLevel(attainment: number | null): Level | null {
  return attainment === null ? null : (Math.floor(attainment) as Level);
}
