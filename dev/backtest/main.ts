import { readFileSync } from 'node:fs';

import { isAtRisk, predictEndTerm } from '@sopan/domain/prediction';
import type { Prediction } from '@sopan/domain/reports/types';
import { getWeightedMeanPct, type WeightedScore } from '@sopan/domain/scoring/weights';
import { clamp, mean, meanBy, sumBy } from 'es-toolkit';

/** One course of the data set. The lists run in date order; null is work that was not submitted. */
interface DatasetCourse {
  termEndDayOffset: number;
  dayOffsets: number[];
  weightsPct: number[];
  scoresPct: (number | null)[][];
}

interface DatedScore extends WeightedScore {
  dayOffset: number;
}

interface StudentHistory {
  scores: DatedScore[];
  termEndDayOffset: number;
}

type Predictor = (history: StudentHistory) => Prediction | null;

const SEEN_COUNTS = [2, 3, 4];

function predictWeightedMean({ scores }: StudentHistory): Prediction | null {
  const meanPct = getWeightedMeanPct(scores);
  return meanPct === null ? null : { projectedPct: meanPct, lowPct: meanPct, highPct: meanPct };
}

/** An ordinary least-squares line over the dates, read at the term's last day. */
function predictLineOverDates({ scores, termEndDayOffset }: StudentHistory): Prediction {
  const meanDay = meanBy(scores, ({ dayOffset }) => dayOffset);
  const meanPct = meanBy(scores, ({ scorePct }) => scorePct);
  const slope =
    sumBy(scores, ({ dayOffset, scorePct }) => (dayOffset - meanDay) * (scorePct - meanPct)) /
    sumBy(scores, ({ dayOffset }) => (dayOffset - meanDay) ** 2);
  const getFittedPct = (dayOffset: number): number => meanPct + slope * (dayOffset - meanDay);
  const squaredError = sumBy(
    scores,
    ({ dayOffset, scorePct }) => (scorePct - getFittedPct(dayOffset)) ** 2,
  );
  const deviation = Math.sqrt(squaredError / (scores.length - 1));
  const projectedPct = clamp(getFittedPct(termEndDayOffset), 0, 100);
  return { projectedPct, lowPct: projectedPct - deviation, highPct: projectedPct + deviation };
}

const PREDICTORS: Record<string, Predictor> = {
  'Damped line (default)': ({ scores }) => predictEndTerm(scores),
  'Damping off': ({ scores }) => predictEndTerm(scores, { isDamped: false }),
  'Undamped line over dates': predictLineOverDates,
  'Weighted mean': predictWeightedMean,
};

function listCompleteHistories(courses: DatasetCourse[]): StudentHistory[] {
  return courses.flatMap(({ dayOffsets, weightsPct, scoresPct, termEndDayOffset }) =>
    scoresPct
      .filter((row): row is number[] => !row.includes(null))
      .map((row) => ({
        termEndDayOffset,
        scores: row.map((scorePct, index) => ({
          scorePct,
          weightPct: weightsPct[index] ?? 0,
          dayOffset: dayOffsets[index] ?? 0,
        })),
      })),
  );
}

function formatShare(flags: boolean[]): string {
  return flags.length === 0 ? '–' : `${(100 * mean(flags.map(Number))).toFixed(0)}%`;
}

function evaluatePredictor(
  predict: Predictor,
  histories: StudentHistory[],
  seenCount: number,
): object {
  const outcomes = histories.flatMap((history) => {
    const prediction = predict({ ...history, scores: history.scores.slice(0, seenCount) });
    const finalPct = sumBy(history.scores, ({ scorePct, weightPct }) => scorePct * weightPct) / 100;
    if (!prediction) return [];
    return [
      {
        ...prediction,
        finalPct,
        isFlagged: isAtRisk(prediction),
        isFailing: isAtRisk({ projectedPct: finalPct }),
      },
    ];
  });
  return {
    students: outcomes.length,
    'mean error': meanBy(outcomes, ({ projectedPct, finalPct }) =>
      Math.abs(projectedPct - finalPct),
    ).toFixed(1),
    'in range': formatShare(
      outcomes.map(({ lowPct, highPct, finalPct }) => lowPct <= finalPct && finalPct <= highPct),
    ),
    'flags right': formatShare(
      outcomes.filter(({ isFlagged }) => isFlagged).map(({ isFailing }) => isFailing),
    ),
    'failures found': formatShare(
      outcomes.filter(({ isFailing }) => isFailing).map(({ isFlagged }) => isFlagged),
    ),
  };
}

const [datasetPath] = process.argv.slice(2);
if (datasetPath === undefined) {
  console.error('Usage: npm run backtest -- SCORES.json (the format is in docs/calculations.md)');
  process.exit(2);
}
const histories = listCompleteHistories(
  JSON.parse(readFileSync(datasetPath, 'utf8')) as DatasetCourse[],
);
for (const seenCount of SEEN_COUNTS) {
  console.log(`After ${seenCount} assessments`);
  const rows = Object.entries(PREDICTORS).map(([name, predict]) => [
    name,
    evaluatePredictor(predict, histories, seenCount),
  ]);
  console.table(Object.fromEntries(rows));
}
