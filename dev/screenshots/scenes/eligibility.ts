import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const lateStudent = {
  route: 'StudentEligibility',
  params: { studentId: SEED_IDS.strugglingStudent },
};

export const scenes: Scene[] = [
  { name: 'list', login: 'admin', route: 'EligibilityList' },
  {
    name: 'rules',
    login: 'admin',
    route: 'EligibilityRules',
    steps: (page) => page.getByRole('button', { name: 'Add a rule' }).click(),
  },
  {
    name: 'eligible',
    login: 'student',
    route: 'StudentEligibility',
    params: { studentId: SEED_IDS.student },
  },
  { name: 'not-eligible', login: 'struggling', ...lateStudent },
  {
    name: 'override',
    login: 'admin',
    ...lateStudent,
    steps: (page) => page.getByRole('button', { name: 'Override the rules' }).click(),
  },
  { name: 'list-empty', login: 'newadmin', route: 'EligibilityList' },
  ...buildStateScenes({ name: 'list', login: 'admin', route: 'EligibilityList' }),
];
