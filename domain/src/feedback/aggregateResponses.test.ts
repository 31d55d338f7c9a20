import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { aggregateResponses, type FeedbackResponse } from './aggregateResponses';

function buildResponses(fieldsList: Partial<FeedbackResponse>[]): FeedbackResponse[] {
  return fieldsList.map((fields) => ({
    courseId: 'course',
    items: [],
    confidences: [],
    comment: '',
    ...fields,
  }));
}

function buildAnswer(rating: number, id = 'pace'): Partial<FeedbackResponse> {
  return { items: [{ id, label: id, statement: id, rating }], confidences: [{ id, rating }] };
}

test('publishes nothing from 4 responses', () => {
  const responses = buildResponses([5, 5, 5, 5].map((rating) => buildAnswer(rating)));

  expect(aggregateResponses(responses)).toEqual({
    responseCount: 0,
    items: [],
    confidenceByCoId: {},
    comments: [],
  });
});

test('covers only the first 5 of 9 responses', () => {
  const ratings = [5, 4, 4, 3, 5, 1, 1, 1, 1];
  const responses = buildResponses(ratings.map((rating) => buildAnswer(rating)));

  expect(aggregateResponses(responses)).toMatchObject({
    responseCount: 5,
    items: [{ id: 'pace', average: 4.2, ratingCount: 5 }],
    confidenceByCoId: { pace: { average: 4.2, ratingCount: 5 } },
  });
});

test('withholds a question that only one student of the batch answered', () => {
  const responses = buildResponses([{}, {}, {}, {}, buildAnswer(1, 'added')]);

  expect(aggregateResponses(responses)).toMatchObject({ items: [] });
  expect(aggregateResponses(responses).confidenceByCoId).toEqual({});
});

test('sorts the comments and drops the empty ones', () => {
  const responses = buildResponses(
    ['Too fast', '', 'Good labs', '', ''].map((comment) => ({ comment })),
  );

  expect(aggregateResponses(responses).comments).toEqual(['Good labs', 'Too fast']);
});

test('averages the earliest whole batches of a question, whoever answered it', () => {
  const answerArbitrary = fc.option(fc.integer({ min: 1, max: 5 }));
  const property = fc.property(
    fc.array(answerArbitrary, { maxLength: 40, size: 'max' }),
    (ratings) => {
      const responses = buildResponses(
        ratings.map((rating) => (rating ? buildAnswer(rating) : {})),
      );
      const { responseCount, items } = aggregateResponses(responses);
      const { average = 0, ratingCount = 0 } = items[0] ?? {};
      const givenRatings = ratings.slice(0, responseCount).filter((rating) => rating !== null);

      expect(ratingCount).toBe(5 * Math.floor(givenRatings.length / 5));
      expect(average * ratingCount).toBeCloseTo(sum(givenRatings.slice(0, ratingCount)));
    },
  );
  fc.assert(property, { seed: 7 });
});
