import type { CommandTable } from '../commands/defineCommand';

export const accountCommands = {} satisfies CommandTable;
