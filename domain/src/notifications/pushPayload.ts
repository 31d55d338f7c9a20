import * as yup from 'yup';

import { idSchema } from '../schemas';

/** The data of a push message: enough to open its subject and mark it read. */
export const pushPayloadSchema = yup.object({
  notificationId: idSchema,
  institutionId: idSchema,
  membershipId: idSchema,
  linkPath: yup.string().required(),
});

export type PushPayload = yup.InferType<typeof pushPayloadSchema>;
