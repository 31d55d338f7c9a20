import { RefusalError } from '@sopan/domain/errors';
import type { DeletionImpact } from '@sopan/domain/institution/deletion';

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

export function assertDeletable({ blockers }: DeletionImpact, identifier: string): void {
  if (blockers.length > 0) {
    throw createConflictError(`${identifier} has dependent records`, blockers.join(' '));
  }
}
