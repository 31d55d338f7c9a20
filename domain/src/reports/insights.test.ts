import { DEFAULT_SETTINGS } from '../institution/types';
import {
  buildAssessment,
  buildCourseSources,
  buildItem,
  buildOutcome,
  buildTests,
} from '../testing/courseBuilders';
import { computeCourseResults } from './courseResults';
import { explainPoAttainment, explainPrediction } from './explanations';
import {
  findCoHighlights,
  formatRange,
  getProjectionStage,
  listFacultyPerformance,
} from './insights';

const computeResults = (options: Parameters<typeof buildCourseSources>[0]) =>
  computeCourseResults(buildCourseSources(options));

test('a CO below the threshold is never a strength', () => {
  const { students } = computeResults({
    outcomes: [buildOutcome('co1'), buildOutcome('co2')],
    assessments: [
      buildAssessment({ items: [buildItem('q1'), buildItem('q2', { coIds: ['co2'] })] }),
    ],
    rows: [{ q1: 9, q2: 5 }],
  });
  const { strengths, improvementAreas } = findCoHighlights([students[0]!.result]);
  expect([strengths, improvementAreas].map((list) => list.map(({ co }) => co.code))).toEqual([
    ['CO1'],
    ['CO2'],
  ]);
});

test('marks are pending only for assessments that have been held', () => {
  const { summary } = computeResults({ assessments: buildTests(3), rows: [{ test1: 50 }] });
  expect(listFacultyPerformance([summary], '2026-02-15')).toMatchObject([
    { pendingAssessmentCount: 1 },
  ]);
});

test.each([
  [{ test1: 50, test2: 60 }, 'early'],
  [{ test1: 50, test2: 60, test3: 60 }, 'projected'],
  [{ test1: 50, test2: 60, test3: 60, test4: 70 }, 'final'],
])('a projection from %j is %s', (row, expected) => {
  const { students } = computeResults({
    assessments: buildTests(4, { weightPct: 25 }),
    rows: [row],
  });
  expect(getProjectionStage([students[0]!.result])).toBe(expected);
});

test('a range of no width is not shown', () => {
  expect(formatRange({ projectedPct: 60, lowPct: 59.8, highPct: 60.2 })).toBeNull();
});

test('a PO is explained with its actual numbers', () => {
  const contributions = [
    { attainment: 3, strength: 3 },
    { attainment: 1, strength: 1 },
  ];
  expect(
    explainPoAttainment(contributions, DEFAULT_SETTINGS).map(({ calculation }) => calculation),
  ).toEqual(['3×3 + 1×1 = 10', '10 ÷ 4 = 2.50']);
});

test('a projection is explained with its actual numbers', () => {
  const scores = [50, 60, 70].map((scorePct) => ({ scorePct, weightPct: 20 }));
  expect(explainPrediction(scores, DEFAULT_SETTINGS)[2]?.calculation).toBe(
    '60% × 60% + 66.94% × 40% = 62.77%',
  );
});
