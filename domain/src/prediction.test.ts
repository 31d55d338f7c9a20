import fc from 'fast-check';

import { fitTrend, getTargetOutlook, predictEndTerm } from './prediction';

const buildScores = (scoresPct: number[], weightPct = 20) =>
  scoresPct.map((scorePct) => ({ scorePct, weightPct }));

describe.each([
  [[50, 60, 70], 62.77, 7.23],
  [[30, 35], 33.16, 3.23],
  [[70, 50, 30], 44.45, 14.45],
])('scores %j at 20%% each', (scoresPct, projectedPct, deviation) => {
  test(`project to ${projectedPct}`, () => {
    expect(predictEndTerm(buildScores(scoresPct))?.projectedPct).toBeCloseTo(projectedPct, 2);
  });

  test(`deviate by ${deviation}`, () => {
    expect(fitTrend(buildScores(scoresPct))?.deviation).toBeCloseTo(deviation, 2);
  });
});

test('needs two assessments that carry weight', () => {
  expect(predictEndTerm([...buildScores([80]), ...buildScores([60], 0)])).toBeNull();
});

test('follows the plain line when damping is off', () => {
  const prediction = predictEndTerm(buildScores([50, 60, 70]), { isDamped: false });
  expect(prediction?.projectedPct).toBeCloseTo(70, 6);
});

test('is final, with no range, when the weights reach 100', () => {
  expect(predictEndTerm(buildScores([40, 80], 50))).toEqual({
    projectedPct: 60,
    lowPct: 60,
    highPct: 60,
  });
});

test('limits the range to what is still reachable', () => {
  const prediction = predictEndTerm(buildScores([10, 90], 45));
  expect([prediction?.lowPct, prediction?.highPct]).toEqual([45, expect.closeTo(55, 6)]);
});

test('keeps 0 ≤ low ≤ projected ≤ high ≤ 100 for any scores', () => {
  const score = fc.record({
    scorePct: fc.double({ min: 0, max: 100, noNaN: true }),
    weightPct: fc.integer({ min: 1, max: 20 }),
  });
  fc.assert(
    fc.property(
      fc.array(score, { minLength: 2, maxLength: 5 }),
      fc.boolean(),
      (scores, isDamped) => {
        const { lowPct, projectedPct, highPct } = predictEndTerm(scores, { isDamped })!;
        const bounds = [0, lowPct, projectedPct, highPct, 100];
        expect(bounds).toEqual([...bounds].sort((left, right) => left - right));
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  [60, { status: 'reachable', requiredPct: 70, remainingWeightPct: 50 }],
  [25, { status: 'secured' }],
  [80, { status: 'unreachable', maxReachablePct: 75 }],
])('says what a target of %d needs after 50%% on half the weight', (targetPct, expected) => {
  expect(getTargetOutlook(buildScores([50, 50], 25), targetPct)).toEqual(expected);
});
