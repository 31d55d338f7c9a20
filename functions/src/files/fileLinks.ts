import { randomUUID } from 'node:crypto';
import { basename, extname } from 'node:path';

import type { ExportFormat, ExportTable, FileLink } from '@sopan/domain/files/types';

import type { Dependencies } from '../dependencies';
import { buildCsv, buildXlsx } from './writeTables';

const LINK_LIFETIME_MS = 15 * 60 * 1000;

const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.csv': 'text/csv',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.xlsx': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  '.zip': 'application/zip',
};

export function getContentType(path: string): string {
  return CONTENT_TYPE_BY_EXTENSION[extname(path)] ?? 'application/octet-stream';
}

/** Keeps letters and digits of any script, so that a user's title cannot form a path. */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Sopan'];
  return `${[...words.join('-')].slice(0, 60).join('')}.${extension}`;
}

/** The bucket's lifecycle rule deletes everything under `temporary/` after seven days. */
export function createTemporaryPath(institutionId: string, fileName: string): string {
  return `temporary/${institutionId}/${randomUUID()}/${fileName}`;
}

export async function createFileLink(
  { fileStore, getNow }: Dependencies,
  path: string,
): Promise<FileLink> {
  const expiresAt = getNow() + LINK_LIFETIME_MS;
  const url = await fileStore.createDownloadUrl(path, expiresAt);
  return { url, expiresAt, fileName: basename(path), contentType: getContentType(path) };
}

/** Stores a file for one download. `fileName` comes from `buildFileName`. */
export async function publishTemporaryFile(
  dependencies: Dependencies,
  institutionId: string,
  { fileName, content }: { fileName: string; content: Buffer },
): Promise<FileLink> {
  const path = createTemporaryPath(institutionId, fileName);
  await dependencies.fileStore.writeFile(path, content, getContentType(path));
  return createFileLink(dependencies, path);
}

export async function publishTable(
  dependencies: Dependencies,
  institutionId: string,
  table: ExportTable,
  format: ExportFormat,
): Promise<FileLink> {
  const content = format === 'csv' ? buildCsv(table) : await buildXlsx([table]);
  const fileName = buildFileName(table.name, format);
  return publishTemporaryFile(dependencies, institutionId, { fileName, content });
}
