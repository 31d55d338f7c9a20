import * as yup from 'yup';

import { normalizeRollNumber } from '../files/rollNumbers';
import { createTextSchema, emailSchema, idSchema } from '../schemas';
import { ROLES } from './types';

function convertEmptyToNull(text: unknown): unknown {
  return text === '' ? null : text;
}

/** Trimmed text in which an empty or missing value is null. */
function createNullableTextSchema(
  maxLength: number,
): yup.StringSchema<string | null, object, null, 'd'> {
  return yup
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .transform(convertEmptyToNull)
    .defined()
    .nullable()
    .default(null);
}

export const nameSchema = createTextSchema('Enter a name.', 100);
export const optionalEmailSchema = emailSchema
  .transform(convertEmptyToNull)
  .nullable()
  .default(null);
export const optionalIdSchema = idSchema.transform(convertEmptyToNull).nullable().default(null);
export const batchSchema = createNullableTextSchema(20);
/** Upper case, so that "a" and "A" are one section. */
export const sectionSchema = createNullableTextSchema(10).uppercase();
export const rollNumberSchema = createNullableTextSchema(30).transform((text: unknown) =>
  typeof text === 'string' ? normalizeRollNumber(text) : text,
);
export const roleSchema = yup.string().required('Choose a role.').oneOf(ROLES, 'Choose a role.');

export const personSchema = yup.object({
  role: roleSchema,
  name: nameSchema,
  email: optionalEmailSchema.when('role', ([role], schema) =>
    role === 'student' ? schema : schema.required('Enter an e-mail address.'),
  ),
  rollNumber: rollNumberSchema.when('role', ([role], schema) =>
    role === 'student' ? schema.required('Enter a roll number.') : schema,
  ),
  programmeId: optionalIdSchema.when('role', ([role], schema) =>
    role === 'student' ? schema.required('Choose a programme.') : schema,
  ),
  batch: batchSchema,
  section: sectionSchema,
  mentorId: optionalIdSchema,
});

export type PersonInput = yup.InferType<typeof personSchema>;

/** The values for the rows of a roster that lack them. */
export const rosterDefaultsSchema = yup.object({
  role: roleSchema,
  programmeId: optionalIdSchema,
  batch: batchSchema,
  section: sectionSchema,
});

export type RosterDefaults = yup.InferType<typeof rosterDefaultsSchema>;
