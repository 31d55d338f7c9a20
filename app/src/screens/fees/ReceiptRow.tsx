import type { FeePayment } from '@sopan/domain/fees/types';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/types';

type ReceiptRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'value'> & { payment: FeePayment };

export function ReceiptRow({ payment, ...rowProps }: ReceiptRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...rowProps}
      icon="receipt"
      tone={payment.reversal ? 'neutral' : 'success'}
      onPress={() => navigation.push('Receipt', { paymentId: payment.id })}
    >
      {payment.reversal && (
        <Row>
          <Badge label="Cancelled" tone="danger" />
        </Row>
      )}
    </ListRow>
  );
}
