import type { CommandInput, CommandName } from '@sopan/domain/commands/commandTable';

import { useConfirm } from '../../components/OverlayProvider';
import { useCommand } from '../../hooks/useCommand';

interface DeletionRequest<Name extends CommandName> {
  /** What is deleted, as the dialog names it. */
  subject: string;
  /** What is lost with it. */
  message: string;
  input: CommandInput<Name>;
  onDeleted: () => void;
}

interface Deletion<Name extends CommandName> {
  requestDeletion: (request: DeletionRequest<Name>) => void;
  isDeleting: boolean;
}

/** Runs a delete command after the user confirms it. */
export function useDeletion<Name extends CommandName>(
  commandName: Name,
  successMessage: string,
): Deletion<Name> {
  const confirm = useConfirm();
  const { execute, isPending } = useCommand(commandName, { successMessage });

  async function confirmAndDelete({
    subject,
    message,
    input,
    onDeleted,
  }: DeletionRequest<Name>): Promise<void> {
    const dialog = {
      title: `Delete ${subject}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if ((await confirm(dialog)) && (await execute(input)).isOk) onDeleted();
  }

  return { requestDeletion: (request) => void confirmAndDelete(request), isDeleting: isPending };
}
