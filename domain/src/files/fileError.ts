import { RefusalError } from '../errors';

/** Refuses an uploaded file as a whole. `userMessage` names the cause and the fix. */
export function createFileError(message: string, userMessage: string): RefusalError {
  return new RefusalError('invalid-argument', message, { userMessage, fieldName: 'file' });
}
