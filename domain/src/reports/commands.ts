import type { CommandTable } from '../commands/defineCommand';

export const reportsCommands = {} satisfies CommandTable;
