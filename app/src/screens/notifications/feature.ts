import type { Feature } from '../../navigation/feature';
import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';
import { PushProvider } from './PushProvider';
import { PushSettingRow } from './PushSettingRow';
import { PushTapListener } from './PushTapListener';

export const notificationsFeature: Feature = {
  screens: { Notifications: { component: NotificationsScreen } },
  homeHeaderActions: [{ component: NotificationBell, order: 90 }],
  youRows: [{ section: 'phone', component: PushSettingRow, order: 20 }],
  UserProvider: PushProvider,
  UserTask: PushTapListener,
};
