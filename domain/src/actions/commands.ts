import type { CommandTable } from '../commands/defineCommand';

export const actionsCommands = {} satisfies CommandTable;
