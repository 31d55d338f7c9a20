import { AT_RISK_PCT } from '@sopan/domain/prediction';
import { formatCount } from '@sopan/domain/text';
import { sum } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { HeroCard } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { DistributionCard } from './DistributionCard';
import { NoForecastState } from './NoDataStates';

export const AT_RISK_TITLE = 'Students at risk';

interface ClassForecastProps {
  projectionDistribution: number[];
  atRiskCount: number;
  /** True above course scope, where a student has several projections. */
  spansCourses: boolean;
  onSelectBand?: (bandIndex: number) => void;
  /** The at-risk list. */
  children: ReactNode;
}

export function ClassForecast({
  projectionDistribution,
  atRiskCount,
  spansCourses,
  onSelectBand,
  children,
}: ClassForecastProps): ReactElement {
  const projectedCount = sum(projectionDistribution);
  if (projectedCount === 0) return <NoForecastState />;
  return (
    <>
      <HeroCard>
        <Metric
          label={AT_RISK_TITLE}
          value={String(atRiskCount)}
          suffix={`of ${formatCount(projectedCount, 'student')} with a forecast`}
        />
        <Text variant="secondary">
          {`Projected to end below ${AT_RISK_PCT}%${spansCourses ? ' in at least one course' : ''}. A forecast is an estimate from the marks so far.`}
        </Text>
      </HeroCard>
      <DistributionCard
        noun="Projections"
        subtitle={
          spansCourses
            ? 'Students by the mean of their course projections'
            : 'Students by projected end-term percentage'
        }
        counts={projectionDistribution}
        onSelectBand={onSelectBand}
      />
      {atRiskCount > 0 && (
        <>
          <SectionHeader title="Who needs help" subtitle="Lowest projection first" />
          {children}
        </>
      )}
    </>
  );
}
