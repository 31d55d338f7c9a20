import type { CalculationSettings } from '@sopan/domain/institution/types';
import type { CourseSummary } from '@sopan/domain/reports/types';
import { formatCount } from '@sopan/domain/text';
import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AttendanceCard } from './AttendanceCard';
import { BloomCard } from './BloomCard';
import { DistributionCard } from './DistributionCard';

interface ClassProfileCardsProps {
  summary: Pick<CourseSummary, 'scoreDistribution' | 'bloomProfile' | 'attendance'>;
  settings: CalculationSettings;
  /** What the distribution counts, in the singular. */
  countedNoun: string;
  onSelectBand?: (bandIndex: number) => void;
}

export function hasMarks({ scoreDistribution }: Pick<CourseSummary, 'scoreDistribution'>): boolean {
  return sum(scoreDistribution) > 0;
}

/** The cards that a course, a programme and the institution have in common. */
export function ClassProfileCards({
  summary,
  settings,
  countedNoun,
  onSelectBand,
}: ClassProfileCardsProps): ReactElement {
  return (
    <>
      <DistributionCard
        noun="Marks"
        subtitle={`Marks distribution · ${formatCount(sum(summary.scoreDistribution), countedNoun)}`}
        counts={summary.scoreDistribution}
        onSelectBand={onSelectBand}
      />
      <BloomCard profile={summary.bloomProfile} thresholdPct={settings.coThresholdPct} />
      <AttendanceCard total={summary.attendance} minimumPct={settings.minAttendancePct} />
    </>
  );
}
