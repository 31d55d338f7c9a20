import { AT_RISK_PCT } from '@sopan/domain/prediction';
import { DISTRIBUTION_BANDS } from '@sopan/domain/scoring/distribution';
import type { ReactElement } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { ColumnChart } from '../../../components/charts/ColumnChart';

export function describeBand(bandIndex: number): string {
  const minPct = DISTRIBUTION_BANDS[bandIndex]?.minPct ?? 0;
  return `${minPct}–${DISTRIBUTION_BANDS[bandIndex + 1]?.minPct ?? 100}%`;
}

interface DistributionCardProps {
  /** Starts the title: "Marks", "Projections". */
  noun: string;
  subtitle: string;
  counts: number[];
  onSelectBand?: (bandIndex: number) => void;
}

export function DistributionCard({
  noun,
  subtitle,
  counts,
  onSelectBand,
}: DistributionCardProps): ReactElement {
  const peakIndex = counts.indexOf(Math.max(...counts));
  return (
    <ChartCard title={`${noun} peak at ${describeBand(peakIndex)}`} subtitle={subtitle}>
      <ColumnChart
        showsValues
        columns={DISTRIBUTION_BANDS.map(({ label, minPct }, index) => ({
          label,
          value: counts[index] ?? 0,
          tone: minPct < AT_RISK_PCT ? 'danger' : 'primary',
          accessibilityLabel: `${describeBand(index)}: ${counts[index] ?? 0}`,
          onPress: onSelectBand && counts[index] ? () => onSelectBand(index) : undefined,
        }))}
      />
    </ChartCard>
  );
}
