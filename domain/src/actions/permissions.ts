import type { CalendarDate } from '../dates';
import type { Membership } from '../people/types';
import { ADMINS_TARGET, type Recommendation } from '../recommendations/types';
import { type Action, UNFINISHED_STATUSES } from './types';

type Actor = Pick<Membership, 'id' | 'role' | 'menteeIds'>;

export function canViewAction(actor: Actor, action: Action): boolean {
  return actor.role === 'admin' || action.viewerMembershipIds.includes(actor.id);
}

/** Title, owner and due date. A student cannot rewrite what staff assigned to them. */
export function canEditAction(actor: Actor, { owner, createdBy, subject }: Action): boolean {
  if (actor.role === 'admin' || actor.id === createdBy.id) return true;
  const isMentor = subject.kind === 'student' && actor.menteeIds.includes(subject.studentId);
  return actor.role === 'faculty' && (actor.id === owner.id || isMentor);
}

export function canSetActionStatus(actor: Actor, action: Action): boolean {
  return actor.id === action.owner.id || canEditAction(actor, action);
}

export function isActionOverdue({ status, dueDate }: Action, today: CalendarDate): boolean {
  return UNFINISHED_STATUSES.includes(status) && dueDate < today;
}

/** Only its target dismisses a recommendation. */
export function isRecommendationTarget(actor: Actor, { targetId }: Recommendation): boolean {
  return targetId === (actor.role === 'admin' ? ADMINS_TARGET.id : actor.id);
}

export function canActOnRecommendation(actor: Actor, recommendation: Recommendation): boolean {
  return (
    actor.role === 'admin' ||
    isRecommendationTarget(actor, recommendation) ||
    actor.menteeIds.includes(recommendation.targetId)
  );
}
