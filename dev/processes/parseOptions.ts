import { parseArgs, type ParseArgsConfig } from 'node:util';

import { UsageError } from './runScript';

/** `parseArgs` with its errors as one-line messages. */
export function parseOptions<Config extends ParseArgsConfig>(
  config: Config,
): ReturnType<typeof parseArgs<Config>> {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}
