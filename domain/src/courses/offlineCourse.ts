import { defineInstitutionCollection } from '../paths';
import type { PackedRecords } from '../records/packedRecords';
import type { Course, CoursePlan, CourseRoster } from './types';

/** What marks and attendance entry need without a connection. */
export interface OfflineCourse {
  course: Course;
  plan: CoursePlan;
  roster: CourseRoster;
  records: PackedRecords;
}

/**
 * An `OfflineCourse` as of the last recompute, so that a phone stores a course with one read instead
 * of one per student. Keyed by course id. A course that would not fit one document has none.
 */
export const offlineCourseCollection = defineInstitutionCollection<{ json: string }>(
  'offlineCourses',
);
