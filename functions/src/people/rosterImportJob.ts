import { programmeCollection } from '@sopan/domain/institution/types';
import { jobCollection } from '@sopan/domain/jobs/types';
import type { MembershipEdit } from '@sopan/domain/people/links';
import { buildMembership } from '@sopan/domain/people/memberships';
import {
  listRosterKeys,
  planRoster,
  type RosterPlanOptions,
} from '@sopan/domain/people/planRoster';
import {
  type ResolvedRosterRow,
  ROSTER_IMPORT_JOB_KIND,
  type RosterImportResult,
} from '@sopan/domain/people/rosterTypes';
import type { RosterDefaults } from '@sopan/domain/people/schemas';
import { compact, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { findMembersByKeys } from '../access/memberKeyIndex';
import { saveMembershipEdits } from '../access/saveMembershipEdits';
import { createId, readDocument, requireDocument } from '../database';
import { type JobContext, type JobDefinition, writeJob } from '../jobs/defineJob';
import { invitationJob } from './invitationJob';

/** With parents and their index entries, a step stays well below a commit's 10 MiB. */
export const ROWS_PER_STEP = 100;

interface RosterImportInput {
  /** The `FileStore` path of the `ResolvedRosterRow[]` to import, as JSON. */
  rowsPath: string;
  defaults: RosterDefaults;
  sendsInvitations: boolean;
}

interface RosterImportCursor {
  rowIndex: number;
  skippedCount: number;
}

export function createPlanOptions(
  institutionId: string,
  defaults: RosterDefaults,
  createdAt: number,
): RosterPlanOptions {
  return {
    defaults,
    createMembership: (fields) =>
      buildMembership({ ...fields, id: createId(), institutionId, createdAt }),
  };
}

export function hasNewAddress({ previous, next }: MembershipEdit): boolean {
  return next.email !== null && next.email !== previous?.email;
}

function requestInvitation(edit: MembershipEdit): MembershipEdit {
  if (!hasNewAddress(edit)) return edit;
  return { ...edit, next: { ...edit.next, invitationStatus: 'pending' } };
}

/**
 * Plans the rows again against the stored members, so that a repeat changes nothing. Returns the
 * number of faulty rows.
 */
function importRows(
  { dependencies, institution }: JobContext,
  { defaults, sendsInvitations }: RosterImportInput,
  rows: ResolvedRosterRow[],
): Promise<number> {
  return getFirestore().runTransaction(async (transaction) => {
    const stored = await findMembersByKeys(transaction, institution.id, listRosterKeys(rows));
    const options = createPlanOptions(institution.id, defaults, dependencies.getNow());
    const { outcomes, edits } = planRoster(rows, stored, options);
    for (const programmeId of uniq(compact(edits.map(({ next }) => next.programmeId)))) {
      const path = programmeCollection.getDocumentPath(institution.id, programmeId);
      await requireDocument(transaction, path, 'programme');
    }
    await saveMembershipEdits(
      transaction,
      institution.id,
      sendsInvitations ? edits.map(requestInvitation) : edits,
    );
    return outcomes.filter(({ status }) => status === 'faulty').length;
  });
}

/** The id is fixed, so that a repeated last step neither starts a second sender nor resets it. */
function startInvitations({ dependencies, institution, job }: JobContext): Promise<void> {
  const id = `${job.id}-invitations`;
  return getFirestore().runTransaction(async (transaction) => {
    if (await readDocument(transaction, jobCollection.getDocumentPath(institution.id, id))) return;
    writeJob(transaction, institution.id, {
      id,
      kind: invitationJob.kind,
      input: { invitationStatus: 'pending', membershipId: null },
      createdBy: job.createdBy,
      createdAt: dependencies.getNow(),
    });
  });
}

export const rosterImportJob: JobDefinition<
  RosterImportInput,
  RosterImportCursor,
  RosterImportResult
> = {
  kind: ROSTER_IMPORT_JOB_KIND,
  async runStep(context, input, cursor) {
    const content = await context.dependencies.fileStore.readFile(input.rowsPath);
    const rows: ResolvedRosterRow[] = JSON.parse(content.toString());
    const startIndex = cursor?.rowIndex ?? 0;
    const rowIndex = Math.min(startIndex + ROWS_PER_STEP, rows.length);
    const faultyCount = await importRows(context, input, rows.slice(startIndex, rowIndex));
    const skippedCount = (cursor?.skippedCount ?? 0) + faultyCount;

    const progress = { doneCount: rowIndex, totalCount: rows.length };
    if (rowIndex < rows.length) return { ...progress, nextCursor: { rowIndex, skippedCount } };
    if (input.sendsInvitations) await startInvitations(context);
    return { ...progress, result: { importedCount: rows.length - skippedCount, skippedCount } };
  },
};
