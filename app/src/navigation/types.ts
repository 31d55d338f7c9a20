import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRoutes } from '../screens/account/routes';
import type { AccreditationRoutes } from '../screens/accreditation/routes';
import type { ActionsRoutes } from '../screens/actions/routes';
import type { AttendanceRoutes } from '../screens/attendance/routes';
import type { DashboardsRoutes } from '../screens/dashboards/routes';
import type { EligibilityRoutes } from '../screens/eligibility/routes';
import type { FeedbackRoutes } from '../screens/feedback/routes';
import type { FeesRoutes } from '../screens/fees/routes';
import type { LeaveRoutes } from '../screens/leave/routes';
import type { MarksRoutes } from '../screens/marks/routes';
import type { NoticesRoutes } from '../screens/notices/routes';
import type { NotificationsRoutes } from '../screens/notifications/routes';
import type { PeopleRoutes } from '../screens/people/routes';
import type { PlanningRoutes } from '../screens/planning/routes';
import type { RankingRoutes } from '../screens/ranking/routes';
import type { SetupRoutes } from '../screens/setup/routes';

export type TabName = 'Home' | 'College' | 'Courses' | 'Fees' | 'Dashboards' | 'Actions' | 'You';

export type TabParamList = Record<TabName, undefined>;

type FeatureRoutes = AccountRoutes &
  AccreditationRoutes &
  ActionsRoutes &
  AttendanceRoutes &
  DashboardsRoutes &
  EligibilityRoutes &
  FeedbackRoutes &
  FeesRoutes &
  LeaveRoutes &
  MarksRoutes &
  NoticesRoutes &
  NotificationsRoutes &
  PeopleRoutes &
  PlanningRoutes &
  RankingRoutes &
  SetupRoutes;

export type RouteName = keyof FeatureRoutes;

/** The routes that can be opened without parameters. */
export type PlainRouteName = {
  [Name in RouteName]: undefined extends FeatureRoutes[Name] ? Name : never;
}[RouteName];

export type RootStackParamList = FeatureRoutes & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
