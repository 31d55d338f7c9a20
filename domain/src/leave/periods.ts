import { sumBy } from 'es-toolkit';

import { type CalendarDate, countDaysBetween, formatDate } from '../dates';
import type { LeavePeriod, LeaveRequest } from './types';

export const MAX_LEAVE_DAY_COUNT = 180;

/** Calendar days, holidays included. */
export function countLeaveDays({ fromDate, toDate }: LeavePeriod): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

export function doPeriodsOverlap(left: LeavePeriod, right: LeavePeriod): boolean {
  return left.fromDate <= right.toDate && right.fromDate <= left.toDate;
}

/** The pending or approved request that blocks an application for `period`. */
export function findOverlappingRequest<Request extends LeavePeriod & Pick<LeaveRequest, 'status'>>(
  requests: Request[],
  period: LeavePeriod,
): Request | undefined {
  return requests.find(
    (request) =>
      (request.status === 'pending' || request.status === 'approved') &&
      doPeriodsOverlap(request, period),
  );
}

/** Approved leave that has begun stays on record. */
export function canCancelLeave({ status, fromDate }: LeaveRequest, today: CalendarDate): boolean {
  return status === 'pending' || (status === 'approved' && fromDate >= today);
}

/** The approved days of `requests` that fall inside `period`. */
export function countApprovedDays(requests: LeaveRequest[], period: LeavePeriod): number {
  return sumBy(
    requests.filter(
      (request) => request.status === 'approved' && doPeriodsOverlap(request, period),
    ),
    ({ fromDate, toDate }) =>
      countLeaveDays({
        fromDate: fromDate > period.fromDate ? fromDate : period.fromDate,
        toDate: toDate < period.toDate ? toDate : period.toDate,
      }),
  );
}

/** The approved medical and duty leave in `period`, which is shown beside an attendance shortfall. */
export function getExcusedLeave(requests: LeaveRequest[], period: LeavePeriod): LeaveRequest[] {
  return requests.filter(
    (request) =>
      request.status === 'approved' &&
      (request.type === 'medical' || request.type === 'duty') &&
      doPeriodsOverlap(request, period),
  );
}

/** "8 Feb 2027", "8–12 Feb 2027", "28 Feb – 2 Mar 2027". */
export function formatLeavePeriod({ fromDate, toDate }: LeavePeriod): string {
  const endText = formatDate(toDate);
  if (fromDate === toDate) return endText;
  if (fromDate.slice(0, 7) === toDate.slice(0, 7)) return `${formatDate(fromDate, 'd')}–${endText}`;
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatDate(fromDate, isSameYear ? 'd MMM' : 'd MMM yyyy')} – ${endText}`;
}
