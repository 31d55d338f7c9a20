import type { CommandTable } from '../commands/defineCommand';

export const rankingCommands = {} satisfies CommandTable;
