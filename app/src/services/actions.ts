import {
  type Action,
  actionCollection,
  type ActionComment,
  actionCommentCollection,
  type ActionTally,
  actionTallyCollection,
  UNFINISHED_STATUSES,
} from '@sopan/domain/actions/types';
import type { CalendarDate } from '@sopan/domain/dates';

import {
  type CountDescriptor,
  describeCount,
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type Filter,
  type QueryDescriptor,
} from './reads/descriptors';

const PAGE_SIZE = 30;

export type ActionView = 'unfinished' | 'overdue' | 'inProgress' | 'done' | 'dropped';

export interface ActionFilter {
  view: ActionView;
  /** Null for an admin, who sees every action. */
  viewerId: string | null;
  ownerId: string | null;
  today: CalendarDate;
}

function buildFilters({ view, viewerId, ownerId, today }: ActionFilter): Filter<Action>[] {
  const statuses = view === 'unfinished' || view === 'overdue' ? UNFINISHED_STATUSES : [view];
  const filters: Filter<Action>[] = [['status', 'in', statuses]];
  if (viewerId !== null) filters.push(['viewerMembershipIds', 'array-contains', viewerId]);
  if (ownerId !== null) filters.push(['owner.id', '==', ownerId]);
  if (view === 'overdue') filters.push(['dueDate', '<', today]);
  return filters;
}

/** Unfinished actions are listed soonest first, finished ones latest first. */
export function describeActions(
  institutionId: string,
  filter: ActionFilter,
): QueryDescriptor<Action> {
  const isFinished = filter.view === 'done' || filter.view === 'dropped';
  return describeQuery(actionCollection.getPath(institutionId), {
    where: buildFilters(filter),
    orderBy: [['dueDate', isFinished ? 'desc' : 'asc']],
    limit: PAGE_SIZE,
  });
}

export function describeActionCount(institutionId: string, filter: ActionFilter): CountDescriptor {
  return describeCount(actionCollection.getPath(institutionId), buildFilters(filter));
}

export function describeAction(
  institutionId: string,
  actionId: string,
): DocumentDescriptor<Action> {
  return describeDocument(actionCollection.getDocumentPath(institutionId, actionId));
}

/** Newest first. */
export function describeActionComments(
  institutionId: string,
  actionId: string,
): QueryDescriptor<ActionComment> {
  return describeQuery(actionCommentCollection.getPath(institutionId, actionId), {
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
}

export function describeActionTally(
  institutionId: string,
  termId: string,
): DocumentDescriptor<ActionTally> {
  return describeDocument(actionTallyCollection.getDocumentPath(institutionId, termId));
}
