import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  type Course,
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { RefusalError } from '@sopan/domain/errors';
import type { FeedbackResponse } from '@sopan/domain/feedback/aggregateResponses';
import { findImprovementAreas } from '@sopan/domain/feedback/improvementAreas';
import { PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { type Term, termCollection } from '@sopan/domain/institution/types';
import { xor } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { getReference, readDocument, requireDocument } from '../database';
import { writeFindings } from '../recommendations/writeFindings';
import { buildRatedItems, createChangedFormError, readFormItems } from './formItems';
import { publishFeedback } from './publishFeedback';
import { feedbackCounterCollection, getOwnResponsePath } from './responses';

type Input = CommandInput<'submitCourseFeedback'>;

/** Reads outside the transaction, so that a class responding together locks only the counter. */
async function requireRatableCourse(
  { institution, actor, today }: CommandContext,
  courseId: string,
): Promise<{ course: Course; term: Term }> {
  const database = getFirestore();
  const [course, roster] = await Promise.all([
    requireDocument(database, courseCollection.getDocumentPath(institution.id, courseId), 'course'),
    readDocument(database, courseRosterCollection.getDocumentPath(institution.id, courseId)),
  ]);
  if (!roster?.enrolledStudentIds.includes(actor.id)) {
    throw createAccessError(`caller is not enrolled in courseId=${courseId}`);
  }
  const termPath = termCollection.getDocumentPath(institution.id, course.termId);
  const term = await requireDocument(database, termPath, 'term');
  if (today < term.startDate || !isCourseOpen(term, courseId)) {
    throw new RefusalError('failed-precondition', `termId=${term.id} is not running`, {
      userMessage: `Feedback for ${term.name} is not open.`,
    });
  }
  return { course, term };
}

async function buildAnswers(
  institutionId: string,
  { courseId, ratings, confidences, comment }: Input,
): Promise<Omit<FeedbackResponse, 'batchIndex'>> {
  const planPath = coursePlanCollection.getDocumentPath(institutionId, courseId);
  const [formItems, plan] = await Promise.all([
    readFormItems(institutionId, 'course'),
    requireDocument(getFirestore(), planPath, 'course'),
  ]);
  const items = buildRatedItems(formItems, ratings);
  const unmatchedCoIds = xor(
    plan.outcomes.map(({ id }) => id),
    confidences.map(({ id }) => id),
  );
  if (items.length < formItems.length || unmatchedCoIds.length > 0) throw createChangedFormError();
  return { courseId, items, confidences, comment };
}

/** Writes no audit entry, job, notification or stored result: each would name the student. */
export async function submitCourseFeedback(context: CommandContext, input: Input): Promise<null> {
  const { transaction, institution } = context;
  const { course, term } = await requireRatableCourse(context, input.courseId);
  const answers = await buildAnswers(institution.id, input);

  const responsePath = getOwnResponsePath(context, course.id);
  if (await readDocument(transaction, responsePath)) {
    throw new RefusalError('failed-precondition', `courseId=${course.id} is already rated`, {
      userMessage: 'You have already rated this course.',
    });
  }
  const counterPath = feedbackCounterCollection.getDocumentPath(institution.id, course.id);
  const counter = await readDocument(transaction, counterPath);
  const previousCount = counter?.responseCount ?? 0;
  const response = { ...answers, batchIndex: Math.floor(previousCount / PUBLICATION_BATCH_SIZE) };
  const responseCount = previousCount + 1;

  const responseReference = getReference(responsePath);
  let findingStates = counter?.findingStates ?? {};
  if (responseCount % PUBLICATION_BATCH_SIZE === 0) {
    const newResponse = { id: responseReference.id, response };
    const report = await publishFeedback(context, { course, term }, newResponse);
    const source = { institutionId: institution.id, termId: term.id, sourceId: course.id };
    findingStates = writeFindings(transaction, source, findImprovementAreas(report), findingStates);
  }
  transaction.create(responseReference, response);
  transaction.set(getReference(counterPath), { responseCount, findingStates });
  return null;
}
