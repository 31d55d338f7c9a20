import { groupBy, sumBy, uniqBy, xor } from 'es-toolkit';

import type { PersonReference } from '../people/types';
import { listLabBatches } from './enrolments';
import type { CourseFileRow } from './parseCourseFile';
import {
  type CourseDirectory,
  resolveCourseRows,
  type ResolvedCourseRow,
  type SectionEnrolment,
} from './resolveCourseRows';
import { MAX_FACULTY_PER_COURSE } from './schemas';
import { type Course, type Enrolment, MAX_STUDENTS_PER_COURSE } from './types';

export const COURSE_IMPORT_STATUSES = ['new', 'changed', 'unchanged', 'faulty'] as const;

export type CourseImportStatus = (typeof COURSE_IMPORT_STATUSES)[number];

export interface ImportedCourse {
  status: Exclude<CourseImportStatus, 'faulty'>;
  /** Of the course's first row. */
  location: string;
  programmeId: string;
  code: string;
  title: string;
  /** Empty keeps an existing course's faculty. */
  faculty: PersonReference[];
  sections: SectionEnrolment[];
}

export interface FaultyCourse {
  status: 'faulty';
  location: string;
  code: string;
  title: string;
  problems: string[];
}

export type CourseImportEntry = ImportedCourse | FaultyCourse;

export interface StoredCourse extends Pick<
  Course,
  'programmeId' | 'code' | 'title' | 'facultyIds'
> {
  /** Includes the withdrawn. */
  enrolments: Enrolment[];
}

export interface CourseImportResult {
  savedCount: number;
}

function getCourseKey({
  programmeId,
  code,
}: Pick<ResolvedCourseRow, 'programmeId' | 'code'>): string {
  return JSON.stringify([programmeId, code]);
}

function isEnrolmentIncomplete(
  { programmeId, enrolments }: StoredCourse,
  { batch, section, studentCount, labBatchCount }: SectionEnrolment,
): boolean {
  const listed = enrolments.filter(
    (item) => item.programmeId === programmeId && item.batch === batch && item.section === section,
  );
  const enrolled = listed.filter(({ status }) => status === 'enrolled');
  const hasOtherLabBatches =
    labBatchCount > 1 &&
    listLabBatches(enrolled).length !== Math.min(labBatchCount, enrolled.length);
  return listed.length < studentCount || hasOtherLabBatches;
}

function hasChanges(
  course: StoredCourse,
  { title, faculty, sections }: Pick<ImportedCourse, 'title' | 'faculty' | 'sections'>,
): boolean {
  const facultyIds = faculty.map(({ id }) => id);
  return (
    course.title !== title ||
    (facultyIds.length > 0 && xor(course.facultyIds, facultyIds).length > 0) ||
    sections.some((section) => isEnrolmentIncomplete(course, section))
  );
}

function mergeRows(
  [firstRow, ...otherRows]: [ResolvedCourseRow, ...ResolvedCourseRow[]],
  existingCourse: StoredCourse | undefined,
): CourseImportEntry {
  const { location, programmeId, code, title } = firstRow;
  const rows = [firstRow, ...otherRows];
  const faculty = uniqBy(
    rows.flatMap((row) => row.faculty),
    ({ id }) => id,
  );
  const sections = uniqBy(
    rows.flatMap((row) => row.sections),
    ({ batch, section }) => JSON.stringify([batch, section]),
  );
  const problems = [...firstRow.problems];
  for (const row of otherRows) {
    problems.push(...row.problems.map((problem) => `${row.location}: ${problem}`));
    if (row.title.toLowerCase() !== title.toLowerCase()) {
      problems.push(`${row.location} has the same code with the title "${row.title}".`);
    }
  }
  if (faculty.length > MAX_FACULTY_PER_COURSE) {
    problems.push(`A course has at most ${MAX_FACULTY_PER_COURSE} faculty members.`);
  }
  if (sumBy(sections, ({ studentCount }) => studentCount) > MAX_STUDENTS_PER_COURSE) {
    problems.push(`A course holds at most ${MAX_STUDENTS_PER_COURSE} students.`);
  }
  if (problems.length > 0 || programmeId === null) {
    return { status: 'faulty', location, code, title, problems };
  }
  const course = { location, programmeId, code, title, faculty, sections };
  if (!existingCourse) return { status: 'new', ...course };
  return { status: hasChanges(existingCourse, course) ? 'changed' : 'unchanged', ...course };
}

/** Rows with the same programme and code, such as one row per section, become one course. */
export function planCourseImport(
  rows: CourseFileRow[],
  directory: CourseDirectory,
  termCourses: StoredCourse[],
): CourseImportEntry[] {
  const courseByKey = new Map(termCourses.map((course) => [getCourseKey(course), course]));
  const rowsByKey = groupBy(resolveCourseRows(rows, directory), (row) =>
    row.code === '' || row.programmeId === null ? row.location : getCourseKey(row),
  );
  return Object.entries(rowsByKey).flatMap(([key, [firstRow, ...otherRows]]) =>
    firstRow ? [mergeRows([firstRow, ...otherRows], courseByKey.get(key))] : [],
  );
}
