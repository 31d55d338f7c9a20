import type { CommandTable } from '../commands/defineCommand';

export const institutionCommands = {} satisfies CommandTable;
