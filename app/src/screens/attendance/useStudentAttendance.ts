import type { Course } from '@sopan/domain/courses/types';
import { listStudentSessions, type StudentSession } from '@sopan/domain/records/sessions';
import type { AttendanceTotal } from '@sopan/domain/reports/types';
import { countClassesToRestore, getAttendanceTotal } from '@sopan/domain/scoring/attendance';
import { formatCount } from '@sopan/domain/text';

import { combineResults, mapResult, type ReadResult } from '../../hooks/readResult';
import { useCourse, useCourseStudents } from '../../hooks/useCourseData';
import { useOptionalDocument } from '../../hooks/useRead';
import { useTermSettings } from '../../hooks/useReports';
import { useSession } from '../../hooks/useSession';
import { describeStudentRecord } from '../../services/studentRecords';

export interface StudentAttendance {
  course: Course;
  sessions: StudentSession[];
  total: AttendanceTotal;
  minimumPct: number;
}

export function describeStanding({ total, minimumPct }: StudentAttendance): string {
  const classCount = countClassesToRestore(total, minimumPct);
  if (classCount === 0) return `Meets the ${minimumPct}% minimum.`;
  if (classCount === null) return `Below the ${minimumPct}% minimum.`;
  return `Below the ${minimumPct}% minimum. Attending ${formatCount(classCount, 'class', 'classes')} in a row restores it.`;
}

/** Faculty read the whole course, which is on their phone offline and includes their queued edits. */
export function useStudentAttendance(
  studentId: string,
  courseId: string,
): ReadResult<StudentAttendance> {
  const { institutionId, role } = useSession();
  const isFaculty = role === 'faculty';
  const course = useCourse(courseId);
  const minimumPct = useTermSettings(course.data?.termId).minAttendancePct;
  const students = useCourseStudents(isFaculty ? courseId : null);
  const record = useOptionalDocument(
    isFaculty ? null : describeStudentRecord(institutionId, courseId, studentId),
  );
  const cells = isFaculty
    ? mapResult(
        students,
        (rows) => rows.find(({ enrolment }) => enrolment.studentId === studentId)?.cells ?? {},
      )
    : mapResult(record, (data) => data?.cells ?? {});
  return mapResult(combineResults({ course, cells }), (data) => ({
    course: data.course,
    sessions: listStudentSessions(data.cells),
    total: getAttendanceTotal(data.cells),
    minimumPct,
  }));
}
