import type { Feature } from '../../navigation/feature';
import { EligibilityCard } from './EligibilityCard';
import { EligibilityListScreen } from './EligibilityListScreen';
import { EligibilityRulesScreen } from './EligibilityRulesScreen';
import { StudentEligibilityScreen } from './StudentEligibilityScreen';

const admins = { roles: ['admin'], moduleName: 'eligibility' } as const;

export const eligibilityFeature: Feature = {
  screens: {
    EligibilityList: { ...admins, component: EligibilityListScreen },
    EligibilityRules: { ...admins, component: EligibilityRulesScreen },
    StudentEligibility: {
      roles: ['admin', 'student', 'parent'],
      moduleName: 'eligibility',
      component: StudentEligibilityScreen,
    },
  },
  homeCards: { eligibility: EligibilityCard },
  collegeRows: [
    {
      ...admins,
      section: 'office',
      icon: 'shield-checkmark',
      title: 'Eligibility',
      subtitle: 'Rules, status and overrides',
      routeName: 'EligibilityList',
      order: 20,
    },
  ],
};
