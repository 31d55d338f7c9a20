import { formatMarks } from '@sopan/domain/numbers';
import type { StudentSummary } from '@sopan/domain/reports/studentSummary';
import type { ReactElement } from 'react';

import { ProgressRing } from '../../../components/ProgressRing';
import { StatTile } from '../../../components/StatTile';

export function CreativeQuotientTile({
  summary,
  onPress,
}: {
  summary: StudentSummary;
  onPress?: () => void;
}): ReactElement {
  const {
    creativeQuotient,
    creativeTotal: { earnedMarks, maxMarks },
  } = summary;
  return (
    <StatTile
      title="Creative quotient"
      subtitle={
        creativeQuotient === null
          ? 'Not enough data'
          : `${formatMarks(earnedMarks)} of ${formatMarks(maxMarks)}\non Bloom 5–6`
      }
      onPress={onPress}
    >
      <ProgressRing valuePct={creativeQuotient} label={String(creativeQuotient ?? '–')} />
    </StatTile>
  );
}
