import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { RefusalError } from '@sopan/domain/errors';
import type { ReceiptReference } from '@sopan/domain/fees/commands';
import { formatRupees } from '@sopan/domain/fees/money';
import { getReferenceKey } from '@sopan/domain/fees/payments';
import type { ClaimInput } from '@sopan/domain/fees/schemas';
import {
  MAX_PENDING_CLAIMS_PER_STUDENT,
  type PaymentClaim,
  paymentClaimCollection,
} from '@sopan/domain/fees/types';
import { buildLinkPath } from '@sopan/domain/links';
import { membershipCollection } from '@sopan/domain/people/types';
import { pick } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference, requireDocument } from '../database';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';
import {
  assertFeeAccess,
  buildJustification,
  describeStudent,
  requireStudent,
  toFeeStudent,
} from './feeStudents';
import { readPayableDues, recordPayment } from './payments';

const MAX_NOTIFIED_ADMIN_COUNT = 50;

function writeClaim({ transaction, institution }: CommandContext, claim: PaymentClaim): void {
  const path = paymentClaimCollection.getDocumentPath(institution.id, claim.id);
  transaction.set(getReference(path), claim);
}

async function assertClaimIsNew(
  { transaction, institution }: CommandContext,
  { studentId, reference }: ClaimInput,
): Promise<void> {
  const { docs } = await transaction.get(
    getCollection(paymentClaimCollection.getPath(institution.id))
      .where('studentId', '==', studentId)
      .where('status', '==', 'pending'),
  );
  const referenceKey = getReferenceKey(reference);
  const twin = docs.find((document) => getReferenceKey(document.data().reference) === referenceKey);
  if (referenceKey !== null && twin) {
    throw new RefusalError('failed-precondition', `reference is used by claimId=${twin.id}`, {
      userMessage: 'A payment with this reference is already waiting for the college to confirm.',
      fieldName: 'reference',
    });
  }
  if (docs.length >= MAX_PENDING_CLAIMS_PER_STUDENT) {
    throw new RefusalError('resource-exhausted', `pendingCount=${docs.length} is the limit`, {
      userMessage: `${docs.length} payments are already waiting. Add this one once the college has confirmed them.`,
    });
  }
}

async function readAdminIds(institutionId: string): Promise<string[]> {
  const { docs } = await getCollection(membershipCollection.getPath(institutionId))
    .where('role', '==', 'admin')
    .where('status', '==', 'active')
    .limit(MAX_NOTIFIED_ADMIN_COUNT)
    .get();
  return docs.map(({ id }) => id);
}

export async function submitPaymentClaim(
  context: CommandContext,
  input: ClaimInput,
): Promise<{ claimId: string }> {
  const { transaction, institution, actor, now } = context;
  assertFeeAccess(context, input.studentId);
  const student = await requireStudent(context, input.studentId);
  const dues = await readPayableDues(context, input);
  await assertClaimIsNew(context, input);
  const adminIds = await readAdminIds(institution.id);

  const claim: PaymentClaim = {
    id: createId(),
    ...toFeeStudent(student),
    ...pick(input, ['amountPaise', 'method', 'reference', 'paidOn']),
    dueIds: dues.map(({ id }) => id),
    dueTitles: dues.map(({ title }) => title),
    status: 'pending',
    submittedBy: pick(actor, ['id', 'name']),
    createdAt: now,
    decline: null,
  };
  writeClaim(context, claim);
  const linkPath = buildLinkPath('PaymentClaims');
  writeNotificationEvent(transaction, institution.id, {
    deduplicationKey: `claim:${claim.id}`,
    kind: 'fees',
    moduleName: 'fees',
    title: 'A payment needs confirming',
    body: `${actor.name} recorded ${formatRupees(claim.amountPaise)} for ${describeStudent(claim)}.`,
    recipients: adminIds.map((membershipId) => ({ membershipId, linkPath })),
    includesParents: false,
    createdAt: now,
  });
  return { claimId: claim.id };
}

async function requirePendingClaim(
  { transaction, institution }: CommandContext,
  claimId: string,
): Promise<PaymentClaim> {
  const path = paymentClaimCollection.getDocumentPath(institution.id, claimId);
  const claim = await requireDocument(transaction, path, 'payment');
  if (claim.status === 'pending') return claim;
  throw new RefusalError('failed-precondition', `claimId=${claimId} has status=${claim.status}`, {
    userMessage: `This payment has already been ${claim.status}.`,
  });
}

export async function confirmPaymentClaim(
  context: CommandContext,
  { claimId, allowsUsedReference }: CommandInput<'confirmPaymentClaim'>,
): Promise<ReceiptReference> {
  const claim = await requirePendingClaim(context, claimId);
  const receipt = await recordPayment(context, { ...claim, allowsUsedReference });
  writeClaim(context, { ...claim, status: 'confirmed' });
  return receipt;
}

export async function declinePaymentClaim(
  context: CommandContext,
  { claimId, reason }: CommandInput<'declinePaymentClaim'>,
): Promise<null> {
  const claim = await requirePendingClaim(context, claimId);
  const amount = formatRupees(claim.amountPaise);
  writeClaim(context, {
    ...claim,
    status: 'declined',
    decline: buildJustification(context, reason),
  });
  const linkPath = buildLinkPath('StudentFees', { studentId: claim.studentId });
  writeNotificationEvent(context.transaction, context.institution.id, {
    deduplicationKey: `declinedClaim:${claimId}`,
    kind: 'fees',
    moduleName: 'fees',
    title: 'A payment you recorded was declined',
    body: `${amount} for ${claim.studentName}: ${reason}`,
    recipients: [{ membershipId: claim.submittedBy.id, linkPath }],
    includesParents: false,
    createdAt: context.now,
  });
  context.recordAudit(
    'fees',
    `Declined the ${amount} that ${claim.submittedBy.name} recorded for ${describeStudent(claim)}: ${reason}`,
  );
  return null;
}
