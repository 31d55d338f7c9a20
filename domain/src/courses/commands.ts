import type { CommandTable } from '../commands/defineCommand';

export const coursesCommands = {} satisfies CommandTable;
