import { jobCollection } from '@sopan/domain/jobs/types';
import type { RosterImportResult } from '@sopan/domain/people/rosterTypes';
import { membershipCollection } from '@sopan/domain/people/types';
import { buildXlsx } from '@sopan/functions/files/writeTables';
import { rosterImportJob, ROWS_PER_STEP } from '@sopan/functions/people/rosterImportJob';
import { range } from 'es-toolkit';

import { type College, createCollege, createEmail } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import {
  readStoredDocuments,
  updateStoredDocument,
  waitForDocument,
  waitForJob,
} from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { readMail, waitForMail } from '../../support/outbox';
import { buildRosterFile, readGrant } from '../../support/people';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
});

function buildInput(lines: string[]) {
  const defaults = { role: 'student', batch: '2026', section: null } as const;
  return {
    file: buildRosterFile(lines),
    defaults: { ...defaults, programmeId: college.programme.id },
  };
}

function buildStudentLines(rowCount: number): string[] {
  return ['Name,Roll No', ...range(rowCount).map((index) => `Student ${index},R${index}`)];
}

async function importLines(lines: string[], sendsInvitations = false) {
  const input = { ...buildInput(lines), sendsInvitations };
  const { jobId } = await runCommand(college.admin, 'startRosterImport', input);
  await waitForJob<RosterImportResult>(college.institutionId, jobId);
  return jobId;
}

async function readImportedStudents() {
  const members = await readStoredDocuments(membershipCollection.getPath(college.institutionId));
  return members.filter(({ batch }) => batch === '2026');
}

test('the preview classifies each row and saves nothing', async () => {
  const { outcomes } = await runCommand(
    college.admin,
    'previewRosterImport',
    buildInput([
      'Name,Roll No,Section',
      'Aditi Rao,CS001,A',
      'Bharat Nair,CS002,B',
      ',CS003,',
      'Gita,CS004,',
    ]),
  );

  expect(outcomes.map(({ status }) => status)).toEqual(['unchanged', 'changed', 'faulty', 'new']);
  expect(await readImportedStudents()).toEqual([]);
});

test('previews an XLSX workbook', async () => {
  const rows = [
    ['USN', 'Student Name'],
    ['0071', 'Gita Sen'],
  ];
  const base64 = (await buildXlsx([{ name: 'Class', rows }])).toString('base64');
  const input = { ...buildInput([]), file: { fileName: 'class.xlsx', base64 } };

  expect((await runCommand(college.admin, 'previewRosterImport', input)).outcomes).toMatchObject([
    { status: 'new', name: 'Gita Sen', description: 'Student · 0071' },
  ]);
});

test('links a stored parent and mentor to a new student, with access at once', async () => {
  const { parent, faculty } = college;
  await importLines(['Name,Roll No,Mentor,Parent E-mail', `Gita,R1,Farida Iyer,${parent.email}`]);

  const [student] = await readImportedStudents();
  expect((await readGrant(parent))?.familyStudentIds).toContain(student?.id);
  expect((await readGrant(faculty))?.mentoredStudentIds).toContain(student?.id);
});

test('invites every new address once, over several steps of the sender', async () => {
  const emails = range(22).map(() => createEmail());
  const lines = ['Name,Roll No,E-mail', ...emails.map((email, index) => `S,R${index},${email}`)];
  const jobId = await importLines(lines, true);
  await Promise.all(emails.map((email) => waitForMail(email)));
  await waitForJob(college.institutionId, `${jobId}-invitations`);

  expect(emails.flatMap((email) => readMail(email))).toHaveLength(emails.length);
});

test('requests no invitation when the admin switches them off', async () => {
  await importLines(['Name,Roll No,E-mail', `Gita,R1,${createEmail()}`]);

  expect(await readImportedStudents()).toMatchObject([{ invitationStatus: null }]);
});

test('a rerun after a partial import adds only the missing rows', async () => {
  await importLines(buildStudentLines(2));
  await importLines(buildStudentLines(5));

  expect(await readImportedStudents()).toHaveLength(5);
});

test('a job that resumes from a lost cursor creates no duplicate', async () => {
  const rowCount = ROWS_PER_STEP + 1;
  const jobId = await importLines(buildStudentLines(rowCount));
  const path = jobCollection.getDocumentPath(college.institutionId, jobId);
  await updateStoredDocument(path, { status: 'failed', cursor: null, result: null });

  await runCommand(college.admin, 'resumeJob', { jobId });
  await waitForJob(college.institutionId, jobId);

  expect(await readImportedStudents()).toHaveLength(rowCount);
});

test('refuses a file past the row limit and states the limit', async () => {
  const input = buildInput(buildStudentLines(5001));
  const refusal = await getRefusal(runCommand(college.admin, 'previewRosterImport', input));

  expect(refusal.userMessage).toContain('takes up to 5000');
});

test('a repeated last step leaves the invitation job as it is', async () => {
  const { institution, institutionId } = college;
  const readJob = (id: string) => waitForDocument(jobCollection.getDocumentPath(institutionId, id));
  const job = await readJob(await importLines(buildStudentLines(1), true));
  await waitForJob(institutionId, `${job.id}-invitations`);
  const input = job.input as Parameters<typeof rosterImportJob.runStep>[1];

  await rosterImportJob.runStep(
    { dependencies: createTestDependencies(), institution, job },
    input,
    null,
  );

  expect((await readJob(`${job.id}-invitations`)).status).toBe('done');
});
