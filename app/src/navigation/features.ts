import { accountFeature } from '../screens/account/feature';
import { accreditationFeature } from '../screens/accreditation/feature';
import { actionsFeature } from '../screens/actions/feature';
import { attendanceFeature } from '../screens/attendance/feature';
import { dashboardsFeature } from '../screens/dashboards/feature';
import { eligibilityFeature } from '../screens/eligibility/feature';
import { feedbackFeature } from '../screens/feedback/feature';
import { feesFeature } from '../screens/fees/feature';
import { homeFeature } from '../screens/home/feature';
import { leaveFeature } from '../screens/leave/feature';
import { marksFeature } from '../screens/marks/feature';
import { noticesFeature } from '../screens/notices/feature';
import { notificationsFeature } from '../screens/notifications/feature';
import { peopleFeature } from '../screens/people/feature';
import { planningFeature } from '../screens/planning/feature';
import { rankingFeature } from '../screens/ranking/feature';
import { setupFeature } from '../screens/setup/feature';
import { youFeature } from '../screens/you/feature';
import type { Feature } from './feature';

export const features: Feature[] = [
  accountFeature,
  accreditationFeature,
  actionsFeature,
  attendanceFeature,
  dashboardsFeature,
  eligibilityFeature,
  feedbackFeature,
  feesFeature,
  homeFeature,
  leaveFeature,
  marksFeature,
  noticesFeature,
  notificationsFeature,
  peopleFeature,
  planningFeature,
  rankingFeature,
  setupFeature,
  youFeature,
];
