export type AccreditationRoutes = {
  Accreditation: undefined;
  CourseFile: { courseId: string };
};
