import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  type Course,
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { feedbackReportCollection, skillRatingCollection } from '@sopan/domain/feedback/types';
import type { DeletionImpact } from '@sopan/domain/institution/deletion';
import {
  SESSION_CELL_PREFIX,
  type StudentRecord,
  studentRecordCollection,
} from '@sopan/domain/records/types';
import { formatCount } from '@sopan/domain/text';
import { compact } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { getCollection, getReference, requireDocument } from '../database';
import { feedbackResponseCollection } from '../feedback/responses';
import { countDependents, describeKeptActions } from '../institution/dependents';
import { requireTerm } from '../institution/institutionDocuments';
import { assertDeletable } from '../institution/refusals';
import { requestRecompute } from '../reports/requestRecompute';
import { requireStaffCourse } from './courseAccess';
import { courseSuspensionsCollection } from './suspensions';

interface CourseUsage {
  course: Course;
  records: StudentRecord[];
  impact: DeletionImpact;
}

function countRecordsWith(
  records: StudentRecord[],
  isCounted: (cellId: string) => boolean,
): number {
  return records.filter(({ cells }) =>
    Object.entries(cells).some(([cellId, { value }]) => value !== null && isCounted(cellId)),
  ).length;
}

async function readCourseUsage(context: CommandContext, courseId: string): Promise<CourseUsage> {
  const { transaction, institution } = context;
  const course = await requireStaffCourse(context, courseId);
  const planPath = coursePlanCollection.getDocumentPath(institution.id, courseId);
  const [term, plan, { docs }, feedbackCount, ratingCount] = await Promise.all([
    requireTerm(transaction, institution.id, course.termId),
    requireDocument(transaction, planPath, 'course'),
    transaction.get(getCollection(studentRecordCollection.getPath(institution.id, courseId))),
    countDependents(context, feedbackReportCollection, 'courseId', courseId),
    countDependents(context, skillRatingCollection, 'courseId', courseId),
  ]);
  const records = docs.map((document) => document.data());
  const itemIds = new Set(plan.assessments.flatMap(({ items }) => items.map(({ id }) => id)));
  const markedCount = countRecordsWith(records, (cellId) => itemIds.has(cellId));
  const attendedCount = countRecordsWith(records, (cellId) =>
    cellId.startsWith(SESSION_CELL_PREFIX),
  );
  const impact = {
    blockers: compact([
      term.status === 'closed' && `${term.name} is closed.`,
      markedCount > 0 &&
        `It has marks for ${formatCount(markedCount, 'student')}. Its assessments must be deleted first.`,
      attendedCount > 0 &&
        `It has attendance for ${formatCount(attendedCount, 'student')}. Its sessions must be deleted first.`,
      feedbackCount > 0 && 'It has published feedback from its students.',
      ratingCount > 0 && `It has skill ratings for ${formatCount(ratingCount, 'student')}.`,
    ]),
    losses: compact([
      course.studentCount > 0 &&
        `${formatCount(course.studentCount, 'student')} will leave the course.`,
      plan.outcomes.length + plan.assessments.length > 0 &&
        `Its ${formatCount(plan.outcomes.length, 'outcome')} and ${formatCount(plan.assessments.length, 'assessment')} will be deleted too.`,
      await describeKeptActions(context, 'subject.courseId', courseId),
    ]),
  };
  return { course, records, impact };
}

export async function previewCourseDeletion(
  context: CommandContext,
  { courseId }: CommandInput<'deleteCourse'>,
): Promise<DeletionImpact> {
  return (await readCourseUsage(context, courseId)).impact;
}

export async function deleteCourse(
  context: CommandContext,
  { courseId }: CommandInput<'deleteCourse'>,
): Promise<null> {
  const { transaction, institution } = context;
  const { course, records, impact } = await readCourseUsage(context, courseId);
  assertDeletable(impact, `courseId=${courseId}`);
  // Too few to be published, and of no use to anyone once the course is gone.
  const responses = getCollection(feedbackResponseCollection.getPath(institution.id));
  const { docs } = await transaction.get(responses.where('courseId', '==', courseId).select());
  const paths: string[] = [
    ...docs.map(({ ref }) => ref.path),
    ...[
      courseCollection,
      coursePlanCollection,
      courseRosterCollection,
      courseSuspensionsCollection,
    ].map((collection) => collection.getDocumentPath(institution.id, courseId)),
    ...records.map(({ studentId }) =>
      studentRecordCollection.getDocumentPath(institution.id, courseId, studentId),
    ),
  ];
  for (const path of paths) transaction.delete(getReference(path));
  requestRecompute(transaction, institution.id, courseId);
  context.recordAudit('courses', `Deleted ${course.code} ${course.title}`);
  return null;
}
