import { auditEntryCollection } from '@sopan/domain/audit/types';
import { cohortCollection, listPopulatedCohorts } from '@sopan/domain/people/cohorts';
import { studentRecordCollection } from '@sopan/domain/records/types';
import { noop } from 'es-toolkit';

import { type College, createCollege, createEmail, createMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { createCourse, writeCells } from '../../support/courses';
import { readStoredDocument, readStoredDocuments, waitForJob } from '../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../support/dependencies';
import { readMail, waitForMail } from '../../support/outbox';
import {
  buildInvitation,
  invitePerson,
  readGrant,
  readMembership,
  updatePerson,
} from '../../support/people';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
});

function removePerson({ id }: { id: string }, admin = college.admin) {
  return runCommand(admin, 'removePerson', { membershipId: id });
}

describe('inviting', () => {
  test('sends an invitation e-mail and records it as sent', async () => {
    const email = createEmail();
    const person = await invitePerson(college, { role: 'faculty', email: email.toUpperCase() });

    expect((await waitForMail(email)).text).toContain('as a faculty member');
    await readMembership(person, ({ invitationStatus }) => invitationStatus === 'sent');
  });

  test('gives an existing user the new role at once', async () => {
    const person = await invitePerson(college, { role: 'parent', email: college.faculty.email });

    expect((await readGrant(college.faculty))?.membershipIdByRole).toEqual({
      faculty: college.faculty.id,
      parent: person.id,
    });
  });

  test('links a new parent to the child', async () => {
    const fields = { role: 'parent', email: createEmail(), childId: college.student.id } as const;

    expect((await invitePerson(college, fields)).linkedStudents).toEqual([
      { id: college.student.id, name: 'Aditi Rao' },
    ]);
  });

  test('refuses a roll number that differs only in case', async () => {
    expect(await getRefusal(invitePerson(college, { rollNumber: 'cs001' }))).toMatchObject({
      fieldName: 'rollNumber',
      userMessage: 'Aditi Rao already has this roll number.',
    });
  });

  test('accepts one of two concurrent students with the same roll number', async () => {
    const results = await Promise.allSettled([invitePerson(college), invitePerson(college)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses an e-mail that already holds the role', async () => {
    const request = invitePerson(college, { role: 'faculty', email: college.faculty.email });

    expect(await getRefusal(request)).toMatchObject({ fieldName: 'email' });
  });

  test('refuses staff without an e-mail', async () => {
    const request = invitePerson(college, { role: 'faculty' });

    expect(await getRefusal(request)).toMatchObject({ fieldName: 'email' });
  });

  test('saves the member when SMTP rejects the invitation, and records the failure', async () => {
    const person = await invitePerson(college, { email: createEmail('rejected') });

    await readMembership(person, ({ invitationStatus }) => invitationStatus === 'failed');
  });

  test('saves the member while SMTP does not answer', async () => {
    const dependencies = createTestDependencies({ mailer: { sendMail: () => new Promise(noop) } });
    const input = buildInvitation(college, { email: createEmail() });

    expect(await dispatchCommandAs(dependencies, college.admin, 'invitePerson', input)).toEqual({
      membershipId: expect.any(String),
    });
  });

  test('resends one invitation', async () => {
    const { id, email } = await createMember(college, 'faculty', { invitationStatus: 'failed' });
    await runCommand(college.admin, 'sendInvitation', { membershipId: id });

    expect((await waitForMail(email)).subject).toContain('invited you');
  });

  test('resends only the failed invitations', async () => {
    const failed = await createMember(college, 'faculty', { invitationStatus: 'failed' });
    const sent = await createMember(college, 'faculty', { invitationStatus: 'sent' });
    const { jobId } = await runCommand(college.admin, 'resendFailedInvitations', {});
    await waitForJob(college.institutionId, jobId);

    expect([readMail(failed.email).length, readMail(sent.email).length]).toEqual([1, 0]);
  });
});

describe('editing', () => {
  test('a corrected e-mail moves access and keeps the marks', async () => {
    const { institutionId, student } = college;
    const course = await createCourse(college);
    await writeCells(course, { [student.id]: { q1: 7 } });
    const newHolder = await createMember(college, 'parent');

    await updatePerson(college, student, { email: newHolder.email });

    expect(await readGrant(student)).toBeUndefined();
    expect((await readGrant(newHolder))?.familyStudentIds).toEqual([student.id]);
    const path = studentRecordCollection.getDocumentPath(institutionId, course.id, student.id);
    expect((await readStoredDocument(path))?.cells.q1?.value).toBe(7);
  });

  test('a corrected roll number frees the earlier one', async () => {
    await updatePerson(college, college.student, { rollNumber: 'CS101' });

    expect((await invitePerson(college, { rollNumber: 'CS001' })).rollNumber).toBe('CS001');
  });

  test('a section change moves the student between the section counts', async () => {
    await updatePerson(college, college.student, { section: 'b' });

    const cohorts = await readStoredDocuments(cohortCollection.getPath(college.institutionId));
    expect(listPopulatedCohorts(cohorts)).toMatchObject([
      { section: 'A', studentCount: 1, mentoredCount: 1 },
      { section: 'B', studentCount: 1, mentoredCount: 1 },
    ]);
  });

  test('is recorded in the audit log with the old and new value', async () => {
    await updatePerson(college, college.student, { section: 'B' });

    expect(
      await readStoredDocuments(auditEntryCollection.getPath(college.institutionId)),
    ).toMatchObject([
      {
        actor: { id: college.admin.id },
        summary: 'Changed Aditi Rao (CS001): section from A to B.',
      },
    ]);
  });

  test("a student's new name reaches the parent", async () => {
    await updatePerson(college, college.student, { name: 'Aditi R' });

    expect((await readMembership(college.parent)).linkedStudents[0]?.name).toBe('Aditi R');
  });

  test("a mentor's new name reaches the mentees", async () => {
    await updatePerson(college, college.faculty, { name: 'Dr. Iyer' });

    expect((await readMembership(college.student)).mentor?.name).toBe('Dr. Iyer');
  });

  test("refuses to change the last admin's e-mail", async () => {
    const refusal = await getRefusal(
      updatePerson(college, college.admin, { email: createEmail() }),
    );

    expect(refusal.userMessage).toContain("only admin's e-mail");
  });

  test("a section's new mentor takes over access from the earlier one", async () => {
    const mentor = await createMember(college, 'faculty');
    await runCommand(college.admin, 'assignSectionMentor', {
      programmeId: college.programme.id,
      batch: '2025',
      section: 'A',
      mentorId: mentor.id,
    });

    expect((await readGrant(mentor))?.mentoredStudentIds).toHaveLength(2);
    expect((await readGrant(college.faculty))?.mentoredStudentIds).toEqual([]);
  });
});

describe('parent links', () => {
  test('linking gives the parent access to the student', async () => {
    const studentId = college.students[1]!.id;
    await runCommand(college.admin, 'linkParent', { studentId, parentId: college.parent.id });

    expect((await readGrant(college.parent))?.familyStudentIds).toContain(studentId);
  });

  test('unlinking ends that access', async () => {
    const { admin, student, parent } = college;
    await runCommand(admin, 'unlinkParent', { studentId: student.id, parentId: parent.id });

    expect((await readGrant(parent))?.familyStudentIds).toEqual([]);
  });

  test('refuses a member who is not a parent', async () => {
    const { admin, student, faculty } = college;
    const request = runCommand(admin, 'linkParent', {
      studentId: student.id,
      parentId: faculty.id,
    });

    expect((await getRefusal(request)).code).toBe('not-found');
  });
});

describe('removing', () => {
  test('a removed member loses access on their next request', async () => {
    await runCommand(college.faculty, 'getServerTime', {});
    await removePerson(college.faculty);

    const refusal = await getRefusal(runCommand(college.faculty, 'getServerTime', {}));
    expect(refusal.code).toBe('permission-denied');
  });

  test("a removed student leaves the parent's access", async () => {
    await removePerson(college.student);

    expect((await readGrant(college.parent))?.familyStudentIds).toEqual([]);
  });

  test('a restored student and their parent have access again', async () => {
    const { admin, student, parent } = college;
    await removePerson(student);
    await runCommand(admin, 'restorePerson', { membershipId: student.id });

    expect((await readGrant(student))?.familyStudentIds).toEqual([student.id]);
    expect((await readGrant(parent))?.familyStudentIds).toEqual([student.id]);
  });

  test("a removed mentor's students have no mentor", async () => {
    await removePerson(college.faculty);

    expect((await readMembership(college.student)).mentor).toBeNull();
  });

  test('the preview names the courses that lose their faculty', async () => {
    await createCourse(college);
    const input = { membershipId: college.faculty.id };

    expect((await runCommand(college.admin, 'previewRemoval', input)).consequences).toContain(
      'CS301 Data Structures will have no faculty.',
    );
  });

  test('refuses the last admin while the other admin has never signed in', async () => {
    await invitePerson(college, { role: 'admin', email: createEmail() });

    expect((await getRefusal(removePerson(college.admin))).userMessage).toContain('last admin');
  });

  test('leaves one of two admins who remove each other at once', async () => {
    const otherAdmin = await createMember(college, 'admin');
    await Promise.allSettled([removePerson(otherAdmin), removePerson(college.admin, otherAdmin)]);

    const admins = await Promise.all([readMembership(college.admin), readMembership(otherAdmin)]);
    expect(admins.map(({ status }) => status).sort()).toEqual(['active', 'removed']);
  });
});
