import { DEFAULT_SETTINGS } from '../institution/types';
import { computePoResults, getAttainmentLevel, getPoAttainment } from './attainment';

const PO1 = { id: 'po1', kind: 'po', code: 'PO1', statement: 'Knowledge', target: 2 } as const;

const buildCo = (attainment: number | null, strength: 1 | 2 | 3) => ({
  attainment,
  strengthByPoId: { po1: strength },
});

test.each([
  [7, 10, 3],
  [16, 23, 2],
  [2, 4, 1],
  [4, 9, 0],
  [0, 0, null],
])('%d of %d students give level %s', (achievedCount, scoredCount, expected) => {
  expect(getAttainmentLevel({ achievedCount, scoredCount }, DEFAULT_SETTINGS)).toBe(expected);
});

test.each([
  ['levels 3 and 1 at strengths 3 and 1', [buildCo(3, 3), buildCo(1, 1)], 'computed', 2.5],
  ['a CO without scores beside a scored one', [buildCo(3, 1), buildCo(null, 3)], 'computed', 3],
  ['only COs without scores', [buildCo(null, 3)], 'noMarks', null],
  ['no mapped CO', [], 'notMapped', null],
])('a PO with %s', (_, coResults, status, attainment) => {
  expect(computePoResults([PO1], coResults, 'weightedMean')).toMatchObject([
    { status, attainment },
  ]);
});

test.each([
  ['strengthScaled', 1.3778],
  ['weightedMean', 2],
] as const)('the published template gives %s = %d', (poMethod, expected) => {
  const contributions = [2.2, 1.4, 2.2, 1.4, 3, 2.2].map((attainment, index) => ({
    attainment,
    strength: index < 3 ? 3 : 1,
  }));
  expect(getPoAttainment(contributions, poMethod)).toBeCloseTo(expected, 4);
});
