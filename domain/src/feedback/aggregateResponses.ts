import { compact, groupBy, mapValues, meanBy, pickBy, uniqBy } from 'es-toolkit';

import type { Answer } from './commands';
import {
  type FeedbackReport,
  PUBLICATION_BATCH_SIZE,
  type RatedItem,
  type RatingAverage,
} from './types';

/** Holds no respondent and no time. It repeats the wording that the student saw. */
export interface FeedbackResponse {
  courseId: string;
  items: RatedItem[];
  confidences: Answer[];
  comment: string;
}

export interface FeedbackAggregate extends Pick<
  FeedbackReport,
  'responseCount' | 'items' | 'confidenceByCoId'
> {
  comments: string[];
}

function takeFullBatches<Element>(elements: Element[]): Element[] {
  return elements.slice(0, elements.length - (elements.length % PUBLICATION_BATCH_SIZE));
}

/** Batched per question, because a question added mid-term has fewer answers than the course. */
function averageAnswers(answers: Answer[]): Record<string, RatingAverage> {
  const averageById = mapValues(
    groupBy(answers, ({ id }) => id),
    (group) => {
      const publishedAnswers = takeFullBatches(group);
      return {
        average: meanBy(publishedAnswers, ({ rating }) => rating),
        ratingCount: publishedAnswers.length,
      };
    },
  );
  return pickBy(averageById, ({ ratingCount }) => ratingCount > 0) as Record<string, RatingAverage>;
}

/**
 * `responses` are oldest first, so that every figure covers all that it covered before, and a
 * multiple of `PUBLICATION_BATCH_SIZE` answers.
 */
export function aggregateResponses(responses: FeedbackResponse[]): FeedbackAggregate {
  const publishedResponses = takeFullBatches(responses);
  const ratedItems = publishedResponses.flatMap(({ items }) => items);
  const averageByItemId = averageAnswers(ratedItems);
  return {
    responseCount: publishedResponses.length,
    items: uniqBy(ratedItems, ({ id }) => id).flatMap(({ id, label, statement }) => {
      const average = averageByItemId[id];
      return average ? [{ id, label, statement, ...average }] : [];
    }),
    confidenceByCoId: averageAnswers(publishedResponses.flatMap(({ confidences }) => confidences)),
    comments: compact(publishedResponses.map(({ comment }) => comment)).sort(),
  };
}
