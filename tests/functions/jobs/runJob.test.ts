import { jobCollection } from '@sopan/domain/jobs/types';
import { createId } from '@sopan/functions/database';
import { recomputeTermsJob } from '@sopan/functions/reports/recomputeTermsJob';
import { writeJob } from '@sopan/functions/jobs/defineJob';
import { range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { type College, createCollege } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { createCourse } from '../../support/courses';
import { updateStoredDocument, waitForDocument, waitForJob } from '../../support/database';

const COURSE_COUNT = 6;

let college: College;

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  await Promise.all(range(COURSE_COUNT).map(() => createCourse(college)));
});

async function createJob(kind: string) {
  const id = createId();
  const input = { termIds: [college.term.id], isRebuild: true };
  const batch = getFirestore().batch();
  writeJob(batch, college.institutionId, {
    id,
    kind,
    input,
    createdBy: college.admin.id,
    createdAt: Date.now(),
  });
  await batch.commit();
  return { id, path: jobCollection.getDocumentPath(college.institutionId, id) };
}

test('a job runs step by step to its result', async () => {
  const { path } = await createJob(recomputeTermsJob.kind);
  const job = await waitForDocument(path, ({ status }) => status === 'done');
  expect(job).toMatchObject({
    stepIndex: 2,
    doneCount: COURSE_COUNT,
    result: { courseCount: COURSE_COUNT },
  });
});

test('a failed job can be resumed once its cause is gone', async () => {
  const { id, path } = await createJob('unknownKind');
  await waitForDocument(path, ({ status }) => status === 'failed');
  await updateStoredDocument(path, { kind: recomputeTermsJob.kind });

  await runCommand(college.admin, 'resumeJob', { jobId: id });

  expect((await waitForJob(college.institutionId, id)).result).toEqual({
    courseCount: COURSE_COUNT,
  });
});

test('faculty cannot resume someone else’s job', async () => {
  const { id } = await createJob(recomputeTermsJob.kind);
  const refusal = await getRefusal(runCommand(college.faculty, 'resumeJob', { jobId: id }));
  expect(refusal.code).toBe('permission-denied');
});
