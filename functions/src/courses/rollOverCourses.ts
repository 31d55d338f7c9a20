import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  buildRolloverEnrolments,
  findMainBatch,
  groupRolloverCourses,
  type RolloverGroup,
  type RolloverResult,
} from '@sopan/domain/courses/rollover';
import type { RolloverInput } from '@sopan/domain/courses/schemas';
import { type Course, coursePlanCollection, type Enrolment } from '@sopan/domain/courses/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { copyPlan } from '@sopan/domain/planning/copyPlan';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { createId, requireDocument } from '../database';
import { getDigest } from '../hashing';
import {
  requireOpenTerm,
  requireProgramme,
  requireTerm,
} from '../institution/institutionDocuments';
import { type JobContext, type JobDefinition, startJob } from '../jobs/defineJob';
import { writeCoursePlan, writeCourseWithRoster } from './courseDocuments';
import {
  attachEnrolments,
  createBatchReader,
  findCourseByCode,
  isCurrentMember,
  queryTermCourses,
  readAll,
  type ReadBatchStudents,
  readCurrentFaculty,
} from './courseReads';
import { readCoursePage } from './readCoursePage';

const COURSES_PER_STEP = 20;
const COURSE_ID_LENGTH = 12;
const EMPTY_RESULT: RolloverResult = {
  copiedCount: 0,
  skippedCount: 0,
  enrolmentCount: 0,
  incompleteCount: 0,
};

interface SourceCourse {
  course: Course;
  batch: string | null;
  /** Those of `batch` in the course's own programme. */
  enrolments: Enrolment[];
}

interface RolloverCursor {
  lastCourseId: string;
  totals: RolloverResult;
}

async function readSourceCourses(
  institutionId: string,
  courses: Course[],
): Promise<SourceCourse[]> {
  return (await attachEnrolments(institutionId, courses)).map(({ enrolments, ...course }) => {
    const students = enrolments.filter(
      ({ status, programmeId }) => status === 'enrolled' && programmeId === course.programmeId,
    );
    const batch = findMainBatch(students);
    return { course, batch, enrolments: students.filter((student) => student.batch === batch) };
  });
}

export async function previewRollover(
  { transaction, institution }: CommandContext,
  { sourceTermId }: CommandInput<'previewRollover'>,
): Promise<RolloverGroup[]> {
  await requireTerm(transaction, institution.id, sourceTermId);
  const courses = await readAll(queryTermCourses(institution.id, sourceTermId));
  const sources = await readSourceCourses(institution.id, courses);
  return groupRolloverCourses(sources);
}

/** Returns null when the target term already has another course with this code. */
function copyCourse(
  { institution, job }: JobContext,
  { sourceTermId, targetTermId, keepsFaculty }: RolloverInput,
  course: Course,
  enrolments: Enrolment[],
): Promise<Pick<Course, 'faculty' | 'studentCount'> | null> {
  // Derived from the job, so that a repeated step recognizes the copy that it already made.
  const id = getDigest([job.id, course.id]).slice(0, COURSE_ID_LENGTH);
  const fields = { ...course, id, termId: targetTermId };
  return getFirestore().runTransaction(async (transaction) => {
    const existingCourse = await findCourseByCode(transaction, institution.id, fields);
    if (existingCourse) return existingCourse.id === id ? existingCourse : null;
    const [sourceTerm, targetTerm, programme, plan, faculty] = await Promise.all([
      requireTerm(transaction, institution.id, sourceTermId),
      requireOpenTerm(transaction, institution.id, targetTermId),
      requireProgramme(transaction, institution.id, course.programmeId),
      requireDocument(
        transaction,
        coursePlanCollection.getDocumentPath(institution.id, course.id),
        'course',
      ),
      readCurrentFaculty(transaction, institution.id, keepsFaculty ? course.facultyIds : []),
    ]);
    const source = { programme, term: sourceTerm };
    const planCopy = copyPlan(plan, { source, target: { programme, term: targetTerm }, createId });
    writeCourseWithRoster(transaction, institution.id, { ...fields, faculty }, enrolments);
    writeCoursePlan(transaction, institution.id, { courseId: id, ...planCopy });
    return { faculty, studentCount: enrolments.length };
  });
}

async function buildEnrolments(
  { course, batch, enrolments }: SourceCourse,
  targetBatch: string | null,
  readBatchStudents: ReadBatchStudents,
): Promise<Enrolment[]> {
  if (targetBatch === null) return [];
  const targetStudents = await readBatchStudents(course.programmeId, targetBatch);
  const sourceStudents = await readBatchStudents(course.programmeId, batch);
  return buildRolloverEnrolments({
    sourceEnrolments: enrolments,
    sourceBatchStudents: sourceStudents.filter(isCurrentMember),
    targetBatchStudents: targetStudents.filter(isCurrentMember),
  });
}

export const rollOverCoursesJob: JobDefinition<RolloverInput, RolloverCursor, RolloverResult> = {
  kind: 'rollOverCourses',
  async runStep(context, input, cursor) {
    const institutionId = context.institution.id;
    const { courses, progress, lastCourseId } = await readCoursePage(context, {
      termIds: [input.sourceTermId],
      afterCourseId: cursor?.lastCourseId,
      pageSize: COURSES_PER_STEP,
    });
    const readBatchStudents = createBatchReader(institutionId);
    const totals = { ...(cursor?.totals ?? EMPTY_RESULT) };

    for (const source of await readSourceCourses(institutionId, courses)) {
      const group = input.groups.find(
        ({ programmeId, sourceBatch }) =>
          programmeId === source.course.programmeId && sourceBatch === source.batch,
      );
      if (!group) continue;
      const enrolments = await buildEnrolments(source, group.targetBatch, readBatchStudents);
      const copy = await copyCourse(context, input, source.course, enrolments);
      totals[copy ? 'copiedCount' : 'skippedCount'] += 1;
      totals.enrolmentCount += copy?.studentCount ?? 0;
      if (copy?.studentCount === 0 || copy?.faculty.length === 0) totals.incompleteCount += 1;
    }

    return lastCourseId
      ? { ...progress, nextCursor: { lastCourseId, totals } }
      : { ...progress, result: totals };
  },
};

export async function rollOverCourses(
  context: CommandContext,
  input: RolloverInput,
): Promise<JobReference> {
  const { transaction, institution } = context;
  const sourceTerm = await requireTerm(transaction, institution.id, input.sourceTermId);
  const targetTerm = await requireOpenTerm(transaction, institution.id, input.targetTermId);
  context.recordAudit('courses', `Copied courses from ${sourceTerm.name} to ${targetTerm.name}`);
  return startJob(context, rollOverCoursesJob, input);
}
