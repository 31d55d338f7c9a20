import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createCloudFileStore } from '@sopan/functions/adapters/cloudFileStore';
import { cert, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';

import { listenOnLoopback } from '../support/servers';

const FILE_PATH = 'institutions/a/report.csv';
const CONTENT = Buffer.from('123456789');
// The SDK compares an upload with the CRC32C in the reply.
const CONTENT_CRC32C = Buffer.from('e3069283', 'hex').toString('base64');

const { privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

/** The real SDK, pointed at a stub of the JSON API that gives every request the same reply. */
async function createStubbedStore(status: number, replyBody: string | Buffer) {
  const requests: (Pick<IncomingMessage, 'method' | 'url'> & { body: string })[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      method: request.method,
      url: request.url,
      body: String(await buffer(request)),
    });
    response.writeHead(status, { Connection: 'close' }).end(replyBody);
  });
  process.env.STORAGE_EMULATOR_HOST = `http://${await listenOnLoopback(server)}`;
  const credential = cert({ projectId: 'demo-files', clientEmail: 'files@sopan.test', privateKey });
  const app = initializeApp({ credential, storageBucket: 'bucket' }, randomUUID());
  return { fileStore: createCloudFileStore(() => getStorage(app).bucket()), requests };
}

test('uploads the content with its path and type', async () => {
  const reply = JSON.stringify({ crc32c: CONTENT_CRC32C });
  const { fileStore, requests } = await createStubbedStore(200, reply);
  await fileStore.writeFile(FILE_PATH, CONTENT, 'text/csv');
  expect(requests).toEqual([
    {
      method: 'POST',
      url: expect.stringContaining(`name=${encodeURIComponent(FILE_PATH)}`),
      body: expect.stringContaining(`Content-Type: text/csv\r\n\r\n${CONTENT}`),
    },
  ]);
});

test('downloads the content of a path', async () => {
  const { fileStore, requests } = await createStubbedStore(200, CONTENT);
  expect(await fileStore.readFile(FILE_PATH)).toEqual(CONTENT);
  expect(requests[0]?.url).toContain(`/b/bucket/o/${encodeURIComponent(FILE_PATH)}`);
});

test('rejects a read of a missing file', async () => {
  const { fileStore } = await createStubbedStore(404, '{}');
  await expect(fileStore.readFile(FILE_PATH)).rejects.toMatchObject({ code: 404 });
});

test('accepts the deletion of a missing file', async () => {
  const { fileStore, requests } = await createStubbedStore(404, '{}');
  await fileStore.deleteFile(FILE_PATH);
  expect(requests).toMatchObject([{ method: 'DELETE' }]);
});

test('rejects a deletion that is forbidden', async () => {
  const { fileStore } = await createStubbedStore(403, '{}');
  await expect(fileStore.deleteFile(FILE_PATH)).rejects.toMatchObject({ code: 403 });
});

test('signs a URL that ends at expiresAt', async () => {
  const { fileStore } = await createStubbedStore(200, '');
  const url = new URL(await fileStore.createDownloadUrl(FILE_PATH, Date.now() + 600_000));
  expect(url.pathname).toBe(`/bucket/${FILE_PATH}`);
  expect(url.searchParams.get('X-Goog-Signature')).toMatch(/^[0-9a-f]{512}$/);
  expect(Number(url.searchParams.get('X-Goog-Expires'))).toBeLessThanOrEqual(600);
});
