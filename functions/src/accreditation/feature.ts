import type { accreditationCommands } from '@sopan/domain/accreditation/commands';

import type { ServerFeature } from '../serverFeature';

export const accreditationFeature: ServerFeature<typeof accreditationCommands> = {
  handlers: {},
};
