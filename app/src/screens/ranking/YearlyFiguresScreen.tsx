import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import {
  type FigureSources,
  getDefaultReportingYear,
  getFacultyCompleteness,
  getOverallCompleteness,
  getTableCompleteness,
} from '@sopan/domain/ranking/figures';
import { NIRF_TITLES } from '@sopan/domain/ranking/nirfTables';
import { FIGURE_TABLES } from '@sopan/domain/ranking/tables';
import type { FigureTable } from '@sopan/domain/ranking/types';
import { formatCount } from '@sopan/domain/text';
import { partition, range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Card } from '../../components/Card';
import { CompletenessHero } from '../../components/CompletenessHero';
import { Dropdown } from '../../components/DropdownPill';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useFigureSources } from '../../hooks/useFigureSources';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { CompletenessBadge } from './CompletenessBadge';
import { NirfExportButton } from './NirfExportButton';

const SELECTABLE_YEAR_COUNT = 6;

const SCOPE_LABELS: Record<FigureTable['scope'], string> = {
  college: 'Whole college',
  programmeType: 'By programme type',
  programme: 'By programme',
  undergraduateProgramme: 'By programme',
};

interface TablesProps {
  sources: FigureSources;
  reportingYear: number;
}

function TableRow({
  table,
  sources,
  reportingYear,
}: TablesProps & { table: FigureTable }): ReactElement {
  const { navigate } = useAppNavigation();
  const { id: tableId, title, nirfNumber, scope, yearCount } = table;
  return (
    <ListRow
      leading={nirfNumber ? <IconTile text={String(nirfNumber)} /> : <IconTile icon="ribbon" />}
      title={title}
      subtitle={`${SCOPE_LABELS[scope]} · ${formatCount(yearCount, 'year')}`}
      trailing={<CompletenessBadge {...getTableCompleteness(table, sources, reportingYear)} />}
      onPress={() => navigate('FigureTable', { tableId, reportingYear })}
    />
  );
}

function TableSections(props: TablesProps): ReactElement {
  const { sources, reportingYear } = props;
  const { navigate } = useAppNavigation();
  const { completePct, incompleteTableCount } = getOverallCompleteness(sources, reportingYear);
  const [nbaTables, nirfTables] = partition(FIGURE_TABLES, (table) => table.nirfNumber === null);
  const renderRow = (table: FigureTable): ReactElement => (
    <TableRow key={table.id} table={table} {...props} />
  );
  return (
    <>
      <CompletenessHero
        completePct={completePct}
        title={
          incompleteTableCount === 0
            ? 'Every table is complete'
            : `${formatCount(incompleteTableCount, 'table')} to finish`
        }
        message="Enter each figure once. It fills both the NIRF tables and the NBA indices."
      />
      <Card>
        <ListRow
          icon="trending-up"
          tone="success"
          title="NBA indices"
          subtitle="Marks and trends by programme"
          onPress={() => navigate('NbaIndices', { reportingYear })}
        />
      </Card>
      <SectionHeader title="NIRF tables" />
      <RowGroup>
        {nirfTables.map(renderRow)}
        <ListRow
          leading={<IconTile text={String(NIRF_TITLES.length)} />}
          title="Faculty"
          subtitle={formatCount(sources.facultyRecords.length, 'person', 'people')}
          trailing={<CompletenessBadge {...getFacultyCompleteness(sources.facultyRecords)} />}
          onPress={() => navigate('FacultyTable')}
        />
      </RowGroup>
      <SectionHeader title="Also for NBA" />
      <RowGroup>{nbaTables.map(renderRow)}</RowGroup>
    </>
  );
}

export function YearlyFiguresScreen(): ReactElement {
  const defaultYear = getDefaultReportingYear(useSession().today);
  const [reportingYear, setReportingYear] = useState(defaultYear);
  const result = useFigureSources();
  const yearOptions = range(SELECTABLE_YEAR_COUNT)
    .map((age) => defaultYear + 1 - age)
    .map((value) => ({ value, label: formatAcademicYear(value) }));
  return (
    <Screen
      title="Yearly figures"
      picker={
        <Dropdown
          title="Reporting year"
          options={yearOptions}
          value={reportingYear}
          onChange={setReportingYear}
        />
      }
      footer={<NirfExportButton year={reportingYear} />}
    >
      <Loaded result={result}>
        {(sources) => <TableSections sources={sources} reportingYear={reportingYear} />}
      </Loaded>
    </Screen>
  );
}
