import fc from 'fast-check';

import type { MarkValue } from '../records/types';
import { getCreativeQuotient } from '../scoring/marksTotals';
import {
  buildAssessment,
  buildCourseSources,
  buildItem,
  buildOutcome,
  buildTests,
} from '../testing/courseBuilders';
import { computeCourseResults } from './courseResults';

type Options = Parameters<typeof buildCourseSources>[0];

const computeResults = (options: Options) => computeCourseResults(buildCourseSources(options));
const computeFirstStudent = (options: Options) => computeResults(options).students[0]!.result;

function computeCoOutOf20(marks: MarkValue[], options: Partial<Options> = {}) {
  const assessments = [buildAssessment({ items: [buildItem('q1', { maxMarks: 20 })] })];
  return computeResults({ assessments, rows: marks.map((q1) => ({ q1 })), ...options }).report
    .coResults[0];
}

describe('CO attainment', () => {
  test.each([
    [[15, 12, 10, 8], 2, 4, 1],
    [[15, 0], 1, 2, 1],
    [[15, 12, null, 'absent'], 2, 2, 3],
    [[null], 0, 0, null],
  ] as const)('marks of %j out of 20', (marks, achievedCount, scoredCount, level) => {
    expect(computeCoOutOf20([...marks])).toMatchObject({ achievedCount, scoredCount, level });
  });

  test('follows the threshold', () => {
    const result = computeCoOutOf20([15, 12, 10, 8], { settings: { coThresholdPct: 50 } });
    expect(result).toMatchObject({ achievedCount: 3, level: 3 });
  });

  test('leaves out a withdrawn student', () => {
    const result = computeCoOutOf20([15, 12, 10, 8], {
      enrolmentOverrides: { student4: { status: 'withdrawn' } },
    });
    expect(result).toMatchObject({ achievedCount: 2, scoredCount: 3, level: 2 });
  });

  test('1.4 + 2.8 + 1.8 of 10 reaches a threshold of 60', () => {
    const items = [
      buildItem('a', { maxMarks: 3 }),
      buildItem('b', { maxMarks: 4 }),
      buildItem('c', { maxMarks: 3 }),
    ];
    const result = computeFirstStudent({
      assessments: [buildAssessment({ items })],
      rows: [{ a: 1.4, b: 2.8, c: 1.8 }],
    });
    expect(result.coResults[0]?.isAchieved).toBe(true);
  });

  test('splits an item equally among its COs', () => {
    const result = computeFirstStudent({
      outcomes: [buildOutcome('co1'), buildOutcome('co2')],
      assessments: [
        buildAssessment({ items: [buildItem('q1', { coIds: ['co1', 'co2'] }), buildItem('q2')] }),
      ],
      rows: [{ q1: 8, q2: 2 }],
    });
    expect(result.coResults).toMatchObject([
      { earnedMarks: 6, maxMarks: 15 },
      { earnedMarks: 4, maxMarks: 5 },
    ]);
  });

  test('pools the assessments for the course and keeps each one apart too', () => {
    const { report } = computeResults({
      assessments: buildTests(2),
      rows: [{ test1: 50, test2: 70 }],
    });
    const levels = [
      ...report.assessments.map(({ achievementByCoId }) => achievementByCoId.co1),
      report.coResults[0],
    ];
    expect(levels.map((achievement) => achievement?.level)).toEqual([0, 3, 3]);
  });

  test('the weighted method blends the internal and end-term levels', () => {
    const [internal, endTerm] = buildTests(2);
    const { report } = computeResults({
      assessments: [internal!, { ...endTerm!, kind: 'endterm' }],
      rows: [{ test1: 90, test2: 10 }],
      settings: { coMethod: 'weighted', internalWeightPct: 40 },
    });
    expect(report.coResults[0]?.attainment).toBe(1.2);
  });
});

describe('creative quotient', () => {
  const assessments = [
    buildAssessment({ items: [buildItem('q1', { maxMarks: 20, bloomLevel: 6 }), buildItem('q2')] }),
  ];

  test.each([
    [{ q1: 14, q2: 1 }, 70],
    [{ q2: 9 }, null],
  ])('is taken from the attempted Bloom 5–6 items of %j', (row, expected) => {
    expect(
      getCreativeQuotient(computeFirstStudent({ assessments, rows: [row] }).bloomProfile),
    ).toBe(expected);
  });
});

describe('prediction input', () => {
  test('skips a half-entered paper', () => {
    const assessments = [...buildTests(1), buildAssessment()];
    expect(
      computeFirstStudent({ assessments, rows: [{ test1: 80, q1: 0 }] }).prediction,
    ).toBeNull();
  });

  test('counts an absence as 0%', () => {
    const assessments = buildTests(2, { weightPct: 50 });
    const { prediction } = computeFirstStudent({
      assessments,
      rows: [{ test1: 80, test2: 'absent' }],
    });
    expect(prediction?.projectedPct).toBe(40);
  });

  test('gives a group’s weight to its best N', () => {
    const { assessments } = computeFirstStudent({
      assessments: buildTests(3, { groupId: 'tests', weightPct: 0 }),
      assessmentGroups: [{ id: 'tests', name: 'Tests', weightPct: 30, bestCount: 2 }],
      rows: [{ test1: 80, test2: 20, test3: 60 }],
    });
    expect(assessments.map(({ countedWeightPct }) => countedWeightPct)).toEqual([15, 0, 15]);
  });
});

describe('for any marks', () => {
  const mark = fc.oneof(
    fc.integer({ min: 0, max: 1000 }).map((hundredths) => hundredths / 100),
    fc.constantFrom(null, 'absent' as const),
  );
  const rowLists = fc.array(fc.record({ q1: mark, q2: mark, q3: mark }), { maxLength: 25 });
  const plan = {
    outcomes: [buildOutcome('co1'), buildOutcome('co2', { strengthByPoId: { po1: 1, po2: 2 } })],
    assessments: [
      buildAssessment({
        items: [buildItem('q1', { coIds: ['co1', 'co2'] }), buildItem('q2', { bloomLevel: 6 })],
      }),
      buildAssessment({ id: 'final', items: [buildItem('q3', { coIds: ['co2'], bloomLevel: 5 })] }),
    ],
  };
  const expectWithin = (values: (number | null)[], maximum: number) =>
    expect(values.filter((value) => value !== null && !(value >= 0 && value <= maximum))).toEqual(
      [],
    );

  test('CO and PO attainment stay within 0–3', () => {
    fc.assert(
      fc.property(rowLists, (rows) => {
        const { coResults, poResults } = computeResults({ ...plan, rows }).report;
        expectWithin(
          [...coResults, ...poResults].map(({ attainment }) => attainment),
          3,
        );
      }),
      { seed: 1 },
    );
  });

  test('the creative quotient and the projection stay within 0–100', () => {
    fc.assert(
      fc.property(rowLists, (rows) => {
        const figures = computeResults({ ...plan, rows }).students.flatMap(({ result }) => [
          getCreativeQuotient(result.bloomProfile),
          result.prediction?.projectedPct ?? null,
        ]);
        expectWithin(figures, 100);
      }),
      { seed: 2 },
    );
  });

  test('class and student figures do not depend on the order of the students', () => {
    fc.assert(
      fc.property(rowLists, (rows) => {
        const forward = computeResults({ ...plan, rows });
        const backward = computeResults({ ...plan, rows: [...rows].reverse() });
        expect([backward.summary, backward.students.map(({ result }) => result).reverse()]).toEqual(
          [forward.summary, forward.students.map(({ result }) => result)],
        );
      }),
      { seed: 3 },
    );
  });
});
