import { sortBy } from 'es-toolkit';

import type { Assessment, Course, CoursePlan, Enrolment } from '../courses/types';
import type { CalculationSettings } from '../institution/types';
import { predictEndTerm } from '../prediction';
import type { CellsById } from '../records/types';
import { type AssessmentScore, scoreAssessment } from '../scoring/assessmentScore';
import { isCoAchieved } from '../scoring/attainment';
import { getAttendanceTotal } from '../scoring/attendance';
import { getBloomProfile, getCoTotal, getMarksTotal } from '../scoring/marksTotals';
import { getCountedWeights, getWeightedMeanPct, type WeightedScore } from '../scoring/weights';
import type { StudentAssessmentResult, StudentCourseResult } from './types';

export interface CourseDefinition {
  course: Pick<Course, 'id' | 'programmeId' | 'termId' | 'code' | 'title' | 'faculty'>;
  plan: Pick<CoursePlan, 'outcomes' | 'assessments' | 'assessmentGroups'>;
  settings: CalculationSettings;
}

export interface ScoredAssessment extends AssessmentScore {
  assessment: Assessment;
}

/** One student's scores down to the item, and the result that is stored from them. */
export interface ScoredCells {
  scores: ScoredAssessment[];
  result: StudentCourseResult;
}

export interface ScoredStudent extends ScoredCells {
  enrolment: Enrolment;
}

export function sortAssessmentsByDate(assessments: Assessment[]): Assessment[] {
  return sortBy(assessments, ['date']);
}

/** The input of `predictEndTerm` and `getTargetOutlook`. */
export function getWeightedScores(assessments: StudentAssessmentResult[]): WeightedScore[] {
  return assessments.flatMap(({ scorePct, countedWeightPct }) =>
    scorePct === null || countedWeightPct === 0 ? [] : [{ scorePct, weightPct: countedWeightPct }],
  );
}

function buildAssessmentResults(
  scores: ScoredAssessment[],
  plan: CourseDefinition['plan'],
): StudentAssessmentResult[] {
  const completedAssessments = scores.flatMap(({ assessment, scorePct }) =>
    scorePct === null ? [] : [{ assessment, scorePct }],
  );
  const weightById = getCountedWeights(completedAssessments, plan.assessmentGroups);
  return scores.map(({ assessment, status, scorePct, earnedMarks, maxMarks }) => ({
    assessmentId: assessment.id,
    name: assessment.name,
    kind: assessment.kind,
    date: assessment.date,
    status,
    scorePct,
    earnedMarks,
    maxMarks,
    countedWeightPct: weightById.get(assessment.id) ?? 0,
  }));
}

export function scoreCells(
  { course, plan, settings }: CourseDefinition,
  cells: CellsById,
): ScoredCells {
  const scores = sortAssessmentsByDate(plan.assessments).map((assessment) => ({
    assessment,
    ...scoreAssessment(assessment, cells),
  }));
  const countedItems = scores.flatMap((score) => score.countedItems);
  const assessments = buildAssessmentResults(scores, plan);
  const internalAssessments = assessments.filter(({ kind }) => kind !== 'endterm');
  const result: StudentCourseResult = {
    courseId: course.id,
    programmeId: course.programmeId,
    code: course.code,
    title: course.title,
    faculty: course.faculty,
    assessments,
    coResults: plan.outcomes.map(({ id: coId, code, statement, strengthByPoId }) => {
      const total = getCoTotal(countedItems, coId);
      const isAchieved = isCoAchieved(total, settings.coThresholdPct);
      return { coId, code, statement, strengthByPoId, ...total, isAchieved };
    }),
    bloomProfile: getBloomProfile(countedItems),
    total: getMarksTotal(countedItems),
    internalPct: getWeightedMeanPct(getWeightedScores(internalAssessments)),
    prediction: predictEndTerm(getWeightedScores(assessments), {
      isDamped: settings.isPredictionDamped,
    }),
    attendance: getAttendanceTotal(cells),
  };
  return { scores, result };
}

export function scoreStudent(
  definition: CourseDefinition,
  enrolment: Enrolment,
  cells: CellsById,
): ScoredStudent {
  return { enrolment, ...scoreCells(definition, cells) };
}
