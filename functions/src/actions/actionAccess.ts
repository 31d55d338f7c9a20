import type { OwnerCandidate } from '@sopan/domain/actions/commands';
import type { ActionSubject } from '@sopan/domain/actions/subjects';
import { type Action, actionCollection } from '@sopan/domain/actions/types';
import { RefusalError } from '@sopan/domain/errors';
import {
  type Membership,
  membershipCollection,
  type PersonReference,
  ROLE_LABELS,
} from '@sopan/domain/people/types';
import { uniqBy } from 'es-toolkit';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { readDocument, requireDocument } from '../database';
import { type ResolvedSubject, resolveSubject } from './resolveSubject';

export async function requireAction(
  { transaction, institution, actor }: CommandContext,
  actionId: string,
  isAllowed: (actor: Membership, action: Action) => boolean,
): Promise<Action> {
  const path = actionCollection.getDocumentPath(institution.id, actionId);
  const action = await requireDocument(transaction, path, 'action');
  if (!isAllowed(actor, action)) {
    throw createAccessError(`membershipId=${actor.id} is refused on actionId=${actionId}`);
  }
  return action;
}

/** Resolves a subject that the caller may open an action on. */
export async function requireOwnSubject(
  { transaction, institution, actor }: CommandContext,
  subject: ActionSubject,
): Promise<ResolvedSubject> {
  const resolvedSubject = await resolveSubject(transaction, institution.id, subject);
  const isResponsible = resolvedSubject.responsiblePeople.some(({ id }) => id === actor.id);
  if (actor.role !== 'admin' && subject.kind !== 'none' && !isResponsible) {
    throw createAccessError(
      `membershipId=${actor.id} is not linked to subject kind=${subject.kind}`,
    );
  }
  return resolvedSubject;
}

/** A student can only take an action on themselves. */
export function listOwnerCandidates(actor: Membership, subject: ResolvedSubject): OwnerCandidate[] {
  const caller = { id: actor.id, name: actor.name, relation: ROLE_LABELS[actor.role] };
  if (actor.role === 'student') return [caller];
  return uniqBy([...subject.responsiblePeople, caller], ({ id }) => id);
}

export async function requireOwner(
  { transaction, institution, actor }: CommandContext,
  subject: ResolvedSubject,
  ownerId: string,
): Promise<PersonReference> {
  const owner = await readDocument(
    transaction,
    membershipCollection.getDocumentPath(institution.id, ownerId),
  );
  const isCandidate = listOwnerCandidates(actor, subject).some(({ id }) => id === ownerId);
  const isAssignedStaff =
    actor.role === 'admin' && (owner?.role === 'faculty' || owner?.role === 'admin');
  if (!owner || owner.status === 'removed' || !(isCandidate || isAssignedStaff)) {
    throw new RefusalError('invalid-argument', `ownerId=${ownerId} cannot own this action`, {
      userMessage: "This person can't own this action. Choose someone else.",
      fieldName: 'ownerId',
    });
  }
  return { id: owner.id, name: owner.name };
}

export function assertDueDateAhead({ today }: CommandContext, dueDate: string): void {
  if (dueDate >= today) return;
  throw new RefusalError('invalid-argument', `dueDate=${dueDate} is before today=${today}`, {
    userMessage: 'Choose today or a later date.',
    fieldName: 'dueDate',
  });
}
