import type { CourseOutcome } from '../courses/types';
import type { FeedbackReport } from '../feedback/types';
import type { CalculationSettings, ProgrammeOutcome, Term } from '../institution/types';
import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';
import type { CourseReport } from '../reports/types';

export const SAR_FORMAT_NAME =
  'NBA Self-Assessment Report, UG Engineering, Tier I (GAPC v4.0, July 2024)';

export const MAX_PACK_COURSE_COUNT = 150;
export const MAX_SURVEYS_PER_PROGRAMME = 100;

/** One term of a programme, or one batch across its terms. Exactly one of the two is set. */
export interface PackScope {
  programmeId: string;
  termId: string | null;
  batch: string | null;
}

export const PACK_FORMATS = ['pdf', 'zip'] as const;

export type PackFormat = (typeof PACK_FORMATS)[number];

export interface PackContents {
  /** `FileStore` paths. */
  pathByFormat: Record<PackFormat, string>;
  courseCount: number;
  gapCount: number;
}

/** A programme's pack or one course's file. Its id is that of the job that builds it. */
export interface EvidencePack extends PackScope {
  id: string;
  /** Set for a course file. */
  courseId: string | null;
  /** "Odd 2026", "Batch 2024". */
  scopeLabel: string;
  /** Null until the job has finished; never changed afterwards. */
  contents: PackContents | null;
  createdBy: PersonReference;
  createdAt: number;
}

export const SURVEY_KINDS = ['exit', 'employer'] as const;

export type SurveyKind = (typeof SURVEY_KINDS)[number];

export const SURVEY_KIND_LABELS: Record<SurveyKind, string> = {
  exit: 'Exit survey',
  employer: 'Employer survey',
};

/** The typed result of a survey. It counts in the pack of its term and in that of its batch. */
export interface OutcomeSurvey {
  id: string;
  programmeId: string;
  kind: SurveyKind;
  termId: string;
  batch: string | null;
  responseCount: number;
  /** The top of the survey's own scale. */
  maxRating: number;
  /** An outcome that the survey did not ask about has no key. */
  averageByPoId: Record<string, number>;
  createdAt: number;
}

/** One course as a pack counts it, with the settings and programme outcomes of its own term. */
export interface CourseEvidence extends Pick<
  CourseReport,
  'courseId' | 'code' | 'title' | 'faculty' | 'studentCount' | 'coResults' | 'poResults'
> {
  term: Pick<Term, 'id' | 'name' | 'startDate' | 'status'>;
  settings: CalculationSettings;
  programmeOutcomes: ProgrammeOutcome[];
  outcomes: CourseOutcome[];
  assessments: CourseReport['assessments'];
  /** Null when nothing is published. */
  feedback: FeedbackReport | null;
}

export const evidencePackCollection = defineInstitutionCollection<EvidencePack>('evidencePacks');
export const outcomeSurveyCollection = defineInstitutionCollection<OutcomeSurvey>('outcomeSurveys');
