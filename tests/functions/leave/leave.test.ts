import {
  courseLeaveCollection,
  leaveDetailCollection,
  type LeaveRequest,
  leaveRequestCollection,
} from '@sopan/domain/leave/types';
import { notificationEventCollection } from '@sopan/domain/notifications/events';
import { syncUpcomingCourseLeave } from '@sopan/functions/leave/courseLeave';

import { type College, createCollege, createMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import {
  buildAttendance,
  type CourseFixture,
  createCourse,
  writeCells,
} from '../../support/courses';
import { readStoredDocument, readStoredDocuments, waitForDocument } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { applyForLeave, decideLeave } from '../../support/leave';
import { waitUntil } from '../../support/waitUntil';

let college: College;
let course: CourseFixture;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
  course = await createCourse(college);
});

function readRequest(id: string, isReady?: (request: LeaveRequest) => boolean) {
  const path = leaveRequestCollection.getDocumentPath(college.institutionId, id);
  return waitForDocument(path, isReady);
}

function readDetail(id: string) {
  return readStoredDocument(leaveDetailCollection.getDocumentPath(college.institutionId, id));
}

function readCourseLeave() {
  return readStoredDocuments(courseLeaveCollection.getPath(college.institutionId));
}

async function createApprovedLeave(dayOffsets: [number, number] = [8, 12]) {
  const leaveRequestId = await applyForLeave(college, { dayOffsets });
  await decideLeave(college.faculty, leaveRequestId);
  return leaveRequestId;
}

function cancelLeave(leaveRequestId: string, member = college.student) {
  return runCommand(member, 'cancelLeave', { leaveRequestId });
}

describe('applying', () => {
  test('blocks a request that shares a day with approved leave', async () => {
    await createApprovedLeave();
    const refusal = await getRefusal(applyForLeave(college, { dayOffsets: [12, 12] }));

    expect(refusal.userMessage).toContain('overlap your approved leave');
  });

  test('accepts the day after approved leave', async () => {
    await createApprovedLeave();
    const id = await applyForLeave(college, { dayOffsets: [13, 13] });

    expect((await readRequest(id)).status).toBe('pending');
  });

  test('accepts the dates of a rejected request', async () => {
    await decideLeave(college.faculty, await applyForLeave(college), 'rejected');

    expect((await readRequest(await applyForLeave(college))).status).toBe('pending');
  });

  test('accepts one of two overlapping requests sent at once', async () => {
    const results = await Promise.allSettled([
      applyForLeave(college),
      applyForLeave(college, { dayOffsets: [10, 14] }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('keeps the reason out of the request and its notification', async () => {
    const request = await readRequest(await applyForLeave(college));
    const events = await readStoredDocuments(
      notificationEventCollection.getPath(college.institutionId),
    );

    expect(events).toMatchObject([{ recipients: [{ membershipId: college.faculty.id }] }]);
    expect(JSON.stringify([request, events])).not.toContain('surgery');
  });
});

describe('approvers', () => {
  test('a student chooses among their course faculty', async () => {
    await createMember(college, 'faculty');

    expect(await runCommand(college.student, 'listLeaveApprovers', {})).toEqual([
      { id: college.faculty.id, name: 'Farida Iyer', courseCodes: ['CS301'] },
    ]);
  });

  test("a student can't choose an admin while they have course faculty", async () => {
    const refusal = await getRefusal(applyForLeave(college, { approverId: college.admin.id }));

    expect(refusal.fieldName).toBe('approverId');
  });

  test('a faculty member chooses among the admins other than themself', async () => {
    await createMember(college, 'admin', { email: college.faculty.email });

    expect(await runCommand(college.faculty, 'listLeaveApprovers', {})).toMatchObject([
      { id: college.admin.id },
    ]);
  });

  test("an admin can't decide a request that went to someone else", async () => {
    const refusal = await getRefusal(decideLeave(college.admin, await applyForLeave(college)));

    expect(refusal.code).toBe('permission-denied');
  });

  test("the approver gets the student's attendance", async () => {
    await writeCells(course, { [college.student.id]: buildAttendance(7, 10) });
    const leaveRequestId = await applyForLeave(college);

    await waitUntil(async () => {
      const result = await runCommand(college.faculty, 'getApplicantAttendance', {
        leaveRequestId,
      });
      expect(result.courses).toMatchObject([{ attendance: { presentCount: 7, sessionCount: 10 } }]);
    });
  });

  test('other faculty are refused that attendance', async () => {
    const otherFaculty = await createMember(college, 'faculty');
    const input = { leaveRequestId: await applyForLeave(college) };
    const refusal = await getRefusal(runCommand(otherFaculty, 'getApplicantAttendance', input));

    expect(refusal.code).toBe('permission-denied');
  });

  test("a removed approver's pending request moves to other course faculty", async () => {
    const successor = await createMember(college, 'faculty');
    await createCourse(college, { code: 'CS302', faculty: [successor] });
    const id = await applyForLeave(college);
    await runCommand(college.admin, 'removePerson', { membershipId: college.faculty.id });

    await readRequest(id, ({ approver }) => approver.id === successor.id);
    expect((await readDetail(id))?.approverId).toBe(successor.id);
  });

  test('it moves to an admin when no course faculty is left', async () => {
    const id = await applyForLeave(college);
    await runCommand(college.admin, 'removePerson', { membershipId: college.faculty.id });

    await readRequest(id, ({ approver }) => approver.id === college.admin.id);
  });
});

describe('deciding and cancelling', () => {
  test('a decision stores its comment in the private detail', async () => {
    expect((await readDetail(await createApprovedLeave()))?.decisionNote).toBe('Noted');
  });

  test('a decision notifies the student and their parents', async () => {
    await createApprovedLeave();

    expect(
      await readStoredDocuments(notificationEventCollection.getPath(college.institutionId)),
    ).toContainEqual(expect.objectContaining({ title: 'Leave approved', includesParents: true }));
  });

  test('refuses a second decision', async () => {
    const request = decideLeave(college.faculty, await createApprovedLeave(), 'rejected');

    expect((await getRefusal(request)).userMessage).toBe('This request was already approved.');
  });

  test("approval shows the leave to the student's courses", async () => {
    await createApprovedLeave();

    expect(await readCourseLeave()).toMatchObject([
      { courseId: course.id, studentId: college.student.id },
    ]);
  });

  test('the daily task shows it to a course that the student joined later', async () => {
    await createApprovedLeave();
    const laterCourse = await createCourse(college, { code: 'CS302' });
    await syncUpcomingCourseLeave(createTestDependencies(), college.institution);

    expect((await readCourseLeave()).map(({ courseId }) => courseId)).toContain(laterCourse.id);
  });

  test('cancelling approved leave withdraws it from the courses', async () => {
    await cancelLeave(await createApprovedLeave());

    expect(await readCourseLeave()).toEqual([]);
  });

  test('refuses to cancel approved leave that has begun', async () => {
    const refusal = await getRefusal(cancelLeave(await createApprovedLeave([-1, 2])));

    expect(refusal.userMessage).toContain('already begun');
  });

  test('only the applicant can cancel', async () => {
    const refusal = await getRefusal(cancelLeave(await applyForLeave(college), college.faculty));

    expect(refusal.code).toBe('permission-denied');
  });

  test("a removed applicant's pending request is cancelled", async () => {
    const id = await applyForLeave(college);
    await runCommand(college.admin, 'removePerson', { membershipId: college.student.id });

    await readRequest(id, ({ status }) => status === 'cancelled');
  });
});
