import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import type { FileStore } from '@sopan/functions/dependencies';

interface StoredFile {
  contentType: string;
  base64: string;
}

interface StoredLink {
  filePath: string;
  expiresAt: number;
}

/** Encoding the key keeps any path inside `directory`. */
function getEntryPath(directory: string, kind: 'files' | 'links', key: string): string {
  return path.join(
    directory,
    kind,
    ...key.split('/').map((part) => `_${encodeURIComponent(part)}`),
  );
}

async function writeEntry(entryPath: string, entry: StoredFile | StoredLink): Promise<void> {
  const temporaryPath = `${entryPath}.${randomUUID()}`;
  await mkdir(path.dirname(entryPath), { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(entry));
  await rename(temporaryPath, entryPath);
}

async function readEntry<Entry>(entryPath: string): Promise<Entry> {
  return JSON.parse(await readFile(entryPath, 'utf8'));
}

/** Stands in for Cloud Storage. A link is a random token that `createFileServer` looks up. */
export function createDirectoryFileStore(directory: string, serverUrl: string): FileStore {
  return {
    writeFile: (filePath, content, contentType) =>
      writeEntry(getEntryPath(directory, 'files', filePath), {
        contentType,
        base64: content.toString('base64'),
      }),

    async readFile(filePath) {
      const { base64 } = await readEntry<StoredFile>(getEntryPath(directory, 'files', filePath));
      return Buffer.from(base64, 'base64');
    },

    deleteFile: (filePath) => rm(getEntryPath(directory, 'files', filePath), { force: true }),

    async createDownloadUrl(filePath, expiresAt) {
      const token = randomUUID();
      await writeEntry(getEntryPath(directory, 'links', token), { filePath, expiresAt });
      return `${serverUrl}/${token}/${encodeURIComponent(path.posix.basename(filePath))}`;
    },
  };
}

async function readLinkedFile(directory: string, token: string): Promise<StoredFile> {
  const link = await readEntry<StoredLink>(getEntryPath(directory, 'links', token));
  if (link.expiresAt <= Date.now()) throw new Error(`expiresAt=${link.expiresAt} has passed`);
  return readEntry(getEntryPath(directory, 'files', link.filePath));
}

export function createFileServer(directory: string): Server {
  return createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      const file = await readLinkedFile(directory, request.url?.split('/')[1] ?? '');
      response.writeHead(200, { 'Content-Type': file.contentType });
      response.end(Buffer.from(file.base64, 'base64'));
    } catch {
      response.writeHead(403).end('This link is invalid or has expired.');
    }
  });
}
