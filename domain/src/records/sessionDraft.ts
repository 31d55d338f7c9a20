import { range } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import { MAX_PERIODS_PER_DAY } from './limits';
import { type AttendanceSession, getGroupId, type StudentGroup } from './sessions';

/** A session that is being taken. A long class, such as a lab, is one session per period. */
export interface SessionDraft extends AttendanceSession {
  periodCount: number;
}

/** True when some student could be in both groups. */
function doGroupsOverlap(left: StudentGroup, right: StudentGroup): boolean {
  const hasWholeSection = left.labBatch === null || right.labBatch === null;
  return (
    getGroupId(left) === getGroupId(right) || (left.section === right.section && hasWholeSection)
  );
}

function listSessionsOfDay<Session extends AttendanceSession>(
  sessions: Session[],
  date: CalendarDate,
  group: StudentGroup,
): Session[] {
  return sessions.filter(
    (session) => session.date === date && doGroupsOverlap(session.group, group),
  );
}

/** The period after the last one that these students had on `date`. */
export function getNextPeriod(
  sessions: AttendanceSession[],
  date: CalendarDate,
  group: StudentGroup,
): number {
  const periods = listSessionsOfDay(sessions, date, group).map(({ period }) => period);
  return Math.min(Math.max(0, ...periods) + 1, MAX_PERIODS_PER_DAY);
}

export function listDraftSessions({
  date,
  group,
  period,
  periodCount,
}: SessionDraft): AttendanceSession[] {
  return range(period, Math.min(period + periodCount, MAX_PERIODS_PER_DAY + 1)).map(
    (draftPeriod) => ({
      date,
      group,
      period: draftPeriod,
    }),
  );
}

/** A session that would count the draft's students twice in one period. */
export function findOverlappingSession<Session extends AttendanceSession>(
  sessions: Session[],
  draft: SessionDraft,
): Session | undefined {
  return listSessionsOfDay(sessions, draft.date, draft.group).find(
    ({ period }) => draft.period <= period && period < draft.period + draft.periodCount,
  );
}
