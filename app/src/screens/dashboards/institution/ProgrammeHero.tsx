import { findPreviousYearTerm } from '@sopan/domain/institution/terms';
import { roundTo } from '@sopan/domain/numbers';
import type { ProgrammeSummary } from '@sopan/domain/reports/types';
import {
  formatAttainment,
  getMeanAttainment,
  isBelowTarget,
  MAX_LEVEL,
} from '@sopan/domain/scoring/attainment';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Metric } from '../../../components/Metric';
import { Text } from '../../../components/Text';
import { useInstitutionSummary } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { describePoFinding } from '../cards/PoAttainmentCard';

const CHART_HEIGHT = 64;

interface ProgrammeHeroProps {
  programme: ProgrammeSummary;
  termId: string;
  children?: ReactNode;
}

function YearChangeBadge({ programme, termId }: ProgrammeHeroProps): ReactElement | null {
  const { terms } = useSession();
  const term = terms.find(({ id }) => id === termId);
  const { data: previousYear } = useInstitutionSummary(
    term && findPreviousYearTerm(terms, term)?.id,
  );
  const previous = previousYear?.programmes.find(
    ({ programmeId }) => programmeId === programme.programmeId,
  );
  const previousMean = getMeanAttainment(previous?.poResults ?? []);
  const currentMean = getMeanAttainment(programme.poResults);
  if (previousMean === null || currentMean === null) return null;
  const change = roundTo(currentMean - previousMean, 2);
  if (change === 0) return <Badge label="Same as last year" />;
  return (
    <Badge
      icon={change > 0 ? 'trending-up' : 'trending-down'}
      label={`${change > 0 ? '+' : '−'}${formatAttainment(Math.abs(change))} since last year`}
    />
  );
}

export function ProgrammeHero({ programme, termId, children }: ProgrammeHeroProps): ReactElement {
  const { poResults } = programme;
  return (
    <HeroCard>
      <Metric
        label="Programme attainment"
        value={formatAttainment(getMeanAttainment(poResults))}
        suffix={`of ${MAX_LEVEL}`}
        trailing={<YearChangeBadge programme={programme} termId={termId} />}
      />
      <ColumnChart
        height={CHART_HEIGHT}
        maxValue={MAX_LEVEL}
        showsValues={false}
        columns={poResults.map((po) => ({
          label: po.code.replace(/^PO\s*/i, '').replace(/^PSO\s*/i, 'S'),
          value: po.attainment,
          tone: isBelowTarget(po) ? 'warning' : 'primary',
          accessibilityLabel: `${po.code} ${po.attainment === null ? 'has no figure' : `is ${formatAttainment(po.attainment)}`}`,
        }))}
      />
      <Text variant="secondary">{describePoFinding(poResults)}</Text>
      {children}
    </HeroCard>
  );
}
