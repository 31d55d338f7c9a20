import { DEFAULT_SETTINGS } from '../institution/types';
import { computeCourseResults } from '../reports/courseResults';
import { buildProgrammeCourseEntry, summarizeProgramme } from '../reports/programmeResults';
import {
  buildAssessment,
  buildCourseSources,
  buildItem,
  buildOutcome,
  buildTests,
} from '../testing/courseBuilders';
import { findPosBelowTarget } from './classRules';
import { listCourseFindings } from './courseFindings';
import type { RuleCode } from './types';

type Options = Parameters<typeof buildCourseSources>[0];

function runRule(ruleCode: RuleCode, options: Options) {
  const sources = buildCourseSources({ assessments: buildTests(3), ...options });
  return listCourseFindings(sources, computeCourseResults(sources))
    .filter((entry) => entry.ruleCode === ruleCode)
    .map(({ target, finding }) => ({ targetId: target.id, ...finding }));
}

const listTargets = (ruleCode: RuleCode, options: Options) =>
  runRule(ruleCode, options).map(({ targetId }) => targetId);

describe('revise CO', () => {
  const assessments = [buildAssessment()];

  test('gives the student their marks and their weakest question', () => {
    expect(runRule('reviseCo', { assessments, rows: [{ q1: 7, q2: 2 }] })[0]).toMatchObject({
      targetId: 'student1',
      title: 'Revise CO1 in Data Structures',
      evidence: expect.stringContaining('9 of 20 (45%)'),
      nextStep: 'Rework Midterm, Q2',
    });
  });

  test('tells the faculty how many more students would reach the threshold', () => {
    const rows = [15, 12, 10, 8].map((marks) => ({ q1: marks / 2, q2: marks / 2 }));
    expect(runRule('reviseCo', { assessments, rows }).at(-1)).toMatchObject({
      targetId: 'faculty1',
      evidence: '2 of 4 students (50%) met the threshold. 1 more would lift the class to 60%.',
    });
  });

  test('is silent at exactly the threshold', () => {
    expect(runRule('reviseCo', { assessments, rows: [{ q1: 6, q2: 6 }] })).toEqual([]);
  });
});

describe('at risk', () => {
  const rows = [{ test1: 30, test2: 35 }];

  test('goes to the student and the mentor', () => {
    expect(listTargets('atRisk', { rows })).toEqual(['student1', 'mentor1']);
  });

  test('goes to the course faculty when there is no mentor', () => {
    const enrolmentOverrides = { student1: { mentorId: null } };
    expect(listTargets('atRisk', { rows, enrolmentOverrides })).toEqual(['student1', 'faculty1']);
  });

  test('is silent at exactly 40%', () => {
    expect(listTargets('atRisk', { rows: [{ test1: 40, test2: 40 }] })).toEqual([]);
  });
});

test('low attendance says how many classes in a row restore it', () => {
  const rows = [{ session_1: 'present', session_2: 'absent' } as const];
  expect(runRule('lowAttendance', { rows }).map(({ nextStep }) => nextStep)).toEqual([
    'Attend the next 2 classes in a row to reach 75%',
    'Ask Student 1 to attend the next 2 classes in a row to reach 75%',
  ]);
});

test('practise fundamentals looks only at Bloom 1–2', () => {
  const items = [buildItem('q1', { bloomLevel: 2 }), buildItem('q2', { bloomLevel: 3 })];
  const rows = [
    { q1: 5, q2: 10 },
    { q1: 6, q2: 0 },
  ];
  expect(
    listTargets('practiseFundamentals', { assessments: [buildAssessment({ items })], rows }),
  ).toEqual(['student1']);
});

test.each([
  [
    [70, 60, 50],
    ['student1', 'mentor1'],
  ],
  [[70, 60, 51], []],
  [[70, 70, 30], []],
])('falling marks for %j goes to %j', ([test1 = 0, test2 = 0, test3 = 0], expected) => {
  expect(listTargets('fallingMarks', { rows: [{ test1, test2, test3 }] })).toEqual(expected);
});

test('a missed assessment goes to the mentor alone', () => {
  expect(listTargets('missedAssessment', { rows: [{ test1: 'absent' }] })).toEqual(['mentor1']);
});

test('plan gaps name a CO without items or mapping, and the lack of Bloom 5–6', () => {
  const outcomes = [buildOutcome('co1'), buildOutcome('co2', { strengthByPoId: {} })];
  expect(runRule('planGap', { outcomes, rows: [] }).map(({ title }) => title)).toEqual([
    'CS301: CO2 has no question',
    'CS301: CO2 maps to no PO',
    'CS301: No question asks students to evaluate or create',
  ]);
});

test('a PO below its target names the CO that lowers it', () => {
  const sources = buildCourseSources({
    outcomes: [buildOutcome('co1'), buildOutcome('co2')],
    assessments: [
      buildAssessment({ items: [buildItem('q1'), buildItem('q2', { coIds: ['co2'] })] }),
    ],
    rows: [{ q1: 9, q2: 1 }],
  });
  const entries = [buildProgrammeCourseEntry(computeCourseResults(sources))];
  const programme = {
    id: 'cse',
    name: 'Computing',
    code: 'CSE',
    outcomes: sources.programmeOutcomes,
  };
  const findings = findPosBelowTarget(
    summarizeProgramme(programme, entries, DEFAULT_SETTINGS),
    'term1',
    entries,
  );
  expect(findings.map(({ evidence }) => evidence)).toEqual([
    '1.50 against a target of 2.00. Lowered most by CS301 CO2 (level 0).',
  ]);
});
