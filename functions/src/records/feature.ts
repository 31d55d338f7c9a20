import type { recordsCommands } from '@sopan/domain/records/commands';

import type { ServerFeature } from '../serverFeature';

export const recordsFeature: ServerFeature<typeof recordsCommands> = {
  handlers: { getServerTime: async ({ now }) => ({ serverTime: now }) },
};
