import { formatDate } from '@sopan/domain/dates';
import type { AmbiguousDate, DuesImportPreview } from '@sopan/domain/fees/import/types';
import { formatRupees } from '@sopan/domain/fees/money';
import { DATE_ORDERS, type DateOrder } from '@sopan/domain/files/readDate';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { HeroCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};

interface DateOrderQuestionProps {
  date: AmbiguousDate;
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({
  date,
  dateOrder,
  onChange,
}: DateOrderQuestionProps): ReactElement {
  return (
    <>
      <SectionHeader
        title={`Which date is ${date.text}?`}
        subtitle={`It is in row ${date.rowNumber}. Every row is read the same way.`}
      />
      <RowGroup>
        {DATE_ORDERS.map((order) => (
          <ListRow
            key={order}
            icon="calendar"
            title={formatDate(date[order], 'd MMMM yyyy')}
            subtitle={DATE_ORDER_LABELS[order]}
            isChecked={order === dateOrder}
            onPress={() => onChange(order)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DuesImportPreviewCards({ preview }: { preview: DuesImportPreview }): ReactElement {
  const { dueCount, studentCount, totalPaise, existingDueCount, problemCount, problems } = preview;
  const unlistedCount = problemCount - problems.length;
  return (
    <>
      <HeroCard>
        <Metric label="To be billed" value={formatRupees(totalPaise)} />
        <Text>{`${formatCount(dueCount, 'due')} for ${formatCount(studentCount, 'student')}`}</Text>
      </HeroCard>
      {existingDueCount > 0 && (
        <Banner
          message={`${formatCount(existingDueCount, 'row')} already billed will be skipped.`}
        />
      )}
      {problemCount > 0 && (
        <>
          <SectionHeader
            title={`${formatCount(problemCount, 'row')} will be left out`}
            subtitle="Correct the file and import it again. Nothing is billed twice."
          />
          <RowGroup>
            {problems.map(({ rowNumber, message }) => (
              <ListRow
                key={rowNumber}
                icon="alert-circle"
                tone="danger"
                title={`Row ${rowNumber}`}
                subtitle={message}
              />
            ))}
          </RowGroup>
          {unlistedCount > 0 && <Text variant="secondary">{`And ${unlistedCount} more.`}</Text>}
        </>
      )}
    </>
  );
}
