import { defineInstitutionCollection } from '../paths';

/** Long work that a trigger runs in resumable steps. Its creator and the admins can read it. */
export interface Job<Result = unknown> {
  id: string;
  kind: string;
  status: 'running' | 'done' | 'failed';
  /** Kept small; large input belongs in the `FileStore`. */
  input: unknown;
  cursor: unknown;
  stepIndex: number;
  /** Each increment starts a run. */
  runCount: number;
  doneCount: number;
  /** 0 until the first step reports it. */
  totalCount: number;
  result: Result | null;
  /** For the screen; set when `status` is `failed`. */
  failureMessage: string | null;
  createdBy: string;
  createdAt: number;
  updatedAt: number;
}

export interface JobReference {
  jobId: string;
}

export const jobCollection = defineInstitutionCollection<Job>('jobs');
