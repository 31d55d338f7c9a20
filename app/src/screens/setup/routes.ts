export type SetupRoutes = {
  InstitutionSettings: undefined;
  CalculationSettings: undefined;
  Modules: undefined;
  CardOrder: undefined;
  Recalculate: undefined;
  Terms: undefined;
  TermDetail: { termId: string };
  Rollover: { targetTermId: string };
  Programmes: undefined;
  ProgrammeDetail: { programmeId: string };
  CourseList: { termId?: string; showsWithoutFaculty?: boolean } | undefined;
  CourseForm: { termId: string; courseId?: string; programmeId?: string };
  CourseAdministration: { courseId: string };
  CourseImport: { termId: string };
};
