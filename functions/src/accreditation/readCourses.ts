import type { CourseStatus } from '@sopan/domain/accreditation/readiness';
import { filterRoster } from '@sopan/domain/accreditation/scopes';
import {
  type CourseEvidence,
  MAX_PACK_COURSE_COUNT,
  type PackScope,
} from '@sopan/domain/accreditation/types';
import { type Course, courseCollection, courseRosterCollection } from '@sopan/domain/courses/types';
import { RefusalError } from '@sopan/domain/errors';
import { type FeedbackReport, feedbackReportCollection } from '@sopan/domain/feedback/types';
import type { Institution } from '@sopan/domain/institution/types';
import { computeCourseResults } from '@sopan/domain/reports/courseResults';
import { courseReportCollection } from '@sopan/domain/reports/types';
import { compareNaturally } from '@sopan/domain/text';
import { chunk, compact, pick } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, readDocument, readDocuments } from '../database';
import { readCourseSnapshot } from '../reports/readCourseSnapshot';
import { buildMarksFiles, type MarksFiles } from './marksFiles';

/** Bounds the rosters and marks that are in memory at once. */
export const COURSE_CHUNK_SIZE = 10;

export interface ScopedCourse {
  course: Course;
  /** False when a batch is only part of the class, so that the stored report does not apply. */
  isWholeClass: boolean;
}

export interface CourseExtract {
  evidence: CourseEvidence;
  marksFiles: MarksFiles;
}

async function selectBatchCourses(
  institutionId: string,
  courses: Course[],
  scope: PackScope,
): Promise<ScopedCourse[]> {
  const scopedCourses: ScopedCourse[] = [];
  for (const courseChunk of chunk(courses, COURSE_CHUNK_SIZE)) {
    const rosters = await readDocuments(
      getFirestore(),
      courseChunk.map(({ id }) => courseRosterCollection.getDocumentPath(institutionId, id)),
    );
    courseChunk.forEach((course, index) => {
      const roster = rosters[index];
      const studentCount = roster ? filterRoster(roster, scope).enrolledStudentIds.length : 0;
      const isWholeClass = studentCount === roster?.enrolledStudentIds.length;
      if (studentCount > 0) scopedCourses.push({ course, isWholeClass });
    });
  }
  return scopedCourses;
}

/** The programme's courses in the term, or those that have a student of the batch; by code. */
export async function listScopedCourses(
  institutionId: string,
  scope: PackScope,
): Promise<ScopedCourse[]> {
  const courses = getCollection(courseCollection.getPath(institutionId));
  const query = courses.where('programmeId', '==', scope.programmeId);
  const { docs } = await (scope.termId ? query.where('termId', '==', scope.termId) : query).get();
  const candidates = docs
    .map((document) => document.data())
    .sort((left, right) => compareNaturally(left.code, right.code));
  const scopedCourses =
    scope.batch === null
      ? candidates.map((course) => ({ course, isWholeClass: true }))
      : await selectBatchCourses(institutionId, candidates, scope);
  if (scopedCourses.length > MAX_PACK_COURSE_COUNT) {
    throw new RefusalError(
      'failed-precondition',
      `courseCount=${scopedCourses.length} exceeds ${MAX_PACK_COURSE_COUNT}`,
      { userMessage: `A pack holds at most ${MAX_PACK_COURSE_COUNT} courses.` },
    );
  }
  return scopedCourses;
}

async function readFeedback(
  { id, enabledModules }: Institution,
  courseId: string,
): Promise<FeedbackReport | null> {
  if (!enabledModules.includes('feedback')) return null;
  const path = feedbackReportCollection.getDocumentPath(id, courseId);
  return (await readDocument(getFirestore(), path)) ?? null;
}

/** The figures and the marks come from one snapshot, so they agree. Null for a deleted course. */
export async function readCourseExtract(
  institution: Institution,
  courseId: string,
  scope: PackScope,
): Promise<CourseExtract | null> {
  const [{ inputs }, feedback] = await Promise.all([
    readCourseSnapshot(institution.id, courseId),
    readFeedback(institution, courseId),
  ]);
  if (!inputs) return null;
  const sources = { ...inputs, roster: filterRoster(inputs.roster, scope) };
  const { report, students } = computeCourseResults(sources);
  const evidence: CourseEvidence = {
    ...pick(report, ['courseId', 'code', 'title', 'faculty', 'studentCount', 'settings']),
    ...pick(report, ['coResults', 'poResults', 'assessments']),
    term: pick(inputs.term, ['id', 'name', 'startDate', 'status']),
    programmeOutcomes: inputs.programmeOutcomes,
    outcomes: inputs.plan.outcomes,
    feedback,
  };
  return { evidence, marksFiles: buildMarksFiles(sources, students) };
}

async function readCourseStatus(
  institution: Institution,
  { course, isWholeClass }: ScopedCourse,
  scope: PackScope,
): Promise<CourseStatus | null> {
  const reportPath = courseReportCollection.getDocumentPath(institution.id, course.id);
  const report = isWholeClass ? await readDocument(getFirestore(), reportPath) : undefined;
  const results = report
    ? { ...report, feedback: await readFeedback(institution, course.id) }
    : (await readCourseExtract(institution, course.id, scope))?.evidence;
  if (!results) return null;
  return {
    courseId: course.id,
    ...pick(course, ['termId', 'code', 'title', 'faculty']),
    coResults: results.coResults,
    hasFeedback: results.feedback !== null,
  };
}

/** Two reads a course; only a class that a batch shares with others is computed from its marks. */
export async function readCourseStatuses(
  institution: Institution,
  courses: ScopedCourse[],
  scope: PackScope,
): Promise<CourseStatus[]> {
  const statuses: CourseStatus[] = [];
  for (const courseChunk of chunk(courses, COURSE_CHUNK_SIZE)) {
    const reads = courseChunk.map((course) => readCourseStatus(institution, course, scope));
    statuses.push(...compact(await Promise.all(reads)));
  }
  return statuses;
}
