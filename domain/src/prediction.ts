import { clamp, sumBy } from 'es-toolkit';

import { isAtLeast } from './numbers';
import type { Prediction } from './reports/types';
import type { WeightedScore } from './scoring/weights';

export const AT_RISK_PCT = 40;
export const MIN_ASSESSMENT_COUNT = 2;

/** Added to the slope's denominator, so that a few early scores cannot set a steep line. */
export const SLOPE_DAMPING = 1 / 24;

export interface PredictionOptions {
  isDamped: boolean;
}

/** Progress and weights are fractions of the term's total weight. */
export interface Trend {
  points: { progress: number; weight: number; scorePct: number }[];
  completedWeight: number;
  meanPct: number;
  /** Percentage points over the whole term. */
  slope: number;
  /** The line's value midway through the remaining weight, within 0–100. */
  remainingPct: number;
  deviation: number;
}

/** `assessments` are the completed ones in date order. Returns null below two with weight. */
export function fitTrend(
  assessments: WeightedScore[],
  { isDamped }: PredictionOptions = { isDamped: true },
): Trend | null {
  const weightedAssessments = assessments.filter(({ weightPct }) => weightPct > 0);
  if (weightedAssessments.length < MIN_ASSESSMENT_COUNT) return null;

  let completedWeight = 0;
  const points = weightedAssessments.map(({ scorePct, weightPct }) => {
    const weight = weightPct / 100;
    completedWeight += weight;
    return { progress: completedWeight - weight / 2, weight, scorePct };
  });
  const meanProgress = sumBy(points, (point) => point.weight * point.progress) / completedWeight;
  const meanPct = sumBy(points, (point) => point.weight * point.scorePct) / completedWeight;
  const covariance = sumBy(
    points,
    (point) => point.weight * (point.progress - meanProgress) * (point.scorePct - meanPct),
  );
  const variance = sumBy(points, (point) => point.weight * (point.progress - meanProgress) ** 2);
  const slope = covariance / (variance + (isDamped ? SLOPE_DAMPING : 0));
  const getFittedPct = (progress: number): number => meanPct + slope * (progress - meanProgress);
  const squaredError = sumBy(
    points,
    (point) => (point.scorePct - getFittedPct(point.progress)) ** 2,
  );

  return {
    points,
    completedWeight: Math.min(completedWeight, 1),
    meanPct,
    slope,
    remainingPct: clamp(getFittedPct((1 + completedWeight) / 2), 0, 100),
    deviation: Math.sqrt(squaredError / (points.length - 1)),
  };
}

/** Projects the end-term percentage from the completed assessments, given in date order. */
export function predictEndTerm(
  assessments: WeightedScore[],
  options?: PredictionOptions,
): Prediction | null {
  const trend = fitTrend(assessments, options);
  if (!trend) return null;
  const remainingWeight = 1 - trend.completedWeight;
  const securedPct = Math.min(trend.meanPct * trend.completedWeight, 100);
  const reachablePct = Math.min(securedPct + remainingWeight * 100, 100);
  const projectedPct = Math.min(securedPct + remainingWeight * trend.remainingPct, reachablePct);
  return {
    projectedPct,
    lowPct: Math.max(projectedPct - trend.deviation, securedPct),
    highPct: Math.min(projectedPct + trend.deviation, reachablePct),
  };
}

export function isAtRisk(prediction: Pick<Prediction, 'projectedPct'> | null): boolean {
  return prediction !== null && !isAtLeast(prediction.projectedPct, AT_RISK_PCT);
}

export type TargetOutlook =
  | { status: 'secured' }
  | { status: 'reachable'; requiredPct: number; remainingWeightPct: number }
  | { status: 'unreachable'; maxReachablePct: number };

/** The average that the remaining assessments need for the course to end at `targetPct`. */
export function getTargetOutlook(assessments: WeightedScore[], targetPct: number): TargetOutlook {
  const securedPct = sumBy(assessments, ({ scorePct, weightPct }) => scorePct * weightPct) / 100;
  const remainingWeightPct = 100 - sumBy(assessments, ({ weightPct }) => weightPct);
  if (isAtLeast(securedPct, targetPct)) return { status: 'secured' };
  const maxReachablePct = securedPct + remainingWeightPct;
  if (!isAtLeast(maxReachablePct, targetPct)) return { status: 'unreachable', maxReachablePct };
  const requiredPct = (100 * (targetPct - securedPct)) / remainingWeightPct;
  return { status: 'reachable', requiredPct, remainingWeightPct };
}
