import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import type { FileLink } from '../files/types';
import type { DeletionImpact } from '../institution/deletion';
import type { JobReference } from '../jobs/types';
import { idSchema } from '../schemas';
import type { CourseImportEntry } from './planCourseImport';
import type { RolloverGroup } from './rollover';
import {
  courseImportSchema,
  courseSchema,
  labBatchSchema,
  rolloverSchema,
  sectionEnrolmentSchema,
  studentSelectionSchema,
} from './schemas';

const roles = ['admin'] as const;
const courseIdSchema = yup.object({ courseId: idSchema });

export const coursesCommands = {
  saveCourse: defineCommand<{ courseId: string }>()({ schema: courseSchema, roles }),
  previewCourseDeletion: defineCommand<DeletionImpact>()({
    schema: courseIdSchema,
    roles,
    storesResult: false,
  }),
  deleteCourse: defineCommand()({ schema: courseIdSchema, roles }),

  /** A student who was withdrawn from the course stays withdrawn. */
  enrolSections: defineCommand<{ addedCount: number }>()({ schema: sectionEnrolmentSchema, roles }),
  /** Also enrols withdrawn students again. */
  enrolStudents: defineCommand<{ addedCount: number }>()({ schema: studentSelectionSchema, roles }),
  withdrawStudents: defineCommand()({ schema: studentSelectionSchema, roles }),
  setLabBatch: defineCommand()({ schema: labBatchSchema, roles }),

  exportCourseTemplate: defineCommand<FileLink>()({
    schema: yup.object({}),
    roles,
    storesResult: false,
  }),
  previewCourseImport: defineCommand<CourseImportEntry[]>()({
    schema: courseImportSchema,
    roles,
    storesResult: false,
  }),
  /** Saves the new and changed courses. The job's result is a `CourseImportResult`. */
  importCourses: defineCommand<JobReference>()({ schema: courseImportSchema, roles }),

  previewRollover: defineCommand<RolloverGroup[]>()({
    schema: yup.object({ sourceTermId: idSchema }),
    roles,
    storesResult: false,
  }),
  /** The job's result is a `RolloverResult`. */
  rollOverCourses: defineCommand<JobReference>()({ schema: rolloverSchema, roles }),
} satisfies CommandTable;
