import { sumBy } from 'es-toolkit';
import * as yup from 'yup';

import { isCalendarDate } from '../dates';
import { createTextSchema } from '../schemas';
import { FACULTY_FIELDS } from './faculty';
import type { FigureField, FigureTable, FigureValues, SumCheck } from './types';

const MAX_COUNT = 999_999;
/** ₹10,000 crore. */
const MAX_AMOUNT_PAISE = 1e13;
const MAX_TEXT_LENGTH = 100;

function createNumberSchema(max: number, message: string): yup.NumberSchema {
  return yup.number().typeError(message).min(0, message).max(max, message);
}

function createFieldSchema(field: FigureField): yup.Schema {
  switch (field.kind) {
    case 'count': {
      const max = field.max ?? MAX_COUNT;
      const message = `Enter a whole number from 0 to ${max}.`;
      return createNumberSchema(max, message).integer(message);
    }
    case 'decimal': {
      const max = field.max ?? MAX_COUNT;
      return createNumberSchema(max, `Enter a number from 0 to ${max}.`);
    }
    case 'amount':
      return createNumberSchema(MAX_AMOUNT_PAISE, 'Enter at most ₹10,000 crore.').integer();
    case 'text':
      return yup
        .string()
        .transform((text) => (typeof text === 'string' ? text.trim() || null : text))
        .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);
    case 'date':
      return yup
        .string()
        .test('calendar-date', 'Choose a date.', (text) => text == null || isCalendarDate(text));
    case 'choice':
      return yup.string().oneOf(
        field.options.map(({ value }) => value),
        'Choose one.',
      );
  }
}

function createShape(fields: FigureField[]): Record<string, yup.Schema> {
  return Object.fromEntries(
    fields.map((field) => [field.id, createFieldSchema(field).nullable().default(null)]),
  );
}

/** Null when the check passes, or while one of its fields is empty. */
function describeSumError(check: SumCheck, values: FigureValues): string | null {
  const { partIds, totalIds, relation, totalDescription } = check;
  if (![...partIds, ...totalIds].every((id) => Number.isFinite(values[id]))) return null;
  const partSum = sumBy(partIds, (id) => Number(values[id]));
  const total = sumBy(totalIds, (id) => Number(values[id]));
  if (relation === 'equals' ? partSum === total : partSum <= total) return null;
  const subject = partIds.length === 1 ? 'This is' : 'These add up to';
  return `${subject} ${partSum}, but ${totalDescription} ${total}.`;
}

/** A failed sum is reported beside the last of its parts. */
export function createTableSchema({ fields, checks = [] }: FigureTable): yup.AnyObjectSchema {
  let schema = yup.object(createShape(fields)).default(undefined).required();
  for (const check of checks) {
    schema = schema.test((values, { path, createError }) => {
      const message = describeSumError(check, (values ?? {}) as FigureValues);
      return message === null || createError({ path: `${path}.${check.partIds.at(-1)}`, message });
    });
  }
  return schema;
}

const facultyShape = createShape(FACULTY_FIELDS);

export const facultyValuesSchema = yup
  .object({
    ...facultyShape,
    name: createTextSchema('Enter the name.', MAX_TEXT_LENGTH),
    leavingDate: (facultyShape.leavingDate as yup.StringSchema).test(
      'after-joining',
      'The leaving date is before the joining date.',
      (leavingDate, { parent }) => !leavingDate || leavingDate >= (parent.joiningDate ?? ''),
    ),
  })
  .required() as unknown as yup.ObjectSchema<FigureValues>;
