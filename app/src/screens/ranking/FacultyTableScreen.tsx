import { FACULTY_FIELDS, getFacultyName, getNameKey } from '@sopan/domain/ranking/faculty';
import type { FigureSources } from '@sopan/domain/ranking/figures';
import type { FacultyRecord } from '@sopan/domain/ranking/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { ExportButton } from '../../components/ExportButton';
import { SelectField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { useCommandForm } from '../../components/form/useCommandForm';
import { ListScreen } from '../../components/List';
import { useToast } from '../../components/OverlayProvider';
import { SearchField } from '../../components/SearchField';
import { StatTile, TileRow } from '../../components/StatTile';
import { mapResult } from '../../hooks/readResult';
import { useCommand } from '../../hooks/useCommand';
import { useFigureSources } from '../../hooks/useFigureSources';
import type { RouteProps } from '../../navigation/types';
import { FacultyRow } from './FacultyRow';
import { FigureFields } from './FigureFields';

interface RecordSheetProps {
  record: FacultyRecord | null;
  programmes: FigureSources['programmes'];
  onClose: () => void;
}

function RecordSheet({ record, programmes, onClose }: RecordSheetProps): ReactElement {
  const form = useCommandForm('saveFacultyRecord', {
    defaultValues: {
      recordId: record?.id ?? null,
      programmeId: programmes.find(({ id }) => id === record?.programmeId)?.id ?? null,
      values: record?.values ?? { name: '', currentlyWorking: 'Yes' },
    },
    successMessage: 'Faculty table saved',
    onSuccess: onClose,
  });
  const programmeOptions = programmes.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSheet
      title={record ? 'Edit faculty details' : 'New faculty row'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <FigureFields control={form.control} fields={FACULTY_FIELDS} />
      <SelectField
        control={form.control}
        name="programmeId"
        label="Programme"
        hint="Prefills that programme's faculty strength for NBA."
        options={[{ value: null, label: 'None' }, ...programmeOptions]}
      />
      {record && (
        <DeleteButton
          label="Delete row"
          warning={`${getFacultyName(record)} leaves the faculty table. Their sign-in and courses stay.`}
          commandName="deleteFacultyRecord"
          input={{ recordId: record.id }}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}

export function FacultyTableScreen({ navigation }: RouteProps<'FacultyTable'>): ReactElement {
  const sources = useFigureSources();
  const prefill = useCommand('prefillFacultyTable');
  const showToast = useToast();
  const [searchText, setSearchText] = useState('');
  const [editedRecord, setEditedRecord] = useState<FacultyRecord | 'new' | null>(null);
  const matchesSearch = (record: FacultyRecord): boolean =>
    getNameKey(getFacultyName(record)).includes(getNameKey(searchText));

  async function addFromPeople(): Promise<void> {
    const outcome = await prefill.execute({});
    if (!outcome.isOk) return;
    const { addedCount } = outcome.result;
    showToast(addedCount > 0 ? `${formatCount(addedCount, 'name')} added` : 'No names to add');
  }

  return (
    <ListScreen
      title="Faculty"
      subtitle="NIRF table 11"
      actions={
        <ExportButton label="Export the table" commandName="exportFacultyTable" input={{}} />
      }
      toolbar={
        <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search by name" />
      }
      header={
        searchText === '' && (
          <TileRow>
            <StatTile
              icon="cloud-upload"
              title="Import a file"
              subtitle="Excel or CSV"
              onPress={() => navigation.navigate('FacultyImport')}
            />
            <StatTile
              icon="people"
              tone="success"
              title="Add from People"
              subtitle={prefill.isPending ? 'Adding…' : 'Names not here yet'}
              onPress={() => void addFromPeople()}
            />
          </TileRow>
        )
      }
      result={mapResult(sources, ({ facultyRecords }) => facultyRecords.filter(matchesSearch))}
      getKey={({ id }) => id}
      renderItem={(record) => (
        <FacultyRow values={record.values} onPress={() => setEditedRecord(record)} />
      )}
      empty={
        searchText === ''
          ? {
              icon: 'people',
              title: 'No faculty listed yet',
              message: "Import your office's list, or start from the names in People.",
            }
          : { icon: 'search', title: 'Nobody by that name', message: 'Check the spelling.' }
      }
      footer={<Button label="Add a row" icon="add" onPress={() => setEditedRecord('new')} />}
    >
      {editedRecord && sources.data && (
        <RecordSheet
          record={editedRecord === 'new' ? null : editedRecord}
          programmes={sources.data.programmes}
          onClose={() => setEditedRecord(null)}
        />
      )}
    </ListScreen>
  );
}
