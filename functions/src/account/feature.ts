import type { accountCommands } from '@sopan/domain/account/commands';

import type { ServerFeature } from '../serverFeature';

export const accountFeature: ServerFeature<typeof accountCommands> = {
  handlers: {},
};
