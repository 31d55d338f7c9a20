import { RefusalError } from '@sopan/domain/errors';
import { institutionCollection } from '@sopan/domain/institution/types';
import { type Job, jobCollection } from '@sopan/domain/jobs/types';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { getReference, requireDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { jobDefinitions } from '../features';
import type { JobContext } from './defineJob';

/** Leaves three of the trigger's nine minutes for the step in progress. */
const RUN_BUDGET_MS = 6 * 60 * 1000;

async function runNextStep(context: JobContext): Promise<Partial<Job>> {
  const { job } = context;
  try {
    const definition = jobDefinitions.find(({ kind }) => kind === job.kind);
    if (!definition) throw new Error(`no job definition has kind=${job.kind}`);
    const step = await definition.runStep(context, job.input, job.cursor);
    const { doneCount, totalCount } = step;
    const progress = { doneCount, totalCount, stepIndex: job.stepIndex + 1 };
    return 'result' in step
      ? { ...progress, status: 'done', result: step.result }
      : { ...progress, cursor: step.nextCursor };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { status: 'failed', failureMessage: error.details.userMessage };
    }
    logger.error(`jobId=${job.id} kind=${job.kind} failed at stepIndex=${job.stepIndex}`, error);
    return { status: 'failed', failureMessage: 'This stopped part of the way. Nothing was lost.' };
  }
}

/** Runs a job from its stored cursor. Of two concurrent runs, the one that falls behind stops. */
export async function runJob(
  dependencies: Dependencies,
  institutionId: string,
  jobId: string,
): Promise<void> {
  const database = getFirestore();
  const path = jobCollection.getDocumentPath(institutionId, jobId);
  const institutionPath = institutionCollection.getDocumentPath(institutionId);
  const institution = await requireDocument(database, institutionPath, 'college');
  const deadline = dependencies.getNow() + RUN_BUDGET_MS;
  let job = await requireDocument(database, path, 'task');

  while (job.status === 'running') {
    const { stepIndex, runCount } = job;
    const changes = await runNextStep({ dependencies, institution, job });
    const updatedAt = dependencies.getNow();
    const isOverBudget = updatedAt > deadline;
    const nextJob = { ...job, ...changes, updatedAt, runCount: runCount + (isOverBudget ? 1 : 0) };
    const isSaved = await database.runTransaction(async (transaction) => {
      const storedJob = await requireDocument(transaction, path, 'task');
      if (storedJob.stepIndex !== stepIndex || storedJob.runCount !== runCount) return false;
      transaction.set(getReference(path), nextJob);
      return true;
    });
    if (!isSaved || isOverBudget) return;
    job = nextJob;
  }
}
