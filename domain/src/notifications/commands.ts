import type { CommandTable } from '../commands/defineCommand';

export const notificationsCommands = {} satisfies CommandTable;
