import type { rankingCommands } from '@sopan/domain/ranking/commands';

import type { ServerFeature } from '../serverFeature';

export const rankingFeature: ServerFeature<typeof rankingCommands> = {
  handlers: {},
};
