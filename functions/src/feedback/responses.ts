import type { FeedbackResponse } from '@sopan/domain/feedback/aggregateResponses';
import { defineInstitutionCollection, type DocumentPath } from '@sopan/domain/paths';

import type { CommandContext } from '../commands/types';
import { getKeyedHash } from '../hashing';
import type { FindingStates } from '../recommendations/writeFindings';

interface FeedbackCounter {
  responseCount: number;
  findingStates: FindingStates;
}

export const feedbackResponseCollection =
  defineInstitutionCollection<FeedbackResponse>('feedbackResponses');

/** Keyed by course id. Closed to clients: a live count would show when each student responds. */
export const feedbackCounterCollection =
  defineInstitutionCollection<FeedbackCounter>('feedbackCounters');

/** The hash covers the course, so one student's responses cannot be matched with each other. */
export function getOwnResponsePath(
  { dependencies, institution, actor }: CommandContext,
  courseId: string,
): DocumentPath<FeedbackResponse> {
  const parts = ['feedbackRespondent', institution.id, courseId, actor.id];
  const respondentHash = getKeyedHash(dependencies.getHashKey(), parts);
  return feedbackResponseCollection.getDocumentPath(institution.id, respondentHash);
}
