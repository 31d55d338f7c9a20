import type { rankingCommands } from '@sopan/domain/ranking/commands';

import type { ServerFeature } from '../serverFeature';
import { exportFacultyTable, exportNirfTables } from './exportTables';
import {
  deleteFacultyRecord,
  importFacultyTable,
  prefillFacultyTable,
  previewFacultyImport,
  saveFacultyRecord,
} from './facultyTable';
import { saveYearlyFigures } from './yearlyFigures';

export const rankingFeature: ServerFeature<typeof rankingCommands> = {
  handlers: {
    saveYearlyFigures,
    saveFacultyRecord,
    deleteFacultyRecord,
    prefillFacultyTable,
    previewFacultyImport,
    importFacultyTable,
    exportFacultyTable,
    exportNirfTables,
  },
};
