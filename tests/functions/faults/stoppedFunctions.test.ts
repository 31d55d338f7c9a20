import { readSnapshot, restoreSnapshot } from './support/isolatedDatabase';
import './support/silenceLogger';

import { evidencePackCollection } from '@sopan/domain/accreditation/types';
import { addCalendarDays } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import {
  feeDueCollection,
  MAX_INSTALMENT_COUNT,
  yearRevenueCollection,
} from '@sopan/domain/fees/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { notificationEventCollection } from '@sopan/domain/notifications/events';
import { cohortCollection } from '@sopan/domain/people/cohorts';
import { membershipCollection } from '@sopan/domain/people/types';
import { buildTests } from '@sopan/domain/testing/courseBuilders';
import { DUES_PER_STEP } from '@sopan/functions/fees/newDues';
import { runJob } from '@sopan/functions/jobs/runJob';
import { ROWS_PER_STEP } from '@sopan/functions/people/rosterImportJob';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { range } from 'es-toolkit';

import { type College, createCollege } from '../../support/college';
import { buildAttendance, createCourse, writeCells } from '../../support/courses';
import { readStoredDocuments, waitForJob } from '../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../support/dependencies';
import { createFeeHead } from '../../support/fees';
import { downloadFile } from '../../support/outbox';
import { buildRosterFile } from '../../support/people';
import { crashAtEveryEffect } from './support/crashes';
import { readDerivedDocuments, recomputeFromScratch } from './support/derivedDocuments';

const dependencies = createTestDependencies();

// An empty database keeps each test's snapshots small.
afterEach(() => restoreSnapshot(new Map()));

async function createMarkedCourse(college: College, code = 'CS301') {
  const course = await createCourse(college, { code, assessments: buildTests(3) });
  await writeCells(course, { [college.student.id]: { test1: 80, ...buildAttendance(9, 10) } });
  await recomputeCourse(dependencies, college.institutionId, course.id);
  return course;
}

function crashJob(
  { institutionId }: College,
  { jobId }: JobReference,
  checkState: (result: unknown) => Promise<void>,
): Promise<number> {
  return crashAtEveryEffect(
    (jobDependencies) => runJob(jobDependencies, institutionId, jobId),
    async () => {
      const job = await waitForJob(institutionId, jobId);
      expect(job).toMatchObject({ status: 'done', doneCount: job.totalCount });
      await checkState(job.result);
    },
  );
}

async function computeExpectedDocuments({ institutionId }: College) {
  const snapshot = await readSnapshot();
  const expected = await recomputeFromScratch(institutionId);
  await restoreSnapshot(snapshot);
  return expected;
}

test('a recompute that is stopped at any point and retried equals one from scratch', async () => {
  const college = await createCollege({ studentCount: 2 });
  const { institutionId } = college;
  const course = await createMarkedCourse(college);
  await writeCells(course, { [college.student.id]: { test2: 5, ...buildAttendance(2, 10) } });
  const expected = await computeExpectedDocuments(college);

  const crashCount = await crashAtEveryEffect(
    (runDependencies) => recomputeCourse(runDependencies, institutionId, course.id),
    async () => {
      expect(await readDerivedDocuments(institutionId)).toEqual(expected);
      const events = await readStoredDocuments(notificationEventCollection.getPath(institutionId));
      expect(events.map(({ body }) => body).sort()).toEqual([
        'Test 1 · Data Structures',
        'Test 2 · Data Structures',
      ]);
    },
  );

  expect(crashCount).toBeGreaterThan(2);
});

test('a threshold change that is stopped at any point reaches every report', async () => {
  const college = await createCollege({ studentCount: 1 });
  for (const code of ['CS301', 'CS302']) await createMarkedCourse(college, code);
  const settings = { ...college.institution.settings, coThresholdPct: 85, minAttendancePct: 95 };
  const job = await dispatchCommandAs(dependencies, college.admin, 'saveSettings', settings);
  const expected = await computeExpectedDocuments(college);

  const crashCount = await crashJob(college, job!, async () => {
    expect(await readDerivedDocuments(college.institutionId)).toEqual(expected);
  });

  expect(crashCount).toBeGreaterThan(4);
});

test('a roster import that is stopped at any point adds each student once', async () => {
  const college = await createCollege({ studentCount: 1 });
  const { institutionId } = college;
  const rollNumbers = range(ROWS_PER_STEP + 1).map((index) => `EC${100 + index}`);
  const job = await dispatchCommandAs(dependencies, college.admin, 'startRosterImport', {
    file: buildRosterFile(['Roll No,Name', ...rollNumbers.map((roll) => `${roll},Asha`)]),
    defaults: { role: 'student', programmeId: college.programme.id, batch: '2026', section: 'A' },
    sendsInvitations: false,
  });

  const crashCount = await crashJob(college, job, async (result) => {
    expect(result).toEqual({ importedCount: rollNumbers.length, skippedCount: 0 });
    const members = await readStoredDocuments(membershipCollection.getPath(institutionId));
    const imported = members.filter(({ batch }) => batch === '2026');
    expect(imported.map(({ rollNumber }) => rollNumber).sort()).toEqual(rollNumbers);
    expect(await readStoredDocuments(cohortCollection.getPath(institutionId))).toContainEqual(
      expect.objectContaining({ batch: '2026', studentCount: rollNumbers.length }),
    );
  });

  expect(crashCount).toBeGreaterThan(2);
});

test('batch dues that are stopped at any point bill each student once', async () => {
  const studentCount = DUES_PER_STEP / MAX_INSTALMENT_COUNT + 1;
  const college = await createCollege({ studentCount });
  const { institutionId, today } = college;
  const amountPaise = 1_200_000;
  const job = await dispatchCommandAs(dependencies, college.admin, 'createBatchDues', {
    feeHeadId: await createFeeHead(college),
    academicYear: getAcademicYear(today),
    amountPaise,
    dueDates: range(MAX_INSTALMENT_COUNT).map((index) => addCalendarDays(today, index + 1)),
    programmeId: null,
    batch: null,
  });
  const dueCount = studentCount * MAX_INSTALMENT_COUNT;
  const totalPaise = studentCount * amountPaise;

  const crashCount = await crashJob(college, job, async (result) => {
    expect(result).toEqual({ dueCount, totalPaise });
    expect(await readStoredDocuments(feeDueCollection.getPath(institutionId))).toHaveLength(
      dueCount,
    );
    expect(await readStoredDocuments(yearRevenueCollection.getPath(institutionId))).toMatchObject([
      { billedPaise: totalPaise },
    ]);
  });

  expect(crashCount).toBeGreaterThan(2);
});

test('a pack that is stopped at any point ends as one complete pack', async () => {
  const college = await createCollege({ studentCount: 1 });
  const { admin, institutionId } = college;
  await createMarkedCourse(college);
  const scope = { programmeId: college.programme.id, termId: college.term.id, batch: null };
  const job = await dispatchCommandAs(dependencies, admin, 'generatePack', scope);

  const crashCount = await crashJob(college, job, async () => {
    expect(await readStoredDocuments(evidencePackCollection.getPath(institutionId))).toMatchObject([
      { contents: { courseCount: 1 } },
    ]);
    const input = { packId: job.jobId, format: 'pdf' } as const;
    const pdf = await downloadFile(
      await dispatchCommandAs(dependencies, admin, 'getPackLink', input),
    );
    expect(pdf.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
  });

  expect(crashCount).toBeGreaterThan(3);
});
