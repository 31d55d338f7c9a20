import type { CommandInput, CommandName } from '@sopan/domain/commands/commandTable';
import type { ReactElement } from 'react';

import { useCommand } from '../hooks/useCommand';
import { Button } from './Button';
import { useConfirm } from './OverlayProvider';

interface DeleteButtonProps<Name extends CommandName> {
  /** "Delete survey". */
  label: string;
  /** Names what will be lost. */
  warning: string;
  commandName: Name;
  input: CommandInput<Name>;
  onDeleted: () => void;
}

/** Asks for confirmation, then runs a command that deletes something. */
export function DeleteButton<Name extends CommandName>({
  label,
  warning,
  commandName,
  input,
  onDeleted,
}: DeleteButtonProps<Name>): ReactElement {
  const confirm = useConfirm();
  const { execute, isPending } = useCommand(commandName);

  async function confirmDeletion(): Promise<void> {
    const question = { title: `${label}?`, message: warning, confirmLabel: 'Delete' };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    if ((await execute(input)).isOk) onDeleted();
  }

  return (
    <Button
      label={label}
      variant="dangerTinted"
      icon="trash-outline"
      isLoading={isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
