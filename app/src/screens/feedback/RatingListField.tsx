import type { Answer } from '@sopan/domain/feedback/commands';
import { type FeedbackItem, MAX_RATING } from '@sopan/domain/feedback/types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FieldError } from '../../components/form/FieldFrame';
import { type FieldProps, useFormField } from '../../components/form/useFormField';
import { SectionHeader } from '../../components/SectionHeader';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { RatingScale } from './RatingScale';

interface RatingListFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  questions: FeedbackItem[];
  /** The meaning of each rating, from 1 to 5. */
  ratingLabels: readonly string[];
  /** A question may stay unanswered, and a second tap clears its rating. */
  isSkippable?: boolean;
}

/** Its value is an `Answer[]`, so the answers outlast a change of the questions. */
export function RatingListField<Values extends FieldValues>({
  control,
  name,
  label,
  questions,
  ratingLabels,
  isSkippable,
}: RatingListFieldProps<Values>): ReactElement {
  const { value, onChange, errorMessage } = useFormField(control, name);
  const answers: Answer[] = value;
  const getRating = (questionId: string): number | undefined =>
    answers.find(({ id }) => id === questionId)?.rating;

  function selectRating(questionId: string, rating: number): void {
    const otherAnswers = answers.filter(({ id }) => id !== questionId);
    const isCleared = isSkippable && getRating(questionId) === rating;
    onChange(isCleared ? otherAnswers : [...otherAnswers, { id: questionId, rating }]);
  }

  return (
    <Stack gap={spacing.lg}>
      <SectionHeader
        title={label}
        subtitle={`1 ${ratingLabels[0]} · ${MAX_RATING} ${ratingLabels.at(-1)}`}
      />
      {isSkippable && errorMessage ? <FieldError message={errorMessage} /> : null}
      {questions.map((question) => {
        const rating = getRating(question.id);
        return (
          <Stack key={question.id} gap={spacing.sm}>
            <Stack gap={2}>
              <Row wraps justify="space-between">
                <Text variant="rowTitle">{question.label}</Text>
                {rating !== undefined && (
                  <Text variant="label" tone="primary">
                    {ratingLabels[rating - 1]}
                  </Text>
                )}
              </Row>
              <Text variant="secondary">{question.statement}</Text>
            </Stack>
            <RatingScale
              label={question.label}
              ratingLabels={ratingLabels}
              value={rating}
              onSelect={(selectedRating) => selectRating(question.id, selectedRating)}
            />
            {!isSkippable && errorMessage && rating === undefined ? (
              <FieldError message={errorMessage} />
            ) : null}
          </Stack>
        );
      })}
    </Stack>
  );
}
