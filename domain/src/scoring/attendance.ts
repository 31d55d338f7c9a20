import { sumBy } from 'es-toolkit';

import { getPercentage, isAtLeast, roundTo } from '../numbers';
import { type CellsById, SESSION_CELL_PREFIX } from '../records/types';
import type { AttendanceTotal } from '../reports/types';

/** Counts only the sessions in which the student is marked. */
export function getAttendanceTotal(cells: CellsById): AttendanceTotal {
  const values = Object.entries(cells).flatMap(([cellId, { value }]) =>
    cellId.startsWith(SESSION_CELL_PREFIX) && value !== null ? [value] : [],
  );
  return {
    presentCount: values.filter((value) => value === 'present').length,
    sessionCount: values.length,
  };
}

export function addAttendanceTotals(totals: AttendanceTotal[]): AttendanceTotal {
  return {
    presentCount: sumBy(totals, ({ presentCount }) => presentCount),
    sessionCount: sumBy(totals, ({ sessionCount }) => sessionCount),
  };
}

/** Returns null when there is no session. */
export function getAttendancePct({ presentCount, sessionCount }: AttendanceTotal): number | null {
  return getPercentage(presentCount, sessionCount);
}

/** With no sessions a student is not short. */
export function isAttendanceShort(total: AttendanceTotal, minimumPct: number): boolean {
  return !isAtLeast(getAttendancePct(total) ?? 100, minimumPct);
}

/** The classes in a row that reach `minimumPct`; null when a 100% minimum is already missed. */
export function countClassesToRestore(total: AttendanceTotal, minimumPct: number): number | null {
  if (!isAttendanceShort(total, minimumPct)) return 0;
  if (minimumPct >= 100) return null;
  const shortfall = minimumPct * total.sessionCount - 100 * total.presentCount;
  return Math.ceil(roundTo(shortfall / (100 - minimumPct), 6));
}
