import { groupBy, meanBy, orderBy, sumBy } from 'es-toolkit';

import { isAtLeast, roundTo } from '../numbers';
import type { FeedbackReport, ItemAverage, SkillRating } from './types';

/** An item that averages less is an improvement area for the expert system. */
export const MIN_SATISFACTORY_RATING = 3;

const HIGHLIGHT_COUNT = 2;

export interface RatingSummary {
  /** The mean of the items' averages, 1–5. */
  score: number;
  /** In the form's order. */
  items: ItemAverage[];
  /** Best first. */
  strengths: ItemAverage[];
  /** Lowest first; never one of `strengths`. */
  improvementAreas: ItemAverage[];
}

export interface FeedbackSummary extends RatingSummary {
  responseCount: number;
}

export function isSatisfactory(average: number): boolean {
  return isAtLeast(average, MIN_SATISFACTORY_RATING);
}

function poolItemAverages(items: ItemAverage[]): ItemAverage[] {
  // A Map keeps the form's order, which an object would not for an id that looks like an integer.
  const itemById = new Map(items.map((item) => [item.id, item]));
  const groupById = groupBy(items, ({ id }) => id);
  return [...itemById.values()].map(({ id, label, statement }) => {
    const group = groupById[id] ?? [];
    const ratingCount = sumBy(group, (item) => item.ratingCount);
    const ratingSum = sumBy(group, (item) => item.average * item.ratingCount);
    return { id, label, statement, ratingCount, average: ratingSum / ratingCount };
  });
}

function summarizeItems(unpooledItems: ItemAverage[]): RatingSummary | null {
  const items = poolItemAverages(unpooledItems);
  if (items.length === 0) return null;
  const rankedItems = orderBy(items, [({ average }) => average], ['desc']);
  const strengthCount = Math.min(HIGHLIGHT_COUNT, Math.ceil(items.length / 2));
  return {
    score: meanBy(items, ({ average }) => average),
    items,
    strengths: rankedItems.slice(0, strengthCount),
    improvementAreas: rankedItems.slice(strengthCount).reverse().slice(0, HIGHLIGHT_COUNT),
  };
}

/** Pools any set of courses, such as one faculty member's. Returns null when nothing is published. */
export function summarizeFeedback(reports: FeedbackReport[]): FeedbackSummary | null {
  const summary = summarizeItems(reports.flatMap(({ items }) => items));
  return summary && { ...summary, responseCount: sumBy(reports, (item) => item.responseCount) };
}

/** Pools one student's ratings over their courses. Returns null when there is none. */
export function summarizeSkills(ratings: SkillRating[]): RatingSummary | null {
  const items = ratings.flatMap((rating) => rating.items);
  return summarizeItems(items.map((item) => ({ ...item, average: item.rating, ratingCount: 1 })));
}

/** One decimal, or two where rounding would show an unsatisfactory average as "3.0". */
export function formatRating(average: number): string {
  const roundedAverage = roundTo(average, 1);
  const contradictsDecision = isSatisfactory(roundedAverage) && !isSatisfactory(average);
  return contradictsDecision
    ? (Math.floor(roundTo(average * 100, 6)) / 100).toFixed(2)
    : roundedAverage.toFixed(1);
}

/** The difference of the two averages as displayed, so that the figures on screen add up. */
export function getRatingChange(average: number, previousAverage: number): number {
  return roundTo(roundTo(average, 1) - roundTo(previousAverage, 1), 1);
}
