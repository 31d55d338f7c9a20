import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the status %j to %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(status as never);
  expect(await createPushService().getPermission()).toBe(expectedPermission);
});

test("creates Android's channel before the permission prompt", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    return { granted: notifications.setNotificationChannelAsync.mock.calls.length > 0 } as never;
  });
  expect(await createPushService().requestPermission()).toBe('granted');
});

test('returns the tap that started the app only once', async () => {
  const data = { path: 'actions/a1' };
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  } as never);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  const push = createPushService();
  expect([await push.takeInitialTap(), await push.takeInitialTap()]).toEqual([data, null]);
});
