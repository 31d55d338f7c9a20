import type { AcademicYear } from '@sopan/domain/fees/types';

export type FeesRoutes = {
  FeeOffice: undefined;
  FeeHeads: undefined;
  BatchDues: undefined;
  DuesImport: undefined;
  Revenue: undefined;
  DayBook: undefined;
  OverdueDues: { academicYear?: AcademicYear; programmeId?: string } | undefined;
  StudentFees: { studentId: string };
  Receipt: { paymentId: string };
  PaymentClaims: undefined;
};
