import {
  type CommandInput,
  type CommandName,
  type CommandResult,
  commandTable,
} from '@sopan/domain/commands/commandTable';

import { useExecuteCommand } from '../../hooks/useCommand';
import { type SubmitForm, type SubmitFormOptions, useSubmitForm } from './useSubmitForm';

interface CommandFormOptions<Name extends CommandName> extends Omit<
  SubmitFormOptions<CommandInput<Name>, CommandResult<Name>>,
  'schema' | 'onSubmit'
> {
  /** Runs on valid input, usually to ask for confirmation. False cancels the submission. */
  shouldSubmit?: (input: CommandInput<Name>) => Promise<boolean> | boolean;
}

/** A form whose values are the command's input, validated by the schema that the server uses. */
export function useCommandForm<Name extends CommandName>(
  commandName: Name,
  { shouldSubmit = () => true, ...options }: CommandFormOptions<Name>,
): SubmitForm<CommandInput<Name>> {
  const executeCommand = useExecuteCommand(commandName);
  return useSubmitForm({
    ...options,
    schema: commandTable[commandName].schema,
    onSubmit: async (input) => ((await shouldSubmit(input)) ? executeCommand(input) : null),
  });
}
