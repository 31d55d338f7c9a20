import { PO_METHOD_LABELS } from '@sopan/domain/institution/settingsChanges';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import type { PoResult } from '@sopan/domain/reports/types';
import { formatAttainment, isBelowTarget, MAX_LEVEL } from '@sopan/domain/scoring/attainment';
import { formatList } from '@sopan/domain/text';
import type { ReactElement, ReactNode } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { type TargetBar, TargetBars } from '../../../components/charts/TargetBars';
import { Text } from '../../../components/Text';

const MAX_NAMED_PO_COUNT = 3;
const GAP_LABELS = { noMarks: 'No marks yet', notMapped: 'Not mapped' };

export function describePoFinding(poResults: PoResult[]): string {
  if (poResults.every(({ attainment }) => attainment === null)) return 'No PO has marks yet';
  const codes = poResults.filter(isBelowTarget).map(({ code }) => code);
  if (codes.length === 0) return 'Every assessed PO meets its target';
  return `${formatList(codes, MAX_NAMED_PO_COUNT)} ${codes.length === 1 ? 'is' : 'are'} below target`;
}

export function buildAttainmentBar(
  label: string,
  result: Pick<PoResult, 'attainment' | 'target'>,
): TargetBar {
  const { attainment, target } = result;
  return {
    label,
    valuePct: attainment === null ? null : (100 * attainment) / MAX_LEVEL,
    valueLabel: formatAttainment(attainment),
    targetPct: (100 * target) / MAX_LEVEL,
    tone: isBelowTarget(result) ? 'warning' : 'success',
  };
}

interface PoAttainmentCardProps {
  poResults: PoResult[];
  settings: CalculationSettings;
  onSelect?: (po: PoResult) => void;
  children?: ReactNode;
}

export function PoAttainmentCard({
  poResults,
  settings,
  onSelect,
  children,
}: PoAttainmentCardProps): ReactElement {
  const bars = poResults
    .filter(({ status }) => status === 'computed')
    .map((po) => ({
      ...buildAttainmentBar(po.code, po),
      onPress: onSelect && (() => onSelect(po)),
    }));
  return (
    <ChartCard
      title={describePoFinding(poResults)}
      subtitle={`Out of ${MAX_LEVEL}, against target · ${PO_METHOD_LABELS[settings.poMethod]}`}
    >
      <TargetBars bars={bars} />
      {Object.entries(GAP_LABELS).map(([gapStatus, label]) => {
        const codes = poResults
          .filter(({ status }) => status === gapStatus)
          .map(({ code }) => code);
        return (
          codes.length > 0 && (
            <Text key={gapStatus} variant="secondary">{`${label}: ${codes.join(', ')}`}</Text>
          )
        );
      })}
      {children}
    </ChartCard>
  );
}
