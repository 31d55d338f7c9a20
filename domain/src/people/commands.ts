import type { CommandTable } from '../commands/defineCommand';

export const peopleCommands = {} satisfies CommandTable;
