import { BLOOM_LABELS, BLOOM_LEVELS } from '@sopan/domain/courses/types';
import { explainCreativeQuotient } from '@sopan/domain/reports/explanations';
import type { BloomProfile } from '@sopan/domain/reports/types';
import { getBloomTotal, getCreativeQuotient, getMarksPct } from '@sopan/domain/scoring/marksTotals';
import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { ListRow } from '../../../components/ListRow';
import { ProgressRing } from '../../../components/ProgressRing';
import { Divider } from '../../../components/RowGroup';
import { ExplanationButton } from './Explanation';
import { buildScoreBar } from './scoreBar';

interface BloomCardProps {
  profile: BloomProfile;
  thresholdPct: number;
}

export function BloomCard({ profile, thresholdPct }: BloomCardProps): ReactElement {
  const bars = BLOOM_LEVELS.map((level) =>
    buildScoreBar(BLOOM_LABELS[level], getMarksPct(getBloomTotal(profile, [level])), thresholdPct),
  );
  const weakestBar = minBy(bars, ({ valuePct }) => valuePct ?? Infinity);
  const quotient = getCreativeQuotient(profile);
  return (
    <ChartCard
      title={`“${weakestBar?.label}” questions score lowest`}
      subtitle="Marks earned at each Bloom level"
    >
      <TargetBars bars={bars} />
      <Divider />
      <ListRow
        leading={<ProgressRing valuePct={quotient} label={String(quotient ?? '–')} />}
        title="Creative quotient"
        subtitle={quotient === null ? 'Not enough data' : 'From the Evaluate and Create questions'}
      />
      <ExplanationButton topic="Creative quotient" steps={explainCreativeQuotient(profile)} />
    </ChartCard>
  );
}
