import type { planningCommands } from '@sopan/domain/planning/commands';

import type { ServerFeature } from '../serverFeature';

export const planningFeature: ServerFeature<typeof planningCommands> = {
  handlers: {},
};
