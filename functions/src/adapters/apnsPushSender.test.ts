import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { PushMessage } from '../dependencies';
import { createApnsPushSender } from './apnsPushSender';

const MESSAGE: PushMessage = {
  platform: 'ios',
  token: 'a1b2c3',
  title: 'New marks',
  data: { linkPath: 'notices/n1' },
};
const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=stub -addext subjectAltName=IP:127.0.0.1';

const keyAndCertificate = execFileSync('openssl', CERTIFICATE_ARGUMENTS.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
});
const certificate = keyAndCertificate.slice(keyAndCertificate.indexOf('-----BEGIN CERTIFICATE'));
const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let reply: { statusCode: number; reason?: string };
let lastRequest: { headers: IncomingHttpHeaders; body: unknown };

const server = createSecureServer(
  { key: keyAndCertificate, cert: certificate },
  async (request, response) => {
    lastRequest = { headers: request.headers, body: await json(request) };
    response.writeHead(reply.statusCode, { 'apns-id': 'eabeae54-14a8-11e5-b60b-1697f925ec7b' });
    response.end(reply.reason ? JSON.stringify({ reason: reply.reason }) : '');
  },
);

const sender = createApnsPushSender(() => {
  const { port } = server.address() as AddressInfo;
  const key = Buffer.from(signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return {
    topic: 'edu.example.sopan',
    providerOptions: {
      address: `127.0.0.1:${port}`,
      port,
      ca: [certificate],
      token: { key, keyId: 'KEY1234567', teamId: 'TEAM123456' },
    },
  };
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(async () => {
  await sender.close();
  server.close();
});

test('posts an alert whose data is under the body key', async () => {
  reply = { statusCode: 200 };

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(lastRequest).toEqual({
    headers: expect.objectContaining({
      ':method': 'POST',
      ':path': '/3/device/a1b2c3',
      'apns-topic': 'edu.example.sopan',
      'apns-push-type': 'alert',
    }),
    body: { aps: { alert: 'New marks', sound: 'default' }, body: MESSAGE.data },
  });
});

test('signs the provider token with the configured key', async () => {
  reply = { statusCode: 200 };

  await sender.sendPush(MESSAGE);

  const providerToken = lastRequest.headers.authorization?.replace('bearer ', '') ?? '';
  const [header, claims, signature = ''] = providerToken.split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: signingKeys.publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  expect(isValid).toBe(true);
});

test.each([
  [400, 'BadDeviceToken'],
  [410, 'ExpiredToken'],
  [410, 'Unregistered'],
])('reports an invalid token on %i %s', async (statusCode, reason) => {
  reply = { statusCode, reason };

  expect(await sender.sendPush(MESSAGE)).toBe('invalidToken');
});

test.each([
  [400, 'DeviceTokenNotForTopic'],
  [403, 'InvalidProviderToken'],
  [429, 'TooManyRequests'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s, so that the token is kept', async (statusCode, reason) => {
  reply = { statusCode, reason };

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow(`status=${statusCode}`);
});
