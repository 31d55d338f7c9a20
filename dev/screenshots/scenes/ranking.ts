import { toCalendarDate } from '@sopan/domain/dates';
import { getDefaultReportingYear } from '@sopan/domain/ranking/figures';

import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const reportingYear = getDefaultReportingYear(toCalendarDate(new Date()));

function buildTableScene(name: string, tableId: string, steps?: Scene['steps']): Scene {
  return { name, login: 'admin', route: 'FigureTable', params: { tableId, reportingYear }, steps };
}

export const scenes: Scene[] = [
  { name: 'overview', login: 'admin', route: 'YearlyFigures' },
  { name: 'overview-empty', login: 'newadmin', route: 'YearlyFigures' },
  buildTableScene('table', 'intake'),
  buildTableScene('sum-check', 'strength', async (page) => {
    await page.getByRole('button', { name: /Total students/ }).click();
    await page.getByLabel('Female', { exact: true }).fill('380');
    await page.getByRole('button', { name: 'Save figures' }).click();
  }),
  { name: 'indices', login: 'admin', route: 'NbaIndices', params: { reportingYear } },
  { name: 'faculty', login: 'admin', route: 'FacultyTable' },
  {
    name: 'faculty-form',
    login: 'admin',
    route: 'FacultyTable',
    steps: (page) => page.getByRole('button', { name: /Anjali Deshpande/ }).click(),
  },
  { name: 'faculty-import', login: 'admin', route: 'FacultyImport' },
  ...buildStateScenes({ name: 'overview', login: 'admin', route: 'YearlyFigures' }),
];
