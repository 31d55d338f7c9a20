import type { DashboardScope } from '@sopan/domain/reports/scopes';

export type DashboardsRoutes = {
  Dashboard: { scope: DashboardScope; termId?: string; view?: 'soFar' | 'forecast' | 'whatToDo' };
  StudentProfile: { studentId: string; termId?: string };
  StudentCourse: { studentId: string; courseId: string };
  Search: undefined;
};
