import * as yup from 'yup';

import {
  ASSESSMENT_KINDS,
  BLOOM_LEVELS,
  type BloomLevel,
  MAX_ASSESSMENTS_PER_COURSE,
  MAX_ITEMS_PER_ASSESSMENT,
  MAX_OUTCOMES_PER_COURSE,
} from '../courses/types';
import { parseMarks } from '../numbers';
import { calendarDateSchema, createTextSchema, idSchema } from '../schemas';
import { findDuplicateLabelIndex } from './itemLabels';

export const MAX_ITEM_MARKS = 1000;
export const MAX_ITEM_LABEL_LENGTH = 30;
export const MAX_TOTAL_WEIGHT_PCT = 100;
export const TOO_MANY_ITEMS_MESSAGE = `An assessment can have at most ${MAX_ITEMS_PER_ASSESSMENT} questions.`;

/** A non-negative number with at most two decimals. Typed text may use a decimal comma. */
function createDecimalSchema(requiredMessage: string): yup.NumberSchema<number> {
  return yup
    .number()
    .transform((_, input: unknown) => {
      if (input === '' || input === null || input === undefined) return undefined;
      return typeof input === 'object' ? NaN : (parseMarks(String(input)) ?? NaN);
    })
    .typeError('Enter a number with at most two decimals.')
    .required(requiredMessage);
}

export const maxMarksSchema = createDecimalSchema('Enter the maximum marks.')
  .moreThan(0, 'The maximum must be more than 0.')
  .max(MAX_ITEM_MARKS, `The maximum can't be more than ${MAX_ITEM_MARKS}.`);

const weightSchema = createDecimalSchema('Enter a weight, or 0 for practice.').max(
  MAX_TOTAL_WEIGHT_PCT,
  `A weight can't be more than ${MAX_TOTAL_WEIGHT_PCT}%.`,
);

const bestCountSchema = yup.number().required().integer().min(1, 'At least one must count.');

export const outcomeFieldsSchema = yup.object({
  code: createTextSchema('Enter a code, such as CO1.', 12),
  statement: createTextSchema('Say what students will be able to do.', 300),
});

export const assessmentFieldsSchema = yup.object({
  name: createTextSchema('Enter a name, such as Midterm 1.', 60),
  kind: yup.string().required('Choose a kind.').oneOf(ASSESSMENT_KINDS, 'Choose a kind.'),
  date: calendarDateSchema,
  weightPct: weightSchema,
});

export const itemFieldsSchema = yup.object({
  label: createTextSchema('Enter a label, such as Q1a.', MAX_ITEM_LABEL_LENGTH),
  maxMarks: maxMarksSchema,
  coIds: yup
    .array(idSchema)
    .required()
    .min(1, 'Choose at least one outcome.')
    .max(MAX_OUTCOMES_PER_COURSE),
  bloomLevel: yup
    .number<BloomLevel>()
    .required('Choose a Bloom level.')
    .oneOf(BLOOM_LEVELS, 'Choose a Bloom level.'),
});

export const itemListSchema = yup
  .array(itemFieldsSchema.required())
  .required()
  .max(MAX_ITEMS_PER_ASSESSMENT, TOO_MANY_ITEMS_MESSAGE)
  .test('unique-labels', (items, { path, createError }) => {
    // A list test runs before the elements are validated, so an element may be malformed.
    const labels = (items ?? []).slice(0, MAX_ITEMS_PER_ASSESSMENT).map((item) => item?.label);
    const index = findDuplicateLabelIndex(labels.map((label) => String(label ?? '')));
    const message = 'Another question has this label.';
    return index < 0 || createError({ path: `${path}[${index}].label`, message });
  });

export const choiceGroupFieldsSchema = yup.object({
  bestCount: bestCountSchema,
  questions: yup
    .array(
      yup
        .object({ itemIds: yup.array(idSchema).required().min(1).max(MAX_ITEMS_PER_ASSESSMENT) })
        .required(),
    )
    .required()
    .min(2, 'Choose at least two questions.')
    .max(MAX_ITEMS_PER_ASSESSMENT),
});

export const assessmentGroupFieldsSchema = yup.object({
  name: createTextSchema('Enter a name, such as Class tests.', 60),
  weightPct: weightSchema,
  bestCount: bestCountSchema,
  assessmentIds: yup
    .array(idSchema)
    .required()
    .min(1, 'Choose the assessments that share this weight.')
    .max(MAX_ASSESSMENTS_PER_COURSE),
});

export type OutcomeFields = yup.InferType<typeof outcomeFieldsSchema>;
export type AssessmentFields = yup.InferType<typeof assessmentFieldsSchema>;
export type ItemFields = yup.InferType<typeof itemFieldsSchema>;
export type ChoiceGroupFields = yup.InferType<typeof choiceGroupFieldsSchema>;
export type AssessmentGroupFields = yup.InferType<typeof assessmentGroupFieldsSchema>;
