import { buildLinkPath } from '@sopan/domain/links';
import { fireEvent, screen } from '@testing-library/react-native';

import { type College, createCollege, createMember, type Member } from '../support/college';
import { createCourse } from '../support/courses';
import { createTestDependencies, dispatchCommandAs } from '../support/dependencies';
import { FakeDevice } from '../support/fakeDevice';
import {
  buildNotificationEvent,
  commitNotificationEvent,
  readDevices,
  readNotifications,
  waitForNotifications,
} from '../support/notifications';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const NOTICE_BODY = 'The bus leaves at 7.';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
});

function postParentNotice(admin: Member) {
  return dispatchCommandAs(createTestDependencies(), admin, 'postNotice', {
    audienceKind: 'role',
    audienceId: 'parent',
    title: 'Study tour',
    body: NOTICE_BODY,
    requiresAcknowledgement: true,
  });
}

function notifyStudent() {
  return commitNotificationEvent(college.institutionId, buildNotificationEvent([college.student]));
}

function waitForDeviceCount(member: Member, expectedCount: number) {
  return waitUntil(async () => expect(await readDevices(member)).toHaveLength(expectedCount));
}

function createPermittedDevice() {
  return Object.assign(new FakeDevice(), { pushPermission: 'granted' as const });
}

describe('notices', () => {
  test('faculty post to their course and see who has not acknowledged', async () => {
    const course = await createCourse(college);
    const app = await renderApp(college.faculty);
    await app.navigate('Notices');
    await app.navigate('NoticeForm', { courseId: course.id });
    await fillField('Title', 'Study tour');
    await fillField('Message', NOTICE_BODY);
    fireEvent(screen.getByLabelText('Ask for acknowledgement'), 'valueChange', true);

    await pressButton('Post notice');
    await pressButton('See who has not');

    expect(await screen.findByText('Parent of Aditi Rao')).toBeOnTheScreen();
    expect(screen.getByText('CS001')).toBeOnTheScreen();
  });

  test('a parent acknowledges a notice from Home', async () => {
    await postParentNotice(college.admin);
    const app = await renderApp(college.parent);

    await pressButton(/Study tour/);
    await pressButton('I have read this');
    await screen.findByText(/You acknowledged this/);

    await app.navigate('Notices');
    expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
  });

  test('an admin withdraws a notice', async () => {
    await postParentNotice(college.admin);
    const app = await renderApp(college.admin);
    await app.navigate('Notices');
    await pressButton(/Study tour/);

    await pressButton(/More/);
    await pressButton(/Withdraw notice/);
    await pressButton('Withdraw');

    expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  });

  test('faculty list the notices that they posted', async () => {
    await postParentNotice(college.admin);
    const app = await renderApp(college.faculty);
    await app.navigate('Notices');

    fireEvent.press(await screen.findByRole('tab', { name: 'Posted' }));

    expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('the badge counts new notifications while push is denied, until all are read', async () => {
    const device = Object.assign(new FakeDevice(), { pushPermission: 'denied' as const });
    const app = await renderApp(college.student, { device });
    await notifyStudent();
    await screen.findByLabelText('Notifications, 1 unread');
    await notifyStudent();

    await pressButton('Notifications, 2 unread');
    await pressButton('Mark all read');
    app.goBack();

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    expect(await readDevices(college.student)).toEqual([]);
  });

  test('a notification of another college switches to it and opens its subject', async () => {
    const otherCollege = await createCollege({ studentCount: 1 });
    await createMember(otherCollege, 'parent', { email: college.faculty.email });
    await postParentNotice(otherCollege.admin);
    await renderApp(college.faculty);
    await pressButton(/Faculty/);

    await pressButton('Notifications, 1 unread');
    await pressButton(/Unread.*Study tour.*Another college/);

    expect(await screen.findByText('I have read this')).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(await readNotifications(college.faculty)).toMatchObject([{ isRead: true }]),
    );
  });
});

describe('push', () => {
  test('a push that starts the app opens its subject', async () => {
    const { noticeId } = await postParentNotice(college.admin);
    const [notification] = await waitForNotifications(college.parent);
    const device = new FakeDevice();
    device.initialPushTap = {
      notificationId: notification?.id,
      institutionId: college.institutionId,
      membershipId: college.parent.id,
      linkPath: buildLinkPath('NoticeDetail', { noticeId }),
    };

    await renderApp(college.parent, { device });

    expect(await screen.findByText(NOTICE_BODY)).toBeOnTheScreen();
  });

  test('is asked for only from the notification list', async () => {
    const app = await renderApp(college.student);
    await pressButton('Notifications');
    expect(app.device.pushPermission).toBe('undetermined');

    await pressButton('Turn on alerts');

    await waitForDeviceCount(college.student, 1);
  });

  test("sign-out removes the phone's token", async () => {
    const app = await renderApp(college.student, { device: createPermittedDevice() });
    await waitForDeviceCount(college.student, 1);
    await app.openTab('You');

    await pressButton(/Sign out/);

    await waitForDeviceCount(college.student, 0);
  });

  test('the next user takes a token that was left behind, even with push denied', async () => {
    const device = createPermittedDevice();
    const previousApp = await renderApp(college.student, { device });
    await waitForDeviceCount(college.student, 1);
    await previousApp.close();

    await renderApp(college.faculty, {
      device: Object.assign(device, { pushPermission: 'denied' }),
    });

    await waitForDeviceCount(college.student, 0);
    expect(await readDevices(college.faculty)).toMatchObject([{ isEnabled: false }]);
  });
});
