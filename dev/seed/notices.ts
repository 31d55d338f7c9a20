import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { noticeCollection } from '@sopan/domain/notices/types';
import { userNotificationCollection } from '@sopan/domain/notifications/types';
import { getCollection, requireDocument } from '@sopan/functions/database';
import { getFirestore } from 'firebase-admin/firestore';

import { waitForJob } from '../fixtures/jobs';
import type { Member } from '../fixtures/members';
import { SEED_IDS } from './ids';
import type { SeedStep } from './types';

const ACKNOWLEDGING_STUDENT_COUNT = 20;
const MARKS_INTERVAL_MS = 47 * 60 * 60 * 1000;

/** The seed enters a term's marks at once; this spreads their notifications over the past weeks. */
async function backdateMarksNotifications({ userId }: Member): Promise<void> {
  const notifications = getCollection(userNotificationCollection.getPath(userId));
  const { docs } = await notifications.where('kind', '==', 'marks').get();
  const batch = getFirestore().batch();
  for (const [index, { ref }] of docs.entries()) {
    const createdAt = Date.now() - (index + 1) * MARKS_INTERVAL_MS;
    batch.update(ref, { createdAt, isRead: index > 0 });
  }
  await batch.commit();
}

export const seedNotices: SeedStep = async ({ college, runCommand }) => {
  const institutionId = college.institution.id;

  async function postNotice(
    author: Member,
    daysAgo: number,
    input: CommandInput<'postNotice'>,
  ): Promise<string> {
    const { noticeId } = await runCommand(author, 'postNotice', input, { daysAgo });
    const path = noticeCollection.getDocumentPath(institutionId, noticeId);
    const { deliveryJobId } = await requireDocument(getFirestore(), path, 'notice');
    await waitForJob(institutionId, deliveryJobId);
    return noticeId;
  }

  const [visitNoticeId] = await Promise.all([
    postNotice(college.faculty, 3, {
      audienceKind: 'course',
      audienceId: SEED_IDS.course,
      title: 'Industry visit next Friday',
      body: 'We visit the state data centre next Friday. The bus leaves the main gate at 7:30 am and returns by 5 pm.\n\nCarry your college identity card and wear closed shoes. Lunch is provided.',
      requiresAcknowledgement: true,
    }),
    postNotice(college.admin, 9, {
      audienceKind: 'institution',
      audienceId: null,
      title: 'Library open until 10 pm',
      body: 'The central library stays open until 10 pm on weekdays until the end-term examinations are over. The late bus leaves at 10:15 pm.',
      requiresAcknowledgement: false,
    }),
    postNotice(college.admin, 0, {
      audienceKind: 'role',
      audienceId: 'parent',
      title: 'Parents meet mentors on Saturday',
      body: "Mentors will meet parents on Saturday from 10 am to 1 pm in the seminar hall, to go over each student's marks and attendance.",
      requiresAcknowledgement: true,
    }),
  ]);

  await Promise.all(
    college.students
      .slice(0, ACKNOWLEDGING_STUDENT_COUNT)
      .filter(({ id }) => id !== college.strugglingStudent.id)
      .map((student) =>
        runCommand(student, 'acknowledgeNotice', { noticeId: visitNoticeId }, { daysAgo: 2 }),
      ),
  );
  await Promise.all(
    [college.student, college.strugglingStudent, college.parent].map(backdateMarksNotifications),
  );
};
