import { formatDate, formatDateTime } from '@sopan/domain/dates';
import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { formatRupees } from '@sopan/domain/fees/money';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import { type FeePayment, PAYMENT_METHOD_LABELS } from '@sopan/domain/fees/types';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { KeyValueRow, ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { OverflowMenu } from '../../components/OverflowMenu';
import { PendingState } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useCommand, useExecuteCommand } from '../../hooks/useCommand';
import { useFiles } from '../../hooks/useFiles';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describePayment } from '../../services/fees';
import { ReasonSheet } from './ReasonSheet';

function ReceiptDetails({ payment }: { payment: FeePayment }): ReactElement {
  const { timeZone } = useSession().institution;
  const { reversal } = payment;
  const AmountCard = reversal ? Card : HeroCard;
  return (
    <>
      <AmountCard>
        <Metric
          label={reversal ? 'Not counted as paid' : 'Received'}
          value={formatRupees(payment.amountPaise)}
          trailing={
            reversal ? (
              <Badge label="Cancelled" tone="danger" icon="close-circle" />
            ) : (
              <Badge label="Issued" icon="checkmark-circle" />
            )
          }
        />
        <Text>{`${payment.studentName} · ${payment.rollNumber}`}</Text>
      </AmountCard>
      {reversal && (
        <Banner
          tone="danger"
          title={`Reversed by ${reversal.author.name} on ${formatDateTime(reversal.createdAt, timeZone)}`}
          message={reversal.reason}
        />
      )}
      <RowGroup>
        <KeyValueRow label="Paid on" value={formatDate(payment.paidOn)} />
        <KeyValueRow label="Method" value={PAYMENT_METHOD_LABELS[payment.method]} />
        {payment.reference !== '' && <KeyValueRow label="Reference" value={payment.reference} />}
        <KeyValueRow label="Issued by" value={payment.recordedBy.name} />
        <KeyValueRow label="Issued on" value={formatDateTime(payment.createdAt, timeZone)} />
      </RowGroup>
      <SectionHeader title="Towards" />
      <RowGroup>
        {payment.allocations.map(({ dueId, title, academicYear, amountPaise }) => (
          <ListRow
            key={dueId}
            icon="wallet"
            title={title}
            subtitle={formatAcademicYear(academicYear)}
            value={formatRupees(amountPaise)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ReceiptScreen({ route }: RouteProps<'Receipt'>): ReactElement {
  const { paymentId } = route.params;
  const { institutionId, role } = useSession();
  const result = useDocument(describePayment(institutionId, paymentId));
  const exportReceipt = useCommand('exportReceipt');
  const reversePayment = useExecuteCommand('reversePayment');
  const { shareFile, isSharing } = useFiles();
  const [isReversing, setIsReversing] = useState(false);

  async function shareReceipt(): Promise<void> {
    const outcome = await exportReceipt.execute({ paymentId });
    if (outcome.isOk) await shareFile(outcome.result);
  }

  if (result.status !== 'ready') {
    return (
      <Screen title="Receipt">
        <PendingState status={result.status} />
      </Screen>
    );
  }
  const payment = result.data;
  const receiptNumber = formatReceiptNumber(payment.receiptNumber);
  return (
    <Screen
      title={`Receipt ${receiptNumber}`}
      actions={
        <OverflowMenu
          items={[
            role === 'admin' &&
              !payment.reversal && {
                label: 'Reverse this payment',
                description: 'For a mistake or a bounced cheque',
                icon: 'arrow-undo',
                isDestructive: true,
                onPress: () => setIsReversing(true),
              },
          ]}
        />
      }
      footer={
        <Button
          label="Share PDF"
          icon="share-outline"
          isLoading={exportReceipt.isPending || isSharing}
          onPress={() => void shareReceipt()}
        />
      }
    >
      <ReceiptDetails payment={payment} />
      {isReversing && (
        <ReasonSheet
          title="Reverse payment"
          warning={`${formatRupees(payment.amountPaise)} becomes due again. Receipt ${receiptNumber} stays on record, marked cancelled, and the family sees your reason.`}
          submitLabel="Reverse and cancel receipt"
          successMessage="Payment reversed"
          onSubmit={({ reason }) => reversePayment({ paymentId, reason })}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Screen>
  );
}
