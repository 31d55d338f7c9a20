import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { ROLES } from '../people/types';
import type { FileLink } from './types';

export const filesCommands = {
  /** Returns null when the institution has no logo. */
  getLogoLink: defineCommand<FileLink | null>()({
    schema: yup.object({}),
    roles: ROLES,
    storesResult: false,
  }),
} satisfies CommandTable;
