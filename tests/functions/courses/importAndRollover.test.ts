import type { RolloverResult } from '@sopan/domain/courses/rollover';
import { courseCollection, coursePlanCollection } from '@sopan/domain/courses/types';
import { addCalendarDays } from '@sopan/domain/dates';
import { rollOverCoursesJob } from '@sopan/functions/courses/rollOverCourses';
import { range } from 'es-toolkit';

import { type College, createCollege, createMember, createTerm } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { createCourse } from '../../support/courses';
import { readStoredDocument, readStoredDocuments, waitForJob } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { downloadFile } from '../../support/outbox';

async function readTermCourses({ institutionId }: College, termId: string) {
  const courses = await readStoredDocuments(courseCollection.getPath(institutionId));
  return courses.filter((course) => course.termId === termId);
}

describe('import', () => {
  let college: College;
  beforeEach(async () => {
    college = await createCollege();
  });

  function buildInput(lines: string[]) {
    const base64 = Buffer.from(
      ['Code;Title;Faculty;Batch;Section', ...lines].join('\r\n'),
    ).toString('base64');
    return {
      termId: college.term.id,
      programmeId: college.programme.id,
      file: { fileName: 'courses.csv', base64 },
    };
  }

  async function importLines(lines: string[]) {
    const { jobId } = await runCommand(college.admin, 'importCourses', buildInput(lines));
    return waitForJob(college.institutionId, jobId);
  }

  test('saves the sound rows with their faculty and students, and a rerun changes nothing', async () => {
    const lines = ['CS1;Algorithms;Farida Iyer;2025;A', 'CS2;Networks;Nobody;;'];
    await importLines(lines);
    expect(await readTermCourses(college, college.term.id)).toMatchObject([
      { code: 'CS1', facultyIds: [college.faculty.id], studentCount: 4 },
    ]);
    const entries = await runCommand(college.admin, 'previewCourseImport', buildInput(lines));
    expect(entries.map(({ status }) => status)).toEqual(['unchanged', 'faulty']);
  });

  test('a changed row keeps the course, its faculty and its students', async () => {
    const { id } = await createCourse(college);
    await importLines(['CS301;Advanced Data Structures;;;']);
    expect(await readTermCourses(college, college.term.id)).toMatchObject([
      { id, title: 'Advanced Data Structures', facultyIds: [college.faculty.id], studentCount: 4 },
    ]);
  });

  test('the template has the headings that the import needs', async () => {
    const content = await downloadFile(await runCommand(college.admin, 'exportCourseTemplate', {}));
    const file = { fileName: 'Courses.xlsx', base64: content.toString('base64') };
    const refusal = await getRefusal(
      runCommand(college.admin, 'previewCourseImport', { ...buildInput([]), file }),
    );
    expect(refusal.userMessage).toBe('This file has headings but no courses.');
  });

  test('import and rollover carry on past one step of 20 courses', async () => {
    const importJob = await importLines(range(21).map((index) => `CS${index};Course ${index};;;`));
    expect(importJob).toMatchObject({ stepIndex: 2, result: { savedCount: 21 } });
    const targetTerm = await createTerm(college, { name: 'Next' });
    const { jobId } = await runCommand(college.admin, 'rollOverCourses', {
      sourceTermId: college.term.id,
      targetTermId: targetTerm.id,
      keepsFaculty: false,
      groups: [{ programmeId: college.programme.id, sourceBatch: null, targetBatch: null }],
    });
    await waitForJob(college.institutionId, jobId);
    expect(await readTermCourses(college, targetTerm.id)).toHaveLength(21);
  });
});

describe('rollover', () => {
  async function rollOverCollege() {
    const college = await createCollege();
    const { admin, term, programme, institutionId } = college;
    const targetTerm = await createTerm(college, {
      name: 'Next year',
      startDate: addCalendarDays(term.startDate, 365),
      endDate: addCalendarDays(term.endDate, 365),
    });
    const [source] = await Promise.all([
      createCourse(college),
      createCourse(college, { code: 'CS302' }),
      createCourse(college, { code: 'CS302', termId: targetTerm.id, students: [] }),
      createMember(college, 'student', { programmeId: programme.id, batch: '2026', section: 'A' }),
    ]);
    const groups = await runCommand(admin, 'previewRollover', { sourceTermId: term.id });
    const input = {
      sourceTermId: term.id,
      targetTermId: targetTerm.id,
      keepsFaculty: true,
      groups: groups.map((group) => ({ ...group, targetBatch: '2026' })),
    };
    const { jobId } = await runCommand(admin, 'rollOverCourses', input);
    const job = await waitForJob<RolloverResult>(institutionId, jobId);
    const courses = await readTermCourses(college, targetTerm.id);
    return {
      college,
      source,
      groups,
      input,
      job,
      copy: courses.find(({ code }) => code === 'CS301'),
    };
  }

  let rollover: Awaited<ReturnType<typeof rollOverCollege>>;
  beforeAll(async () => {
    rollover = await rollOverCollege();
  });

  test('the preview groups the courses by programme and batch', () => {
    const programmeId = rollover.college.programme.id;
    expect(rollover.groups).toEqual([
      { programmeId, sourceBatch: '2025', courseCodes: ['CS301', 'CS302'] },
    ]);
  });

  test('keeps the faculty and enrols the same section of the next batch', () => {
    expect(rollover.copy).toMatchObject({
      facultyIds: [rollover.college.faculty.id],
      studentCount: 1,
      sections: ['A'],
    });
  });

  test('copies the plan with its mapping, and moves its dates', async () => {
    const { college, copy, source } = rollover;
    const plan = await readStoredDocument(
      coursePlanCollection.getDocumentPath(college.institutionId, copy?.id ?? ''),
    );
    expect(plan).toMatchObject({
      outcomes: [{ code: 'CO1', strengthByPoId: { po1: 3 } }],
      assessments: source.assessments.map(({ name, date }) => ({
        name,
        date: addCalendarDays(date, 365),
      })),
    });
  });

  test('skips a code that the new term already has', () => {
    expect(rollover.job.result).toEqual({
      copiedCount: 1,
      skippedCount: 1,
      enrolmentCount: 1,
      incompleteCount: 0,
    });
  });

  test('a step that runs again after a crash doubles nothing', async () => {
    const { college, job, input } = rollover;
    const context = {
      dependencies: createTestDependencies(),
      institution: college.institution,
      job,
    };
    expect(await rollOverCoursesJob.runStep(context, input, null)).toMatchObject({
      result: job.result,
    });
    expect(await readTermCourses(college, input.targetTermId)).toHaveLength(2);
  });
});
