import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { noticeCollection, noticeReceiptCollection } from '@sopan/domain/notices/types';
import { buildMembership } from '@sopan/domain/people/memberships';
import { AUDIENCE_PAGE_SIZE } from '@sopan/functions/notices/readAudiencePage';
import { deliverNoticeJob } from '@sopan/functions/notices/deliverNoticeJob';
import { range } from 'es-toolkit';

import { writeMemberships } from '../../../dev/fixtures/members';
import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { type CourseFixture, createCourse } from '../../support/courses';
import { readStoredDocuments, waitForDocument, waitForJob } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { waitForNotifications } from '../../support/notifications';
import { waitUntil } from '../../support/waitUntil';

type NoticeInput = CommandInput<'postNotice'>;

const NOTICE_INPUT: NoticeInput = {
  audienceKind: 'institution',
  audienceId: null,
  title: 'Pay ₹500 for the tour',
  body: 'The bus leaves at 7.',
  requiresAcknowledgement: true,
};

let college: College;
let course: CourseFixture;

beforeAll(async () => {
  college = await createCollege({ studentCount: 2 });
  course = await createCourse(college, { students: [college.student] });
  await createMember(college, 'student', { name: 'Other Programme', programmeId: 'other' });
  await createMember(college, 'faculty', { name: 'Former Colleague' }).then((member) =>
    updateMember(member, { status: 'removed' }),
  );
});

async function postNotice(author: Member, fields: Partial<NoticeInput> = {}) {
  const { institutionId } = author;
  const { noticeId } = await runCommand(author, 'postNotice', { ...NOTICE_INPUT, ...fields });
  const notice = await waitForDocument(noticeCollection.getDocumentPath(institutionId, noticeId));
  const job = await waitForJob(institutionId, notice.deliveryJobId);
  const readReceipts = async () =>
    (await readStoredDocuments(noticeReceiptCollection.getPath(institutionId))).filter(
      (receipt) => receipt.noticeId === noticeId,
    );
  const readNames = async (status = 'pending') =>
    (await readReceipts())
      .filter((receipt) => receipt.status === status)
      .map(({ recipient }) => recipient.name)
      .sort();
  return { noticeId, job, readReceipts, readNames };
}

describe('audience', () => {
  test('the institution is every current member but the author', async () => {
    const { readNames } = await postNotice(college.admin);

    expect(await readNames()).toEqual([
      'Aditi Rao',
      'Bharat Nair',
      'Farida Iyer',
      'Other Programme',
      'Prakash Rao',
    ]);
  });

  test('a programme is its students and their parents', async () => {
    const audience = { audienceKind: 'programme', audienceId: college.programme.id } as const;
    const { readNames } = await postNotice(college.admin, audience);

    expect(await readNames()).toEqual(['Aditi Rao', 'Bharat Nair', 'Prakash Rao']);
  });

  test('a role is its holders only', async () => {
    const audience = { audienceKind: 'role', audienceId: 'student' } as const;
    const { readNames } = await postNotice(college.admin, audience);

    expect(await readNames()).toEqual(['Aditi Rao', 'Bharat Nair', 'Other Programme']);
  });

  test('a course is its students and their parents', async () => {
    const audience = { audienceKind: 'course', audienceId: course.id } as const;
    const { readNames } = await postNotice(college.faculty, audience);

    expect(await readNames()).toEqual(['Aditi Rao', 'Prakash Rao']);
  });

  test('spans several pages, and includes members who have not signed in', async () => {
    const { institutionId, admin } = await createCollege({ studentCount: 1 });
    const invitedMembers = range(AUDIENCE_PAGE_SIZE).map((index) =>
      buildMembership({ id: `m${index}`, institutionId, role: 'student', name: 'A', createdAt: 0 }),
    );
    await writeMemberships(institutionId, invitedMembers);

    const { readReceipts } = await postNotice(admin);

    expect(await readReceipts()).toHaveLength(AUDIENCE_PAGE_SIZE + 3);
  });

  test('faculty cannot post to the institution', async () => {
    const refusal = await getRefusal(runCommand(college.faculty, 'postNotice', NOTICE_INPUT));

    expect(refusal.code).toBe('permission-denied');
  });

  test("faculty cannot post to a colleague's course", async () => {
    const colleague = await createMember(college, 'faculty');
    const input = { ...NOTICE_INPUT, audienceKind: 'course', audienceId: course.id } as const;

    const refusal = await getRefusal(runCommand(colleague, 'postNotice', input));

    expect(refusal.code).toBe('permission-denied');
  });
});

test("notifies with the notice's title outside the push text", async () => {
  const { admin, parent } = await createCollege({ studentCount: 1 });

  const { noticeId } = await postNotice(admin);

  expect(await waitForNotifications(parent)).toMatchObject([
    { title: 'Notice from Anita Menon', body: NOTICE_INPUT.title, linkPath: `notices/${noticeId}` },
  ]);
});

describe('acknowledgement', () => {
  const postCourseNotice = () =>
    postNotice(college.faculty, { audienceKind: 'course', audienceId: course.id });

  test("a parent's acknowledgement leaves the student pending", async () => {
    const { noticeId, readNames } = await postCourseNotice();

    await runCommand(college.parent, 'acknowledgeNotice', { noticeId });

    expect(await readNames('acknowledged')).toEqual(['Prakash Rao']);
    expect(await readNames('pending')).toEqual(['Aditi Rao']);
  });

  test('survives a repeated delivery step', async () => {
    const { noticeId, job, readNames } = await postCourseNotice();
    await runCommand(college.parent, 'acknowledgeNotice', { noticeId });

    const context = {
      dependencies: createTestDependencies(),
      institution: college.institution,
      job,
    };
    await deliverNoticeJob.runStep(context, { noticeId }, null);

    expect(await readNames('acknowledged')).toEqual(['Prakash Rao']);
  });

  test('is refused outside the audience', async () => {
    const { noticeId } = await postCourseNotice();
    const outsider = await createMember(college, 'student');

    const refusal = await getRefusal(runCommand(outsider, 'acknowledgeNotice', { noticeId }));

    expect(refusal.code).toBe('not-found');
  });

  test('is no longer expected of a removed member', async () => {
    const { admin, parent } = await createCollege({ studentCount: 1 });
    const { readNames } = await postNotice(admin, { audienceKind: 'role', audienceId: 'parent' });

    await updateMember(parent, { status: 'removed' });

    await waitUntil(async () => expect(await readNames('notRequired')).toEqual(['Prakash Rao']));
  });

  test('is expected again of a restored member', async () => {
    const { admin, parent } = await createCollege({ studentCount: 1 });
    const { readNames } = await postNotice(admin, { audienceKind: 'role', audienceId: 'parent' });
    await updateMember(parent, { status: 'removed' });
    await waitUntil(async () => expect(await readNames()).toEqual([]));

    await updateMember(parent, { status: 'active' });

    await waitUntil(async () => expect(await readNames()).toEqual(['Prakash Rao']));
  });
});

describe('withdrawal', () => {
  test("removes the notice from every recipient's list", async () => {
    const { noticeId, readReceipts } = await postNotice(college.admin);

    await runCommand(college.admin, 'withdrawNotice', { noticeId });

    await waitUntil(async () => expect(await readReceipts()).toEqual([]));
  });

  test('is refused to faculty who did not post it', async () => {
    const { noticeId } = await postNotice(college.admin);

    const refusal = await getRefusal(runCommand(college.faculty, 'withdrawNotice', { noticeId }));

    expect(refusal.code).toBe('permission-denied');
  });
});
