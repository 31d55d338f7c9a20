import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { ROLES } from '../people/types';
import { createTextSchema, idSchema } from '../schemas';
import { AUDIENCE_KINDS } from './types';

export const MAX_NOTICE_BODY_LENGTH = 4000;

const noticeReferenceSchema = yup.object({ noticeId: idSchema });

export const noticesCommands = {
  postNotice: defineCommand<{ noticeId: string }>()({
    schema: yup.object({
      audienceKind: yup.string().required('Choose who gets it.').oneOf(AUDIENCE_KINDS),
      /** The programme id, course id or role; null for the whole institution. */
      audienceId: yup
        .string()
        .nullable()
        .defined()
        .when('audienceKind', ([kind], schema) => {
          if (kind === 'institution') return schema.max(128);
          return kind === 'role' ? idSchema.oneOf(ROLES, 'Choose one.') : idSchema;
        }),
      title: createTextSchema('Enter a title.', 120),
      body: createTextSchema('Write the notice.', MAX_NOTICE_BODY_LENGTH),
      requiresAcknowledgement: yup.boolean().required(),
    }),
    roles: ['admin', 'faculty'],
    moduleName: 'notices',
  }),

  acknowledgeNotice: defineCommand()({
    schema: noticeReferenceSchema,
    roles: ROLES,
    moduleName: 'notices',
  }),

  withdrawNotice: defineCommand()({
    schema: noticeReferenceSchema,
    roles: ['admin', 'faculty'],
    moduleName: 'notices',
  }),
} satisfies CommandTable;
