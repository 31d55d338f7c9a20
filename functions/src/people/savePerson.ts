import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { RefusalError } from '@sopan/domain/errors';
import { programmeCollection } from '@sopan/domain/institution/types';
import { toPersonReference } from '@sopan/domain/people/links';
import { getEmailKey, getRollNumberKey } from '@sopan/domain/people/memberKeys';
import {
  buildMembership,
  changeEmail,
  describeChanges,
  formatPerson,
} from '@sopan/domain/people/memberships';
import type { PersonInput } from '@sopan/domain/people/schemas';
import { type Membership, ROLE_LABELS } from '@sopan/domain/people/types';

import { findMembersByKeys } from '../access/memberKeyIndex';
import {
  createLastAdminError,
  isLastAdmin,
  requireCurrentMember,
} from '../access/queryMemberships';
import { saveMembershipEdits } from '../access/saveMembershipEdits';
import type { CommandContext } from '../commands/types';
import { createId, requireDocument } from '../database';
import { startJob } from '../jobs/defineJob';
import { invitationJob } from './invitationJob';

/** A removed member keeps their roll number and e-mail, so that they can be restored. */
async function assertUnique(
  { transaction, institution }: CommandContext,
  membership: Membership,
  fieldName: 'email' | 'rollNumber',
): Promise<void> {
  const { id, role, email, rollNumber } = membership;
  const key = fieldName === 'email' ? getEmailKey(role, email) : getRollNumberKey(rollNumber);
  const [holder] = await findMembersByKeys(transaction, institution.id, [key]);
  if (!holder || holder.id === id) return;
  const hint = holder.status === 'removed' ? ' They were removed, and you can restore them.' : '';
  const label = fieldName === 'email' ? 'e-mail' : 'roll number';
  throw new RefusalError('invalid-argument', `${fieldName} is held by membershipId=${holder.id}`, {
    userMessage: `${holder.name} already has this ${label}.${hint}`,
    fieldName,
  });
}

async function readStudentFields(
  { transaction, institution }: CommandContext,
  { rollNumber, programmeId, batch, section, mentorId }: PersonInput,
): Promise<Partial<Membership>> {
  if (programmeId !== null) {
    const path = programmeCollection.getDocumentPath(institution.id, programmeId);
    await requireDocument(transaction, path, 'programme');
  }
  const mentor =
    mentorId === null
      ? null
      : await requireCurrentMember(transaction, institution.id, {
          membershipId: mentorId,
          role: 'faculty',
        });
  return { rollNumber, programmeId, batch, section, mentor: mentor && toPersonReference(mentor) };
}

async function applyInput(
  context: CommandContext,
  membership: Membership,
  input: PersonInput,
): Promise<Membership> {
  const hasNewAddress = input.email !== null && input.email !== membership.email;
  const next: Membership = {
    ...changeEmail(membership, input.email),
    ...(hasNewAddress && { invitationStatus: 'pending' }),
    ...(input.role === 'student' && (await readStudentFields(context, input))),
    name: input.name,
  };
  await assertUnique(context, next, 'rollNumber');
  await assertUnique(context, next, 'email');
  return next;
}

export async function invitePerson(
  context: CommandContext,
  input: CommandInput<'invitePerson'>,
): Promise<{ membershipId: string }> {
  const { transaction, institution, now } = context;
  const { role, name, childId } = input;
  const id = createId();
  const blank = buildMembership({ id, institutionId: institution.id, role, name, createdAt: now });
  const person = await applyInput(context, blank, input);
  const child =
    role === 'parent' && childId !== null
      ? await requireCurrentMember(transaction, institution.id, {
          membershipId: childId,
          role: 'student',
        })
      : null;

  await saveMembershipEdits(transaction, institution.id, [
    { previous: null, next: person },
    ...(child
      ? [{ previous: child, next: { ...child, parentIds: [...child.parentIds, id] } }]
      : []),
  ]);
  if (person.email !== null) {
    startJob(context, invitationJob, { invitationStatus: 'pending', membershipId: id });
  }
  const roleText = child ? `a parent of ${formatPerson(child)}` : ROLE_LABELS[role].toLowerCase();
  context.recordAudit('people', `Added ${formatPerson(person)} as ${roleText}.`);
  return { membershipId: id };
}

export async function updatePerson(
  context: CommandContext,
  input: CommandInput<'updatePerson'>,
): Promise<null> {
  const { transaction, institution } = context;
  const previous = await requireCurrentMember(transaction, institution.id, input);
  const next = await applyInput(context, previous, input);
  const isEmailChanged = next.email !== previous.email;
  if (isEmailChanged && (await isLastAdmin(transaction, previous))) {
    throw createLastAdminError(previous, "The only admin's e-mail can't be changed.");
  }

  await saveMembershipEdits(transaction, institution.id, [{ previous, next }]);
  if (isEmailChanged && next.email !== null) {
    startJob(context, invitationJob, { invitationStatus: 'pending', membershipId: next.id });
  }
  const changes = describeChanges(previous, next);
  if (changes.length > 0) {
    context.recordAudit('people', `Changed ${formatPerson(previous)}: ${changes.join('; ')}.`);
  }
  return null;
}
