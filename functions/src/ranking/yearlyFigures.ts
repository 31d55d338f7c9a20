import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError } from '@sopan/domain/errors';
import { programmeCollection } from '@sopan/domain/institution/types';
import { type FigureSources, formatTableYear, listScopes } from '@sopan/domain/ranking/figures';
import { findFigureTable } from '@sopan/domain/ranking/tables';
import {
  FACULTY_TABLE_ID,
  type FacultyRecord,
  facultyTableCollection,
  yearlyFiguresCollection,
} from '@sopan/domain/ranking/types';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, getReference, readDocument, type Reader } from '../database';

export async function readFacultyRecords(
  reader: Reader,
  institutionId: string,
): Promise<FacultyRecord[]> {
  const path = facultyTableCollection.getDocumentPath(institutionId, FACULTY_TABLE_ID);
  return (await readDocument(reader, path))?.records ?? [];
}

export async function readFigureSources(institutionId: string): Promise<FigureSources> {
  const [programmes, figures, facultyRecords] = await Promise.all([
    getCollection(programmeCollection.getPath(institutionId)).orderBy('name').get(),
    getCollection(yearlyFiguresCollection.getPath(institutionId)).get(),
    readFacultyRecords(getFirestore(), institutionId),
  ]);
  return {
    programmes: programmes.docs.map((document) => document.data()),
    figures: figures.docs.map((document) => document.data()),
    facultyRecords,
  };
}

export async function saveYearlyFigures(
  { transaction, institution, recordAudit }: CommandContext,
  { tableId, scopeId, year, values }: CommandInput<'saveYearlyFigures'>,
): Promise<null> {
  const table = findFigureTable(tableId);
  const scopes = table ? listScopes(table.scope, await readFigureSources(institution.id)) : [];
  const scope = scopes.find(({ id }) => id === scopeId);
  if (!table || !scope) {
    throw createNotFoundError('programme', `tableId=${tableId} scopeId=${scopeId}`);
  }
  // Merging leaves the other tables' fields of this year, and the other years, as they are.
  transaction.set(
    getReference(yearlyFiguresCollection.getDocumentPath(institution.id, scopeId)),
    { scopeId, valuesByYear: { [year]: values } },
    { merge: true },
  );
  const period = formatTableYear(table, year);
  recordAudit('settings', `Saved yearly figures: ${table.title}, ${scope.label}, ${period}`);
  return null;
}
