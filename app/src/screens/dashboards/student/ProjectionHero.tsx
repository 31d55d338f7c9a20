import { formatDate } from '@sopan/domain/dates';
import { formatPercentage } from '@sopan/domain/numbers';
import {
  formatProjection,
  formatRange,
  getProjectionStage,
  getScoreDirection,
} from '@sopan/domain/reports/insights';
import type { StudentSummary } from '@sopan/domain/reports/studentSummary';
import type { Prediction } from '@sopan/domain/reports/types';
import { addMarksTotals, getMarksPct } from '@sopan/domain/scoring/marksTotals';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { type ChartPoint, ProjectionChart } from '../../../components/charts/ProjectionChart';
import { Metric } from '../../../components/Metric';
import { Text } from '../../../components/Text';
import { NoAssessmentsState } from '../cards/NoDataStates';

const CHART_HEIGHT = 92;

export const STAGE_LABELS = {
  early: 'Early estimate',
  projected: 'Projected this term',
  final: 'Final result',
};

const DIRECTION_BADGES = {
  rising: { icon: 'trending-up', label: 'Improving' },
  falling: { icon: 'trending-down', label: 'Slipping' },
  steady: { icon: 'remove', label: 'Steady' },
} as const;

export function toChartProjection({
  projectedPct,
  lowPct,
  highPct,
}: Prediction): ChartPoint & { low: number; high: number } {
  return { label: 'Overall', value: projectedPct, low: lowPct, high: highPct };
}

export function ProjectionHero({
  summary,
  onPress,
}: {
  summary: StudentSummary;
  onPress?: () => void;
}): ReactElement {
  const { courses, prediction, monthlyScores } = summary;
  const scorePct = getMarksPct(addMarksTotals(courses.map(({ total }) => total)));
  if (scorePct === null) return <NoAssessmentsState isCompact />;
  const direction = getScoreDirection(monthlyScores);
  const badge = direction && <Badge {...DIRECTION_BADGES[direction]} />;
  const points = monthlyScores.map(({ month, scorePct: value }) => ({
    label: formatDate(month, 'MMM'),
    value,
  }));
  return (
    <HeroCard onPress={onPress}>
      {prediction ? (
        <>
          <Metric
            label={STAGE_LABELS[getProjectionStage(courses)]}
            value={formatProjection(prediction)}
            suffix={formatRange(prediction) ?? undefined}
            trailing={badge}
          />
          <ProjectionChart
            height={CHART_HEIGHT}
            points={points}
            projection={toChartProjection(prediction)}
          />
        </>
      ) : (
        <>
          <Metric label="Marks so far" value={formatPercentage(scorePct)} trailing={badge} />
          <Text variant="secondary">A forecast appears after two assessments in a course.</Text>
        </>
      )}
    </HeroCard>
  );
}
