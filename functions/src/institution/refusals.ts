import { createConflictError } from '@sopan/domain/errors';
import type { DeletionImpact } from '@sopan/domain/institution/deletion';

export function assertDeletable({ blockers }: DeletionImpact, identifier: string): void {
  if (blockers.length > 0) {
    throw createConflictError(`${identifier} has dependent records`, blockers.join(' '));
  }
}
