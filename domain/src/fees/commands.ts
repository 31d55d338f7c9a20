import type { CommandTable } from '../commands/defineCommand';

export const feesCommands = {} satisfies CommandTable;
