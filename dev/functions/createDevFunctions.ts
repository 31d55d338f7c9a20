import { FUNCTIONS_REGION } from '@sopan/domain/region';
import { createFunctions } from '@sopan/functions/createFunctions';
import { initializeApp } from 'firebase-admin/app';

import { createDevDependencies } from './devDependencies';

export function createDevFunctions(): Record<string, unknown> {
  // The CLI lists the functions in a process that inherits no variables and runs no handler.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const { SOPAN_STATE_DIRECTORY = '', SOPAN_LINK_HOST } = process.env;
  initializeApp();
  return createFunctions(createDevDependencies(SOPAN_STATE_DIRECTORY, SOPAN_LINK_HOST), {
    region: FUNCTIONS_REGION,
  });
}
