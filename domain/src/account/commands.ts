import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import type { FileLink } from '../files/types';
import type { JobReference } from '../jobs/types';
import { idSchema } from '../schemas';

export const DATA_EXPORT_JOB_KIND = 'exportInstitution';
/** The bucket deletes temporary files after seven days. */
const DATA_EXPORT_LIFETIME_MS = 6 * 24 * 60 * 60 * 1000;

export interface DataExportPart {
  /** The `FileStore` path of a ZIP archive. */
  path: string;
  sizeBytes: number;
  recordCount: number;
}

export interface DataExportResult {
  parts: DataExportPart[];
}

export function getDataExportExpiry(createdAt: number): number {
  return createdAt + DATA_EXPORT_LIFETIME_MS;
}

export const accountCommands = {
  /** The job's result is a `DataExportResult`. */
  startDataExport: defineCommand<JobReference>()({ schema: yup.object({}), roles: ['admin'] }),
  getDataExportLink: defineCommand<FileLink>()({
    schema: yup.object({ jobId: idSchema, partIndex: yup.number().required().integer().min(0) }),
    roles: ['admin'],
    storesResult: false,
  }),
} satisfies CommandTable;
