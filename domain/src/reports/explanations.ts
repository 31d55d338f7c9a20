import { meanBy, sumBy } from 'es-toolkit';

import type { CalculationSettings } from '../institution/types';
import { formatMarks, formatPercentage } from '../numbers';
import { fitTrend, predictEndTerm } from '../prediction';
import {
  formatAttainment,
  getMeetingPct,
  getPoAttainment,
  listLevelThresholds,
  MAX_LEVEL,
  type PoContribution,
} from '../scoring/attainment';
import { getCreativeQuotient, CREATIVE_BLOOM_LEVELS, getBloomTotal } from '../scoring/marksTotals';
import type { WeightedScore } from '../scoring/weights';
import type { Achievement, BloomProfile, CoResult } from './types';

/** One line of "How this is worked out". */
export interface ExplanationStep {
  label: string;
  calculation: string;
}

export function formatMeetingPct(achievement: Achievement, settings: CalculationSettings): string {
  const meetingPct = getMeetingPct(achievement);
  return meetingPct === null ? '–' : formatPercentage(meetingPct, listLevelThresholds(settings));
}

export function describeAchievement(
  achievement: Achievement,
  settings: CalculationSettings,
): string {
  const { achievedCount, scoredCount, level } = achievement;
  if (level === null) return 'No marks yet, so no level';
  return `${achievedCount} ÷ ${scoredCount} students = ${formatMeetingPct(achievement, settings)}, level ${level}`;
}

export function explainLevels(settings: CalculationSettings): ExplanationStep[] {
  const { coThresholdPct, level3Pct, level2Pct, level1Pct } = settings;
  return [
    {
      label: 'A student meets a CO',
      calculation: `with ${coThresholdPct}% or more of its marks. Blank and absent are left out.`,
    },
    {
      label: 'The share of students who meet it sets the level',
      calculation: `3 from ${level3Pct}%, 2 from ${level2Pct}%, 1 from ${level1Pct}%`,
    },
  ];
}

export function explainCoAttainment(
  co: CoResult,
  settings: CalculationSettings,
): ExplanationStep[] {
  if (settings.coMethod === 'pooled' || co.attainment === null) {
    return [{ label: co.code, calculation: describeAchievement(co, settings) }];
  }
  const { internalWeightPct } = settings;
  const blend =
    co.internal.level === null || co.endTerm.level === null
      ? 'One part has marks so far'
      : `${co.internal.level} × ${internalWeightPct}% + ${co.endTerm.level} × ${100 - internalWeightPct}%`;
  return [
    { label: `${co.code}, internal`, calculation: describeAchievement(co.internal, settings) },
    { label: `${co.code}, end-term`, calculation: describeAchievement(co.endTerm, settings) },
    { label: `${co.code}, blended`, calculation: `${blend} = ${formatAttainment(co.attainment)}` },
  ];
}

/** `contributions` must not be empty. */
export function explainPoAttainment(
  contributions: PoContribution[],
  { poMethod }: CalculationSettings,
): ExplanationStep[] {
  const result = formatAttainment(getPoAttainment(contributions, poMethod));
  if (poMethod === 'strengthScaled') {
    const meanStrength = formatAttainment(meanBy(contributions, ({ strength }) => strength));
    const meanLevel = formatAttainment(meanBy(contributions, ({ attainment }) => attainment));
    const calculation = `${meanStrength} × ${meanLevel} ÷ ${MAX_LEVEL} = ${result}`;
    return [{ label: `Mean strength × mean CO level ÷ ${MAX_LEVEL}`, calculation }];
  }
  const products = contributions.map(
    ({ attainment, strength }) => `${formatMarks(attainment)}×${strength}`,
  );
  const productSum = formatMarks(
    sumBy(contributions, ({ attainment, strength }) => attainment * strength),
  );
  const strengthSum = sumBy(contributions, ({ strength }) => strength);
  return [
    {
      label: 'Each CO’s level × its strength',
      calculation: `${products.join(' + ')} = ${productSum}`,
    },
    {
      label: 'Divided by the sum of the strengths',
      calculation: `${productSum} ÷ ${strengthSum} = ${result}`,
    },
  ];
}

export function explainCreativeQuotient(profile: BloomProfile): ExplanationStep[] {
  const { earnedMarks, maxMarks } = getBloomTotal(profile, CREATIVE_BLOOM_LEVELS);
  const quotient = getCreativeQuotient(profile);
  return [
    {
      label: 'Marks earned on the Evaluate and Create questions attempted',
      calculation:
        quotient === null
          ? 'None attempted yet'
          : `100 × ${formatMarks(earnedMarks)} ÷ ${formatMarks(maxMarks)} = ${quotient}`,
    },
  ];
}

export function explainPrediction(
  scores: WeightedScore[],
  settings: CalculationSettings,
): ExplanationStep[] {
  const options = { isDamped: settings.isPredictionDamped };
  const trend = fitTrend(scores, options);
  const prediction = predictEndTerm(scores, options);
  if (!trend || !prediction) return [];
  const formatPct = (valuePct: number): string => `${formatMarks(valuePct)}%`;
  const completed = formatPct(100 * trend.completedWeight);
  const remaining = formatPct(100 * (1 - trend.completedWeight));
  const listedScores = scores.map(
    ({ scorePct, weightPct }) => `${formatPct(scorePct)} (weight ${formatMarks(weightPct)})`,
  );
  return [
    {
      label: 'Weighted mean so far',
      calculation: `${listedScores.join(', ')}: ${formatPct(trend.meanPct)}`,
    },
    {
      label: options.isDamped
        ? 'A damped line through them expects'
        : 'A line through them expects',
      calculation: `${formatPct(trend.remainingPct)} in what remains`,
    },
    {
      label: 'Projection',
      calculation: `${formatPct(trend.meanPct)} × ${completed} + ${formatPct(trend.remainingPct)} × ${remaining} = ${formatPct(prediction.projectedPct)}`,
    },
    {
      label: 'Range',
      calculation: `Scores lie about ${formatMarks(trend.deviation)} points from the line. The result can fall outside the range.`,
    },
  ];
}
