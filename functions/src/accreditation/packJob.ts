import { randomUUID } from 'node:crypto';

import {
  type EvidencePack,
  evidencePackCollection,
  type PackContents,
} from '@sopan/domain/accreditation/types';
import { createNotFoundError } from '@sopan/domain/errors';
import { compact, range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getReference, requireDocument } from '../database';
import { buildFileName, getContentType } from '../files/fileLinks';
import type { JobContext, JobDefinition } from '../jobs/defineJob';
import { readBranding } from '../pdf/logo';
import { renderReport } from '../pdf/report/renderReport';
import { buildPackArchive } from './packArchive';
import { buildPackData } from './packData';
import { buildPackReport } from './packReport';
import { COURSE_CHUNK_SIZE, type CourseExtract, readCourseExtract } from './readCourses';
import { readPackSources } from './readPackSources';

/** Under `temporary/`, so that the bucket's lifecycle rule removes it. */
function getPartPath({ institution, job }: JobContext, partIndex: number): string {
  return `temporary/${institution.id}/${job.id}/part-${partIndex}.json`;
}

async function writePart(
  context: JobContext,
  pack: EvidencePack,
  courseIds: string[],
  partIndex: number,
): Promise<void> {
  const reads = courseIds.map((courseId) => readCourseExtract(context.institution, courseId, pack));
  const content = Buffer.from(JSON.stringify(compact(await Promise.all(reads))));
  const path = getPartPath(context, partIndex);
  await context.dependencies.fileStore.writeFile(path, content, 'application/json');
}

async function readParts(context: JobContext, partCount: number): Promise<CourseExtract[]> {
  const reads = range(partCount).map((partIndex) =>
    context.dependencies.fileStore.readFile(getPartPath(context, partIndex)),
  );
  return (await Promise.all(reads)).flatMap((part): CourseExtract[] => JSON.parse(String(part)));
}

/** Each run writes to a directory of its own, so a repeated step cannot alter a published file. */
async function writePackFiles(
  { dependencies: { fileStore }, institution }: JobContext,
  pack: EvidencePack,
  extracts: CourseExtract[],
): Promise<PackContents> {
  const [firstExtract] = extracts;
  if (!firstExtract) throw createNotFoundError('course', `packId=${pack.id} has no course left`);
  const courses = extracts.map(({ evidence }) => evidence);
  const data = buildPackData(await readPackSources(institution, pack, courses));
  const report = buildPackReport(data, await readBranding(fileStore, institution));
  const name = pack.courseId ? `${firstExtract.evidence.code} course file` : data.programmeName;
  const directory = `packs/${institution.id}/${randomUUID()}`;
  const writeFile = async (extension: string, content: Buffer): Promise<string> => {
    const path = `${directory}/${buildFileName(`${pack.scopeLabel} ${name}`, extension)}`;
    await fileStore.writeFile(path, content, getContentType(path));
    return path;
  };
  return {
    pathByFormat: {
      pdf: await writeFile('pdf', await renderReport(report)),
      zip: await writeFile('zip', buildPackArchive(data, report, extracts)),
    },
    courseCount: courses.length,
    gapCount: data.readiness.gaps.length,
  };
}

/** The first run to finish publishes its files; a later one deletes its own. */
async function publishPack(context: JobContext, contents: PackContents): Promise<void> {
  const path = evidencePackCollection.getDocumentPath(context.institution.id, context.job.id);
  const isPublished = await getFirestore().runTransaction(async (transaction) => {
    const pack = await requireDocument(transaction, path, 'pack');
    if (pack.contents === null) transaction.update(getReference(path), { contents });
    return (pack.contents ?? contents).pathByFormat.pdf === contents.pathByFormat.pdf;
  });
  if (isPublished) return;
  for (const filePath of Object.values(contents.pathByFormat)) {
    await context.dependencies.fileStore.deleteFile(filePath);
  }
}

/** Each step extracts a few courses to the file store; the last builds the files from the parts. */
export const packJob: JobDefinition<{ courseIds: string[] }, number, null> = {
  kind: 'evidencePack',
  async runStep(context, { courseIds }, cursor) {
    const path = evidencePackCollection.getDocumentPath(context.institution.id, context.job.id);
    const pack = await requireDocument(getFirestore(), path, 'pack');
    const partIndex = cursor ?? 0;
    const startIndex = partIndex * COURSE_CHUNK_SIZE;
    const totalCount = courseIds.length;
    if (startIndex < totalCount) {
      const partCourseIds = courseIds.slice(startIndex, startIndex + COURSE_CHUNK_SIZE);
      await writePart(context, pack, partCourseIds, partIndex);
      const doneCount = startIndex + partCourseIds.length;
      return { doneCount, totalCount, nextCursor: partIndex + 1 };
    }
    if (pack.contents === null) {
      const extracts = await readParts(context, partIndex);
      await publishPack(context, await writePackFiles(context, pack, extracts));
    }
    return { doneCount: totalCount, totalCount, result: null };
  },
};
