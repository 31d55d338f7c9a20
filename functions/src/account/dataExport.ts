import {
  DATA_EXPORT_JOB_KIND,
  type DataExportResult,
  getDataExportExpiry,
} from '@sopan/domain/account/commands';
import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError } from '@sopan/domain/errors';
import type { FileLink } from '@sopan/domain/files/types';
import { jobCollection, type JobReference } from '@sopan/domain/jobs/types';

import type { CommandContext } from '../commands/types';
import { requireDocument } from '../database';
import { createFileLink } from '../files/fileLinks';
import { startJob } from '../jobs/defineJob';
import { dataExportJob } from './dataExportJob';

export async function startDataExport(context: CommandContext): Promise<JobReference> {
  context.recordAudit('settings', "Exported the college's data.");
  return startJob(context, dataExportJob, {});
}

export async function getDataExportLink(
  { dependencies, transaction, institution, now }: CommandContext,
  { jobId, partIndex }: CommandInput<'getDataExportLink'>,
): Promise<FileLink> {
  const path = jobCollection.getDocumentPath(institution.id, jobId);
  const { kind, result, createdAt } = await requireDocument(transaction, path, 'export');
  const isAvailable = kind === DATA_EXPORT_JOB_KIND && now < getDataExportExpiry(createdAt);
  const part = isAvailable ? (result as DataExportResult | null)?.parts[partIndex] : undefined;
  if (!part) throw createNotFoundError('export', `jobId=${jobId} partIndex=${partIndex}`);
  return createFileLink(dependencies, part.path);
}
