import { range } from 'es-toolkit';

import { getSessionCellId } from '../records/sessions';
import type { CellsById } from '../records/types';
import { getAttendanceTotal } from '../scoring/attendance';
import { describeCheck, listRemedies } from './describeChecks';
import {
  decideEligibility,
  evaluateRules,
  getApplicableRules,
  type StudentFacts,
} from './evaluateRules';
import { DEFAULT_ELIGIBILITY_RULES, type EligibilityRules } from './types';

function buildCourse(
  presentCount: number,
  sessionCount: number,
  code = 'CS301',
  internalPct: number | null = null,
) {
  return { code, attendance: { presentCount, sessionCount }, internalPct };
}

function decide(facts: Partial<StudentFacts>, rules: Partial<EligibilityRules> = {}) {
  const allFacts = { courses: [], overduePaise: 0, ...facts };
  const checks = evaluateRules({ ...DEFAULT_ELIGIBILITY_RULES, ...rules }, 75, allFacts);
  return {
    ...decideEligibility(checks, null),
    descriptions: checks.map(describeCheck),
    remedies: checks.flatMap(listRemedies),
  };
}

function buildCells(sessions: { date: string; period: number; isPresent: boolean }[]): CellsById {
  return Object.fromEntries(
    sessions.map(({ date, period, isPresent }) => [
      getSessionCellId({ date, period, group: { section: 'A', labBatch: null } }),
      { value: isPresent ? 'present' : 'absent', editedAt: 0, editedBy: 'faculty' },
    ]),
  );
}

test('70% against a minimum of 75% is ineligible, and says what restores it', () => {
  expect(decide({ courses: [buildCourse(7, 10)] })).toMatchObject({
    isEligible: false,
    reasons: ['attendance'],
    remedies: ['Attend the next 2 classes in a row to reach 75%.'],
  });
});

test('149 of 200 sessions is ineligible and is not shown as 75%', () => {
  expect(decide({ courses: [buildCourse(149, 200)] })).toMatchObject({
    isEligible: false,
    descriptions: ['74.5%; the minimum is 75%', 'Nothing is overdue'],
  });
});

test('exactly the minimum is eligible', () => {
  expect(decide({ courses: [buildCourse(150, 200)] }).isEligible).toBe(true);
});

test('a student with no sessions is eligible', () => {
  expect(decide({ courses: [buildCourse(0, 0)] }).isEligible).toBe(true);
});

test('a student who joins after 4 of 10 sessions and attends 5 of 6 has 83.33%', () => {
  const cells = buildCells(
    range(14, 20).map((day) => ({ date: `2026-08-${day}`, period: 1, isPresent: day > 14 })),
  );

  const decision = decide({
    courses: [{ ...buildCourse(0, 0), attendance: getAttendanceTotal(cells) }],
  });

  expect(decision.isEligible).toBe(true);
  expect(decision.checks[0]).toMatchObject({ figures: [{ valuePct: expect.closeTo(83.33, 2) }] });
});

test.each([
  { periods: [1, 1], expectedCount: 1 },
  { periods: [1, 2], expectedCount: 2 },
])('periods $periods on one date are $expectedCount session(s)', ({ periods, expectedCount }) => {
  const cells = buildCells(
    periods.map((period) => ({ date: '2026-08-10', period, isPresent: true })),
  );

  expect(getAttendanceTotal(cells).sessionCount).toBe(expectedCount);
});

test('attendance is pooled over the term unless the rule is per course', () => {
  const courses = [buildCourse(10, 10), buildCourse(6, 10, 'CS305')];

  expect(decide({ courses }).isEligible).toBe(true);
  expect(decide({ courses }, { attendanceScope: 'course' }).remedies).toEqual([
    'Attend the next 6 classes in a row in CS305 to reach 75%.',
  ]);
});

test('an overdue amount is a reason', () => {
  expect(decide({ overduePaise: 600_000 })).toMatchObject({
    reasons: ['dues'],
    remedies: ['Pay the overdue ₹6,000.'],
  });
});

test('a marks rule skips courses without marks', () => {
  const courses = [buildCourse(0, 0, 'CS301', 39.9), buildCourse(0, 0, 'CS305')];
  const rule = { name: 'CIE', metric: 'internalMarks', minimumPct: 40 } as const;

  expect(decide({ courses }, { customRules: [rule] })).toMatchObject({
    reasons: ['CIE'],
    remedies: ['Raise the internal marks in CS301 to 40%.'],
  });
});

test('an override can also bar a student who meets the rules', () => {
  const override = {
    isEligible: false,
    note: 'Malpractice',
    author: { id: 'a', name: 'A' },
    createdAt: 0,
  };

  expect(decideEligibility([], override).isEligible).toBe(false);
});

test('rules of disabled modules do not apply', () => {
  const marksRule = { name: 'CIE', metric: 'internalMarks', minimumPct: 40 } as const;
  const customRules = [
    marksRule,
    { name: 'Labs', metric: 'courseAttendance', minimumPct: 60 } as const,
  ];

  expect(
    getApplicableRules({ ...DEFAULT_ELIGIBILITY_RULES, customRules }, ['eligibility']),
  ).toEqual({
    attendanceScope: 'off',
    requiresNoOverdue: false,
    customRules: [marksRule],
  });
});
