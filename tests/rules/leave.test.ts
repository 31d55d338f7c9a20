import {
  courseLeaveCollection,
  leaveDetailCollection,
  leaveRequestCollection,
} from '@sopan/domain/leave/types';
import { toPersonReference } from '@sopan/domain/people/links';
import { doc, setDoc, updateDoc } from 'firebase/firestore';

import {
  describeApplicantLeave,
  describeCourseLeave,
  describeLeaveDetail,
  describeLeaveInbox,
  describeLeaveRequest,
  describeWaitingLeaveCount,
} from '@sopan/app/src/services/leave';
import { describeQuery, type ReadDescriptor } from '@sopan/app/src/services/reads/descriptors';
import { fetchRead } from '@sopan/app/src/services/reads/firestoreReads';
import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { type CourseFixture, createCourse } from '../support/courses';
import { writeStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

const REQUEST_ID = 'leave1';

let college: College;
let course: CourseFixture;
let institutionId: string;
let members: Record<string, Member>;

async function writeRequest(id: string, approver: Member): Promise<void> {
  const { student } = college;
  await writeStoredDocument(leaveRequestCollection.getDocumentPath(institutionId, id), {
    id,
    applicant: toPersonReference(student),
    applicantRole: 'student',
    rollNumber: student.rollNumber,
    approver: toPersonReference(approver),
    type: 'medical',
    fromDate: '2027-02-08',
    toDate: '2027-02-12',
    status: 'pending',
    createdAt: 0,
    closedAt: null,
  });
  await writeStoredDocument(leaveDetailCollection.getDocumentPath(institutionId, id), {
    id,
    applicantId: student.id,
    approverId: approver.id,
    reason: 'Knee surgery',
    decisionNote: '',
  });
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 2 });
  institutionId = college.institutionId;
  const courseFaculty = await createMember(college, 'faculty');
  course = await createCourse(college, { faculty: [courseFaculty] });
  members = {
    admin: college.admin,
    applicant: college.student,
    approver: college.faculty,
    classmate: college.students[1]!,
    courseFaculty,
    outsider: (await createCollege({ studentCount: 1 })).admin,
    parent: college.parent,
    unlinkedParent: await createMember(college, 'parent'),
  };
  await writeRequest(REQUEST_ID, college.faculty);
});

/** The names of the `members` whom the rules allow. */
async function listReaders(descriptor: ReadDescriptor): Promise<string[]> {
  const readers: string[] = [];
  for (const [name, member] of Object.entries(members)) {
    try {
      await fetchRead(getDatabaseAs(member), descriptor);
      readers.push(name);
    } catch (error) {
      expect(error).toMatchObject({ code: 'permission-denied' });
    }
  }
  return readers;
}

test('a request is read by admins, its two parties and the parent', async () => {
  expect(await listReaders(describeLeaveRequest(institutionId, REQUEST_ID))).toEqual([
    'admin',
    'applicant',
    'approver',
    'parent',
  ]);
});

test('the reason is read by the applicant and the approver only', async () => {
  expect(await listReaders(describeLeaveDetail(institutionId, REQUEST_ID))).toEqual([
    'applicant',
    'approver',
  ]);
});

test('nobody lists reasons', async () => {
  const path = leaveDetailCollection.getPath(institutionId);
  expect(await listReaders(describeQuery(path, { limit: 5 }))).toEqual([]);
});

test("a student's requests are listed by admins, the student and the parent", async () => {
  expect(await listReaders(describeApplicantLeave(institutionId, college.student.id))).toEqual([
    'admin',
    'applicant',
    'parent',
  ]);
});

test.each(['waiting', 'closed'] as const)(
  'the %s inbox is listed by its owner and admins',
  async (view) => {
    expect(await listReaders(describeLeaveInbox(institutionId, college.faculty.id, view))).toEqual([
      'admin',
      'approver',
    ]);
  },
);

test('an approver counts their waiting requests', async () => {
  const descriptor = describeWaitingLeaveCount(institutionId, college.faculty.id);
  expect(await fetchRead(getDatabaseAs(college.faculty), descriptor)).toBe(1);
});

test("a course's approved leave is listed by its faculty and admins", async () => {
  expect(await listReaders(describeCourseLeave(institutionId, course.id))).toEqual([
    'admin',
    'courseFaculty',
  ]);
});

test('a removed approver loses the reason', async () => {
  const approver = await createMember(college, 'faculty');
  await writeRequest('leave2', approver);
  const descriptor = describeLeaveDetail(institutionId, 'leave2');
  await assertSucceeds(fetchRead(getDatabaseAs(approver), descriptor));
  await updateMember(approver, { status: 'removed' });
  await assertFails(fetchRead(getDatabaseAs(approver), descriptor));
});

test.each(['admin', 'applicant', 'approver'])('the %s writes no leave document', async (name) => {
  const database = getDatabaseAs(members[name]!);
  const requestPath = leaveRequestCollection.getDocumentPath(institutionId, REQUEST_ID);
  const detailPath = leaveDetailCollection.getDocumentPath(institutionId, REQUEST_ID);
  const copyPath = courseLeaveCollection.getDocumentPath(institutionId, 'copy1');
  await assertFails(updateDoc(doc(database, requestPath), { status: 'approved' }));
  await assertFails(updateDoc(doc(database, detailPath), { reason: 'Other' }));
  await assertFails(setDoc(doc(database, copyPath), { courseId: course.id }));
});
