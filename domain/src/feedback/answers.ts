import type { AnyObjectSchema } from 'yup';

import { type Answer, answerListSchema, feedbackCommands, RATING_MESSAGE } from './commands';

type Question = { id: string };

/** The answers to `questions`, in their order. */
export function keepCurrentAnswers(answers: Answer[], questions: Question[]): Answer[] {
  return questions.flatMap(({ id }) => {
    const answer = answers.find((candidate) => candidate.id === id);
    return answer ? [{ id, rating: answer.rating }] : [];
  });
}

function createCompleteAnswersSchema(questions: Question[]): typeof answerListSchema {
  return answerListSchema
    .transform((answers: Answer[]) => keepCurrentAnswers(answers, questions))
    .length(questions.length, RATING_MESSAGE);
}

/** The phone's form: it needs an answer to each question, and drops those to a removed one. */
export function createCompleteFeedbackSchema(
  items: Question[],
  outcomes: Question[],
): AnyObjectSchema {
  return feedbackCommands.submitCourseFeedback.schema.shape({
    ratings: createCompleteAnswersSchema(items),
    confidences: createCompleteAnswersSchema(outcomes),
  });
}
