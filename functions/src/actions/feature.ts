import type { actionsCommands } from '@sopan/domain/actions/commands';

import type { ServerFeature } from '../serverFeature';

export const actionsFeature: ServerFeature<typeof actionsCommands> = {
  handlers: {},
};
