import type { reportsCommands } from '@sopan/domain/reports/commands';

import type { ServerFeature } from '../serverFeature';
import { recomputeTermsJob } from './recomputeTermsJob';

export const reportsFeature: ServerFeature<typeof reportsCommands> = {
  handlers: {},
  jobs: [recomputeTermsJob],
};
