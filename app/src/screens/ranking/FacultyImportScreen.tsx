import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { FacultyImportPreview } from '@sopan/domain/ranking/commands';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { KeyValueRow } from '../../components/ListRow';
import { useConfirm } from '../../components/OverlayProvider';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useCommand } from '../../hooks/useCommand';
import { useFigureSources } from '../../hooks/useFigureSources';
import { useFiles } from '../../hooks/useFiles';
import type { RouteProps } from '../../navigation/types';
import { FacultyImportPreviewCards } from './FacultyImportPreviewCards';

type ImportInput = CommandInput<'importFacultyTable'>;

const EXAMPLE_ROW = {
  Name: 'Dr. Meera Krishnan',
  Age: '46',
  Designation: 'Professor',
  Gender: 'Female',
  Qualification: 'Ph.D',
  'Experience in months': '240',
  'Currently working': 'Yes',
  'Joining date': '16 Jul 2012',
  'Leaving date': 'Empty while working',
  'Association type': 'Regular',
  'Programme (optional)': 'CSE',
};

function FileGuide(): ReactElement {
  return (
    <>
      <SectionHeader
        title="One row for each person"
        subtitle="NIRF's own headings work too. The file replaces the faculty table."
      />
      <RowGroup>
        {Object.entries(EXAMPLE_ROW).map(([label, value]) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  );
}

export function FacultyImportScreen({ navigation }: RouteProps<'FacultyImport'>): ReactElement {
  const storedCount = useFigureSources().data?.facultyRecords.length;
  const { pickSpreadsheet } = useFiles();
  const confirm = useConfirm();
  const previewImport = useCommand('previewFacultyImport', { showsFailureToast: false });
  const importTable = useCommand('importFacultyTable', { successMessage: 'Faculty imported' });
  const [input, setInput] = useState<ImportInput | null>(null);
  const [preview, setPreview] = useState<FacultyImportPreview | null>(null);

  async function loadPreview(nextInput: ImportInput): Promise<void> {
    setInput(nextInput);
    setPreview(null);
    const outcome = await previewImport.execute(nextInput);
    if (outcome.isOk) setPreview(outcome.result);
  }

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (file) await loadPreview({ file, dateOrder: null });
  }

  async function replaceTable(confirmedInput: ImportInput): Promise<void> {
    const isConfirmed =
      storedCount === 0 ||
      (await confirm({
        title: 'Replace the faculty table?',
        message:
          'Every row that is in it now, with its edits, makes way for the rows of this file.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed && (await importTable.execute(confirmedInput)).isOk) navigation.goBack();
  }

  const { failure, isPending } = previewImport;
  return (
    <Screen
      title="Import faculty"
      subtitle={input?.file.fileName}
      footer={
        <>
          {input && preview?.problems.length === 0 && !preview.ambiguousDate && (
            <Button
              label={`Import ${formatCount(preview.rowCount, 'row')}`}
              isLoading={importTable.isPending}
              onPress={() => void replaceTable(input)}
            />
          )}
          <Button
            label={input ? 'Choose another file' : 'Choose an Excel or CSV file'}
            variant={input ? 'secondary' : 'primary'}
            icon="folder-open"
            isDisabled={isPending || importTable.isPending}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      {failure && <Banner tone="danger" message={failure.message} />}
      {input && preview && (
        <FacultyImportPreviewCards
          preview={preview}
          onSelectDateOrder={(dateOrder) => void loadPreview({ ...input, dateOrder })}
        />
      )}
      {!preview && (isPending ? <ListSkeleton /> : <FileGuide />)}
    </Screen>
  );
}
