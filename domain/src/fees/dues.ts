import { sortBy, sumBy } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import { PAISE_PER_RUPEE } from './money';
import type { DueStatus, FeeDue, FeeHead, Waiver } from './types';

export const DUE_STATUS_LABELS: Record<DueStatus, string> = {
  open: 'Open',
  part_paid: 'Part paid',
  paid: 'Paid',
  waived: 'Waived',
};

export interface Instalment {
  title: string;
  amountPaise: number;
  dueDate: CalendarDate;
}

export function getWaivedPaise(due: FeeDue): number {
  return sumBy(due.waivers, ({ amountPaise }) => amountPaise);
}

export function getRemainingPaise(due: FeeDue): number {
  return due.amountPaise - due.paidPaise - getWaivedPaise(due);
}

/** A due is overdue from the day after its due date. */
export function isOverdue(due: FeeDue, today: CalendarDate): boolean {
  return due.isOutstanding && due.dueDate < today;
}

export function getOverduePaise(dues: FeeDue[], today: CalendarDate): number {
  return sumBy(dues, (due) => (isOverdue(due, today) ? getRemainingPaise(due) : 0));
}

/** The order in which a payment settles dues. */
export function sortByDueDate(dues: FeeDue[]): FeeDue[] {
  return sortBy(dues, ['dueDate', 'title', 'id']);
}

function deriveStatus(due: FeeDue): FeeDue {
  const remainingPaise = getRemainingPaise(due);
  if (remainingPaise < 0 || due.paidPaise < 0) {
    throw new RangeError(
      `dueId=${due.id} would have paidPaise=${due.paidPaise}, remainingPaise=${remainingPaise}`,
    );
  }
  const isOutstanding = remainingPaise > 0;
  if (due.paidPaise > 0) {
    return { ...due, isOutstanding, status: isOutstanding ? 'part_paid' : 'paid' };
  }
  return { ...due, isOutstanding, status: isOutstanding ? 'open' : 'waived' };
}

type DerivedDueField =
  'paidPaise' | 'waivers' | 'status' | 'isOutstanding' | 'hasReceipt' | 'isOverdueAnnounced';

export function buildDue(fields: Omit<FeeDue, DerivedDueField>): FeeDue {
  return {
    ...fields,
    paidPaise: 0,
    waivers: [],
    status: 'open',
    isOutstanding: true,
    hasReceipt: false,
    isOverdueAnnounced: false,
  };
}

/** A negative `amountPaise` reverses a payment. */
export function addPaidAmount(due: FeeDue, amountPaise: number): FeeDue {
  return deriveStatus({ ...due, paidPaise: due.paidPaise + amountPaise, hasReceipt: true });
}

export function addWaiver(due: FeeDue, waiver: Waiver): FeeDue {
  return deriveStatus({ ...due, waivers: [...due.waivers, waiver] });
}

export function getInstalmentTitle(feeHeadName: string, index: number, count: number): string {
  return count === 1 ? feeHeadName : `${feeHeadName}, instalment ${index + 1} of ${count}`;
}

/** Equal parts in whole rupees; the first instalment takes the remainder. */
export function splitIntoInstalments(
  { name, amountPaise }: Pick<FeeHead, 'name' | 'amountPaise'>,
  dueDates: CalendarDate[],
): Instalment[] {
  const count = dueDates.length;
  const partPaise = Math.floor(amountPaise / count / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
  return dueDates.map((dueDate, index) => ({
    title: getInstalmentTitle(name, index, count),
    amountPaise: index === 0 ? amountPaise - partPaise * (count - 1) : partPaise,
    dueDate,
  }));
}
