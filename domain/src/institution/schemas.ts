import * as yup from 'yup';

import { countDaysBetween, isCalendarDate, TIME_ZONES, type TimeZone } from '../dates';
import { roundTo } from '../numbers';
import { calendarDateSchema, createTextSchema, idSchema } from '../schemas';
import { NBA_OUTCOME_SET_NAMES } from './nbaOutcomes';

export const MAX_TERM_COUNT = 60;
/** The most values that a Firestore `in` filter takes. */
export const MAX_OPEN_TERM_COUNT = 30;
export const MAX_PROGRAMME_COUNT = 100;
export const MAX_PROGRAMME_OUTCOME_COUNT = 20;
export const MAX_LOGO_SIZE_BYTES = 2 * 1024 * 1024;
export const MAX_LOGO_SIDE_PIXELS = 1024;
export const BRAND_COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

const MAX_TERM_DURATION_DAYS = 400;

/** Null creates the record; an id edits it. */
export const editedIdSchema = idSchema.nullable().defined();

export const reasonSchema = createTextSchema('Give a reason for the audit log.', 300);

function createPercentageSchema(minimumPct: number): yup.NumberSchema<number> {
  const message = `Enter a whole number from ${minimumPct} to 100.`;
  return yup
    .number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(minimumPct, message)
    .max(100, message);
}

function createLowerLevelSchema(higherLevel: 2 | 3): yup.NumberSchema<number> {
  return createPercentageSchema(1).test(
    'level-order',
    `Keep this below level ${higherLevel}.`,
    (valuePct, { parent }) => !(valuePct >= parent[`level${higherLevel}Pct`]),
  );
}

export const institutionProfileSchema = yup.object({
  name: createTextSchema("Enter your college's name.", 120),
  brandColor: yup
    .string()
    .trim()
    .uppercase()
    .nullable()
    .defined()
    .max(7, 'Enter a colour like #0F766E.')
    .matches(BRAND_COLOR_PATTERN, 'Enter a colour like #0F766E.'),
  timeZone: yup
    .string()
    .required('Choose a time zone.')
    .oneOf(Object.keys(TIME_ZONES) as TimeZone[], 'Choose a time zone.'),
});

export const calculationSettingsSchema = yup.object({
  coThresholdPct: createPercentageSchema(1),
  level3Pct: createPercentageSchema(1),
  level2Pct: createLowerLevelSchema(3),
  level1Pct: createLowerLevelSchema(2),
  minAttendancePct: createPercentageSchema(0),
  isPredictionDamped: yup.boolean().required(),
  coMethod: yup
    .string()
    .required()
    .oneOf(['pooled', 'weighted'] as const, 'Choose a method.'),
  internalWeightPct: createPercentageSchema(0),
  poMethod: yup
    .string()
    .required()
    .oneOf(['weightedMean', 'strengthScaled'] as const, 'Choose a method.'),
  directWeightPct: createPercentageSchema(0),
});

export const termSchema = yup.object({
  termId: editedIdSchema,
  name: createTextSchema('Enter a name, such as Odd 2026.', 40),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.test('term-duration', (endDate, { parent, createError }) => {
    if (!isCalendarDate(endDate) || !isCalendarDate(parent.startDate)) return true;
    const durationDays = countDaysBetween(parent.startDate, endDate);
    if (durationDays <= 0) return createError({ message: 'Choose a date after the start.' });
    return (
      durationDays <= MAX_TERM_DURATION_DAYS ||
      createError({ message: `A term can last at most ${MAX_TERM_DURATION_DAYS} days.` })
    );
  }),
});

export const programmeSchema = yup.object({
  programmeId: editedIdSchema,
  name: createTextSchema('Enter a name, such as B.E. Computer Science.', 100),
  code: createTextSchema('Enter a short code, such as CSE.', 16).uppercase(),
  /** Read only when the programme is created. */
  outcomeSet: yup
    .string()
    .required('Choose one.')
    .oneOf([...NBA_OUTCOME_SET_NAMES, 'none'] as const, 'Choose one.'),
});

const TARGET_MESSAGE = 'Enter a target from 0.1 to 3, with at most two decimals.';

export const programmeOutcomeSchema = yup.object({
  programmeId: idSchema,
  outcomeId: editedIdSchema,
  kind: yup
    .string()
    .required('Choose one.')
    .oneOf(['po', 'pso'] as const, 'Choose one.'),
  code: createTextSchema('Enter a code, such as PO1.', 8).uppercase(),
  statement: createTextSchema('Say what a graduate can do.', 500),
  target: yup
    .number()
    .typeError(TARGET_MESSAGE)
    .required(TARGET_MESSAGE)
    .min(0.1, TARGET_MESSAGE)
    .max(3, TARGET_MESSAGE)
    .test('two-decimals', TARGET_MESSAGE, (target) => roundTo(target, 2) === target),
});
