import { uniqBy } from 'es-toolkit';
import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { type Course, MAX_OUTCOMES_PER_COURSE } from '../courses/types';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../schemas';
import { FEEDBACK_FORM_KINDS, RATING_VALUES } from './types';

/** Two strengths and two improvement areas need four items. */
export const MIN_FORM_ITEM_COUNT = 4;
export const MAX_FORM_ITEM_COUNT = 12;
/** The comments of the largest course must fit one 1 MiB document. */
export const MAX_COMMENT_LENGTH = 500;

export const RATING_MESSAGE = 'Choose a rating from 1 to 5.';

const answerSchema = yup.object({
  id: idSchema,
  rating: yup.number<number>().required(RATING_MESSAGE).oneOf(RATING_VALUES, RATING_MESSAGE),
});

/** The rating of one form item or CO. */
export type Answer = yup.InferType<typeof answerSchema>;

export const answerListSchema = yup
  .array(answerSchema)
  .required()
  .test(
    'unique-ids',
    'Rate each question once.',
    (answers) => uniqBy(answers ?? [], (answer) => answer?.id).length === answers?.length,
  );

const feedbackItemSchema = yup.object({
  label: createTextSchema('Enter a short name.', 24),
  statement: createTextSchema('Enter the statement to rate.', 120),
});

export interface CourseToRate extends Pick<Course, 'id' | 'termId' | 'code' | 'title' | 'faculty'> {
  isRated: boolean;
}

export const feedbackCommands = {
  saveFeedbackForm: defineCommand()({
    schema: yup.object({
      kind: yup.string().required().oneOf(FEEDBACK_FORM_KINDS),
      items: yup
        .array(feedbackItemSchema)
        .required()
        .min(MIN_FORM_ITEM_COUNT, `Keep at least ${MIN_FORM_ITEM_COUNT} items.`)
        .max(MAX_FORM_ITEM_COUNT, `Use at most ${MAX_FORM_ITEM_COUNT} items.`)
        .test(
          'unique-labels',
          'Give each item its own short name.',
          (items) =>
            uniqBy(items ?? [], (item) => String(item?.label).toLowerCase()).length ===
            items?.length,
        ),
    }),
    roles: ['admin'],
    moduleName: 'feedback',
  }),

  /** A command, because any document that a client reads also tells it when it was written. */
  listCoursesToRate: defineCommand<CourseToRate[]>()({
    schema: yup.object({}),
    roles: ['student'],
    moduleName: 'feedback',
    storesResult: false,
  }),

  submitCourseFeedback: defineCommand()({
    schema: yup.object({
      courseId: idSchema,
      ratings: answerListSchema.max(MAX_FORM_ITEM_COUNT),
      confidences: answerListSchema.max(MAX_OUTCOMES_PER_COURSE),
      comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
    }),
    roles: ['student'],
    moduleName: 'feedback',
    // A stored result would hold the student's id beside a digest of their answers.
    storesResult: false,
  }),

  rateStudentSkills: defineCommand()({
    schema: yup.object({
      courseId: idSchema,
      studentId: idSchema,
      ratings: answerListSchema.min(1, 'Rate at least one skill.').max(MAX_FORM_ITEM_COUNT),
    }),
    roles: ['faculty'],
    moduleName: 'feedback',
  }),
} satisfies CommandTable;
