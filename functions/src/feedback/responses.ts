import type { FeedbackResponse } from '@sopan/domain/feedback/aggregateResponses';
import { defineInstitutionCollection, type DocumentPath } from '@sopan/domain/paths';

import type { CommandContext } from '../commands/types';
import { getKeyedHash } from '../hashing';

export const feedbackResponseCollection =
  defineInstitutionCollection<FeedbackResponse>('feedbackResponses');

/** The hash covers the course, so one student's responses cannot be matched with each other. */
export function getOwnResponsePath(
  { dependencies, institution, actor }: CommandContext,
  courseId: string,
): DocumentPath<FeedbackResponse> {
  const parts = ['feedbackRespondent', institution.id, courseId, actor.id];
  const respondentHash = getKeyedHash(dependencies.getHashKey(), parts);
  return feedbackResponseCollection.getDocumentPath(institution.id, respondentHash);
}
