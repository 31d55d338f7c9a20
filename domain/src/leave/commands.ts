import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { isCalendarDate } from '../dates';
import type { PersonReference } from '../people/types';
import type { AttendanceTotal } from '../reports/types';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../schemas';
import { countLeaveDays, MAX_LEAVE_DAY_COUNT } from './periods';
import { LEAVE_TYPES } from './types';

export interface LeaveApprover extends PersonReference {
  /** The applicant's courses that they teach; empty for an admin. */
  courseCodes: string[];
}

export interface ApplicantAttendance {
  minAttendancePct: number;
  courses: { courseId: string; code: string; title: string; attendance: AttendanceTotal }[];
}

/** 1 while either date is invalid, because that field reports its own error. */
function countFormDays(fromDate: unknown, toDate: string): number {
  const areValid = typeof fromDate === 'string' && [fromDate, toDate].every(isCalendarDate);
  return areValid ? countLeaveDays({ fromDate, toDate }) : 1;
}

const leaveApplicationSchema = yup.object({
  type: yup.string().required('Choose a type.').oneOf(LEAVE_TYPES, 'Choose a type.'),
  fromDate: calendarDateSchema,
  toDate: calendarDateSchema
    .test(
      'date-order',
      "The last day can't be before the first day.",
      (toDate, { parent }) => countFormDays(parent.fromDate, toDate) >= 1,
    )
    .test(
      'max-day-count',
      `One request can cover at most ${MAX_LEAVE_DAY_COUNT} days.`,
      (toDate, { parent }) => countFormDays(parent.fromDate, toDate) <= MAX_LEAVE_DAY_COUNT,
    ),
  reason: createTextSchema('Say why you need leave.', 500),
  approverId: idSchema,
});

const moduleName = 'leave';
const applicantRoles = ['student', 'faculty'] as const;
const approverRoles = ['faculty', 'admin'] as const;
const requestSchema = yup.object({ leaveRequestId: idSchema });

export const leaveCommands = {
  listLeaveApprovers: defineCommand<LeaveApprover[]>()({
    schema: yup.object({}),
    roles: applicantRoles,
    moduleName,
    storesResult: false,
  }),
  applyForLeave: defineCommand<{ leaveRequestId: string }>()({
    schema: leaveApplicationSchema,
    roles: applicantRoles,
    moduleName,
  }),
  cancelLeave: defineCommand()({ schema: requestSchema, roles: applicantRoles, moduleName }),
  decideLeave: defineCommand()({
    schema: requestSchema.shape({
      decision: yup
        .string()
        .required()
        .oneOf(['approved', 'rejected'] as const),
      decisionNote: createOptionalTextSchema(500),
    }),
    roles: approverRoles,
    moduleName,
  }),
  /** For the approver of a pending request, who may not read the student's report. */
  getApplicantAttendance: defineCommand<ApplicantAttendance>()({
    schema: requestSchema,
    roles: approverRoles,
    moduleName,
    storesResult: false,
  }),
} satisfies CommandTable;
