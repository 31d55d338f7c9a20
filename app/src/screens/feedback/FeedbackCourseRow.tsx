import { formatRating, isSatisfactory, summarizeFeedback } from '@sopan/domain/feedback/summaries';
import { type FeedbackReport, PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/types';

interface FeedbackCourseRowProps {
  courseId: string;
  title: string;
  description: string;
  report: FeedbackReport | undefined;
}

export function FeedbackCourseRow({
  courseId,
  title,
  description,
  report,
}: FeedbackCourseRowProps): ReactElement {
  const navigation = useAppNavigation();
  const summary = summarizeFeedback(report ? [report] : []);
  const lowItem = summary?.improvementAreas.find(({ average }) => !isSatisfactory(average));
  return (
    <ListRow
      leading={
        <IconTile
          text={summary ? formatRating(summary.score) : '–'}
          tone={summary ? 'primary' : 'neutral'}
        />
      }
      title={title}
      subtitle={`${description} · ${summary?.responseCount ?? `fewer than ${PUBLICATION_BATCH_SIZE}`} responses`}
      onPress={() => navigation.navigate('CourseFeedbackResults', { courseId })}
    >
      {lowItem && (
        <Badge tone="warning" label={`${lowItem.label} ${formatRating(lowItem.average)}`} />
      )}
    </ListRow>
  );
}
