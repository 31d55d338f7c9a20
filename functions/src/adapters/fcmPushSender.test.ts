import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { type AddressInfo, connect } from 'node:net';
import { json } from 'node:stream/consumers';

import { type App, deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import type { PushMessage, PushSender } from '../dependencies';
import { createFcmPushSender } from './fcmPushSender';

const MESSAGE: PushMessage = {
  platform: 'android',
  token: 'device-token',
  title: 'New marks',
  data: { linkPath: 'notices/n1' },
};

let reply: { statusCode: number; body: object };
let lastRequest: { path?: string; authorization?: string; body: unknown };
let app: App;
let sender: PushSender;

const server = createServer(async (request, response) => {
  const { url: path, headers } = request;
  lastRequest = { path, authorization: headers.authorization, body: await json(request) };
  response.writeHead(reply.statusCode, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(reply.body));
});

/** Gives the SDK a socket to the stub whatever host it asks for, so it resolves no name. */
class LoopbackAgent extends Agent {
  override createConnection() {
    return connect((server.address() as AddressInfo).port, '127.0.0.1');
  }
}

function buildErrorReply(statusCode: number, status: string, errorCode: string, message: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { statusCode, body: { error: { code: statusCode, status, message, details } } };
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const credential = { getAccessToken: async () => ({ access_token: 'access', expires_in: 3600 }) };
  app = initializeApp(
    { projectId: 'demo-push', credential, httpAgent: new LoopbackAgent() },
    'fcm',
  );
  sender = createFcmPushSender(getMessaging(app));
});

afterAll(async () => {
  await deleteApp(app);
  server.close();
});

test('posts the title and data to the HTTP v1 API', async () => {
  reply = { statusCode: 200, body: { name: 'projects/demo-push/messages/1' } };

  expect(await sender.sendPush(MESSAGE)).toBe('sent');
  expect(lastRequest).toEqual({
    path: '/v1/projects/demo-push/messages:send',
    authorization: 'Bearer access',
    body: {
      message: { token: 'device-token', notification: { title: 'New marks' }, data: MESSAGE.data },
    },
  });
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'Requested entity was not found.'],
  [
    400,
    'INVALID_ARGUMENT',
    'INVALID_ARGUMENT',
    'The registration token is not a valid FCM registration token',
  ],
])('reports an invalid token on %i %s', async (...replyFields) => {
  reply = buildErrorReply(...replyFields);

  expect(await sender.sendPush(MESSAGE)).toBe('invalidToken');
});

test.each([
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Message is too big'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'SenderId mismatch'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'Quota exceeded'],
  [500, 'INTERNAL', 'INTERNAL', 'Internal error encountered.'],
])('rejects on %i %s, so that the token is kept', async (...replyFields) => {
  reply = buildErrorReply(...replyFields);

  await expect(sender.sendPush(MESSAGE)).rejects.toThrow(replyFields[3]);
});
