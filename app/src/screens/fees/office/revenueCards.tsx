import { formatDate } from '@sopan/domain/dates';
import { formatCompactRupees } from '@sopan/domain/fees/money';
import {
  formatCollectionPct,
  getCollectionPct,
  listMonthlyCollections,
  type RevenueRow,
} from '@sopan/domain/fees/revenue';
import type { YearRevenue } from '@sopan/domain/fees/types';
import { maxBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { EmptyState } from '../../../components/EmptyState';
import { ExportButton } from '../../../components/ExportButton';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function MonthlyCollectionCard({ revenue }: { revenue: YearRevenue }): ReactElement {
  const months = listMonthlyCollections(revenue);
  const peak = maxBy(months, ({ collectedPaise }) => collectedPaise);
  if (!peak) {
    return (
      <EmptyState
        isCompact
        icon="stats-chart"
        title="No payments yet"
        message="Collection by month appears after the first receipt."
      />
    );
  }
  return (
    <ChartCard
      title={`Most was collected in ${formatDate(peak.month, 'MMMM')}`}
      subtitle="Collection by month of payment"
      trailing={
        <ExportButton
          label="Export collection by month"
          commandName="exportRevenue"
          input={{ academicYear: revenue.academicYear, report: 'months' }}
        />
      }
    >
      <TargetBars
        bars={months.map(({ month, collectedPaise }) => ({
          label: formatDate(month, 'MMM yyyy'),
          valuePct: (100 * collectedPaise) / peak.collectedPaise,
          valueLabel: formatCompactRupees(collectedPaise),
          tone: month === peak.month ? 'success' : 'primary',
        }))}
      />
    </ChartCard>
  );
}

function Amount({
  label,
  amountPaise,
  isAlarming,
}: {
  label: string;
  amountPaise: number;
  isAlarming?: boolean;
}): ReactElement {
  return (
    <Stack gap={0}>
      <Text variant="caption">{label}</Text>
      <Text variant="label" tone={isAlarming ? 'danger' : undefined}>
        {formatCompactRupees(amountPaise)}
      </Text>
    </Stack>
  );
}

interface RevenueBreakdownProps {
  title: string;
  rows: RevenueRow[];
  exportButton: ReactNode;
  onSelect?: (row: RevenueRow) => void;
}

export function RevenueBreakdown({
  title,
  rows,
  exportButton,
  onSelect,
}: RevenueBreakdownProps): ReactElement {
  return (
    <>
      <Row justify="space-between">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {exportButton}
      </Row>
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.id} title={row.name} onPress={onSelect && (() => onSelect(row))}>
            <ProgressBar valuePct={getCollectionPct(row)} tone="success" />
            <Row wraps justify="space-between">
              <Amount
                label={`Collected ${formatCollectionPct(row)}`}
                amountPaise={row.collectedPaise}
              />
              <Amount label="Outstanding" amountPaise={row.outstandingPaise} />
              <Amount
                label="Overdue"
                amountPaise={row.overduePaise}
                isAlarming={row.overduePaise > 0}
              />
            </Row>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
