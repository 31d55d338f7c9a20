import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { RefusalError } from '@sopan/domain/errors';
import type { FeedbackResponse } from '@sopan/domain/feedback/aggregateResponses';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { termCollection } from '@sopan/domain/institution/types';
import { xor } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { getReference, readDocument, requireDocument } from '../database';
import { buildRatedItems, createChangedFormError, readFormItems } from './formItems';
import { getOwnResponsePath } from './responses';

type Input = CommandInput<'submitCourseFeedback'>;

/** Reads outside the transaction, so that a class responding together shares no lock. */
async function checkCourseIsRatable(
  { institution, actor, today }: CommandContext,
  courseId: string,
): Promise<void> {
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
}

async function buildResponse(
  institutionId: string,
  { courseId, ratings, confidences, comment }: Input,
): Promise<FeedbackResponse> {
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
  const { courseId } = input;
  await checkCourseIsRatable(context, courseId);
  const response = await buildResponse(institution.id, input);
  const path = getOwnResponsePath(context, courseId);
  if (await readDocument(transaction, path)) {
    throw new RefusalError('failed-precondition', `courseId=${courseId} is already rated`, {
      userMessage: 'You have already rated this course.',
    });
  }
  transaction.create(getReference(path), response);
  return null;
}
