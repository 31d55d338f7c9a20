import { listCourseFindings } from '@sopan/domain/recommendations/courseFindings';
import type { CourseResults } from '@sopan/domain/reports/courseResults';
import { courseReportCollection } from '@sopan/domain/reports/types';
import { isEqual, mapValues, union } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference, readDocument, type Writer } from '../database';
import { getDigest } from '../hashing';
import { invalidateFindingStates, writeFindings } from '../recommendations/writeFindings';
import { announceNewMarks } from './announceNewMarks';
import type { CourseInputs } from './readCourseSnapshot';
import {
  INITIAL_RECOMPUTE_STATE,
  type RecomputeState,
  recomputeStateCollection,
} from './recomputeState';
import { buildStudentState, deleteStudentResult, writeStudentResult } from './writeStudentResults';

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
  computed: { inputs: CourseInputs; results: CourseResults } | null;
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

function writeResults(
  writer: Writer,
  { institutionId, courseId, now }: RecomputeRun,
  { inputs, results }: NonNullable<RecomputeRun['computed']>,
  state: RecomputeState,
): RecomputeState {
  const { termId, programmeId } = inputs.course;
  const location = { institutionId, termId, courseId };
  const previous = state.stateByStudentId;
  const next: RecomputeState['stateByStudentId'] = {};

  for (const student of results.students) {
    const { studentId } = student.enrolment;
    const studentState = buildStudentState(student, inputs.settings, previous[studentId]);
    next[studentId] = studentState;
    if (studentState.digest !== previous[studentId]?.digest)
      writeStudentResult(writer, location, student);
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

  const listChangedIds = (field: 'digest' | 'attendanceDigest'): string[] =>
    union(Object.keys(previous), Object.keys(next)).filter(
      (studentId) => previous[studentId]?.[field] !== next[studentId]?.[field],
    );
  const programmeTerm = { programmeId, termId };
  return {
    ...state,
    reportDigest,
    stateByStudentId: next,
    programmeTerms: [
      ...state.programmeTerms.filter((entry) => !isEqual(entry, programmeTerm)),
      programmeTerm,
    ],
    findingStates: writeFindings(
      writer,
      { institutionId, termId, sourceId: courseId },
      listCourseFindings(inputs, results),
      state.findingStates,
    ),
    staleEligibility: {
      attendance: union(state.staleEligibility.attendance, listChangedIds('attendanceDigest')),
      marks: union(state.staleEligibility.marks, listChangedIds('digest')),
    },
  };
}

/**
 * Writes the course report, the students' entries and the findings in one commit. Returns null,
 * having written nothing, when results from newer sources are already stored.
 */
export function saveCourseResults(run: RecomputeRun): Promise<RecomputeState | null> {
  const statePath = recomputeStateCollection.getDocumentPath(run.institutionId, run.courseId);
  return getFirestore().runTransaction(async (transaction) => {
    const storedState = (await readDocument(transaction, statePath)) ?? INITIAL_RECOMPUTE_STATE;
    if (storedState.sourceReadTime > run.readTime) return null;
    const state = run.isRebuild ? invalidateDigests(storedState) : storedState;
    const writtenState = run.computed
      ? writeResults(transaction, run, run.computed, state)
      : deleteResults(transaction, run, state);
    // Advances even when no result changed: a mark can go 5, 8, 5 with the run for 8 arriving last.
    const nextState = { ...writtenState, sourceReadTime: run.readTime };
    transaction.set(getReference(statePath), nextState);
    return nextState;
  });
}
