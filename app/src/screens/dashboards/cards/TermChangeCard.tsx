import type { Term } from '@sopan/domain/institution/types';
import { formatPercentage, roundTo } from '@sopan/domain/numbers';
import { formatAttainment, MAX_LEVEL } from '@sopan/domain/scoring/attainment';
import type { ReactElement } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { TrendChart } from '../../../components/charts/TrendChart';
import { useSession } from '../../../hooks/useSession';

const MAX_TERM_COUNT = 5;

const SCALES = {
  level: { maxValue: MAX_LEVEL, decimalCount: 2, formatValue: formatAttainment, changeUnit: '' },
  percent: { maxValue: 100, decimalCount: 0, formatValue: formatPercentage, changeUnit: ' points' },
};

/** The term and the few before it, oldest first. */
export function useTermsUpTo(termId: string): Term[] {
  const { terms } = useSession();
  const index = terms.findIndex(({ id }) => id === termId);
  return terms.slice(index, index + MAX_TERM_COUNT).reverse();
}

interface TermChangeCardProps {
  termId: string;
  subtitle: string;
  scale: keyof typeof SCALES;
  /** Null for a term without the figure. */
  getValue: (term: Term) => number | null;
}

/** Renders nothing until two terms have the figure. */
export function TermChangeCard({
  termId,
  subtitle,
  scale,
  getValue,
}: TermChangeCardProps): ReactElement | null {
  const { maxValue, decimalCount, formatValue, changeUnit } = SCALES[scale];
  const points = useTermsUpTo(termId).flatMap((term) => {
    const value = getValue(term);
    return value === null ? [] : [{ label: term.name, value: roundTo(value, decimalCount) }];
  });
  const [previous, latest] = points.slice(-2);
  if (!previous || !latest) return null;
  const change = latest.value - previous.value;
  const finding =
    change === 0
      ? 'No change'
      : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change).toFixed(decimalCount)}${changeUnit}`;
  return (
    <ChartCard title={`${finding} since ${previous.label}`} subtitle={subtitle}>
      <TrendChart points={points} maxValue={maxValue} formatValue={(value) => formatValue(value)} />
    </ChartCard>
  );
}
