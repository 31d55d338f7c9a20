import * as yup from 'yup';

import { createTextSchema } from '../schemas';

/** The security rules enforce the same maximum length. */
export const profileSchema = yup.object({ displayName: createTextSchema('Enter your name.', 100) });

export type ProfileInput = yup.InferType<typeof profileSchema>;
