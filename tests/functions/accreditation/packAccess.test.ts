import { evidencePackCollection } from '@sopan/domain/accreditation/types';
import { jobCollection } from '@sopan/domain/jobs/types';
import { COURSE_CHUNK_SIZE } from '@sopan/functions/accreditation/readCourses';
import { runJob } from '@sopan/functions/jobs/runJob';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { logger } from 'firebase-functions';

import { type College, createCollege, createMember, createTerm } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { type CourseFixture, createCourse, writeCells } from '../../support/courses';
import { readStoredDocument, updateStoredDocument, waitForJob } from '../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../support/dependencies';
import { downloadFile } from '../../support/outbox';
import { downloadCsvFiles, downloadPack, generatePack, getTermScope } from '../../support/packs';

let college: College;
let course: CourseFixture;
let packId: string;

function readPack({ institutionId }: College, id: string) {
  return readStoredDocument(evidencePackCollection.getDocumentPath(institutionId, id));
}

beforeAll(async () => {
  college = await createCollege();
  course = await createCourse(college);
  await writeCells(course, { [college.student.id]: { q1: 8, q2: 7 } });
  packId = await generatePack(college);
});

describe('links', () => {
  const getInput = () => ({ packId, format: 'pdf' as const });

  test('an admin downloads the PDF', async () => {
    const pdf = await downloadPack(college.admin, packId, 'pdf');

    expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  test('an expired link gets nothing', async () => {
    const dependencies = createTestDependencies();
    dependencies.setNow(Date.now() - millisecondsInHour);

    const link = await dispatchCommandAs(dependencies, college.admin, 'getPackLink', getInput());

    await expect(downloadFile(link)).rejects.toThrow('status=403');
  });

  test("a link guessed from the file's path gets nothing", async () => {
    const { url } = await runCommand(college.admin, 'getPackLink', getInput());
    const { contents } = (await readPack(college, packId))!;

    const guessedUrl = new URL(`/${contents!.pathByFormat.pdf}`, url).href;

    await expect(downloadFile({ url: guessedUrl })).rejects.toThrow('status=403');
  });

  test.each(['faculty', 'student', 'parent'] as const)('%s get no link to a pack', async (role) => {
    const { code } = await getRefusal(runCommand(college[role], 'getPackLink', getInput()));

    expect(code).toBe('permission-denied');
  });

  test("another institution's admin gets no link", async () => {
    const { admin } = await createCollege({ studentCount: 1 });
    const options = { institutionId: college.institutionId };

    const refusals = [
      await getRefusal(runCommand(admin, 'getPackLink', getInput())),
      await getRefusal(runCommand(admin, 'getPackLink', getInput(), options)),
    ];

    expect(refusals.map(({ code }) => code)).toEqual(['not-found', 'permission-denied']);
  });
});

describe('the job', () => {
  test('without indirect data, overall attainment is the direct attainment', async () => {
    const files = await downloadCsvFiles(college.admin, packId);

    const figures = files['3.8.3-overall-attainment.csv']!.map(({ PO1 }) => PO1);
    expect(figures).toEqual(['3', '', '3', '2']);
  });

  test('an earlier pack stays unchanged after new marks, a new pack and a repeated run', async () => {
    const archive = await downloadPack(college.admin, packId, 'zip');
    await writeCells(course, { [college.student.id]: { q1: 1 } });

    const laterPackId = await generatePack(college);
    const jobPath = jobCollection.getDocumentPath(college.institutionId, packId);
    await updateStoredDocument(jobPath, { status: 'running', cursor: null });
    await runJob(createTestDependencies(), college.institutionId, packId);

    expect(await downloadPack(college.admin, packId, 'zip')).toEqual(archive);
    const laterFiles = await downloadCsvFiles(college.admin, laterPackId);
    expect(laterFiles['3.8.3-overall-attainment.csv']![0]!.PO1).toBe('0');
  });

  test('a pack of several steps resumes after a storage failure with every course', async () => {
    const term = await createTerm(college);
    const codes = range(COURSE_CHUNK_SIZE + 1).map((index) => `CS${500 + index}`);
    await Promise.all(
      codes.map((code) => createCourse(college, { code, termId: term.id, students: [] })),
    );
    const jobId = await generatePack(college, { ...getTermScope(college), termId: term.id });
    const packPath = evidencePackCollection.getDocumentPath(college.institutionId, jobId);
    const jobPath = jobCollection.getDocumentPath(college.institutionId, jobId);
    await updateStoredDocument(packPath, { contents: null });
    await updateStoredDocument(jobPath, { status: 'running', cursor: 1 });
    jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
    const { fileStore } = createTestDependencies();
    const writeFile = () => Promise.reject(new Error('storage is unavailable'));
    await runJob(
      createTestDependencies({ fileStore: { ...fileStore, writeFile } }),
      college.institutionId,
      jobId,
    );
    expect(await readStoredDocument(jobPath)).toMatchObject({ status: 'failed' });

    await runCommand(college.admin, 'resumeJob', { jobId });
    await waitForJob(college.institutionId, jobId);

    const files = await downloadCsvFiles(college.admin, jobId);
    expect(files['courses.csv']!.map(({ Course }) => Course!.slice(0, 5))).toEqual(codes);
  });

  test('a batch without courses is refused', async () => {
    const scope = { ...getTermScope(college), termId: null, batch: '1999' };

    const { userMessage } = await getRefusal(runCommand(college.admin, 'generatePack', scope));

    expect(userMessage).toBe('Batch 1999 has no courses in this programme.');
  });
});

describe('a course file', () => {
  let fileId: string;

  beforeAll(async () => {
    await createCourse(college, { code: 'CS302', faculty: [] });
    const input = { courseId: course.id };
    ({ jobId: fileId } = await runCommand(college.faculty, 'generateCourseFile', input));
    await waitForJob(college.institutionId, fileId);
  });

  test('holds that course alone', async () => {
    const files = await downloadCsvFiles(college.faculty, fileId);

    expect(Object.keys(files).filter((name) => name.startsWith('courses/'))).toEqual([
      'courses/1-CS301-questions.csv',
      'courses/1-CS301-marks.csv',
    ]);
  });

  test('is closed to faculty who do not teach the course', async () => {
    const colleague = await createMember(college, 'faculty');

    const refusals = [
      await getRefusal(runCommand(colleague, 'getPackLink', { packId: fileId, format: 'zip' })),
      await getRefusal(runCommand(colleague, 'generateCourseFile', { courseId: course.id })),
      await getRefusal(runCommand(colleague, 'getCourseFileReadiness', { courseId: course.id })),
    ];

    expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('permission-denied'));
  });
});

test("a survey average above the survey's scale is refused beside its field", async () => {
  const refusal = await getRefusal(
    runCommand(college.admin, 'saveSurvey', {
      ...getTermScope(college),
      termId: college.term.id,
      surveyId: null,
      kind: 'employer',
      responseCount: 12,
      maxRating: 5,
      averageByPoId: { po1: 5.5 },
    }),
  );

  expect(refusal).toMatchObject({
    fieldName: 'averageByPoId.po1',
    userMessage: 'The scale ends at 5.',
  });
});
