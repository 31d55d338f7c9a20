import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import type { MappingStrength } from '../courses/types';
import { createTextSchema, idSchema } from '../schemas';
import {
  assessmentFieldsSchema,
  assessmentGroupFieldsSchema,
  choiceGroupFieldsSchema,
  itemFieldsSchema,
  itemListSchema,
  outcomeFieldsSchema,
} from './schemas';

const MAX_MAPPING_CELL_COUNT = 600;
const STAFF_ROLES = ['faculty', 'admin'] as const;

const courseKey = { courseId: idSchema };
const assessmentKey = { courseId: idSchema, assessmentId: idSchema };
const recordKey = { id: idSchema };

/** False refuses the deletion when marks exist, which covers marks that the caller has not seen. */
const deletesMarksSchema = yup.boolean().required();

/**
 * A `save…` or `update…` command carries `original`: the record as the form first showed it, or
 * null for a new one. See `mergeEdit`.
 */
export const planningCommands = {
  saveCourseOutcome: defineCommand<{ coId: string }>()({
    schema: outcomeFieldsSchema.shape({
      ...courseKey,
      original: outcomeFieldsSchema.shape(recordKey).nullable().default(null),
    }),
    roles: STAFF_ROLES,
  }),
  deleteCourseOutcome: defineCommand()({
    schema: yup.object({ ...courseKey, coId: idSchema }),
    roles: STAFF_ROLES,
  }),
  /** Changes the listed cells only. */
  setMappingStrengths: defineCommand()({
    schema: yup.object({
      ...courseKey,
      cells: yup
        .array(
          yup
            .object({
              coId: idSchema,
              poId: idSchema,
              strength: yup.number<MappingStrength | 0>().required().oneOf([0, 1, 2, 3]),
            })
            .required(),
        )
        .required()
        .max(MAX_MAPPING_CELL_COUNT),
    }),
    roles: STAFF_ROLES,
  }),
  saveAssessment: defineCommand<{ assessmentId: string }>()({
    schema: assessmentFieldsSchema.shape({
      ...courseKey,
      original: assessmentFieldsSchema.shape(recordKey).nullable().default(null),
    }),
    roles: STAFF_ROLES,
  }),
  deleteAssessment: defineCommand()({
    schema: yup.object({ ...assessmentKey, deletesMarks: deletesMarksSchema }),
    roles: STAFF_ROLES,
  }),
  saveAssessmentGroup: defineCommand<{ groupId: string }>()({
    schema: assessmentGroupFieldsSchema.shape({
      ...courseKey,
      original: assessmentGroupFieldsSchema.shape(recordKey).nullable().default(null),
    }),
    roles: STAFF_ROLES,
  }),
  deleteAssessmentGroup: defineCommand()({
    schema: yup.object({ ...courseKey, groupId: idSchema }),
    roles: STAFF_ROLES,
  }),
  addItems: defineCommand<{ itemIds: string[] }>()({
    schema: yup.object({ ...assessmentKey, items: itemListSchema.min(1, 'Add a question.') }),
    roles: STAFF_ROLES,
  }),
  updateItem: defineCommand()({
    schema: itemFieldsSchema.shape({
      ...assessmentKey,
      original: itemFieldsSchema.shape(recordKey).required(),
    }),
    roles: STAFF_ROLES,
  }),
  deleteItem: defineCommand()({
    schema: yup.object({ ...assessmentKey, itemId: idSchema, deletesMarks: deletesMarksSchema }),
    roles: STAFF_ROLES,
  }),
  saveChoiceGroup: defineCommand<{ choiceGroupId: string }>()({
    schema: choiceGroupFieldsSchema.shape({
      ...assessmentKey,
      original: choiceGroupFieldsSchema.shape(recordKey).nullable().default(null),
    }),
    roles: STAFF_ROLES,
  }),
  deleteChoiceGroup: defineCommand()({
    schema: yup.object({ ...assessmentKey, choiceGroupId: idSchema }),
    roles: STAFF_ROLES,
  }),
  /** Copies the plan of `sourceCourseId` to `courseId`, whose own plan must be empty. */
  copyCoursePlan: defineCommand<{ unmatchedPoCodes: string[] }>()({
    schema: yup.object({ ...courseKey, sourceCourseId: idSchema }),
    roles: STAFF_ROLES,
  }),
  /** `fillsBlanks` gives 0 for the skipped compulsory items of partly filled rows. */
  lockAssessment: defineCommand<{ filledCellCount: number }>()({
    schema: yup.object({ ...assessmentKey, fillsBlanks: yup.boolean().required() }),
    roles: ['faculty'],
  }),
  reopenAssessment: defineCommand()({
    schema: yup.object({
      ...assessmentKey,
      reason: createTextSchema('Say why the marks need to change.', 300),
    }),
    roles: ['admin'],
  }),
} satisfies CommandTable;
