import { auditEntryCollection } from '@sopan/domain/audit/types';
import { type CoursePlan, coursePlanCollection } from '@sopan/domain/courses/types';
import { type CellValue, studentRecordCollection } from '@sopan/domain/records/types';
import { mapValues } from 'es-toolkit';

import type { CourseFixture } from './courses';
import { readStoredDocument, readStoredDocuments, waitForDocument } from './database';

export function readPlan({ institutionId, id }: CourseFixture): Promise<CoursePlan> {
  return waitForDocument(coursePlanCollection.getDocumentPath(institutionId, id));
}

export async function readMarks(
  { institutionId, id }: CourseFixture,
  studentId: string,
): Promise<Record<string, CellValue>> {
  const record = await readStoredDocument(
    studentRecordCollection.getDocumentPath(institutionId, id, studentId),
  );
  return mapValues(record?.cells ?? {}, ({ value }) => value);
}

export async function readAuditSummaries(institutionId: string): Promise<string[]> {
  const entries = await readStoredDocuments(auditEntryCollection.getPath(institutionId));
  return entries.map(({ summary }) => summary);
}
