import type { CommandTable } from '../commands/defineCommand';

export const planningCommands = {} satisfies CommandTable;
