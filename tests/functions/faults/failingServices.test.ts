import { listChangedNames, readSnapshot } from './support/isolatedDatabase';
import './support/silenceLogger';

import { evidencePackCollection } from '@sopan/domain/accreditation/types';
import { jobCollection } from '@sopan/domain/jobs/types';
import { membershipCollection } from '@sopan/domain/people/types';
import type { Dependencies, FileStore } from '@sopan/functions/dependencies';
import { dispatchCommand } from '@sopan/functions/commands/dispatchCommand';
import { runJob } from '@sopan/functions/jobs/runJob';
import { deliverNotificationEvent } from '@sopan/functions/notifications/deliverNotificationEvent';
import { requestCode } from '@sopan/functions/signIn/requestCode';
import { mapValues, noop, range } from 'es-toolkit';

import { buildCommandRequest } from '../../../dev/fixtures/commandRequest';
import { type College, createCollege, createEmail } from '../../support/college';
import { getRefusal } from '../../support/commands';
import { createCourse } from '../../support/courses';
import { readStoredDocuments, waitForJob } from '../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../support/dependencies';
import {
  buildNotificationEvent,
  createDevice,
  readNotifications,
} from '../../support/notifications';
import { readMail, readPushes } from '../../support/outbox';
import { buildRosterFile } from '../../support/people';
import { buildPng } from '../../support/png';
import { waitUntil } from '../../support/waitUntil';

const dependencies = createTestDependencies();
let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
});

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('service unavailable'));
}

/** A service whose requests wait until `release` is called. */
function delayService<Args extends unknown[], Result>(send: (...args: Args) => Promise<Result>) {
  let release = noop;
  const released = new Promise<void>((resolve) => (release = resolve));
  const sendLate = jest.fn((...args: Args) => released.then(() => send(...args)));
  return {
    sendLate,
    release,
    waitForRequest: () => waitUntil(() => expect(sendLate).toHaveBeenCalled()),
  };
}

function buildImportInput(emails: string[]) {
  return {
    file: buildRosterFile(['Name,Email', ...emails.map((email) => `Asha Rao,${email}`)]),
    defaults: { role: 'faculty', programmeId: null, batch: null, section: null } as const,
    sendsInvitations: true,
  };
}

async function runPendingJobs(jobDependencies: Dependencies): Promise<void> {
  const { institutionId } = college;
  const jobs = await readStoredDocuments(jobCollection.getPath(institutionId));
  const job = jobs.find(({ status }) => status === 'running');
  if (!job) return;
  await runJob(jobDependencies, institutionId, job.id);
  await runPendingJobs(jobDependencies);
}

async function readInvitationStatuses(emails: string[]) {
  const members = await readStoredDocuments(membershipCollection.getPath(college.institutionId));
  return members.filter(({ email }) => emails.includes(email ?? '')).map((m) => m.invitationStatus);
}

describe('SMTP', () => {
  const failingDependencies = createTestDependencies({ mailer: { sendMail: rejectRequest } });

  test('an import is saved while it fails, and a resend mails each person once', async () => {
    const emails = range(2).map(() => createEmail());
    await dispatchCommandAs(
      dependencies,
      college.admin,
      'startRosterImport',
      buildImportInput(emails),
    );
    await runPendingJobs(failingDependencies);
    expect(await readInvitationStatuses(emails)).toEqual(['failed', 'failed']);

    await dispatchCommandAs(dependencies, college.admin, 'resendFailedInvitations', {});
    await runPendingJobs(dependencies);

    expect(await readInvitationStatuses(emails)).toEqual(['sent', 'sent']);
    expect(emails.map((email) => readMail(email).length)).toEqual([1, 1]);
  });

  test('an import is done before a slow server has taken its invitations', async () => {
    const emails = [createEmail()];
    const smtp = delayService(dependencies.mailer.sendMail);
    const input = buildImportInput(emails);
    const { jobId } = await dispatchCommandAs(
      dependencies,
      college.admin,
      'startRosterImport',
      input,
    );
    const run = runPendingJobs(createTestDependencies({ mailer: { sendMail: smtp.sendLate } }));
    await smtp.waitForRequest();
    expect((await waitForJob(college.institutionId, jobId)).status).toBe('done');

    smtp.release();
    await run;

    expect(await readInvitationStatuses(emails)).toEqual(['sent']);
    expect(smtp.sendLate).toHaveBeenCalledTimes(1);
  });

  test('a sign-in code that cannot be mailed is refused with a reason', async () => {
    const request = requestCode(failingDependencies, { email: createEmail() }, '192.0.2.1');
    expect(await getRefusal(request)).toMatchObject({ code: 'unavailable' });
  });
});

describe('storage', () => {
  const failingDependencies = createTestDependencies({
    fileStore: mapValues(dependencies.fileStore, () => rejectRequest) as FileStore,
  });

  test.each([
    ['saveLogo', { file: { fileName: 'logo.png', base64: buildPng(8).toString('base64') } }],
    ['startRosterImport', buildImportInput([createEmail()])],
    ['exportCourseTemplate', {}],
  ] as const)('%s changes nothing while it fails, and its retry succeeds', async (name, input) => {
    const request = buildCommandRequest(college.admin, name, input);
    const snapshot = await readSnapshot({ hasFields: false });

    const refusal = await getRefusal(
      dispatchCommand(failingDependencies, college.admin.userId, request),
    );

    expect(refusal.code).toBe('unavailable');
    expect(await listChangedNames(snapshot)).toEqual([]);
    await dispatchCommand(dependencies, college.admin.userId, request);
  });

  test('a pack fails while it fails, and finishes when it is resumed', async () => {
    const { admin, institutionId } = college;
    await createCourse(college);
    const scope = { programmeId: college.programme.id, termId: college.term.id, batch: null };
    const { jobId } = await dispatchCommandAs(dependencies, admin, 'generatePack', scope);
    await runPendingJobs(failingDependencies);
    expect((await waitForJob(institutionId, jobId)).status).toBe('failed');

    await dispatchCommandAs(dependencies, admin, 'resumeJob', { jobId });
    await runPendingJobs(dependencies);

    expect(await readStoredDocuments(evidencePackCollection.getPath(institutionId))).toMatchObject([
      { contents: { courseCount: 1 } },
    ]);
  });

  test('an import that is resumed while a slow read is under way adds its people once', async () => {
    const { admin, institutionId } = college;
    const emails = [createEmail()];
    const input = buildImportInput(emails);
    const { jobId } = await dispatchCommandAs(dependencies, admin, 'startRosterImport', input);
    const storage = delayService(dependencies.fileStore.readFile);
    const fileStore = { ...dependencies.fileStore, readFile: storage.sendLate };
    const slowRun = runJob(createTestDependencies({ fileStore }), institutionId, jobId);
    await storage.waitForRequest();
    await dispatchCommandAs(dependencies, admin, 'resumeJob', { jobId });
    await runPendingJobs(dependencies);

    storage.release();
    await slowRun;
    await runPendingJobs(dependencies);

    expect(await readInvitationStatuses(emails)).toEqual(['sent']);
    expect(readMail(emails[0]!)).toHaveLength(1);
  });
});

test('a notification is stored before a slow push is sent, and a retry pushes no second one', async () => {
  const { student, institutionId } = college;
  const { token } = await createDevice(student);
  const event = buildNotificationEvent([student]);
  const push = delayService(dependencies.pushSender.sendPush);
  const slowDependencies = createTestDependencies({ pushSender: { sendPush: push.sendLate } });
  const slowRun = deliverNotificationEvent(slowDependencies, institutionId, event);
  await push.waitForRequest();
  expect(await readNotifications(student)).toHaveLength(1);

  await deliverNotificationEvent(dependencies, institutionId, event);
  push.release();
  await slowRun;

  expect(await readNotifications(student)).toHaveLength(1);
  expect(readPushes(token)).toHaveLength(1);
});
