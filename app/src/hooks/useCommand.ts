import {
  type CommandInput,
  type CommandName,
  type CommandResult,
  commandTable,
} from '@sopan/domain/commands/commandTable';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';

import { useToast } from '../components/OverlayProvider';
import { type Failure, OFFLINE_FAILURE, type Outcome } from '../services/callables';
import { sendCommand } from '../services/commands';
import { useReadStore } from './useReadStore';
import { useServices } from './useServices';
import { useSession } from './useSession';

export type ExecuteCommand<Name extends CommandName> = (
  input: CommandInput<Name>,
) => Promise<Outcome<CommandResult<Name>>>;

interface CommandOptions {
  successMessage?: string;
  /** False when the caller shows `failure` itself. */
  showsFailureToast?: boolean;
}

export interface Command<Name extends CommandName> {
  execute: ExecuteCommand<Name>;
  isPending: boolean;
  failure: Failure | null;
}

/** Until it succeeds, the same input is sent with the same `requestId` and so applied only once. */
export function useExecuteCommand<Name extends CommandName>(
  commandName: Name,
): ExecuteCommand<Name> {
  const { firebase, network, createUuid } = useServices();
  const { institutionId, role } = useSession();
  const readStore = useReadStore();
  const openRequest = useRef<{ input: unknown; requestId: string } | null>(null);

  return useCallback(
    async (input) => {
      if (!network.isOnline()) return { isOk: false, failure: OFFLINE_FAILURE };
      if (!openRequest.current || !isEqual(openRequest.current.input, input)) {
        openRequest.current = { input, requestId: createUuid() };
      }
      const { requestId } = openRequest.current;
      const request = { commandName, institutionId, role, requestId, input };
      const outcome = await sendCommand(firebase.functions, request);
      if (outcome.isOk) {
        if (openRequest.current?.requestId === requestId) openRequest.current = null;
        // A command that stores no result changes no count that the caller can read.
        if (commandTable[commandName].storesResult !== false) readStore.refresh();
      }
      return outcome;
    },
    [commandName, institutionId, role, firebase, network, createUuid, readStore],
  );
}

/** A command behind a button, with its pending state and a toast for the outcome. */
export function useCommand<Name extends CommandName>(
  commandName: Name,
  { successMessage, showsFailureToast = true }: CommandOptions = {},
): Command<Name> {
  const executeCommand = useExecuteCommand(commandName);
  const showToast = useToast();
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState<Failure | null>(null);

  const execute = useCallback<ExecuteCommand<Name>>(
    async (input) => {
      setPendingCount((count) => count + 1);
      setFailure(null);
      const outcome = await executeCommand(input);
      setPendingCount((count) => count - 1);
      if (!outcome.isOk) {
        setFailure(outcome.failure);
        if (showsFailureToast) showToast(outcome.failure.message, 'danger');
      } else if (successMessage) {
        showToast(successMessage);
      }
      return outcome;
    },
    [executeCommand, showToast, showsFailureToast, successMessage],
  );
  return { execute, isPending: pendingCount > 0, failure };
}
