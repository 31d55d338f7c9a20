import type { accountCommands } from '@sopan/domain/account/commands';

import type { ServerFeature } from '../serverFeature';
import { getDataExportLink, startDataExport } from './dataExport';
import { dataExportJob } from './dataExportJob';

export const accountFeature: ServerFeature<typeof accountCommands> = {
  handlers: { getDataExportLink, startDataExport },
  jobs: [dataExportJob],
};
