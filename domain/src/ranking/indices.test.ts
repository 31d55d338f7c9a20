import { getEnrolmentMarks, getStudentFacultyMarks } from './indexFormulas';
import { computeIndices, type IndexResult } from './indices';
import type { FigureValues } from './types';

const YEAR = 2025;

/** `values` is `YEAR` and each year before it; the intake is 120 unless stated. */
function computeIndex(title: string, values: FigureValues[]): IndexResult {
  const years = Array.from({ length: 6 }, (_, age) => [
    YEAR - age,
    { sanctionedIntake: 120, admittedCount: 120, ...values[age] },
  ]);
  return computeIndices(Object.fromEntries(years), YEAR).find((index) => index.title === title)!;
}

function buildCadres(professorCount: number, associateCount: number, assistantCount: number) {
  return { professorCount, associateCount, assistantCount };
}

describe("NBA's published examples", () => {
  test('enrolment of 120, 121 and 116 of 120 is 0.99', () => {
    const admissions = [120, 121, 116].map((admittedCount) => ({ admittedCount }));

    expect(computeIndex('Enrolment ratio', admissions)).toMatchObject({ mean: 0.99, marks: 20 });
  });

  test('2357/120, 2345/124 and 2307/125 give a student-faculty ratio of 19.00', () => {
    const years = [
      [2357, 120],
      [2345, 124],
      [2307, 125],
    ].map(([seatCount = 0, facultyCount = 0]) => ({
      ...buildCadres(0, 0, facultyCount),
      postgraduateSeatCount: seatCount - 3 * 120,
    }));

    const { trend, mean, marks } = computeIndex('Student-faculty ratio', years);

    expect(trend.map(({ value }) => value)).toEqual([18.46, 18.91, 19.64]);
    expect([mean, marks]).toEqual([19, 24]);
  });

  test('cadre ratios of 1, 4/2 and 8/9 are capped at 25', () => {
    // 1,620 seats require 9 professors, 18 associates and 54 assistants.
    const year = { ...buildCadres(9, 36, 48), postgraduateSeatCount: 1620 - 3 * 120 };

    expect(computeIndex('Faculty cadre', [year])).toMatchObject({ mean: 31.94, marks: 25 });
  });
});

test('a figure is rounded to two decimals before its band is chosen', () => {
  expect([0.896, 0.894, 0.39].map(getEnrolmentMarks)).toEqual([20, 17, 0]);
  expect([15.004, 15.01, 25.01].map(getStudentFacultyMarks)).toEqual([30, 27, 0]);
});

test('lateral entry adds at most 10% of the intake to the student count', () => {
  const years = [buildCadres(0, 0, 12), { lateralEntryCount: 30 }];

  expect(computeIndex('Student-faculty ratio', years).mean).toBe(31);
});

test('the success rate divides by the seats when the batch is smaller', () => {
  const years = [{ graduatedCount: 99 }, {}, {}, { admittedCount: 100, lateralEntryCount: 12 }];

  expect(computeIndex('Success rate', years)).toMatchObject({ mean: 75, marks: 11.25 });
});

test('the placement index counts jobs, higher studies and entrepreneurs', () => {
  const year = {
    finalYearCount: 125,
    placedCount: 80,
    higherStudiesCount: 15,
    entrepreneurCount: 5,
  };

  expect(computeIndex('Placement index', [year])).toMatchObject({ mean: 80, marks: 24 });
});

test('academic performance scales the GPA by the share promoted', () => {
  const year = { year2AppearedCount: 120, year2PromotedCount: 108, year2MeanGpa: 8 };

  expect(computeIndex('Academic performance, year 2', [year]).marks).toBe(7.2);
});

test("faculty qualification weighs a PhD at 10 and a master's degree at 4", () => {
  const year = { doctorateCount: 6, mastersCount: 12 };

  expect(computeIndex('Faculty qualification', [year]).marks).toBe(15);
});

test('the cadre index is 0 without professors and associates', () => {
  expect(computeIndex('Faculty cadre', [buildCadres(0, 0, 20)]).marks).toBe(0);
});

test('an index without figures has no marks rather than 0', () => {
  expect(computeIndex('Placement index', [])).toMatchObject({ mean: null, marks: null, trend: [] });
});
