import type { Feature } from '../../navigation/feature';
import { LeaveDetailScreen } from './LeaveDetailScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveInboxScreen } from './LeaveInboxScreen';
import { LeaveRequestsScreen } from './LeaveRequestsScreen';
import { LeaveAttentionRow, LeaveInboxRow, LeaveRequestsCard } from './WaitingLeave';

const moduleName = 'leave';
const applicantRoles = ['student', 'faculty'] as const;
const approverRoles = ['faculty', 'admin'] as const;
const requestsRow = {
  section: 'activity',
  icon: 'calendar',
  tone: 'warning',
  routeName: 'LeaveRequests',
  moduleName,
  order: 10,
} as const;

export const leaveFeature: Feature = {
  screens: {
    LeaveRequests: { component: LeaveRequestsScreen, moduleName },
    LeaveForm: { component: LeaveFormScreen, roles: applicantRoles, moduleName },
    LeaveInbox: { component: LeaveInboxScreen, roles: approverRoles, moduleName },
    LeaveDetail: { component: LeaveDetailScreen, moduleName },
  },
  homeCards: { leaveRequests: LeaveRequestsCard },
  attentionRows: [{ component: LeaveAttentionRow, moduleName, order: 10 }],
  youRows: [
    {
      ...requestsRow,
      title: 'My leave',
      subtitle: 'Apply and follow your requests',
      roles: applicantRoles,
    },
    {
      ...requestsRow,
      title: 'Leave',
      subtitle: "Your child's dates and status",
      roles: ['parent'],
    },
    { section: 'activity', component: LeaveInboxRow, roles: approverRoles, moduleName, order: 11 },
  ],
};
