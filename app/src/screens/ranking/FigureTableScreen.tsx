import { formatCompactRupees } from '@sopan/domain/fees/money';
import { type FigureEntry, formatTableYear, listEntries } from '@sopan/domain/ranking/figures';
import { getPrefill, type PrefillSources } from '@sopan/domain/ranking/prefill';
import { findFigureTable } from '@sopan/domain/ranking/tables';
import type { FigureTable } from '@sopan/domain/ranking/types';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/form/FormSheet';
import { useCommandForm } from '../../components/form/useCommandForm';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { mapResult } from '../../hooks/readResult';
import { useCohorts } from '../../hooks/useCohorts';
import { useFigureSources } from '../../hooks/useFigureSources';
import type { RouteProps } from '../../navigation/types';
import { CompletenessBadge } from './CompletenessBadge';
import { FigureFields } from './FigureFields';

const SUMMARY_FIELD_COUNT = 2;

interface EntrySheetProps {
  table: FigureTable;
  entry: FigureEntry;
  sources: PrefillSources;
  onClose: () => void;
}

function EntrySheet({ table, entry, sources, onClose }: EntrySheetProps): ReactElement {
  const { scope, year } = entry;
  const [prefill] = useState(() => getPrefill(table, entry, sources));
  const form = useCommandForm('saveYearlyFigures', {
    defaultValues: {
      tableId: table.id,
      scopeId: scope.id,
      year,
      values: { ...entry.values, ...prefill },
    },
    successMessage: 'Figures saved',
    onSuccess: onClose,
  });
  const prefilledIds = Object.keys(prefill);
  return (
    <FormSheet
      title={table.title}
      subtitle={`${formatTableYear(table, year)} · ${scope.label}`}
      form={form}
      submitLabel="Save figures"
      onClose={onClose}
    >
      {prefilledIds.length > 0 && (
        <Banner
          tone="primary"
          icon="sparkles"
          message="Some figures are prefilled from your records or another year. Check them, then save."
        />
      )}
      <FigureFields control={form.control} fields={table.fields} prefilledIds={prefilledIds} />
    </FormSheet>
  );
}

function summarizeEntry({ fields }: FigureTable, { values }: FigureEntry): string {
  const parts = fields.flatMap((field) => {
    const value = values[field.id] ?? null;
    if (value === null || field.id === 'programmeType') return [];
    return `${field.label}: ${field.kind === 'amount' ? formatCompactRupees(Number(value)) : value}`;
  });
  return parts.slice(0, SUMMARY_FIELD_COUNT).join('\n') || 'Nothing entered yet';
}

export function FigureTableScreen({ route, navigation }: RouteProps<'FigureTable'>): ReactElement {
  const { tableId, reportingYear } = route.params;
  const table = findFigureTable(tableId);
  const sources = useFigureSources();
  const { data: cohorts = [] } = useCohorts();
  const [editedEntry, setEditedEntry] = useState<FigureEntry | null>(null);
  if (!table) {
    return (
      <Screen title="Yearly figures">
        <PendingState status="missing" />
      </Screen>
    );
  }

  return (
    <ListScreen
      title={table.title}
      subtitle={`${table.nirfNumber ? `NIRF table ${table.nirfNumber}` : 'NBA'} · by ${table.yearKind} year`}
      result={mapResult(sources, (data) => listEntries(table, data, reportingYear))}
      getKey={({ scope, year }) => `${scope.id} ${year}`}
      getSectionTitle={({ scope }) => scope.label}
      renderItem={(entry) => (
        <ListRow
          title={formatTableYear(table, entry.year)}
          subtitle={summarizeEntry(table, entry)}
          trailing={
            <CompletenessBadge
              completeCount={entry.enteredCount}
              totalCount={entry.requiredCount}
            />
          }
          onPress={() => setEditedEntry(entry)}
        />
      )}
      empty={{
        icon: 'school',
        title: 'No programmes for this table',
        message: 'These figures are entered for each programme.',
        action: { label: 'Add a programme', onPress: () => navigation.navigate('Programmes') },
      }}
    >
      {editedEntry && sources.data && (
        <EntrySheet
          table={table}
          entry={editedEntry}
          sources={{ ...sources.data, cohorts }}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </ListScreen>
  );
}
