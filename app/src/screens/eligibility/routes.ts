export type EligibilityRoutes = {
  EligibilityList: undefined;
  EligibilityRules: undefined;
  StudentEligibility: { studentId: string; termId?: string };
};
