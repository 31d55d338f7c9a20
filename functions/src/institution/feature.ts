import type { institutionCommands } from '@sopan/domain/institution/commands';

import type { ServerFeature } from '../serverFeature';

export const institutionFeature: ServerFeature<typeof institutionCommands> = {
  handlers: {},
};
