import { findImprovementAreas } from './improvementAreas';
import { formatRating, getRatingChange, summarizeFeedback, summarizeSkills } from './summaries';
import type { FeedbackReport, SkillRating } from './types';

function buildReport(averageById: Record<string, number>, responseCount = 5): FeedbackReport {
  return {
    courseId: 'course',
    programmeId: 'programme',
    termId: 'term',
    termStartDate: '2026-07-01',
    code: 'CS301',
    title: 'Data Structures',
    faculty: [],
    facultyIds: ['first', 'second'],
    responseCount,
    confidenceByCoId: {},
    items: Object.entries(averageById).map(([id, average]) => ({
      id,
      label: id,
      statement: id,
      average,
      ratingCount: responseCount,
    })),
  };
}

function buildSkillRating(ratingById: Record<string, number>): SkillRating {
  return {
    courseId: 'course',
    termId: 'term',
    studentId: 'student',
    ratedBy: { id: 'faculty', name: 'Faculty' },
    items: Object.entries(ratingById).map(([id, rating]) => ({
      id,
      label: id,
      statement: id,
      rating,
    })),
    updatedAt: 0,
  };
}

describe('summarizeFeedback', () => {
  test('returns null without a report', () => {
    expect(summarizeFeedback([])).toBeNull();
  });

  test('names the top 2 and the bottom 2 items', () => {
    expect(summarizeFeedback([buildReport({ a: 3, b: 5, c: 2, d: 4, e: 3.5 })])).toMatchObject({
      score: 3.5,
      strengths: [{ id: 'b' }, { id: 'd' }],
      improvementAreas: [{ id: 'c' }, { id: 'a' }],
    });
  });

  test.each([1, 2, 3, 4, 6])('lists no item twice among %i equal items', (itemCount) => {
    const averageById = Object.fromEntries([...'abcdef'].slice(0, itemCount).map((id) => [id, 4]));
    const summary = summarizeFeedback([buildReport(averageById)]);
    const ids = [...(summary?.strengths ?? []), ...(summary?.improvementAreas ?? [])].map(
      ({ id }) => id,
    );

    expect(ids).toHaveLength(Math.min(itemCount, 4));
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('weights each course by its responses', () => {
    const summary = summarizeFeedback([buildReport({ a: 5 }, 15), buildReport({ a: 1 }, 5)]);

    expect(summary).toMatchObject({ score: 4, responseCount: 20 });
  });
});

test('summarizeSkills leaves a skipped skill out of its average', () => {
  const ratings = [buildSkillRating({ a: 4, b: 2 }), buildSkillRating({ a: 5 })];

  expect(summarizeSkills(ratings)?.items).toMatchObject([{ average: 4.5 }, { average: 2 }]);
});

test.each([
  [4.25, '4.3'],
  [3, '3.0'],
  [2.94, '2.9'],
  [2.96, '2.96'],
  [2.998, '2.99'],
])('formatRating shows %d as %s', (average, expectedText) => {
  expect(formatRating(average)).toBe(expectedText);
});

test('getRatingChange is the difference of the displayed figures', () => {
  expect(getRatingChange(4.26, 4.14)).toBe(0.2);
});

describe('findImprovementAreas', () => {
  test('does not fire at exactly 3.0', () => {
    expect(findImprovementAreas(buildReport({ pace: 3 }))).toEqual([]);
  });

  test('tells each faculty member of an item below 3.0', () => {
    const finding = { evidence: '5 students rated “pace” 2.8 of 5, below 3.0.' };

    expect(findImprovementAreas(buildReport({ pace: 2.8, clarity: 4 }))).toMatchObject([
      { ruleCode: 'improvementArea', target: { id: 'first' }, finding },
      { ruleCode: 'improvementArea', target: { id: 'second' }, finding },
    ]);
  });
});
