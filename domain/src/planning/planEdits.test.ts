import { buildAssessment, buildItem, buildOutcome, buildTests } from '../testing/courseBuilders';
import {
  deleteAssessment,
  deleteAssessmentGroup,
  getTotalWeightPct,
  saveAssessment,
} from './assessmentEdits';
import { copyPlan, type PlanContent } from './copyPlan';
import { addItems, deleteItem, saveChoiceGroup } from './itemEdits';
import { saveOutcome } from './outcomeEdits';
import { getBloomCoverage, getCoCoverage } from './planCoverage';
import { mergeEdit } from './planEditing';

const EITHER_OR = {
  id: 'choice',
  bestCount: 1,
  questions: [{ itemIds: ['q1'] }, { itemIds: ['q2'] }],
};

function buildPlan(fields: Partial<PlanContent> = {}): PlanContent {
  return {
    outcomes: [buildOutcome('co1')],
    assessments: [buildAssessment()],
    assessmentGroups: [],
    ...fields,
  };
}

function buildGroupedPlan(): PlanContent {
  return buildPlan({
    assessments: buildTests(3, { groupId: 'tests', weightPct: 0 }),
    assessmentGroups: [{ id: 'tests', name: 'Tests', weightPct: 20, bestCount: 3 }],
  });
}

describe('mergeEdit', () => {
  const original = { name: 'Quiz', weightPct: 10 };

  test("keeps another editor's change to a different field", () => {
    expect(
      mergeEdit({ ...original, weightPct: 15 }, { ...original, name: 'Quiz 1' }, original),
    ).toEqual({ name: 'Quiz 1', weightPct: 15 });
  });

  test('refuses a different change to the same field', () => {
    expect(() =>
      mergeEdit({ ...original, weightPct: 15 }, { ...original, weightPct: 20 }, original),
    ).toThrow('fieldName=weightPct');
  });
});

test('accepts decimal weights that add up to exactly 100', () => {
  const assessments = [33.33, 33.33].map((weightPct, index) =>
    buildAssessment({ id: `a${index}`, weightPct }),
  );
  const fields = { name: 'Final', kind: 'endterm', date: '2026-12-01', weightPct: 33.34 } as const;
  expect(
    getTotalWeightPct(
      saveAssessment(buildPlan({ assessments }), { id: 'final', fields, original: null }),
    ),
  ).toBe(100);
});

test('keeps the total weight when a group is deleted', () => {
  const { assessments } = deleteAssessmentGroup(buildGroupedPlan(), 'tests');
  expect(assessments.map(({ weightPct }) => weightPct)).toEqual([6.66, 6.67, 6.67]);
});

test('counts no more assessments than a group has left', () => {
  expect(deleteAssessment(buildGroupedPlan(), 'test1').assessmentGroups[0]?.bestCount).toBe(2);
});

test('deletes a choice whose last alternative is deleted', () => {
  const plan = buildPlan({ assessments: [buildAssessment({ choiceGroups: [EITHER_OR] })] });
  expect(deleteItem(plan, 'midterm', 'q2').assessments[0]?.choiceGroups).toEqual([]);
});

test('refuses an item in two choices', () => {
  const plan = buildPlan({ assessments: [buildAssessment({ choiceGroups: [EITHER_OR] })] });
  const edit = {
    id: 'other',
    fields: { bestCount: 1, questions: EITHER_OR.questions },
    original: null,
  };
  expect(() => saveChoiceGroup(plan, 'midterm', edit)).toThrow('itemId=q1');
});

test('refuses the 101st item', () => {
  const items = Array.from({ length: 99 }, (_, index) => buildItem(`extra${index}`));
  expect(() => addItems(buildPlan(), 'midterm', items)).toThrow('itemCount=101');
});

test('refuses the 13th outcome', () => {
  const outcomes = Array.from({ length: 12 }, (_, index) => buildOutcome(`co${index + 1}`));
  const edit = { id: 'co13', fields: { code: 'CO13', statement: 'More' }, original: null };
  expect(() => saveOutcome(buildPlan({ outcomes }), edit)).toThrow('outcomeCount exceeds 12');
});

test('counts shared and optional items in proportion', () => {
  const items = [
    buildItem('q1'),
    buildItem('q2', { coIds: ['co2'] }),
    buildItem('q3', { coIds: ['co1', 'co2'], maxMarks: 6 }),
  ];
  const assessments = [buildAssessment({ items, choiceGroups: [EITHER_OR] })];
  expect([getCoCoverage(assessments, 'co1'), getBloomCoverage(assessments)]).toEqual([
    { itemCount: 2, marks: 8 },
    { itemCount: 3, marks: 16 },
  ]);
});

describe('copyPlan', () => {
  function copyToShortTerm(plan: PlanContent): PlanContent {
    let idCount = 0;
    const programme = { outcomes: [] };
    return copyPlan(plan, {
      source: { programme, term: { startDate: '2026-01-01', endDate: '2026-06-01' } },
      target: { programme, term: { startDate: '2027-01-05', endDate: '2027-03-01' } },
      createId: () => `new${(idCount += 1)}`,
    });
  }

  test('shifts dates and keeps them inside the target term', () => {
    const { assessments } = copyToShortTerm(buildGroupedPlan());
    expect(assessments.map(({ date }) => date)).toEqual(['2027-01-19', '2027-02-19', '2027-03-01']);
  });

  test('points every reference at the new ids', () => {
    const assessments = [buildAssessment({ groupId: 'tests', choiceGroups: [EITHER_OR] })];
    const copy = copyToShortTerm({ ...buildGroupedPlan(), assessments });
    const [assessment] = copy.assessments;
    expect(assessment).toMatchObject({
      groupId: copy.assessmentGroups[0]?.id,
      items: [1, 2].map(() => ({
        id: expect.stringMatching(/^new/),
        coIds: [copy.outcomes[0]?.id],
      })),
      choiceGroups: [{ questions: assessment?.items.map(({ id }) => ({ itemIds: [id] })) }],
    });
  });
});
