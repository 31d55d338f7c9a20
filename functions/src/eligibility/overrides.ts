import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { describeDecision } from '@sopan/domain/eligibility/describeChecks';
import { decideEligibility } from '@sopan/domain/eligibility/evaluateRules';
import {
  type EligibilityOverride,
  type EligibilityStatus,
  eligibilityStatusCollection,
} from '@sopan/domain/eligibility/types';
import { RefusalError } from '@sopan/domain/errors';
import { termCollection } from '@sopan/domain/institution/types';
import { getStudentReportId } from '@sopan/domain/reports/types';
import { pick } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { getReference, requireDocument } from '../database';

/** Returns the status as it was, and the student and term as the audit log names them. */
async function replaceOverride(
  { transaction, institution }: CommandContext,
  { termId, studentId }: CommandInput<'withdrawEligibilityOverride'>,
  override: EligibilityOverride | null,
): Promise<{ previousStatus: EligibilityStatus; subject: string }> {
  const statusId = getStudentReportId(termId, studentId);
  const path = eligibilityStatusCollection.getDocumentPath(institution.id, statusId);
  const termPath = termCollection.getDocumentPath(institution.id, termId);
  const term = await requireDocument(transaction, termPath, 'term');
  const status = await requireDocument(transaction, path, 'enrolment');
  if (term.status === 'closed') {
    throw new RefusalError('failed-precondition', `termId=${termId} is closed`, {
      userMessage: `${term.name} is closed, so its eligibility can't be changed.`,
    });
  }
  transaction.set(getReference(path), { ...status, ...decideEligibility(status.checks, override) });
  return {
    previousStatus: status,
    subject: `${status.name} (${status.rollNumber}) in ${term.name}`,
  };
}

export async function overrideEligibility(
  context: CommandContext,
  input: CommandInput<'overrideEligibility'>,
): Promise<null> {
  const { isEligible, note } = input;
  const author = pick(context.actor, ['id', 'name']);
  const override = { isEligible, note, author, createdAt: context.now };
  const { subject } = await replaceOverride(context, input, override);
  const decision = describeDecision(override).toLowerCase();
  context.recordAudit('overrides', `Marked ${subject} ${decision}: ${note}`);
  return null;
}

export async function withdrawEligibilityOverride(
  context: CommandContext,
  input: CommandInput<'withdrawEligibilityOverride'>,
): Promise<null> {
  const { previousStatus, subject } = await replaceOverride(context, input, null);
  if (previousStatus.override) {
    context.recordAudit('overrides', `Withdrew the eligibility override for ${subject}.`);
  }
  return null;
}
