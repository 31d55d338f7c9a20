import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError } from '@sopan/domain/errors';
import type { JobReference } from '@sopan/domain/jobs/types';
import { parseRoster } from '@sopan/domain/people/parseRoster';
import { listRosterKeys, planRoster } from '@sopan/domain/people/planRoster';
import { resolveRoster } from '@sopan/domain/people/resolveRoster';
import type {
  ResolvedRosterRow,
  RosterPreview,
  RosterRowOutcome,
} from '@sopan/domain/people/rosterTypes';
import type { Membership } from '@sopan/domain/people/types';
import { formatCount } from '@sopan/domain/text';
import { countBy, sortBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { findMembersByKeys } from '../access/memberKeyIndex';
import { getMemberships } from '../access/queryMemberships';
import type { CommandContext } from '../commands/types';
import { createTemporaryPath } from '../files/fileLinks';
import { readWorksheets } from '../files/readWorksheets';
import { readProgrammes } from '../institution/readProgrammes';
import { startJob } from '../jobs/defineJob';
import { createPlanOptions, hasNewAddress, rosterImportJob } from './rosterImportJob';

async function readFaculty(institutionId: string): Promise<Membership[]> {
  const { docs } = await getMemberships(institutionId)
    .where('role', '==', 'faculty')
    .where('status', 'in', ['invited', 'active'])
    .get();
  return docs.map((document) => document.data());
}

/** Reads outside the transaction, so that a large file locks no member. */
async function planImport(
  { institution, now }: CommandContext,
  { file, defaults }: CommandInput<'previewRosterImport'>,
): Promise<{ preview: RosterPreview; rowsToImport: ResolvedRosterRow[] }> {
  const worksheets = await readWorksheets(file.fileName, Buffer.from(file.base64, 'base64'));
  const { rows, validationErrors, ...ignored } = parseRoster(worksheets);
  const programmes = await readProgrammes(institution.id);
  if (defaults.programmeId !== null && !programmes.some(({ id }) => id === defaults.programmeId)) {
    throw createNotFoundError('programme', `programmeId=${defaults.programmeId}`);
  }
  const hasMentorNames = rows.some(({ mentor }) => mentor !== null && !mentor.includes('@'));
  const { resolvedRows, errors } = resolveRoster(rows, {
    defaultRole: defaults.role,
    programmes,
    faculty: hasMentorNames ? await readFaculty(institution.id) : [],
  });

  const stored = await findMembersByKeys(
    getFirestore(),
    institution.id,
    listRosterKeys(resolvedRows),
  );
  const options = createPlanOptions(institution.id, defaults, now);
  const { outcomes, edits } = planRoster(resolvedRows, stored, options);
  const faultyOutcomes = [...validationErrors, ...errors].map(
    ({ message, ...row }): RosterRowOutcome => ({ ...row, status: 'faulty', description: message }),
  );
  return {
    preview: {
      ...ignored,
      outcomes: sortBy([...outcomes, ...faultyOutcomes], ['sheetName', 'rowNumber']),
      invitationCount: edits.filter(hasNewAddress).length,
    },
    rowsToImport: resolvedRows.filter(
      (_, index) => outcomes[index]?.status === 'new' || outcomes[index]?.status === 'changed',
    ),
  };
}

export async function previewRosterImport(
  context: CommandContext,
  input: CommandInput<'previewRosterImport'>,
): Promise<RosterPreview> {
  return (await planImport(context, input)).preview;
}

export async function startRosterImport(
  context: CommandContext,
  input: CommandInput<'startRosterImport'>,
): Promise<JobReference> {
  const { preview, rowsToImport } = await planImport(context, input);
  const rowsPath = createTemporaryPath(context.institution.id, 'roster.json');
  const content = Buffer.from(JSON.stringify(rowsToImport));
  await context.dependencies.fileStore.writeFile(rowsPath, content, 'application/json');

  const counts: Record<string, number | undefined> = countBy(preview.outcomes, (row) => row.status);
  const adminRows = rowsToImport.filter(({ role }) => role === 'admin');
  const adminText =
    adminRows.length > 0 ? `, including ${formatCount(adminRows.length, 'admin')}` : '';
  context.recordAudit(
    'people',
    `Imported ${input.file.fileName}: ${counts.new ?? 0} new and ${counts.changed ?? 0} changed${adminText}.`,
  );
  const { defaults, sendsInvitations } = input;
  return startJob(context, rosterImportJob, { rowsPath, defaults, sendsInvitations });
}
