import type { CommandInput, CommandName, CommandResult } from '@sopan/domain/commands/commandTable';
import type { ExportFormat, FileLink } from '@sopan/domain/files/types';
import { type ReactElement, useState } from 'react';

import { useCommand } from '../hooks/useCommand';
import { useFiles } from '../hooks/useFiles';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';

type ExportCommandName = {
  [Name in CommandName]: CommandResult<Name> extends FileLink
    ? CommandInput<Name> extends { format: ExportFormat }
      ? Name
      : never
    : never;
}[CommandName];

interface ExportButtonProps<Name extends ExportCommandName> {
  /** The sheet's title and the button's label for screen readers: "Export the day book". */
  label: string;
  commandName: Name;
  input: Omit<CommandInput<Name>, 'format'>;
}

/** Asks for a file format, runs an export command and opens the share sheet. */
export function ExportButton<Name extends ExportCommandName>({
  label,
  commandName,
  input,
}: ExportButtonProps<Name>): ReactElement {
  const { execute, isPending } = useCommand(commandName);
  const { shareFile, isSharing } = useFiles();
  const [isOpen, setIsOpen] = useState(false);

  async function exportFile(format: ExportFormat): Promise<void> {
    setIsOpen(false);
    const outcome = await execute({ ...input, format } as CommandInput<Name>);
    if (outcome.isOk) await shareFile(outcome.result as FileLink);
  }

  if (isPending || isSharing) return <Spinner />;
  return (
    <>
      <IconButton icon="download-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <ListRow
            icon="grid"
            tone="success"
            title="Excel workbook"
            onPress={() => void exportFile('xlsx')}
          />
          <ListRow icon="document-text" title="CSV file" onPress={() => void exportFile('csv')} />
        </BottomSheet>
      )}
    </>
  );
}
