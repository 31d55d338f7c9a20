import type { AnyObjectSchema } from 'yup';

import type { ModuleName } from '../institution/types';
import type { Role } from '../people/types';

export interface CommandOptions<Schema extends AnyObjectSchema> {
  /** Validates the form on the phone and the input on the server. */
  schema: Schema;
  roles: readonly Role[];
  /** The command is refused while this module is disabled. */
  moduleName?: ModuleName;
  /**
   * By default the result is stored under the `requestId`, so that a retry returns it and changes
   * nothing. False suits commands that only read, and those that must leave no trace of the caller.
   */
  storesResult?: false;
  /** For commands that write a shared counter: a server instance runs one queue's commands in turn. */
  queueName?: string;
}

export interface CommandDefinition<
  Schema extends AnyObjectSchema = AnyObjectSchema,
  Result = unknown,
> extends CommandOptions<Schema> {
  /** Exists at compile time only. */
  resultType?: Result;
}

export type CommandTable = Record<string, CommandDefinition>;

/** Curried so that `Result` is stated and `Schema` is inferred: `defineCommand<Result>()({ … })`. */
export function defineCommand<Result = null>() {
  return <Schema extends AnyObjectSchema>(
    options: CommandOptions<Schema>,
  ): CommandDefinition<Schema, Result> => options;
}

export type InputOf<Definition extends CommandDefinition> = Definition['schema']['__outputType'];

export type ResultOf<Definition extends CommandDefinition> = Required<Definition>['resultType'];
