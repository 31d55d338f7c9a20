import type { filesCommands } from '@sopan/domain/files/commands';

import type { ServerFeature } from '../serverFeature';
import { createFileLink } from './fileLinks';

export const filesFeature: ServerFeature<typeof filesCommands> = {
  handlers: {
    getLogoLink: async ({ dependencies, institution }) =>
      institution.logoPath === null ? null : createFileLink(dependencies, institution.logoPath),
  },
};
