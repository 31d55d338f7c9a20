import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { idSchema } from '../schemas';

export const jobsCommands = {
  resumeJob: defineCommand()({
    schema: yup.object({ jobId: idSchema }),
    roles: ['admin', 'faculty'],
  }),
} satisfies CommandTable;
