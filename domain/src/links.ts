/** Deep-link paths by route name, shared by the navigator and the notifications. */
export const LINK_PATTERNS = {
  StudentProfile: 'students/:studentId',
  StudentCourse: 'students/:studentId/courses/:courseId',
  StudentFees: 'students/:studentId/fees',
  StudentEligibility: 'students/:studentId/eligibility',
  CourseDetail: 'courses/:courseId',
  ActionDetail: 'actions/:actionId',
  LeaveDetail: 'leave/:leaveRequestId',
  NoticeDetail: 'notices/:noticeId',
  Receipt: 'receipts/:paymentId',
  PaymentClaims: 'payment-claims',
} as const;

export type LinkRouteName = keyof typeof LINK_PATTERNS;

export function buildLinkPath(
  routeName: LinkRouteName,
  params: Record<string, string> = {},
): string {
  return LINK_PATTERNS[routeName].replace(/:(\w+)/g, (_, paramName: string) => {
    const value = params[paramName];
    if (value === undefined) throw new Error(`routeName=${routeName} requires params.${paramName}`);
    return value;
  });
}
