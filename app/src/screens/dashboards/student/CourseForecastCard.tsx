import type { CalculationSettings } from '@sopan/domain/institution/types';
import { formatMarks } from '@sopan/domain/numbers';
import {
  AT_RISK_PCT,
  getTargetOutlook,
  isAtRisk,
  type TargetOutlook,
} from '@sopan/domain/prediction';
import { explainPrediction } from '@sopan/domain/reports/explanations';
import { formatProjection, formatRange, getProjectionStage } from '@sopan/domain/reports/insights';
import { getWeightedScores } from '@sopan/domain/reports/studentCourseResult';
import type { StudentCourseResult } from '@sopan/domain/reports/types';
import { formatDate } from '@sopan/domain/dates';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { ChartCard } from '../../../components/charts/ChartCard';
import { ProjectionChart } from '../../../components/charts/ProjectionChart';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ExplanationButton } from '../cards/Explanation';
import { STAGE_LABELS, toChartProjection } from './ProjectionHero';

function OutlookBanner({
  outlook,
  targetPct,
}: {
  outlook: TargetOutlook;
  targetPct: number;
}): ReactElement {
  switch (outlook.status) {
    case 'secured':
      return (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={`${targetPct}% is already secured.`}
        />
      );
    case 'unreachable':
      return (
        <Banner
          tone="warning"
          message={`${targetPct}% is out of reach. Full marks from here give ${Math.floor(outlook.maxReachablePct)}%.`}
        />
      );
    case 'reachable': {
      const message = `${targetPct}% needs an average of ${Math.min(Math.ceil(Number(formatMarks(outlook.requiredPct))), 100)}% in the remaining ${formatMarks(outlook.remainingWeightPct)}% of the course.`;
      return <Banner tone="primary" icon="locate" message={message} />;
    }
  }
}

interface CourseForecastCardProps {
  course: StudentCourseResult;
  settings: CalculationSettings;
  /** Defaults to the course's title. */
  title?: string;
  /** Adds what the remaining assessments need. */
  targetPct?: number;
}

export function CourseForecastCard({
  course,
  settings,
  title = course.title,
  targetPct,
}: CourseForecastCardProps): ReactElement {
  const { prediction, assessments } = course;
  const scores = getWeightedScores(assessments);
  const stage = getProjectionStage([course]);
  const points = assessments.flatMap(({ date, scorePct, countedWeightPct }) =>
    scorePct === null || countedWeightPct === 0
      ? []
      : [{ label: formatDate(date, 'd MMM'), value: scorePct }],
  );
  return (
    <ChartCard
      title={title}
      subtitle={
        prediction
          ? compact([STAGE_LABELS[stage], formatRange(prediction)]).join(', ')
          : 'Not enough data: a forecast needs two assessments'
      }
      trailing={
        prediction && (
          <Stack gap={2} align="flex-end">
            <Text variant="figure" tone={isAtRisk(prediction) ? 'danger' : 'default'}>
              {formatProjection(prediction)}
            </Text>
            {isAtRisk(prediction) && <Badge label="At risk" tone="danger" />}
          </Stack>
        )
      }
    >
      {prediction && (
        <ProjectionChart
          points={points}
          projection={toChartProjection(prediction)}
          threshold={isAtRisk({ projectedPct: prediction.lowPct }) ? AT_RISK_PCT : undefined}
        />
      )}
      {targetPct !== undefined && stage !== 'final' && (
        <OutlookBanner outlook={getTargetOutlook(scores, targetPct)} targetPct={targetPct} />
      )}
      {prediction && (
        <ExplanationButton
          topic={`Forecast for ${course.title}`}
          steps={explainPrediction(scores, settings)}
        />
      )}
    </ChartCard>
  );
}
