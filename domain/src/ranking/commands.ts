import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { MAX_ACADEMIC_YEAR, MIN_ACADEMIC_YEAR } from '../fees/academicYears';
import { DATE_ORDERS } from '../files/readDate';
import { EXPORT_FORMATS, type FileLink, uploadedFileSchema } from '../files/types';
import { idSchema } from '../schemas';
import type { FacultySheet } from './parseFacultySheet';
import { createTableSchema, facultyValuesSchema } from './schemas';
import { FIGURE_TABLES, findFigureTable } from './tables';
import type { FigureValues } from './types';

const ADMINS = { roles: ['admin'], moduleName: 'accreditation' } as const;

export const NIRF_FORMATS = ['pdf', 'xlsx'] as const;

export type NirfFormat = (typeof NIRF_FORMATS)[number];

export interface FacultyImportPreview extends Omit<FacultySheet, 'rows'> {
  rowCount: number;
  /** The first few, so that the admin can see that the columns were read correctly. */
  sampleRows: FacultySheet['rows'];
}

const yearSchema = yup.number().required().integer().min(MIN_ACADEMIC_YEAR).max(MAX_ACADEMIC_YEAR);

const tableValuesSchema = yup
  .mixed<FigureValues>()
  .required()
  .when('tableId', ([tableId], schema) => {
    const table = findFigureTable(tableId);
    return table ? createTableSchema(table) : schema;
  });

const facultyFileSchema = yup.object({
  file: uploadedFileSchema,
  dateOrder: yup.string().oneOf(DATE_ORDERS).nullable().defined(),
});

export const rankingCommands = {
  saveYearlyFigures: defineCommand()({
    ...ADMINS,
    schema: yup.object({
      tableId: yup
        .string()
        .required()
        .oneOf(FIGURE_TABLES.map(({ id }) => id)),
      scopeId: idSchema,
      year: yearSchema,
      values: tableValuesSchema,
    }),
  }),
  saveFacultyRecord: defineCommand()({
    ...ADMINS,
    schema: yup.object({
      recordId: idSchema.nullable().defined(),
      programmeId: idSchema.nullable().defined(),
      values: facultyValuesSchema,
    }),
  }),
  deleteFacultyRecord: defineCommand()({ ...ADMINS, schema: yup.object({ recordId: idSchema }) }),
  /** Adds a row for each faculty member in People whose name the table lacks. */
  prefillFacultyTable: defineCommand<{ addedCount: number }>()({ ...ADMINS, schema: yup.object() }),
  previewFacultyImport: defineCommand<FacultyImportPreview>()({
    ...ADMINS,
    schema: facultyFileSchema,
    storesResult: false,
  }),
  /** Replaces the faculty table. */
  importFacultyTable: defineCommand<{ rowCount: number }>()({
    ...ADMINS,
    schema: facultyFileSchema,
  }),
  exportFacultyTable: defineCommand<FileLink>()({
    ...ADMINS,
    schema: yup.object({ format: yup.string().required().oneOf(EXPORT_FORMATS) }),
    storesResult: false,
  }),
  exportNirfTables: defineCommand<FileLink>()({
    ...ADMINS,
    schema: yup.object({ year: yearSchema, format: yup.string().required().oneOf(NIRF_FORMATS) }),
    storesResult: false,
  }),
} satisfies CommandTable;
