import type { CalendarDate } from '../dates';
import { defineInstitutionCollection, type DocumentPath } from '../paths';
import type { PersonReference } from '../people/types';

export const MAX_FEE_HEAD_COUNT = 50;
export const MAX_INSTALMENT_COUNT = 12;
export const MAX_DUES_PER_PAYMENT = 30;
export const MAX_PENDING_CLAIMS_PER_STUDENT = 5;
/** Ten crore rupees. */
export const MAX_AMOUNT_PAISE = 10_000_000_000;

/** The calendar year in which the academic year starts: 2026 is "2026–27". */
export type AcademicYear = number;

export interface FeeHead {
  id: string;
  name: string;
  /** The amount that a new due starts with. */
  amountPaise: number;
}

/** The student's details, copied so that a list needs no second read. */
export interface FeeStudent {
  studentId: string;
  studentName: string;
  rollNumber: string;
}

/** A reason with its author and time: a waiver, a reversal or a declined claim. */
export interface Justification {
  reason: string;
  author: PersonReference;
  createdAt: number;
}

export interface Waiver extends Justification {
  amountPaise: number;
}

export type DueStatus = 'open' | 'part_paid' | 'paid' | 'waived';

export interface FeeDue extends FeeStudent {
  id: string;
  /** The programme at billing. The revenue stays there when the student moves. */
  programmeId: string | null;
  feeHeadId: string;
  /** "Tuition", or "Tuition, instalment 1 of 2". */
  title: string;
  academicYear: AcademicYear;
  dueDate: CalendarDate;
  amountPaise: number;
  paidPaise: number;
  waivers: Waiver[];
  status: DueStatus;
  /** True while something remains to be paid; for queries. */
  isOutstanding: boolean;
  /** Stays true after a reversal, because the cancelled receipt still names the due. */
  hasReceipt: boolean;
  /** Set by the daily task, which therefore handles each overdue due once. */
  isOverdueAnnounced: boolean;
  /** The job that created the due; null for a due added to one student. */
  jobId: string | null;
}

export const PAYMENT_METHODS = ['cash', 'bank', 'cheque', 'online'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  bank: 'Bank transfer',
  cheque: 'Cheque',
  online: 'Online',
};

export interface PaymentDetails {
  amountPaise: number;
  method: PaymentMethod;
  /** May be empty for cash. */
  reference: string;
  paidOn: CalendarDate;
}

export interface Allocation {
  dueId: string;
  title: string;
  academicYear: AcademicYear;
  amountPaise: number;
  /** What remained on the due after this payment. */
  balancePaise: number;
}

export interface FeePayment extends FeeStudent, PaymentDetails {
  id: string;
  receiptNumber: number;
  /** From `getReferenceKey`; null without a reference and after a reversal. */
  referenceKey: string | null;
  allocations: Allocation[];
  recordedBy: PersonReference;
  createdAt: number;
  /** Set when the receipt is cancelled. */
  reversal: Justification | null;
}

/** A parent's report of a payment. It changes no due until an admin confirms it. */
export interface PaymentClaim extends FeeStudent, PaymentDetails {
  id: string;
  dueIds: string[];
  dueTitles: string[];
  status: 'pending' | 'confirmed' | 'declined';
  submittedBy: PersonReference;
  createdAt: number;
  decline: Justification | null;
}

/** What is outstanding is `billedPaise - collectedPaise - waivedPaise`. */
export interface RevenueTotals {
  billedPaise: number;
  collectedPaise: number;
  waivedPaise: number;
}

export interface Balance {
  /** Gives the overdue amount for any date, with no write when a due date passes. */
  outstandingPaiseByDueDate: Record<CalendarDate, number>;
}

export type FeeHeadRevenue = RevenueTotals & Balance;

/** One programme's running totals for an academic year. */
export interface ProgrammeRevenue {
  academicYear: AcademicYear;
  programmeId: string | null;
  revenueByFeeHeadId: Record<string, FeeHeadRevenue>;
}

/** The institution's running totals; keyed by academic year. */
export interface YearRevenue extends RevenueTotals {
  academicYear: AcademicYear;
  /** Keyed by the `YYYY-MM` of the payment date; missing before the first payment. */
  collectedPaiseByMonth?: Record<string, number>;
}

export interface ReceiptTotal {
  amountPaise: number;
  receiptCount: number;
}

/** One day's running totals, without cancelled receipts; keyed by date. */
export interface DayBook {
  totalByMethod: Partial<Record<PaymentMethod, ReceiptTotal>>;
}

export const feeHeadCollection = defineInstitutionCollection<FeeHead>('feeHeads');
export const feeDueCollection = defineInstitutionCollection<FeeDue>('feeDues');
export const feePaymentCollection = defineInstitutionCollection<FeePayment>('feePayments');
export const paymentClaimCollection = defineInstitutionCollection<PaymentClaim>('paymentClaims');
export const programmeRevenueCollection =
  defineInstitutionCollection<ProgrammeRevenue>('programmeRevenues');
export const yearRevenueCollection = defineInstitutionCollection<YearRevenue>('yearRevenues');
/** Keyed by student id, so that eligibility needs one read per student. Only the server reads it. */
export const studentBalanceCollection = defineInstitutionCollection<Balance>('studentBalances');
export const dayBookCollection = defineInstitutionCollection<DayBook>('dayBooks');

export function getReceiptCounterPath(institutionId: string): DocumentPath<{ lastNumber: number }> {
  return `institutions/${institutionId}/counters/receipts`;
}
