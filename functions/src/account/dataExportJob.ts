import {
  DATA_EXPORT_JOB_KIND,
  type DataExportPart,
  type DataExportResult,
} from '@sopan/domain/account/commands';
import { getCalendarDate } from '@sopan/domain/dates';
import { institutionCollection } from '@sopan/domain/institution/types';
import { omit } from 'es-toolkit';
import { zipSync } from 'fflate';
import { FieldPath, getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { createTemporaryPath, getContentType } from '../files/fileLinks';
import type { JobContext, JobDefinition } from '../jobs/defineJob';
import { EXPORTED_COLLECTION_IDS } from './exportedCollections';

const PAGE_SIZE = 200;
/** A step holds this much JSON, and at most one page more, in memory. */
const MAX_PART_SIZE_BYTES = 32 * 1024 * 1024;
const MAX_PART_RECORD_COUNT = 20_000;
/** Sorts after every collection and document id. */
const LAST_ID = '\uf8ff';
const INTERNAL_FIELD_NAMES = ['searchPrefixes', 'userId', 'changedCellIds'];

interface ExportPosition {
  collectionIndex: number;
  /** The last exported document of that collection. */
  lastPath: string | null;
}

interface ExportCursor extends ExportPosition {
  parts: DataExportPart[];
}

/** A path range over the collection group also covers subcollections such as `studentRecords`. */
async function readPage(
  institutionId: string,
  collectionId: string,
  lastPath: string | null,
): Promise<QueryDocumentSnapshot[]> {
  const institutionPath = institutionCollection.getDocumentPath(institutionId);
  const { docs } = await getFirestore()
    .collectionGroup(collectionId)
    .orderBy(FieldPath.documentId())
    .startAfter(lastPath ?? institutionPath)
    .endAt(`${institutionPath}/${LAST_ID}/${LAST_ID}`)
    .limit(PAGE_SIZE)
    .get();
  return docs;
}

function formatLine(document: QueryDocumentSnapshot): string {
  const data = omit(document.data(), INTERNAL_FIELD_NAMES);
  return `${JSON.stringify({ path: document.ref.path, data })}\n`;
}

async function readPart(
  institutionId: string,
  start: ExportPosition,
  maxRecordCount: number,
): Promise<{ files: Record<string, Buffer>; recordCount: number; end: ExportPosition }> {
  const pagesByFileName = new Map<string, Buffer[]>();
  let { collectionIndex, lastPath } = start;
  let sizeBytes = 0;
  let recordCount = 0;
  while (sizeBytes < MAX_PART_SIZE_BYTES && recordCount < maxRecordCount) {
    const collectionId = EXPORTED_COLLECTION_IDS[collectionIndex];
    if (collectionId === undefined) break;
    const documents = await readPage(institutionId, collectionId, lastPath);
    const page = Buffer.from(documents.map(formatLine).join(''));
    const fileName = `${collectionId}.jsonl`;
    if (page.length > 0)
      pagesByFileName.set(fileName, [...(pagesByFileName.get(fileName) ?? []), page]);
    sizeBytes += page.length;
    recordCount += documents.length;
    lastPath = documents[PAGE_SIZE - 1]?.ref.path ?? null;
    if (lastPath === null) collectionIndex += 1;
  }
  const files = Object.fromEntries(
    [...pagesByFileName].map(([fileName, pages]) => [fileName, Buffer.concat(pages)]),
  );
  return { files, recordCount, end: { collectionIndex, lastPath } };
}

async function writePart(
  { dependencies, institution, job }: JobContext,
  files: Record<string, Buffer>,
  partNumber: number,
): Promise<Omit<DataExportPart, 'recordCount'>> {
  const date = getCalendarDate(job.createdAt, institution.timeZone);
  const path = createTemporaryPath(institution.id, `Sopan-export-${date}-part-${partNumber}.zip`);
  const institutionFile = Buffer.from(JSON.stringify(institution, null, 2));
  const archive = Buffer.from(zipSync({ 'institution.json': institutionFile, ...files }));
  await dependencies.fileStore.writeFile(path, archive, getContentType(path));
  return { path, sizeBytes: archive.length };
}

/** Each step writes one archive, so memory stays bounded at any college size. */
export const dataExportJob: JobDefinition<
  { maxPartRecordCount?: number },
  ExportCursor,
  DataExportResult
> = {
  kind: DATA_EXPORT_JOB_KIND,
  async runStep(context, { maxPartRecordCount = MAX_PART_RECORD_COUNT }, cursor) {
    const start = cursor ?? { collectionIndex: 0, lastPath: null, parts: [] };
    const { files, recordCount, end } = await readPart(
      context.institution.id,
      start,
      maxPartRecordCount,
    );
    const parts = [...start.parts];
    if (recordCount > 0) {
      parts.push({ ...(await writePart(context, files, parts.length + 1)), recordCount });
    }
    const progress = { doneCount: end.collectionIndex, totalCount: EXPORTED_COLLECTION_IDS.length };
    return progress.doneCount < progress.totalCount
      ? { ...progress, nextCursor: { ...end, parts } }
      : { ...progress, result: { parts } };
  },
};
