import { formatRating, summarizeFeedback } from '@sopan/domain/feedback/summaries';
import { HOME_CARDS } from '@sopan/domain/institution/homeCards';
import type { ReactElement } from 'react';

import { Loaded } from '../../components/ReadStates';
import { StatTile } from '../../components/StatTile';
import { mapResult } from '../../hooks/readResult';
import { useOwnFeedback } from '../../hooks/useFeedback';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';

export function FeedbackScoreCard(): ReactElement {
  const navigation = useAppNavigation();
  const result = mapResult(useOwnFeedback(useSession().currentTerm?.id), summarizeFeedback);
  return (
    <Loaded result={result} isCompact>
      {(summary) => (
        <StatTile
          icon="star"
          tone="warning"
          title={HOME_CARDS.feedbackScore.title}
          value={summary ? formatRating(summary.score) : '–'}
          subtitle={summary ? `Strongest: ${summary.strengths[0]?.label}` : 'Not enough responses'}
          onPress={() => navigation.navigate('FacultyFeedback')}
        />
      )}
    </Loaded>
  );
}
