import type { reportsCommands } from '@sopan/domain/reports/commands';

import type { ServerFeature } from '../serverFeature';

export const reportsFeature: ServerFeature<typeof reportsCommands> = {
  handlers: {},
};
