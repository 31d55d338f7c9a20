import { mean, uniqBy } from 'es-toolkit';

import { MAX_RATING } from '../feedback/types';
import type { ProgrammeOutcome } from '../institution/types';
import { roundTo } from '../numbers';
import type { PoResult } from '../reports/types';
import { computePoResults, getMeanAttainment, MAX_LEVEL } from '../scoring/attainment';
import type { CourseEvidence, OutcomeSurvey } from './types';

/** Every figure is on the 0–3 scale, and null where there is no data. */
export interface OutcomeAttainment {
  outcome: ProgrammeOutcome;
  /** The mean over the courses that address the outcome, as SAR table 3.8.1 defines it. */
  direct: number | null;
  /** From the CO questions of course feedback. */
  feedback: number | null;
  indirect: number | null;
  overall: number | null;
}

/** Converts an average rating out of `maxRating` to the 0–3 scale. */
function scaleRating(average: number, maxRating: number): number {
  return (average / maxRating) * MAX_LEVEL;
}

export function findPoAttainment(results: PoResult[], poId: string): number | null {
  return results.find((result) => result.poId === poId)?.attainment ?? null;
}

export function getSurveyAttainment(survey: OutcomeSurvey, poId: string): number | null {
  const average = survey.averageByPoId[poId];
  return average === undefined ? null : roundTo(scaleRating(average, survey.maxRating), 2);
}

/** The course's PO formula, with the students' confidence in place of each CO's level. */
function computeFeedbackPoResults(course: CourseEvidence): PoResult[] {
  const confidences = course.coResults.map(({ coId, strengthByPoId }) => {
    const confidence = course.feedback?.confidenceByCoId[coId];
    const attainment = confidence ? scaleRating(confidence.average, MAX_RATING) : null;
    return { strengthByPoId, attainment };
  });
  return computePoResults(course.programmeOutcomes, confidences, course.settings.poMethod);
}

/** Without indirect data the direct figure stands alone. Surveys alone attain nothing. */
export function blendAttainment(
  direct: number | null,
  indirect: number | null,
  directWeightPct: number,
): number | null {
  if (direct === null || indirect === null) return direct;
  return roundTo((direct * directWeightPct + indirect * (100 - directWeightPct)) / 100, 2);
}

/** The mean of the non-zero strengths, for SAR table 1.5.1; null when no CO maps to the PO. */
export function getMeanStrength({ outcomes }: CourseEvidence, poId: string): number | null {
  const strengths = outcomes.flatMap(({ strengthByPoId }) => strengthByPoId[poId] ?? []);
  return strengths.length === 0 ? null : roundTo(mean(strengths), 2);
}

/** The outcomes of every term, each as its latest term words it. `courses` are in term order. */
export function listPackOutcomes(courses: CourseEvidence[]): ProgrammeOutcome[] {
  const outcomes = [...courses].reverse().flatMap(({ programmeOutcomes }) => programmeOutcomes);
  return uniqBy(outcomes, ({ id }) => id);
}

function averageFigures(figures: (number | null)[]): number | null {
  return getMeanAttainment(figures.map((attainment) => ({ attainment })));
}

export function computePackAttainment(
  courses: CourseEvidence[],
  surveys: OutcomeSurvey[],
  directWeightPct: number,
): OutcomeAttainment[] {
  const directResults = courses.map(({ poResults }) => poResults);
  const feedbackResults = courses.map(computeFeedbackPoResults);
  return listPackOutcomes(courses).map((outcome) => {
    const averageCourses = (resultsByCourse: PoResult[][]): number | null =>
      averageFigures(resultsByCourse.map((results) => findPoAttainment(results, outcome.id)));
    const direct = averageCourses(directResults);
    const feedback = averageCourses(feedbackResults);
    const surveyFigures = surveys.map((survey) => getSurveyAttainment(survey, outcome.id));
    const indirect = averageFigures([feedback, ...surveyFigures]);
    const overall = blendAttainment(direct, indirect, directWeightPct);
    return { outcome, direct, feedback, indirect, overall };
  });
}
