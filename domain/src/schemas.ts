import * as yup from 'yup';

import { isCalendarDate } from './dates';

/** A document id or map key. It cannot address another collection or an inherited property. */
export const idSchema = yup
  .string()
  .required('Choose one.')
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/, { message: 'Choose one.', excludeEmptyString: true })
  .notOneOf(Object.getOwnPropertyNames(Object.prototype), 'Choose one.');

export const emailSchema = yup
  .string()
  .trim()
  .lowercase()
  .required('Enter an e-mail address.')
  .max(254, 'That e-mail address is too long.')
  .email('Enter an e-mail address like name@college.edu.')
  .matches(/@.+\./, {
    message: 'Enter an e-mail address like name@college.edu.',
    excludeEmptyString: true,
  });

export const calendarDateSchema = yup
  .string()
  .required('Choose a date.')
  .test('calendar-date', 'Choose a date.', (text) => !text || isCalendarDate(text));

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength: number): yup.StringSchema<string> {
  return yup.string().trim().defined().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Trimmed, required text. `requiredMessage` is shown beside an empty field. */
export function createTextSchema(
  requiredMessage: string,
  maxLength: number,
): yup.StringSchema<string> {
  return createOptionalTextSchema(maxLength).required(requiredMessage);
}
