import type { GlobalOptions } from 'firebase-functions/options';

/** Set by the entry point for every function. */
export type FunctionOptions = Pick<GlobalOptions, 'region' | 'secrets'>;
