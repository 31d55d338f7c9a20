import {
  formatTermDates,
  getTermProgress,
  type TermProgress,
} from '@sopan/domain/institution/termProgress';
import type { Term } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';

const BADGE_BY_PHASE: Record<TermProgress['phase'], ComponentProps<typeof Badge>> = {
  upcoming: { label: 'Upcoming', tone: 'primary' },
  running: { label: 'Running', tone: 'success' },
  ended: { label: 'Ready to close', tone: 'warning' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock-closed' },
};

/** Goes inside a `Card` or a `HeroCard`. */
export function TermCardContent({ term }: { term: Term }): ReactElement {
  const { phase, elapsedPct, summary } = getTermProgress(term, useSession().today);
  const reopenedCount = term.reopenedCourseIds.length;
  return (
    <>
      <Stack gap={2}>
        <Row wraps justify="space-between">
          <Text variant="section">{term.name}</Text>
          <Badge {...BADGE_BY_PHASE[phase]} />
        </Row>
        <Text variant="secondary">{formatTermDates(term)}</Text>
      </Stack>
      {phase === 'running' && <ProgressBar valuePct={elapsedPct} accessibilityLabel={summary} />}
      <Text variant="label">
        {summary}
        {reopenedCount > 0 && ` · ${formatCount(reopenedCount, 'course')} reopened`}
      </Text>
    </>
  );
}
