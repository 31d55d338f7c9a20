export type PlanningRoutes = {
  CourseDetail: { courseId: string; tab?: 'outcomes' | 'assessments' | 'attendance' | 'students' };
  AssessmentDetail: { courseId: string; assessmentId: string };
  MarksImport: { courseId: string; assessmentId: string };
};
