import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';

interface StateProps {
  isCompact?: boolean;
}

export function NoAssessmentsState({ isCompact }: StateProps): ReactElement {
  return (
    <EmptyState
      icon="stats-chart"
      title="No assessments yet"
      message="Attainment appears after the first marks."
      isCompact={isCompact}
    />
  );
}

export function NoForecastState({ isCompact }: StateProps): ReactElement {
  return (
    <EmptyState
      icon="trending-up"
      title="Not enough data"
      message="A forecast needs two completed assessments in a course."
      isCompact={isCompact}
    />
  );
}
