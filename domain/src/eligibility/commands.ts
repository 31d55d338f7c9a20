import type { CommandTable } from '../commands/defineCommand';

export const eligibilityCommands = {} satisfies CommandTable;
