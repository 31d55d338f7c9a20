import type { notificationsCommands } from '@sopan/domain/notifications/commands';

import type { ServerFeature } from '../serverFeature';

export const notificationsFeature: ServerFeature<typeof notificationsCommands> = {
  handlers: {},
};
