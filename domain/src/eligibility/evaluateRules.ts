import { compact, sortBy } from 'es-toolkit';

import type { ModuleName } from '../institution/types';
import { isAtLeast } from '../numbers';
import type { AttendanceTotal, StudentCourseResult } from '../reports/types';
import { addAttendanceTotals, getAttendancePct } from '../scoring/attendance';
import type {
  CustomMetric,
  DuesCheck,
  EligibilityDecision,
  EligibilityOverride,
  EligibilityRules,
  Figure,
  MinimumCheck,
  RuleCheck,
} from './types';

type CourseFigures = Pick<StudentCourseResult, 'code' | 'attendance' | 'internalPct'>;

export interface StudentFacts {
  courses: CourseFigures[];
  overduePaise: number;
}

/** Leaves out the rules whose module is disabled. */
export function getApplicableRules(
  rules: EligibilityRules,
  enabledModules: ModuleName[],
): EligibilityRules {
  const hasAttendance = enabledModules.includes('attendance');
  return {
    attendanceScope: hasAttendance ? rules.attendanceScope : 'off',
    requiresNoOverdue: rules.requiresNoOverdue && enabledModules.includes('fees'),
    customRules: rules.customRules.filter(
      ({ metric }) => hasAttendance || metric !== 'courseAttendance',
    ),
  };
}

function getAttendanceFigure(courseCode: string | null, total: AttendanceTotal): Figure | null {
  const valuePct = getAttendancePct(total);
  return valuePct === null ? null : { courseCode, valuePct, attendance: total };
}

function getCourseFigures(courses: CourseFigures[], metric: CustomMetric): (Figure | null)[] {
  return courses.map(({ code, attendance, internalPct }) => {
    if (metric === 'courseAttendance') return getAttendanceFigure(code, attendance);
    return internalPct === null
      ? null
      : { courseCode: code, valuePct: internalPct, attendance: null };
  });
}

export function getShortFigures(check: Pick<MinimumCheck, 'figures' | 'minimumPct'>): Figure[] {
  return check.figures.filter(({ valuePct }) => !isAtLeast(valuePct, check.minimumPct));
}

function checkMinimum(
  rule: Omit<MinimumCheck, 'isMet' | 'figures'>,
  candidates: (Figure | null)[],
): MinimumCheck {
  const figures = sortBy(compact(candidates), ['valuePct', 'courseCode']);
  return { ...rule, figures, isMet: getShortFigures({ ...rule, figures }).length === 0 };
}

export function checkDues(overduePaise: number): DuesCheck {
  return { kind: 'dues', name: 'Dues', overduePaise, isMet: overduePaise === 0 };
}

export function evaluateRules(
  { attendanceScope, requiresNoOverdue, customRules }: EligibilityRules,
  minAttendancePct: number,
  { courses, overduePaise }: StudentFacts,
): RuleCheck[] {
  const termAttendance = addAttendanceTotals(courses.map(({ attendance }) => attendance));
  const attendanceCheck = checkMinimum(
    {
      kind: 'attendance',
      name: 'Attendance',
      metric: 'courseAttendance',
      minimumPct: minAttendancePct,
    },
    attendanceScope === 'course'
      ? getCourseFigures(courses, 'courseAttendance')
      : [getAttendanceFigure(null, termAttendance)],
  );
  return compact([
    attendanceScope !== 'off' && attendanceCheck,
    requiresNoOverdue && checkDues(overduePaise),
    ...customRules.map((rule) =>
      checkMinimum({ kind: 'custom', ...rule }, getCourseFigures(courses, rule.metric)),
    ),
  ]);
}

export function decideEligibility(
  checks: RuleCheck[],
  override: EligibilityOverride | null,
): EligibilityDecision {
  const reasons = checks
    .filter(({ isMet }) => !isMet)
    .map(({ kind, name }) => (kind === 'custom' ? name : kind));
  return { checks, reasons, override, isEligible: override?.isEligible ?? reasons.length === 0 };
}
