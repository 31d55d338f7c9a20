import { formatDate } from '@sopan/domain/dates';
import { getRemainingPaise, isOverdue } from '@sopan/domain/fees/dues';
import { formatCompactRupees, formatRupees } from '@sopan/domain/fees/money';
import {
  findDefaultRevenue,
  formatCollectionPct,
  getCollectionPct,
  getNetBilledPaise,
} from '@sopan/domain/fees/revenue';
import type { FeeDue } from '@sopan/domain/fees/types';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/ReadStates';
import { Text } from '../../components/Text';
import { useCount, useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import {
  describeNextDues,
  describePendingClaimCount,
  describeYearRevenues,
} from '../../services/fees';
import { AttentionRow } from '../home/NeedsAttentionCard';

/** The running year, and the next one in case it is already billed. */
const HOME_YEAR_COUNT = 2;
/** The next due, and one more to tell whether others follow. */
const HOME_DUE_COUNT = 2;

export function FeeCollectionCard(): ReactElement {
  const { institutionId, today } = useSession();
  const navigation = useAppNavigation();
  const result = useQuery(describeYearRevenues(institutionId, HOME_YEAR_COUNT));
  const revenue = findDefaultRevenue(result.data ?? [], today);
  const rowProps = { icon: 'wallet', tone: 'success', title: 'Fee collection' } as const;
  return (
    <Loaded result={result} isCompact>
      {() => (
        <Card onPress={() => navigation.navigate('FeeOffice')}>
          {revenue ? (
            <>
              <ListRow
                {...rowProps}
                subtitle={`${formatCompactRupees(revenue.collectedPaise)} of ${formatCompactRupees(getNetBilledPaise(revenue))}`}
                trailing={<Text variant="figure">{formatCollectionPct(revenue)}</Text>}
              />
              <ProgressBar valuePct={getCollectionPct(revenue)} tone="success" />
            </>
          ) : (
            <ListRow {...rowProps} subtitle="Bill your first dues to track it here." hasChevron />
          )}
        </Card>
      )}
    </Loaded>
  );
}

function NextDueRow({ dues: [due, laterDue] }: { dues: FeeDue[] }): ReactElement {
  const { today } = useSession();
  if (!due) {
    return (
      <ListRow icon="wallet" tone="success" title="No dues" subtitle="See receipts" hasChevron />
    );
  }
  const isLate = isOverdue(due, today);
  const dateText = `${isLate ? 'since' : 'by'} ${formatDate(due.dueDate, 'd MMM')}`;
  return (
    <ListRow
      icon="wallet"
      tone={isLate ? 'danger' : 'warning'}
      title={`${formatRupees(getRemainingPaise(due))} ${isLate ? 'overdue' : 'due'}`}
      subtitle={`${due.title} · ${dateText}${laterDue ? ', with more to pay' : ''}`}
      hasChevron
    />
  );
}

export function DuesCard(): ReactElement | null {
  const { institutionId, studentId } = useSession();
  const navigation = useAppNavigation();
  const result = useQuery(
    studentId === null ? null : describeNextDues(institutionId, studentId, HOME_DUE_COUNT),
  );
  if (studentId === null) return null;
  return (
    <Loaded result={result} isCompact>
      {(dues) => (
        <Card onPress={() => navigation.navigate('StudentFees', { studentId })}>
          <NextDueRow dues={dues} />
        </Card>
      )}
    </Loaded>
  );
}

export function ClaimsAttentionRow(): ReactElement | null {
  const { institutionId } = useSession();
  const navigation = useAppNavigation();
  const { data: claimCount } = useCount(describePendingClaimCount(institutionId));
  if (!claimCount) return null;
  return (
    <AttentionRow
      icon="receipt"
      tone="success"
      title={`${formatCount(claimCount, 'payment')} to confirm`}
      subtitle="Recorded by parents"
      onPress={() => navigation.navigate('PaymentClaims')}
    />
  );
}
