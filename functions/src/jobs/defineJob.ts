import type { Institution } from '@sopan/domain/institution/types';
import { type Job, jobCollection, type JobReference } from '@sopan/domain/jobs/types';

import type { CommandContext } from '../commands/types';
import { createId, getReference, type Writer } from '../database';
import type { Dependencies } from '../dependencies';

export interface JobContext {
  dependencies: Dependencies;
  institution: Institution;
  job: Job;
}

export type JobStep<Cursor, Result> = { doneCount: number; totalCount: number } & (
  { nextCursor: Cursor } | { result: Result }
);

export interface JobDefinition<Input, Cursor, Result> {
  kind: string;
  /**
   * Does a bounded part of the work; `cursor` is null at first. A step runs again after a crash,
   * possibly beside its first run, so it must be idempotent. A `RefusalError` fails the job with
   * its user message.
   */
  runStep(
    context: JobContext,
    input: Input,
    cursor: Cursor | null,
  ): Promise<JobStep<Cursor, Result>>;
}

export type AnyJobDefinition = JobDefinition<unknown, unknown, unknown>;

/** Writing the job document starts its trigger. */
export function writeJob(
  writer: Writer,
  institutionId: string,
  fields: Pick<Job, 'id' | 'kind' | 'input' | 'createdBy' | 'createdAt'>,
): void {
  const job: Job = {
    ...fields,
    status: 'running',
    cursor: null,
    stepIndex: 0,
    runCount: 1,
    doneCount: 0,
    totalCount: 0,
    result: null,
    failureMessage: null,
    updatedAt: fields.createdAt,
  };
  writer.set(getReference(jobCollection.getDocumentPath(institutionId, job.id)), job);
}

/** The job starts when the command's transaction commits. */
export function startJob<Input>(
  { transaction, institution, actor, now }: CommandContext,
  { kind }: JobDefinition<Input, unknown, unknown>,
  input: Input,
): JobReference {
  const id = createId();
  writeJob(transaction, institution.id, { id, kind, input, createdBy: actor.id, createdAt: now });
  return { jobId: id };
}
