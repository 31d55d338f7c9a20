import type { CommandTable } from '../commands/defineCommand';

export const leaveCommands = {} satisfies CommandTable;
