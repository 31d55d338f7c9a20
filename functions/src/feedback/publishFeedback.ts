import type { Course } from '@sopan/domain/courses/types';
import {
  aggregateResponses,
  type FeedbackResponse,
} from '@sopan/domain/feedback/aggregateResponses';
import {
  feedbackCommentsCollection,
  type FeedbackReport,
  feedbackReportCollection,
} from '@sopan/domain/feedback/types';
import type { Term } from '@sopan/domain/institution/types';
import { pick, sortBy, union } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { getCollection, getReference, readDocument } from '../database';
import { feedbackResponseCollection } from './responses';

interface KeyedResponse {
  id: string;
  response: FeedbackResponse;
}

/** Reads, then writes. `newResponse` completes a batch and is not stored yet. */
export async function publishFeedback(
  context: CommandContext,
  { course, term }: { course: Course; term: Term },
  newResponse: KeyedResponse,
): Promise<FeedbackReport> {
  const { transaction, institution } = context;
  const responses = getCollection(feedbackResponseCollection.getPath(institution.id));
  const commentsPath = feedbackCommentsCollection.getDocumentPath(institution.id, course.id);
  const [{ docs }, storedComments] = await Promise.all([
    transaction.get(responses.where('courseId', '==', course.id)),
    readDocument(transaction, commentsPath),
  ]);
  const storedResponses = docs.map((document) => ({ id: document.id, response: document.data() }));
  const { comments, ...aggregate } = aggregateResponses(
    sortBy([...storedResponses, newResponse], ['id']).map(({ response }) => response),
  );
  const report: FeedbackReport = {
    ...pick(course, ['programmeId', 'termId', 'code', 'title', 'faculty', 'facultyIds']),
    ...aggregate,
    courseId: course.id,
    termStartDate: term.startDate,
  };

  const reportPath = feedbackReportCollection.getDocumentPath(institution.id, course.id);
  transaction.set(getReference(reportPath), report);
  transaction.set(getReference(commentsPath), {
    courseId: course.id,
    facultyIds: union(storedComments?.facultyIds ?? [], course.facultyIds),
    comments,
  });
  return report;
}
