export type FeesRoutes = {
  FeeHeads: undefined;
  StudentFees: { studentId: string };
  Receipt: { paymentId: string };
  PaymentClaims: undefined;
};
