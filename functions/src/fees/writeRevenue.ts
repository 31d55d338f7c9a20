import { getRemainingPaise, getWaivedPaise } from '@sopan/domain/fees/dues';
import {
  dayBookCollection,
  type FeeDue,
  type FeePayment,
  programmeRevenueCollection,
  studentBalanceCollection,
  yearRevenueCollection,
} from '@sopan/domain/fees/types';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { getReference, type Writer } from '../database';

/** A due's old version leaves the totals (-1) and its new version enters them (1). */
export interface DueEntry {
  due: FeeDue;
  sign: 1 | -1;
}

function incrementBy(entries: DueEntry[], getPaise: (due: FeeDue) => number): FieldValue {
  return FieldValue.increment(sumBy(entries, ({ due, sign }) => sign * getPaise(due)));
}

function incrementTotals(entries: DueEntry[]): Record<string, FieldValue> {
  return {
    billedPaise: incrementBy(entries, ({ amountPaise }) => amountPaise),
    collectedPaise: incrementBy(entries, ({ paidPaise }) => paidPaise),
    waivedPaise: incrementBy(entries, getWaivedPaise),
  };
}

function incrementBalance(entries: DueEntry[]): object {
  const entriesByDueDate = groupBy(entries, ({ due }) => due.dueDate);
  return {
    outstandingPaiseByDueDate: mapValues(entriesByDueDate, (dateEntries) =>
      incrementBy(dateEntries, getRemainingPaise),
    ),
  };
}

function incrementFeeHeadRevenue(entries: DueEntry[]): object {
  return { ...incrementTotals(entries), ...incrementBalance(entries) };
}

export function writeStudentBalances(
  writer: Writer,
  institutionId: string,
  entries: DueEntry[],
): void {
  const entriesByStudentId = groupBy(entries, ({ due }) => due.studentId);
  for (const [studentId, studentEntries] of Object.entries(entriesByStudentId)) {
    const path = studentBalanceCollection.getDocumentPath(institutionId, studentId);
    writer.set(getReference(path), incrementBalance(studentEntries), { merge: true });
  }
}

/** Increments need no read, so the cost does not depend on the college's size. */
export function writeDueRevenue(writer: Writer, institutionId: string, entries: DueEntry[]): void {
  for (const [year, yearEntries] of Object.entries(
    groupBy(entries, ({ due }) => due.academicYear),
  )) {
    const academicYear = Number(year);
    writer.set(
      getReference(yearRevenueCollection.getDocumentPath(institutionId, year)),
      { academicYear, ...incrementTotals(yearEntries) },
      { merge: true },
    );
    const entriesByProgrammeId = groupBy(yearEntries, ({ due }) => due.programmeId ?? '');
    for (const [programmeId, programmeEntries] of Object.entries(entriesByProgrammeId)) {
      const entriesByFeeHeadId = groupBy(programmeEntries, ({ due }) => due.feeHeadId);
      const id = `${year}_${programmeId}`;
      writer.set(
        getReference(programmeRevenueCollection.getDocumentPath(institutionId, id)),
        {
          academicYear,
          programmeId: programmeId || null,
          revenueByFeeHeadId: mapValues(entriesByFeeHeadId, incrementFeeHeadRevenue),
        },
        { merge: true },
      );
    }
  }
}

/** Adds a payment to the totals of its day and month; a `sign` of -1 takes it out again. */
export function writePaymentRevenue(
  writer: Writer,
  institutionId: string,
  { paidOn, method, amountPaise, allocations }: FeePayment,
  sign: 1 | -1,
): void {
  const total = {
    amountPaise: FieldValue.increment(sign * amountPaise),
    receiptCount: FieldValue.increment(sign),
  };
  writer.set(
    getReference(dayBookCollection.getDocumentPath(institutionId, paidOn)),
    { totalByMethod: { [method]: total } },
    { merge: true },
  );
  const allocationsByYear = groupBy(allocations, ({ academicYear }) => academicYear);
  for (const [year, yearAllocations] of Object.entries(allocationsByYear)) {
    const yearPaise = sumBy(yearAllocations, (allocation) => allocation.amountPaise);
    writer.set(
      getReference(yearRevenueCollection.getDocumentPath(institutionId, year)),
      { collectedPaiseByMonth: { [paidOn.slice(0, 7)]: FieldValue.increment(sign * yearPaise) } },
      { merge: true },
    );
  }
}
