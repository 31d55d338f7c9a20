import { mapValues, pickBy } from 'es-toolkit';
import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import type { FileLink } from '../files/types';
import { MAX_PROGRAMME_OUTCOME_COUNT } from '../institution/schemas';
import type { JobReference } from '../jobs/types';
import { batchSchema } from '../people/schemas';
import { idSchema } from '../schemas';
import type { Readiness } from './readiness';
import { PACK_FORMATS, SURVEY_KINDS } from './types';

const MAX_SURVEY_RATING = 100;
const MAX_RESPONSE_COUNT = 100_000;

const ADMINS = { roles: ['admin'], moduleName: 'accreditation' } as const;
const STAFF = { roles: ['admin', 'faculty'], moduleName: 'accreditation' } as const;

const packScopeSchema = yup
  .object({ programmeId: idSchema, termId: idSchema.nullable().defined(), batch: batchSchema })
  .test(
    'term-or-batch',
    'Choose a term or a batch.',
    (scope) => (scope?.termId === null) !== (scope?.batch === null),
  );

const courseSchema = yup.object({ courseId: idSchema });

function createWholeNumberSchema(min: number, max: number): yup.NumberSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return yup
    .number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

const averageSchema = yup
  .number()
  .typeError('Enter a number.')
  .nullable()
  .min(0, 'Enter 0 or more.')
  .test('within-scale', (average, { from, createError }) => {
    const { maxRating } = from?.[1]?.value ?? {};
    const exceedsScale = typeof maxRating === 'number' && (average ?? 0) > maxRating;
    return !exceedsScale || createError({ message: `The scale ends at ${maxRating}.` });
  });

/** Keyed by PO id; null is an outcome that the survey did not ask about. */
const averagesSchema = yup.lazy((averages?: Record<string, unknown> | null) => {
  const poIds = Object.keys(averages ?? {});
  if (poIds.length > MAX_PROGRAMME_OUTCOME_COUNT) {
    return yup.object().test('outcome-count', 'There are too many outcomes.', () => false);
  }
  const knownAverages = pickBy(averages ?? {}, (_, poId) => idSchema.isValidSync(poId));
  return yup
    .object(mapValues(knownAverages, () => averageSchema))
    .required()
    .test('has-average', 'Enter the average for at least one outcome.', (values) =>
      Object.values(values ?? {}).some((average) => average !== null),
    );
}) as yup.Lazy<Record<string, number | null>>;

export const accreditationCommands = {
  getPackReadiness: defineCommand<Readiness>()({
    ...ADMINS,
    schema: packScopeSchema,
    storesResult: false,
  }),
  generatePack: defineCommand<JobReference>()({ ...ADMINS, schema: packScopeSchema }),
  getCourseFileReadiness: defineCommand<Readiness>()({
    ...STAFF,
    schema: courseSchema,
    storesResult: false,
  }),
  generateCourseFile: defineCommand<JobReference>()({ ...STAFF, schema: courseSchema }),
  getPackLink: defineCommand<FileLink>()({
    ...STAFF,
    schema: yup.object({ packId: idSchema, format: yup.string().required().oneOf(PACK_FORMATS) }),
    storesResult: false,
  }),
  saveSurvey: defineCommand<{ surveyId: string }>()({
    ...ADMINS,
    schema: yup.object({
      surveyId: idSchema.nullable().defined(),
      programmeId: idSchema,
      kind: yup.string().required('Choose one.').oneOf(SURVEY_KINDS),
      termId: idSchema,
      batch: batchSchema,
      responseCount: createWholeNumberSchema(1, MAX_RESPONSE_COUNT),
      maxRating: createWholeNumberSchema(2, MAX_SURVEY_RATING),
      averageByPoId: averagesSchema,
    }),
  }),
  deleteSurvey: defineCommand()({ ...ADMINS, schema: yup.object({ surveyId: idSchema }) }),
} satisfies CommandTable;
