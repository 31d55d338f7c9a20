import * as yup from 'yup';

import { uploadedFileSchema } from '../files/types';
import { editedIdSchema, MAX_PROGRAMME_COUNT } from '../institution/schemas';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../schemas';
import { MAX_STUDENTS_PER_COURSE } from './types';

export const MAX_FACULTY_PER_COURSE = 12;
export const MAX_LAB_BATCH_COUNT = 6;

const MAX_SECTION_COUNT = 30;
const MAX_BATCHES_PER_PROGRAMME = 8;

/** A batch or section as stored on memberships; null matches the students who have none. */
const groupNameSchema = yup.string().nullable().defined().max(60);

export const courseCodeSchema = createTextSchema('Enter a code, such as CS301.', 20).uppercase();
export const courseTitleSchema = createTextSchema('Enter the course title.', 120);

export const courseSchema = yup.object({
  courseId: editedIdSchema,
  termId: idSchema.required('Choose a term.'),
  programmeId: idSchema.required('Choose a programme.'),
  code: courseCodeSchema,
  title: courseTitleSchema,
  facultyIds: yup
    .array(idSchema)
    .required()
    .min(1, 'Choose at least one faculty member.')
    .max(MAX_FACULTY_PER_COURSE, `Choose at most ${MAX_FACULTY_PER_COURSE} faculty members.`),
});

export const sectionEnrolmentSchema = yup.object({
  courseId: idSchema,
  programmeId: idSchema,
  batch: groupNameSchema,
  sections: yup
    .array(groupNameSchema)
    .required()
    .min(1, 'Choose at least one section.')
    .max(MAX_SECTION_COUNT, `Choose at most ${MAX_SECTION_COUNT} sections.`),
  /** Per section; 1 leaves the lab batches as they are. */
  labBatchCount: yup.number().required().integer().min(1).max(MAX_LAB_BATCH_COUNT),
});

export const studentSelectionSchema = yup.object({
  courseId: idSchema,
  studentIds: yup
    .array(idSchema)
    .required()
    .min(1, 'Choose at least one student.')
    .max(MAX_STUDENTS_PER_COURSE, `Choose at most ${MAX_STUDENTS_PER_COURSE} students.`),
});

export const labBatchSchema = yup.object({
  courseId: idSchema,
  studentId: idSchema,
  /** Empty takes the student out of their lab batch. */
  labBatch: createOptionalTextSchema(12).uppercase(),
});

export const courseImportSchema = yup.object({
  termId: idSchema,
  /** For rows that name no programme. */
  programmeId: editedIdSchema,
  file: uploadedFileSchema,
});

export const rolloverSchema = yup.object({
  sourceTermId: idSchema,
  targetTermId: idSchema.notOneOf([yup.ref('sourceTermId')], 'Choose another term.'),
  keepsFaculty: yup.boolean().required(),
  groups: yup
    .array(
      yup.object({
        programmeId: idSchema,
        sourceBatch: groupNameSchema,
        /** Null copies the courses without students. */
        targetBatch: groupNameSchema,
      }),
    )
    .required()
    .min(1, 'Choose at least one group of courses.')
    .max(MAX_PROGRAMME_COUNT * MAX_BATCHES_PER_PROGRAMME),
});

export type RolloverInput = yup.InferType<typeof rolloverSchema>;
