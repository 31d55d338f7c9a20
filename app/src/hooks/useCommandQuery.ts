import type { CommandInput, CommandName, CommandResult } from '@sopan/domain/commands/commandTable';
import { useEffect, useState } from 'react';

import type { Outcome } from '../services/callables';
import { useExecuteCommand } from './useCommand';
import { useIsOnline } from './useIsOnline';

export interface CommandQuery<Result> {
  /** Null until the answer for the current input has arrived. */
  outcome: Outcome<Result> | null;
  retry: () => void;
}

/** Runs a command that only reads: at first, when its input changes, and on reconnect. */
export function useCommandQuery<Name extends CommandName>(
  commandName: Name,
  input: CommandInput<Name>,
): CommandQuery<CommandResult<Name>> {
  const executeCommand = useExecuteCommand(commandName);
  const isOnline = useIsOnline();
  const inputJson = JSON.stringify(input);
  const [retryCount, setRetryCount] = useState(0);
  const requestKey = `${retryCount}:${inputJson}`;
  const [answer, setAnswer] = useState<{
    requestKey: string;
    outcome: Outcome<CommandResult<Name>>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    void executeCommand(JSON.parse(inputJson)).then((outcome) => {
      if (!isCurrent) return;
      // A result that is already shown outlasts a lost connection.
      setAnswer((shown) =>
        shown?.requestKey === requestKey && shown.outcome.isOk && !outcome.isOk
          ? shown
          : { requestKey, outcome },
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [executeCommand, inputJson, requestKey, isOnline]);

  return {
    outcome: answer?.requestKey === requestKey ? answer.outcome : null,
    retry: () => setRetryCount((count) => count + 1),
  };
}
