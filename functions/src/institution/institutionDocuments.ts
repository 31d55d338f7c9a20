import { createConflictError } from '@sopan/domain/errors';
import {
  type Institution,
  institutionCollection,
  type Programme,
  programmeCollection,
  type Term,
  termCollection,
} from '@sopan/domain/institution/types';

import type { CommandContext } from '../commands/types';
import { getCollection, getReference, type Reader, requireDocument } from '../database';

/** Reads the institution again, inside the transaction that changes it. */
export function lockInstitution({
  transaction,
  institution,
}: CommandContext): Promise<Institution> {
  return requireDocument(
    transaction,
    institutionCollection.getDocumentPath(institution.id),
    'college',
  );
}

export function writeInstitution({ transaction }: CommandContext, institution: Institution): void {
  transaction.set(getReference(institutionCollection.getDocumentPath(institution.id)), institution);
}

export function requireProgramme(
  reader: Reader,
  institutionId: string,
  programmeId: string,
): Promise<Programme> {
  const path = programmeCollection.getDocumentPath(institutionId, programmeId);
  return requireDocument(reader, path, 'programme');
}

export function requireTerm(reader: Reader, institutionId: string, termId: string): Promise<Term> {
  return requireDocument(reader, termCollection.getDocumentPath(institutionId, termId), 'term');
}

export async function requireOpenTerm(
  reader: Reader,
  institutionId: string,
  termId: string,
): Promise<Term> {
  const term = await requireTerm(reader, institutionId, termId);
  if (term.status !== 'open') {
    throw createConflictError(
      `termId=${termId} is closed`,
      `${term.name} is closed. Reopen it first.`,
    );
  }
  return term;
}

export async function readOpenTermIds(institutionId: string): Promise<string[]> {
  const terms = getCollection(termCollection.getPath(institutionId));
  const { docs } = await terms.where('status', '==', 'open').select().get();
  return docs.map(({ id }) => id);
}
