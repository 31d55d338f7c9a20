import type { DashboardScope } from '@sopan/domain/reports/scopes';

export type DashboardViewName = 'soFar' | 'forecast' | 'whatToDo';

export type DashboardsRoutes = {
  Dashboard: { scope: DashboardScope; termId?: string; view?: DashboardViewName };
  CoDetail: { courseId: string; coId: string };
  PoDetail: { programmeId: string; termId: string; poId: string };
  QuestionDetail: { courseId: string; itemId: string };
  FacultyPerformance: { termId: string };
  StudentProfile: { studentId: string; termId?: string };
  StudentCourse: { studentId: string; courseId: string };
  Search: undefined;
};
