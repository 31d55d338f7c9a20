import { uniq } from 'es-toolkit';
import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { EXPORT_FORMATS, type FileLink } from '../files/types';
import type { JobReference } from '../jobs/types';
import { createTextSchema, idSchema } from '../schemas';
import { ATTENDANCE_SCOPES, CUSTOM_METRICS, MAX_CUSTOM_RULE_COUNT } from './types';

const MINIMUM_MESSAGE = 'Enter a whole number from 1 to 100.';

const customRuleSchema = yup.object({
  name: createTextSchema('Name the rule.', 40),
  metric: yup.string().required().oneOf(CUSTOM_METRICS),
  minimumPct: yup
    .number()
    .typeError(MINIMUM_MESSAGE)
    .required(MINIMUM_MESSAGE)
    .integer(MINIMUM_MESSAGE)
    .min(1, MINIMUM_MESSAGE)
    .max(100, MINIMUM_MESSAGE),
});

const studentTermFields = { termId: idSchema, studentId: idSchema };
const adminOptions = { roles: ['admin'], moduleName: 'eligibility' } as const;

export const eligibilityCommands = {
  /** The job applies the rules to every student of the open terms. */
  saveEligibilityRules: defineCommand<JobReference>()({
    ...adminOptions,
    schema: yup.object({
      attendanceScope: yup.string().required().oneOf(ATTENDANCE_SCOPES),
      requiresNoOverdue: yup.boolean().required(),
      customRules: yup
        .array(customRuleSchema)
        .required()
        .max(MAX_CUSTOM_RULE_COUNT, `Use at most ${MAX_CUSTOM_RULE_COUNT} rules of your own.`)
        .test('unique-names', 'Give each rule a different name.', (rules = []) => {
          const names = rules.map((rule) => String(rule?.name ?? '').toLowerCase()).filter(Boolean);
          return uniq(names).length === names.length;
        }),
    }),
  }),
  overrideEligibility: defineCommand()({
    ...adminOptions,
    schema: yup.object({
      ...studentTermFields,
      isEligible: yup.boolean().required(),
      note: createTextSchema('Write why you are overriding the rules.', 500),
    }),
  }),
  withdrawEligibilityOverride: defineCommand()({
    ...adminOptions,
    schema: yup.object(studentTermFields),
  }),
  exportEligibility: defineCommand<FileLink>()({
    ...adminOptions,
    storesResult: false,
    schema: yup.object({
      termId: idSchema,
      programmeId: idSchema.nullable().defined(),
      section: yup.string().max(100).nullable().defined(),
      isEligible: yup.boolean().nullable().defined(),
      format: yup.string().required().oneOf(EXPORT_FORMATS),
    }),
  }),
} satisfies CommandTable;
