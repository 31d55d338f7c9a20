import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { parseAcademicYear } from './academicYears';
import { addPaidAmount, addWaiver, buildDue, isOverdue, splitIntoInstalments } from './dues';
import { allocatePayment, getReferenceKey } from './payments';
import { findDefaultRevenue, formatCollectionPct } from './revenue';
import { duesPlanSchema } from './schemas';

const DUE = buildDue({
  id: 'due',
  studentId: 'student',
  studentName: 'Aditi Rao',
  rollNumber: 'CS001',
  programmeId: null,
  feeHeadId: 'exam',
  title: 'Exam fee',
  academicYear: 2026,
  dueDate: '2026-08-10',
  amountPaise: 1_000_000,
  jobId: null,
});

function buildWaiver(amountPaise: number) {
  return { amountPaise, reason: 'Merit', author: { id: 'admin', name: 'Anita' }, createdAt: 0 };
}

test('a due is overdue from the day after its due date', () => {
  expect(['2026-08-10', '2026-08-11'].map((date) => isOverdue(DUE, date))).toEqual([false, true]);
});

test('a waived due is never overdue', () => {
  expect(isOverdue(addWaiver(DUE, buildWaiver(1_000_000)), '2030-01-01')).toBe(false);
});

test('a part-paid due whose rest is waived is paid', () => {
  expect(addWaiver(addPaidAmount(DUE, 400_000), buildWaiver(600_000)).status).toBe('paid');
});

test('a due cannot be overpaid', () => {
  expect(() => addPaidAmount(DUE, 1_000_001)).toThrow('remainingPaise=-1');
});

test('the first instalment takes the remainder', () => {
  const dueDates = ['2026-08-10', '2026-11-10', '2027-02-10'];

  expect(splitIntoInstalments({ name: 'Tuition', amountPaise: 1_000_030 }, dueDates)).toMatchObject(
    [
      { title: 'Tuition, instalment 1 of 3', amountPaise: 333_430 },
      { amountPaise: 333_300 },
      { amountPaise: 333_300 },
    ],
  );
});

test('instalment dates must ascend', () => {
  const plan = {
    feeHeadId: 'a',
    academicYear: 2026,
    amountPaise: 500,
    dueDates: ['2026-08-10', '2026-08-10'],
  };

  expect(() => duesPlanSchema.validateSync(plan)).toThrow('after the previous instalment');
});

test('allocations add up to the payment, each above 0 and within its due', () => {
  const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 });
  fc.assert(
    fc.property(amountsArbitrary, fc.integer({ min: 1, max: 100 }), (amounts, sharePct) => {
      const dues = amounts.map((amountPaise, index) => ({
        ...DUE,
        id: `due${index}`,
        amountPaise,
      }));
      const paymentPaise = Math.ceil((sumBy(dues, (due) => due.amountPaise) * sharePct) / 100);

      const allocations = allocatePayment(dues, paymentPaise);

      expect(sumBy(allocations, ({ amountPaise }) => amountPaise)).toBe(paymentPaise);
      expect(allocations.every((item) => item.amountPaise > 0 && item.balancePaise >= 0)).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['UPI 4012-3390', '40123390'],
  ['Chq. No. 004512', '004512'],
  ['hdfc n123', 'HDFCN123'],
  ['', null],
])('the reference %j has the key %j', (reference, expectedKey) => {
  expect(getReferenceKey(reference)).toBe(expectedKey);
});

test.each([
  ['2026-27', 2026],
  ['2026 – 2027', 2026],
  ['2026', null],
  ['2026-28', null],
])('the academic year %j is %j', (text, expectedYear) => {
  expect(parseAcademicYear(text)).toBe(expectedYear);
});

test('reports open on the running academic year, though the next is already billed', () => {
  const totals = { billedPaise: 1, collectedPaise: 0, waivedPaise: 0 };
  const revenues = [2027, 2026, 2025].map((academicYear) => ({ academicYear, ...totals }));

  expect(findDefaultRevenue(revenues, '2027-04-01')?.academicYear).toBe(2026);
});

test('collection leaves out waivers and is not shown as 100% while a rupee is outstanding', () => {
  const totals = { billedPaise: 110_000, collectedPaise: 99_900, waivedPaise: 10_000 };

  expect(formatCollectionPct(totals)).toBe('99.9%');
});
