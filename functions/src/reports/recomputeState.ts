import { defineInstitutionCollection } from '@sopan/domain/paths';

import type { FindingStates } from '../recommendations/writeFindings';

export interface StudentState {
  /** Of the student's entry in their report. */
  digest: string;
  /** Of the attendance and the settings, which eligibility depends on. */
  attendanceDigest: string;
  /** The only figure of the marks that eligibility depends on. */
  internalPct: number | null;
  /** The assessments whose marks the student has been told about. */
  announcedAssessmentIds: string[];
}

/** The report of one programme and term that a course has an entry in. */
export interface ProgrammeTerm {
  programmeId: string;
  termId: string;
}

/** What the last recompute of a course wrote. It outlives the course, as a guard against replays. */
export interface RecomputeState {
  /** The read time, in epoch microseconds, of the sources behind the stored results. */
  sourceReadTime: number;
  /** Every programme report that the course has been in; the last is the latest. */
  programmeTerms: ProgrammeTerm[];
  reportDigest: string;
  stateByStudentId: Record<string, StudentState>;
  findingStates: FindingStates;
  /** Kept until the refresh has finished, so that a retry after a crash repeats it. */
  staleEligibility: { attendance: string[]; marks: string[] };
}

export const INITIAL_RECOMPUTE_STATE: RecomputeState = {
  sourceReadTime: 0,
  programmeTerms: [],
  reportDigest: '',
  stateByStudentId: {},
  findingStates: {},
  staleEligibility: { attendance: [], marks: [] },
};

/** Keyed by course id. No client can read it. */
export const recomputeStateCollection =
  defineInstitutionCollection<RecomputeState>('recomputeStates');
