/** Which of a student's figures an action follows. The default is the projection. */
export type StudentMetric =
  { kind: 'projection' | 'attendance' | 'fundamentals' } | { kind: 'co'; coId: string };

/** What an improvement action is about. */
export type ActionSubject =
  | { kind: 'none' }
  | {
      kind: 'student';
      studentId: string;
      termId: string;
      courseId: string | null;
      metric?: StudentMetric;
    }
  | { kind: 'faculty'; facultyId: string; termId: string }
  | { kind: 'co'; courseId: string; coId: string }
  | { kind: 'po'; programmeId: string; termId: string; poId: string };
