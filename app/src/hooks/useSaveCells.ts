import type { Course } from '@sopan/domain/courses/types';
import type { CellValue } from '@sopan/domain/records/types';

import type { CourseStudent } from './useCourseData';
import { useSession } from './useSession';
import { useSyncQueue } from './useSyncQueue';

export interface CellChange {
  student: CourseStudent;
  cellId: string;
  cellLabel: string;
  value: CellValue;
}

/** The returned function queues the changes, and resolves to false when the storage is full. */
export function useSaveCells(course: Course): (changes: CellChange[]) => Promise<boolean> {
  const { institutionId, membershipId } = useSession();
  const queue = useSyncQueue();
  return (changes) =>
    queue.addEdits(
      changes.map(({ student: { enrolment, cells, pendingCellIds }, ...change }) => ({
        ...change,
        record: {
          institutionId,
          membershipId,
          courseId: course.id,
          studentId: enrolment.studentId,
          courseLabel: `${course.code} ${course.title}`,
          studentLabel: `${enrolment.name} · ${enrolment.rollNumber}`,
        },
        seenCell: pendingCellIds.has(change.cellId) ? undefined : cells[change.cellId],
      })),
    );
}
