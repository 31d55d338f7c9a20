import type { Feature } from '../../navigation/feature';
import { FacultyImportScreen } from './FacultyImportScreen';
import { FacultyTableScreen } from './FacultyTableScreen';
import { FigureTableScreen } from './FigureTableScreen';
import { IndicesScreen } from './IndicesScreen';
import { YearlyFiguresScreen } from './YearlyFiguresScreen';

const ADMINS = { moduleName: 'accreditation', roles: ['admin'] } as const;

export const rankingFeature: Feature = {
  screens: {
    YearlyFigures: { ...ADMINS, component: YearlyFiguresScreen },
    FigureTable: { ...ADMINS, component: FigureTableScreen },
    FacultyTable: { ...ADMINS, component: FacultyTableScreen },
    FacultyImport: { ...ADMINS, component: FacultyImportScreen },
    NbaIndices: { ...ADMINS, component: IndicesScreen },
  },
  collegeRows: [
    {
      ...ADMINS,
      section: 'reports',
      icon: 'podium',
      tone: 'success',
      title: 'Yearly figures',
      subtitle: 'NIRF tables and NBA indices',
      routeName: 'YearlyFigures',
      order: 2,
    },
  ],
};
