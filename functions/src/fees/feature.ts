import type { feesCommands } from '@sopan/domain/fees/commands';

import type { ServerFeature } from '../serverFeature';

export const feesFeature: ServerFeature<typeof feesCommands> = {
  handlers: {},
};
