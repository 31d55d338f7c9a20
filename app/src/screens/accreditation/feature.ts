import type { Feature } from '../../navigation/feature';
import { AccreditationScreen } from './AccreditationScreen';
import { CourseFileScreen } from './CourseFileScreen';
import { PacksScreen } from './PacksScreen';
import { SurveysScreen } from './SurveysScreen';

const ADMINS = { moduleName: 'accreditation', roles: ['admin'] } as const;
const STAFF = { moduleName: 'accreditation', roles: ['admin', 'faculty'] } as const;

export const accreditationFeature: Feature = {
  screens: {
    Accreditation: { ...ADMINS, component: AccreditationScreen },
    CourseFile: { ...STAFF, component: CourseFileScreen },
    Packs: { ...STAFF, component: PacksScreen },
    Surveys: { ...ADMINS, component: SurveysScreen },
  },
  collegeRows: [
    {
      ...ADMINS,
      section: 'reports',
      icon: 'ribbon',
      tone: 'primary',
      title: 'Accreditation pack',
      subtitle: 'NBA evidence, and what is missing',
      routeName: 'Accreditation',
      order: 1,
    },
  ],
};
