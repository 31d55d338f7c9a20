import type { PackFormat, PackScope } from '@sopan/domain/accreditation/types';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import type { College, Member } from './college';
import { runCommand } from './commands';
import { waitForJob } from './database';
import { downloadFile } from './outbox';

/** Keyed by column heading. */
export type CsvRow = Record<string, string>;

export type CsvFiles = Record<string, CsvRow[]>;

export function getTermScope({ programme, term }: College): PackScope {
  return { programmeId: programme.id, termId: term.id, batch: null };
}

/** Returns the pack's id once it is built. */
export async function generatePack(
  college: College,
  scope = getTermScope(college),
): Promise<string> {
  const { jobId } = await runCommand(college.admin, 'generatePack', scope);
  await waitForJob(college.institutionId, jobId);
  return jobId;
}

export async function downloadPack(
  member: Member,
  packId: string,
  format: PackFormat,
): Promise<Buffer> {
  return downloadFile(await runCommand(member, 'getPackLink', { packId, format }));
}

export async function downloadCsvFiles(member: Member, packId: string): Promise<CsvFiles> {
  const entries = Object.entries(unzipSync(await downloadPack(member, packId, 'zip')));
  const parseCsv = (content: Uint8Array): CsvRow[] =>
    Papa.parse<CsvRow>(new TextDecoder().decode(content), {
      delimiter: ',',
      header: true,
      skipEmptyLines: true,
    }).data;
  return Object.fromEntries(
    entries
      .filter(([name]) => name.endsWith('.csv'))
      .map(([name, content]) => [name, parseCsv(content)]),
  );
}
