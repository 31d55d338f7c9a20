export type CourseTab = 'outcomes' | 'assessments' | 'attendance' | 'students';

export type PlanningRoutes = {
  CourseDetail: { courseId: string; tab?: CourseTab };
  CoursePlan: { courseId: string };
  /** Copies the course's plan to another course, or another course's plan into an empty one. */
  CopyPlan: { courseId: string };
  AssessmentDetail: { courseId: string; assessmentId: string };
  AddItems: { courseId: string; assessmentId: string };
  MarksImport: { courseId: string; assessmentId: string };
  MarksExport: { courseId: string; assessmentId: string; isTemplate?: boolean };
  InternalMarks: { courseId: string };
};
