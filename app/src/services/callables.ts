import type { RefusalDetails } from '@sopan/domain/errors';
import { type Functions, type FunctionsError, httpsCallable } from 'firebase/functions';

/** `message` is written for the screen. */
export type Failure =
  | { kind: 'refused'; message: string; fieldName?: string }
  | { kind: 'offline' | 'unreachable' | 'timeout' | 'unexpected'; message: string };

export type Outcome<Result> = { isOk: true; result: Result } | { isOk: false; failure: Failure };

export const OFFLINE_FAILURE: Failure = {
  kind: 'offline',
  message: 'You are offline. Check your connection and try again.',
};

function toFailure(error: FunctionsError): Failure {
  const details = error.details as Partial<RefusalDetails> | undefined;
  if (details?.userMessage) {
    return { kind: 'refused', message: details.userMessage, fieldName: details.fieldName };
  }
  if (error.code === 'functions/deadline-exceeded') {
    return { kind: 'timeout', message: 'The server is taking too long. Try again.' };
  }
  // The SDK reports a request that got no reply as `internal` too.
  if (error.code === 'functions/internal' || error.code === 'functions/unavailable') {
    return { kind: 'unreachable', message: 'Check your connection and try again.' };
  }
  return { kind: 'unexpected', message: 'Something went wrong on our side. Try again.' };
}

export async function callFunction<Result>(
  functions: Functions,
  functionName: string,
  payload: unknown,
  timeoutMs: number,
): Promise<Outcome<Result>> {
  const callable = httpsCallable<unknown, Result>(functions, functionName, { timeout: timeoutMs });
  try {
    // The SDK would send an undefined property as null; JSON omits it.
    const { data } = await callable(JSON.parse(JSON.stringify(payload)));
    return { isOk: true, result: data };
  } catch (error) {
    return { isOk: false, failure: toFailure(error as FunctionsError) };
  }
}
