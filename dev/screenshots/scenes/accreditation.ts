import type { Page } from 'playwright-core';

import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const pressButton = (name: string | RegExp) => (page: Page) =>
  page.getByRole('button', { name }).first().click();

const PACK = { login: 'admin', route: 'Accreditation' };
const SURVEYS = {
  login: 'admin',
  route: 'Surveys',
  params: { programmeId: SEED_IDS.programme, termId: SEED_IDS.currentTerm, batch: null },
};

export const scenes: Scene[] = [
  { ...PACK, name: 'pack' },
  { ...PACK, name: 'pack-period', steps: pressButton(/^Term or batch/) },
  { ...PACK, name: 'pack-empty', login: 'newadmin' },
  { ...PACK, name: 'packs', finalRoute: 'Packs', steps: pressButton('Generated packs') },
  { ...SURVEYS, name: 'surveys' },
  { ...SURVEYS, name: 'survey-form', steps: pressButton(/Exit survey/) },
  {
    name: 'course-file',
    login: 'faculty',
    route: 'CourseFile',
    params: { courseId: SEED_IDS.course },
  },
  ...buildStateScenes({ ...PACK, name: 'pack' }),
];
