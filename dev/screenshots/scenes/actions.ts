import type { Page } from 'playwright-core';

import { buildStateScenes } from '../buildStateScenes';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const openPracticeAction = (page: Page): Promise<void> =>
  page.getByText('Weekly practice on past papers').click();

export const scenes: Scene[] = [
  { name: 'list', login: 'admin', tab: 'Actions' },
  ...buildStateScenes({ name: 'list', login: 'faculty', tab: 'Actions' }),
  { name: 'list-empty', login: 'newadmin', tab: 'Actions' },
  {
    name: 'detail',
    finalRoute: 'ActionDetail',
    login: 'faculty',
    tab: 'Actions',
    steps: openPracticeAction,
  },
  { name: 'detail-parent', login: 'parent', tab: 'Actions', steps: openPracticeAction },
  { name: 'form', login: 'admin', route: 'ActionForm' },
  {
    name: 'form-from-finding',
    login: 'faculty',
    route: 'Recommendations',
    steps: (page) =>
      page
        .getByRole('button', { name: /^Create action/ })
        .first()
        .click(),
  },
  { name: 'recommendations-faculty', login: 'faculty', route: 'Recommendations' },
  { name: 'recommendations-student', login: 'struggling', route: 'Recommendations' },
  {
    name: 'edit',
    login: 'faculty',
    tab: 'Actions',
    finalRoute: 'ActionEdit',
    steps: async (page) => {
      await openPracticeAction(page);
      await pressButtons('More options', /^Edit/)(page);
    },
  },
];
