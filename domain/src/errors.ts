export type RefusalCode =
  | 'invalid-argument'
  | 'failed-precondition'
  | 'not-found'
  | 'permission-denied'
  | 'unauthenticated'
  | 'resource-exhausted'
  | 'unavailable';

/** The part of a refusal that the app shows. */
export interface RefusalDetails {
  userMessage: string;
  /** The input field that the message belongs beside, as a react-hook-form path. */
  fieldName?: string;
}

/** An expected failure. `message` is for logs; `details.userMessage` is for the screen. */
export class RefusalError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails,
  ) {
    super(message);
    this.name = 'RefusalError';
  }
}

/** For input that is well formed but conflicts with what is stored. */
export function createConflictError(
  message: string,
  userMessage: string,
  fieldName?: string,
): RefusalError {
  return new RefusalError('failed-precondition', message, {
    userMessage,
    ...(fieldName && { fieldName }),
  });
}

/** `noun` names the record for the user: "This course no longer exists." */
export function createNotFoundError(noun: string, identifier: string): RefusalError {
  return new RefusalError('not-found', `${noun} not found: ${identifier}`, {
    userMessage: `This ${noun} no longer exists.`,
  });
}
