import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';

export const recordsCommands = {
  getServerTime: defineCommand<{ serverTime: number }>()({
    schema: yup.object({}),
    roles: ['faculty'],
    storesResult: false,
  }),
} satisfies CommandTable;
