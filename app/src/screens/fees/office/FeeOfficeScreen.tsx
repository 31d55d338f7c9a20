import { formatCompactRupees } from '@sopan/domain/fees/money';
import { findDefaultRevenue, getDayTotal } from '@sopan/domain/fees/revenue';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PersonPicker } from '../../../components/people/PersonPicker';
import { Loaded } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatTile, TileRow } from '../../../components/StatTile';
import { useHasFeeHeads } from '../../../hooks/useHasFeeHeads';
import { useCount, useOptionalDocument, useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import {
  describeDayBook,
  describePendingClaimCount,
  describeYearRevenues,
} from '../../../services/fees';
import { CollectionHero } from './CollectionHero';

export function FeeOfficeScreen({ navigation }: RouteProps<'FeeOffice'>): ReactElement {
  const { institutionId, today } = useSession();
  const revenues = useQuery(describeYearRevenues(institutionId));
  const { data: dayBook } = useOptionalDocument(describeDayBook(institutionId, today));
  const { data: claimCount } = useCount(describePendingClaimCount(institutionId));
  const { data: hasFeeHeads } = useHasFeeHeads();
  const [isPicking, setIsPicking] = useState(false);
  const revenue = findDefaultRevenue(revenues.data ?? [], today);
  const dayTotal = dayBook === undefined ? undefined : getDayTotal(dayBook);

  return (
    <Screen
      title="Fees"
      footer={<Button label="Find a student" icon="search" onPress={() => setIsPicking(true)} />}
    >
      <Loaded result={revenues} isCompact>
        {() =>
          revenue ? (
            <CollectionHero revenue={revenue} onPress={() => navigation.navigate('Revenue')} />
          ) : (
            <EmptyState
              isCompact
              icon="wallet"
              title="Nothing billed yet"
              message="Add your fee heads, then bill a batch or import dues."
              action={
                hasFeeHeads
                  ? { label: 'Bill a batch', onPress: () => navigation.navigate('BatchDues') }
                  : { label: 'Add fee heads', onPress: () => navigation.navigate('FeeHeads') }
              }
            />
          )
        }
      </Loaded>
      <TileRow>
        <StatTile
          icon="book"
          tone="success"
          value={dayTotal ? formatCompactRupees(dayTotal.amountPaise) : '–'}
          title="Day book"
          subtitle={dayTotal && `${formatCount(dayTotal.receiptCount, 'receipt')} today`}
          onPress={() => navigation.navigate('DayBook')}
        />
        <StatTile
          icon="time"
          tone="warning"
          value={claimCount ?? '–'}
          title="To confirm"
          subtitle="Recorded by parents"
          onPress={() => navigation.navigate('PaymentClaims')}
        />
      </TileRow>
      <RowGroup>
        <ListRow
          icon="stats-chart"
          title="Revenue"
          subtitle="By programme, fee head and month"
          onPress={() => navigation.navigate('Revenue')}
        />
        <ListRow
          icon="alert-circle"
          tone="danger"
          title="Overdue list"
          subtitle="Who is late, and by how much"
          onPress={() => navigation.navigate('OverdueDues')}
        />
      </RowGroup>
      <SectionHeader title="Billing" />
      <RowGroup>
        <ListRow
          icon="people"
          title="Bill a batch"
          subtitle="At once or in instalments"
          onPress={() => navigation.navigate('BatchDues')}
        />
        <ListRow
          icon="cloud-upload"
          tone="success"
          title="Import dues"
          subtitle="Quota amounts and arrears from a file"
          onPress={() => navigation.navigate('DuesImport')}
        />
        <ListRow
          icon="pricetag"
          tone="warning"
          title="Fee heads"
          subtitle="Tuition, exam, hostel"
          onPress={() => navigation.navigate('FeeHeads')}
        />
      </RowGroup>
      {isPicking && (
        <PersonPicker
          title="Find a student"
          subtitle="To record a payment or see their dues"
          roles={['student']}
          onSelect={({ id }) => navigation.navigate('StudentFees', { studentId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
