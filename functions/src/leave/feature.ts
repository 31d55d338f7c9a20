import type { leaveCommands } from '@sopan/domain/leave/commands';

import type { ServerFeature } from '../serverFeature';

export const leaveFeature: ServerFeature<typeof leaveCommands> = {
  handlers: {},
};
