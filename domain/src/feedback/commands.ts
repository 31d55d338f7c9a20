import type { CommandTable } from '../commands/defineCommand';

export const feedbackCommands = {} satisfies CommandTable;
