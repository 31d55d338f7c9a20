import type { DataExportResult } from '@sopan/domain/account/commands';
import { membershipCollection } from '@sopan/domain/people/types';
import { jobCollection } from '@sopan/domain/jobs/types';
import { dataExportJob } from '@sopan/functions/account/dataExportJob';
import { EXPORTED_COLLECTION_IDS } from '@sopan/functions/account/exportedCollections';
import { createId, getReference } from '@sopan/functions/database';
import { writeJob } from '@sopan/functions/jobs/defineJob';
import { intersection, range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { getFirestore } from 'firebase-admin/firestore';

import { type College, createCollege } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { createCourse, writeCells } from '../../support/courses';
import { waitForDocument, waitForJob } from '../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../support/dependencies';
import { applyForLeave } from '../../support/leave';
import { downloadFile } from '../../support/outbox';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

let college: College;
let jobId: string;
let textByFileName: Map<string, string>;

async function downloadExport({ admin, institutionId }: College, exportJobId: string) {
  await waitForJob(institutionId, exportJobId);
  const job = await waitForDocument(jobCollection.getDocumentPath(institutionId, exportJobId));
  const texts = new Map<string, string>();
  for (const partIndex of (job.result as DataExportResult).parts.keys()) {
    const link = await runCommand(admin, 'getDataExportLink', { jobId: exportJobId, partIndex });
    for (const [fileName, content] of Object.entries(unzipSync(await downloadFile(link)))) {
      texts.set(fileName, (texts.get(fileName) ?? '') + strFromU8(content));
    }
  }
  return texts;
}

function parseLines(text = ''): { path: string; data: Record<string, unknown> }[] {
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  await writeCells(await createCourse(college), { [college.student.id]: { q1: 7 } });
  await applyForLeave(college, { reason: 'Knee surgery' });
  // Its id extends the exported institution's id, which tests the end of the path range.
  await getReference(membershipCollection.getDocumentPath(`${college.institutionId}0`, 'x')).set({
    ...college.student,
    email: null,
    name: 'Outsider',
  });
  ({ jobId } = await runCommand(college.admin, 'startDataExport', {}));
  textByFileName = await downloadExport(college, jobId);
});

test("holds the institution's own members and no others", () => {
  const names = parseLines(textByFileName.get('memberships.jsonl')).map(({ data }) => data.name);

  expect(names.sort()).toEqual(['Aditi Rao', 'Anita Menon', 'Farida Iyer', 'Prakash Rao']);
});

test('holds the marks of a subcollection', () => {
  expect(parseLines(textByFileName.get('studentRecords.jsonl'))).toMatchObject([
    { data: { cells: { q1: { value: 7 } } } },
  ]);
});

test('holds a leave request without its reason', () => {
  expect(parseLines(textByFileName.get('leaveRequests.jsonl'))).toHaveLength(1);
  expect([...textByFileName.values()].join('')).not.toContain('surgery');
});

test('lists no private collection', () => {
  const privateIds = [
    'feedbackResponses',
    'feedbackComments',
    'feedbackPublications',
    'leaveDetails',
    'commandResults',
    'accessGrants',
    'jobs',
  ];

  expect(intersection(EXPORTED_COLLECTION_IDS, privateIds)).toEqual([]);
});

test('refuses a link once the files have expired', async () => {
  const dependencies = createTestDependencies();
  dependencies.setNow(Date.now() + WEEK_MS);
  const input = { jobId, partIndex: 0 };
  const request = dispatchCommandAs(dependencies, college.admin, 'getDataExportLink', input);

  expect((await getRefusal(request)).code).toBe('not-found');
});

test('splits a large export into parts without losing or repeating a record', async () => {
  const largeCollege = await createCollege({ studentCount: 1 });
  const { institutionId, admin } = largeCollege;
  const batch = getFirestore().batch();
  const paths = range(450).map((index) => `institutions/${institutionId}/auditEntries/e${index}`);
  paths.forEach((path) => batch.set(getFirestore().doc(path), {}));
  const id = createId();
  const input = { maxPartRecordCount: 100 };
  writeJob(batch, institutionId, {
    id,
    kind: dataExportJob.kind,
    input,
    createdBy: admin.id,
    createdAt: Date.now(),
  });
  await batch.commit();

  const lines = parseLines((await downloadExport(largeCollege, id)).get('auditEntries.jsonl'));
  expect(lines.map(({ path }) => path)).toEqual(paths.sort());
});
