import {
  computePackAttainment,
  type OutcomeAttainment,
} from '@sopan/domain/accreditation/packAttainment';
import { assessReadiness, type Readiness } from '@sopan/domain/accreditation/readiness';
import type {
  CourseEvidence,
  EvidencePack,
  OutcomeSurvey,
} from '@sopan/domain/accreditation/types';
import type { Action, ActionFigure } from '@sopan/domain/actions/types';
import type { Institution } from '@sopan/domain/institution/types';
import type { IndexResult } from '@sopan/domain/ranking/indices';

export interface TrackedAction extends Action {
  currentFigure: ActionFigure | null;
}

/** Everything that a pack's files are built from. */
export interface PackSources {
  pack: EvidencePack;
  institution: Institution;
  programmeName: string;
  /** By term, then by code. Never empty. */
  courses: CourseEvidence[];
  surveys: OutcomeSurvey[];
  /** The actions on the pack's COs and POs, oldest first. */
  actions: TrackedAction[];
  /** Empty in a course file. */
  indices: IndexResult[];
}

export interface PackData extends PackSources {
  /** That of the latest term. */
  directWeightPct: number;
  attainments: OutcomeAttainment[];
  readiness: Readiness;
}

export function buildPackData(sources: PackSources): PackData {
  const { pack, institution, courses, surveys } = sources;
  const { directWeightPct } = (courses.at(-1) ?? institution).settings;
  const statuses = courses.map(({ courseId, term, code, title, faculty, coResults, feedback }) => ({
    courseId,
    termId: term.id,
    code,
    title,
    faculty,
    coResults,
    hasFeedback: feedback !== null,
  }));
  const readiness = assessReadiness(statuses, {
    programmeOutcomes: courses.at(-1)?.programmeOutcomes ?? [],
    isFeedbackEnabled: institution.enabledModules.includes('feedback'),
    requiresEveryOutcome: pack.batch !== null,
  });
  const attainments = computePackAttainment(courses, surveys, directWeightPct);
  return { ...sources, directWeightPct, attainments, readiness };
}
