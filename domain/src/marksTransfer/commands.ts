import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { MAX_ITEMS_PER_ASSESSMENT, MAX_STUDENTS_PER_COURSE } from '../courses/types';
import { EXPORT_FORMATS, type FileLink, uploadedFileSchema, type Worksheet } from '../files/types';
import { parseMarks } from '../numbers';
import {
  itemListSchema,
  MAX_ITEM_LABEL_LENGTH,
  maxMarksSchema,
  TOO_MANY_ITEMS_MESSAGE,
} from '../planning/schemas';
import type { MarkValue } from '../records/types';
import { createTextSchema, idSchema } from '../schemas';

/** Null erases the stored mark. */
export type ImportedMark = MarkValue | 'unchanged';

/** About 3 MB of writes. A commit may hold 10 MiB in production, but only 4 MiB on the emulator. */
export const MAX_CELLS_PER_IMPORT = 25_000;

export const ROUNDING_MODES = ['nearest', 'up', 'none'] as const;

export type RoundingMode = (typeof ROUNDING_MODES)[number];

function isImportedMark(value: unknown): value is ImportedMark {
  if (typeof value === 'number') return parseMarks(String(value)) !== null;
  return value === null || value === 'absent' || value === 'unchanged';
}

/** One check per row instead of a schema per cell, because an import can hold thousands of cells. */
const importedMarksSchema = yup
  .mixed(
    (value): value is ImportedMark[] =>
      Array.isArray(value) &&
      value.length <= MAX_ITEMS_PER_ASSESSMENT &&
      value.every(isImportedMark),
  )
  .required();

const itemIndexesSchema = yup
  .array(yup.number().required().integer().min(0))
  .required()
  .min(1)
  .max(MAX_ITEMS_PER_ASSESSMENT);

const formatSchema = yup.string().required().oneOf(EXPORT_FORMATS);
const assessmentKey = { courseId: idSchema, assessmentId: idSchema };

export const marksTransferCommands = {
  /** Returns the worksheets that have a roll number column. The phone builds the preview from them. */
  readMarksFile: defineCommand<{ worksheets: Worksheet[] }>()({
    schema: yup.object({ ...assessmentKey, file: uploadedFileSchema.required() }),
    roles: ['faculty'],
    storesResult: false,
  }),
  /** `marks` follows `labels`. `newItems` and `eitherOrPairs` apply only to an empty assessment. */
  importMarks: defineCommand<{ changedCellCount: number; createdItemCount: number }>()({
    schema: yup
      .object({
        ...assessmentKey,
        newItems: itemListSchema,
        eitherOrPairs: yup
          .array(yup.array(itemIndexesSchema).required().length(2))
          .required()
          .max(MAX_ITEMS_PER_ASSESSMENT),
        labels: yup
          .array(createTextSchema('A column has no label.', MAX_ITEM_LABEL_LENGTH))
          .required()
          .max(MAX_ITEMS_PER_ASSESSMENT, TOO_MANY_ITEMS_MESSAGE),
        rows: yup
          .array(yup.object({ studentId: idSchema, marks: importedMarksSchema }).required())
          .required()
          .max(
            MAX_STUDENTS_PER_COURSE,
            `A course can have at most ${MAX_STUDENTS_PER_COURSE} students.`,
          ),
      })
      .test(
        'cell-count',
        'Import this sheet in two parts.',
        ({ labels, rows }) => (labels?.length ?? 0) * (rows?.length ?? 0) <= MAX_CELLS_PER_IMPORT,
      ),
    roles: ['faculty'],
  }),
  exportMarksSheet: defineCommand<FileLink>()({
    schema: yup.object({
      ...assessmentKey,
      includesMarks: yup.boolean().required(),
      format: formatSchema,
    }),
    roles: ['faculty', 'admin'],
    storesResult: false,
  }),
  exportInternalMarks: defineCommand<FileLink>()({
    schema: yup.object({
      courseId: idSchema,
      scaledMaxMarks: maxMarksSchema,
      rounding: yup.string().required().oneOf(ROUNDING_MODES),
      format: formatSchema,
    }),
    roles: ['faculty', 'admin'],
    storesResult: false,
  }),
} satisfies CommandTable;
