import type { CommandInput, CommandName } from '@sopan/domain/commands/commandTable';
import { addCalendarDays } from '@sopan/domain/dates';
import { RefusalError } from '@sopan/domain/errors';
import { getOverduePaise, getRemainingPaise, getWaivedPaise } from '@sopan/domain/fees/dues';
import {
  getOverdueBalancePaise,
  listMonthlyCollections,
  summarizeRevenue,
} from '@sopan/domain/fees/revenue';
import {
  dayBookCollection,
  type FeeDue,
  feeDueCollection,
  type FeePayment,
  feePaymentCollection,
  programmeRevenueCollection,
  studentBalanceCollection,
  yearRevenueCollection,
} from '@sopan/domain/fees/types';
import { dispatchCommand } from '@sopan/functions/commands/dispatchCommand';
import { groupBy, range, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildCommandRequest } from '../../../dev/fixtures/commandRequest';
import { type College, createCollege } from '../../support/college';
import { readStoredDocument, readStoredDocuments } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { buildPayment, createDue, createFeeHead } from '../../support/fees';

interface Ledger {
  dues: FeeDue[];
  payments: FeePayment[];
}

const stepArbitrary = fc.record({
  kind: fc.constantFrom('payOne', 'payOne', 'payAll', 'waive', 'reverse'),
  index: fc.nat(100),
  /** The share of the remaining amount; above 100 the command must be refused. */
  sharePct: fc.oneof(fc.integer({ min: 1, max: 120 }), fc.constant(100)),
  daysAgo: fc.nat(70),
  isRetried: fc.boolean(),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildRequest(college: College, { dues, payments }: Ledger, step: Step) {
  const build = <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
    buildCommandRequest(college.admin, name, input);
  const due = dues[step.index % dues.length] as FeeDue;
  const chosenDues =
    step.kind === 'payAll' ? dues.filter((item) => item.studentId === due.studentId) : [due];
  const amountPaise = Math.ceil((sumBy(chosenDues, getRemainingPaise) * step.sharePct) / 100) || 1;
  const paymentId = payments[step.index % payments.length]?.id ?? 'missing';

  if (step.kind === 'reverse') return build('reversePayment', { paymentId, reason: 'Bounced' });
  if (step.kind === 'waive')
    return build('waiveDue', { dueId: due.id, amountPaise, reason: 'Merit' });
  const dueIds = chosenDues.map(({ id }) => id);
  const paidOn = addCalendarDays(college.today, -step.daysAgo);
  return build('recordPayment', buildPayment(college, due, 0, { dueIds, amountPaise, paidOn }));
}

async function readLedger({ institutionId }: College): Promise<Ledger> {
  const [dues, payments] = await Promise.all([
    readStoredDocuments(feeDueCollection.getPath(institutionId)),
    readStoredDocuments(feePaymentCollection.getPath(institutionId)),
  ]);
  return {
    dues: sortBy(dues, ['rollNumber', 'dueDate']),
    payments: sortBy(payments, ['receiptNumber']),
  };
}

async function expectBalancedBooks({ institutionId, today }: College, { dues, payments }: Ledger) {
  const [years, programmes, dayBooks] = await Promise.all([
    readStoredDocuments(yearRevenueCollection.getPath(institutionId)),
    readStoredDocuments(programmeRevenueCollection.getPath(institutionId)),
    readStoredDocuments(dayBookCollection.getPath(institutionId)),
  ]);
  const issuedPayments = payments.filter(({ reversal }) => reversal === null);
  const allocations = issuedPayments.flatMap((payment) => payment.allocations);

  expect(payments.map(({ receiptNumber }) => receiptNumber)).toEqual(range(1, payments.length + 1));
  for (const due of dues) {
    expect(due.paidPaise).toBe(
      sumBy(allocations, (item) => (item.dueId === due.id ? item.amountPaise : 0)),
    );
    expect(getRemainingPaise(due)).toBeGreaterThanOrEqual(0);
  }
  for (const [studentId, studentDues] of Object.entries(groupBy(dues, (due) => due.studentId))) {
    const balance = await readStoredDocument(
      studentBalanceCollection.getDocumentPath(institutionId, studentId),
    );
    expect(getOverdueBalancePaise(balance, today)).toBe(getOverduePaise(studentDues, today));
  }
  for (const year of years) {
    const yearDues = dues.filter(({ academicYear }) => academicYear === year.academicYear);
    const totals = {
      billedPaise: sumBy(yearDues, ({ amountPaise }) => amountPaise),
      collectedPaise: sumBy(yearDues, ({ paidPaise }) => paidPaise),
      waivedPaise: sumBy(yearDues, getWaivedPaise),
    };
    const revenues = programmes.filter(({ academicYear }) => academicYear === year.academicYear);
    expect(year).toMatchObject(totals);
    expect(summarizeRevenue(revenues, today)).toEqual({
      ...totals,
      outstandingPaise: totals.billedPaise - totals.collectedPaise - totals.waivedPaise,
      overduePaise: getOverduePaise(yearDues, today),
    });
    expect(sumBy(listMonthlyCollections(year), (month) => month.collectedPaise)).toBe(
      totals.collectedPaise,
    );
  }
  const dayTotals = dayBooks.flatMap(({ totalByMethod }) => Object.values(totalByMethod));
  const receivedPaise = sumBy(issuedPayments, ({ amountPaise }) => amountPaise);
  expect(sumBy(dayTotals, ({ amountPaise }) => amountPaise)).toBe(receivedPaise);
  expect(sumBy(years, ({ collectedPaise }) => collectedPaise)).toBe(receivedPaise);
}

async function createBilledCollege(): Promise<College> {
  const college = await createCollege({ studentCount: 2 });
  const feeHeadId = await createFeeHead(college);
  const pastDate = addCalendarDays(college.today, -5);
  for (const student of college.students) {
    await createDue(college, { student, feeHeadId, academicYear: 2025, dueDate: pastDate });
    await createDue(college, { student, feeHeadId, academicYear: 2026, amountPaise: 1_000_030 });
  }
  return college;
}

test('billed = collected + waived + outstanding after every step, and receipts are consecutive', async () => {
  const dependencies = createTestDependencies();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const college = await createBilledCollege();
      let ledger = await readLedger(college);
      for (const step of steps) {
        const request = buildRequest(college, ledger, step);
        const sendRequest = () =>
          dispatchCommand(dependencies, college.admin.userId, request).catch((error: unknown) => {
            if (!(error instanceof RefusalError)) throw error;
          });
        await sendRequest();
        ledger = await readLedger(college);
        if (step.isRetried) {
          await sendRequest();
          expect(await readLedger(college)).toEqual(ledger);
        }
        await expectBalancedBooks(college, ledger);
      }
      expect(ledger.payments.length).toBeGreaterThan(0);
    }),
    { seed: 20260810, numRuns: 3, endOnFailure: true },
  );
});
