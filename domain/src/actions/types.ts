import type { CalendarDate } from '../dates';
import { defineCollection, defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';
import type { RuleCode } from '../recommendations/types';
import type { ActionSubject } from './subjects';

export const ACTION_STATUSES = ['open', 'inProgress', 'done', 'dropped'] as const;

export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const ACTION_STATUS_LABELS: Record<ActionStatus, string> = {
  open: 'Open',
  inProgress: 'In progress',
  done: 'Done',
  dropped: 'Dropped',
};

export const UNFINISHED_STATUSES: ActionStatus[] = ['open', 'inProgress'];

/** The figure that an action sets out to move. */
export interface ActionFigure {
  label: string;
  /** `level` is the 0–3 attainment scale. */
  unit: 'percent' | 'level';
  /** Null while there is not enough data. */
  value: number | null;
  /** The limits that a displayed percentage must not be rounded across. */
  thresholdsPct: number[];
}

export interface Action {
  id: string;
  title: string;
  description: string;
  status: ActionStatus;
  dueDate: CalendarDate;
  owner: PersonReference;
  createdBy: PersonReference;
  subject: ActionSubject;
  /** "Arjun Nair", "CO3 · Data Structures"; null without a subject. */
  subjectLabel: string | null;
  /** The subject's term, else the term that was current when the action was opened. */
  termId: string | null;
  /** Set for an action on a CO or a PO. */
  programmeId: string | null;
  /** Null without a subject. `readSubjectFigure` gives today's figure. */
  openingFigure: ActionFigure | null;
  sourceRuleCode: RuleCode | null;
  /** Everyone who can read and comment, apart from the admins. */
  viewerMembershipIds: string[];
  commentCount: number;
  createdAt: number;
  closedAt: number | null;
}

export interface ActionComment {
  id: string;
  author: PersonReference;
  body: string;
  createdAt: number;
}

/** Keyed by term id. A status that an owner has never had has no key. */
export interface ActionTally {
  countsByOwnerId: Record<string, Partial<Record<ActionStatus, number>>>;
}

export const actionCollection = defineInstitutionCollection<Action>('actions');
export const actionTallyCollection = defineInstitutionCollection<ActionTally>('actionTallies');
export const actionCommentCollection = defineCollection<
  ActionComment,
  [institutionId: string, actionId: string]
>((institutionId, actionId) => `institutions/${institutionId}/actions/${actionId}/comments`);
