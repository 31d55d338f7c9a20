import { auditEntryCollection } from '@sopan/domain/audit/types';
import { type CommandName, commandTable } from '@sopan/domain/commands/commandTable';
import type { CommandDefinition } from '@sopan/domain/commands/defineCommand';
import type { LevelChanges } from '@sopan/domain/institution/settingsChanges';
import {
  type CalculationSettings,
  DEFAULT_SETTINGS,
  institutionCollection,
  termCollection,
} from '@sopan/domain/institution/types';
import { courseReportCollection } from '@sopan/domain/reports/types';

import { type College, createCollege, createTerm } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import {
  buildAssessment,
  buildItem,
  type CourseFixture,
  createCourse,
  writeCells,
} from '../../support/courses';
import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
  waitForDocument,
  waitForJob,
} from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { downloadFile } from '../../support/outbox';
import { buildPng } from '../../support/png';
import { waitUntil } from '../../support/waitUntil';

const LOWER_THRESHOLD = { ...DEFAULT_SETTINGS, coThresholdPct: 50 };

function getReportPath({ institutionId, id }: CourseFixture) {
  return courseReportCollection.getDocumentPath(institutionId, id);
}

async function readCoLevel(course: CourseFixture) {
  return (await readStoredDocument(getReportPath(course)))?.coResults[0]?.level;
}

/** Marks of 15, 12, 10 and 8 out of 20: level 1 at a threshold of 60%, and level 3 at 50%. */
async function createScoredCourse(college: College): Promise<CourseFixture> {
  const items = [buildItem('q1', { maxMarks: 20 })];
  const course = await createCourse(college, { assessments: [buildAssessment({ items })] });
  const marks = [15, 12, 10, 8];
  await writeCells(
    course,
    Object.fromEntries(college.students.map(({ id }, index) => [id, { q1: marks[index] ?? null }])),
  );
  await waitForDocument(getReportPath(course), (report) => report.coResults[0]?.scoredCount === 4);
  return course;
}

async function saveSettings({ admin, institutionId }: College, settings: CalculationSettings) {
  const job = await runCommand(admin, 'saveSettings', settings);
  return job && waitForJob(institutionId, job.jobId);
}

async function readAuditSummaries({ institutionId }: College) {
  const entries = await readStoredDocuments(auditEntryCollection.getPath(institutionId));
  return entries.map(({ summary }) => summary);
}

function readInstitution({ institutionId }: College) {
  return readStoredDocument(institutionCollection.getDocumentPath(institutionId));
}

describe('thresholds', () => {
  test('the preview counts the COs that would change level and saves nothing', async () => {
    const college = await createCollege();
    await createScoredCourse(college);
    const { jobId } = await runCommand(college.admin, 'previewSettings', LOWER_THRESHOLD);
    const job = await waitForJob<LevelChanges>(college.institutionId, jobId);
    expect(job.result).toEqual({ raisedCount: 1, loweredCount: 0, unchangedCount: 0 });
    expect((await readInstitution(college))?.settings).toEqual(DEFAULT_SETTINGS);
  });

  test("saving recomputes this institution's open terms and not another's", async () => {
    const [college, otherCollege] = await Promise.all([createCollege(), createCollege()]);
    const courses = await Promise.all([college, otherCollege].map(createScoredCourse));
    expect(await saveSettings(college, LOWER_THRESHOLD)).toMatchObject({
      status: 'done',
      doneCount: 1,
      totalCount: 1,
    });
    expect(await Promise.all(courses.map(readCoLevel))).toEqual([3, 1]);
    expect(await readAuditSummaries(college)).toEqual(['Changed CO threshold from 60% to 50%']);
  });

  test('levels out of order are refused beside the field', async () => {
    const { admin } = await createCollege();
    const request = runCommand(admin, 'saveSettings', { ...DEFAULT_SETTINGS, level1Pct: 60 });
    expect(await getRefusal(request)).toMatchObject({ fieldName: 'level1Pct' });
  });

  test('Recalculate repairs a damaged report', async () => {
    const college = await createCollege();
    const course = await createScoredCourse(college);
    await updateStoredDocument(getReportPath(course), { coResults: [] });
    const { jobId } = await runCommand(college.admin, 'recalculateTerm', {
      termId: college.term.id,
    });
    await waitForJob(college.institutionId, jobId);
    expect(await readCoLevel(course)).toBe(1);
  });
});

describe('a closed term', () => {
  async function createClosedCourse() {
    const college = await createCollege();
    const course = await createScoredCourse(college);
    await runCommand(college.admin, 'closeTerm', { termId: college.term.id });
    await createTerm(college, { name: 'Even semester' });
    await saveSettings(college, LOWER_THRESHOLD);
    return { college, course, admin: college.admin, termId: college.term.id };
  }

  test('keeps its figures when the thresholds change, even if it is recalculated', async () => {
    const { college, course, admin, termId } = await createClosedCourse();
    await waitForJob(
      college.institutionId,
      (await runCommand(admin, 'recalculateTerm', { termId })).jobId,
    );
    expect(await readCoLevel(course)).toBe(1);
  });

  test('takes the current thresholds when it is reopened, and logs the reason', async () => {
    const { college, course, admin, termId } = await createClosedCourse();
    const { jobId } = await runCommand(admin, 'reopenTerm', { termId, reason: 'Revaluation' });
    await waitForJob(college.institutionId, jobId);
    expect(await readCoLevel(course)).toBe(3);
    expect(await readAuditSummaries(college)).toContain('Reopened Odd semester: Revaluation');
  });

  test('a reopened course accepts changes under the frozen thresholds until it is frozen again', async () => {
    const { college, course, admin } = await createClosedCourse();
    const selection = {
      courseId: course.id,
      studentIds: college.students.slice(3).map(({ id }) => id),
    };
    await runCommand(admin, 'reopenCourse', { courseId: course.id, reason: 'Late results' });
    await runCommand(admin, 'withdrawStudents', selection);
    await waitUntil(async () => (await readCoLevel(course)) === 2);
    await runCommand(admin, 'freezeCourse', { courseId: course.id });
    expect((await getRefusal(runCommand(admin, 'enrolStudents', selection))).userMessage).toMatch(
      /is closed/,
    );
    expect(await readAuditSummaries(college)).toContain(
      'Reopened CS301 of Odd semester: Late results',
    );
  });

  test('refuses new dates', async () => {
    const { admin, term, institutionId } = await createCollege();
    await runCommand(admin, 'closeTerm', { termId: term.id });
    const refusal = await getRefusal(runCommand(admin, 'saveTerm', { ...term, termId: term.id }));
    expect(refusal.userMessage).toBe('Odd semester is closed. Reopen it first.');
    expect(
      await readStoredDocument(termCollection.getDocumentPath(institutionId, term.id)),
    ).toMatchObject({
      frozenSettings: DEFAULT_SETTINGS,
    });
  });
});

describe('modules and cards', () => {
  test('every command of a disabled module is refused', async () => {
    const college = await createCollege({ institution: { enabledModules: [] } });
    const definitions = Object.entries(commandTable) as [CommandName, CommandDefinition][];
    const moduleCommands = definitions.filter(([, { moduleName }]) => moduleName);
    expect(moduleCommands).not.toHaveLength(0);
    for (const [
      commandName,
      {
        roles: [role = 'admin'],
      },
    ] of moduleCommands) {
      const { userMessage } = await getRefusal(runCommand(college[role], commandName, {}));
      expect([commandName, userMessage]).toEqual([
        commandName,
        'Your college has switched this feature off.',
      ]);
    }
  });

  test('switching two modules at once keeps both changes', async () => {
    const college = await createCollege({ institution: { enabledModules: ['leave', 'notices'] } });
    await Promise.all([
      runCommand(college.admin, 'setModuleEnabled', { moduleName: 'leave', isEnabled: false }),
      runCommand(college.admin, 'setModuleEnabled', { moduleName: 'actions', isEnabled: true }),
    ]);
    expect((await readInstitution(college))?.enabledModules).toEqual(['actions', 'notices']);
  });

  test("a card order holds exactly the role's cards", async () => {
    const college = await createCollege();
    await runCommand(college.admin, 'saveCardOrder', {
      role: 'student',
      cardIds: ['dues', 'atRisk', 'dues'],
    });
    expect((await readInstitution(college))?.cardOrderByRole).toEqual({
      student: ['dues', 'termTrend', 'creativeQuotient', 'eligibility', 'nextStep'],
    });
  });
});

describe('profile and logo', () => {
  const toFile = (content: Buffer) => ({
    file: { fileName: 'logo.png', base64: content.toString('base64') },
  });
  let college: College;
  beforeAll(async () => {
    college = await createCollege({ institution: { isReviewed: false } });
  });

  test('saving the profile completes the first checklist step', async () => {
    const profile = {
      name: 'Kaveri Institute',
      brandColor: '#0F766E',
      timeZone: 'Asia/Dubai',
    } as const;
    await runCommand(college.admin, 'saveInstitutionProfile', profile);
    expect(await readInstitution(college)).toMatchObject({ ...profile, isReviewed: true });
  });

  test('a student can download the saved logo', async () => {
    await runCommand(college.admin, 'saveLogo', toFile(buildPng(64)));
    const link = await runCommand(college.student, 'getLogoLink', {});
    expect(link && (await downloadFile(link))).toEqual(buildPng(64));
  });

  test('removing the logo deletes its file', async () => {
    await runCommand(college.admin, 'saveLogo', toFile(buildPng(8)));
    const logoPath = (await readInstitution(college))?.logoPath ?? '';
    const { fileStore } = createTestDependencies();
    expect(await fileStore.readFile(logoPath)).toEqual(buildPng(8));
    await runCommand(college.admin, 'removeLogo', {});
    await waitUntil(() => expect(fileStore.readFile(logoPath)).rejects.toBeDefined());
  });

  test.each([
    ['text', Buffer.from('<svg></svg>')],
    ['a cut-off file', buildPng(64).subarray(0, 50)],
    ['missing pixel rows', buildPng(64, 10)],
    ['a changed byte', buildPng(64).fill(7, 45, 46)],
    ['1,025 pixels a side', buildPng(1025)],
    ['more than 2 MB', Buffer.concat([buildPng(8), Buffer.alloc(2 * 1024 * 1024)])],
  ])('refuses a logo of %s', async (_, content) => {
    expect(await getRefusal(runCommand(college.admin, 'saveLogo', toFile(content)))).toMatchObject({
      code: 'invalid-argument',
      fieldName: 'file',
    });
  });
});
