import type { leaveCommands } from '@sopan/domain/leave/commands';

import type { ServerFeature } from '../serverFeature';
import { applyForLeave } from './applyForLeave';
import { findApprovers } from './approvers';
import { cancelLeave, decideLeave } from './closeLeave';
import { syncUpcomingCourseLeave } from './courseLeave';
import { getApplicantAttendance } from './getApplicantAttendance';
import { updatePendingRequests } from './updatePendingRequests';

export const leaveFeature: ServerFeature<typeof leaveCommands> = {
  handlers: {
    applyForLeave,
    cancelLeave,
    decideLeave,
    getApplicantAttendance,
    listLeaveApprovers: ({ actor, today }) => findApprovers(actor, today),
  },
  runDailyTask: syncUpcomingCourseLeave,
  onMembershipsChanged: updatePendingRequests,
};
