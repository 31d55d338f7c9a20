import type { CalendarDate } from '@sopan/domain/dates';
import {
  type AcademicYear,
  type DayBook,
  dayBookCollection,
  type FeeDue,
  feeDueCollection,
  type FeeHead,
  feeHeadCollection,
  type FeePayment,
  feePaymentCollection,
  MAX_FEE_HEAD_COUNT,
  type PaymentClaim,
  paymentClaimCollection,
  type ProgrammeRevenue,
  programmeRevenueCollection,
  type YearRevenue,
  yearRevenueCollection,
} from '@sopan/domain/fees/types';

import {
  type CountDescriptor,
  describeCount,
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type Filter,
  type QueryDescriptor,
} from './reads/descriptors';

const PAGE_SIZE = 30;
/** Far above a degree's worth of one student's dues or receipts. */
const MAX_STUDENT_RECORD_COUNT = 500;
const MAX_STUDENT_CLAIM_COUNT = 20;
const MAX_YEAR_COUNT = 30;
const MAX_PROGRAMME_REVENUE_COUNT = 500;

const IS_PENDING: Filter<PaymentClaim> = ['status', '==', 'pending'];

/** Null matches every value. */
export interface OverdueFilter {
  academicYear: AcademicYear | null;
  programmeId: string | null;
}

export function describeFeeHeads(
  institutionId: string,
  limit = MAX_FEE_HEAD_COUNT,
): QueryDescriptor<FeeHead> {
  return describeQuery(feeHeadCollection.getPath(institutionId), {
    orderBy: [['name', 'asc']],
    limit,
  });
}

/** Unordered. */
export function describeStudentDues(
  institutionId: string,
  studentId: string,
): QueryDescriptor<FeeDue> {
  return describeQuery(feeDueCollection.getPath(institutionId), {
    where: [['studentId', '==', studentId]],
    limit: MAX_STUDENT_RECORD_COUNT,
  });
}

/** The earliest outstanding dues. */
export function describeNextDues(
  institutionId: string,
  studentId: string,
  limit: number,
): QueryDescriptor<FeeDue> {
  return describeQuery(feeDueCollection.getPath(institutionId), {
    where: [
      ['isOutstanding', '==', true],
      ['studentId', '==', studentId],
    ],
    orderBy: [['dueDate', 'asc']],
    limit,
  });
}

/** The longest overdue first. */
export function describeOverdueDues(
  institutionId: string,
  today: CalendarDate,
  { academicYear, programmeId }: OverdueFilter,
): QueryDescriptor<FeeDue> {
  const where: Filter<FeeDue>[] = [
    ['isOutstanding', '==', true],
    ['dueDate', '<', today],
  ];
  if (academicYear !== null) where.push(['academicYear', '==', academicYear]);
  if (programmeId !== null) where.push(['programmeId', '==', programmeId]);
  return describeQuery(feeDueCollection.getPath(institutionId), {
    where,
    orderBy: [
      ['dueDate', 'asc'],
      ['rollNumber', 'asc'],
    ],
    limit: PAGE_SIZE,
  });
}

export function describePayment(
  institutionId: string,
  paymentId: string,
): DocumentDescriptor<FeePayment> {
  return describeDocument(feePaymentCollection.getDocumentPath(institutionId, paymentId));
}

function describePayments(
  institutionId: string,
  filter: Filter<FeePayment>,
  limit: number,
): QueryDescriptor<FeePayment> {
  return describeQuery(feePaymentCollection.getPath(institutionId), {
    where: [filter],
    orderBy: [['receiptNumber', 'desc']],
    limit,
  });
}

export function describeStudentPayments(
  institutionId: string,
  studentId: string,
): QueryDescriptor<FeePayment> {
  return describePayments(institutionId, ['studentId', '==', studentId], MAX_STUDENT_RECORD_COUNT);
}

export function describeDayPayments(
  institutionId: string,
  date: CalendarDate,
): QueryDescriptor<FeePayment> {
  return describePayments(institutionId, ['paidOn', '==', date], PAGE_SIZE);
}

export function describePaymentsByReference(
  institutionId: string,
  referenceKey: string,
): QueryDescriptor<FeePayment> {
  return describeQuery(feePaymentCollection.getPath(institutionId), {
    where: [['referenceKey', '==', referenceKey]],
    limit: 1,
  });
}

/** The newest first. */
export function describeStudentClaims(
  institutionId: string,
  studentId: string,
): QueryDescriptor<PaymentClaim> {
  return describeQuery(paymentClaimCollection.getPath(institutionId), {
    where: [['studentId', '==', studentId]],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_STUDENT_CLAIM_COUNT,
  });
}

/** The oldest first. */
export function describePendingClaims(institutionId: string): QueryDescriptor<PaymentClaim> {
  return describeQuery(paymentClaimCollection.getPath(institutionId), {
    where: [IS_PENDING],
    orderBy: [['createdAt', 'asc']],
    limit: PAGE_SIZE,
  });
}

export function describePendingClaimCount(institutionId: string): CountDescriptor {
  return describeCount(paymentClaimCollection.getPath(institutionId), [IS_PENDING]);
}

/** The latest first. */
export function describeYearRevenues(
  institutionId: string,
  limit = MAX_YEAR_COUNT,
): QueryDescriptor<YearRevenue> {
  return describeQuery(yearRevenueCollection.getPath(institutionId), {
    orderBy: [['academicYear', 'desc']],
    limit,
  });
}

export function describeProgrammeRevenues(
  institutionId: string,
  academicYear: AcademicYear,
): QueryDescriptor<ProgrammeRevenue> {
  return describeQuery(programmeRevenueCollection.getPath(institutionId), {
    where: [['academicYear', '==', academicYear]],
    limit: MAX_PROGRAMME_REVENUE_COUNT,
  });
}

export function describeDayBook(
  institutionId: string,
  date: CalendarDate,
): DocumentDescriptor<DayBook> {
  return describeDocument(dayBookCollection.getDocumentPath(institutionId, date));
}
