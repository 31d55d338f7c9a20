import type { CommandTable } from '../commands/defineCommand';

export const noticesCommands = {} satisfies CommandTable;
