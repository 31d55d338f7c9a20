import { formatDate } from '@sopan/domain/dates';
import { formatRupees } from '@sopan/domain/fees/money';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import { PAYMENT_METHOD_LABELS, type PaymentClaim } from '@sopan/domain/fees/types';
import { formatList } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormSheet } from '../../../components/form/FormSheet';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { ListScreen } from '../../../components/List';
import { KeyValueRow, ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/OverlayProvider';
import { Divider } from '../../../components/RowGroup';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useExecuteCommand } from '../../../hooks/useCommand';
import { usePagedQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { describePendingClaims } from '../../../services/fees';
import { ReasonSheet } from '../ReasonSheet';
import { UsedReferenceNotice } from '../UsedReferenceNotice';

interface ClaimSheetProps {
  claim: PaymentClaim;
  onClose: () => void;
}

function ClaimDetails({ claim }: { claim: PaymentClaim }): ReactElement {
  return (
    <Stack gap={6}>
      <KeyValueRow label="Towards" value={formatList(claim.dueTitles)} />
      <KeyValueRow
        label="Paid"
        value={`${PAYMENT_METHOD_LABELS[claim.method]} · ${formatDate(claim.paidOn)}`}
      />
      {claim.reference !== '' && <KeyValueRow label="Reference" value={claim.reference} />}
      <KeyValueRow label="Recorded by" value={claim.submittedBy.name} />
    </Stack>
  );
}

function ConfirmSheet({ claim, onClose }: ClaimSheetProps): ReactElement {
  const showToast = useToast();
  const form = useCommandForm('confirmPaymentClaim', {
    defaultValues: { claimId: claim.id, allowsUsedReference: false },
    onSuccess: ({ receiptNumber }) => {
      showToast(`Receipt ${formatReceiptNumber(receiptNumber)} issued`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Confirm ${formatRupees(claim.amountPaise)}`}
      subtitle={`${claim.studentName} · ${claim.rollNumber}`}
      form={form}
      submitLabel="Confirm and issue receipt"
      onClose={onClose}
    >
      <ClaimDetails claim={claim} />
      <Text variant="secondary">Confirm only once the money has reached the college.</Text>
      {!form.formState.isSubmitting && (
        <UsedReferenceNotice
          control={form.control}
          name="allowsUsedReference"
          reference={claim.reference}
        />
      )}
    </FormSheet>
  );
}

function DeclineSheet({ claim, onClose }: ClaimSheetProps): ReactElement {
  const declineClaim = useExecuteCommand('declinePaymentClaim');
  return (
    <ReasonSheet
      title={`Decline ${formatRupees(claim.amountPaise)}`}
      warning={`No receipt is issued, and ${claim.submittedBy.name} is told your reason.`}
      submitLabel="Decline payment"
      successMessage="Payment declined"
      onSubmit={({ reason }) => declineClaim({ claimId: claim.id, reason })}
      onClose={onClose}
    />
  );
}

export function PaymentClaimsScreen({ navigation }: RouteProps<'PaymentClaims'>): ReactElement {
  const { institutionId } = useSession();
  const claims = usePagedQuery(describePendingClaims(institutionId));
  const [sheet, setSheet] = useState<{ kind: 'confirm' | 'decline'; claim: PaymentClaim } | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);

  return (
    <ListScreen
      title="Payments to confirm"
      subtitle="Recorded by parents"
      layout="cards"
      result={claims}
      getKey={({ id }) => id}
      renderItem={(claim) => (
        <Card>
          <ListRow
            leading={<Avatar name={claim.studentName} />}
            title={claim.studentName}
            subtitle={claim.rollNumber}
            onPress={() => navigation.navigate('StudentFees', { studentId: claim.studentId })}
          />
          <Divider />
          <Text variant="figure">{formatRupees(claim.amountPaise)}</Text>
          <ClaimDetails claim={claim} />
          <Row>
            <Stack fills>
              <Button
                label="Decline"
                variant="secondary"
                onPress={() => setSheet({ kind: 'decline', claim })}
              />
            </Stack>
            <Stack fills>
              <Button label="Confirm" onPress={() => setSheet({ kind: 'confirm', claim })} />
            </Stack>
          </Row>
        </Card>
      )}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: 'Nothing to confirm',
        message: 'A payment that a parent records waits here until you confirm or decline it.',
      }}
    >
      {sheet?.kind === 'confirm' && <ConfirmSheet claim={sheet.claim} onClose={closeSheet} />}
      {sheet?.kind === 'decline' && <DeclineSheet claim={sheet.claim} onClose={closeSheet} />}
    </ListScreen>
  );
}
