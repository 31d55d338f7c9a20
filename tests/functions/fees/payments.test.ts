import { auditEntryCollection } from '@sopan/domain/audit/types';
import { addCalendarDays } from '@sopan/domain/dates';
import { getRemainingPaise } from '@sopan/domain/fees/dues';
import { feePaymentCollection, yearRevenueCollection } from '@sopan/domain/fees/types';
import { notificationEventCollection } from '@sopan/domain/notifications/events';
import { createId } from '@sopan/functions/database';
import { range, sortBy } from 'es-toolkit';

import { type College, createCollege, createMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { readStoredDocuments } from '../../support/database';
import { createTestDependencies, dispatchCommandAs } from '../../support/dependencies';
import { buildPayment, createDue, createFeeHead, readDue, toPaise } from '../../support/fees';
import { downloadFile } from '../../support/outbox';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
});

async function readPayments({ institutionId } = college) {
  const payments = await readStoredDocuments(feePaymentCollection.getPath(institutionId));
  return sortBy(payments, ['receiptNumber']);
}

test('a payment retried with its requestId gives one payment and one receipt', async () => {
  const due = await createDue(college);
  const input = buildPayment(college, due, 4000);
  const request = { requestId: createId() };

  const receipt = await runCommand(college.admin, 'recordPayment', input, request);
  const retriedReceipt = await runCommand(college.admin, 'recordPayment', input, request);

  expect(retriedReceipt).toEqual(receipt);
  expect(await readPayments()).toHaveLength(1);
  expect(await readDue(college, due)).toMatchObject({ paidPaise: 400_000, status: 'part_paid' });
});

test('of two admins who each record 4,000 on 6,000 at once, one is refused', async () => {
  const due = await createDue(college, { amountPaise: toPaise(6000) });
  const admins = [college.admin, await createMember(college, 'admin')];

  const outcomes = await Promise.allSettled(
    admins.map((admin) => runCommand(admin, 'recordPayment', buildPayment(college, due, 4000))),
  );

  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { userMessage: 'Only ₹2,000 is left on this due.' } } },
  ]);
  expect(getRemainingPaise(await readDue(college, due))).toBe(toPaise(2000));
});

const dispatchInProcess: typeof runCommand = (member, commandName, input) =>
  dispatchCommandAs(createTestDependencies(), member, commandName, input);

// The emulator spreads calls over a few instances, which contend for the counter. In this process
// all 50 overlap, as they do on one production instance.
test.each([
  { paymentCount: 10, sendCommand: runCommand },
  { paymentCount: 50, sendCommand: dispatchInProcess },
])(
  '$paymentCount concurrent payments and an invalid one get consecutive receipts',
  async ({ paymentCount, sendCommand }) => {
    const largeCollege = await createCollege({ studentCount: paymentCount });
    const feeHeadId = await createFeeHead(largeCollege);
    const inputs = [];
    for (const student of largeCollege.students) {
      const due = await createDue(largeCollege, { student, feeHeadId });
      inputs.push(buildPayment(largeCollege, due, 1000));
      if (student === largeCollege.student) inputs.push(buildPayment(largeCollege, due, 10_001));
    }

    const outcomes = await Promise.allSettled(
      inputs.map((input) => sendCommand(largeCollege.admin, 'recordPayment', input)),
    );

    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'failed-precondition' } },
    ]);
    const receiptNumbers = (await readPayments(largeCollege)).map((item) => item.receiptNumber);
    expect(receiptNumbers).toEqual(range(1, paymentCount + 1));
    expect(
      await readStoredDocuments(yearRevenueCollection.getPath(largeCollege.institutionId)),
    ).toMatchObject([{ collectedPaise: toPaise(1000 * paymentCount) }]);
  },
);

test('each institution has its own receipt series', async () => {
  const otherCollege = await createCollege({ studentCount: 1 });
  const receipts = [];

  for (const owner of [college, college, otherCollege]) {
    const input = buildPayment(owner, await createDue(owner), 100);
    receipts.push(await runCommand(owner.admin, 'recordPayment', input));
  }

  expect(receipts.map(({ receiptNumber }) => receiptNumber)).toEqual([1, 2, 1]);
});

test('4,000.30 and then 6,000 settle a due of 10,000.30', async () => {
  const due = await createDue(college, { amountPaise: toPaise(10_000.3) });

  await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 4000.3));
  await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 6000));

  expect(await readDue(college, due)).toMatchObject({ status: 'paid', isOutstanding: false });
});

test('one receipt covers several dues, the earliest first', async () => {
  const laterDue = await createDue(college, { dueDate: addCalendarDays(college.today, 30) });
  const earlierDue = await createDue(college);
  const dueIds = [laterDue.id, earlierDue.id];

  await runCommand(
    college.admin,
    'recordPayment',
    buildPayment(college, laterDue, 12_000, { dueIds }),
  );

  expect((await readPayments())[0]?.allocations).toMatchObject([
    { dueId: earlierDue.id, amountPaise: toPaise(10_000), balancePaise: 0 },
    { dueId: laterDue.id, amountPaise: toPaise(2000), balancePaise: toPaise(8000) },
  ]);
});

test('refuses invalid payments beside the field at fault', async () => {
  const due = await createDue(college);
  const inputs = [
    buildPayment(college, due, 0),
    buildPayment(college, due, 15_000, { dueIds: [due.id, due.id] }),
    buildPayment(college, due, 1, { paidOn: addCalendarDays(college.today, 1) }),
    buildPayment(college, due, 1, { method: 'cheque' }),
  ];

  const refusals = await Promise.all(
    inputs.map((input) => getRefusal(runCommand(college.admin, 'recordPayment', input))),
  );

  const fieldNames = refusals.map(({ fieldName }) => fieldName);
  expect(fieldNames).toEqual(['amountPaise', 'amountPaise', 'paidOn', 'reference']);
});

test("refuses a payment against another student's due", async () => {
  const due = await createDue(college, { student: college.students[1] });
  const input = buildPayment(college, due, 100, { studentId: college.student.id });

  const refusal = await getRefusal(runCommand(college.admin, 'recordPayment', input));

  expect(refusal.code).toBe('not-found');
});

test('points out a used reference, and accepts it once the admin agrees', async () => {
  const due = await createDue(college);
  const input = buildPayment(college, due, 100, { method: 'online', reference: 'UPI 4012 3390' });
  await runCommand(college.admin, 'recordPayment', input);
  const repeatedInput = { ...input, reference: '40123390' };

  const refusal = await getRefusal(runCommand(college.admin, 'recordPayment', repeatedInput));
  await runCommand(college.admin, 'recordPayment', { ...repeatedInput, allowsUsedReference: true });

  expect(refusal.userMessage).toBe(
    'This reference is already on receipt 000001 (Aditi Rao, ₹100).',
  );
  expect(await readPayments()).toHaveLength(2);
});

test('a reversal reopens the due, keeps the receipt and happens once', async () => {
  const due = await createDue(college);
  const input = buildPayment(college, due, 10_000, { method: 'cheque', reference: '004512' });
  const { paymentId } = await runCommand(college.admin, 'recordPayment', input);
  const reversal = { paymentId, reason: 'Cheque bounced' };

  await runCommand(college.admin, 'reversePayment', reversal);

  const refusal = await getRefusal(runCommand(college.admin, 'reversePayment', reversal));
  expect(refusal.userMessage).toBe('This receipt is already cancelled.');
  expect(await readDue(college, due)).toMatchObject({ status: 'open', paidPaise: 0 });
  expect(await readPayments()).toMatchObject([
    { receiptNumber: 1, amountPaise: 1_000_000, reversal: { reason: 'Cheque bounced' } },
  ]);
  expect(
    await readStoredDocuments(auditEntryCollection.getPath(college.institutionId)),
  ).toContainEqual(
    expect.objectContaining({
      summary: 'Reversed receipt 000001 of Aditi Rao (CS001) for ₹10,000: Cheque bounced',
    }),
  );
});

test('a receipt is announced to the family, with no amount in the push text', async () => {
  const due = await createDue(college);

  await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 4000));

  expect(
    await readStoredDocuments(notificationEventCollection.getPath(college.institutionId)),
  ).toMatchObject([
    {
      title: 'A fee receipt is ready',
      body: 'Receipt 000001: ₹4,000 received.',
      recipients: [{ membershipId: college.student.id }],
      includesParents: true,
    },
  ]);
});

test("a receipt's PDF goes to the linked parent and not to another student", async () => {
  const input = buildPayment(college, await createDue(college), 4000);
  const { paymentId } = await runCommand(college.admin, 'recordPayment', input);
  const otherStudent = await createMember(college, 'student');

  const link = await runCommand(college.parent, 'exportReceipt', { paymentId });
  const refusal = await getRefusal(runCommand(otherStudent, 'exportReceipt', { paymentId }));

  expect(link.fileName).toBe('Receipt-000001.pdf');
  expect((await downloadFile(link)).toString('latin1', 0, 5)).toBe('%PDF-');
  expect(refusal.code).toBe('permission-denied');
});
