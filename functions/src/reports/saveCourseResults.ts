import { listCourseFindings } from '@sopan/domain/recommendations/courseFindings';
import { getRecommendationTargetId } from '@sopan/domain/recommendations/types';
import type { CourseResults } from '@sopan/domain/reports/courseResults';
import { courseReportCollection } from '@sopan/domain/reports/types';
import { isEqual, mapValues, omit, pick, union } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference, readDocument, type Writer } from '../database';
import { getDigest } from '../hashing';
import {
  type FindingStates,
  invalidateFindingStates,
  writeFindings,
} from '../recommendations/writeFindings';
import { announceNewMarks } from './announceNewMarks';
import type { CourseInputs } from './readCourseSnapshot';
import {
  INITIAL_RECOMPUTE_STATE,
  type RecomputeState,
  recomputeStateCollection,
} from './recomputeState';
import { writeOfflineCourse } from './writeOfflineCourse';
import { buildStudentState, deleteStudentResult, writeStudentResult } from './writeStudentResults';

/** A student's entry and findings take up to 25 KB, and a commit holds 10 MiB. */
export const MAX_STUDENTS_PER_COMMIT = 100;

export interface ComputedCourse {
  inputs: CourseInputs;
  results: CourseResults;
}

interface SaveStep {
  state: RecomputeState;
  /** False while some students' changes are left for the next commit. */
  isComplete: boolean;
}

/** One recompute of one course. */
export interface RecomputeRun {
  institutionId: string;
  courseId: string;
  now: number;
  /** Of the sources, in epoch microseconds. */
  readTime: number;
  /** Rewrites every result, also those whose digest says that they are unchanged. */
  isRebuild: boolean;
  /** Null when the course has been deleted. */
  computed: ComputedCourse | null;
}

function invalidateDigests(state: RecomputeState): RecomputeState {
  return {
    ...state,
    reportDigest: '',
    findingStates: invalidateFindingStates(state.findingStates),
    stateByStudentId: mapValues(state.stateByStudentId, (studentState) => ({
      ...studentState,
      digest: '',
      attendanceDigest: '',
    })),
  };
}

function deleteResults(writer: Writer, run: RecomputeRun, state: RecomputeState): RecomputeState {
  const { institutionId, courseId } = run;
  const termId = state.programmeTerms.at(-1)?.termId;
  if (termId === undefined) return state;
  const studentIds = Object.keys(state.stateByStudentId);
  for (const studentId of studentIds) {
    deleteStudentResult(writer, { institutionId, termId, courseId }, studentId);
  }
  writer.delete(getReference(courseReportCollection.getDocumentPath(institutionId, courseId)));
  writeFindings(writer, { institutionId, termId, sourceId: courseId }, [], state.findingStates);
  return {
    ...INITIAL_RECOMPUTE_STATE,
    programmeTerms: state.programmeTerms,
    staleEligibility: {
      attendance: union(state.staleEligibility.attendance, studentIds),
      marks: [],
    },
  };
}

/** Leaves the stored findings of `deferredIds` as they are. */
function writeCourseFindings(
  writer: Writer,
  { institutionId, courseId }: RecomputeRun,
  { inputs, results }: ComputedCourse,
  { findingStates, deferredIds }: { findingStates: FindingStates; deferredIds: Set<string> },
): FindingStates {
  const deferredKeys = Object.keys(findingStates).filter((id) =>
    deferredIds.has(getRecommendationTargetId(id)),
  );
  return {
    ...pick(findingStates, deferredKeys),
    ...writeFindings(
      writer,
      { institutionId, termId: inputs.course.termId, sourceId: courseId },
      listCourseFindings(inputs, results).filter(({ target }) => !deferredIds.has(target.id)),
      omit(findingStates, deferredKeys),
    ),
  };
}

function writeResults(
  writer: Writer,
  run: RecomputeRun,
  computed: ComputedCourse,
  state: RecomputeState,
): SaveStep {
  const { institutionId, courseId, now } = run;
  const { inputs, results } = computed;
  const { termId, programmeId } = inputs.course;
  const location = { institutionId, termId, courseId };
  const previous = state.stateByStudentId;
  const next: RecomputeState['stateByStudentId'] = {};
  const deferredIds = new Set<string>();
  let changedCount = 0;

  for (const student of results.students) {
    const { studentId } = student.enrolment;
    const previousState = previous[studentId];
    const studentState = buildStudentState(student, inputs.settings, previousState);
    const isChanged = studentState.digest !== previousState?.digest;
    if (isChanged && ++changedCount > MAX_STUDENTS_PER_COMMIT) {
      deferredIds.add(studentId);
      if (previousState) next[studentId] = previousState;
      continue;
    }
    next[studentId] = studentState;
    if (isChanged) writeStudentResult(writer, location, student);
  }
  for (const studentId of Object.keys(previous)) {
    if (!next[studentId]) deleteStudentResult(writer, location, studentId);
  }
  announceNewMarks(writer, { institutionId, now }, inputs, { previous, next });

  const reportDigest = getDigest(results.report);
  if (reportDigest !== state.reportDigest) {
    const path = courseReportCollection.getDocumentPath(institutionId, courseId);
    writer.set(getReference(path), { ...results.report, computedAt: now });
  }

  const listChangedIds = (field: 'internalPct' | 'attendanceDigest'): string[] =>
    union(Object.keys(previous), Object.keys(next)).filter(
      (studentId) => previous[studentId]?.[field] !== next[studentId]?.[field],
    );
  const programmeTerm = { programmeId, termId };
  const nextState = {
    ...state,
    reportDigest,
    stateByStudentId: next,
    programmeTerms: [
      ...state.programmeTerms.filter((entry) => !isEqual(entry, programmeTerm)),
      programmeTerm,
    ],
    findingStates: writeCourseFindings(writer, run, computed, { ...state, deferredIds }),
    staleEligibility: {
      attendance: union(state.staleEligibility.attendance, listChangedIds('attendanceDigest')),
      marks: union(state.staleEligibility.marks, listChangedIds('internalPct')),
    },
  };
  return { state: nextState, isComplete: deferredIds.size === 0 };
}

function commitResults(run: RecomputeRun): Promise<SaveStep | null> {
  const statePath = recomputeStateCollection.getDocumentPath(run.institutionId, run.courseId);
  return getFirestore().runTransaction(async (transaction) => {
    const storedState = (await readDocument(transaction, statePath)) ?? INITIAL_RECOMPUTE_STATE;
    if (storedState.sourceReadTime > run.readTime) return null;
    const state = run.isRebuild ? invalidateDigests(storedState) : storedState;
    const step = run.computed
      ? writeResults(transaction, run, run.computed, state)
      : { state: deleteResults(transaction, run, state), isComplete: true };
    if (step.isComplete) writeOfflineCourse(transaction, run, run.computed?.inputs ?? null);
    // Advances even when no result changed: a mark can go 5, 8, 5 with the run for 8 arriving last.
    const nextState = { ...step.state, sourceReadTime: run.readTime };
    transaction.set(getReference(statePath), nextState);
    return { ...step, state: nextState };
  });
}

/**
 * Writes the course report, the students' entries and the findings: in one commit, unless very many
 * students changed. Returns null, and stops, when results from newer sources are already stored.
 */
export async function saveCourseResults(run: RecomputeRun): Promise<RecomputeState | null> {
  const step = await commitResults(run);
  if (!step) return null;
  return step.isComplete ? step.state : saveCourseResults({ ...run, isRebuild: false });
}
