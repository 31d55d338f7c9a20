import { randomUUID } from 'node:crypto';

import { accessGrantCollection } from '@sopan/domain/people/types';
import type { VerifyCodeResult } from '@sopan/domain/signIn/contract';
import { getReference } from '@sopan/functions/database';
import { requestCode } from '@sopan/functions/signIn/requestCode';
import {
  getRequestCounterPath,
  MAX_REQUESTS_PER_EMAIL,
  MAX_REQUESTS_PER_IP_ADDRESS,
} from '@sopan/functions/signIn/requestLimits';
import { getSignInCodePath } from '@sopan/functions/signIn/signInCodes';
import { verifyCode } from '@sopan/functions/signIn/verifyCode';
import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';

import {
  createCollege,
  createEmail,
  createEmptyCollege,
  updateMember,
} from '../../support/college';
import { callFunction, getRefusal } from '../../support/commands';
import { readStoredDocument } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { waitForSignInCode } from '../../support/outbox';
import { readGrant } from '../../support/people';

const MINUTE_MS = 60_000;

async function obtainCode(email: string): Promise<string> {
  await callFunction('requestCode', { email });
  return waitForSignInCode(email.toLowerCase());
}

function submitCode(email: string, code: string) {
  return callFunction<VerifyCodeResult>('verifyCode', { email, code });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function signIn(email: string): Promise<string> {
  await submitCode(email, await obtainCode(email));
  return (await getAuth().getUserByEmail(email.toLowerCase())).uid;
}

test('the e-mailed code gives a custom token', async () => {
  const email = createEmail();

  expect(await submitCode(email, await obtainCode(email))).toEqual({
    customToken: expect.any(String),
  });
});

test('signing in activates an invitation, whatever the letter case', async () => {
  const { institutionId, invitedAdmin } = await createEmptyCollege();
  const userId = await signIn(invitedAdmin.email.toUpperCase());

  const grant = await readStoredDocument(
    accessGrantCollection.getDocumentPath(institutionId, userId),
  );
  expect(grant?.membershipIdByRole).toEqual({ admin: invitedAdmin.id });
});

test('signing in does not restore a removed member', async () => {
  const { faculty } = await createCollege({ studentCount: 1 });
  await updateMember(faculty, { status: 'removed' });
  await signIn(faculty.email);

  expect(await readGrant(faculty)).toBeUndefined();
});

test('replaces an unverified account that someone registered with the e-mail', async () => {
  const email = createEmail();
  const { uid } = await getAuth().createUser({ email });

  expect(await signIn(email)).not.toBe(uid);
});

test('known and unknown e-mails get the same answer', async () => {
  const { invitedAdmin } = await createEmptyCollege();

  expect(await callFunction('requestCode', { email: createEmail() })).toEqual(
    await callFunction('requestCode', { email: invitedAdmin.email }),
  );
});

test('stores neither the code nor the e-mail', async () => {
  const email = createEmail();
  const code = await obtainCode(email);
  const path = getSignInCodePath(createTestDependencies().getHashKey(), email);

  expect(await readStoredDocument(path)).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
  expect(path).not.toMatch(new RegExp(`${email}|/${code}$`));
});

test('a code works once', async () => {
  const email = createEmail();
  const code = await obtainCode(email);
  await submitCode(email, code);

  expect((await getRefusal(submitCode(email, code))).fieldName).toBe('code');
});

test('a code does not work for another e-mail', async () => {
  const code = await obtainCode(createEmail());

  expect((await getRefusal(submitCode(createEmail(), code))).fieldName).toBe('code');
});

test('the right code works on the fifth try', async () => {
  const email = createEmail();
  const code = await obtainCode(email);
  for (let tryCount = 0; tryCount < 4; tryCount += 1)
    await getRefusal(submitCode(email, getWrongCode(code)));

  expect(await submitCode(email, code)).toHaveProperty('customToken');
});

test('five concurrent wrong tries exhaust the code', async () => {
  const email = createEmail();
  const code = await obtainCode(email);
  await Promise.all(range(5).map(() => getRefusal(submitCode(email, getWrongCode(code)))));

  expect((await getRefusal(submitCode(email, code))).userMessage).toContain('Too many wrong tries');
});

test('a code expires after 10 minutes', async () => {
  const email = createEmail();
  const code = await obtainCode(email);
  const dependencies = createTestDependencies();
  dependencies.setNow(Date.now() + 10 * MINUTE_MS);

  const refusal = await getRefusal(verifyCode(dependencies, { email, code }));
  expect(refusal.userMessage).toContain('expired');
});

test('says so when the e-mail cannot be sent', async () => {
  const refusal = await getRefusal(callFunction('requestCode', { email: createEmail('rejected') }));

  expect(refusal.code).toBe('unavailable');
});

describe('request limits', () => {
  const dependencies = createTestDependencies({ mailer: { sendMail: async () => undefined } });

  beforeEach(() => dependencies.setNow(Date.now()));

  async function exhaustEmailLimit(): Promise<string> {
    const email = createEmail();
    for (let requestCount = 0; requestCount < MAX_REQUESTS_PER_EMAIL; requestCount += 1) {
      await requestCode(dependencies, { email }, randomUUID());
    }
    return email;
  }

  test('refuses an e-mail past its hourly limit', async () => {
    const email = await exhaustEmailLimit();
    const refusal = await getRefusal(requestCode(dependencies, { email }, randomUUID()));

    expect(refusal.code).toBe('resource-exhausted');
  });

  test('accepts that e-mail again an hour later', async () => {
    const email = await exhaustEmailLimit();
    dependencies.setNow(Date.now() + 60 * MINUTE_MS);

    await expect(requestCode(dependencies, { email }, randomUUID())).resolves.toBeNull();
  });

  test('accepts many e-mails from one IP address', async () => {
    const ipAddress = randomUUID();
    const requests = range(2 * MAX_REQUESTS_PER_EMAIL).map(() =>
      requestCode(dependencies, { email: createEmail() }, ipAddress),
    );

    await expect(Promise.all(requests)).resolves.toBeDefined();
  });

  test('refuses an IP address past its hourly limit', async () => {
    const ipAddress = randomUUID();
    await requestCode(dependencies, { email: createEmail() }, ipAddress);
    await getReference(getRequestCounterPath(dependencies, ipAddress)).update({
      requestCount: MAX_REQUESTS_PER_IP_ADDRESS,
    });

    const refusal = await getRefusal(
      requestCode(dependencies, { email: createEmail() }, ipAddress),
    );
    expect(refusal.code).toBe('resource-exhausted');
  });
});
