/**
 * An allow-list, so that a new collection stays private until it is added here. Feedback responses
 * and comments, leave reasons, access grants, jobs and stored command results must never be.
 */
export const EXPORTED_COLLECTION_IDS = [
  'terms',
  'programmes',
  'memberships',
  'courses',
  'coursePlans',
  'courseRosters',
  'studentRecords',
  'courseReports',
  'studentReports',
  'programmeReports',
  'institutionReports',
  'recommendations',
  'actions',
  'comments',
  'feeHeads',
  'feeDues',
  'feePayments',
  'paymentClaims',
  'eligibilityRules',
  'eligibilityStatuses',
  'leaveRequests',
  'feedbackForms',
  'feedbackReports',
  'skillRatings',
  'notices',
  'noticeReceipts',
  'auditEntries',
];
