import { notificationEventCollection } from '@sopan/domain/notifications/events';
import type { NotificationEvent } from '@sopan/domain/notifications/events';
import { createId } from '@sopan/functions/database';
import type { Dependencies } from '@sopan/functions/dependencies';
import { deliverNotificationEvent } from '@sopan/functions/notifications/deliverNotificationEvent';
import { MAX_RECIPIENTS_PER_EVENT } from '@sopan/functions/notifications/writeNotificationEvent';
import { range } from 'es-toolkit';

import { type College, createCollege, updateMember } from '../../support/college';
import { createCourse, writeCells } from '../../support/courses';
import { readStoredDocuments } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import {
  buildNotificationEvent,
  commitNotificationEvent,
  createDevice,
  readDevices,
  readNotifications,
  waitForNotifications,
} from '../../support/notifications';
import { readPushes } from '../../support/outbox';
import { waitUntil } from '../../support/waitUntil';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1, institution: { enabledModules: ['leave'] } });
});

function deliverEvent(event: NotificationEvent, overrides: Partial<Dependencies> = {}) {
  return deliverNotificationEvent(createTestDependencies(overrides), college.institutionId, event);
}

test("a student's saved marks give them and their parent one notification each", async () => {
  const { student, parent } = college;
  const course = await createCourse(college);

  await writeCells(course, { [student.id]: { q1: 7, q2: 8 } });

  const linkPath = `students/${student.id}/courses/${course.id}`;
  expect(await waitForNotifications(student)).toMatchObject([
    { kind: 'marks', membershipId: student.id, studentName: null, linkPath, isRead: false },
  ]);
  expect(await waitForNotifications(parent)).toMatchObject([
    { membershipId: parent.id, studentName: 'Aditi Rao', linkPath },
  ]);
});

test('leaves the parents out unless the event includes them', async () => {
  await deliverEvent(buildNotificationEvent([college.student]));

  expect(await readNotifications(college.student)).toHaveLength(1);
  expect(await readNotifications(college.parent)).toEqual([]);
});

test('skips a removed parent', async () => {
  await updateMember(college.parent, { status: 'removed' });

  await deliverEvent(buildNotificationEvent([college.student], { includesParents: true }));

  expect(await readNotifications(college.parent)).toEqual([]);
});

test('reaches the parent of a student who has never signed in', async () => {
  await updateMember(college.student, { status: 'invited', userId: null });

  await deliverEvent(buildNotificationEvent([college.student], { includesParents: true }));

  expect(await readNotifications(college.parent)).toHaveLength(1);
});

test('delivers only the events of enabled modules', async () => {
  await deliverEvent(
    buildNotificationEvent([college.student], { moduleName: 'fees', kind: 'fees' }),
  );
  await deliverEvent(
    buildNotificationEvent([college.student], { moduleName: 'leave', kind: 'leave' }),
  );

  expect(await readNotifications(college.student)).toMatchObject([{ kind: 'leave' }]);
});

test('notifies and pushes once when a trigger is repeated concurrently', async () => {
  const { token } = await createDevice(college.student);
  const event = buildNotificationEvent([college.student]);

  await Promise.all([deliverEvent(event), deliverEvent(event)]);
  await deliverEvent(event);

  expect(await readNotifications(college.student)).toHaveLength(1);
  expect(readPushes(token)).toHaveLength(1);
});

test('splits a large event into bounded ones', async () => {
  const members = range(MAX_RECIPIENTS_PER_EVENT + 1).map((index) => ({ id: `m${index}` }));

  await commitNotificationEvent(college.institutionId, buildNotificationEvent(members));

  const events = await readStoredDocuments(
    notificationEventCollection.getPath(college.institutionId),
  );
  expect(events.map(({ recipients }) => recipients.length).sort()).toEqual([
    1,
    MAX_RECIPIENTS_PER_EVENT,
  ]);
});

describe('push', () => {
  test('carries the title and the link, but not the body', async () => {
    const { student } = college;
    const { token } = await createDevice(student, { platform: 'ios' });

    await deliverEvent(buildNotificationEvent([student]));

    const [notification] = await readNotifications(student);
    const data = {
      notificationId: notification?.id,
      institutionId: college.institutionId,
      membershipId: student.id,
      linkPath: 'notices/n1',
    };
    expect(readPushes(token)).toEqual([
      { platform: 'ios', token, title: 'New marks are in', data },
    ]);
  });

  test('skips a disabled device', async () => {
    const { token } = await createDevice(college.student, { isEnabled: false });

    await deliverEvent(buildNotificationEvent([college.student]));

    expect(readPushes(token)).toEqual([]);
  });

  test('removes an invalid token and keeps the valid one', async () => {
    await createDevice(college.student, { token: `invalid${createId()}` });
    const validDevice = await createDevice(college.student);

    await deliverEvent(buildNotificationEvent([college.student]));

    expect(await readDevices(college.student)).toEqual([validDevice]);
  });

  test('keeps the notification and the token when the sender fails', async () => {
    await createDevice(college.student);
    const pushSender = { sendPush: () => Promise.reject(new Error('push service is down')) };

    await deliverEvent(buildNotificationEvent([college.student]), { pushSender });

    expect(await readNotifications(college.student)).toHaveLength(1);
    expect(await readDevices(college.student)).toHaveLength(1);
  });

  test("takes a token from the phone's previous user, whatever the phone's clock says", async () => {
    const { token } = await createDevice(college.student);

    await createDevice(college.parent, { token, registeredAt: 0 });

    await waitUntil(async () => expect(await readDevices(college.student)).toEqual([]));
    expect(await readDevices(college.parent)).toHaveLength(1);
  });
});
