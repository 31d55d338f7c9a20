import { countDaysBetween, formatDate, getCalendarDate } from '@sopan/domain/dates';
import { getOverduePaise, getRemainingPaise } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import {
  type FeeDue,
  type FeePayment,
  PAYMENT_METHOD_LABELS,
  type PaymentClaim,
} from '@sopan/domain/fees/types';
import { formatCount } from '@sopan/domain/text';
import { partition, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { ReceiptRow } from '../ReceiptRow';
import { type DueAction, DueCard, SettledDueRow } from './DueCard';

const DECLINED_CLAIM_DISPLAY_DAYS = 30;

interface FeeStatementProps {
  /** Earliest first. */
  dues: FeeDue[];
  payments: FeePayment[];
  claims: PaymentClaim[];
  onDueAction: (action: DueAction) => void;
}

function BalanceCard({ dues }: { dues: FeeDue[] }): ReactElement {
  const { today } = useSession();
  const overduePaise = getOverduePaise(dues, today);
  const nextDue = dues.find(({ dueDate }) => dueDate >= today);
  const nextDate = nextDue ? ` · next on ${formatDate(nextDue.dueDate)}` : '';
  return (
    <HeroCard>
      <Metric
        label="Left to pay"
        value={formatRupees(sumBy(dues, getRemainingPaise))}
        trailing={
          overduePaise > 0 && (
            <Badge icon="alert-circle" label={`${formatRupees(overduePaise)} overdue`} />
          )
        }
      />
      <Text variant="secondary">
        {dues.length === 0
          ? 'Every due is settled.'
          : `${formatCount(dues.length, 'due')}${nextDate}`}
      </Text>
    </HeroCard>
  );
}

function ClaimRow({ claim }: { claim: PaymentClaim }): ReactElement {
  const { role } = useSession();
  const navigation = useAppNavigation();
  const { decline } = claim;
  return (
    <ListRow
      icon={decline ? 'close-circle' : 'time'}
      tone={decline ? 'danger' : 'warning'}
      title={`${formatRupees(claim.amountPaise)} ${decline ? 'was declined' : 'is waiting to be confirmed'}`}
      subtitle={`${PAYMENT_METHOD_LABELS[claim.method]} · ${formatDate(claim.paidOn)} · ${claim.submittedBy.name}`}
      onPress={
        role === 'admin' && !decline ? () => navigation.navigate('PaymentClaims') : undefined
      }
    >
      {decline && (
        <Text variant="secondary" tone="danger">
          {decline.reason}
        </Text>
      )}
    </ListRow>
  );
}

export function FeeStatement({
  dues,
  payments,
  claims,
  onDueAction,
}: FeeStatementProps): ReactElement {
  const { today, institution } = useSession();
  const [outstandingDues, settledDues] = partition(dues, ({ isOutstanding }) => isOutstanding);
  const shownClaims = claims.filter(({ status, decline }) => {
    if (!decline) return status === 'pending';
    const declinedOn = getCalendarDate(decline.createdAt, institution.timeZone);
    return countDaysBetween(declinedOn, today) <= DECLINED_CLAIM_DISPLAY_DAYS;
  });
  return (
    <>
      {outstandingDues.length !== 1 && <BalanceCard dues={outstandingDues} />}
      {shownClaims.length > 0 && (
        <RowGroup>
          {shownClaims.map((claim) => (
            <ClaimRow key={claim.id} claim={claim} />
          ))}
        </RowGroup>
      )}
      {outstandingDues.map((due) => (
        <DueCard key={due.id} due={due} onAction={onDueAction} />
      ))}
      {payments.length > 0 && (
        <>
          <SectionHeader title="Receipts" />
          <RowGroup>
            {payments.map((payment) => (
              <ReceiptRow
                key={payment.id}
                payment={payment}
                title={`Receipt ${formatReceiptNumber(payment.receiptNumber)} · ${formatRupees(payment.amountPaise)}`}
                subtitle={`${PAYMENT_METHOD_LABELS[payment.method]} · ${formatDate(payment.paidOn)}`}
              />
            ))}
          </RowGroup>
        </>
      )}
      {settledDues.length > 0 && (
        <>
          <SectionHeader title="Settled" />
          <RowGroup>
            {settledDues.reverse().map((due) => (
              <SettledDueRow key={due.id} due={due} onAction={onDueAction} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
