export type EligibilityRoutes = {
  StudentEligibility: { studentId: string; termId?: string };
};
