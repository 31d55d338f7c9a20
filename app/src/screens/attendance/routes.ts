export type AttendanceRoutes = {
  StudentAttendance: { studentId: string; courseId: string };
};
