import type { Feature } from '../../navigation/feature';
import { CollegeScreen } from './college/CollegeScreen';
import { CourseAdministrationScreen } from './courses/CourseAdministrationScreen';
import { CourseFormScreen } from './courses/CourseFormScreen';
import { CourseImportScreen } from './courses/CourseImportScreen';
import { CourseListScreen } from './courses/CourseListScreen';
import { MissingFacultyRow } from './courses/MissingFacultyRow';
import { ProgrammeDetailScreen } from './programmes/ProgrammeDetailScreen';
import { ProgrammesScreen } from './programmes/ProgrammesScreen';
import { CalculationSettingsScreen } from './settings/CalculationSettingsScreen';
import { CardOrderScreen } from './settings/CardOrderScreen';
import { InstitutionSettingsScreen } from './settings/InstitutionSettingsScreen';
import { ModulesScreen } from './settings/ModulesScreen';
import { RecalculateScreen } from './settings/RecalculateScreen';
import { SetupChecklist } from './SetupChecklist';
import { RolloverScreen } from './terms/RolloverScreen';
import { TermDetailScreen } from './terms/TermDetailScreen';
import { TermsScreen } from './terms/TermsScreen';

const roles = ['admin'] as const;

export const setupFeature: Feature = {
  screens: {
    InstitutionSettings: { component: InstitutionSettingsScreen, roles },
    CalculationSettings: { component: CalculationSettingsScreen, roles },
    Modules: { component: ModulesScreen, roles },
    CardOrder: { component: CardOrderScreen, roles },
    Recalculate: { component: RecalculateScreen, roles },
    Terms: { component: TermsScreen, roles },
    TermDetail: { component: TermDetailScreen, roles },
    Rollover: { component: RolloverScreen, roles },
    Programmes: { component: ProgrammesScreen, roles },
    ProgrammeDetail: { component: ProgrammeDetailScreen, roles },
    CourseList: { component: CourseListScreen, roles },
    CourseForm: { component: CourseFormScreen, roles },
    CourseAdministration: { component: CourseAdministrationScreen, roles },
    CourseImport: { component: CourseImportScreen, roles },
  },
  tabs: { College: { component: CollegeScreen, roles } },
  homeLeads: [{ component: SetupChecklist, roles, order: 10 }],
  attentionRows: [{ component: MissingFacultyRow, roles, order: 10 }],
  collegeRows: [
    {
      section: 'academics',
      order: 10,
      icon: 'book',
      title: 'Courses',
      subtitle: 'Faculty, enrolment and lab batches',
      routeName: 'CourseList',
    },
    {
      section: 'academics',
      order: 20,
      icon: 'school',
      tone: 'success',
      title: 'Programmes',
      subtitle: 'POs, PSOs and their targets',
      routeName: 'Programmes',
    },
    {
      section: 'academics',
      order: 30,
      icon: 'calendar',
      tone: 'warning',
      title: 'Terms',
      subtitle: 'Dates, closing and rollover',
      routeName: 'Terms',
    },
    {
      section: 'settings',
      order: 1,
      icon: 'color-palette',
      title: 'Name, logo and colour',
      subtitle: 'How the app looks to everyone',
      routeName: 'InstitutionSettings',
    },
    {
      section: 'settings',
      order: 2,
      icon: 'options',
      tone: 'success',
      title: 'Thresholds and methods',
      subtitle: 'How attainment is worked out',
      routeName: 'CalculationSettings',
    },
    {
      section: 'settings',
      order: 3,
      icon: 'apps',
      tone: 'warning',
      title: 'Modules',
      subtitle: 'Switch features on or off',
      routeName: 'Modules',
    },
    {
      section: 'settings',
      order: 4,
      icon: 'grid',
      title: 'Home cards',
      subtitle: 'What each role sees first',
      routeName: 'CardOrder',
    },
    {
      section: 'settings',
      order: 90,
      icon: 'refresh',
      tone: 'neutral',
      title: 'Recalculate',
      subtitle: "Rebuild a term's reports from its marks",
      routeName: 'Recalculate',
    },
  ],
};
