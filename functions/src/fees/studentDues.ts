import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { formatDate } from '@sopan/domain/dates';
import { RefusalError } from '@sopan/domain/errors';
import { addWaiver } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import { findExcessMessage } from '@sopan/domain/fees/payments';
import { type FeeDue, feeDueCollection } from '@sopan/domain/fees/types';

import type { CommandContext } from '../commands/types';
import { requireDocument } from '../database';
import { requireFeeHead } from './feeHeads';
import { buildJustification, describeStudent, requireStudent, toFeeStudent } from './feeStudents';
import { buildPlannedDues, readDues } from './newDues';
import { saveDues } from './saveDues';

export function assertAmountFits(dues: FeeDue[], amountPaise: number): void {
  const userMessage = findExcessMessage(dues, amountPaise);
  if (userMessage === null) return;
  throw new RefusalError(
    'failed-precondition',
    `amountPaise=${amountPaise} exceeds the balance of dueIds=${dues.map(({ id }) => id)}`,
    { userMessage, fieldName: 'amountPaise' },
  );
}

function requireDue({ transaction, institution }: CommandContext, dueId: string): Promise<FeeDue> {
  const path = feeDueCollection.getDocumentPath(institution.id, dueId);
  return requireDocument(transaction, path, 'due');
}

export async function createStudentDues(
  context: CommandContext,
  input: CommandInput<'createStudentDues'>,
): Promise<{ dueIds: string[] }> {
  const { transaction, institution } = context;
  const [student, feeHead] = await Promise.all([
    requireStudent(context, input.studentId),
    requireFeeHead(transaction, institution.id, input.feeHeadId),
  ]);
  const dues = buildPlannedDues([student], feeHead, input);
  const dueIds = dues.map(({ id }) => id);
  const storedDues = await readDues(transaction, institution.id, dueIds);
  const existingDue = storedDues.find(Boolean);
  if (existingDue) {
    throw new RefusalError('failed-precondition', `dueId=${existingDue.id} already exists`, {
      userMessage: `${student.name} already has ${feeHead.name} due on ${formatDate(existingDue.dueDate)}.`,
      fieldName: `dueDates[${storedDues.indexOf(existingDue)}]`,
    });
  }

  await saveDues(context, [], dues);
  context.recordAudit(
    'fees',
    `Billed ${describeStudent(toFeeStudent(student))} ${formatRupees(input.amountPaise)} for ${feeHead.name}.`,
  );
  return { dueIds };
}

export async function waiveDue(
  context: CommandContext,
  { dueId, amountPaise, reason }: CommandInput<'waiveDue'>,
): Promise<null> {
  const due = await requireDue(context, dueId);
  assertAmountFits([due], amountPaise);
  const waiver = { amountPaise, ...buildJustification(context, reason) };
  await saveDues(context, [due], [addWaiver(due, waiver)]);
  context.recordAudit(
    'fees',
    `Waived ${formatRupees(amountPaise)} of ${due.title} for ${describeStudent(due)}: ${reason}`,
  );
  return null;
}

export async function deleteDue(
  context: CommandContext,
  { dueId, reason }: CommandInput<'deleteDue'>,
): Promise<null> {
  const due = await requireDue(context, dueId);
  if (due.hasReceipt) {
    throw new RefusalError('failed-precondition', `dueId=${dueId} has a receipt`, {
      userMessage: 'This due is on a receipt, so it stays for the records. Waive what is left.',
    });
  }
  await saveDues(context, [due], []);
  context.recordAudit(
    'fees',
    `Deleted ${due.title} (${formatRupees(due.amountPaise)}) for ${describeStudent(due)}: ${reason}`,
  );
  return null;
}
