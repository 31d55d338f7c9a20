import {
  type FeedbackSummary,
  formatRating,
  getRatingChange,
  isSatisfactory,
  MIN_SATISFACTORY_RATING,
} from '@sopan/domain/feedback/summaries';
import { MAX_RATING, PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import { formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import type { ButtonProps } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ChartCard } from '../../components/charts/ChartCard';
import { EmptyState } from '../../components/EmptyState';
import { Metric } from '../../components/Metric';
import { Text } from '../../components/Text';
import type { PreviousFeedback } from '../../hooks/useFeedback';
import { formatRatingChange, RatingBars, RatingHighlights } from './RatingSummaryCards';

interface SummaryProps {
  summary: FeedbackSummary;
  previous?: PreviousFeedback | null;
}

export function NotEnoughResponses({ isCompact }: { isCompact?: boolean }): ReactElement {
  return (
    <EmptyState
      icon="people"
      title="Not enough responses"
      message={`Results appear once ${PUBLICATION_BATCH_SIZE} students have rated a course, so that nobody can be singled out. Students find the form under You.`}
      isCompact={isCompact}
    />
  );
}

function ChangeBadge({
  score,
  previous,
}: {
  score: number;
  previous: PreviousFeedback;
}): ReactElement {
  const change = getRatingChange(score, previous.score);
  if (change === 0) return <Badge label={`Same as ${previous.termName}`} />;
  return (
    <Badge
      icon={change > 0 ? 'trending-up' : 'trending-down'}
      label={`${formatRatingChange(change)} since ${previous.termName}`}
    />
  );
}

/** The score, with the strengths and improvement areas below it. */
export function FeedbackScoreCards({ summary, previous }: SummaryProps): ReactElement {
  return (
    <>
      <HeroCard>
        <Metric
          label="Feedback score"
          value={formatRating(summary.score)}
          suffix={`of ${MAX_RATING}`}
          trailing={previous && <ChangeBadge score={summary.score} previous={previous} />}
        />
        <Text variant="secondary">
          {`Covers ${summary.responseCount} responses. It changes only with every ${PUBLICATION_BATCH_SIZE} more, to keep students anonymous.`}
        </Text>
      </HeroCard>
      <RatingHighlights summary={summary} />
    </>
  );
}

export function FeedbackItemsChart({
  summary,
  previous,
  action,
}: SummaryProps & { action?: ButtonProps }): ReactElement {
  const lowLabels = summary.items
    .filter(({ average }) => !isSatisfactory(average))
    .map(({ label }) => label);
  const minimum = formatRating(MIN_SATISFACTORY_RATING);
  const verb = lowLabels.length === 1 ? 'is' : 'are';
  return (
    <ChartCard
      title={
        lowLabels.length > 0
          ? `${formatList(lowLabels, 3)} ${verb} below ${minimum}`
          : `Every item is at ${minimum} or above`
      }
      subtitle={`Out of ${MAX_RATING}${previous ? `, with the change since ${previous.termName}` : ''}`}
      action={action}
    >
      <RatingBars items={summary.items} previousItems={previous?.items} />
    </ChartCard>
  );
}
