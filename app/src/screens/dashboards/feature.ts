import type { Feature } from '../../navigation/feature';
import { CoDetailScreen } from './course/CoDetailScreen';
import { QuestionDetailScreen } from './course/QuestionDetailScreen';
import { DashboardScreen } from './DashboardScreen';
import { DashboardsTab } from './DashboardsTab';
import { CoursesCard, PendingMarksCard } from './home/FacultyCards';
import { AtRiskCard, ProgrammeAttainmentCard } from './home/ManagementCards';
import { CreativeQuotientCard, StudentProfileRow, TermTrendCard } from './home/StudentCards';
import { FacultyPerformanceScreen } from './institution/FacultyPerformanceScreen';
import { PoDetailScreen } from './institution/PoDetailScreen';
import { SearchButton, SearchScreen } from './search/SearchScreen';
import { StudentCourseScreen } from './student/StudentCourseScreen';
import { StudentProfileScreen } from './student/StudentProfileScreen';

export const dashboardsFeature: Feature = {
  screens: {
    Dashboard: { component: DashboardScreen },
    CoDetail: { component: CoDetailScreen, roles: ['admin', 'faculty'] },
    QuestionDetail: { component: QuestionDetailScreen, roles: ['admin', 'faculty'] },
    PoDetail: { component: PoDetailScreen, roles: ['admin'] },
    FacultyPerformance: { component: FacultyPerformanceScreen, roles: ['admin'] },
    StudentProfile: { component: StudentProfileScreen },
    StudentCourse: { component: StudentCourseScreen },
    Search: { component: SearchScreen },
  },
  tabs: { Dashboards: { component: DashboardsTab } },
  homeCards: {
    programmeAttainment: ProgrammeAttainmentCard,
    atRisk: AtRiskCard,
    pendingMarks: PendingMarksCard,
    courses: CoursesCard,
    termTrend: TermTrendCard,
    creativeQuotient: CreativeQuotientCard,
  },
  homeHeaderActions: [{ component: SearchButton, order: 10 }],
  youRows: [
    { section: 'activity', component: StudentProfileRow, roles: ['student', 'parent'], order: 10 },
  ],
};
