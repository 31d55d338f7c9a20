import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError, RefusalError } from '@sopan/domain/errors';
import type { ReceiptReference } from '@sopan/domain/fees/commands';
import { addPaidAmount } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import {
  allocatePayment,
  describeUsedReference,
  formatReceiptNumber,
  getReferenceKey,
} from '@sopan/domain/fees/payments';
import type { ClaimInput, PaymentInput } from '@sopan/domain/fees/schemas';
import {
  type Allocation,
  type FeeDue,
  type FeePayment,
  feePaymentCollection,
  getReceiptCounterPath,
  PAYMENT_METHOD_LABELS,
} from '@sopan/domain/fees/types';
import { buildLinkPath } from '@sopan/domain/links';
import { pick, uniq } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference, readDocument, requireDocument } from '../database';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';
import { buildJustification, describeStudent, requireStudent, toFeeStudent } from './feeStudents';
import { readDues } from './newDues';
import { saveDues } from './saveDues';
import { assertAmountFits } from './studentDues';
import { writePaymentRevenue } from './writeRevenue';

async function requireStudentDues(
  { transaction, institution }: CommandContext,
  studentId: string,
  dueIds: string[],
): Promise<FeeDue[]> {
  const dues = await readDues(transaction, institution.id, uniq(dueIds));
  return dues.map((due) => {
    if (due?.studentId === studentId) return due;
    throw createNotFoundError('due', `one of dueIds=${dueIds} for studentId=${studentId}`);
  });
}

/** Checks what a payment and a claim have in common, and returns the dues to be paid. */
export async function readPayableDues(
  context: CommandContext,
  { studentId, dueIds, amountPaise, paidOn }: ClaimInput,
): Promise<FeeDue[]> {
  if (paidOn > context.today) {
    throw new RefusalError('invalid-argument', `paidOn=${paidOn} is after today=${context.today}`, {
      userMessage: "The payment date can't be in the future.",
      fieldName: 'paidOn',
    });
  }
  const dues = await requireStudentDues(context, studentId, dueIds);
  assertAmountFits(dues, amountPaise);
  return dues;
}

async function assertReferenceIsUnused(
  { transaction, institution }: CommandContext,
  referenceKey: string,
): Promise<void> {
  const payments = getCollection(feePaymentCollection.getPath(institution.id));
  const { docs } = await transaction.get(
    payments.where('referenceKey', '==', referenceKey).limit(1),
  );
  const payment = docs[0]?.data();
  if (!payment) return;
  throw new RefusalError('failed-precondition', `reference is used by paymentId=${payment.id}`, {
    userMessage: describeUsedReference(payment),
    fieldName: 'reference',
  });
}

/** A `sign` of -1 takes the allocations back. */
function saveAllocations(
  context: CommandContext,
  dues: FeeDue[],
  allocations: Allocation[],
  sign: 1 | -1,
): Promise<void> {
  const paiseByDueId = new Map(allocations.map(({ dueId, amountPaise }) => [dueId, amountPaise]));
  const allocatedDues = dues.filter(({ id }) => paiseByDueId.has(id));
  const nextDues = allocatedDues.map((due) =>
    addPaidAmount(due, sign * (paiseByDueId.get(due.id) ?? 0)),
  );
  return saveDues(context, allocatedDues, nextDues);
}

/** Writes a new or newly reversed payment with its totals and notification. */
function writePayment(context: CommandContext, payment: FeePayment, message: string): void {
  const { transaction, institution, now } = context;
  const { id: paymentId, studentId, reversal } = payment;
  const path = feePaymentCollection.getDocumentPath(institution.id, paymentId);
  transaction.set(getReference(path), payment);
  writePaymentRevenue(transaction, institution.id, payment, reversal ? -1 : 1);
  writeNotificationEvent(transaction, institution.id, {
    deduplicationKey: `${reversal ? 'reversal' : 'receipt'}:${paymentId}`,
    kind: 'fees',
    moduleName: 'fees',
    title: reversal ? 'A fee receipt was cancelled' : 'A fee receipt is ready',
    body: `Receipt ${formatReceiptNumber(payment.receiptNumber)}: ${message}`,
    recipients: [{ membershipId: studentId, linkPath: buildLinkPath('Receipt', { paymentId }) }],
    includesParents: true,
    createdAt: now,
  });
}

/** It reads before it writes, so a caller's own writes follow it. */
export async function recordPayment(
  context: CommandContext,
  input: PaymentInput,
): Promise<ReceiptReference> {
  const { transaction, institution, actor, now } = context;
  const student = await requireStudent(context, input.studentId);
  const dues = await readPayableDues(context, input);
  const referenceKey = getReferenceKey(input.reference);
  if (referenceKey !== null && !input.allowsUsedReference) {
    await assertReferenceIsUnused(context, referenceKey);
  }
  // Every payment contends for the counter, so it is read as late as possible.
  const counterPath = getReceiptCounterPath(institution.id);
  const receiptNumber = ((await readDocument(transaction, counterPath))?.lastNumber ?? 0) + 1;

  const payment: FeePayment = {
    id: createId(),
    receiptNumber,
    ...toFeeStudent(student),
    ...pick(input, ['amountPaise', 'method', 'reference', 'paidOn']),
    referenceKey,
    allocations: allocatePayment(dues, input.amountPaise),
    recordedBy: pick(actor, ['id', 'name']),
    createdAt: now,
    reversal: null,
  };
  await saveAllocations(context, dues, payment.allocations, 1);
  transaction.set(getReference(counterPath), { lastNumber: receiptNumber });
  const amount = formatRupees(payment.amountPaise);
  writePayment(context, payment, `${amount} received.`);
  context.recordAudit(
    'fees',
    `Issued receipt ${formatReceiptNumber(receiptNumber)} to ${describeStudent(payment)} for ${amount} (${PAYMENT_METHOD_LABELS[payment.method]}).`,
  );
  return { paymentId: payment.id, receiptNumber };
}

export async function reversePayment(
  context: CommandContext,
  { paymentId, reason }: CommandInput<'reversePayment'>,
): Promise<null> {
  const path = feePaymentCollection.getDocumentPath(context.institution.id, paymentId);
  const payment = await requireDocument(context.transaction, path, 'receipt');
  if (payment.reversal) {
    throw new RefusalError('failed-precondition', `paymentId=${paymentId} is already reversed`, {
      userMessage: 'This receipt is already cancelled.',
    });
  }
  const dueIds = payment.allocations.map(({ dueId }) => dueId);
  const dues = await requireStudentDues(context, payment.studentId, dueIds);
  await saveAllocations(context, dues, payment.allocations, -1);

  const amount = formatRupees(payment.amountPaise);
  const reversal = buildJustification(context, reason);
  const reversedPayment = { ...payment, referenceKey: null, reversal };
  writePayment(context, reversedPayment, `${amount} is due again. ${reason}`);
  context.recordAudit(
    'fees',
    `Reversed receipt ${formatReceiptNumber(payment.receiptNumber)} of ${describeStudent(payment)} for ${amount}: ${reason}`,
  );
  return null;
}
