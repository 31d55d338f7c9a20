import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'privacy', login: 'student', route: 'PrivacyNotice' },
  { name: 'delete', login: 'student', route: 'DeleteAccount' },
  { name: 'export-empty', login: 'newadmin', route: 'DataExport' },
  ...buildStateScenes({ name: 'export', login: 'admin', route: 'DataExport' }),
  {
    name: 'export',
    login: 'admin',
    route: 'DataExport',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Start a new export' }).click();
      await page.getByText('Ready to save').waitFor();
    },
  },
];
