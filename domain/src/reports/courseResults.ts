import { groupBy, mean } from 'es-toolkit';

import { getEnrolledStudents } from '../courses/roster';
import type { Assessment, CourseOutcome, CourseRoster } from '../courses/types';
import type { CalculationSettings, ProgrammeOutcome } from '../institution/types';
import { isAtRisk } from '../prediction';
import type { StudentRecord } from '../records/types';
import { computePoResults, getAchievement, getCoAttainment } from '../scoring/attainment';
import { addAttendanceTotals } from '../scoring/attendance';
import { getDistribution } from '../scoring/distribution';
import { addBloomProfiles, getCoTotal, getMarksPct, getMarksTotal } from '../scoring/marksTotals';
import {
  type CourseDefinition,
  type ScoredAssessment,
  type ScoredStudent,
  scoreStudent,
  sortAssessmentsByDate,
} from './studentCourseResult';
import type {
  Achievement,
  AssessmentResult,
  CoResult,
  CourseReport,
  CourseStudentRow,
  CourseSummary,
} from './types';

export interface CourseSources extends CourseDefinition {
  roster: CourseRoster;
  records: Pick<StudentRecord, 'studentId' | 'cells'>[];
  programmeOutcomes: ProgrammeOutcome[];
}

export interface CourseResults {
  summary: CourseSummary;
  report: Omit<CourseReport, 'computedAt'>;
  /** The enrolled students, in roll-number order. */
  students: ScoredStudent[];
}

/** `scoresByStudent` holds, for each student, the assessments whose items are pooled. */
function getPooledAchievement(
  scoresByStudent: ScoredAssessment[][],
  coId: string,
  settings: CalculationSettings,
): Achievement {
  const totals = scoresByStudent.map((scores) =>
    getCoTotal(
      scores.flatMap(({ countedItems }) => countedItems),
      coId,
    ),
  );
  return getAchievement(totals, settings);
}

function computeCoResult(
  { id: coId, code, strengthByPoId }: CourseOutcome,
  students: ScoredStudent[],
  settings: CalculationSettings,
): CoResult {
  const poolAssessments = (isIncluded: (assessment: Assessment) => boolean): Achievement =>
    getPooledAchievement(
      students.map(({ scores }) => scores.filter(({ assessment }) => isIncluded(assessment))),
      coId,
      settings,
    );
  const achievements = {
    ...poolAssessments(() => true),
    internal: poolAssessments(({ kind }) => kind !== 'endterm'),
    endTerm: poolAssessments(({ kind }) => kind === 'endterm'),
  };
  const attainment = getCoAttainment(achievements, settings);
  return { coId, code, strengthByPoId, ...achievements, attainment };
}

function computeAssessmentResult(
  assessment: Assessment,
  students: ScoredStudent[],
  { plan, settings }: CourseDefinition,
): AssessmentResult {
  const scores = students.flatMap((student) =>
    student.scores.filter((score) => score.assessment.id === assessment.id),
  );
  const completePcts = scores.flatMap(({ status, scorePct }) =>
    status === 'complete' ? (scorePct ?? []) : [],
  );
  const scoresByItemId = groupBy(
    scores.flatMap((score) => score.countedItems),
    ({ item }) => item.id,
  );
  const coveredOutcomes = plan.outcomes.filter(({ id }) =>
    assessment.items.some(({ coIds }) => coIds.includes(id)),
  );
  const scoresByStudent = scores.map((score) => [score]);
  return {
    assessmentId: assessment.id,
    name: assessment.name,
    kind: assessment.kind,
    date: assessment.date,
    isLocked: assessment.isLocked,
    enteredCount: scores.filter(({ scorePct }) => scorePct !== null).length,
    meanPct: completePcts.length === 0 ? null : mean(completePcts),
    achievementByCoId: Object.fromEntries(
      coveredOutcomes.map(({ id }) => [id, getPooledAchievement(scoresByStudent, id, settings)]),
    ),
    items: assessment.items.map(({ id: itemId, label, maxMarks, coIds, bloomLevel }) => {
      const itemScores = scoresByItemId[itemId] ?? [];
      const meanPct = getMarksPct(getMarksTotal(itemScores));
      return {
        itemId,
        label,
        maxMarks,
        coIds,
        bloomLevel,
        scoredCount: itemScores.length,
        meanPct,
      };
    }),
  };
}

function buildStudentRow({ enrolment, result }: ScoredStudent): CourseStudentRow {
  const { studentId, name, rollNumber, section } = enrolment;
  const { prediction, attendance } = result;
  const scorePct = getMarksPct(result.total);
  return { studentId, name, rollNumber, section, scorePct, prediction, attendance };
}

/** Every figure of one course. Withdrawn students are left out. */
export function computeCourseResults(sources: CourseSources): CourseResults {
  const { course, plan, roster, records, settings, programmeOutcomes } = sources;
  const cellsByStudentId = new Map(records.map(({ studentId, cells }) => [studentId, cells]));
  const students = getEnrolledStudents(roster).map((enrolment) =>
    scoreStudent(sources, enrolment, cellsByStudentId.get(enrolment.studentId) ?? {}),
  );
  const rows = students.map(buildStudentRow);
  const coResults = plan.outcomes.map((outcome) => computeCoResult(outcome, students, settings));
  const assessments = sortAssessmentsByDate(plan.assessments).map((assessment) =>
    computeAssessmentResult(assessment, students, sources),
  );

  const summary: CourseSummary = {
    courseId: course.id,
    code: course.code,
    title: course.title,
    faculty: course.faculty,
    studentCount: students.length,
    coResults,
    bloomProfile: addBloomProfiles(students.map(({ result }) => result.bloomProfile)),
    attendance: addAttendanceTotals(rows.map(({ attendance }) => attendance)),
    scoreDistribution: getDistribution(rows.map(({ scorePct }) => scorePct)),
    atRiskCount: rows.filter(({ prediction }) => isAtRisk(prediction)).length,
    pendingAssessments: assessments
      .filter(({ isLocked, items }) => !isLocked && items.length > 0)
      .filter(({ enteredCount }) => enteredCount < students.length)
      .map(({ assessmentId, name, date, enteredCount }) => ({
        assessmentId,
        name,
        date,
        enteredCount,
      })),
  };
  const report = {
    ...summary,
    termId: course.termId,
    programmeId: course.programmeId,
    facultyIds: course.faculty.map(({ id }) => id),
    settings,
    poResults: computePoResults(programmeOutcomes, coResults, settings.poMethod),
    assessments,
    students: rows,
  };
  return { summary, report, students };
}
