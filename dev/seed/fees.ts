import { addCalendarDays, type CalendarDate } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import { addPaidAmount, getRemainingPaise } from '@sopan/domain/fees/dues';
import { PAISE_PER_RUPEE } from '@sopan/domain/fees/money';
import { allocatePayment, getReferenceKey } from '@sopan/domain/fees/payments';
import type { PaymentInput } from '@sopan/domain/fees/schemas';
import {
  type FeeDue,
  feeDueCollection,
  type FeePayment,
  feePaymentCollection,
  getReceiptCounterPath,
  PAYMENT_METHODS,
} from '@sopan/domain/fees/types';
import { createId, getCollection, getReference } from '@sopan/functions/database';
import { announceOverdueDues } from '@sopan/functions/fees/announceOverdueDues';
import { saveDues } from '@sopan/functions/fees/saveDues';
import { writePaymentRevenue } from '@sopan/functions/fees/writeRevenue';
import { pick, sortBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { waitForJob } from '../fixtures/jobs';
import { SEED_IDS } from './ids';
import type { SeedContext, SeedStep } from './types';

/** `dueInDays` has one entry per instalment. */
const FEES = [
  { name: 'Tuition', rupees: 90_000, dueInDays: [-40, 50] },
  { name: 'Exam fee', rupees: 10_000, dueInDays: [9] },
];
/** Their payments go through the real commands. */
const STORY_STUDENT_IDS: string[] = [
  SEED_IDS.student,
  SEED_IDS.strugglingStudent,
  SEED_IDS.sibling,
];

async function billCollege({ college, runCommand }: SeedContext): Promise<FeeDue[]> {
  const { admin, today, institution } = college;
  for (const { name, rupees, dueInDays } of FEES) {
    const amountPaise = rupees * PAISE_PER_RUPEE;
    const { feeHeadId } = await runCommand(admin, 'saveFeeHead', {
      feeHeadId: null,
      name,
      amountPaise,
    });
    const { jobId } = await runCommand(admin, 'createBatchDues', {
      programmeId: null,
      batch: null,
      feeHeadId,
      amountPaise,
      academicYear: getAcademicYear(today),
      dueDates: dueInDays.map((dayCount) => addCalendarDays(today, dayCount)),
    });
    await waitForJob(institution.id, jobId);
  }
  await runCommand(admin, 'saveFeeHead', {
    feeHeadId: null,
    name: 'Hostel',
    amountPaise: 60_000 * PAISE_PER_RUPEE,
  });
  const { docs } = await getCollection(feeDueCollection.getPath(institution.id)).get();
  return sortBy(
    docs.map((document) => document.data()),
    ['rollNumber', 'dueDate'],
  );
}

/** One commit for the bulk of the payments, which as commands would take half a minute. */
async function settleMostDues({ college, random }: SeedContext, dues: FeeDue[]): Promise<void> {
  const { institution, today, admin } = college;
  const pickIndex = (count: number): number => Math.floor(random.getFraction() * count);
  const choosePaidOn = ({ dueDate }: FeeDue): CalendarDate =>
    addCalendarDays(today, dueDate < today ? -30 - pickIndex(90) : -pickIndex(35));
  const paidDues = dues.filter(
    (due) =>
      !STORY_STUDENT_IDS.includes(due.studentId) &&
      random.getFraction() < (due.dueDate < today ? 0.95 : 0.5),
  );
  const datedDues = sortBy(
    paidDues.map((due) => ({ due, paidOn: choosePaidOn(due) })),
    ['paidOn'],
  );
  const payments = datedDues.map(({ due, paidOn }, index): FeePayment => {
    const method = random.pickItem(PAYMENT_METHODS);
    const reference = method === 'cash' ? '' : String(401_233_900 + index);
    return {
      id: createId(),
      receiptNumber: index + 1,
      ...pick(due, ['studentId', 'studentName', 'rollNumber', 'amountPaise']),
      method,
      reference,
      referenceKey: getReferenceKey(reference),
      paidOn,
      allocations: allocatePayment([due], due.amountPaise),
      recordedBy: pick(admin, ['id', 'name']),
      createdAt: Date.parse(`${paidOn}T05:00Z`),
      reversal: null,
    };
  });

  await getFirestore().runTransaction(async (transaction) => {
    const nextDues = paidDues.map((due) => addPaidAmount(due, due.amountPaise));
    await saveDues({ transaction, institution, today }, paidDues, nextDues);
    for (const payment of payments) {
      transaction.set(
        getReference(feePaymentCollection.getDocumentPath(institution.id, payment.id)),
        payment,
      );
      writePaymentRevenue(transaction, institution.id, payment, 1);
    }
    transaction.set(getReference(getReceiptCounterPath(institution.id)), {
      lastNumber: payments.length,
    });
  });
}

async function seedStories({ college, runCommand }: SeedContext, dues: FeeDue[]): Promise<void> {
  const { admin, parent, today } = college;
  function findDue(studentId: string, title: string): FeeDue {
    const due = dues.find((item) => item.studentId === studentId && item.title.includes(title));
    if (!due) throw new Error(`studentId=${studentId} has no due with title=${title}`);
    return due;
  }
  const buildPayment = (due: FeeDue, fields: Partial<PaymentInput>): PaymentInput => ({
    studentId: due.studentId,
    dueIds: [due.id],
    amountPaise: getRemainingPaise(due),
    method: 'cash',
    reference: '',
    paidOn: today,
    allowsUsedReference: false,
    ...fields,
  });

  const tuitionDues = ['1 of 2', '2 of 2'].map((title) => findDue(SEED_IDS.student, title));
  for (const [index, due] of [...tuitionDues, findDue(SEED_IDS.sibling, '1 of 2')].entries()) {
    const fields = {
      method: 'bank',
      reference: `UTR 77120${index}`,
      paidOn: addCalendarDays(today, -45),
    } as const;
    await runCommand(admin, 'recordPayment', buildPayment(due, fields));
  }
  await runCommand(
    admin,
    'recordPayment',
    buildPayment(findDue(SEED_IDS.student, 'Exam'), { amountPaise: 400_000 }),
  );
  await runCommand(admin, 'waiveDue', {
    dueId: findDue(SEED_IDS.sibling, '2 of 2').id,
    amountPaise: 1_500_000,
    reason: 'Sibling concession',
  });

  const cheque = buildPayment(findDue(SEED_IDS.strugglingStudent, '1 of 2'), {
    method: 'cheque',
    reference: '004512',
  });
  const { paymentId } = await runCommand(admin, 'recordPayment', cheque);
  await runCommand(admin, 'reversePayment', { paymentId, reason: 'The cheque bounced.' });

  const claim = buildPayment(findDue(SEED_IDS.sibling, 'Exam'), {
    method: 'online',
    reference: 'UPI 401233907715',
  });
  await runCommand(parent, 'submitPaymentClaim', claim);
}

export const seedFees: SeedStep = async (context) => {
  const dues = await billCollege(context);
  await settleMostDues(context, dues);
  await seedStories(context, dues);
  await announceOverdueDues(context.dependencies, context.college.institution);
};
