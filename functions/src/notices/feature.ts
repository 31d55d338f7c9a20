import type { noticesCommands } from '@sopan/domain/notices/commands';

import type { ServerFeature } from '../serverFeature';

export const noticesFeature: ServerFeature<typeof noticesCommands> = {
  handlers: {},
};
