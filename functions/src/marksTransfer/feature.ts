import type { marksTransferCommands } from '@sopan/domain/marksTransfer/commands';

import type { ServerFeature } from '../serverFeature';
import { exportInternalMarks, exportMarksSheet } from './exportMarks';
import { importMarks } from './importMarks';
import { readMarksFile } from './readMarksFile';

export const marksTransferFeature: ServerFeature<typeof marksTransferCommands> = {
  handlers: { readMarksFile, importMarks, exportMarksSheet, exportInternalMarks },
};
