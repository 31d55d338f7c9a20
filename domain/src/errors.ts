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
