import type { marksTransferCommands } from '@sopan/domain/marksTransfer/commands';

import type { ServerFeature } from '../serverFeature';

export const marksTransferFeature: ServerFeature<typeof marksTransferCommands> = {
  handlers: {},
};
