import { addCalendarDays } from '@sopan/domain/dates';
import { formatRupees } from '@sopan/domain/fees/money';
import { formatReceiptNumber } from '@sopan/domain/fees/payments';
import { getDayTotal } from '@sopan/domain/fees/revenue';
import { type DayBook, PAYMENT_METHOD_LABELS, PAYMENT_METHODS } from '@sopan/domain/fees/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { ExportButton } from '../../../components/ExportButton';
import { DateBox } from '../../../components/form/DateField';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/List';
import { Metric } from '../../../components/Metric';
import { Divider } from '../../../components/RowGroup';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useOptionalDocument, usePagedQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeDayBook, describeDayPayments } from '../../../services/fees';
import { ReceiptRow } from '../ReceiptRow';

function DayTotalCard({ dayBook }: { dayBook: DayBook }): ReactElement {
  const { amountPaise, receiptCount } = getDayTotal(dayBook);
  return (
    <HeroCard>
      <Metric
        label="Collected"
        value={formatRupees(amountPaise)}
        trailing={<Badge icon="receipt" label={formatCount(receiptCount, 'receipt')} />}
      />
      <Divider />
      {PAYMENT_METHODS.map((method) => (
        <Row key={method} accessible justify="space-between">
          <Text>{PAYMENT_METHOD_LABELS[method]}</Text>
          <Text weight="bold">{formatRupees(dayBook.totalByMethod[method]?.amountPaise ?? 0)}</Text>
        </Row>
      ))}
    </HeroCard>
  );
}

export function DayBookScreen(): ReactElement {
  const { institutionId, today } = useSession();
  const [date, setDate] = useState(today);
  const { data: dayBook } = useOptionalDocument(describeDayBook(institutionId, date));
  const payments = usePagedQuery(describeDayPayments(institutionId, date));

  return (
    <ListScreen
      title="Day book"
      actions={
        dayBook && (
          <ExportButton label="Export the day book" commandName="exportDayBook" input={{ date }} />
        )
      }
      header={
        <>
          <Row>
            <IconButton
              icon="chevron-back"
              label="Previous day"
              onPress={() => setDate(addCalendarDays(date, -1))}
            />
            <Stack fills>
              <DateBox label="Date" value={date} onChange={setDate} maximumDate={today} />
            </Stack>
            <IconButton
              icon="chevron-forward"
              label="Next day"
              isDisabled={date >= today}
              onPress={() => setDate(addCalendarDays(date, 1))}
            />
          </Row>
          {dayBook && <DayTotalCard dayBook={dayBook} />}
        </>
      }
      result={payments}
      getKey={({ id }) => id}
      renderItem={(payment) => (
        <ReceiptRow
          payment={payment}
          title={payment.studentName}
          subtitle={`${formatReceiptNumber(payment.receiptNumber)} · ${PAYMENT_METHOD_LABELS[payment.method]}`}
          value={formatRupees(payment.amountPaise)}
        />
      )}
      empty={{
        icon: 'book',
        title: 'No payments on this day',
        message: 'Choose another date, or record a payment from Fees.',
      }}
    />
  );
}
