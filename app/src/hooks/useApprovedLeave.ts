import type { CalendarDate } from '@sopan/domain/dates';
import type { Term } from '@sopan/domain/institution/types';
import { countApprovedDays, doPeriodsOverlap, getExcusedLeave } from '@sopan/domain/leave/periods';
import type { LeaveRequest } from '@sopan/domain/leave/types';
import { useMemo } from 'react';

import { describeApplicantLeave, describeCourseLeave } from '../services/leave';
import { useQuery } from './useRead';
import { useSession } from './useSession';

const MAX_STUDENT_LEAVE_COUNT = 200;

/** The ids of the course's students on approved leave that day; empty until it has loaded. */
export function useApprovedLeave(courseId: string, date: CalendarDate): Set<string> {
  const { institutionId, isModuleEnabled } = useSession();
  const { data } = useQuery(
    isModuleEnabled('leave') ? describeCourseLeave(institutionId, courseId) : null,
  );
  return useMemo(() => {
    const day = { fromDate: date, toDate: date };
    const leave = data?.filter((period) => doPeriodsOverlap(period, day));
    return new Set(leave?.map(({ studentId }) => studentId));
  }, [data, date]);
}

/** A student's approved medical and duty leave in a term, for admins, the student and parents. */
export function useExcusedLeave(
  studentId: string,
  term: Pick<Term, 'startDate' | 'endDate'>,
): { requests: LeaveRequest[]; dayCount: number } {
  const { institutionId, isModuleEnabled } = useSession();
  const { data = [] } = useQuery(
    isModuleEnabled('leave')
      ? describeApplicantLeave(institutionId, studentId, MAX_STUDENT_LEAVE_COUNT)
      : null,
  );
  const period = { fromDate: term.startDate, toDate: term.endDate };
  const requests = getExcusedLeave(data, period);
  return { requests, dayCount: countApprovedDays(requests, period) };
}
