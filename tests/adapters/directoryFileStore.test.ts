import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDirectoryFileStore, createFileServer } from '../../dev/functions/directoryFileStore';
import { listenOnLoopback } from '../support/servers';

const FILE_PATH = 'exports/marks list.csv';
const directory = mkdtempSync(path.join(tmpdir(), 'sopan-files-'));

afterAll(() => rmSync(directory, { recursive: true }));

async function createLink(lifetimeMs: number) {
  const serverUrl = `http://${await listenOnLoopback(createFileServer(directory))}`;
  const fileStore = createDirectoryFileStore(directory, serverUrl);
  await fileStore.writeFile(FILE_PATH, Buffer.from('a,b'), 'text/csv');
  const url = await fileStore.createDownloadUrl(FILE_PATH, Date.now() + lifetimeMs);
  return { fileStore, serverUrl, url };
}

test('serves a file with its type before the link expires', async () => {
  const response = await fetch((await createLink(600_000)).url);
  expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
    'text/csv',
    'a,b',
  ]);
});

test('refuses an expired link', async () => {
  expect((await fetch((await createLink(-1)).url)).status).toBe(403);
});

test.each([FILE_PATH, `${randomUUID()}/marks.csv`])(
  'refuses a guessed link (%#)',
  async (guess) => {
    const { serverUrl } = await createLink(600_000);
    expect((await fetch(`${serverUrl}/${guess}`)).status).toBe(403);
  },
);

test('refuses the link of a deleted file', async () => {
  const { fileStore, url } = await createLink(600_000);
  await fileStore.deleteFile(FILE_PATH);
  expect((await fetch(url)).status).toBe(403);
});
