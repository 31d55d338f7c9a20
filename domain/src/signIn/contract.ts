import * as yup from 'yup';

import { emailSchema } from '../schemas';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export const requestCodeSchema = yup.object({ email: emailSchema });

export const verifyCodeSchema = yup.object({
  email: emailSchema,
  code: yup
    .string()
    .trim()
    .required('Enter the 6-digit code.')
    .matches(/^\d{6}$/, 'Enter the 6-digit code.'),
});

export type RequestCodeInput = yup.InferType<typeof requestCodeSchema>;
export type VerifyCodeInput = yup.InferType<typeof verifyCodeSchema>;

export interface VerifyCodeResult {
  customToken: string;
}
