import type { eligibilityCommands } from '@sopan/domain/eligibility/commands';

import type { ServerFeature } from '../serverFeature';

export const eligibilityFeature: ServerFeature<typeof eligibilityCommands> = {
  handlers: {},
};
