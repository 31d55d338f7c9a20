import type { commandTable } from '@sopan/domain/commands/commandTable';

import type { CommandHandlers } from './commands/types';
import { accountFeature } from './account/feature';
import { accreditationFeature } from './accreditation/feature';
import { actionsFeature } from './actions/feature';
import { coursesFeature } from './courses/feature';
import { eligibilityFeature } from './eligibility/feature';
import { feedbackFeature } from './feedback/feature';
import { feesFeature } from './fees/feature';
import { filesFeature } from './files/feature';
import { institutionFeature } from './institution/feature';
import { jobsFeature } from './jobs/feature';
import { leaveFeature } from './leave/feature';
import { marksTransferFeature } from './marksTransfer/feature';
import { noticesFeature } from './notices/feature';
import { notificationsFeature } from './notifications/feature';
import { peopleFeature } from './people/feature';
import { planningFeature } from './planning/feature';
import { rankingFeature } from './ranking/feature';
import { recordsFeature } from './records/feature';
import { reportsFeature } from './reports/feature';

export const serverFeatures = [
  accountFeature,
  accreditationFeature,
  actionsFeature,
  coursesFeature,
  eligibilityFeature,
  feedbackFeature,
  feesFeature,
  filesFeature,
  institutionFeature,
  jobsFeature,
  leaveFeature,
  marksTransferFeature,
  noticesFeature,
  notificationsFeature,
  peopleFeature,
  planningFeature,
  rankingFeature,
  recordsFeature,
  reportsFeature,
];

/** The annotation makes a command without a handler a compile error. */
export const commandHandlers: CommandHandlers<typeof commandTable> = {
  ...accountFeature.handlers,
  ...accreditationFeature.handlers,
  ...actionsFeature.handlers,
  ...coursesFeature.handlers,
  ...eligibilityFeature.handlers,
  ...feedbackFeature.handlers,
  ...feesFeature.handlers,
  ...filesFeature.handlers,
  ...institutionFeature.handlers,
  ...jobsFeature.handlers,
  ...leaveFeature.handlers,
  ...marksTransferFeature.handlers,
  ...noticesFeature.handlers,
  ...notificationsFeature.handlers,
  ...peopleFeature.handlers,
  ...planningFeature.handlers,
  ...rankingFeature.handlers,
  ...recordsFeature.handlers,
  ...reportsFeature.handlers,
};

export const jobDefinitions = serverFeatures.flatMap(({ jobs = [] }) => jobs);
