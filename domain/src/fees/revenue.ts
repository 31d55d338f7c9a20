import { groupBy, sortBy, sum, sumBy } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import { formatPercentage, getPercentage } from '../numbers';
import { compareNaturally } from '../text';
import { getAcademicYear } from './academicYears';
import type {
  Balance,
  DayBook,
  FeeHeadRevenue,
  ProgrammeRevenue,
  ReceiptTotal,
  RevenueTotals,
  YearRevenue,
} from './types';

export interface RevenueFigures extends RevenueTotals {
  outstandingPaise: number;
  /** The part of `outstandingPaise` that is past its due date. */
  overduePaise: number;
}

export interface RevenueRow extends RevenueFigures {
  /** A programme or fee head id; null for students without a programme. */
  id: string | null;
  name: string;
}

export interface MonthlyCollection {
  /** The first day of the month. */
  month: CalendarDate;
  collectedPaise: number;
}

interface NamedRecord {
  id: string;
  name: string;
}

/** What the college still expects in all: the billed amount less the waivers. */
export function getNetBilledPaise({ billedPaise, waivedPaise }: RevenueTotals): number {
  return billedPaise - waivedPaise;
}

/** Null when nothing is expected. */
export function getCollectionPct(totals: RevenueTotals): number | null {
  return getPercentage(totals.collectedPaise, getNetBilledPaise(totals));
}

/** Never "100%" while something is outstanding. */
export function formatCollectionPct(totals: RevenueTotals): string {
  const collectionPct = getCollectionPct(totals);
  return collectionPct === null ? '–' : formatPercentage(collectionPct, [100]);
}

/** The latest billed year that has started, else the earliest billed year. */
export function findDefaultRevenue(
  revenues: YearRevenue[],
  today: CalendarDate,
): YearRevenue | undefined {
  const billedYears = sortBy(
    revenues.filter(({ billedPaise }) => billedPaise > 0),
    ['academicYear'],
  );
  const startedYears = billedYears.filter(
    ({ academicYear }) => academicYear <= getAcademicYear(today),
  );
  return startedYears.at(-1) ?? billedYears[0];
}

/** A student who was never billed has no `balance`. */
export function getOverdueBalancePaise(balance: Balance | undefined, today: CalendarDate): number {
  return sumBy(
    Object.entries(balance?.outstandingPaiseByDueDate ?? {}),
    ([dueDate, amountPaise]) => (dueDate < today ? amountPaise : 0),
  );
}

function addRevenues(revenues: FeeHeadRevenue[], today: CalendarDate): RevenueFigures {
  const balances = revenues.flatMap((revenue) => Object.values(revenue.outstandingPaiseByDueDate));
  return {
    billedPaise: sumBy(revenues, ({ billedPaise }) => billedPaise),
    collectedPaise: sumBy(revenues, ({ collectedPaise }) => collectedPaise),
    waivedPaise: sumBy(revenues, ({ waivedPaise }) => waivedPaise),
    outstandingPaise: sum(balances),
    overduePaise: sumBy(revenues, (revenue) => getOverdueBalancePaise(revenue, today)),
  };
}

export function summarizeRevenue(
  revenues: ProgrammeRevenue[],
  today: CalendarDate,
): RevenueFigures {
  const lines = revenues.flatMap(({ revenueByFeeHeadId }) => Object.values(revenueByFeeHeadId));
  return addRevenues(lines, today);
}

/** A line whose dues were all deleted is left out. */
function sortBilledRows(rows: RevenueRow[]): RevenueRow[] {
  return rows
    .filter(({ billedPaise }) => billedPaise > 0)
    .sort((left, right) => compareNaturally(left.name, right.name));
}

export function listRevenueByProgramme(
  revenues: ProgrammeRevenue[],
  programmes: NamedRecord[],
  today: CalendarDate,
): RevenueRow[] {
  return sortBilledRows(
    revenues.map((revenue) => ({
      id: revenue.programmeId,
      name: programmes.find(({ id }) => id === revenue.programmeId)?.name ?? 'No programme',
      ...summarizeRevenue([revenue], today),
    })),
  );
}

export function listRevenueByFeeHead(
  revenues: ProgrammeRevenue[],
  feeHeads: NamedRecord[],
  today: CalendarDate,
): RevenueRow[] {
  const entries = revenues.flatMap(({ revenueByFeeHeadId }) => Object.entries(revenueByFeeHeadId));
  const entriesByFeeHeadId = groupBy(entries, ([feeHeadId]) => feeHeadId);
  return sortBilledRows(
    feeHeads.map(({ id, name }) => {
      const lines = entriesByFeeHeadId[id]?.map(([, revenue]) => revenue) ?? [];
      return { id, name, ...addRevenues(lines, today) };
    }),
  );
}

/** The months that have a collection, in order. */
export function listMonthlyCollections(revenue: YearRevenue): MonthlyCollection[] {
  const collections = Object.entries(revenue.collectedPaiseByMonth ?? {})
    .filter(([, collectedPaise]) => collectedPaise > 0)
    .map(([month, collectedPaise]) => ({ month: `${month}-01`, collectedPaise }));
  return sortBy(collections, ['month']);
}

/** A day without a payment has no `dayBook`. */
export function getDayTotal(dayBook: DayBook | null): ReceiptTotal {
  const totals = Object.values(dayBook?.totalByMethod ?? {});
  return {
    amountPaise: sumBy(totals, ({ amountPaise }) => amountPaise),
    receiptCount: sumBy(totals, ({ receiptCount }) => receiptCount),
  };
}
