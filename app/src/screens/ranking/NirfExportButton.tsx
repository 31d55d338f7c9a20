import type { NirfFormat } from '@sopan/domain/ranking/commands';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import type { Option } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { useCommand } from '../../hooks/useCommand';
import { useFiles } from '../../hooks/useFiles';

const LABEL = 'Export the NIRF tables';

const FORMAT_OPTIONS: Option<NirfFormat>[] = [
  { value: 'pdf', label: 'PDF', description: 'To sign and publish', icon: 'document-text' },
  { value: 'xlsx', label: 'Excel workbook', description: 'One sheet for each table', icon: 'grid' },
];

export function NirfExportButton({ year }: { year: number }): ReactElement {
  const { execute, isPending } = useCommand('exportNirfTables');
  const { shareFile, isSharing } = useFiles();
  const [isOpen, setIsOpen] = useState(false);

  async function exportTables(format: NirfFormat): Promise<void> {
    const outcome = await execute({ year, format });
    if (outcome.isOk) await shareFile(outcome.result);
  }

  return (
    <>
      <Button
        label={LABEL}
        icon="download"
        isLoading={isPending || isSharing}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={LABEL}
          options={FORMAT_OPTIONS}
          selectedValues={[]}
          onSelect={(format) => void exportTables(format)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
