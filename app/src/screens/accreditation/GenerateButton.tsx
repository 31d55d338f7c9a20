import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useCommand } from '../../hooks/useCommand';

interface GenerateButtonProps<Name extends 'generatePack' | 'generateCourseFile'> {
  commandName: Name;
  input: CommandInput<Name>;
  isDisabled: boolean;
  onStarted: () => void;
}

export function GenerateButton<Name extends 'generatePack' | 'generateCourseFile'>({
  commandName,
  input,
  isDisabled,
  onStarted,
}: GenerateButtonProps<Name>): ReactElement {
  const { execute, isPending } = useCommand(commandName);

  async function startJob(): Promise<void> {
    if ((await execute(input)).isOk) onStarted();
  }

  return (
    <Button
      label="Generate PDF and CSV"
      icon="document-text"
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={() => void startJob()}
    />
  );
}
