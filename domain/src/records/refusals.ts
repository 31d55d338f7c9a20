import type { CoursePlan, CourseRoster } from '../courses/types';
import { roundTo } from '../numbers';
import type { RefusalReason } from './queueTypes';
import { isSessionCellId } from './sessions';
import type { CellValue } from './types';

/** The facts that `records.rules` checks, read to explain a denial. */
export type CourseAccess =
  | { isFaculty: false }
  | {
      isFaculty: true;
      isCourseOpen: boolean;
      isAttendanceEnabled: boolean;
      plan: CoursePlan;
      roster: CourseRoster;
    };

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  accessRemoved: 'You no longer have access to this course. Ask your admin.',
  termClosed: 'The term is closed. An admin can reopen this course.',
  studentWithdrawn: 'The student has been withdrawn from the course.',
  attendanceDisabled: 'Your college has switched attendance off.',
  itemDeleted: 'The question has been deleted.',
  assessmentLocked: 'The assessment is locked. An admin can reopen it.',
  outOfRange: 'The marks are more than the question now carries.',
};

function isValidMark(value: CellValue, maxMarks: number): boolean {
  if (typeof value !== 'number') return value !== 'present';
  return value >= 0 && value <= maxMarks && roundTo(value, 2) === value;
}

/** Returns null when the rules allow the edit. */
export function findRefusalReason(
  access: CourseAccess,
  studentId: string,
  { cellId, value }: { cellId: string; value: CellValue },
): RefusalReason | null {
  if (!access.isFaculty) return 'accessRemoved';
  if (!access.isCourseOpen) return 'termClosed';
  if (access.roster.enrolmentByStudentId[studentId]?.status !== 'enrolled') {
    return 'studentWithdrawn';
  }
  if (isSessionCellId(cellId)) return access.isAttendanceEnabled ? null : 'attendanceDisabled';
  const maxMarks = access.plan.maxMarksByOpenItemId[cellId];
  if (maxMarks !== undefined) return isValidMark(value, maxMarks) ? null : 'outOfRange';
  const hasItem = access.plan.assessments.some(({ items }) =>
    items.some(({ id }) => id === cellId),
  );
  return hasItem ? 'assessmentLocked' : 'itemDeleted';
}
