/** What an improvement action is about. */
export type ActionSubject =
  | { kind: 'none' }
  | { kind: 'student'; studentId: string; termId: string; courseId: string | null }
  | { kind: 'faculty'; facultyId: string; termId: string }
  | { kind: 'co'; courseId: string; coId: string }
  | { kind: 'po'; programmeId: string; termId: string; poId: string };
