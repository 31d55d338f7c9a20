import type { coursesCommands } from '@sopan/domain/courses/commands';

import type { ServerFeature } from '../serverFeature';

export const coursesFeature: ServerFeature<typeof coursesCommands> = {
  handlers: {},
};
