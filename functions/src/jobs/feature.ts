import type { jobsCommands } from '@sopan/domain/jobs/commands';

import type { ServerFeature } from '../serverFeature';
import { resumeJob } from './resumeJob';

export const jobsFeature: ServerFeature<typeof jobsCommands> = {
  handlers: { resumeJob },
};
