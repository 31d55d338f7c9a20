import { formatDate } from '@sopan/domain/dates';
import { DATE_ORDERS, type DateOrder } from '@sopan/domain/files/readDate';
import type { FacultyImportPreview } from '@sopan/domain/ranking/commands';
import { formatCount, formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { HeroCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { FacultyRow } from './FacultyRow';

interface PreviewCardsProps {
  preview: FacultyImportPreview;
  onSelectDateOrder: (dateOrder: DateOrder) => void;
}

export function FacultyImportPreviewCards({
  preview,
  onSelectDateOrder,
}: PreviewCardsProps): ReactElement {
  const { rowCount, sampleRows, problems, ambiguousDate, missingColumns, unknownProgrammes } =
    preview;
  if (problems.length > 0) {
    return (
      <>
        <Banner
          tone="danger"
          title="Nothing is imported yet"
          message="Correct these rows in the file, then choose it again."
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
      </>
    );
  }
  if (ambiguousDate) {
    return (
      <>
        <SectionHeader
          title={`Which date is ${ambiguousDate.text}?`}
          subtitle="Every date in the file is read the same way."
        />
        <RowGroup>
          {DATE_ORDERS.map((dateOrder) => (
            <ListRow
              key={dateOrder}
              icon="calendar"
              title={formatDate(ambiguousDate[dateOrder], 'd MMMM yyyy')}
              onPress={() => onSelectDateOrder(dateOrder)}
            />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <HeroCard>
        <Metric label="Ready to import" value={formatCount(rowCount, 'row')} />
      </HeroCard>
      {missingColumns.length > 0 && (
        <Banner
          tone="warning"
          message={`The file has no column for ${formatList(missingColumns, missingColumns.length)}. You can fill that in afterwards.`}
        />
      )}
      {unknownProgrammes.length > 0 && (
        <Banner
          tone="warning"
          message={`No programme is called ${formatList(unknownProgrammes)}. Those rows count for NIRF only.`}
        />
      )}
      <SectionHeader title="First rows" />
      <RowGroup>
        {sampleRows.map(({ values }, index) => (
          <FacultyRow key={index} values={values} />
        ))}
      </RowGroup>
    </>
  );
}
