import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { type PersonReference, ROLES } from '../people/types';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../schemas';
import { actionSubjectSchema } from './subjects';
import { ACTION_STATUSES, type ActionFigure } from './types';

export const MAX_ACTION_TITLE_LENGTH = 120;
export const MAX_COMMENT_LENGTH = 2000;
const MAX_DISMISSED_FINDING_COUNT = 2000;

/** Parents read and comment, but do not run actions. */
export const MANAGING_ROLES = ['admin', 'faculty', 'student'] as const;

/** A finding id joins up to three document ids. */
const findingIdSchema = yup
  .string()
  .required()
  .matches(/^[A-Za-z][\w-]{0,400}$/);

export const actionFieldsSchema = yup.object({
  title: createTextSchema('Say what will be done.', MAX_ACTION_TITLE_LENGTH),
  description: createOptionalTextSchema(2000),
  ownerId: idSchema,
  dueDate: calendarDateSchema,
});

const findingSourceSchema = yup.object({ recommendationId: idSchema, findingId: findingIdSchema });

export type FindingSource = yup.InferType<typeof findingSourceSchema>;

export interface OwnerCandidate extends PersonReference {
  /** "Mentor", "Student", "Course faculty". */
  relation: string;
}

export interface ActionDraft {
  subjectLabel: string | null;
  figure: ActionFigure | null;
  /** The suggested owner first. An admin may also choose any other staff member. */
  ownerCandidates: OwnerCandidate[];
}

export const actionsCommands = {
  getActionDraft: defineCommand<ActionDraft>()({
    schema: yup.object({ subject: actionSubjectSchema, actionId: idSchema.nullable().defined() }),
    roles: MANAGING_ROLES,
    moduleName: 'actions',
    storesResult: false,
  }),
  /** With a `source` that already has an action, returns that action and creates none. */
  createAction: defineCommand<{ actionId: string; isNew: boolean }>()({
    schema: actionFieldsSchema.shape({
      subject: actionSubjectSchema,
      source: findingSourceSchema.nullable().default(null),
    }),
    roles: MANAGING_ROLES,
    moduleName: 'actions',
  }),
  updateAction: defineCommand()({
    schema: actionFieldsSchema.shape({ actionId: idSchema }),
    roles: MANAGING_ROLES,
    moduleName: 'actions',
  }),
  setActionStatus: defineCommand()({
    schema: yup.object({
      actionId: idSchema,
      status: yup.string().required().oneOf(ACTION_STATUSES, 'Choose a status.'),
    }),
    roles: MANAGING_ROLES,
    moduleName: 'actions',
  }),
  addActionComment: defineCommand()({
    schema: yup.object({
      actionId: idSchema,
      body: createTextSchema('Write a comment.', MAX_COMMENT_LENGTH),
    }),
    roles: ROLES,
    moduleName: 'actions',
  }),
  /** Today's figure. The server reads it because not every viewer may read the report behind it. */
  getActionFigure: defineCommand<ActionFigure | null>()({
    schema: yup.object({ actionId: idSchema }),
    roles: ROLES,
    moduleName: 'actions',
    storesResult: false,
  }),
  dismissFindings: defineCommand()({
    schema: yup.object({
      recommendationId: idSchema,
      findingIds: yup.array(findingIdSchema).required().min(1).max(MAX_DISMISSED_FINDING_COUNT),
    }),
    roles: MANAGING_ROLES,
  }),
} satisfies CommandTable;
