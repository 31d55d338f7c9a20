import { compact } from 'es-toolkit';

import { formatRupees } from '../fees/money';
import { formatPercentage } from '../numbers';
import { countClassesToRestore } from '../scoring/attendance';
import { formatCount, formatList } from '../text';
import { getShortFigures } from './evaluateRules';
import {
  CUSTOM_METRIC_LABELS,
  type EligibilityRules,
  type Figure,
  type MinimumCheck,
  type RuleCheck,
} from './types';

export function describeDecision({ isEligible }: { isEligible: boolean }): string {
  return isEligible ? 'Eligible' : 'Not eligible';
}

export function isAttendanceShortfall(check: RuleCheck): boolean {
  return check.kind !== 'dues' && check.metric === 'courseAttendance' && !check.isMet;
}

/** "70%", or "70% in CS301". */
export function describeFigure({ valuePct, courseCode }: Figure, minimumPct: number): string {
  const percentage = formatPercentage(valuePct, [minimumPct]);
  return courseCode === null ? percentage : `${percentage} in ${courseCode}`;
}

/** The figures that decide the check, as a sentence without its full stop. */
export function describeCheck(check: RuleCheck): string {
  if (check.kind === 'dues') {
    return check.isMet ? 'Nothing is overdue' : `${formatRupees(check.overduePaise)} is overdue`;
  }
  const { figures, minimumPct } = check;
  if (figures.length === 0) return `Nothing recorded yet; the minimum is ${minimumPct}%`;
  const shownFigures = check.isMet ? figures.slice(0, 1) : getShortFigures(check);
  const figureList = formatList(shownFigures.map((figure) => describeFigure(figure, minimumPct)));
  const prefix = check.isMet && figures.length > 1 ? 'Lowest ' : '';
  return `${prefix}${figureList}; the minimum is ${minimumPct}%`;
}

function describeMinimumRemedy(check: MinimumCheck, { courseCode, attendance }: Figure): string {
  const { minimumPct } = check;
  if (attendance === null) return `Raise the internal marks in ${courseCode} to ${minimumPct}%.`;
  const classCount = countClassesToRestore(attendance, minimumPct);
  if (classCount === null) return 'A missed class cannot be made up. Ask the college office.';
  const classes =
    classCount === 1 ? 'class' : `${formatCount(classCount, 'class', 'classes')} in a row`;
  const course = courseCode === null ? '' : ` in ${courseCode}`;
  return `Attend the next ${classes}${course} to reach ${minimumPct}%.`;
}

/** What would make the check pass; empty when it does. */
export function listRemedies(check: RuleCheck): string[] {
  if (check.isMet) return [];
  if (check.kind === 'dues') return [`Pay the overdue ${formatRupees(check.overduePaise)}.`];
  return getShortFigures(check).map((figure) => describeMinimumRemedy(check, figure));
}

/** One phrase per rule that is switched on. */
export function describeRules(rules: EligibilityRules, minAttendancePct: number): string[] {
  const scope = rules.attendanceScope === 'course' ? 'in each course' : 'over the term';
  return compact([
    rules.attendanceScope !== 'off' && `Attendance of at least ${minAttendancePct}% ${scope}`,
    rules.requiresNoOverdue && 'No overdue dues',
    ...rules.customRules.map(
      ({ metric, minimumPct }) =>
        `${CUSTOM_METRIC_LABELS[metric]} of at least ${minimumPct}% in each course`,
    ),
  ]);
}
