import { auditEntryCollection } from '@sopan/domain/audit/types';
import { addCalendarDays } from '@sopan/domain/dates';
import {
  DEFAULT_ELIGIBILITY_RULES,
  type EligibilityRules,
  type EligibilityStatus,
  eligibilityStatusCollection,
} from '@sopan/domain/eligibility/types';
import { institutionCollection, termCollection } from '@sopan/domain/institution/types';
import { leaveRequestCollection } from '@sopan/domain/leave/types';
import { notificationEventCollection } from '@sopan/domain/notifications/events';
import { getStudentReportId } from '@sopan/domain/reports/types';
import { refreshEligibility } from '@sopan/functions/eligibility/refreshEligibility';
import { runInstitutionDailyTasks } from '@sopan/functions/runDailyTasks';

import { type College, createCollege, updateMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import {
  buildAttendance,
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
  writeStoredDocument,
} from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { buildPayment, createDue, downloadCsvRows } from '../../support/fees';
import { waitForMembershipChanges } from '../../support/people';
import { waitUntil } from '../../support/waitUntil';

let college: College;
let course: CourseFixture;

function getStatusPath() {
  const statusId = getStudentReportId(college.term.id, college.student.id);
  return eligibilityStatusCollection.getDocumentPath(college.institutionId, statusId);
}

const readStatus = () => readStoredDocument(getStatusPath());
const waitForStatus = (isReady?: (status: EligibilityStatus) => boolean) =>
  waitForDocument(getStatusPath(), isReady);
const createOverdueDue = () => createDue(college, { dueDate: addCalendarDays(college.today, -1) });

function refreshStudent(): Promise<void> {
  const { institutionId, term, student } = college;
  const refresh = { institutionId, termId: term.id, studentIds: [student.id] };
  return refreshEligibility(createTestDependencies(), { ...refresh, cause: 'attendance' });
}

async function recordShortAttendance(): Promise<EligibilityStatus> {
  await writeCells(course, { [college.student.id]: buildAttendance(7, 10) });
  return waitForStatus(({ reasons }) => reasons.includes('attendance'));
}

async function saveRules(rules: Partial<EligibilityRules>): Promise<void> {
  const input = { ...DEFAULT_ELIGIBILITY_RULES, ...rules };
  const { jobId } = await runCommand(college.admin, 'saveEligibilityRules', input);
  await waitForJob(college.institutionId, jobId);
}

function overrideStudent(note = 'Condoned on medical grounds') {
  const target = { termId: college.term.id, studentId: college.student.id };
  return runCommand(college.admin, 'overrideEligibility', { ...target, isEligible: true, note });
}

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
  course = await createCourse(college);
  await waitForStatus();
});

test('a newly enrolled student is eligible under the default rules', async () => {
  expect(await readStatus()).toMatchObject({
    isEligible: true,
    checks: [{ kind: 'attendance', minimumPct: 75 }, { kind: 'dues' }],
  });
});

test('an unpaid due ends eligibility just after its midnight, with no write by any user', async () => {
  const { institution, today } = college;
  await createDue(college, { dueDate: today });
  const dependencies = createTestDependencies();
  const runTasksAt = async (localTime: string) => {
    dependencies.setNow(Date.parse(`${localTime}+05:30`));
    await runInstitutionDailyTasks(dependencies, institution);
    return readStatus();
  };

  expect(await runTasksAt(`${today}T23:59`)).toMatchObject({ isEligible: true });
  expect(await runTasksAt(`${addCalendarDays(today, 1)}T00:01`)).toMatchObject({
    isEligible: false,
    reasons: ['dues'],
  });
});

test('an overdue due is announced to the family once', async () => {
  await createOverdueDue();
  const dependencies = createTestDependencies();

  for (const dayCount of [0, 1]) {
    dependencies.setNow(Date.parse(`${addCalendarDays(college.today, dayCount)}T00:01+05:30`));
    await runInstitutionDailyTasks(dependencies, college.institution);
  }

  expect(
    await readStoredDocuments(notificationEventCollection.getPath(college.institutionId)),
  ).toMatchObject([
    {
      title: 'A fee is overdue',
      recipients: [{ membershipId: college.student.id }],
      includesParents: true,
      createdAt: Date.parse(`${college.today}T00:01+05:30`),
    },
  ]);
});

test('the status follows a payment, its reversal and a waiver', async () => {
  const { admin } = college;
  const due = await createOverdueDue();
  const statuses = [await readStatus()];

  const { paymentId } = await runCommand(
    admin,
    'recordPayment',
    buildPayment(college, due, 10_000),
  );
  statuses.push(await readStatus());
  await runCommand(admin, 'reversePayment', { paymentId, reason: 'Bounced' });
  statuses.push(await readStatus());
  await runCommand(admin, 'waiveDue', {
    dueId: due.id,
    amountPaise: due.amountPaise,
    reason: 'Merit',
  });
  statuses.push(await readStatus());

  expect(statuses.map((status) => status?.isEligible)).toEqual([false, true, false, true]);
});

test('refreshes that overlap a payment leave the paid status', async () => {
  const input = buildPayment(college, await createOverdueDue(), 10_000);

  await Promise.all([
    refreshStudent(),
    runCommand(college.admin, 'recordPayment', input),
    refreshStudent(),
  ]);

  expect(await readStatus()).toMatchObject({ isEligible: true });
});

test('a rule change reaches existing statuses', async () => {
  await recordShortAttendance();

  await saveRules({ attendanceScope: 'off' });

  expect(await readStatus()).toMatchObject({ isEligible: true, checks: [{ kind: 'dues' }] });
});

test('a marks rule follows new marks', async () => {
  await saveRules({ customRules: [{ name: 'CIE', metric: 'internalMarks', minimumPct: 40 }] });

  await writeCells(course, { [college.student.id]: { q1: 3, q2: 4 } });

  expect(await waitForStatus(({ isEligible }) => !isEligible)).toMatchObject({ reasons: ['CIE'] });
});

test('the dues rule does not apply while fees are disabled', async () => {
  await createOverdueDue();
  const path = institutionCollection.getDocumentPath(college.institutionId);
  await updateStoredDocument(path, { enabledModules: ['attendance', 'eligibility'] });

  await refreshStudent();

  expect(await readStatus()).toMatchObject({ isEligible: true, checks: [{ kind: 'attendance' }] });
});

test("a closed term's status is not rewritten", async () => {
  const statusAtClosing = await readStatus();
  const path = termCollection.getDocumentPath(college.institutionId, college.term.id);
  await updateStoredDocument(path, { status: 'closed' });

  await createOverdueDue();
  await refreshStudent();

  expect(await getRefusal(overrideStudent())).toMatchObject({ code: 'failed-precondition' });
  expect(await readStatus()).toEqual(statusAtClosing);
});

test('a removed student leaves the list', async () => {
  await updateMember(college.student, { status: 'removed' });

  await waitUntil(async () => expect(await readStatus()).toBeUndefined());
});

test('an override needs a note', async () => {
  expect(await getRefusal(overrideStudent('  '))).toMatchObject({ fieldName: 'note' });
});

test('an override survives recomputation', async () => {
  await overrideStudent();

  expect(await recordShortAttendance()).toMatchObject({
    isEligible: true,
    override: { note: 'Condoned on medical grounds', author: { id: college.admin.id } },
  });
});

test('an override returns with a student who is removed and restored', async () => {
  const input = { membershipId: college.student.id };
  await overrideStudent();
  await runCommand(college.admin, 'removePerson', input);
  await waitUntil(async () => expect(await readStatus()).toBeUndefined());

  await runCommand(college.admin, 'restorePerson', input);

  expect((await waitForStatus()).override?.note).toBe('Condoned on medical grounds');
});

test('reopening a term keeps the status of a student who has left since', async () => {
  const { admin, institutionId, student, term } = college;
  await runCommand(admin, 'closeTerm', { termId: term.id });
  await runCommand(admin, 'removePerson', { membershipId: student.id });
  await waitForMembershipChanges(institutionId);

  const { jobId } = await runCommand(admin, 'reopenTerm', {
    termId: term.id,
    reason: 'Revaluation',
  });
  await waitForJob(institutionId, jobId);

  expect(await readStatus()).toMatchObject({ studentId: student.id, isEligible: true });
});

test('withdrawing an override restores the rules, and both steps are logged', async () => {
  await recordShortAttendance();
  await overrideStudent();

  const target = { termId: college.term.id, studentId: college.student.id };
  await runCommand(college.admin, 'withdrawEligibilityOverride', target);

  const entries = await readStoredDocuments(auditEntryCollection.getPath(college.institutionId));
  expect(await readStatus()).toMatchObject({ isEligible: false, override: null });
  expect(entries.map(({ summary }) => summary).sort()).toEqual([
    'Marked Aditi Rao (CS001) in Odd semester eligible: Condoned on medical grounds',
    'Withdrew the eligibility override for Aditi Rao (CS001) in Odd semester.',
  ]);
});

test('the export gives the figures and approved leave under every filter', async () => {
  const { institutionId, admin, student, faculty, term, programme, today } = college;
  await recordShortAttendance();
  await writeStoredDocument(leaveRequestCollection.getDocumentPath(institutionId, 'leave'), {
    id: 'leave',
    applicant: { id: student.id, name: student.name },
    applicantRole: 'student',
    rollNumber: student.rollNumber,
    approver: { id: faculty.id, name: faculty.name },
    type: 'medical',
    status: 'approved',
    fromDate: addCalendarDays(today, -3),
    toDate: addCalendarDays(today, -1),
    createdAt: 0,
    closedAt: 0,
  });
  const scopes = [
    { programmeId: null, section: null },
    { programmeId: programme.id, section: null },
    { programmeId: programme.id, section: 'A' },
  ];

  for (const scope of scopes) {
    for (const isEligible of [null, false]) {
      const input = { termId: term.id, ...scope, isEligible, format: 'csv' } as const;
      const [, ...rows] = await downloadCsvRows(
        await runCommand(admin, 'exportEligibility', input),
      );

      expect(rows).toHaveLength(isEligible === null ? 2 : 1);
      expect(String(rows[0])).toBe(
        'CS001,Aditi Rao,CSE,A,Not eligible,attendance,,Not met: 70%; the minimum is 75%,Met: Nothing is overdue,3',
      );
    }
  }
});
