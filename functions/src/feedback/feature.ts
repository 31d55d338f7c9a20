import type { feedbackCommands } from '@sopan/domain/feedback/commands';

import type { ServerFeature } from '../serverFeature';

export const feedbackFeature: ServerFeature<typeof feedbackCommands> = {
  handlers: {},
};
