export type SetupRoutes = {
  InstitutionSettings: undefined;
  Terms: undefined;
  Programmes: undefined;
  ProgrammeDetail: { programmeId: string };
  CourseAdministration: { courseId: string };
};
