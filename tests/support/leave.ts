import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { addCalendarDays } from '@sopan/domain/dates';

import type { College, Member } from './college';
import { runCommand } from './commands';

interface ApplicationOptions extends Partial<CommandInput<'applyForLeave'>> {
  applicant?: Member;
  /** The first and last day, counted from today. */
  dayOffsets?: [number, number];
}

/** By default `college.student` asks `college.faculty`, who must teach them, for days 8 to 12. */
export async function applyForLeave(
  college: College,
  { applicant = college.student, dayOffsets = [8, 12], ...fields }: ApplicationOptions = {},
): Promise<string> {
  const { leaveRequestId } = await runCommand(applicant, 'applyForLeave', {
    type: 'medical',
    fromDate: addCalendarDays(college.today, dayOffsets[0]),
    toDate: addCalendarDays(college.today, dayOffsets[1]),
    reason: 'Knee surgery',
    approverId: college.faculty.id,
    ...fields,
  });
  return leaveRequestId;
}

export function decideLeave(
  approver: Member,
  leaveRequestId: string,
  decision: 'approved' | 'rejected' = 'approved',
): Promise<null> {
  return runCommand(approver, 'decideLeave', { leaveRequestId, decision, decisionNote: 'Noted' });
}
