import type {
  CommandName,
  CommandRequest,
  CommandResult,
} from '@sopan/domain/commands/commandTable';
import type { Functions } from 'firebase/functions';

import { callFunction, type Outcome } from './callables';

const COMMAND_TIMEOUT_MS = 60_000;

export function sendCommand<Name extends CommandName>(
  functions: Functions,
  request: CommandRequest<Name>,
): Promise<Outcome<CommandResult<Name>>> {
  return callFunction(functions, 'executeCommand', request, COMMAND_TIMEOUT_MS);
}
