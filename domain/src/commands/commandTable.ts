import { accountCommands } from '../account/commands';
import { accreditationCommands } from '../accreditation/commands';
import { actionsCommands } from '../actions/commands';
import { coursesCommands } from '../courses/commands';
import { eligibilityCommands } from '../eligibility/commands';
import { feedbackCommands } from '../feedback/commands';
import { feesCommands } from '../fees/commands';
import { filesCommands } from '../files/commands';
import { institutionCommands } from '../institution/commands';
import { jobsCommands } from '../jobs/commands';
import { leaveCommands } from '../leave/commands';
import { marksTransferCommands } from '../marksTransfer/commands';
import { noticesCommands } from '../notices/commands';
import { notificationsCommands } from '../notifications/commands';
import { peopleCommands } from '../people/commands';
import { planningCommands } from '../planning/commands';
import { rankingCommands } from '../ranking/commands';
import { recordsCommands } from '../records/commands';
import { reportsCommands } from '../reports/commands';
import type { Role } from '../people/types';
import type { InputOf, ResultOf } from './defineCommand';

export const commandTable = {
  ...accountCommands,
  ...accreditationCommands,
  ...actionsCommands,
  ...coursesCommands,
  ...eligibilityCommands,
  ...feedbackCommands,
  ...feesCommands,
  ...filesCommands,
  ...institutionCommands,
  ...jobsCommands,
  ...leaveCommands,
  ...marksTransferCommands,
  ...noticesCommands,
  ...notificationsCommands,
  ...peopleCommands,
  ...planningCommands,
  ...rankingCommands,
  ...recordsCommands,
  ...reportsCommands,
};

export type CommandName = keyof typeof commandTable;
export type CommandInput<Name extends CommandName> = InputOf<(typeof commandTable)[Name]>;
export type CommandResult<Name extends CommandName> = ResultOf<(typeof commandTable)[Name]>;

/** The payload of the `executeCommand` callable. */
export interface CommandRequest<Name extends CommandName = CommandName> {
  commandName: Name;
  institutionId: string;
  /** The role that the caller acts in; the server checks that they hold it. */
  role: Role;
  /** Stays the same across retries of one submission. */
  requestId: string;
  input: CommandInput<Name>;
}
