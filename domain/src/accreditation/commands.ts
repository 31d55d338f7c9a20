import type { CommandTable } from '../commands/defineCommand';

export const accreditationCommands = {} satisfies CommandTable;
