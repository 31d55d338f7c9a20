import type { CommandInput, CommandName, CommandResult } from '@sopan/domain/commands/commandTable';
import { useEffect, useState } from 'react';

import type { Outcome } from '../services/callables';
import { sendCommand } from '../services/commands';
import { createReadyResult, type ReadResult } from './readResult';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

export type CommandReadResult<Data> = ReadResult<Data> & { retry: () => void };

/** Runs a command that only reads: on mount, on reconnect and when `input` changes. Not cached. */
export function useCommandResult<Name extends CommandName>(
  commandName: Name,
  input: CommandInput<Name>,
): CommandReadResult<CommandResult<Name>> {
  const { firebase, createUuid } = useServices();
  const { institutionId, role } = useSession();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [reply, setReply] = useState<{ key: string; outcome: Outcome<CommandResult<Name>> }>();
  const inputJson = JSON.stringify(input);
  const key = `${retryCount} ${inputJson}`;

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    const request = { commandName, institutionId, role, requestId: createUuid() };
    void sendCommand(firebase.functions, { ...request, input: JSON.parse(inputJson) }).then(
      (outcome) => isCurrent && setReply({ key, outcome }),
    );
    return () => {
      isCurrent = false;
    };
  }, [commandName, institutionId, role, firebase, createUuid, isOnline, inputJson, key]);

  const retry = (): void => setRetryCount((count) => count + 1);
  const outcome = reply?.key === key ? reply.outcome : undefined;
  if (outcome?.isOk) return { ...createReadyResult(outcome.result), retry };
  if (!isOnline) return { status: 'offline', retry };
  return { status: outcome ? 'error' : 'loading', retry };
}
