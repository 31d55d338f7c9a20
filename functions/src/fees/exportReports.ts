import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { countDaysBetween, formatDate } from '@sopan/domain/dates';
import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { getRemainingPaise } from '@sopan/domain/fees/dues';
import { toRupees } from '@sopan/domain/fees/money';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import {
  listMonthlyCollections,
  listRevenueByFeeHead,
  listRevenueByProgramme,
  type RevenueFigures,
  summarizeRevenue,
} from '@sopan/domain/fees/revenue';
import {
  type AcademicYear,
  feePaymentCollection,
  PAYMENT_METHOD_LABELS,
  PAYMENT_METHODS,
  programmeRevenueCollection,
  yearRevenueCollection,
} from '@sopan/domain/fees/types';
import type { ExportTable, FileLink } from '@sopan/domain/files/types';
import { keyBy, sumBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, readDocument } from '../database';
import { publishTable } from '../files/fileLinks';
import { readProgrammes } from '../institution/readProgrammes';
import { readFeeHeads } from './feeHeads';
import { queryOverdueDues } from './overdueDues';

const FIGURE_COLUMNS: [heading: string, fieldName: keyof RevenueFigures][] = [
  ['Billed (₹)', 'billedPaise'],
  ['Collected (₹)', 'collectedPaise'],
  ['Waived (₹)', 'waivedPaise'],
  ['Outstanding (₹)', 'outstandingPaise'],
  ['Overdue (₹)', 'overduePaise'],
];

async function buildMonthsTable(institutionId: string, year: AcademicYear): Promise<ExportTable> {
  const path = yearRevenueCollection.getDocumentPath(institutionId, String(year));
  const revenue = await readDocument(getFirestore(), path);
  const rows = (revenue ? listMonthlyCollections(revenue) : []).map(({ month, collectedPaise }) => [
    formatDate(month, 'MMMM yyyy'),
    toRupees(collectedPaise),
  ]);
  return {
    name: `Collection by month ${formatAcademicYear(year)}`,
    rows: [['Month', 'Collected (₹)'], ...rows, ['Total', toRupees(revenue?.collectedPaise ?? 0)]],
  };
}

async function buildBreakdownTable(
  { institution, today }: CommandContext,
  { academicYear, report }: CommandInput<'exportRevenue'>,
): Promise<ExportTable> {
  const { docs } = await getCollection(programmeRevenueCollection.getPath(institution.id))
    .where('academicYear', '==', academicYear)
    .get();
  const revenues = docs.map((document) => document.data());
  const isByProgramme = report === 'programmes';
  const lines = isByProgramme
    ? listRevenueByProgramme(revenues, await readProgrammes(institution.id), today)
    : listRevenueByFeeHead(revenues, await readFeeHeads(institution.id), today);
  const heading = isByProgramme ? 'Programme' : 'Fee head';
  const rows = [...lines, { name: 'Total', ...summarizeRevenue(revenues, today) }].map((line) => [
    line.name,
    ...FIGURE_COLUMNS.map(([, fieldName]) => toRupees(line[fieldName])),
  ]);
  return {
    name: `Revenue by ${heading.toLowerCase()} ${formatAcademicYear(academicYear)}`,
    rows: [[heading, ...FIGURE_COLUMNS.map(([figureHeading]) => figureHeading)], ...rows],
  };
}

export async function exportRevenue(
  context: CommandContext,
  input: CommandInput<'exportRevenue'>,
): Promise<FileLink> {
  const table =
    input.report === 'months'
      ? await buildMonthsTable(context.institution.id, input.academicYear)
      : await buildBreakdownTable(context, input);
  return publishTable(context.dependencies, context.institution.id, table, input.format);
}

/** One amount column per method. A cancelled receipt keeps its row, with no amount. */
export async function exportDayBook(
  { dependencies, institution }: CommandContext,
  { date, format }: CommandInput<'exportDayBook'>,
): Promise<FileLink> {
  const { docs } = await getCollection(feePaymentCollection.getPath(institution.id))
    .where('paidOn', '==', date)
    .orderBy('receiptNumber', 'desc')
    .get();
  const payments = docs.map((document) => document.data()).reverse();
  const rows = payments.map((payment) => [
    formatReceiptNumber(payment.receiptNumber),
    payment.rollNumber,
    payment.studentName,
    payment.allocations.map(({ title }) => title).join('; '),
    payment.reference,
    payment.reversal ? `Cancelled: ${payment.reversal.reason}` : 'Issued',
    ...PAYMENT_METHODS.map((method) =>
      payment.method === method && !payment.reversal ? toRupees(payment.amountPaise) : null,
    ),
  ]);
  const methodTotals = PAYMENT_METHODS.map((method) => {
    const issuedPayments = payments.filter((item) => item.method === method && !item.reversal);
    return toRupees(sumBy(issuedPayments, ({ amountPaise }) => amountPaise));
  });
  const methodHeadings = PAYMENT_METHODS.map((method) => `${PAYMENT_METHOD_LABELS[method]} (₹)`);
  const table = {
    name: `Day book ${date}`,
    rows: [
      ['Receipt', 'Roll number', 'Name', 'Towards', 'Reference', 'Status', ...methodHeadings],
      ...rows,
      ['Total', null, null, null, null, null, ...methodTotals],
    ],
  };
  return publishTable(dependencies, institution.id, table, format);
}

export async function exportOverdueDues(
  { dependencies, institution, today }: CommandContext,
  { academicYear, programmeId, format }: CommandInput<'exportOverdueDues'>,
): Promise<FileLink> {
  let query = queryOverdueDues(institution.id, today).orderBy('dueDate').orderBy('rollNumber');
  if (academicYear !== null) query = query.where('academicYear', '==', academicYear);
  if (programmeId !== null) query = query.where('programmeId', '==', programmeId);
  const [{ docs }, programmes] = await Promise.all([query.get(), readProgrammes(institution.id)]);
  const programmeById = keyBy(programmes, ({ id }) => id);
  const rows = docs.map((document) => {
    const due = document.data();
    return [
      due.rollNumber,
      due.studentName,
      programmeById[due.programmeId ?? '']?.code ?? null,
      due.title,
      formatAcademicYear(due.academicYear),
      due.dueDate,
      countDaysBetween(due.dueDate, today),
      toRupees(getRemainingPaise(due)),
    ];
  });
  const headings = ['Roll number', 'Name', 'Programme', 'Fee', 'Academic year', 'Due date'];
  const table = {
    name: `Overdue dues ${today}`,
    rows: [[...headings, 'Days overdue', 'Overdue (₹)'], ...rows],
  };
  return publishTable(dependencies, institution.id, table, format);
}
