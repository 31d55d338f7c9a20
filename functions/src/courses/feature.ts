import type { coursesCommands } from '@sopan/domain/courses/commands';

import type { ServerFeature } from '../serverFeature';
import { deleteCourse, previewCourseDeletion } from './deleteCourse';
import { enrolSections, enrolStudents, setLabBatch, withdrawStudents } from './enrolment';
import {
  exportCourseTemplate,
  importCourses,
  importCoursesJob,
  previewCourseImport,
} from './importCourses';
import { previewRollover, rollOverCourses, rollOverCoursesJob } from './rollOverCourses';
import { saveCourse } from './saveCourse';
import { updateCourseMembers } from './updateCourseMembers';

export const coursesFeature: ServerFeature<typeof coursesCommands> = {
  handlers: {
    saveCourse,
    previewCourseDeletion,
    deleteCourse,
    enrolSections,
    enrolStudents,
    withdrawStudents,
    setLabBatch,
    exportCourseTemplate,
    previewCourseImport,
    importCourses,
    previewRollover,
    rollOverCourses,
  },
  jobs: [importCoursesJob, rollOverCoursesJob],
  onMembershipsChanged: updateCourseMembers,
};
