import { minBy } from 'es-toolkit';

import type { ActionSubject, StudentMetric } from '../actions/subjects';
import { formatDate } from '../dates';
import { formatMarks, formatPercentage, isAtLeast } from '../numbers';
import { AT_RISK_PCT, isAtRisk } from '../prediction';
import type { CourseDefinition, ScoredStudent } from '../reports/studentCourseResult';
import type { MarksTotal } from '../reports/types';
import { countClassesToRestore, getAttendancePct, isAttendanceShort } from '../scoring/attendance';
import { FUNDAMENTAL_BLOOM_LEVELS, getBloomTotal, getMarksPct } from '../scoring/marksTotals';
import { formatCount, formatList } from '../text';
import type { AssessmentItem } from '../courses/types';
import type { Finding } from './types';

const FALLING_MARKS_DROP_POINTS = 20;

/** The student and their mentor read one finding in different words, under the same id. */
export interface StudentFinding extends Omit<Finding, 'title' | 'nextStep'> {
  studentText: Pick<Finding, 'title' | 'nextStep'> | null;
  staffText: Pick<Finding, 'title' | 'nextStep'> | null;
}

export type StudentRule = (
  definition: CourseDefinition,
  student: ScoredStudent,
) => StudentFinding[];

function identifyFinding(
  { course }: CourseDefinition,
  { enrolment: { studentId } }: ScoredStudent,
  key: string,
  metric: StudentMetric = { kind: 'projection' },
): { id: string; programmeId: string; subject: ActionSubject } {
  return {
    id: `${key}_${course.id}_${studentId}`,
    programmeId: course.programmeId,
    subject: { kind: 'student', studentId, termId: course.termId, courseId: course.id, metric },
  };
}

function describeMarks(total: MarksTotal, thresholdPct: number): string {
  const percentage = formatPercentage(getMarksPct(total) ?? 0, [thresholdPct]);
  return `${formatMarks(total.earnedMarks)} of ${formatMarks(total.maxMarks)} (${percentage})`;
}

/** Names the matching question on which the student scored the lowest share: "Midterm 1, Q3". */
function describeWeakestItem(
  { scores }: ScoredStudent,
  isMatch: (item: AssessmentItem) => boolean,
): string {
  const candidates = scores.flatMap(({ assessment, countedItems }) =>
    countedItems
      .filter(({ item }) => isMatch(item))
      .map(({ item, marks }) => ({
        name: `${assessment.name}, ${item.label}`,
        share: marks / item.maxMarks,
      })),
  );
  return minBy(candidates, ({ share }) => share)?.name ?? 'the last assessment';
}

export const findCosToRevise: StudentRule = (definition, student) => {
  const { course, settings } = definition;
  return student.result.coResults
    .filter(({ isAchieved }) => isAchieved === false)
    .map((co) => ({
      ...identifyFinding(definition, student, `reviseCo_${co.coId}`, { kind: 'co', coId: co.coId }),
      evidence: `Scored ${describeMarks(co, settings.coThresholdPct)} on “${co.statement}”. The threshold is ${settings.coThresholdPct}%.`,
      shortfall: settings.coThresholdPct - (getMarksPct(co) ?? 0),
      studentText: {
        title: `Revise ${co.code} in ${course.title}`,
        nextStep: `Rework ${describeWeakestItem(student, ({ coIds }) => coIds.includes(co.coId))}`,
      },
      staffText: null,
    }));
};

export const findRiskOfFailing: StudentRule = (definition, student) => {
  const { prediction, assessments } = student.result;
  if (prediction === null || !isAtRisk(prediction)) return [];
  const { title } = definition.course;
  const { name } = student.enrolment;
  const countedCount = assessments.filter(({ countedWeightPct }) => countedWeightPct > 0).length;
  const projection = formatPercentage(prediction.projectedPct, [AT_RISK_PCT]);
  return [
    {
      ...identifyFinding(definition, student, 'atRisk'),
      evidence: `The forecast for ${title} is ${projection}, from ${countedCount} assessments.`,
      shortfall: AT_RISK_PCT - prediction.projectedPct,
      studentText: {
        title: `${title} is heading below ${AT_RISK_PCT}%`,
        nextStep: 'Ask your teacher or mentor for a catch-up plan',
      },
      staffText: {
        title: `${name} is heading below ${AT_RISK_PCT}%`,
        nextStep: `Meet ${name} and agree a catch-up plan`,
      },
    },
  ];
};

export const findLowAttendance: StudentRule = (definition, student) => {
  const { attendance } = student.result;
  const { minAttendancePct } = definition.settings;
  if (!isAttendanceShort(attendance, minAttendancePct)) return [];
  const { title } = definition.course;
  const { name } = student.enrolment;
  const attendancePct = getAttendancePct(attendance) ?? 0;
  const classCount = countClassesToRestore(attendance, minAttendancePct);
  const remedy =
    classCount === null
      ? 'every remaining class'
      : `the next ${formatCount(classCount, 'class', 'classes')} in a row to reach ${minAttendancePct}%`;
  return [
    {
      ...identifyFinding(definition, student, 'lowAttendance', { kind: 'attendance' }),
      evidence: `Attended ${attendance.presentCount} of ${formatCount(attendance.sessionCount, 'class', 'classes')} of ${title} (${formatPercentage(attendancePct, [minAttendancePct])}). The minimum is ${minAttendancePct}%.`,
      shortfall: minAttendancePct - attendancePct,
      studentText: { title: `Attendance is short in ${title}`, nextStep: `Attend ${remedy}` },
      staffText: {
        title: `${name} is short of attendance`,
        nextStep: `Ask ${name} to attend ${remedy}`,
      },
    },
  ];
};

export const findWeakFundamentals: StudentRule = (definition, student) => {
  const { coThresholdPct } = definition.settings;
  const total = getBloomTotal(student.result.bloomProfile, FUNDAMENTAL_BLOOM_LEVELS);
  const scorePct = getMarksPct(total);
  if (scorePct === null || isAtLeast(scorePct, coThresholdPct)) return [];
  const weakestItem = describeWeakestItem(student, ({ bloomLevel }) =>
    FUNDAMENTAL_BLOOM_LEVELS.includes(bloomLevel),
  );
  return [
    {
      ...identifyFinding(definition, student, 'practiseFundamentals', { kind: 'fundamentals' }),
      evidence: `Scored ${describeMarks(total, coThresholdPct)} on Remember and Understand questions. The threshold is ${coThresholdPct}%.`,
      shortfall: coThresholdPct - scorePct,
      studentText: {
        title: `Practise the fundamentals of ${definition.course.title}`,
        nextStep: `Go over the definitions behind ${weakestItem}`,
      },
      staffText: null,
    },
  ];
};

/** Looks at the latest three papers that the student sat; an absence is `findMissedAssessments`. */
export const findFallingMarks: StudentRule = (definition, student) => {
  const latestPcts = student.result.assessments
    .flatMap(({ status, scorePct }) => (status === 'complete' ? (scorePct ?? []) : []))
    .slice(-3);
  const [firstPct, secondPct, thirdPct] = latestPcts;
  if (firstPct === undefined || secondPct === undefined || thirdPct === undefined) return [];
  const dropPoints = firstPct - thirdPct;
  const hasTwoDrops = firstPct > secondPct && secondPct > thirdPct;
  if (!hasTwoDrops || !isAtLeast(dropPoints, FALLING_MARKS_DROP_POINTS)) return [];
  const { title } = definition.course;
  const { name } = student.enrolment;
  return [
    {
      ...identifyFinding(definition, student, 'fallingMarks'),
      evidence: `The last three scores in ${title} were ${formatList(latestPcts.map((pct) => formatPercentage(pct)))}.`,
      shortfall: dropPoints,
      studentText: {
        title: `Marks are falling in ${title}`,
        nextStep: 'Go through the last paper with your teacher',
      },
      staffText: { title: `${name}’s marks are falling`, nextStep: `Ask ${name} what has changed` },
    },
  ];
};

export const findMissedAssessments: StudentRule = (definition, student) => {
  const { name } = student.enrolment;
  return student.result.assessments
    .filter(({ status }) => status === 'absent')
    .map((assessment) => ({
      ...identifyFinding(definition, student, `missedAssessment_${assessment.assessmentId}`),
      evidence: `Absent on ${formatDate(assessment.date)} in ${definition.course.title}. It counts as 0% with a weight of ${formatMarks(assessment.countedWeightPct)}%.`,
      shortfall: assessment.countedWeightPct,
      studentText: null,
      staffText: {
        title: `${name} missed ${assessment.name}`,
        nextStep: `Ask ${name} why, and whether a retest is needed`,
      },
    }));
};
