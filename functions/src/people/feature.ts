import type { peopleCommands } from '@sopan/domain/people/commands';

import type { ServerFeature } from '../serverFeature';

export const peopleFeature: ServerFeature<typeof peopleCommands> = {
  handlers: {},
};
