import { buildNoticeReceipt } from '@sopan/domain/notices/receipts';
import {
  getNoticeReceiptId,
  type Notice,
  noticeCollection,
  noticeReceiptCollection,
} from '@sopan/domain/notices/types';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { writeStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

let college: College;
let outsiders: Member[];

function getNoticeAs(member: Member | null, noticeId = 'notice') {
  const path = noticeCollection.getDocumentPath(college.institutionId, noticeId);
  return getDoc(doc(getDatabaseAs(member), path));
}

function getReceiptPath(recipient: Member) {
  const receiptId = getNoticeReceiptId('notice', recipient.id);
  return noticeReceiptCollection.getDocumentPath(college.institutionId, receiptId);
}

function listAs(member: Member, collectionName: string, fieldName: string, value: string) {
  const path = `institutions/${college.institutionId}/${collectionName}`;
  return getDocs(query(collection(getDatabaseAs(member), path), where(fieldName, '==', value)));
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  const notice: Notice = {
    id: 'notice',
    title: 'Lab moved',
    body: 'Meet in room 204.',
    author: { id: college.faculty.id, name: college.faculty.name },
    audience: { kind: 'course', courseId: 'course' },
    audienceLabel: 'CS301',
    requiresAcknowledgement: true,
    deliveryJobId: 'job',
    createdAt: 0,
  };
  const formerStudent = await createMember(college, 'student');
  await writeStoredDocument(
    noticeCollection.getDocumentPath(college.institutionId, 'notice'),
    notice,
  );
  for (const member of [college.student, college.parent, formerStudent]) {
    await writeStoredDocument(getReceiptPath(member), buildNoticeReceipt(notice, member, null));
  }
  await updateMember(formerStudent, { status: 'removed' });
  outsiders = [
    formerStudent,
    await createMember(college, 'student'),
    await createMember(college, 'faculty'),
    (await createCollege({ studentCount: 1 })).admin,
  ];
});

test('a notice is read by its recipients, its author and admins only', async () => {
  for (const member of [college.student, college.parent, college.faculty, college.admin]) {
    await assertSucceeds(getNoticeAs(member));
  }
  for (const member of [...outsiders, null]) await assertFails(getNoticeAs(member));
});

test('a member can learn that a notice was withdrawn', async () => {
  await assertSucceeds(getNoticeAs(college.parent, 'withdrawn'));
  await assertFails(getNoticeAs(null, 'withdrawn'));
});

test.each(['notices', 'noticeReceipts'])(
  "only the author and admins list an author's %s",
  async (name) => {
    for (const member of [college.faculty, college.admin]) {
      await assertSucceeds(listAs(member, name, 'author.id', college.faculty.id));
    }
    for (const member of [college.student, college.parent, ...outsiders]) {
      await assertFails(listAs(member, name, 'author.id', college.faculty.id));
    }
  },
);

test("a recipient reads their own receipts and nobody else's", async () => {
  const { student, parent } = college;

  await assertSucceeds(listAs(student, 'noticeReceipts', 'recipient.id', student.id));
  await assertSucceeds(getDoc(doc(getDatabaseAs(student), getReceiptPath(student))));
  await assertFails(listAs(student, 'noticeReceipts', 'recipient.id', parent.id));
  await assertFails(getDoc(doc(getDatabaseAs(student), getReceiptPath(parent))));
});

test.each(['admin', 'faculty', 'student', 'parent'] as const)(
  'the %s writes neither',
  async (role) => {
    const database = getDatabaseAs(college[role]);
    const noticePath = noticeCollection.getDocumentPath(college.institutionId, 'notice');

    await assertFails(
      updateDoc(doc(database, getReceiptPath(college.student)), { status: 'acknowledged' }),
    );
    await assertFails(deleteDoc(doc(database, noticePath)));
  },
);
