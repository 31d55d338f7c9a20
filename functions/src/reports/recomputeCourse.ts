import { computeCourseResults } from '@sopan/domain/reports/courseResults';
import { difference } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference, readDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { refreshEligibility } from '../eligibility/refreshEligibility';
import { readCourseSnapshot } from './readCourseSnapshot';
import {
  INITIAL_RECOMPUTE_STATE,
  type RecomputeState,
  recomputeStateCollection,
} from './recomputeState';
import { type RecomputeRun, saveCourseResults } from './saveCourseResults';
import { saveProgrammeResults } from './saveProgrammeResults';

async function refreshStaleEligibility(
  dependencies: Dependencies,
  { institutionId, courseId, readTime }: RecomputeRun,
  { programmeTerms, staleEligibility: { attendance, marks } }: RecomputeState,
): Promise<void> {
  const termId = programmeTerms.at(-1)?.termId;
  if (termId === undefined || attendance.length + marks.length === 0) return;
  const refreshes = [
    { cause: 'attendance', studentIds: attendance },
    { cause: 'marks', studentIds: difference(marks, attendance) },
  ] as const;
  for (const { cause, studentIds } of refreshes) {
    if (studentIds.length === 0) continue;
    await refreshEligibility(dependencies, { institutionId, termId, studentIds, cause });
  }

  const statePath = recomputeStateCollection.getDocumentPath(institutionId, courseId);
  await getFirestore().runTransaction(async (transaction) => {
    if ((await readDocument(transaction, statePath))?.sourceReadTime !== readTime) return;
    const { staleEligibility } = INITIAL_RECOMPUTE_STATE;
    transaction.update(getReference(statePath), { staleEligibility });
  });
}

/** Reads a course's sources and computes its results. Nothing is written. */
export async function prepareRecompute(
  dependencies: Dependencies,
  target: Pick<RecomputeRun, 'institutionId' | 'courseId' | 'isRebuild'>,
): Promise<RecomputeRun> {
  const { readTime, inputs } = await readCourseSnapshot(target.institutionId, target.courseId);
  const computed = inputs && { inputs, results: computeCourseResults(inputs) };
  return { ...target, now: dependencies.getNow(), readTime, computed };
}

/** Runs may be committed in any order and any number of times: the latest read always wins. */
export async function commitRecompute(
  dependencies: Dependencies,
  run: RecomputeRun,
): Promise<void> {
  const state = await saveCourseResults(run);
  if (!state) {
    // The later run trusted the digests, so a rebuild has to start again from a newer read.
    if (run.isRebuild)
      await commitRecompute(dependencies, await prepareRecompute(dependencies, run));
    return;
  }
  await Promise.all([
    ...state.programmeTerms.map((programmeTerm) => saveProgrammeResults(run, programmeTerm)),
    refreshStaleEligibility(dependencies, run, state),
  ]);
}

/** Brings every report, recommendation and eligibility status that a course feeds up to date. */
export async function recomputeCourse(
  dependencies: Dependencies,
  institutionId: string,
  courseId: string,
  { isRebuild } = { isRebuild: false },
): Promise<void> {
  const run = await prepareRecompute(dependencies, { institutionId, courseId, isRebuild });
  await commitRecompute(dependencies, run);
}
