import { sumBy } from 'es-toolkit';

import { getEnrolledStudents } from '../courses/roster';
import type { Assessment, CourseRoster, Enrolment } from '../courses/types';
import type { ExportTable } from '../files/types';
import { formatMarks, isAtLeast, roundTo } from '../numbers';
import type { StudentRecord } from '../records/types';
import {
  type CourseDefinition,
  scoreStudent,
  sortAssessmentsByDate,
} from '../reports/studentCourseResult';
import type { StudentAssessmentResult } from '../reports/types';
import { getAssessmentMaxMarks } from '../scoring/assessmentScore';
import { formatList } from '../text';
import { ABSENT_TEXT } from './cellText';
import type { RoundingMode } from './commands';
import { getStudentCells, STUDENT_HEADINGS } from './marksSheet';

export interface InternalMarksSources extends CourseDefinition {
  roster: CourseRoster;
  records: Pick<StudentRecord, 'studentId' | 'cells'>[];
}

export interface InternalMarksScale {
  scaledMaxMarks: number;
  rounding: RoundingMode;
}

export interface InternalMarks {
  /** The weighted assessments other than the end-term that have marks, in date order. */
  includedAssessments: Assessment[];
  /** Those that have no marks yet. */
  pendingAssessments: Assessment[];
  /** The share of the final result that `includedAssessments` carry. */
  weightPct: number;
  students: {
    enrolment: Enrolment;
    /** Follows `includedAssessments`. */
    results: StudentAssessmentResult[];
    /** Null when marks are missing: scaling up the rest would misstate the total. */
    internalPct: number | null;
  }[];
}

/** The weighted assessments other than the end-term, in date order. */
export function getInternalAssessments({ assessments }: CourseDefinition['plan']): Assessment[] {
  return sortAssessmentsByDate(assessments).filter(
    ({ kind, weightPct, groupId }) => kind !== 'endterm' && (weightPct > 0 || groupId !== null),
  );
}

export function computeInternalMarks(sources: InternalMarksSources): InternalMarks {
  const cellsByStudentId = new Map(
    sources.records.map(({ studentId, cells }) => [studentId, cells]),
  );
  const scoredStudents = getEnrolledStudents(sources.roster).map((enrolment) =>
    scoreStudent(sources, enrolment, cellsByStudentId.get(enrolment.studentId) ?? {}),
  );
  const startedIds = new Set(
    scoredStudents
      .flatMap(({ result }) => result.assessments)
      .flatMap(({ assessmentId, status }) => (status === 'blank' ? [] : [assessmentId])),
  );
  const assessments = getInternalAssessments(sources.plan);
  const includedAssessments = assessments.filter(({ id }) => startedIds.has(id));
  const includedIds = includedAssessments.map(({ id }) => id);
  const fullWeightPct =
    sumBy(includedAssessments, ({ weightPct }) => weightPct) +
    sumBy(sources.plan.assessmentGroups, ({ id, weightPct, bestCount }) => {
      const memberCount = includedAssessments.filter(({ groupId }) => groupId === id).length;
      return (weightPct * Math.min(memberCount, bestCount)) / bestCount;
    });

  return {
    includedAssessments,
    weightPct: fullWeightPct,
    pendingAssessments: assessments.filter(({ id }) => !startedIds.has(id)),
    students: scoredStudents.map(({ enrolment, result }) => {
      const results = result.assessments.filter(({ assessmentId }) =>
        includedIds.includes(assessmentId),
      );
      const isComplete =
        results.every(({ status }) => status !== 'partial') &&
        isAtLeast(
          sumBy(results, ({ countedWeightPct }) => countedWeightPct),
          fullWeightPct,
        );
      return { enrolment, results, internalPct: isComplete ? result.internalPct : null };
    }),
  };
}

export function scaleInternalMarks(
  internalPct: number,
  { scaledMaxMarks, rounding }: InternalMarksScale,
): number {
  const marks = (internalPct * scaledMaxMarks) / 100;
  if (rounding === 'none') return roundTo(marks, 2);
  const nearestMarks = roundTo(marks, 0);
  const roundsUp = rounding === 'up' && !isAtLeast(nearestMarks, marks);
  return Math.min(roundsUp ? nearestMarks + 1 : nearestMarks, scaledMaxMarks);
}

function getResultCell({ status, earnedMarks }: StudentAssessmentResult): string | number | null {
  if (status === 'absent') return ABSENT_TEXT;
  return status === 'complete' ? earnedMarks : null;
}

export function buildInternalMarksRows(
  { includedAssessments, students }: InternalMarks,
  scale: InternalMarksScale,
): ExportTable['rows'] {
  const header = [
    ...STUDENT_HEADINGS,
    ...includedAssessments.map(
      (assessment) => `${assessment.name} (${formatMarks(getAssessmentMaxMarks(assessment))})`,
    ),
    `Internal total (${formatMarks(scale.scaledMaxMarks)})`,
    'Remarks',
  ];
  const studentRows = students.map(({ enrolment, results, internalPct }) => {
    const missingNames = results
      .filter(({ scorePct }) => scorePct === null)
      .map(({ name }) => name);
    return [
      ...getStudentCells(enrolment),
      ...results.map(getResultCell),
      ...(internalPct === null
        ? [null, `Marks missing for ${formatList(missingNames)}`]
        : [scaleInternalMarks(internalPct, scale), null]),
    ];
  });
  return [header, ...studentRows];
}
