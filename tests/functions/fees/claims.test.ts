import {
  type FeeDue,
  MAX_PENDING_CLAIMS_PER_STUDENT,
  paymentClaimCollection,
} from '@sopan/domain/fees/types';
import { notificationEventCollection } from '@sopan/domain/notifications/events';

import { type College, createCollege } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { readStoredDocuments } from '../../support/database';
import { buildPayment, createDue, readDue } from '../../support/fees';

let college: College;
let due: FeeDue;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
  due = await createDue(college);
});

function submitClaim(claimedDue = due, reference = 'UPI 401233907715') {
  const input = buildPayment(college, claimedDue, 4000, { method: 'online', reference });
  return runCommand(college.parent, 'submitPaymentClaim', input);
}

function readEvents() {
  return readStoredDocuments(notificationEventCollection.getPath(college.institutionId));
}

test('a claim changes no due and notifies the admins', async () => {
  await submitClaim();

  expect(await readDue(college, due)).toEqual(due);
  expect(await readEvents()).toMatchObject([
    { title: 'A payment needs confirming', recipients: [{ membershipId: college.admin.id }] },
  ]);
});

test('confirming a claim issues one receipt', async () => {
  const input = { ...(await submitClaim()), allowsUsedReference: true };

  const receipt = await runCommand(college.admin, 'confirmPaymentClaim', input);

  const refusal = await getRefusal(runCommand(college.admin, 'confirmPaymentClaim', input));
  expect(refusal.userMessage).toBe('This payment has already been confirmed.');
  expect(receipt.receiptNumber).toBe(1);
  expect(await readDue(college, due)).toMatchObject({ paidPaise: 400_000 });
});

test('declining a claim tells the parent why', async () => {
  const { claimId } = await submitClaim();

  await runCommand(college.admin, 'declinePaymentClaim', { claimId, reason: 'Not in our bank' });

  expect(
    await readStoredDocuments(paymentClaimCollection.getPath(college.institutionId)),
  ).toMatchObject([{ status: 'declined', decline: { reason: 'Not in our bank' } }]);
  expect(await readEvents()).toContainEqual(
    expect.objectContaining({
      body: '₹4,000 for Aditi Rao: Not in our bank',
      recipients: [expect.objectContaining({ membershipId: college.parent.id })],
    }),
  );
});

test('a claim that the counter has overtaken cannot be confirmed', async () => {
  const input = { ...(await submitClaim()), allowsUsedReference: false };
  await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 10_000));

  const refusal = await getRefusal(runCommand(college.admin, 'confirmPaymentClaim', input));

  expect(refusal.userMessage).toBe('Nothing is left to pay on this due.');
});

test('a parent cannot claim for a student who is not linked', async () => {
  const otherDue = await createDue(college, { student: college.students[1] });

  expect(await getRefusal(submitClaim(otherDue))).toMatchObject({ code: 'permission-denied' });
});

test('a reference cannot wait twice', async () => {
  await submitClaim();

  expect(await getRefusal(submitClaim())).toMatchObject({ fieldName: 'reference' });
});

test('pending claims are limited per student', async () => {
  for (let index = 0; index < MAX_PENDING_CLAIMS_PER_STUDENT; index++) {
    await submitClaim(due, `90${index}`);
  }

  expect(await getRefusal(submitClaim())).toMatchObject({ code: 'resource-exhausted' });
});
