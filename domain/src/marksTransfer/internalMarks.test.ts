import { buildCourseSources, buildTests } from '../testing/courseBuilders';
import { buildInternalMarksRows, computeInternalMarks, scaleInternalMarks } from './internalMarks';

function listTotals(options: Parameters<typeof buildCourseSources>[0]) {
  const internalMarks = computeInternalMarks(buildCourseSources(options));
  const rows = buildInternalMarksRows(internalMarks, { scaledMaxMarks: 40, rounding: 'none' });
  return rows.slice(1).map((row) => row.slice(-2));
}

test('weights the internal assessments, counts an absence as 0 and leaves out the end-term', () => {
  const [first, second, third] = buildTests(3);
  const assessments = [
    { ...first!, weightPct: 10 },
    { ...second!, weightPct: 30 },
    { ...third!, kind: 'endterm' as const },
  ];
  const rows = [
    { test1: 100, test2: 50, test3: 5 },
    { test1: 'absent' as const, test2: 50 },
  ];
  expect(listTotals({ assessments, rows })).toEqual([
    [25, null],
    [15, null],
  ]);
});

test('leaves the total blank instead of scaling up incomplete marks', () => {
  const totals = listTotals({
    assessments: buildTests(2),
    rows: [{ test1: 50, test2: 50 }, { test1: 100 }],
  });
  expect(totals[1]).toEqual([null, 'Marks missing for Test 2']);
});

test('needs only the best N of a group', () => {
  expect(
    listTotals({
      assessments: buildTests(2, { groupId: 'retest', weightPct: 0 }),
      assessmentGroups: [{ id: 'retest', name: 'Test and retest', weightPct: 30, bestCount: 1 }],
      rows: [{ test1: 80 }, { test1: 20, test2: 50 }],
    }),
  ).toEqual([
    [32, null],
    [20, null],
  ]);
});

test.each([
  [60.25, 'none', 24.1],
  [60.25, 'nearest', 24],
  [61.25, 'nearest', 25],
  [60.25, 'up', 25],
  [0.1 * 3 * 200, 'up', 24],
] as const)(
  'scales %d percent to 40 marks with rounding %s as %d',
  (internalPct, rounding, expectedMarks) => {
    expect(scaleInternalMarks(internalPct, { scaledMaxMarks: 40, rounding })).toBe(expectedMarks);
  },
);
