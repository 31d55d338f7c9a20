import { createServer } from 'node:net';

import { createSmtpMailer } from '@sopan/functions/adapters/smtpMailer';
import type { Mail } from '@sopan/functions/dependencies';

import { createMailSink, REJECTED_RECIPIENT_PREFIX } from '../../dev/emulators/mailSink';
import { listenOnLoopback } from '../support/servers';

const mail = { to: 'asha@sopan.test', subject: 'शुल्क ₹4,000', text: '<b>Hello</b>\n' };

function createMailer(address: string, timeoutMs?: number) {
  const settings = { url: `smtp://${address}`, fromAddress: 'no-reply@sopan.test', timeoutMs };
  return createSmtpMailer(() => settings);
}

test('delivers the subject and text unchanged', async () => {
  const receivedMail: Mail[] = [];
  const address = await listenOnLoopback(createMailSink((item) => receivedMail.push(item)).server);
  await createMailer(address).sendMail(mail);
  expect(receivedMail).toEqual([mail]);
});

test('rejects when the server refuses the recipient', async () => {
  const address = await listenOnLoopback(createMailSink(() => {}).server);
  const to = `${REJECTED_RECIPIENT_PREFIX}@sopan.test`;
  await expect(createMailer(address).sendMail({ ...mail, to })).rejects.toMatchObject({
    code: 'EENVELOPE',
  });
});

test('rejects after timeoutMs when the server stays silent', async () => {
  const address = await listenOnLoopback(createServer((socket) => socket.resume()));
  await expect(createMailer(address, 200).sendMail(mail)).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
