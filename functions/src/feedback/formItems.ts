import { RefusalError } from '@sopan/domain/errors';
import type { Answer } from '@sopan/domain/feedback/commands';
import { getFormItems } from '@sopan/domain/feedback/defaultForms';
import {
  feedbackFormCollection,
  type FeedbackFormKind,
  type FeedbackItem,
  type RatedItem,
} from '@sopan/domain/feedback/types';
import { getFirestore } from 'firebase-admin/firestore';

import { readDocument } from '../database';

export async function readFormItems(
  institutionId: string,
  kind: FeedbackFormKind,
): Promise<FeedbackItem[]> {
  const path = feedbackFormCollection.getDocumentPath(institutionId, kind);
  return getFormItems(kind, await readDocument(getFirestore(), path));
}

export function createChangedFormError(): RefusalError {
  return new RefusalError('failed-precondition', 'answer ids differ from the current form', {
    userMessage: 'The questions have just changed. Check your answers and send them again.',
  });
}

/** Joins `answers` to their items, in the form's order. Refuses an answer to an unknown item. */
export function buildRatedItems(items: FeedbackItem[], answers: Answer[]): RatedItem[] {
  const ratedItems = items.flatMap((item) => {
    const answer = answers.find(({ id }) => id === item.id);
    return answer ? [{ ...item, rating: answer.rating }] : [];
  });
  if (ratedItems.length !== answers.length) throw createChangedFormError();
  return ratedItems;
}
