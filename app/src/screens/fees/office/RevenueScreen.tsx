import { formatCompactRupees } from '@sopan/domain/fees/money';
import {
  findDefaultRevenue,
  listRevenueByFeeHead,
  listRevenueByProgramme,
  summarizeRevenue,
} from '@sopan/domain/fees/revenue';
import type { AcademicYear, YearRevenue } from '@sopan/domain/fees/types';
import { type ReactElement, useState } from 'react';

import { Dropdown } from '../../../components/DropdownPill';
import { EmptyState } from '../../../components/EmptyState';
import { ExportButton } from '../../../components/ExportButton';
import { ListRow } from '../../../components/ListRow';
import { Loaded, PendingState } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { combineResults } from '../../../hooks/readResult';
import { useProgrammes } from '../../../hooks/useProgrammes';
import { useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import {
  describeFeeHeads,
  describeProgrammeRevenues,
  describeYearRevenues,
} from '../../../services/fees';
import { toYearOption } from '../billing/academicYearOptions';
import { CollectionHero } from './CollectionHero';
import { MonthlyCollectionCard, RevenueBreakdown } from './revenueCards';

function YearReport({ revenue }: { revenue: YearRevenue }): ReactElement {
  const { academicYear } = revenue;
  const { institutionId, today } = useSession();
  const navigation = useAppNavigation();
  const result = combineResults({
    revenues: useQuery(describeProgrammeRevenues(institutionId, academicYear)),
    programmes: useProgrammes(),
    feeHeads: useQuery(describeFeeHeads(institutionId)),
  });
  if (result.status !== 'ready') return <PendingState status={result.status} />;
  const { revenues, programmes, feeHeads } = result.data;
  const { outstandingPaise, overduePaise } = summarizeRevenue(revenues, today);

  return (
    <>
      <CollectionHero revenue={revenue} />
      <RowGroup>
        <ListRow
          icon="hourglass"
          tone="warning"
          title={`${formatCompactRupees(outstandingPaise)} outstanding`}
          subtitle="Overdue included"
        />
        <ListRow
          icon="alert-circle"
          tone="danger"
          title={`${formatCompactRupees(overduePaise)} overdue`}
          subtitle="See who is late"
          onPress={() => navigation.navigate('OverdueDues', { academicYear })}
        />
      </RowGroup>
      <MonthlyCollectionCard revenue={revenue} />
      <RevenueBreakdown
        title="By programme"
        rows={listRevenueByProgramme(revenues, programmes, today)}
        exportButton={
          <ExportButton
            label="Export revenue by programme"
            commandName="exportRevenue"
            input={{ academicYear, report: 'programmes' }}
          />
        }
        onSelect={({ id }) =>
          navigation.navigate('OverdueDues', { academicYear, programmeId: id ?? undefined })
        }
      />
      <RevenueBreakdown
        title="By fee head"
        rows={listRevenueByFeeHead(revenues, feeHeads, today)}
        exportButton={
          <ExportButton
            label="Export revenue by fee head"
            commandName="exportRevenue"
            input={{ academicYear, report: 'feeHeads' }}
          />
        }
      />
    </>
  );
}

export function RevenueScreen({ navigation }: RouteProps<'Revenue'>): ReactElement {
  const { institutionId, today } = useSession();
  const result = useQuery(describeYearRevenues(institutionId));
  const [selectedYear, setSelectedYear] = useState<AcademicYear | null>(null);
  const revenues = result.data?.filter(({ billedPaise }) => billedPaise > 0) ?? [];
  const revenue =
    revenues.find(({ academicYear }) => academicYear === selectedYear) ??
    findDefaultRevenue(revenues, today);

  return (
    <Screen
      title="Revenue"
      picker={
        revenue && (
          <Dropdown
            title="Academic year"
            options={revenues.map(({ academicYear }) => toYearOption(academicYear))}
            value={revenue.academicYear}
            onChange={setSelectedYear}
          />
        )
      }
    >
      <Loaded result={result}>
        {() =>
          revenue ? (
            <YearReport revenue={revenue} />
          ) : (
            <EmptyState
              icon="stats-chart"
              title="No revenue yet"
              message="The figures appear once students are billed."
              action={{ label: 'Bill a batch', onPress: () => navigation.navigate('BatchDues') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
