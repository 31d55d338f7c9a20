export type DashboardScope =
  | { kind: 'institution' }
  | { kind: 'programme'; programmeId: string }
  | { kind: 'course'; courseId: string }
  | { kind: 'student'; studentId: string };
