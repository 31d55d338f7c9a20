import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { formatCompactRupees } from '@sopan/domain/fees/money';
import {
  formatCollectionPct,
  getCollectionPct,
  getNetBilledPaise,
} from '@sopan/domain/fees/revenue';
import type { YearRevenue } from '@sopan/domain/fees/types';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

export function CollectionHero({
  revenue,
  onPress,
}: {
  revenue: YearRevenue;
  onPress?: () => void;
}): ReactElement {
  const { academicYear, billedPaise, collectedPaise, waivedPaise } = revenue;
  const waivedText = waivedPaise > 0 ? `, ${formatCompactRupees(waivedPaise)} waived` : '';
  return (
    <HeroCard onPress={onPress}>
      <Metric
        label={`Collected for ${formatAcademicYear(academicYear)}`}
        value={formatCompactRupees(collectedPaise)}
        suffix={`of ${formatCompactRupees(getNetBilledPaise(revenue))}`}
        trailing={<Badge label={formatCollectionPct(revenue)} />}
      />
      <ProgressBar valuePct={getCollectionPct(revenue)} />
      <Text variant="secondary">{`${formatCompactRupees(billedPaise)} billed${waivedText}`}</Text>
    </HeroCard>
  );
}
