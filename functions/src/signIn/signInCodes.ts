import { defineCollection, type DocumentPath } from '@sopan/domain/paths';
import type { Timestamp } from 'firebase-admin/firestore';

import { getKeyedHash } from '../hashing';

export interface SignInCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

const signInCodeCollection = defineCollection<SignInCode, []>(() => 'signInCodes');

/** One document per e-mail, so a new code replaces the earlier one. */
export function getSignInCodePath(hashKey: string, email: string): DocumentPath<SignInCode> {
  return signInCodeCollection.getDocumentPath(getKeyedHash(hashKey, ['signInEmail', email]));
}

export function hashSignInCode(hashKey: string, email: string, code: string): string {
  return getKeyedHash(hashKey, ['signInCode', email, code]);
}
