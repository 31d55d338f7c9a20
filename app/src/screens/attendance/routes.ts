import type { StudentGroup } from '@sopan/domain/records/sessions';

export type AttendanceRoutes = {
  StudentAttendance: { studentId: string; courseId: string; studentName?: string };
  /** Without `cellId`, a new session, which starts on `group`. */
  AttendanceSession: { courseId: string; cellId?: string; group?: StudentGroup };
};
