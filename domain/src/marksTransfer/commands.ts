import type { CommandTable } from '../commands/defineCommand';

export const marksTransferCommands = {} satisfies CommandTable;
