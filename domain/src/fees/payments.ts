import { sumBy } from 'es-toolkit';

import { getRemainingPaise, sortByDueDate } from './dues';
import { formatRupees } from './money';
import type { Allocation, FeeDue, FeePayment } from './types';

const RECEIPT_DIGIT_COUNT = 6;

const REFERENCE_LABELS = /^(UPI|UTR|NEFT|RTGS|IMPS|CHEQUE|CHQ|DD|TXN|REF|NO|ID)+(?=.)/;

export function formatReceiptNumber(receiptNumber: number): string {
  return String(receiptNumber).padStart(RECEIPT_DIGIT_COUNT, '0');
}

/** Equal for "UPI 4012 3390" and "40123390". Null when there is no reference. */
export function getReferenceKey(reference: string): string | null {
  const compactText = reference.toUpperCase().replace(/[\s!-/:-@[-`{-~]/g, '');
  return compactText.replace(REFERENCE_LABELS, '') || null;
}

/** The message for an amount above what remains on `dues`; null when the amount fits. */
export function findExcessMessage(dues: FeeDue[], amountPaise: number): string | null {
  const remainingPaise = sumBy(dues, getRemainingPaise);
  if (amountPaise <= remainingPaise) return null;
  const noun = dues.length === 1 ? 'this due' : 'these dues';
  return remainingPaise === 0
    ? `Nothing is left to pay on ${noun}.`
    : `Only ${formatRupees(remainingPaise)} is left on ${noun}.`;
}

/** Settles the earliest due first. A due that receives nothing has no allocation. */
export function allocatePayment(dues: FeeDue[], amountPaise: number): Allocation[] {
  const allocations: Allocation[] = [];
  let unallocatedPaise = amountPaise;
  for (const due of sortByDueDate(dues)) {
    const allocatedPaise = Math.min(unallocatedPaise, getRemainingPaise(due));
    if (allocatedPaise <= 0) continue;
    unallocatedPaise -= allocatedPaise;
    allocations.push({
      dueId: due.id,
      title: due.title,
      academicYear: due.academicYear,
      amountPaise: allocatedPaise,
      balancePaise: getRemainingPaise(due) - allocatedPaise,
    });
  }
  return allocations;
}

export function describeUsedReference(payment: FeePayment): string {
  const { receiptNumber, studentName, amountPaise } = payment;
  return `This reference is already on receipt ${formatReceiptNumber(receiptNumber)} (${studentName}, ${formatRupees(amountPaise)}).`;
}
